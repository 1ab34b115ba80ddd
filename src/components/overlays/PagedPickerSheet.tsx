import { type ReactElement, type ReactNode, useState } from 'react';

import { useTranslation } from '@/locales';

import { type PickerOption, PickerSheet } from './PickerSheet';
import { QueryState } from '../feedback/QueryState';
import type { PagedList } from '../layout/usePagedList';
import type { IconName } from '../primitives/Icon';
import { IconDisc } from '../primitives/IconDisc';
import { Text } from '../primitives/Text';

/** A longer list gets a search field. */
export const MAX_UNSEARCHED_COUNT = 8;

export interface PagedPickerProps<Item> {
  title: string;
  description?: string;
  /** Adds a first option, which stands for null. */
  nullLabel?: string;
  /** The chosen item's ID. Undefined marks no option. */
  value: string | null | undefined;
  footer?: ReactNode;
  onChange: (item: Item | null) => unknown;
  onClose: () => void;
}

interface Props<Item> extends PagedPickerProps<Item> {
  list: Pick<PagedList<Item>, 'query' | 'data' | 'onEndReached'>;
  nullIcon: IconName;
  /** By default, whether `list` is long. */
  isSearchable?: boolean;
  searchLabel: string;
  onSearch: (search: string) => void;
  describeItem: (item: Item) => Omit<PickerOption<string>, 'value'>;
  /** Shown when there is no option and no search. */
  empty?: ReactNode;
}

/** Picks one item of a list that the server pages and searches. It is open while it is mounted. */
export function PagedPickerSheet<Item extends { id: string }>({
  list,
  nullLabel,
  nullIcon,
  isSearchable = list.data.length > MAX_UNSEARCHED_COUNT,
  searchLabel,
  onSearch,
  describeItem,
  empty,
  onChange,
  ...sheet
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const options: PickerOption<string | null>[] = list.data.map((item) => ({
    value: item.id,
    ...describeItem(item),
  }));
  if (nullLabel && list.query.data && !search) {
    options.unshift({
      value: null,
      label: nullLabel,
      leading: <IconDisc icon={nullIcon} size={40} />,
    });
  }

  function handleSearch(text: string): void {
    setSearch(text);
    onSearch(text);
  }

  return (
    <PickerSheet
      {...sheet}
      visible
      options={options}
      onChange={(itemId) => onChange(list.data.find(({ id }) => id === itemId) ?? null)}
      search={
        isSearchable || search !== undefined
          ? { label: searchLabel, onSearch: handleSearch }
          : undefined
      }
      onEndReached={list.onEndReached}
      empty={
        <QueryState query={list.query}>
          {() =>
            search ? (
              <Text color="textSecondary" align="center">
                {t('common.field.noResults')}
              </Text>
            ) : (
              empty
            )
          }
        </QueryState>
      }
    />
  );
}

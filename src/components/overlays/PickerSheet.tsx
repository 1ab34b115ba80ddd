import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslation } from '@/locales';
import { spacing } from '@/theme';

import { Sheet, SheetFrame, SheetHeader, type SheetProps } from './Sheet';
import { SearchField, type SearchFieldProps } from '../inputs/SearchField';
import { Panel, PanelSlice } from '../panels/Panel';
import type { RowProps } from '../panels/Row';
import { CheckRow } from '../panels/SelectionRows';
import { Text } from '../primitives/Text';

/** Longer lists get a full-height, searchable, virtualized sheet. */
const MAX_SHORT_LIST_LENGTH = 14;

export interface PickerOption<Value> extends Pick<
  RowProps,
  'label' | 'description' | 'icon' | 'leading' | 'badge' | 'disabled'
> {
  value: Value;
}

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children' | 'isDirty'> {
  options: readonly PickerOption<Value>[];
  /** For options that the server filters. Without it, a long list is filtered by label. */
  search?: SearchFieldProps;
  onEndReached?: () => void;
  /** Replaces the "no results" text, for example with a skeleton. */
  empty?: ReactNode;
  footer?: ReactNode;
}

export interface PickerSheetProps<Value> extends OptionSheetProps<Value> {
  value: Value | undefined;
  onChange: (value: Value) => unknown;
}

/** Lower case without accents, so that "oster" finds "Österreich". */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();
}

interface LongListProps<Value> extends Omit<OptionSheetProps<Value>, 'visible'> {
  renderOption: (option: PickerOption<Value>) => ReactElement;
}

function LongList<Value>({
  options,
  search,
  onEndReached,
  empty,
  footer,
  renderOption,
  ...header
}: LongListProps<Value>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [filterText, setFilterText] = useState('');
  const matches = options.filter(({ label }) =>
    normalizeSearchText(label).includes(normalizeSearchText(filterText)),
  );
  return (
    <View style={styles.longList}>
      <View style={styles.block}>
        <SheetHeader {...header} />
        <SearchField {...(search ?? { label: t('common.search'), onSearch: setFilterText })} />
      </View>
      <BottomSheetFlatList
        data={matches}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        onEndReached={onEndReached}
        contentContainerStyle={styles.items}
        ListEmptyComponent={
          <>
            {empty ?? (
              <Text color="textSecondary" align="center">
                {t('common.field.noResults')}
              </Text>
            )}
          </>
        }
        renderItem={({ item, index }) => (
          <PanelSlice isFirst={index === 0} isLast={index === matches.length - 1}>
            {renderOption(item)}
          </PanelSlice>
        )}
      />
      <View style={[styles.block, { marginBottom: insets.bottom }]}>{footer}</View>
    </View>
  );
}

/** Picks one option and closes. */
export function PickerSheet<Value>({
  visible,
  value: selectedValue,
  onChange,
  ...props
}: PickerSheetProps<Value>): ReactNode {
  const { options, search, empty, footer, title, description, onClose } = props;

  function renderOption({ value, ...row }: PickerOption<Value>): ReactElement {
    return (
      <CheckRow
        key={String(value)}
        role="radio"
        checked={value === selectedValue}
        onChange={() => {
          onClose();
          onChange(value);
        }}
        {...row}
      />
    );
  }

  if (!visible) return null;
  if (search || options.length > MAX_SHORT_LIST_LENGTH) {
    return (
      <SheetFrame isTall onClose={onClose}>
        <LongList {...props} renderOption={renderOption} />
      </SheetFrame>
    );
  }
  return (
    <Sheet visible title={title} description={description} onClose={onClose}>
      {options.length > 0 ? <Panel>{options.map(renderOption)}</Panel> : empty}
      {footer}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  longList: { flex: 1 },
  block: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  items: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

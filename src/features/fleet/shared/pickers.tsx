import { type ReactElement, type ReactNode, useState } from 'react';

import type { FleetPerson, FleetVehicle } from '@/api';
import {
  IconDisc,
  type IconName,
  type PickerOption,
  PickerSheet,
  QueryState,
  Text,
} from '@/components';
import { VehicleDisc } from '@/features/vehicles';
import { useTranslation } from '@/locales';

import { type PagedList, useFleetMembers, useFleetVehicles } from './fleetLists';
import { getPersonName, PersonDisc } from './people';

const MAX_UNSEARCHED_COUNT = 8;

interface PickerProps<Item> {
  fleetId: string;
  title: string;
  description?: string;
  /** The label of the first option, which stands for null. */
  nullLabel: string;
  /** The chosen item's ID. Undefined marks no option. */
  value: string | null | undefined;
  footer?: ReactNode;
  onChange: (item: Item | null) => unknown;
  onClose: () => void;
}

interface ListPickerProps<Item> extends Omit<PickerProps<Item>, 'fleetId'> {
  list: PagedList<Item>;
  nullIcon: IconName;
  searchLabel: string;
  onSearch: (search: string) => void;
  describeItem: (item: Item) => Omit<PickerOption<string>, 'value'>;
}

function ListPicker<Item extends { id: string }>({
  list,
  nullLabel,
  nullIcon,
  searchLabel,
  onSearch,
  describeItem,
  onChange,
  ...sheet
}: ListPickerProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState<string>();
  const options: PickerOption<string | null>[] = list.data.map((item) => ({
    value: item.id,
    ...describeItem(item),
  }));
  if (list.query.data && !search) {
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

  const isSearchable = search !== undefined || list.data.length > MAX_UNSEARCHED_COUNT;
  return (
    <PickerSheet
      {...sheet}
      visible
      options={options}
      onChange={(itemId) => onChange(list.data.find(({ id }) => id === itemId) ?? null)}
      search={isSearchable ? { label: searchLabel, onSearch: handleSearch } : undefined}
      onEndReached={list.onEndReached}
      empty={
        <QueryState query={list.query}>
          {() => (
            <Text color="textSecondary" align="center">
              {t('common.field.noResults')}
            </Text>
          )}
        </QueryState>
      }
    />
  );
}

/** A sheet that is open while it is mounted. */
export function DriverPicker({
  fleetId,
  nullIcon = 'account-multiple-outline',
  ...props
}: PickerProps<FleetPerson> & { nullIcon?: IconName }): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <ListPicker
      {...props}
      list={useFleetMembers({ fleetId, role: 'driver', search })}
      nullIcon={nullIcon}
      searchLabel={t('fleet.people.search')}
      onSearch={setSearch}
      describeItem={(driver) => ({
        label: getPersonName(driver),
        description: [
          driver.status !== 'active' && t(`invites.status.${driver.status}`),
          t('fleet.people.vehicleCount', { count: driver.vehicleCount }),
        ]
          .filter(Boolean)
          .join(' · '),
        leading: <PersonDisc person={driver} />,
      })}
    />
  );
}

/** A sheet that is open while it is mounted. */
export function VehiclePicker({ fleetId, ...props }: PickerProps<FleetVehicle>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <ListPicker
      {...props}
      list={useFleetVehicles({ fleetId, search })}
      nullIcon="car-multiple"
      searchLabel={t('fleet.vehicles.search')}
      onSearch={setSearch}
      describeItem={({ nickname, plate, colour }) => ({
        label: nickname,
        description: plate ?? undefined,
        leading: <VehicleDisc colour={colour} />,
      })}
    />
  );
}

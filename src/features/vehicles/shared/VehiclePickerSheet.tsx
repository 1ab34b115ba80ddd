import { type ReactElement, useState } from 'react';

import type { Vehicle } from '@/api';
import { IconDisc, type PickerOption, PickerSheet, QueryState, Text } from '@/components';
import { useTranslation } from '@/locales';

import { VehicleDisc } from './VehicleDisc';
import { useVehicleList } from './vehicleQueries';

interface VehiclePickerSheetProps {
  visible: boolean;
  title: string;
  /** The chosen vehicle's ID. */
  value: string | null | undefined;
  /** Receives null for the `allLabel` option. */
  onChange: (vehicle: Vehicle | null) => unknown;
  onClose: () => void;
  /** Adds a first option that stands for every vehicle. */
  allLabel?: string;
  /** Leaves out the vehicles that the user cannot manage. */
  ownedOnly?: boolean;
}

function OpenPicker({
  value,
  onChange,
  allLabel,
  ownedOnly,
  ...sheet
}: VehiclePickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const { query, vehicles, isSearchable, loadMore } = useVehicleList(search);

  const options: PickerOption<string | null>[] = vehicles
    .filter((vehicle) => !ownedOnly || vehicle.canManage)
    .map((vehicle) => ({
      value: vehicle.id,
      label: vehicle.nickname,
      description: vehicle.plate ?? undefined,
      leading: <VehicleDisc colour={vehicle.colour} />,
    }));
  if (allLabel && !search && query.data) {
    options.unshift({
      value: null,
      label: allLabel,
      leading: <IconDisc icon="car-multiple" size={40} />,
    });
  }

  return (
    <PickerSheet
      {...sheet}
      options={options}
      value={value ?? null}
      onChange={(vehicleId) => onChange(vehicles.find(({ id }) => id === vehicleId) ?? null)}
      search={isSearchable ? { label: t('vehicles.search.label'), onSearch: setSearch } : undefined}
      onEndReached={loadMore}
      empty={
        <QueryState query={query}>
          {() => (
            <Text color="textSecondary" align="center">
              {t(search ? 'common.field.noResults' : 'vehicles.picker.empty')}
            </Text>
          )}
        </QueryState>
      }
    />
  );
}

export function VehiclePickerSheet(props: VehiclePickerSheetProps): ReactElement | null {
  // Unmounting resets the search and ends the query's subscription.
  return props.visible ? <OpenPicker {...props} /> : null;
}

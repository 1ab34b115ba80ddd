import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import type { Vehicle } from '@/api';
import { PagedPickerSheet, type RowProps, StatusMessage } from '@/components';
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

export function describeVehicleOption({
  nickname,
  plate,
  colour,
}: Pick<Vehicle, 'nickname' | 'plate' | 'colour'>): Pick<
  RowProps,
  'label' | 'description' | 'leading'
> {
  return {
    label: nickname,
    description: plate ?? undefined,
    leading: <VehicleDisc colour={colour} />,
  };
}

function OpenPicker({
  value,
  allLabel,
  ownedOnly,
  ...sheet
}: Omit<VehiclePickerSheetProps, 'visible'>): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const { query, vehicles, isSearchable, loadMore } = useVehicleList(search);
  const data = vehicles.filter((vehicle) => !ownedOnly || vehicle.canManage);

  function openAddVehicle(): void {
    sheet.onClose();
    router.push('/vehicles/new');
  }

  return (
    <PagedPickerSheet
      {...sheet}
      list={{ query, data, onEndReached: loadMore }}
      value={value ?? null}
      nullLabel={allLabel}
      nullIcon="car-multiple"
      isSearchable={isSearchable}
      searchLabel={t('vehicles.search.label')}
      onSearch={setSearch}
      describeItem={describeVehicleOption}
      empty={
        <StatusMessage
          icon="car-side"
          title={t('vehicles.empty.title')}
          action={{ label: t('vehicles.add'), onPress: openAddVehicle }}
        />
      }
    />
  );
}

export function VehiclePickerSheet(props: VehiclePickerSheetProps): ReactElement | null {
  // Unmounting resets the search and ends the query's subscription.
  return props.visible ? <OpenPicker {...props} /> : null;
}

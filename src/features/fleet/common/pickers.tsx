import { type ReactElement, useState } from 'react';

import type { FleetPerson, FleetVehicle } from '@/api';
import { type IconName, type PagedPickerProps, PagedPickerSheet } from '@/components';
import { describeVehicleOption } from '@/features/vehicles';
import { useTranslation } from '@/locales';

import { useFleetMembers, useFleetVehicles } from './fleetLists';
import { getPersonName, PersonDisc } from './people';

type PickerProps<Item> = PagedPickerProps<Item> & { fleetId: string };

/** A sheet that is open while it is mounted. */
export function DriverPicker({
  fleetId,
  nullIcon = 'account-multiple-outline',
  ...props
}: PickerProps<FleetPerson> & { nullIcon?: IconName }): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <PagedPickerSheet
      {...props}
      list={useFleetMembers({ fleetId, role: 'driver', search })}
      nullIcon={nullIcon}
      searchLabel={t('fleet.people.search')}
      onSearch={setSearch}
      describeItem={(driver) => ({
        label: getPersonName(driver),
        description: [
          driver.status !== 'active' && t(`invites.status.${driver.status}`),
          t('recipients.vehicleCount', { count: driver.vehicleCount }),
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
    <PagedPickerSheet
      {...props}
      list={useFleetVehicles({ fleetId, search })}
      nullIcon="car-multiple"
      searchLabel={t('fleet.vehicles.search')}
      onSearch={setSearch}
      describeItem={describeVehicleOption}
    />
  );
}

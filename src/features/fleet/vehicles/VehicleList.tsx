import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import type { FleetVehicle } from '@/api';
import { ActionSheet, PanelSlice, QueryList, SkeletonRows } from '@/components';
import { useTranslation } from '@/locales';

import { useAssignment } from './useAssignment';
import type { Selection } from './useSelection';
import { VehicleRow } from './VehicleRow';
import { type ConsoleNavigation, toVehicleParams, type VehicleFilter } from '../common/filters';
import { useFleetVehicles } from '../common/fleetLists';
import type { FleetProps } from '../common/FleetScope';
import { NoMatches } from '../common/NoMatches';
import { getPersonName } from '../common/people';
import { SetupCard } from '../common/SetupCard';

interface VehicleListProps extends FleetProps, ConsoleNavigation {
  filter: VehicleFilter;
  selection: Selection;
}

export function VehicleList({
  fleet,
  filter,
  selection,
  onShowAlerts,
  onShowVehicles,
}: VehicleListProps): ReactElement {
  const { t } = useTranslation();
  const list = useFleetVehicles(toVehicleParams(fleet.id, filter));
  const [vehicle, setVehicle] = useState<FleetVehicle>();
  const assignment = useAssignment(fleet);

  function renderEmptyState(): ReactElement {
    if (filter.unassigned || filter.driver) {
      return <NoMatches onClear={() => onShowVehicles({ search: filter.search })} />;
    }
    return filter.search ? <NoMatches /> : <SetupCard fleet={fleet} />;
  }

  return (
    <>
      <QueryList
        {...list}
        fab={!selection.isActive}
        footer={selection.isActive}
        renderItem={({ item, index }) => (
          <PanelSlice isFirst={index === 0} isLast={index === list.data.length - 1}>
            <VehicleRow
              vehicle={item}
              isSelected={selection.isActive ? selection.ids.has(item.id) : undefined}
              onToggle={selection.toggle}
              onPress={setVehicle}
            />
          </PanelSlice>
        )}
        skeleton={<SkeletonRows count={7} leadingSize={40} />}
        empty={renderEmptyState()}
      />
      {vehicle && (
        <ActionSheet
          visible
          title={vehicle.nickname}
          description={vehicle.plate ?? undefined}
          onClose={() => setVehicle(undefined)}
          actions={[
            {
              icon: 'steering',
              label: t(vehicle.driver ? 'fleet.assign.change' : 'fleet.assign.title'),
              description: vehicle.driver ? getPersonName(vehicle.driver) : undefined,
              onPress: () =>
                assignment.start({
                  vehicleIds: [vehicle.id],
                  label: vehicle.nickname,
                  driverId: vehicle.driver?.id ?? null,
                }),
            },
            {
              icon: 'bell-outline',
              label: t('vehicles.menu.showAlerts'),
              onPress: () => onShowAlerts({ vehicle }),
            },
            {
              icon: 'qrcode',
              label: t('vehicles.menu.showCode'),
              onPress: () => router.push(`/vehicles/${vehicle.id}`),
            },
            {
              icon: 'pencil-outline',
              label: t('vehicles.edit'),
              onPress: () => router.push(`/vehicles/${vehicle.id}/edit`),
            },
          ]}
        />
      )}
      {assignment.overlays}
    </>
  );
}

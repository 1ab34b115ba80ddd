import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';

import { useGetAccountQuery, type Entitlements, type Vehicle } from '@/api';
import { Chip, ChipRow, EmptyCard, type QueryResult, QueryState, Screen } from '@/components';
import { useTranslation } from '@/locales';

import { VehiclePickerSheet } from './VehiclePickerSheet';
import { useVehicle, useVehicleList } from './vehicleQueries';

export interface VehicleScreenProps {
  vehicle: Vehicle;
  vehicleQuery: QueryResult<Vehicle>;
  /** Spread onto the Screen: the title, and the chip that changes the vehicle. */
  frame: { title: string; toolbar: ReactNode };
}

interface VehicleScopeProps {
  title: string;
  feature: Exclude<keyof Entitlements, 'vehicleLimit'>;
  lockedContent: ReactNode;
  /** Says what the screen offers, to an account without vehicles. */
  emptyMessage: string;
  skeleton: ReactNode;
  renderScreen: (props: VehicleScreenProps) => ReactNode;
}

interface SelectedVehicleProps extends VehicleScopeProps {
  vehicleId: string;
  isEntitled: boolean;
}

function SelectedVehicle({
  vehicleId,
  isEntitled,
  title,
  lockedContent,
  skeleton,
  renderScreen,
}: SelectedVehicleProps): ReactNode {
  const { t } = useTranslation();
  const vehicleQuery = useVehicle(vehicleId);
  const [isPicking, setIsPicking] = useState(false);
  const vehicle = vehicleQuery.data;

  // A fleet manager uses the feature under the fleet's plan.
  if (!vehicle || (!isEntitled && vehicle.role !== 'manager')) {
    return (
      <Screen title={title}>
        <QueryState query={vehicleQuery} skeleton={skeleton}>
          {() => lockedContent}
        </QueryState>
      </Screen>
    );
  }

  const toolbar = isEntitled && (
    <ChipRow wrap>
      <Chip
        dropdown
        icon="car"
        label={vehicle.nickname}
        accessibilityLabel={t('vehicles.scope.change', { nickname: vehicle.nickname })}
        onPress={() => setIsPicking(true)}
      />
    </ChipRow>
  );
  return (
    <>
      {renderScreen({ vehicle, vehicleQuery, frame: { title, toolbar } })}
      <VehiclePickerSheet
        ownedOnly
        visible={isPicking}
        title={t('vehicles.scope.choose')}
        value={vehicleId}
        onChange={(chosen) => router.setParams({ vehicleId: chosen?.id })}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}

/** Hosts a paid screen about one vehicle: the route's `vehicleId`, or the first that is managed. */
export function VehicleScope(props: VehicleScopeProps): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ vehicleId?: string }>();
  const accountQuery = useGetAccountQuery(undefined, { refetchOnMountOrArgChange: false });
  const { query, vehicles } = useVehicleList();
  const isEntitled = accountQuery.data?.entitlements[props.feature];
  // Without the feature, loading a default vehicle would only make the locked card flicker.
  const defaultVehicle = isEntitled ? vehicles.find((vehicle) => vehicle.canManage) : undefined;
  const vehicleId = params.vehicleId ?? defaultVehicle?.id;

  if (vehicleId && isEntitled !== undefined) {
    return (
      <SelectedVehicle key={vehicleId} {...props} vehicleId={vehicleId} isEntitled={isEntitled} />
    );
  }
  return (
    <Screen title={props.title}>
      <QueryState query={isEntitled ? query : accountQuery} skeleton={props.skeleton}>
        {() =>
          isEntitled ? (
            <EmptyCard
              icon="car-side"
              title={t('vehicles.empty.title')}
              message={props.emptyMessage}
              action={{ label: t('vehicles.add'), onPress: () => router.push('/vehicles/new') }}
            />
          ) : (
            props.lockedContent
          )
        }
      </QueryState>
    </Screen>
  );
}

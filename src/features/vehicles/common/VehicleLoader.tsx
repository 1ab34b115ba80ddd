import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { getErrorCode, type Vehicle } from '@/api';
import { QueryState, Screen, StatusMessage } from '@/components';
import { useTranslation } from '@/locales';

import { useVehicle } from './vehicleQueries';

interface VehicleLoaderProps {
  title: string;
  skeleton: ReactElement;
  children: (vehicle: Vehicle, refetch: () => unknown) => ReactElement;
}

/** Renders the screen of the route's vehicle, or the loading, error or not-found screen. */
export function VehicleLoader({ title, skeleton, children }: VehicleLoaderProps): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useVehicle(id);
  if (query.data) return children(query.data, query.refetch);

  // A malformed ID fails validation.
  const isMissing = ['not_found', 'validation_failed'].includes(getErrorCode(query.error) ?? '');
  return (
    <Screen title={title}>
      {isMissing ? (
        <StatusMessage
          icon="car-off"
          title={t('vehicles.missing.title')}
          message={t('vehicles.missing.message')}
          action={{ label: t('vehicles.missing.action'), onPress: () => router.dismissTo('/') }}
        />
      ) : (
        <QueryState query={query} skeleton={skeleton}>
          {() => null}
        </QueryState>
      )}
    </Screen>
  );
}

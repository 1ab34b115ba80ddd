import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCreateVehicleMutation, useEntitlements } from '@/api';
import { haptics } from '@/components';
import { useTranslation } from '@/locales';

import { VehicleForm } from './VehicleForm';
import { useVehicleList } from '../common/vehicleQueries';

export function AddVehicleScreen(): ReactElement {
  const { t } = useTranslation();
  const [createVehicle] = useCreateVehicleMutation();
  const limit = useEntitlements()?.vehicleLimit ?? Infinity;
  const ownedCount = useVehicleList().vehicles.filter(({ role }) => role === 'owner').length;
  return (
    <VehicleForm
      title={t('vehicles.add')}
      reachedLimit={ownedCount >= limit ? limit : undefined}
      onSave={(vehicleCreate) => createVehicle({ vehicleCreate }).unwrap()}
      onSaved={({ id }) => {
        haptics.success();
        router.replace(`/vehicles/${id}`);
      }}
    />
  );
}

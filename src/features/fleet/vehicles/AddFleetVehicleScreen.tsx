import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useCreateFleetVehicleMutation } from '@/api';
import { haptics } from '@/components';
import { VehicleForm } from '@/features/vehicles';
import { useTranslation } from '@/locales';

import { type FleetProps, FleetScope } from '../common/FleetScope';

function AddFleetVehicleForm({ fleet }: FleetProps): ReactElement {
  const { t } = useTranslation();
  const [createVehicle] = useCreateFleetVehicleMutation();
  return (
    <VehicleForm
      title={t('vehicles.add')}
      onSave={(vehicleCreate) => createVehicle({ fleetId: fleet.id, vehicleCreate }).unwrap()}
      onSaved={({ id }) => {
        haptics.success();
        router.replace(`/vehicles/${id}`);
      }}
    />
  );
}

export function AddFleetVehicleScreen(): ReactElement {
  const { t } = useTranslation();
  return <FleetScope title={t('vehicles.add')} component={AddFleetVehicleForm} />;
}

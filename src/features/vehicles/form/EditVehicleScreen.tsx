import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useUpdateVehicleMutation } from '@/api';
import { navigateBack, showToast, SkeletonRows } from '@/components';
import { useTranslation } from '@/locales';

import { VehicleForm } from './VehicleForm';
import { VehicleCardSkeleton } from '../common/VehicleCardSkeleton';
import { VehicleLoader } from '../common/VehicleLoader';

export function EditVehicleScreen(): ReactElement {
  const { t } = useTranslation();
  const [updateVehicle] = useUpdateVehicleMutation();
  const title = t('vehicles.edit');
  return (
    <VehicleLoader
      title={title}
      skeleton={
        <>
          <VehicleCardSkeleton />
          <SkeletonRows count={3} leadingSize={0} />
        </>
      }
    >
      {(vehicle) =>
        vehicle.canManage ? (
          <VehicleForm
            title={title}
            vehicle={vehicle}
            onSave={(vehicleUpdate) =>
              updateVehicle({ vehicleId: vehicle.id, vehicleUpdate }).unwrap()
            }
            onSaved={() => {
              showToast(t('vehicles.form.saved'));
              navigateBack();
            }}
          />
        ) : (
          <Redirect href={`/vehicles/${vehicle.id}`} />
        )
      }
    </VehicleLoader>
  );
}

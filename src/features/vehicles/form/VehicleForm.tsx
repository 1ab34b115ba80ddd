import { router } from 'expo-router';
import { FormikProvider } from 'formik';
import type { ReactElement, ReactNode } from 'react';

import {
  getErrorCode,
  getErrorDetails,
  getErrorMessage,
  isConnectionError,
  type Vehicle,
  type VehicleCreate,
} from '@/api';
import { Banner, Button, Screen, useDiscardGuard, useRequestForm } from '@/components';
import { useTranslation } from '@/locales';

import { DeleteVehicleRow } from './DeleteVehicleRow';
import { VehicleFields } from './VehicleFields';
import {
  createVehicleSchemas,
  EMPTY_VEHICLE_VALUES,
  toVehicleInput,
  toVehicleValues,
} from './vehicleValues';

interface VehicleLimitBannerProps {
  limit: number;
  tone: 'warning' | 'error';
}

function VehicleLimitBanner({ limit, tone }: VehicleLimitBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone={tone}
      icon="lock-outline"
      message={t('errors.vehicle_limit_reached', { count: limit })}
      action={{ label: t('common.seePlans'), onPress: () => router.push('/plans') }}
    />
  );
}

function SaveErrorBanner({
  error,
  connectionMessage,
}: {
  error: unknown;
  connectionMessage?: string;
}): ReactNode {
  if (getErrorCode(error) === 'vehicle_limit_reached') {
    return <VehicleLimitBanner tone="error" limit={Number(getErrorDetails(error).vehicleLimit)} />;
  }
  const message = isConnectionError(error) ? connectionMessage : undefined;
  return <Banner tone="error" message={message ?? getErrorMessage(error)} />;
}

interface VehicleFormProps {
  title: string;
  /** The vehicle to edit. */
  vehicle?: Vehicle;
  /** Warns before any typing that the plan has no room for another vehicle. */
  reachedLimit?: number;
  /** Replaces the general text for a request that got no answer. */
  connectionMessage?: string;
  onSave: (input: VehicleCreate) => Promise<Vehicle>;
  onSaved: (vehicle: Vehicle) => void;
}

export function VehicleForm({
  title,
  vehicle,
  reachedLimit,
  connectionMessage,
  onSave,
  onSaved,
}: VehicleFormProps): ReactElement {
  const { t } = useTranslation();
  const { form: formik, error: saveError } = useRequestForm({
    initialValues: vehicle ? toVehicleValues(vehicle) : EMPTY_VEHICLE_VALUES,
    fieldSchemas: createVehicleSchemas(t),
    async sendRequest(values): Promise<void> {
      const savedVehicle = await onSave(toVehicleInput(values));
      guard.allowExit();
      onSaved(savedVehicle);
    },
  });
  const guard = useDiscardGuard(formik.dirty);

  return (
    <FormikProvider value={formik}>
      <Screen
        title={title}
        footer={
          <>
            {saveError !== undefined && (
              <SaveErrorBanner error={saveError} connectionMessage={connectionMessage} />
            )}
            <Button
              label={t(vehicle ? 'common.save' : 'vehicles.form.create')}
              loading={formik.isSubmitting}
              onPress={formik.submitForm}
            />
          </>
        }
      >
        {reachedLimit !== undefined && formik.submitCount === 0 && (
          <VehicleLimitBanner tone="warning" limit={reachedLimit} />
        )}
        <VehicleFields vehicle={vehicle} />
        {vehicle && <DeleteVehicleRow vehicle={vehicle} onDeleted={guard.allowExit} />}
      </Screen>
      {guard.dialog}
    </FormikProvider>
  );
}

import { router } from 'expo-router';
import { FormikProvider, useFormik } from 'formik';
import { type ReactElement, type ReactNode, useState } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import {
  getErrorCode,
  getErrorDetails,
  getErrorMessage,
  type Vehicle,
  type VehicleCreate,
} from '@/api';
import { Banner, Button, haptics, Screen, useDiscardGuard } from '@/components';
import { useTranslation } from '@/locales';

import { DeleteVehicleRow } from './DeleteVehicleRow';
import { VehicleFields } from './VehicleFields';
import {
  createVehicleSchema,
  EMPTY_VEHICLE_VALUES,
  getVehicleFieldErrors,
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

function SaveErrorBanner({ error }: { error: unknown }): ReactNode {
  if (getErrorCode(error) === 'vehicle_limit_reached') {
    return <VehicleLimitBanner tone="error" limit={Number(getErrorDetails(error).vehicleLimit)} />;
  }
  return <Banner tone="error" message={getErrorMessage(error)} />;
}

interface VehicleFormProps {
  title: string;
  /** The vehicle to edit. */
  vehicle?: Vehicle;
  /** Warns before any typing that the plan has no room for another vehicle. */
  reachedLimit?: number;
  onSave: (input: VehicleCreate) => Promise<Vehicle>;
  onSaved: (vehicle: Vehicle) => void;
}

export function VehicleForm({
  title,
  vehicle,
  reachedLimit,
  onSave,
  onSaved,
}: VehicleFormProps): ReactElement {
  const { t } = useTranslation();
  const [saveError, setSaveError] = useState<unknown>();
  const formik = useFormik({
    initialValues: vehicle ? toVehicleValues(vehicle) : EMPTY_VEHICLE_VALUES,
    validationSchema: createVehicleSchema(t),
    async onSubmit(values, { setErrors }): Promise<void> {
      setSaveError(undefined);
      void KeyboardController.dismiss();
      try {
        const savedVehicle = await onSave(toVehicleInput(values));
        guard.allowExit();
        onSaved(savedVehicle);
      } catch (error) {
        haptics.error();
        const fieldErrors = getVehicleFieldErrors(error);
        if (fieldErrors) setErrors(fieldErrors);
        else setSaveError(error);
      }
    },
  });
  const guard = useDiscardGuard(formik.dirty);

  return (
    <FormikProvider value={formik}>
      <Screen
        title={title}
        footer={
          <>
            {saveError !== undefined && <SaveErrorBanner error={saveError} />}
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

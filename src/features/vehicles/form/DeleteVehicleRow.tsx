import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { getErrorMessage, useDeleteVehicleMutation, type Vehicle } from '@/api';
import { ConfirmDialog, Panel, Row, showToast } from '@/components';
import { useTranslation } from '@/locales';

interface DeleteVehicleRowProps {
  vehicle: Vehicle;
  /** Called before the app returns to the home screen. */
  onDeleted: () => void;
}

export function DeleteVehicleRow({ vehicle, onDeleted }: DeleteVehicleRowProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteVehicle, { isLoading }] = useDeleteVehicleMutation();
  const { nickname } = vehicle;

  async function handleConfirm(): Promise<void> {
    const { error } = await deleteVehicle({ vehicleId: vehicle.id });
    setIsConfirming(false);
    if (error) return showToast(getErrorMessage(error), 'error');
    showToast(t('vehicles.delete.done', { nickname }));
    onDeleted();
    router.dismissTo('/');
  }

  return (
    <Panel>
      <Row
        icon="trash-can-outline"
        label={t('vehicles.delete.action')}
        destructive
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        destructive
        icon="trash-can-outline"
        title={t('vehicles.delete.title', { nickname })}
        message={t('vehicles.delete.message')}
        confirmLabel={t('common.delete')}
        loading={isLoading}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </Panel>
  );
}

import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { getErrorMessage, useSendTestAlertMutation } from '@/api';
import { ActionSheet, Button, LinkRow, showToast } from '@/components';
import { useVehicleList, VehiclePickerSheet } from '@/features/vehicles';
import { useTranslation } from '@/locales';

interface TestAlertProps {
  /** Without it the user is asked for the vehicle, unless the account has only one. */
  vehicleId?: string;
  Trigger: typeof LinkRow | typeof Button;
}

export function TestAlertRow({ vehicleId }: Pick<TestAlertProps, 'vehicleId'>): ReactElement {
  return <TestAlert vehicleId={vehicleId} Trigger={LinkRow} />;
}

export function TestAlertButton(): ReactElement {
  return <TestAlert Trigger={Button} />;
}

function TestAlert({ vehicleId, Trigger }: TestAlertProps): ReactElement | null {
  const { t } = useTranslation();
  const ownVehicles = useVehicleList().vehicles.filter((vehicle) => vehicle.canManage);
  const [isPickingVehicle, setIsPickingVehicle] = useState(false);
  const [chosenVehicleId, setChosenVehicleId] = useState<string>();
  const [sendTestAlert, { isLoading }] = useSendTestAlertMutation();

  function startTest(): void {
    const onlyVehicleId = vehicleId ?? (ownVehicles.length === 1 ? ownVehicles[0].id : undefined);
    setChosenVehicleId(onlyVehicleId);
    setIsPickingVehicle(onlyVehicleId === undefined);
  }

  async function sendTest(emergency: boolean): Promise<void> {
    if (!chosenVehicleId) return;
    const { data: alert, error } = await sendTestAlert({
      testAlertRequest: { vehicleId: chosenVehicleId, emergency },
    });
    if (alert) router.push(`/alerts/${alert.id}`);
    else showToast(getErrorMessage(error), 'error');
  }

  if (!vehicleId && ownVehicles.length === 0) return null;
  return (
    <>
      <Trigger
        icon="bell-check-outline"
        label={t('notifications.test.action')}
        loading={isLoading}
        onPress={startTest}
      />
      <VehiclePickerSheet
        visible={isPickingVehicle}
        ownedOnly
        title={t('notifications.test.chooseVehicle')}
        value={undefined}
        onChange={(vehicle) => setChosenVehicleId(vehicle?.id)}
        onClose={() => setIsPickingVehicle(false)}
      />
      <ActionSheet
        visible={chosenVehicleId !== undefined}
        title={t('notifications.test.action')}
        description={t('notifications.test.description')}
        onClose={() => setChosenVehicleId(undefined)}
        actions={[
          {
            icon: 'bell-outline',
            label: t('notifications.test.normal'),
            description: t('notifications.test.normalDescription'),
            onPress: () => sendTest(false),
          },
          {
            icon: 'alarm-light-outline',
            label: t('notifications.test.emergency'),
            description: t('notifications.test.emergencyDescription'),
            onPress: () => sendTest(true),
          },
        ]}
      />
    </>
  );
}

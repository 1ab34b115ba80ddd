import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ActionSheet, ConfirmDialog, IconButton } from '@/components';
import { useVehicle } from '@/features/vehicles';
import { useTranslation } from '@/locales';

import type { ShownAlert } from './useAlert';
import type { AlertActions } from './useAlertActions';

interface AlertMenuProps {
  alert: ShownAlert;
  actions: AlertActions;
}

export function AlertMenu({ alert, actions }: AlertMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const [overlay, setOverlay] = useState<'menu' | 'block'>();
  const closeOverlay = (): void => setOverlay(undefined);
  const vehicle = useVehicle(alert.vehicleId).data;
  // Offline, an alert from the inbox's cache has no `canBlock`.
  const canBlock = alert.canBlock ?? (vehicle?.canManage && !alert.isTest);
  const showsBlock = canBlock && !actions.isBlocked;

  if (!vehicle && !showsBlock) return null;
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('common.moreActions')}
        onPress={() => setOverlay('menu')}
      />
      <ActionSheet
        visible={overlay === 'menu'}
        title={t(`common.category.${alert.category}`)}
        onClose={closeOverlay}
        actions={[
          vehicle && {
            icon: 'car',
            label: t('alerts.detail.showVehicle'),
            onPress: () => router.push(`/vehicles/${alert.vehicleId}`),
          },
          showsBlock && {
            icon: 'cancel',
            label: t('alerts.block.action'),
            destructive: true,
            onPress: () => setOverlay('block'),
          },
        ]}
      />
      <ConfirmDialog
        visible={overlay === 'block'}
        destructive
        icon="cancel"
        title={t('alerts.block.title')}
        message={t('alerts.block.message')}
        confirmLabel={t('alerts.block.confirm')}
        onCancel={closeOverlay}
        onConfirm={() => {
          closeOverlay();
          actions.perform({ type: 'block', alertId: alert.id });
        }}
      />
    </>
  );
}

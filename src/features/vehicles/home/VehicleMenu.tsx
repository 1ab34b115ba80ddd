import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Vehicle } from '@/api';
import { ActionSheet } from '@/components';
import { useTranslation } from '@/locales';

interface VehicleMenuProps {
  vehicle: Vehicle;
  onClose: () => void;
}

export function VehicleMenu({ vehicle, onClose }: VehicleMenuProps): ReactElement {
  const { t } = useTranslation();
  const path = `/vehicles/${vehicle.id}`;
  return (
    <ActionSheet
      visible
      title={vehicle.nickname}
      onClose={onClose}
      actions={[
        { icon: 'qrcode', label: t('vehicles.menu.showCode'), onPress: () => router.push(path) },
        {
          icon: 'bell-outline',
          label: t('vehicles.menu.showAlerts'),
          onPress: () => router.push(`/alerts?vehicleId=${vehicle.id}`),
        },
        {
          icon: 'file-download-outline',
          label: t('vehicles.code.download'),
          onPress: () => router.push(`${path}/pdf`),
        },
        vehicle.canManage && {
          icon: 'pencil-outline',
          label: t('vehicles.edit'),
          onPress: () => router.push(`${path}/edit`),
        },
      ]}
    />
  );
}

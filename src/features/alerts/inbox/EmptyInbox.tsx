import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyCard } from '@/components';
import { TestAlertButton } from '@/features/notifications';
import { useVehicleList } from '@/features/vehicles';
import { useTranslation } from '@/locales';

export function EmptyInbox(): ReactElement {
  const { t } = useTranslation();
  const { query, vehicles } = useVehicleList();
  const hasNoVehicle = query.data !== undefined && vehicles.length === 0;
  const addAction = { label: t('vehicles.add'), onPress: () => router.push('/vehicles/new') };
  return (
    <EmptyCard
      icon="bell-check-outline"
      colour="green"
      title={t('alerts.inbox.empty.title')}
      message={t('alerts.inbox.empty.message')}
      action={hasNoVehicle ? addAction : undefined}
    >
      <TestAlertButton />
    </EmptyCard>
  );
}

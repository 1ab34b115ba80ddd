import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useAccount } from '@/api';
import { IconButton } from '@/components';
import { useUnreadAlertCount } from '@/features/alerts';
import { useTranslation } from '@/locales';

export function HomeActions(): ReactElement {
  const { t } = useTranslation();
  const count = useUnreadAlertCount() ?? 0;
  const account = useAccount();
  return (
    <>
      <IconButton
        icon="bell-outline"
        label={count > 0 ? t('vehicles.home.unreadAlerts', { count }) : t('alerts.inbox.title')}
        badgeCount={count}
        onPress={() => router.push('/alerts')}
      />
      {account?.fleetId && (
        <IconButton
          icon="truck-outline"
          label={t('fleet.title')}
          onPress={() => router.push('/fleet')}
        />
      )}
      <IconButton
        icon="account-outline"
        label={t('account.title')}
        onPress={() => router.push('/account')}
      />
    </>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyCard, Screen } from '@/components';
import { useTranslation } from '@/locales';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('system.notFound.header')}>
      <EmptyCard
        icon="sign-direction"
        colour="grey"
        tileIcons={['traffic-cone', 'map-outline', 'compass-outline', 'road-variant']}
        title={t('system.notFound.title')}
        message={t('system.notFound.message')}
        action={{ label: t('system.notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}

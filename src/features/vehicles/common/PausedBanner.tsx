import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components';
import { useTranslation } from '@/locales';

interface PausedBannerProps {
  title: string;
  /** Only the owner chooses which vehicles stay active. */
  isOwner: boolean;
}

export function PausedBanner({ title, isOwner }: PausedBannerProps): ReactElement {
  const { t } = useTranslation();
  const action = {
    label: t('vehicles.paused.action'),
    onPress: () => router.push('/plans/active-vehicles'),
  };
  return (
    <Banner
      tone="warning"
      icon="pause-circle-outline"
      title={title}
      message={t(isOwner ? 'vehicles.paused.message' : 'vehicles.paused.sharedMessage')}
      action={isOwner ? action : undefined}
    />
  );
}

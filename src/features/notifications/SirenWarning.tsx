import type { ReactElement } from 'react';

import { Banner } from '@/components';
import { useTranslation } from '@/locales';
import { useServices } from '@/services';
import { selectPushPermission, useAppSelector } from '@/store';

/** Names the system setting that can silence the siren, and links to it. */
export function SirenWarning(): ReactElement | null {
  const { t } = useTranslation();
  const { push } = useServices();
  const permission = useAppSelector(selectPushPermission);

  if (permission?.status !== 'granted' || !permission.sirenRestriction) return null;
  const restriction = permission.sirenRestriction;
  return (
    <Banner
      tone="warning"
      icon="volume-off"
      title={t(`notifications.siren.${restriction === 'soundOff' ? 'silenced' : 'atRisk'}`)}
      message={t(`notifications.siren.${restriction}`)}
      action={{ label: t('common.openSettings'), onPress: () => push.openSettings('siren') }}
    />
  );
}

import { type ReactElement, useState } from 'react';

import { Banner } from '@/components';
import { useTranslation } from '@/locales';
import { useServices } from '@/services';
import {
  requestPushPermission,
  selectPushPermission,
  selectRegistrationStatus,
  syncPushRegistration,
  useAppDispatch,
  useAppSelector,
  useIsOnline,
} from '@/store';

/** Stays for as long as this phone cannot get pushes, or does not show them. */
export function PushPermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { status, isDefaultChannelBlocked } = useAppSelector(selectPushPermission) ?? {};
  const hasFailed = useAppSelector(selectRegistrationStatus) === 'failed';
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryRegistration(): Promise<void> {
    setIsRetrying(true);
    await dispatch(syncPushRegistration());
    setIsRetrying(false);
  }

  if (status === 'requestable' || status === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="bell-off-outline"
        title={t('notifications.banner.title')}
        message={t('notifications.banner.message')}
        action={
          status === 'denied'
            ? { label: t('common.openSettings'), onPress: () => push.openSettings('notifications') }
            : { label: t('notifications.turnOn'), onPress: () => dispatch(requestPushPermission()) }
        }
      />
    );
  }
  if (isDefaultChannelBlocked) {
    return (
      <Banner
        tone="warning"
        icon="bell-off-outline"
        title={t('notifications.channelBlocked.title', {
          channel: t('notifications.channel.default'),
        })}
        message={t('notifications.channelBlocked.message')}
        action={{ label: t('common.openSettings'), onPress: () => push.openSettings('default') }}
      />
    );
  }
  if (!hasFailed || !isOnline) return null;
  return (
    <Banner
      tone="warning"
      icon="bell-alert-outline"
      title={t('notifications.failed.title')}
      message={t('notifications.failed.message')}
      action={{ label: t('common.retry'), loading: isRetrying, onPress: retryRegistration }}
    />
  );
}

import { router, usePathname } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { useTranslation } from '@/locales';
import { useServices } from '@/services';
import {
  selectHasSeenPushExplanation,
  selectPendingRoute,
  selectPushPermission,
  setPendingRoute,
  syncPushRegistration,
  useAppDispatch,
  useAppSelector,
  useIsInForeground,
  useIsOnline,
} from '@/store';

import { PermissionSheet } from './PermissionSheet';

function usePushRegistration(): void {
  const { t } = useTranslation();
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();

  // Runs again on reconnection, and on return from the system's settings.
  useEffect(() => {
    if (!isInForeground) return;
    const labels = {
      acknowledge: t('alerts.detail.acknowledge'),
      onMyWay: t('common.replyPreset.on_my_way'),
      defaultChannel: t('notifications.channel.default'),
      sirenChannel: t('notifications.channel.siren'),
    };
    // Android shows its permission dialog only once the app has a channel.
    void push.configure(labels).finally(() => dispatch(syncPushRegistration()));
  }, [dispatch, isInForeground, isOnline, push, t]);

  useEffect(
    () => push.subscribeToTokenChanges(() => dispatch(syncPushRegistration())),
    [dispatch, push],
  );
}

function usePendingRoute(): void {
  const dispatch = useAppDispatch();
  const pendingRoute = useAppSelector(selectPendingRoute);
  const pathname = usePathname();

  useEffect(() => {
    if (pendingRoute === null) return;
    dispatch(setPendingRoute(null));
    if (pendingRoute === pathname) return;
    // Home is always at the bottom of the stack, and a second copy would have no Back button.
    if (pendingRoute === '/') router.dismissTo('/');
    else router.push(pendingRoute);
  }, [dispatch, pathname, pendingRoute]);
}

/** Keeps this phone registered for pushes, and opens the screen of a tapped notification. */
export function PushSession(): ReactElement | null {
  usePushRegistration();
  usePendingRoute();
  const isRequestable = useAppSelector(selectPushPermission)?.status === 'requestable';
  const hasSeenExplanation = useAppSelector(selectHasSeenPushExplanation);
  return isRequestable && !hasSeenExplanation ? <PermissionSheet /> : null;
}

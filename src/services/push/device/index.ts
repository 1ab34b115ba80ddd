import {
  addPushTokenListener,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getDevicePushTokenAsync,
  getPresentedNotificationsAsync,
  scheduleNotificationAsync,
  setBadgeCountAsync,
  unregisterForNotificationsAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { ANDROID_CHANNEL_IDS } from '../identifiers';
import type { PushGateway } from '../types';
import { configureNotifications } from './configuration';
import { getPushData, setHandlers } from './handlers';
import { getPermission, openNotificationSettings, requestPermission } from './permission';

export function createDevicePushGateway(): PushGateway {
  let registeredToken: string | undefined;
  let unregistration: Promise<unknown> = Promise.resolve();

  return {
    setHandlers,
    configure: configureNotifications,
    getPermission,
    requestPermission,
    openSettings: openNotificationSettings,

    async register(deviceId) {
      // An unregistration that finished later would invalidate the next account's token.
      await unregistration;
      const { type, data } = await getDevicePushTokenAsync();
      registeredToken = data;
      return { deviceId, platform: type === 'ios' ? 'ios' : 'android', pushToken: data };
    },

    async unregister() {
      registeredToken = undefined;
      // FCM rejects while offline. The server then forgets the token when it revokes the session.
      unregistration = Promise.allSettled([
        unregisterForNotificationsAsync(),
        dismissAllNotificationsAsync(),
        setBadgeCountAsync(0),
      ]);
      await unregistration;
    },

    subscribeToTokenChanges(listener) {
      // The event also follows every getDevicePushTokenAsync call.
      const subscription = addPushTokenListener(({ data }) => {
        if (registeredToken !== undefined && data !== registeredToken) listener();
      });
      return () => subscription.remove();
    },

    async presentNotification({ title, body, data }) {
      await scheduleNotificationAsync({
        content: { title, body, data: { ...data } },
        trigger: { channelId: ANDROID_CHANNEL_IDS.default },
      });
    },

    async dismissAlertNotifications(alertIds) {
      for (const notification of await getPresentedNotificationsAsync()) {
        if (!alertIds.includes(getPushData(notification).alertId ?? '')) continue;
        await dismissNotificationAsync(notification.request.identifier);
      }
    },

    async setBadgeCount(count) {
      // On Android zero clears the whole tray, which also holds notices and a fleet's alerts.
      if (count > 0 || Platform.OS !== 'android') await setBadgeCountAsync(count);
    },
  };
}

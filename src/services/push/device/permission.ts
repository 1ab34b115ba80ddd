import Constants from 'expo-constants';
import { openSettings, sendIntent } from 'expo-linking';
import {
  AndroidImportance,
  getNotificationChannelAsync,
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  requestPermissionsAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { ANDROID_CHANNEL_IDS } from '../identifiers';
import type { PushGateway, PushPermission, SirenRestriction } from '../types';

const CRITICAL_ALERTS_ENTITLEMENT = 'com.apple.developer.usernotifications.critical-alerts';
const FIRST_API_LEVEL_WITH_CHANNELS = 26;

function hasCriticalAlertsEntitlement(): boolean {
  return Constants.expoConfig?.ios?.entitlements?.[CRITICAL_ALERTS_ENTITLEMENT] === true;
}

function getStatus(permissions: NotificationPermissionsStatus): PushPermission['status'] {
  if (permissions.status === 'granted') return 'granted';
  // Android 13 reports `denied` before the first request, with canAskAgain set.
  return permissions.canAskAgain && !permissions.granted ? 'requestable' : 'denied';
}

async function getSirenRestriction({
  ios,
}: NotificationPermissionsStatus): Promise<SirenRestriction | null> {
  if (ios) {
    if (ios.allowsCriticalAlerts) return null;
    if (!ios.allowsSound) return 'soundOff';
    // The setting is null when the app lacks the entitlement, and so has no switch.
    return ios.allowsCriticalAlerts === false ? 'criticalAlertsOff' : 'silentMode';
  }
  const channel = await getNotificationChannelAsync(ANDROID_CHANNEL_IDS.siren);
  if (!channel) return null;
  if (channel.importance < AndroidImportance.DEFAULT || !channel.sound) return 'soundOff';
  return channel.bypassDnd ? null : 'doNotDisturb';
}

async function isDefaultChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await getNotificationChannelAsync(ANDROID_CHANNEL_IDS.default);
  return channel?.importance === AndroidImportance.NONE;
}

async function convertPermissions(
  permissions: NotificationPermissionsStatus,
): Promise<PushPermission> {
  return {
    status: getStatus(permissions),
    allowsCriticalAlerts: Boolean(permissions.ios?.allowsCriticalAlerts),
    isDefaultChannelBlocked: await isDefaultChannelBlocked(),
    sirenRestriction: await getSirenRestriction(permissions),
  };
}

export async function getPermission(): Promise<PushPermission> {
  return convertPermissions(await getPermissionsAsync());
}

export async function requestPermission(): Promise<PushPermission> {
  const allowCriticalAlerts = hasCriticalAlertsEntitlement();
  const ios = { allowAlert: true, allowBadge: true, allowSound: true, allowCriticalAlerts };
  return convertPermissions(await requestPermissionsAsync({ ios, android: {} }));
}

export const openNotificationSettings: PushGateway['openSettings'] = async (page) => {
  if (Platform.OS !== 'android' || Platform.Version < FIRST_API_LEVEL_WITH_CHANNELS) {
    return openSettings();
  }
  const packageName = Constants.expoConfig?.android?.package ?? '';
  const packageExtra = { key: 'android.provider.extra.APP_PACKAGE', value: packageName };
  if (page === 'notifications') {
    return sendIntent('android.settings.APP_NOTIFICATION_SETTINGS', [packageExtra]);
  }
  return sendIntent('android.settings.CHANNEL_NOTIFICATION_SETTINGS', [
    packageExtra,
    { key: 'android.provider.extra.CHANNEL_ID', value: ANDROID_CHANNEL_IDS[page] },
  ]);
};

import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  AndroidNotificationVisibility,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { ALERT_ACTIONS_CATEGORY_ID, ANDROID_CHANNEL_IDS, SIREN_FILE_NAME } from '../identifiers';
import type { PushAction, PushLabels } from '../types';

export const PUSH_ACTIONS: PushAction[] = ['acknowledge', 'onMyWay'];

const SIREN_VIBRATION_PATTERN_MS = [0, 1200, 300, 1200, 300, 1200];

/** Only Android runs a background task for a button; on iOS a killed app has to open. */
export function doesActionOpenApp(): boolean {
  return Platform.OS === 'ios';
}

async function configureChannels(labels: PushLabels): Promise<void> {
  await setNotificationChannelAsync(ANDROID_CHANNEL_IDS.default, {
    name: labels.defaultChannel,
    importance: AndroidImportance.HIGH,
    enableVibrate: true,
  });
  await setNotificationChannelAsync(ANDROID_CHANNEL_IDS.siren, {
    name: labels.sirenChannel,
    importance: AndroidImportance.MAX,
    sound: SIREN_FILE_NAME,
    // The alarm stream plays while the ringer is muted.
    audioAttributes: {
      usage: AndroidAudioUsage.ALARM,
      contentType: AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: true,
    vibrationPattern: SIREN_VIBRATION_PATTERN_MS,
    lockscreenVisibility: AndroidNotificationVisibility.PUBLIC,
  });
}

export async function configureNotifications(labels: PushLabels): Promise<void> {
  if (Platform.OS === 'android') await configureChannels(labels);
  await setNotificationCategoryAsync(
    ALERT_ACTIONS_CATEGORY_ID,
    PUSH_ACTIONS.map((action) => ({
      identifier: action,
      buttonTitle: labels[action],
      options: { opensAppToForeground: doesActionOpenApp() },
    })),
  );
}

import { scheduleNotificationAsync } from 'expo-notifications';
import { Platform } from 'react-native';

import {
  ALERT_ACTIONS_CATEGORY_ID,
  ANDROID_CHANNEL_IDS,
  SIREN_FILE_NAME,
} from '@/services/push/identifiers';
import type { PushData, PushGateway } from '@/services/push/types';

const POLLING_INTERVAL_MS = 1_000;

interface RecordedPush {
  title: string;
  body: string;
  sound: 'default' | 'siren';
  collapseId: string;
  data: PushData;
}

/** Resolves early when `signal` aborts, so that no timer outlives the polling. */
function waitForNextPoll(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal.aborted) return resolve();
    const timer = setTimeout(resolve, POLLING_INTERVAL_MS);
    signal.onabort = () => resolve(clearTimeout(timer));
  });
}

async function presentPush({ title, body, sound, collapseId, data }: RecordedPush): Promise<void> {
  await scheduleNotificationAsync({
    identifier: collapseId,
    content: {
      title,
      body,
      data: { ...data },
      sound: sound === 'siren' ? SIREN_FILE_NAME : true,
      ...(data.alertId && { categoryIdentifier: ALERT_ACTIONS_CATEGORY_ID }),
    },
    trigger: { channelId: ANDROID_CHANNEL_IDS[sound] },
  });
}

/**
 * Needs no push credentials: it polls the dev server for the pushes recorded for this phone and
 * shows them as local notifications. Everything else is `deviceGateway`'s.
 */
export function createRecordedPushGateway(deviceGateway: PushGateway, apiUrl: string): PushGateway {
  let polling: AbortController | undefined;

  async function pollPushes(deviceId: string, signal: AbortSignal): Promise<void> {
    // The pushes that the first response lists are from before this launch.
    let seenCount = Infinity;
    while (!signal.aborted) {
      try {
        const response = await fetch(`${apiUrl}/dev/pushes?deviceId=${deviceId}`, { signal });
        const { items }: { items: RecordedPush[] } = await response.json();
        const newPushes = items.slice(seenCount);
        seenCount = items.length;
        for (const push of newPushes) await presentPush(push);
      } catch {
        // The dev server is restarting, or the phone is offline.
      }
      await waitForNextPoll(signal);
    }
  }

  return {
    ...deviceGateway,
    async register(deviceId) {
      if (!polling) {
        polling = new AbortController();
        void pollPushes(deviceId, polling.signal);
      }
      const platform = Platform.OS === 'ios' ? 'ios' : 'android';
      return { deviceId, platform, pushToken: `recorded-${deviceId}` };
    },
    async unregister() {
      polling?.abort();
      polling = undefined;
      await deviceGateway.unregister();
    },
  };
}

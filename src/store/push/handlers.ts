import { createTranslator, resolveLanguage, type Translate } from '@/locales';
import type { PushAction, PushData, PushGateway, PushHandlers } from '@/services/push/types';

import { setPendingRoute } from './pushState';
import { type AlertAction, queueAlertAction } from '../alerts/actionQueue';
import { fetchNewAlerts } from '../alerts/alertCache';
import type { ReplayQueue } from '../alerts/queueReplay';
import { selectIsAlertWaiting } from '../alerts/selectors';
import type { AppStore } from '../createStore';
import { selectIsSignedIn, selectUserId } from '../session';
import { selectLanguageSetting } from '../settings';

function createAlertAction(t: Translate, action: PushAction, alertId: string): AlertAction {
  if (action === 'acknowledge') return { type: 'acknowledge', alertId };
  const text = t('common.replyPreset.on_my_way');
  return { type: 'reply', alertId, reply: { preset: 'on_my_way' }, text };
}

/** These run without React too: Android starts the app in the background for a button. */
export function createPushHandlers(
  store: AppStore,
  push: PushGateway,
  replayQueue: ReplayQueue,
): PushHandlers {
  async function isForCurrentAccount({ userId }: PushData): Promise<boolean> {
    await store.rehydration;
    return userId === selectUserId(store.getState());
  }

  async function sendQueue(): Promise<void> {
    // The system may end a background task at any moment.
    await store.flush();
    await store.dispatch(replayQueue);
    await store.flush();
  }

  return {
    async shouldPresent(data) {
      const isShown = (await isForCurrentAccount(data)) && selectIsSignedIn(store.getState());
      // The push also stands in for a live event that a broken socket did not deliver.
      if (isShown && data.alertId) void store.dispatch(fetchNewAlerts());
      return isShown;
    },

    async handleResponse({ data, action, opensApp }) {
      if (!(await isForCurrentAccount(data))) return;
      const { alertId } = data;
      const route = alertId ? `/alerts/${alertId}` : data.route;
      if (opensApp && route) store.dispatch(setPendingRoute(route));
      if (!action || !alertId) return;

      const t = createTranslator(resolveLanguage(selectLanguageSetting(store.getState())));
      store.dispatch(queueAlertAction(createAlertAction(t, action, alertId)));
      await push.dismissAlertNotifications([alertId]);
      await sendQueue();
      if (!opensApp && selectIsAlertWaiting(store.getState(), alertId)) {
        await push.presentNotification({
          title: t('notifications.waiting.title'),
          body: t('notifications.waiting.message'),
          data,
        });
      }
    },

    async handleMessage() {
      await store.rehydration;
      // After a sign-out offline the token is still valid, and Android has just shown the push.
      await (selectIsSignedIn(store.getState()) ? sendQueue() : push.unregister());
    },
  };
}

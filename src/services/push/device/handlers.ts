import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type Notification,
  type NotificationResponse,
  type NotificationTaskPayload,
  registerTaskAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { PushData, PushHandlers } from '../types';
import { doesActionOpenApp, PUSH_ACTIONS } from './configuration';

/** Android stores this name, so renaming it orphans the task on installed phones. */
const BACKGROUND_TASK_NAME = 'notification-actions';

export function getPushData({ request }: Notification): PushData {
  // The background task gets the native payload, in which the data is still a JSON string.
  const content: { data?: PushData; dataString?: string } = request.content;
  return content.data ?? JSON.parse(content.dataString ?? '{}');
}

/** Must run while the entry module loads: Android starts the task without rendering the app. */
export function setHandlers(handlers: PushHandlers): void {
  // One response can arrive from the listener, as the last response and through the task.
  const responseResults = new Map<string, Promise<void>>();

  function handleResponseOnce(response: NotificationResponse): Promise<void> {
    const { actionIdentifier, notification } = response;
    const key = `${notification.request.identifier}/${notification.date}/${actionIdentifier}`;
    const action = PUSH_ACTIONS.find((candidate) => candidate === actionIdentifier);
    const opensApp = action === undefined || doesActionOpenApp();
    const result =
      responseResults.get(key) ??
      handlers.handleResponse({ data: getPushData(notification), action, opensApp });
    responseResults.set(key, result);
    clearLastNotificationResponse();
    return result;
  }

  setNotificationHandler({
    async handleNotification(notification) {
      const isShown = await handlers.shouldPresent(getPushData(notification));
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        // In the foreground the app sets the badge from its own count.
        shouldSetBadge: false,
      };
    },
  });

  addNotificationResponseReceivedListener(handleResponseOnce);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) void handleResponseOnce(launchResponse);

  if (Platform.OS === 'android') {
    defineTask<NotificationTaskPayload>(BACKGROUND_TASK_NAME, ({ data }) =>
      'actionIdentifier' in data ? handleResponseOnce(data) : handlers.handleMessage(),
    );
    void registerTaskAsync(BACKGROUND_TASK_NAME);
  }
}

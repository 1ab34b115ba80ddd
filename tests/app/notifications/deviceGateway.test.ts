import { waitFor } from '@testing-library/react-native';
import { sendIntent } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { createDevicePushGateway } from '@/services/push/device';

import { createRecordedPushGateway } from '../../../dev/push/recordedPushGateway';
import { server } from '../../support/server';

jest.mock('expo-linking', () => ({ sendIntent: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
// The package's entry needs native modules that jest-expo lacks, so only its enums are real.
jest.mock('expo-notifications', () => {
  const enums = jest.requireActual('expo-notifications/src/NotificationChannelManager.types');
  return new Proxy(
    { ...enums, __esModule: true },
    { get: (exports, name) => (exports[name] ??= jest.fn()) },
  );
});

const native: any = Notifications;
const DATA = { userId: 'user-1', alertId: 'alert-1' };
const LABELS = { acknowledge: 'A', onMyWay: 'O', defaultChannel: 'D', sirenChannel: 'S' };

function createResponse(actionIdentifier: string, content: object = { data: DATA }) {
  return { actionIdentifier, notification: { date: 1, request: { identifier: 'n-1', content } } };
}

function installHandlers() {
  const handlers = {
    shouldPresent: jest.fn(async () => false),
    handleResponse: jest.fn(async () => {}),
    handleMessage: jest.fn(async () => {}),
  };
  createDevicePushGateway().setHandlers(handlers);
  return handlers;
}

const setPlatform = (name: 'ios' | 'android') => jest.replaceProperty(Platform, 'OS', name);

afterEach(() => {
  Object.values(native).forEach((value) => jest.isMockFunction(value) && value.mockReset());
  jest.mocked(defineTask).mockClear();
  jest.restoreAllMocks();
});

test('the response that launched the app is handled once, though the listener repeats it', () => {
  const response = createResponse('expo.modules.notifications.actions.DEFAULT');
  native.getLastNotificationResponse.mockReturnValue(response);

  const { handleResponse } = installHandlers();
  native.addNotificationResponseReceivedListener.mock.calls[0][0](response);

  expect(handleResponse.mock.calls).toEqual([[{ data: DATA, action: undefined, opensApp: true }]]);
  expect(native.clearLastNotificationResponse).toHaveBeenCalled();
});

test('Android’s background task reads the unparsed data of a button press', async () => {
  setPlatform('android');
  const { handleResponse } = installHandlers();
  const [, runTask] = jest.mocked(defineTask).mock.calls[0];

  await runTask({ data: createResponse('onMyWay', { dataString: JSON.stringify(DATA) }) } as never);

  expect(handleResponse).toHaveBeenCalledWith({ data: DATA, action: 'onMyWay', opensApp: false });
});

test('a push that the app rejects is neither shown nor played', async () => {
  installHandlers();
  const [{ handleNotification }] = native.setNotificationHandler.mock.calls[0];

  const behaviour = await handleNotification(createResponse('').notification);

  expect(Object.values(behaviour)).toEqual([false, false, false, false]);
});

test.each([
  ['ios', true],
  ['android', false],
] as const)(
  'on %s the buttons have opensAppToForeground=%s',
  async (name, opensAppToForeground) => {
    setPlatform(name);

    await createDevicePushGateway().configure(LABELS);

    expect(native.setNotificationCategoryAsync).toHaveBeenCalledWith('alert', [
      { identifier: 'acknowledge', buttonTitle: 'A', options: { opensAppToForeground } },
      { identifier: 'onMyWay', buttonTitle: 'O', options: { opensAppToForeground } },
    ]);
  },
);

test('Android’s siren channel plays the siren on the alarm stream', async () => {
  setPlatform('android');

  await createDevicePushGateway().configure(LABELS);

  expect(Object.fromEntries(native.setNotificationChannelAsync.mock.calls)).toMatchObject({
    'alerts-v1': { name: 'D' },
    'siren-v1': { name: 'S', sound: 'siren.wav', audioAttributes: { usage: 4 } },
  });
});

test.each([
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
])('the native permission %j is %s', async (permissions, expectedStatus) => {
  native.getPermissionsAsync.mockResolvedValue(permissions);

  expect((await createDevicePushGateway().getPermission()).status).toBe(expectedStatus);
});

test.each([
  [{ allowsCriticalAlerts: true, allowsSound: false }, null, null],
  [{ allowsCriticalAlerts: null, allowsSound: true }, null, 'silentMode'],
  [{ allowsCriticalAlerts: false, allowsSound: true }, null, 'criticalAlertsOff'],
  [{ allowsCriticalAlerts: null, allowsSound: false }, null, 'soundOff'],
  [undefined, { importance: 7, sound: 'custom', bypassDnd: true }, null],
  [undefined, { importance: 7, sound: 'custom', bypassDnd: false }, 'doNotDisturb'],
  [undefined, { importance: 4, sound: 'custom', bypassDnd: true }, 'soundOff'],
  [undefined, { importance: 7, sound: null, bypassDnd: true }, 'soundOff'],
])('iOS settings %j and channel %j restrict the siren as %s', async (ios, channel, expected) => {
  native.getPermissionsAsync.mockResolvedValue({ status: 'granted', ios });
  native.getNotificationChannelAsync.mockResolvedValue(channel);

  expect((await createDevicePushGateway().getPermission()).sirenRestriction).toBe(expected);
});

test.each([
  ['alerts-v1', true],
  ['siren-v1', false],
])(
  'switching off Android’s channel %s gives isDefaultChannelBlocked=%s',
  async (offId, expected) => {
    setPlatform('android');
    const { HIGH, NONE } = native.AndroidImportance;
    native.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
    native.getNotificationChannelAsync.mockImplementation(async (id: string) => ({
      importance: id === offId ? NONE : HIGH,
    }));

    expect((await createDevicePushGateway().getPermission()).isDefaultChannelBlocked).toBe(
      expected,
    );
  },
);

test.each([
  ['notifications', 'android.settings.APP_NOTIFICATION_SETTINGS', undefined],
  ['default', 'android.settings.CHANNEL_NOTIFICATION_SETTINGS', 'alerts-v1'],
  ['siren', 'android.settings.CHANNEL_NOTIFICATION_SETTINGS', 'siren-v1'],
] as const)('on Android the settings page %s is %s', async (page, expectedAction, expectedId) => {
  setPlatform('android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);

  await createDevicePushGateway().openSettings(page);

  const [action, extras] = jest.mocked(sendIntent).mock.lastCall!;
  expect([action, extras?.[1]?.value]).toEqual([expectedAction, expectedId]);
});

test('only a token that differs from the registered one is reported', async () => {
  native.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'first' });
  const gateway = createDevicePushGateway();
  const listener = jest.fn();
  gateway.subscribeToTokenChanges(listener);
  await gateway.register('device-1');

  ['first', 'second'].forEach((data) => native.addPushTokenListener.mock.calls[0][0]({ data }));

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['ios', [[2], [0]]],
  ['android', [[2]]],
] as const)('on %s the badge counts 2 and 0 reach the system as %j', async (name, expected) => {
  setPlatform(name);
  const gateway = createDevicePushGateway();

  await gateway.setBadgeCount(2);
  await gateway.setBadgeCount(0);

  expect(native.setBadgeCountAsync.mock.calls).toEqual(expected);
});

test('unregistering clears the tray even when the push service is unreachable', async () => {
  native.unregisterForNotificationsAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

  await createDevicePushGateway().unregister();

  expect(native.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('the dev gateway shows a recorded push as a local notification', async () => {
  const account = await server.createAccount();
  const vehicle = await account.addVehicle();
  const gateway = createRecordedPushGateway(createDevicePushGateway(), server.url);
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const registration = await gateway.register(account.user.id);
  await fetchSpy.mock.results[0].value;
  await account.request('POST', '/devices', registration);

  await server.sendAlert(vehicle, 'emergency');

  await waitFor(() => expect(native.scheduleNotificationAsync).toHaveBeenCalled());
  await gateway.unregister();
  expect(native.scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
    content: { title: 'Emergency · Blue hatch', sound: 'siren.wav', categoryIdentifier: 'alert' },
    trigger: { channelId: 'siren-v1' },
  });
});

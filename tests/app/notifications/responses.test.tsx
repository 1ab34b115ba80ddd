import { act, screen, waitFor } from '@testing-library/react-native';

import type { PushResponse } from '@/services/push/types';
import { startSession } from '@/store';
import { createStore } from '@/store/createStore';

import { createTestServices, press, renderApp, server } from '../../support';
import { createAlert, createOwner, waitUntilRegistered } from '../alerts/support';

async function openHome() {
  const fixture = await createAlert();
  const app = await renderApp({ account: fixture.account });
  const { system } = app.services.push;
  const data = { userId: fixture.account.user.id, alertId: fixture.alert.id };
  const respond = (response: Partial<PushResponse> = {}) =>
    act(() => system.handlers!.handleResponse({ data, opensApp: true, ...response }));
  return { ...fixture, app, data, system, respond };
}

/** Starts the app as Android does for a background task: with a store and without React. */
async function runInBackground(services, task: (handlers) => Promise<void>) {
  const store = createStore(services);
  await task(services.push.system.handlers);
  await store.close();
}

async function createSignedInPhone(account) {
  const services = createTestServices(server.url);
  const store = createStore(services);
  await store.rehydration;
  await store.dispatch(startSession(account));
  await store.close();
  return services;
}

const queryAlertScreens = () => screen.queryAllByText('Alert', { includeHiddenElements: true });

test('a tap opens Alert Detail', async () => {
  const { respond } = await openHome();

  await respond();

  expect(await screen.findByRole('heading', { name: 'Headlights on' })).toBeOnTheScreen();
});

test('a tap on a reminder for the open alert does not open it again', async () => {
  const { respond } = await openHome();
  await respond();
  await screen.findByRole('heading', { name: 'Headlights on' });

  await respond();

  expect(queryAlertScreens()).toHaveLength(1);
});

test('a tap that launches the app opens Alert Detail once, with home behind it', async () => {
  const { account, alert } = await createAlert();
  const services = await createSignedInPhone(account);
  const data = { userId: account.user.id, alertId: alert.id };
  services.push.setHandlers = (handlers) => void handlers.handleResponse({ data, opensApp: true });

  await renderApp({ services });

  await screen.findByRole('heading', { name: 'Headlights on' });
  expect(queryAlertScreens()).toHaveLength(1);
  await press('Back');
  expect(await screen.findByRole('heading', { name: 'Vehicles' })).toBeOnTheScreen();
});

test('a tap on a notice opens its route', async () => {
  const { data, respond } = await openHome();

  await respond({ data: { userId: data.userId, route: '/alerts' } });

  expect(await screen.findByRole('heading', { name: 'Alerts' })).toBeOnTheScreen();
});

test('a tap on a notice for the home screen returns to it', async () => {
  const { data, respond } = await openHome();
  await respond();
  await screen.findByRole('heading', { name: 'Headlights on' });

  await respond({ data: { userId: data.userId, route: '/' } });

  await screen.findByRole('heading', { name: 'Vehicles' });
  expect(queryAlertScreens()).toHaveLength(0);
});

test('a response to another account’s push does nothing', async () => {
  const { data, getAlert, respond } = await openHome();

  await respond({ data: { ...data, userId: 'another-user' }, action: 'acknowledge' });

  expect(queryAlertScreens()).toHaveLength(0);
  expect((await getAlert()).status).toBe('new');
});

test('in the foreground only this account’s pushes are shown', async () => {
  const { data, system } = await openHome();

  const results = await act(async () => [
    await system.handlers!.shouldPresent(data),
    await system.handlers!.shouldPresent({ ...data, userId: 'another-user' }),
  ]);

  expect(results).toEqual([true, false]);
});

test.each([
  ['acknowledge', { status: 'acknowledged', replyPreset: null }],
  ['onMyWay', { status: 'acknowledged', replyPreset: 'on_my_way' }],
])('the %s button reaches the server before the background task ends', async (action, expected) => {
  const { account, alert, getAlert } = await createAlert();
  const services = await createSignedInPhone(account);
  const data = { userId: account.user.id, alertId: alert.id };

  await runInBackground(services, (handlers) =>
    handlers.handleResponse({ data, action, opensApp: false }),
  );

  expect(await getAlert()).toMatchObject(expected);
});

test('vehicles still open offline after a button’s background task', async () => {
  const { app, data } = await openHome();
  await screen.findByText('Blue hatch');
  await app.close();

  await runInBackground(app.services, (handlers) =>
    handlers.handleResponse({ data, action: 'acknowledge', opensApp: false }),
  );
  app.services.network.setOnline(false);
  await app.restart();

  expect(screen.getByText('Blue hatch')).toBeOnTheScreen();
});

test('a button pressed offline says so, and the next push sends it', async () => {
  const { account, alert, getAlert } = await createAlert('emergency');
  const services = await createSignedInPhone(account);
  const data = { userId: account.user.id, alertId: alert.id };
  services.network.setOnline(false);
  await runInBackground(services, (handlers) =>
    handlers.handleResponse({ data, action: 'acknowledge', opensApp: false }),
  );
  expect(services.push.system.notifications).toMatchObject([
    { title: 'Your answer hasn’t been sent yet' },
  ]);

  services.network.setOnline(true);
  await runInBackground(services, (handlers) => handlers.handleMessage());

  expect((await getAlert()).status).toBe('acknowledged');
  expect(services.push.system.notifications).toEqual([]);
});

test('a push that reaches a signed-out phone is removed, and so is the token', async () => {
  const services = createTestServices(server.url);
  const { system } = services.push;
  system.pushToken = 'token-of-last-account';
  system.notifications = [{ title: 'Flat tyre', body: '', data: { userId: 'last-account' } }];

  await runInBackground(services, (handlers) => handlers.handleMessage());

  expect(system).toMatchObject({ pushToken: null, notifications: [] });
});

test('opening the app removes only the notifications of answered alerts', async () => {
  const { account, alert, path } = await createAlert();
  const services = await createSignedInPhone(account);
  const { system } = services.push;
  system.notifications = [
    { title: 'Answered', body: '', data: { alertId: alert.id } },
    { title: 'Notice', body: '', data: { route: '/' } },
  ];
  await account.request('POST', `${path}/acknowledge`);

  await renderApp({ services });

  await waitFor(() => expect(system.notifications).toMatchObject([{ title: 'Notice' }]));
});

test('the icon badge follows the unread count', async () => {
  const { account, path, system } = await openHome();
  await waitFor(() => expect(system.badgeCount).toBe(1));

  await account.request('POST', `${path}/acknowledge`);

  await waitFor(() => expect(system.badgeCount).toBe(0));
});

test.each([
  [/Normal alert/, 'default'],
  [/Emergency alert/, 'siren'],
])('the test alert %s goes through the pipeline', async (option, sound) => {
  const { account, vehicle } = await createOwner();
  await waitUntilRegistered(await renderApp({ account, path: `/vehicles/${vehicle.id}` }));

  await press(/Send a test alert/);
  await press(option);

  expect(await screen.findByText('Sent to 1 phone')).toBeOnTheScreen();
  expect(screen.getByText('This is a test. Nobody scanned the code.')).toBeOnTheScreen();
  expect(await server.listPushes(account)).toMatchObject([{ sound }]);
});

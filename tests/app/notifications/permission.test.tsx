import { act, screen, waitFor } from '@testing-library/react-native';

import type { PushPermission } from '@/services/push/types';
import { signOut, startSession } from '@/store';

import { createTestServices, press, renderApp, server } from '../../support';
import {
  createOwner,
  interceptRequests,
  passOn,
  setForeground,
  waitUntilRegistered,
} from '../alerts/support';

async function openWithPermission(permission: Partial<PushPermission>, path = '/alerts') {
  const { account, vehicle } = await createOwner();
  const services = createTestServices(server.url);
  const { system } = services.push;
  Object.assign(system.permission, permission);
  return { account, vehicle, system, app: await renderApp({ account, services, path }) };
}

async function getDeliveryState(account, vehicle) {
  await server.sendAlert(vehicle);
  const [alert] = await account.listAlerts();
  return (await account.request('GET', `/alerts/${alert.id}`)).delivery.state;
}

test('the system dialog follows an explanation, and the phone is then registered', async () => {
  const { app, system } = await openWithPermission({ status: 'requestable' });
  await screen.findByText('Hear about it in time');
  expect(system.permission.status).toBe('requestable');

  await press('Turn on notifications');

  await waitUntilRegistered(app);
  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('the explanation waits for the first vehicle', async () => {
  const services = createTestServices(server.url);
  services.push.system.permission.status = 'requestable';

  await renderApp({ account: await server.createAccount(), services, path: '/alerts' });

  await screen.findByText('No alerts yet');
  expect(screen.queryByText('Hear about it in time')).toBeNull();
});

test('after "Not now" the banner stays and the explanation does not return', async () => {
  const { app } = await openWithPermission({ status: 'requestable' });
  await press('Not now');

  await app.restart('/alerts');

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  expect(screen.queryByText('Hear about it in time')).toBeNull();
});

test('a denied permission shows a banner that opens the settings', async () => {
  const { system } = await openWithPermission({ status: 'denied' });

  await press('Open settings');

  expect(screen.getByText(/Alerts will only appear in the inbox/)).toBeOnTheScreen();
  expect(system.openedSettingsPages).toEqual(['notifications']);
});

test('a blocked default channel shows a banner that opens its settings', async () => {
  const { system } = await openWithPermission({ isDefaultChannelBlocked: true });

  await press('Open settings');

  expect(screen.getByText('“Alerts” notifications are off')).toBeOnTheScreen();
  expect(system.openedSettingsPages).toEqual(['default']);
});

test('the permission is checked again on return to the app', async () => {
  const { app, system } = await openWithPermission({ status: 'denied' });
  await screen.findByText('Notifications are off');

  await setForeground(app, false);
  system.permission = { ...system.permission, status: 'granted' };
  await setForeground(app, true);

  await waitUntilRegistered(app);
  expect(screen.queryByText('Notifications are off')).toBeNull();
});

test('a phone whose permission is withdrawn stops counting as notified', async () => {
  const { account, app, system, vehicle } = await openWithPermission({});
  await waitUntilRegistered(app);

  await setForeground(app, false);
  system.permission = { ...system.permission, status: 'denied' };
  await setForeground(app, true);

  await waitFor(async () => expect(await getDeliveryState(account, vehicle)).toBe('no_devices'), {
    interval: 2000,
  });
});

test('Preferences says when the system can silence the siren, and links to the setting', async () => {
  const { system } = await openWithPermission({ sirenRestriction: 'doNotDisturb' }, '/preferences');

  await press('Open settings');

  expect(screen.getByText('The siren can be silenced')).toBeOnTheScreen();
  expect(system.openedSettingsPages).toEqual(['siren']);
});

test('a failed registration is shown and can be retried', async () => {
  const services = createTestServices(server.url);
  jest.spyOn(services.push, 'register').mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
  const app = await renderApp({ ...(await createOwner()), services, path: '/alerts' });
  await screen.findByText('Notifications may not arrive');

  await press('Try again');

  await waitUntilRegistered(app);
  expect(screen.queryByText('Notifications may not arrive')).toBeNull();
});

test('a replaced token is registered', async () => {
  const { app } = await openWithPermission({});
  await waitUntilRegistered(app);
  const { requests } = interceptRequests(/\/devices$/, passOn);

  act(() => app.services.push.replaceToken());

  await waitFor(() => expect(requests).toHaveLength(1));
});

test('signing out offline unregisters the token on the phone', async () => {
  const { app, system } = await openWithPermission({});
  await waitUntilRegistered(app);
  await app.goOffline();

  await act(() => app.store.dispatch(signOut()));

  expect(system.pushToken).toBeNull();
});

test('A signs out offline, B signs in on the same phone, and A’s alert reaches no device', async () => {
  const { account: accountA, app, vehicle } = await openWithPermission({});
  await waitUntilRegistered(app);
  await app.goOffline();
  await act(() => app.store.dispatch(signOut()));
  // A's session stays valid, as it does until the retried sign-out gets through.
  jest
    .spyOn(app.services.keychain, 'get')
    .mockImplementation(async (key) =>
      key === 'unrevokedTokens' ? null : (app.services.keychain.items.get(key) ?? null),
    );
  const accountB = await server.createAccount();

  await app.goOnline();
  await act(() => app.store.dispatch(startSession(accountB)));
  await waitUntilRegistered(app);

  expect(await getDeliveryState(accountA, vehicle)).toBe('no_devices');
  expect(await server.listPushes(accountA)).toEqual([]);
});

test('an offline sign-out removes the device from the server on reconnection', async () => {
  const { account, app, vehicle } = await openWithPermission({});
  const otherSession = await server.signIn(account.email, account.password);
  await waitUntilRegistered(app);
  await app.goOffline();
  await act(() => app.store.dispatch(signOut()));

  await app.goOnline();

  await waitFor(() => expect(account.request('GET', '/account')).rejects.toThrow('401'));
  expect(await getDeliveryState(otherSession, vehicle)).toBe('no_devices');
});

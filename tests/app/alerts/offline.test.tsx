import { screen, waitFor } from '@testing-library/react-native';

import type { AlertCategory } from '@/api';

import { createAlert, watchSockets } from './support';
import { press, renderApp } from '../../support';

async function openAlertOffline(category?: AlertCategory) {
  const fixture = await createAlert(category);
  const { waitUntilLive } = watchSockets();
  const app = await renderApp({ account: fixture.account, path: '/alerts' });
  await waitUntilLive(app);
  await app.goOffline();
  await press(/Blue hatch/);
  return { ...fixture, app };
}

test('the inbox opens from the cache under the Offline strip, and filters', async () => {
  const { app } = await openAlertOffline();

  await app.restart('/alerts');
  await press('New', 'radio');

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Headlights on/ })).toBeOnTheScreen();
});

test('an offline acknowledgement applies at once and says that reminders continue', async () => {
  const { getAlert } = await openAlertOffline('emergency');

  await press('Acknowledge');

  expect(screen.getByText('Acknowledged')).toBeOnTheScreen();
  expect(screen.getByText(/Reminders continue until it is sent/)).toBeOnTheScreen();
  expect((await getAlert()).status).toBe('new');
});

test('an offline acknowledgement lowers the icon badge', async () => {
  const { app } = await openAlertOffline();
  expect(app.services.push.system.badgeCount).toBe(1);

  await press('Acknowledge');

  expect(app.services.push.system.badgeCount).toBe(0);
});

test('a queued reply survives a restart and is sent on reconnection', async () => {
  const { app, getAlert } = await openAlertOffline();
  await press('On my way');

  const restartedApp = await app.restart('/alerts');
  expect(screen.getByRole('button', { name: /Acknowledged, Waiting to send$/ })).toBeOnTheScreen();
  await restartedApp.goOnline();

  await waitFor(async () => expect((await getAlert()).replyPreset).toBe('on_my_way'));
  expect(await screen.findByRole('button', { name: /Acknowledged$/ })).toBeOnTheScreen();
});

test('a queued acknowledgement leaves an alert that was resolved meanwhile resolved', async () => {
  const { account, app, path, getAlert } = await openAlertOffline();
  await press('Acknowledge');
  await account.request('POST', `${path}/resolve`);

  await app.goOnline();

  await waitFor(() => expect(app.store.getState().actionQueue.actions).toEqual([]));
  expect(await screen.findByText('Resolved')).toBeOnTheScreen();
  expect((await getAlert()).status).toBe('resolved');
});

test('a scanner can be blocked offline', async () => {
  const { app, getAlert } = await openAlertOffline();
  await press('More actions');
  await press(/Block this scanner/);
  await press('Block');

  await app.goOnline();

  await waitFor(async () => expect((await getAlert()).isBlocked).toBe(true));
});

test('a refused action is reported', async () => {
  const { account, path } = await createAlert('bad_parking', 'ultimate');
  const reply = await account.request('POST', '/quick-replies', { text: 'Moving it now' });
  const app = await renderApp({ account, path });
  await screen.findByText('Moving it now');
  await app.goOffline();
  await press('Moving it now');
  await account.request('DELETE', `/quick-replies/${reply.id}`);

  await app.goOnline();

  expect(
    await screen.findByText('Your reply wasn’t sent. This is no longer available.'),
  ).toBeOnTheScreen();
});

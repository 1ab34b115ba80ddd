import { screen, waitFor } from '@testing-library/react-native';

import { createOwner, setForeground, waitUntilRegistered } from './support';
import { isolateServer, press, renderApp, server } from '../../support';

isolateServer();

async function openEmergency(preferences = {}) {
  const { account, vehicle } = await createOwner();
  await account.request('PATCH', '/preferences', preferences);
  const app = await renderApp({ account, path: '/alerts' });
  await waitUntilRegistered(app);
  await server.sendAlert(vehicle, 'emergency');
  await press(/^Emergency/);
  await screen.findByText('Sent to 1 phone');

  return {
    listSounds: async () => (await server.listPushes(account)).map((push) => push.sound),
    getStatus: async () => (await account.listAlerts())[0].status,
    async returnAfter(seconds: number) {
      await setForeground(app, false);
      await server.advanceClock(seconds);
      await setForeground(app, true);
    },
  };
}

test('acceptance check 6: an unanswered emergency gets exactly 5 reminders', async () => {
  const { listSounds, returnAfter } = await openEmergency();

  await returnAfter(900);

  expect(await screen.findByText('Reminder 5 of 5 sent')).toBeOnTheScreen();
  expect(await listSounds()).toHaveLength(6);
});

test('acceptance check 6: acknowledging stops the reminders', async () => {
  const { getStatus, listSounds, returnAfter } = await openEmergency();
  await returnAfter(130);

  await press('Acknowledge');
  await waitFor(async () => expect(await getStatus()).toBe('acknowledged'));
  await returnAfter(600);

  expect(await listSounds()).toHaveLength(2);
  expect(screen.queryByText(/^next in/)).toBeNull();
});

test('acceptance check 7: with reminders off an emergency is one siren push', async () => {
  const { listSounds, returnAfter } = await openEmergency({ reminders: false });
  expect(screen.getByText('Reminders are off')).toBeOnTheScreen();

  await returnAfter(900);

  expect(await listSounds()).toEqual(['siren']);
});

test('the countdown follows the server’s clock and not the phone’s', async () => {
  const { returnAfter } = await openEmergency();

  await returnAfter(130);

  expect(await screen.findByText('Reminder 1 of 5 sent')).toBeOnTheScreen();
  expect(screen.getByText(/^next in 1:\d\d$/)).toBeOnTheScreen();
});

async function sendThreeAlerts(getScanner: () => object) {
  const { account, vehicle } = await createOwner();
  for (const category of ['flat_tyre', 'door_open', 'bad_parking'] as const) {
    await server.sendAlert(vehicle, category, getScanner());
    await server.advanceClock(121);
  }
  await renderApp({ account, path: '/alerts' });
}

test('acceptance check 10: the third alert from one browser carries the badge', async () => {
  const scanner = {};
  await sendThreeAlerts(() => scanner);

  await press(/^Bad parking.*Sent repeatedly$/);

  expect(await screen.findByRole('heading', { name: 'Bad parking' })).toBeOnTheScreen();
  expect(screen.getByText('Sent repeatedly')).toBeOnTheScreen();
});

test('acceptance check 10: alerts from three browsers carry no badge', async () => {
  await sendThreeAlerts(() => ({}));

  await press(/^Bad parking/);

  expect(await screen.findByRole('heading', { name: 'Bad parking' })).toBeOnTheScreen();
  expect(screen.queryByText('Sent repeatedly', { includeHiddenElements: true })).toBeNull();
});

import { screen, waitFor } from '@testing-library/react-native';

import { isolateServer, press, renderApp, server } from '../../support';

isolateServer();

test('acceptance check 7: with reminders off, an emergency gives one siren push', async () => {
  const account = await server.createAccount();
  const vehicle = await account.addVehicle();
  await renderApp({ account, path: '/preferences' });
  await press('Repeating reminders', 'switch');
  await waitFor(async () =>
    expect((await account.request('GET', '/preferences')).reminders).toBe(false),
  );

  await server.sendAlert(vehicle, 'emergency');
  await server.advanceClock(11 * 60);

  expect(await server.listPushes(account)).toMatchObject([{ sound: 'siren' }]);
});

test('acceptance check 8: in quiet hours there is no push, but an inbox row and an auto-reply', async () => {
  const account = await server.createAccount({ tier: 'premium' });
  const vehicle = await account.addVehicle();
  const app = await renderApp({ account, path: '/preferences' });
  await press('Quiet hours', 'switch');
  await screen.findByRole('button', { name: 'Thanks, I’ll check soon' });
  await server.setClock(new Date(new Date().setHours(24 + 23, 0, 0, 0)).toISOString());

  const statusUrl = await server.sendAlert(vehicle, 'bad_parking');
  await server.advanceClock(60);
  await app.restart('/alerts');

  expect(await screen.findByText('Bad parking')).toBeOnTheScreen();
  expect(await server.listPushes(account)).toEqual([]);
  expect(await (await fetch(statusUrl)).text()).toContain('Thanks, I’ll check soon');
});

import { screen, waitFor } from '@testing-library/react-native';

import { press, renderApp, server } from '../../support';

async function openDevicesWithSecondSession() {
  const account = await server.createAccount();
  const { token } = await server.request('POST', '/auth/signin', {
    email: account.email,
    password: account.password,
    deviceName: 'Pixel 9',
  });
  await renderApp({ account, path: '/account/devices' });
  return () => server.request('GET', '/account', undefined, token);
}

test('unblocking the only blocked scanner shows the empty state', async () => {
  const account = await server.createAccount();
  await server.sendAlert(await account.addVehicle(), 'bad_parking');
  const [alert] = await account.listAlerts();
  await account.request('POST', `/alerts/${alert.id}/block`);
  await renderApp({ account, path: '/account/blocked' });
  await screen.findByText('Bad parking');

  await press(/^Unblock: /);

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});

test('signing out another device ends its session and removes its row', async () => {
  const requestAsOtherDevice = await openDevicesWithSecondSession();

  await press('Sign out Pixel 9');
  await press('Sign out');

  // The open dialog hides the list from queries, so the row's absence alone proves nothing.
  await screen.findByText('Signed out');
  await waitFor(() => expect(screen.queryByText('Pixel 9')).toBeNull());
  await expect(requestAsOtherDevice()).rejects.toThrow('401');
});

test('signing out all other devices keeps this one', async () => {
  const requestAsOtherDevice = await openDevicesWithSecondSession();

  await press('Sign out all other devices');
  await press('Sign out');

  await screen.findByText('Signed out');
  await expect(requestAsOtherDevice()).rejects.toThrow('401');
  expect(screen.getByText('This device')).toBeOnTheScreen();
});

import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { press, renderApp, server } from '../../support';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

test('Account shows the name, e-mail and plan', async () => {
  const account = await server.createAccount({ tier: 'business' });
  await renderApp({ account, path: '/account' });

  expect(await screen.findByText('Alex Morgan')).toBeOnTheScreen();
  expect(screen.getByText(account.email)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Your plan' })).toHaveTextContent(/Business/);
});

test('only features outside the plan name the tier that includes them', async () => {
  await renderApp({ account: await server.createAccount({ tier: 'premium' }), path: '/account' });

  await screen.findByText('Alex Morgan');

  expect(screen.getByRole('button', { name: 'Analytics' })).toHaveTextContent(/Ultimate/);
  expect(screen.getByRole('button', { name: 'Sticker orders' })).not.toHaveTextContent(/Premium/);
});

test('signing out asks first, then ends the session on the server', async () => {
  const account = await server.createAccount();
  await renderApp({ account, path: '/account' });

  await press('Sign out');
  expect(await screen.findByText('Sign out?')).toBeOnTheScreen();
  await press('Sign out');

  expect(await screen.findByRole('tab', { name: 'Sign in' })).toBeOnTheScreen();
  await waitFor(() => expect(account.request('GET', '/account')).rejects.toThrow('401'));
});

test('Privacy opens the privacy page in the app’s language', async () => {
  await renderApp({ account: await server.createAccount(), path: '/account' });

  await press('Privacy', 'link');

  expect(openURL).toHaveBeenCalledWith(`${server.url}/privacy?lang=en`);
});

test('exporting shares the account’s data as a JSON file', async () => {
  const account = await server.createAccount();
  await account.addVehicle({ plate: 'AB12 CDE' });
  const { printer } = (await renderApp({ account, path: '/account' })).services;

  await press(/Export my data/);

  await waitFor(() => expect(printer.shareFile).toHaveBeenCalled());
  const [text, fileName] = printer.shareFile.mock.calls[0];
  expect(JSON.parse(text).vehicles).toMatchObject([{ plate: 'AB12 CDE' }]);
  expect(fileName).toMatch(/^kerbnote-\d{4}-\d\d-\d\d\.json$/);
});

test('exporting offline says that it needs a connection', async () => {
  const app = await renderApp({ account: await server.createAccount(), path: '/account' });
  await screen.findByText('Alex Morgan');
  await app.goOffline();

  await press(/Export my data/);

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});

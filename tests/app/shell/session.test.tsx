import { act, screen, waitFor } from '@testing-library/react-native';

import { api } from '@/api';
import { selectIsSignedIn, signOut } from '@/store';

import { renderAppWithVehicle } from './renderAppWithVehicle';
import { renderApp, server } from '../../support';

function fetchAccount({ store }) {
  return act(async () => {
    // A forced refetch would join a request that is already running.
    await Promise.all(store.dispatch(api.util.getRunningQueriesThunk()));
    return store.dispatch(api.endpoints.getAccount.initiate(undefined, { forceRefetch: true }));
  });
}

function waitUntilRevoked(account) {
  return waitFor(() => expect(account.request('GET', '/account')).rejects.toThrow('401'));
}

test('a signed-in route opens Welcome while signed out', async () => {
  await renderApp({ path: '/vehicles/new' });

  expect(screen.getByRole('tab', { name: 'Sign in' })).toBeOnTheScreen();
});

test('the session survives a restart', async () => {
  const { account, app } = await renderAppWithVehicle();

  const result = await fetchAccount(await app.restart());

  expect(result.data.email).toBe(account.email);
});

test('the token is stored only in the keychain', async () => {
  const { account, app } = await renderAppWithVehicle();

  await app.store.flush();

  expect([...app.services.keychain.items.values()]).toEqual([account.token]);
  expect([...app.services.storage.items.values()].join()).not.toContain(account.token);
});

test('a keychain read error signs nobody out', async () => {
  const { app } = await renderAppWithVehicle();
  app.services.keychain.get.mockRejectedValue(new Error('User interaction is not allowed'));

  const restartedApp = await app.restart();
  const result = await fetchAccount(restartedApp);

  expect(result.error.status).toBe('CUSTOM_ERROR');
  expect(screen.getByText('Blue hatch')).toBeOnTheScreen();
});

test('a network failure signs nobody out', async () => {
  const { app } = await renderAppWithVehicle();
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network error'));

  const result = await fetchAccount(app);
  fetchSpy.mockRestore();

  expect(result.error.status).toBe('FETCH_ERROR');
  expect(selectIsSignedIn(app.store.getState())).toBe(true);
});

test('a 401 from a proxy signs nobody out', async () => {
  const { app } = await renderAppWithVehicle();
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async () => new Response('Log in to this Wi-Fi', { status: 401 }));

  const result = await fetchAccount(app);
  fetchSpy.mockRestore();

  expect(result.error.status).toBe(401);
  expect(selectIsSignedIn(app.store.getState())).toBe(true);
});

test('a revoked session returns to sign-in and says why', async () => {
  const { account, app } = await renderAppWithVehicle();
  await account.request('POST', '/auth/signout');

  await fetchAccount(app);

  expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
});

test('signing out revokes the session on the server', async () => {
  const { account, app } = await renderAppWithVehicle();

  await act(() => app.store.dispatch(signOut()));

  await waitUntilRevoked(account);
});

test('signing out offline revokes the session after a restart online', async () => {
  const { account, app } = await renderAppWithVehicle();
  await app.goOffline();
  await act(() => app.store.dispatch(signOut()));
  const restartedApp = await app.restart();

  await restartedApp.goOnline();

  await waitUntilRevoked(account);
  await waitFor(() => expect([...app.services.keychain.items.values()]).toEqual(['[]']));
});

test('the account follows the time zone of the device', async () => {
  const account = await server.createAccount();
  await account.request('PATCH', '/preferences', { timezone: 'Asia/Tokyo' });

  await renderApp({ account });

  await waitFor(async () =>
    expect((await account.request('GET', '/preferences')).timezone).toBe('Europe/London'),
  );
});

test('the account follows the language of the app', async () => {
  const account = await server.createAccount({ language: 'de' });

  await renderApp({ account });

  await waitFor(async () => expect((await account.request('GET', '/account')).language).toBe('en'));
});

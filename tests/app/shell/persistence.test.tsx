import { act, screen } from '@testing-library/react-native';

import { selectAppearance, selectUserId, setAppearance, signOut, startSession } from '@/store';
import { createStore } from '@/store/createStore';

import { renderAppWithVehicle } from './renderAppWithVehicle';
import { createTestServices, renderApp, server } from '../../support';
import { setForeground } from '../alerts/support';

test('vehicles open from the cache after a restart offline', async () => {
  const { app } = await renderAppWithVehicle();
  await app.goOffline();

  await app.restart();

  expect(screen.getByText('Blue hatch')).toBeOnTheScreen();
});

test('the cache outlives a launch whose requests all failed', async () => {
  const { app } = await renderAppWithVehicle();
  await app.goOffline();

  await (await app.restart()).restart();

  expect(screen.getByText('Blue hatch')).toBeOnTheScreen();
});

test('vehicles survive a return to the foreground that precedes the screens', async () => {
  const { app } = await renderAppWithVehicle();
  await app.goOffline();
  // Android's Back button unmounts the screens and keeps the store.
  screen.unmount();

  await setForeground(app, true);
  await app.restart();

  expect(screen.getByText('Blue hatch')).toBeOnTheScreen();
});

test('a restored cache is refreshed from the server', async () => {
  const { account, app, vehicle } = await renderAppWithVehicle();
  await account.request('PATCH', `/vehicles/${vehicle.id}`, { nickname: 'Camper' });

  await app.restart();

  expect(await screen.findByText('Camper')).toBeOnTheScreen();
});

test('signing out removes the account’s data from storage', async () => {
  const { account, app } = await renderAppWithVehicle();

  await act(() => app.store.dispatch(signOut()));
  await app.store.flush();

  const storedText = [...app.services.storage.items.values()].join();
  expect(storedText).not.toContain('Blue hatch');
  expect(storedText).not.toContain(account.user.id);
});

test('signing out deletes the exported and picked files', async () => {
  const app = await renderApp({ account: await server.createAccount() });
  expect(app.services.fileCache.clear).not.toHaveBeenCalled();

  await act(() => app.store.dispatch(signOut()));

  expect(app.services.fileCache.clear).toHaveBeenCalled();
});

test('the next account sees nothing of an expired session’s data', async () => {
  const { account, app } = await renderAppWithVehicle();
  const nextAccount = await server.createAccount();
  await account.request('POST', '/auth/signout');
  const restartedApp = await app.restart();
  await screen.findByRole('tab', { name: 'Sign in' });
  await restartedApp.goOffline();

  await act(() => restartedApp.store.dispatch(startSession(nextAccount)));

  expect(JSON.stringify(restartedApp.store.getState())).not.toContain('Blue hatch');
});

test('the appearance survives a sign-out and a restart', async () => {
  const app = await renderApp({ account: await server.createAccount() });
  await act(async () => app.store.dispatch(setAppearance('dark')));
  await act(() => app.store.dispatch(signOut()));

  const { store } = await app.restart();

  expect(selectAppearance(store.getState())).toBe('dark');
});

test('storage written by version 1 opens', async () => {
  const services = createTestServices(server.url);
  const slices = {
    _persist: '{"version":1,"rehydrated":true}',
    session: '{"status":"signedIn","userId":"user-1"}',
    settings: '{"appearance":"dark","language":"de"}',
  };
  services.storage.set('persist:store', JSON.stringify(slices));

  const store = createStore(services);
  await store.rehydration;
  await store.close();

  expect(selectUserId(store.getState())).toBe('user-1');
  expect(store.getState().settings).toMatchObject({ appearance: 'dark', language: 'de' });
});

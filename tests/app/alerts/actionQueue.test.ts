import { waitFor } from '@testing-library/react-native';

import {
  queueAlertAction,
  selectHasQueueFailed,
  selectIsSignedIn,
  selectQueuedActions,
  selectRefusedActions,
  sessionExpired,
  signOut,
  startSession,
} from '@/store';
import { type AppStore, createStore } from '@/store/createStore';

import { createAlert, interceptRequests, passOn, respondWith, setForeground } from './support';
import { createTestServices, server } from '../../support';

const ACTION_URL = /\/alerts\/[^/]+\/\w+$/;

let store: AppStore;

async function queueOffline(...types: ('acknowledge' | 'block' | 'unblock' | 'resolve')[]) {
  const fixture = await createAlert();
  const services = createTestServices(server.url);
  services.network.setOnline(false);
  store = createStore(services);
  await store.rehydration;
  await store.dispatch(startSession(fixture.account));
  types.forEach((type) => store.dispatch(queueAlertAction({ type, alertId: fixture.alert.id })));
  return { ...fixture, services };
}

const getQueuedTypes = () => selectQueuedActions(store.getState()).map(({ type }) => type);
const waitUntilEmpty = () => waitFor(() => expect(getQueuedTypes()).toEqual([]));
const waitUntilFailed = () =>
  waitFor(() => expect(selectHasQueueFailed(store.getState())).toBe(true));

afterEach(() => store.close());

test('replays in order and once, however many triggers overlap', async () => {
  const { services } = await queueOffline('acknowledge', 'block', 'unblock', 'resolve');
  const { requests } = interceptRequests(ACTION_URL, passOn);

  services.network.setOnline(true);
  await setForeground({ store }, true);
  await waitUntilEmpty();

  expect(requests.map((url) => url.split('/').at(-1))).toEqual([
    'acknowledge',
    'block',
    'unblock',
    'resolve',
  ]);
});

test.each([401, 408, 429, 500, 503])('keeps every action after status %d', async (status) => {
  const { services } = await queueOffline('acknowledge', 'resolve');
  interceptRequests(ACTION_URL, respondWith(status));

  services.network.setOnline(true);
  await waitUntilFailed();

  expect(getQueuedTypes()).toEqual(['acknowledge', 'resolve']);
});

test('retries by itself after a network error', async () => {
  const { services, getAlert } = await queueOffline('acknowledge');
  const respond = jest.fn().mockRejectedValueOnce(new TypeError('Network request failed'));
  interceptRequests(ACTION_URL, respond);

  services.network.setOnline(true);
  await waitUntilEmpty();

  expect(respond).toHaveBeenCalledTimes(2);
  expect((await getAlert()).status).toBe('acknowledged');
});

test.each([403, 404, 422])('drops an action refused with %d and sends the next', async (status) => {
  const { services, getAlert } = await queueOffline('block', 'resolve');
  interceptRequests(/\/block$/, respondWith(status));

  services.network.setOnline(true);
  await waitUntilEmpty();

  expect(selectRefusedActions(store.getState())).toMatchObject([{ action: { type: 'block' } }]);
  expect((await getAlert()).status).toBe('resolved');
});

test('a keychain read error signs nobody out and keeps the action', async () => {
  const { services } = await queueOffline('acknowledge');
  services.keychain.get.mockRejectedValue(new Error('Keychain is locked'));

  services.network.setOnline(true);
  await waitUntilFailed();

  expect(selectIsSignedIn(store.getState())).toBe(true);
  expect(getQueuedTypes()).toEqual(['acknowledge']);
});

test('the queue outlives an expired session and replays when its account signs in', async () => {
  const { account, services, getAlert } = await queueOffline('acknowledge');
  store.dispatch(sessionExpired());
  services.network.setOnline(true);

  await store.dispatch(startSession(account));
  await waitUntilEmpty();

  expect((await getAlert()).status).toBe('acknowledged');
});

test('another account does not inherit the queue', async () => {
  await queueOffline('acknowledge');
  store.dispatch(sessionExpired());

  await store.dispatch(startSession(await server.createAccount()));

  expect(getQueuedTypes()).toEqual([]);
});

test('signing out empties the queue', async () => {
  await queueOffline('acknowledge');

  await store.dispatch(signOut());

  expect(getQueuedTypes()).toEqual([]);
});

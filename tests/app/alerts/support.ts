import { act, waitFor } from '@testing-library/react-native';

import { type AlertCategory, api, type Tier } from '@/api';
import { selectRegistrationStatus } from '@/store';

import { server } from '../../support';

export async function createOwner(tier?: Tier) {
  const account = await server.createAccount({ tier });
  return { account, vehicle: await account.addVehicle() };
}

export async function createAlert(category: AlertCategory = 'headlights_on', tier?: Tier) {
  const { account, vehicle } = await createOwner(tier);
  const statusUrl = await server.sendAlert(vehicle, category);
  const [alert] = await account.listAlerts();
  const path = `/alerts/${alert.id}`;
  return { account, vehicle, alert, path, statusUrl, getAlert: () => account.request('GET', path) };
}

export function waitUntilRegistered({ store }) {
  return waitFor(() => expect(selectRegistrationStatus(store.getState())).toBe('registered'));
}

export function setForeground({ store }, isInForeground: boolean) {
  const { onFocus, onFocusLost } = api.internalActions;
  return act(async () => void store.dispatch(isInForeground ? onFocus() : onFocusLost()));
}

/** Records the app's sockets. `waitUntilLive` resolves once the newest one has been refetched for. */
export function watchSockets() {
  const sockets: WebSocket[] = [];
  const readySockets = new Set<WebSocket | undefined>();
  const RealWebSocket = WebSocket;
  jest.spyOn(globalThis, 'WebSocket').mockImplementation((url) => {
    const socket = new RealWebSocket(url);
    socket.addEventListener('message', () => readySockets.add(socket));
    sockets.push(socket);
    return socket;
  });
  const waitUntilLive = ({ store }) =>
    waitFor(() => {
      expect(readySockets.has(sockets.at(-1))).toBe(true);
      expect(store.dispatch(api.util.getRunningQueriesThunk())).toHaveLength(0);
    });
  return { sockets, waitUntilLive };
}

/** Answers the requests that match `pattern` with `respond`, and passes the others on. */
export function interceptRequests(
  pattern: RegExp,
  respond: (request: Request) => Promise<Response> | undefined,
) {
  const requests: string[] = [];
  const realFetch = fetch;
  const spy = jest.spyOn(globalThis, 'fetch').mockImplementation((input, init) => {
    // The app sends Request objects; the test's own client sends strings.
    if (typeof input === 'string' || !pattern.test((input as Request).url)) {
      return realFetch(input, init);
    }
    requests.push((input as Request).url);
    return respond(input as Request) ?? realFetch(input, init);
  });
  return { requests, restore: () => spy.mockRestore() };
}

export const respondWith = (status: number) => async () => new Response('', { status });
/** Rejects on abort, as `fetch` does. Otherwise the request's timeout would outlive the test. */
export const neverRespond = ({ signal }: Request) =>
  new Promise<Response>((_resolve, reject) => {
    if (signal.aborted) reject(signal.reason);
    signal.addEventListener('abort', () => reject(signal.reason));
  });
export const passOn = () => undefined;

afterEach(() => jest.restoreAllMocks());

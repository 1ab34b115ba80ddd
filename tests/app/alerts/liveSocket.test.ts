import { connectLiveSocket } from '@/features/alerts/live/liveSocket';

let sockets: any[];
let disconnect: () => void;

function connect(getToken = async () => 'token') {
  const options = { onEvent: jest.fn(), onUnauthenticated: jest.fn() };
  disconnect = connectLiveSocket({ apiUrl: 'https://api.test', getToken, ...options });
  return jest.advanceTimersByTimeAsync(0);
}

async function measureReconnectDelayMs() {
  const startTime = Date.now();
  sockets.at(-1).onclose({ code: 1006 });
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - startTime;
}

beforeEach(() => {
  sockets = [];
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  jest.spyOn(globalThis, 'WebSocket').mockImplementation((url) => {
    sockets.push({ url, send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  });
});

afterEach(() => {
  disconnect();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('sends the token in the first message and not in the URL', async () => {
  await connect();

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.test/live');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"token"}');
});

test('the reconnect delay doubles up to 30 seconds', async () => {
  await connect();

  const delays = [];
  while (delays.length < 7) delays.push(await measureReconnectDelayMs());

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('a working connection resets the reconnect delay', async () => {
  await connect();
  await measureReconnectDelayMs();

  sockets.at(-1).onmessage({ data: '{"type":"ready"}' });

  expect(await measureReconnectDelayMs()).toBe(1000);
});

test('a socket that never becomes ready is replaced', async () => {
  await connect();

  await jest.advanceTimersByTimeAsync(16_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('a keychain read error delays the connection', async () => {
  await connect(jest.fn().mockRejectedValueOnce(new Error('locked')).mockResolvedValue('token'));
  expect(sockets).toHaveLength(0);

  await jest.advanceTimersByTimeAsync(1000);

  expect(sockets).toHaveLength(1);
});

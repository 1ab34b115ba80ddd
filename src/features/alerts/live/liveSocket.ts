import { getBackoffDelayMs } from '@/utils/backoff';

const READY_TIMEOUT_MS = 15_000;
const CLOSE_UNAUTHENTICATED = 4401;

export type LiveEvent =
  | { type: 'ready' | 'resync' | 'account.changed' }
  | { type: 'alert.created' | 'alert.changed'; alertId: string };

interface LiveSocketOptions {
  apiUrl: string;
  getToken: () => Promise<string | null>;
  onEvent: (event: LiveEvent) => void;
  onUnauthenticated: () => void;
}

/** Keeps a socket open, reconnecting with backoff. Returns the function that closes it for good. */
export function connectLiveSocket(options: LiveSocketOptions): () => void {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;

  function releaseSocket(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function scheduleReconnect(): void {
    releaseSocket();
    timer = setTimeout(connect, getBackoffDelayMs(failureCount));
    failureCount += 1;
  }

  async function connect(): Promise<void> {
    const token = await options.getToken().catch(() => null);
    if (isClosed) return;
    if (!token) return scheduleReconnect();

    timer = setTimeout(scheduleReconnect, READY_TIMEOUT_MS);
    socket = new WebSocket(`${options.apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      clearTimeout(timer);
      failureCount = 0;
      options.onEvent(JSON.parse(data));
    };
    socket.onclose = ({ code }) => {
      if (code === CLOSE_UNAUTHENTICATED) options.onUnauthenticated();
      scheduleReconnect();
    };
  }

  void connect();
  return () => {
    isClosed = true;
    releaseSocket();
  };
}

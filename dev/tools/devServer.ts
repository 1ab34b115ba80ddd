import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';

const STARTUP_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 200;

export interface DevServer {
  url: string;
  stop(): Promise<void>;
}

/** Binds `port` on loopback and releases it. Returns the bound port, which port 0 leaves to the OS. */
async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function isPortFree(port: number): Promise<boolean> {
  return probePort(port).then(
    () => true,
    () => false,
  );
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (!isRunning(child)) return;
  if (!child.killed) child.kill('SIGTERM');
  await once(child, 'exit');
}

/** Resolves to true once the server at `url` is healthy, or to false if `child` exits first. */
export async function waitUntilHealthy(url: string, child: ChildProcess): Promise<boolean> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (isRunning(child) && Date.now() < deadline) {
    const response = await fetch(`${url}/health`).catch(() => undefined);
    if (response?.ok) return true;
    await setTimeout(POLL_INTERVAL_MS);
  }
  return false;
}

export const DEV_SERVER_ARGUMENTS = ['-C', 'server', 'run', 'python', '-m', 'dev'];

/** Starts the dev server on a free loopback port with a database that is dropped on `stop`. */
export async function startTemporaryServer({ seed }: { seed: boolean }): Promise<DevServer> {
  const port = await probePort(0);
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(
    'poetry',
    [...DEV_SERVER_ARGUMENTS, '--temporary', ...(seed ? [] : ['--no-seed'])],
    { env: { ...process.env, BIND_HOST: '127.0.0.1', PORT: String(port), PUBLIC_URL: url } },
  );
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

  if (!(await waitUntilHealthy(url, child))) {
    await stopProcess(child);
    throw new Error(`The dev server did not start on port=${port}:\n${output}`);
  }
  return { url, stop: () => stopProcess(child) };
}

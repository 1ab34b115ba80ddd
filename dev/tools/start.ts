/** `start.ts server|phone|preview [expo options]`: runs the dev server and, if asked, Metro. */
import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';

import { DEV_SERVER_ARGUMENTS, isPortFree, stopProcess, waitUntilHealthy } from './devServer';

const MINIMUM_NODE_VERSION = 24;
const VIRTUAL_INTERFACE_PATTERN = /^(docker|br-|bridge|veth|vEthernet|virbr|vmnet|utun|tun)/;
const EXPO_ARGUMENTS: Record<string, string[] | undefined> = {
  phone: ['start', 'dev', '--dev-client'],
  preview: ['start', 'dev/preview', '--web'],
};

function getLanAddress(): string {
  const address = Object.entries(networkInterfaces())
    .filter(([name]) => !VIRTUAL_INTERFACE_PATTERN.test(name))
    .flatMap(([, addresses]) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return address?.address ?? '127.0.0.1';
}

/** The dev server itself reports an unreachable PostgreSQL. */
async function findMissingPrerequisite(port: number): Promise<string | undefined> {
  if (parseInt(process.versions.node) < MINIMUM_NODE_VERSION) {
    return `Node ${MINIMUM_NODE_VERSION} or newer is required; found ${process.version}.`;
  }
  const importCheck = spawnSync('poetry', [
    '-C',
    'server',
    'run',
    'python',
    '-c',
    'import asyncpg',
  ]);
  if (importCheck.error) return 'Poetry is not on PATH: see https://python-poetry.org/docs/.';
  if (importCheck.status !== 0)
    return 'Server packages are missing: run `poetry -C server install`.';
  if (!(await isPortFree(port))) return `Port ${port} is in use: set PORT to another port.`;
  return undefined;
}

/** Returns the exit code. */
async function runProcesses([target, ...expoOptions]: string[]): Promise<number> {
  const port = Number(process.env.PORT ?? 8000);
  const missingPrerequisite = await findMissingPrerequisite(port);
  if (missingPrerequisite) {
    console.error(missingPrerequisite);
    return 1;
  }

  const publicUrl = process.env.PUBLIC_URL ?? `http://${getLanAddress()}:${port}`;
  const localUrl = `http://127.0.0.1:${port}`;
  const server = spawn('poetry', DEV_SERVER_ARGUMENTS, {
    env: { ...process.env, PORT: String(port), PUBLIC_URL: publicUrl },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const children: ChildProcess[] = [server];
  const stopChildren = (): Promise<void[]> => Promise.all(children.map(stopProcess));
  let isInterrupted = false;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      isInterrupted = true;
      void stopChildren();
    });
  }

  let exitCode = 1;
  if (await waitUntilHealthy(localUrl, server)) {
    const expoArguments = EXPO_ARGUMENTS[target];
    if (expoArguments) {
      const env = {
        ...process.env,
        API_URL: publicUrl,
        EXPO_PUBLIC_API_URL: localUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: new URL(publicUrl).hostname,
      };
      children.push(spawn('expo', [...expoArguments, ...expoOptions], { env, stdio: 'inherit' }));
    }
    // Expo reads the keyboard in raw mode, so Ctrl-C may reach it alone.
    [exitCode] = await Promise.race(children.map((child) => once(child, 'exit')));
  }
  await stopChildren();
  return isInterrupted ? 0 : (exitCode ?? 1);
}

void runProcesses(process.argv.slice(2)).then((exitCode) => (process.exitCode = exitCode));

import { type DevServer, startTemporaryServer } from '../../dev/tools/devServer';

declare global {
  var devServer: DevServer;
}

export default async function startSharedServer(): Promise<void> {
  globalThis.devServer = await startTemporaryServer({ seed: false });
  process.env.TEST_SERVER_URL = globalThis.devServer.url;
}

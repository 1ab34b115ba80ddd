import { DevClient } from '../../dev/tools/devClient';
import { type DevServer, startTemporaryServer } from '../../dev/tools/devServer';

/** The dev server that test files share. Each test works with accounts of its own. */
export const server = new DevClient(process.env.TEST_SERVER_URL!);

/** Gives the calling test file a server of its own, which it needs to move the clock. */
export function isolateServer() {
  let devServer: DevServer;
  beforeAll(async () => {
    devServer = await startTemporaryServer({ seed: false });
    server.url = devServer.url;
  }, 120_000);
  afterAll(() => devServer.stop());
}

import { test as base } from '@playwright/test';

import { DevClient } from '../../dev/tools/devClient';
import { startTemporaryServer } from '../../dev/tools/devServer';

export { expect } from '@playwright/test';

export const test = base.extend<object, { server: DevClient }>({
  server: [
    async ({}, provide) => {
      const devServer = await startTemporaryServer({ seed: false });
      await provide(new DevClient(devServer.url));
      await devServer.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

import { test as base } from '@playwright/test';

import { DevClient } from '../../dev/tools/devClient';
import { startTemporaryServer } from '../../dev/tools/devServer';

export { expect } from '@playwright/test';

export const test = base.extend<object, { server: DevClient }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const devServer = await startTemporaryServer({ seed: false });
      await provide(new DevClient(devServer.url));
      await devServer.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

import { defineConfig } from '@playwright/test';

import { CHROMIUM_PATH } from '../../dev/tools/chromium';

export default defineConfig({
  forbidOnly: true,
  outputDir: '../../test-results',
  reporter: 'dot',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  // Each worker starts its own server, whose clock its tests may move.
  workers: 2,
  use: {
    launchOptions: { executablePath: CHROMIUM_PATH },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
  },
});

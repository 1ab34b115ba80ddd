import { globSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { I18n } from 'i18n-js';
import type { Page, Request } from 'playwright-core';

import { SESSION_TOKEN_KEY, type SessionState } from '@/store/session';

import type { SceneContext } from './scene';
import type { DevAccount, DevClient } from '../../tools/devClient';

const IDLE_DURATION_MS = 400;
const IDLE_TIMEOUT_MS = 10_000;

export interface SceneEnvironment {
  language: string;
  previewUrl: string;
  server: DevClient;
}

// The app's own translator imports native modules, which Node cannot load.
function loadTranslations(language: string): I18n {
  const namespaces = globSync(`src/locales/${language}/*.json`).map((path) => [
    basename(path, '.json'),
    JSON.parse(readFileSync(path, 'utf8')),
  ]);
  return new I18n({ [language]: Object.fromEntries(namespaces) }, { locale: language });
}

function getStorageItems(apiUrl: string, account?: DevAccount): Record<string, string> {
  if (!account) return { apiUrl };
  const session: SessionState = { status: 'signedIn', userId: account.user.id };
  return {
    apiUrl,
    [SESSION_TOKEN_KEY]: account.token,
    'persist:store': JSON.stringify({ session: JSON.stringify(session) }),
  };
}

export function createSceneContext(
  page: Page,
  { language, previewUrl, server }: SceneEnvironment,
): SceneContext & { waitUntilIdle(): Promise<void> } {
  const translations = loadTranslations(language);
  const pendingRequests = new Set<Request>();
  let lastActivityTime = Date.now();
  const finishRequest = (request: Request): void => {
    pendingRequests.delete(request);
    lastActivityTime = Date.now();
  };
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', finishRequest);
  page.on('requestfailed', finishRequest);

  async function waitUntilIdle(): Promise<void> {
    const deadline = Date.now() + IDLE_TIMEOUT_MS;
    lastActivityTime = Date.now();
    while (pendingRequests.size > 0 || Date.now() - lastActivityTime < IDLE_DURATION_MS) {
      if (Date.now() > deadline) return;
      // Frames, unlike timers, also wait for a page that is busy rendering.
      await page.evaluate('new Promise((resolve) => requestAnimationFrame(resolve))');
      await page.waitForTimeout(50);
    }
  }

  const matchApiPath = (pathPrefix: string) => (url: URL) =>
    url.href.startsWith(server.url + pathPrefix);

  return {
    page,
    server,
    waitUntilIdle,
    t: (key, params) => translations.t(key, params),

    async open(path, account) {
      await page.addInitScript(
        (items) => window === window.top && Object.assign(localStorage, items),
        getStorageItems(server.url, account),
      );
      await page.goto(previewUrl + path);
      await page
        .locator('#root [dir=auto]')
        .first()
        .waitFor({ state: 'attached', timeout: 30_000 });
      await waitUntilIdle();
    },

    async stallRequests(pathPrefix) {
      await page.route(matchApiPath(pathPrefix), (route) => finishRequest(route.request()));
    },

    async failRequests(pathPrefix) {
      await page.route(matchApiPath(pathPrefix), (route) => route.fulfill({ status: 500 }));
    },

    goOffline: () => page.context().setOffline(true),
  };
}

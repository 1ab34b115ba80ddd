import type { Page } from 'playwright-core';

import type { TranslationKey } from '@/locales';

import type { DevAccount, DevClient } from '../../tools/devClient';

export interface SceneContext {
  page: Page;
  /** Creates the scene's data on a temporary, seeded dev server. */
  server: DevClient;
  /** Opens `path` and waits until the app is idle. Without `account` nobody is signed in. */
  open(path: string, account?: DevAccount): Promise<void>;
  /** Returns the app's text for `key` in the language of this run, for use in locators. */
  t(key: TranslationKey, params?: Record<string, string | number>): string;
  /** Leaves API requests whose path starts with `pathPrefix` unanswered: the loading state. */
  stallRequests(pathPrefix: string): Promise<void>;
  /** Answers API requests whose path starts with `pathPrefix` with 500: the error state. */
  failRequests(pathPrefix: string): Promise<void>;
  goOffline(): Promise<void>;
}

/** Brings the page into the state to capture. */
export type Scene = (context: SceneContext) => Promise<void>;

/** The default export of a file in `dev/preview/scenes`, by scene name. */
export type Scenes = Record<string, Scene>;

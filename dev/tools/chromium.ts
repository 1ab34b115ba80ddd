import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { type Browser, chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_CHROME_PATH = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

function findChromium(): string {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const path = EXECUTABLE_NAMES.flatMap((name) => directories.map((parent) => join(parent, name)))
    .concat(MACOS_CHROME_PATH)
    .find(existsSync);
  if (!path) throw new Error('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  return path;
}

export const CHROMIUM_PATH = process.env.CHROMIUM_PATH ?? findChromium();

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: CHROMIUM_PATH });
}

import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { expect, test } from './fixtures';
import { NOTICE_STATES, THEME_IDS, THEMED_STATES } from '../../dev/tools/scannerStates';

test.describe.configure({ mode: 'parallel' });

/** Runs all of axe-core's default rules in the light and the dark scheme. */
async function findViolations(page: Page) {
  await page.evaluate(axe.source);
  const violations = [];
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    const results = await page.evaluate<axe.AxeResults>('axe.run()');
    for (const { id, nodes } of results.violations) {
      violations.push({ colorScheme, id, elements: nodes.map((node) => node.html) });
    }
  }
  return violations;
}

for (const themeId of THEME_IDS) {
  for (const [name, openState] of Object.entries(THEMED_STATES)) {
    test(`axe-core finds nothing in state ${name} of theme ${themeId}`, async ({
      page,
      server,
    }) => {
      await openState({ page, server, themeId });

      expect(await findViolations(page)).toEqual([]);
    });
  }
}

for (const [name, openState] of Object.entries(NOTICE_STATES)) {
  test(`axe-core finds nothing in state ${name}`, async ({ page, server }) => {
    await openState({ page, server });

    expect(await findViolations(page)).toEqual([]);
  });
}

test.describe('in German at 320 px with doubled text', () => {
  test.use({ locale: 'de', viewport: { width: 320, height: 640 } });

  for (const themeId of THEME_IDS) {
    test(`theme ${themeId} needs no horizontal scrolling`, async ({ page, server }) => {
      await THEMED_STATES.longestForm({ page, server, themeId });

      await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));

      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
    });
  }
});

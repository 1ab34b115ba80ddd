import type { Browser, Page } from 'playwright-core';
import type { TextProps } from 'react-native';

import { findLayoutFaults } from './layoutFaults';
import type { Scene } from './scene';
import { createSceneContext, type SceneEnvironment } from './sceneContext';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const THEME_CHANGE_DELAY_MS = 300;

export type ColorScheme = 'light' | 'dark';

export interface CaptureOptions extends SceneEnvironment {
  colorSchemes: ColorScheme[];
  fontScale: number;
  viewport: { width: number; height: number };
}

interface Fiber {
  return: Fiber | null;
  memoizedProps?: TextProps | null;
}

// react-native-web has no font scale, so the rendered text is enlarged. Icons keep their size.
async function scaleFonts(page: Page, fontScale: number): Promise<void> {
  // The server's pages are sized in rem, like any site under a browser's text setting.
  await page.locator('html:not(:has(#root))').evaluateAll((roots, scale) => {
    for (const root of roots) root.style.fontSize = `${scale * 100}%`;
  }, fontScale);
  await page
    .locator('#root :is([dir=auto], [dir=auto] *, input, textarea)')
    .evaluateAll((elements, scale) => {
      const measurements = elements.map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight };
      });
      for (const { element, fontFamily, fontSize, lineHeight } of measurements) {
        if (/material/i.test(fontFamily) || element.dataset.scaled) continue;
        // maxFontSizeMultiplier does not reach the DOM, so it is read from the React tree.
        let fiber: Fiber | null = Object.entries(element).find(([key]) =>
          key.startsWith('__reactFiber'),
        )?.[1];
        while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
        const props = fiber?.memoizedProps;
        if (props?.allowFontScaling === false) continue;
        const factor = Math.min(scale, props?.maxFontSizeMultiplier ?? scale);

        element.dataset.scaled = 'true';
        element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
        if (lineHeight !== 'normal')
          element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
        if (props?.adjustsFontSizeToFit && element.scrollWidth > element.clientWidth) {
          const fittingFactor = (factor * (element.clientWidth - 1)) / element.scrollWidth;
          element.style.fontSize = `${parseFloat(fontSize) * fittingFactor}px`;
        }
      }
    }, fontScale);
}

/** Runs `scene` once. `images` holds one PNG for each of `options.colorSchemes`. */
export async function captureScene(
  browser: Browser,
  scene: Scene,
  options: CaptureOptions,
): Promise<{ images: Buffer[]; layoutFaults: string[] }> {
  const page = await browser.newPage({
    colorScheme: options.colorSchemes[0],
    deviceScaleFactor: 2,
    locale: options.language === 'en' ? 'en-GB' : options.language,
    reducedMotion: 'reduce',
    timezoneId: 'Europe/London',
    viewport: options.viewport,
  });
  page.setDefaultTimeout(60_000);
  const pageErrors: Error[] = [];
  page.on('pageerror', (error) => pageErrors.push(error));

  try {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

    await page.addInitScript(`if (window === top) localStorage.fontScale = ${options.fontScale}`);

    const context = createSceneContext(page, options);
    await scene(context);
    await context.waitUntilIdle();
    if (pageErrors.length > 0) throw pageErrors[0];

    const images: Buffer[] = [];
    for (const colorScheme of options.colorSchemes) {
      await page.emulateMedia({ colorScheme });
      if (options.fontScale !== 1) await scaleFonts(page, options.fontScale);
      await page.waitForTimeout(THEME_CHANGE_DELAY_MS);
      images.push(await page.screenshot());
    }
    return { images, layoutFaults: await findLayoutFaults(page) };
  } catch (error) {
    // An exception in the app is the likely cause of a locator's timeout.
    throw pageErrors[0] ?? error;
  } finally {
    await page.close();
  }
}

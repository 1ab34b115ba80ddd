import type { Browser } from 'playwright-core';

const COLUMN_COUNT = 5;
const ROW_COUNT = 2;
const GAP = 12;

export interface Screenshot {
  name: string;
  image: Buffer;
}

/** Writes `screenshots` as labelled grids to `<pathPrefix>-<n>.png` and returns the paths. */
export async function writeContactSheets(
  browser: Browser,
  screenshots: Screenshot[],
  { pathPrefix, imageWidth }: { pathPrefix: string; imageWidth: number },
): Promise<string[]> {
  const page = await browser.newPage();
  const paths: string[] = [];
  const sheetSize = COLUMN_COUNT * ROW_COUNT;

  for (let start = 0; start < screenshots.length; start += sheetSize) {
    const figures = screenshots.slice(start, start + sheetSize).map(
      ({ name, image }) => `<div>${name}<br>
        <img width="${imageWidth}" src="data:image/png;base64,${image.toString('base64')}"></div>`,
    );
    const columnCount = Math.min(COLUMN_COUNT, figures.length);
    await page.setContent(`<body style="margin: 0; padding: ${GAP}px; gap: ${GAP}px;
      display: inline-grid; grid-template-columns: repeat(${columnCount}, ${imageWidth}px);
      background: #D9D3CD; font: 14px/20px sans-serif">${figures.join('')}</body>`);

    const path = `${pathPrefix}-${paths.length + 1}.png`;
    await page.locator('body').screenshot({ path });
    paths.push(path);
  }
  await page.close();
  return paths;
}

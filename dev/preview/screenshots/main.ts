import { globSync, mkdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { basename, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { buildPreview } from './buildPreview';
import { captureScene, type ColorScheme } from './captureScene';
import { type Screenshot, writeContactSheets } from './contactSheet';
import type { Scene, Scenes } from './scene';
import { servePreview } from './servePreview';
import { launchChromium } from '../../tools/chromium';
import { DevClient } from '../../tools/devClient';
import { startTemporaryServer } from '../../tools/devServer';

const OUTPUT_DIRECTORY = 'screenshots';
const CONCURRENT_SCENE_COUNT = availableParallelism();

const { values: options, positionals: nameFilters } = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '844' },
    'font-scale': { type: 'string', default: '1' },
    language: { type: 'string', default: 'en' },
    scheme: { type: 'string', multiple: true, default: ['light', 'dark'] },
  },
});

/** Returns the scenes whose `<file>-<scene>` name matches one of the patterns in `nameFilters`, or all. */
function loadScenes(): [name: string, scene: Scene][] {
  const loadModule = createRequire(__filename);
  return globSync('dev/preview/scenes/*.ts')
    .sort()
    .flatMap((path) => {
      const scenes: Scenes = loadModule(resolve(path)).default;
      return Object.entries(scenes).map(([name, scene]): [string, Scene] => [
        `${basename(path, '.ts')}-${name}`,
        scene,
      ]);
    })
    .filter(
      ([name]) => nameFilters.length === 0 || nameFilters.some((pattern) => name.match(pattern)),
    );
}

async function captureScenes(): Promise<void> {
  const scenes = loadScenes();
  if (scenes.length === 0) throw new Error(`No scene name matches one of [${nameFilters}]`);

  const colorSchemes = options.scheme as ColorScheme[];
  const viewport = { width: Number(options.width), height: Number(options.height) };
  const fontScale = Number(options['font-scale']);
  const directory = `${OUTPUT_DIRECTORY}/${options.language}-${viewport.width}-${fontScale}x`;
  mkdirSync(directory, { recursive: true });

  await buildPreview();
  const previewUrl = await servePreview();
  await using browser = await launchChromium();
  const devServer = await startTemporaryServer({ seed: true });
  const captureOptions = {
    colorSchemes,
    fontScale,
    language: options.language,
    previewUrl,
    server: new DevClient(devServer.url),
    viewport,
  };

  const screenshots: Screenshot[][] = colorSchemes.map(() => []);
  const pendingScenes = scenes.entries();
  async function capturePendingScenes(): Promise<void> {
    for (const [sceneIndex, [sceneName, scene]] of pendingScenes) {
      try {
        const { images, layoutFaults } = await captureScene(browser, scene, captureOptions);
        for (const fault of layoutFaults) console.warn(`${sceneName}: ${fault}`);
        images.forEach((image, index) => {
          writeFileSync(`${directory}/${sceneName}-${colorSchemes[index]}.png`, image);
          screenshots[index][sceneIndex] = { name: sceneName, image };
        });
      } catch (error) {
        process.exitCode = 1;
        console.error(`Scene ${sceneName} failed:`, error);
      }
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_SCENE_COUNT }, capturePendingScenes));
  await devServer.stop();

  const sheetPaths = await writeContactSheets(browser, screenshots.flat(), {
    pathPrefix: `${directory}/sheet`,
    imageWidth: viewport.width,
  });
  console.log(`Wrote ${screenshots.flat().length} screenshots to ${directory}. Contact sheets:`);
  console.log(sheetPaths.join('\n'));
}

void captureScenes();

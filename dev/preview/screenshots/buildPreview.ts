import { execFile } from 'node:child_process';
import { globSync, statSync, utimesSync } from 'node:fs';
import { promisify } from 'node:util';

export const BUILD_DIRECTORY = 'dev/preview/dist';

const BUILD_INDEX = `${BUILD_DIRECTORY}/index.html`;
const SOURCE_PATTERNS = ['{src,assets,modules}/**', 'dev/**/*.{ts,tsx}', 'package-lock.json'];

function isBuildCurrent(): boolean {
  const buildTime = statSync(BUILD_INDEX, { throwIfNoEntry: false })?.mtimeMs ?? 0;
  const sourcePaths = globSync(SOURCE_PATTERNS, {
    exclude: ['dev/preview/{scenes,screenshots}/**', 'dev/tools/**'],
  });
  return sourcePaths.every((path) => statSync(path).mtimeMs < buildTime);
}

/** Exports the browser preview to BUILD_DIRECTORY, unless no source has changed since. */
export async function buildPreview(): Promise<void> {
  if (isBuildCurrent()) return;

  const startTime = new Date();
  await promisify(execFile)('expo', ['export', '--platform', 'web', '--no-minify'], {
    cwd: 'dev/preview',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  // A file that was saved during the export has to count as changed.
  utimesSync(BUILD_INDEX, startTime, startTime);
}

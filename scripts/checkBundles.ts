/** Exports the production bundles, prints their sizes, and fails on development code or excess size. */
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 8_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|tests|scripts)\//;
const ENTRY_SOURCE_PATTERN = /^\/?src\/registerApp\.tsx$/;

function findProblems(bundlePath: string, byteCount: number): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const problems = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `contains the development module ${source}`);
  if (!sources.some((source) => ENTRY_SOURCE_PATTERN.test(source))) {
    problems.push('has a source map whose paths are not relative to the repository');
  }
  if (byteCount > MAX_BUNDLE_BYTES) problems.push(`exceeds MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`);
  return problems;
}

execFileSync(
  'npx',
  ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY].concat(
    PLATFORMS.flatMap((platform) => ['--platform', platform]),
  ),
  { stdio: ['ignore', 'ignore', 'inherit'], env: { ...process.env, EXPO_OFFLINE: '1' } },
);

for (const platform of PLATFORMS) {
  const [bundlePath] = globSync(`${OUTPUT_DIRECTORY}/_expo/static/js/${platform}/*.hbc`);
  const byteCount = statSync(bundlePath).size;
  console.log(`Hermes bundle for ${platform}: ${(byteCount / 1e6).toFixed(2)} MB`);

  for (const problem of findProblems(bundlePath, byteCount)) {
    console.error(`The ${platform} bundle ${problem}`);
    process.exitCode = 1;
  }
}

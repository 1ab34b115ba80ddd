import { execFileSync } from 'node:child_process';

import { darkColors, lightColors } from '@/theme';

/** The contents of the native files that `expo prebuild` writes for a store build. */
let nativeFiles;

function findResource(resources, name: string): string | undefined {
  return resources.find((resource) => resource.$.name === name)?._;
}

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, STORE_BUILD: '1', API_URL: 'https://kerbnote.example.com' } },
  );
  nativeFiles = JSON.parse(output.toString())._internal.modResults;
});

test('Android’s dialogs take the app’s primary colour in both appearances', () => {
  const { colors, colorsNight, styles } = nativeFiles.android;
  const appTheme = styles.resources.style.find((style) => style.$.name === 'AppTheme');

  expect(findResource(appTheme.item, 'colorAccent')).toBe('@color/colorPrimary');
  expect(findResource(colors.resources.color, 'colorPrimary')).toBe(lightColors.primary);
  expect(findResource(colorsNight.resources.color, 'colorPrimary')).toBe(darkColors.primary);
});

test('a store build opens no development links', () => {
  const { CFBundleURLTypes } = nativeFiles.ios.infoPlist;

  const schemes = CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);

  expect(schemes).toEqual(['kerbnote', 'app.kerbnote']);
});

test('iOS declares no background mode', () => {
  expect(nativeFiles.ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

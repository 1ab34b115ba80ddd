import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidColorsNight,
  withAndroidStyles,
  withInfoPlist,
} from 'expo/config-plugins';

const APPLICATION_ID = 'app.kerbnote';
const BRAND_COLOUR = '#B5421A';
const DARK_BRAND_COLOUR = '#FFA726';
const CAMERA_PURPOSES = {
  en: 'Kerbnote uses the camera to read the QR code on a printed sticker.',
  es: 'Kerbnote usa la cámara para leer el código QR de una pegatina impresa.',
  de: 'Kerbnote liest mit der Kamera den QR-Code auf einem gedruckten Aufkleber.',
  fr: 'Kerbnote utilise l’appareil photo pour lire le code QR d’un autocollant imprimé.',
};

const isStoreBuild = process.env.STORE_BUILD === '1';

if (isStoreBuild && !process.env.API_URL?.startsWith('https://')) {
  throw new Error('STORE_BUILD=1 requires an API_URL that starts with https://');
}

const config: ExpoConfig = {
  name: 'Kerbnote',
  slug: 'kerbnote',
  scheme: 'kerbnote',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_COLOUR,
  locales: Object.fromEntries(
    Object.entries(CAMERA_PURPOSES).map(([language, purpose]) => [
      language,
      { ios: { NSCameraUsageDescription: purpose } },
    ]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSCameraUsageDescription: CAMERA_PURPOSES.en },
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      // Signing fails with this entitlement until Apple has granted it to the team.
      ...(process.env.CRITICAL_ALERTS === '1' && {
        'com.apple.developer.usernotifications.critical-alerts': true,
      }),
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // The cache holds plates and alerts, and is useless without the token in the keystore.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOUR,
    },
    permissions: ['android.permission.CAMERA'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [`${__dirname}/modules/store-billing/app.plugin.js`, { isStoreBuild }],
    ['expo-dev-client', { addGeneratedScheme: !isStoreBuild }],
    ['expo-localization', { supportedLocales: ['en', 'es', 'de', 'fr'] }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: BRAND_COLOUR,
        sounds: ['./assets/siren.wav'],
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F2F2F7',
        dark: { backgroundColor: '#121212' },
      },
    ],
  ],
  extra: { apiUrl: process.env.API_URL?.replace(/\/+$/, '') },
};

// expo-task-manager declares background fetch, but the app's one task runs only on Android.
const withoutBackgroundModes: ConfigPlugin = (expoConfig) =>
  withInfoPlist(expoConfig, (plist) => {
    delete plist.modResults.UIBackgroundModes;
    return plist;
  });

// Android's time dialog and text selection take the theme's accent colour, which defaults to teal.
const withAccentColour: ConfigPlugin = (expoConfig) => {
  const { Colors, Styles } = AndroidConfig;
  const nightConfig = withAndroidColorsNight(expoConfig, (colors) => {
    const colour = { name: 'colorPrimary', value: DARK_BRAND_COLOUR };
    colors.modResults = Colors.assignColorValue(colors.modResults, colour);
    return colors;
  });
  return withAndroidStyles(nightConfig, (styles) => {
    styles.modResults = Styles.assignStylesValue(styles.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return styles;
  });
};

export default withAccentColour(withoutBackgroundModes(config));

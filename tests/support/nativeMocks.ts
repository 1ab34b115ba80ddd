import 'react-native-gesture-handler/jestSetup';

// expo-router/testing-library substitutes Reanimated's mock, which lacks hooks that libraries use.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// The test renderer creates no native views, and a sheet warns about a scroll view without a tag.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// The test phone is British, like the time zone that jest.config.js sets.
jest.mock('expo-localization', () => {
  const { getCalendars, getLocales } = jest.requireActual('expo-localization');
  const { useState } = jest.requireActual('react');
  const locales = [{ ...getLocales()[0], languageTag: 'en-GB', regionCode: 'GB' }];
  const calendars = [{ ...getCalendars()[0], timeZone: 'Europe/London' }];
  const mocks = { getLocales: jest.fn(() => locales), getCalendars: jest.fn(() => calendars) };
  // As on Android, a mounted hook does not learn of a new time zone.
  const useCalendars = () => useState(() => [{ ...mocks.getCalendars()[0] }])[0];
  return { ...mocks, useLocales: mocks.getLocales, useCalendars };
});

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

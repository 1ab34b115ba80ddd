const { availableParallelism } = require('node:os');

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Without this, Expo replaces fetch with a native module that is a stub in Jest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.TZ = 'Europe/London';

const untranspiledPackages = [
  '@gorhom',
  '@reduxjs',
  'immer',
  'make-plural',
  'react-redux',
  'reselect',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: ['<rootDir>/tests/app/**/*.test.ts?(x)'],
    setupFiles: ['<rootDir>/tests/support/nativeMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // The compiled builds of these packages import all of React Native, including DevMenu.
      '^(@gorhom/bottom-sheet|react-native-reorderable-list)$': '<rootDir>/node_modules/$1/src',
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${untranspiledPackages.join('|')}|`),
    ),
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/tests/support/globalSetup.ts',
  globalTeardown: '<rootDir>/tests/support/globalTeardown.ts',
  // Each worker may start a server of its own, and PostgreSQL allows 100 connections by default.
  maxWorkers: Math.min(availableParallelism(), 3),
  // Each test file loads the whole app, so a worker is replaced before it exhausts its heap.
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 120_000,
};

import 'react-native-gesture-handler/jestSetup';

// expo-router/testing-library substitutes Reanimated's mock, which lacks hooks that libraries use.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

import { configure } from '@testing-library/react-native';

// Screens wait for a real server.
configure({ asyncUtilTimeout: 15_000 });

// Responses arrive at any time, outside act(), so React schedules updates as it does on a phone.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

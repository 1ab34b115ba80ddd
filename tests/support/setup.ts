import { setImmediate } from 'node:timers/promises';

import { configure } from '@testing-library/react-native';

// Screens wait for a real server.
configure({ asyncUtilTimeout: 15_000 });

// With a cold Babel cache, loading a file blocks the event loop past the server's keep-alive
// timeout. Two iterations include a poll phase, in which `fetch` drops the closed connections.
beforeAll(async () => {
  await setImmediate();
  await setImmediate();
});

// Responses arrive at any time, outside act(), so React schedules updates as it does on a phone.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

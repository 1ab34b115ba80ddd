import { createMMKV } from 'react-native-mmkv';

import type { Storage } from './types';

export function createDeviceStorage(): Storage {
  const mmkv = createMMKV({ id: 'kerbnote' });
  return {
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: (key) => mmkv.remove(key),
  };
}

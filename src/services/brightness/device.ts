import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { Platform } from 'react-native';

import type { Brightness } from './types';

export function createDeviceBrightness(): Brightness {
  let previousLevel: Promise<number> | undefined;

  return {
    async maximise() {
      previousLevel ??= getBrightnessAsync();
      await previousLevel;
      await setBrightnessAsync(1);
    },

    async restore() {
      if (!previousLevel) return;
      const level = await previousLevel;
      previousLevel = undefined;
      // Android overrides the brightness for this window only; iOS changes it system-wide.
      await (Platform.OS === 'android'
        ? restoreSystemBrightnessAsync()
        : setBrightnessAsync(level));
    },
  };
}

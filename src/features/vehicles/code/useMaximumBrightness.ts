import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services';

/** Brightens the display while this screen is in front, so that a camera can read the code. */
export function useMaximumBrightness(): void {
  const { brightness } = useServices();
  useFocusEffect(
    useCallback(() => {
      void brightness.maximise();
      // On iOS the change is system-wide and would follow the user into other apps.
      const subscription = AppState.addEventListener('change', (state) => {
        void (state === 'active' ? brightness.maximise() : brightness.restore());
      });
      return () => {
        subscription.remove();
        void brightness.restore();
      };
    }, [brightness]),
  );
}

import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Network } from './types';

export function createDeviceNetwork(): Network {
  // NetInfo's default reachability check polls a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      // isConnected is null while unknown, which must not block requests.
      const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      );
      // iOS sends no network events to an app in the background.
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void NetInfo.refresh();
      });
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}

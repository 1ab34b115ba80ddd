import type { Dispatch } from '@reduxjs/toolkit';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';

import type { Network } from '@/services/network/types';

import { connectionChanged } from './connection';

/** Reports connection and foreground changes, on which queries refetch. Returns the unsubscriber. */
export function watchDevice(dispatch: Dispatch, network: Network): () => void {
  return setupListeners(dispatch, (_dispatch, { onFocus, onFocusLost, onOffline, onOnline }) => {
    let wasOnline = true;
    const unsubscribeFromNetwork = network.subscribe((isOnline) => {
      if (isOnline === wasOnline) return;
      wasOnline = isOnline;
      dispatch(connectionChanged(isOnline));
      dispatch(isOnline ? onOnline() : onOffline());
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      dispatch(appState === 'active' ? onFocus() : onFocusLost());
    });

    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  });
}

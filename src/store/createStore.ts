import {
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { baseApi } from '@/api/baseApi';
import { cacheRetentionMiddleware } from '@/api/persistedCache';
import type { Services } from '@/services';

import { addInboxListener } from './alerts/alertCache';
import { addQueueListener, createReplayQueue } from './alerts/queueReplay';
import { watchDevice } from './deviceEvents';
import { createPersistConfig } from './persistence';
import { createPushHandlers } from './push/handlers';
import { addUnregistrationListener } from './push/registration';
import { rootReducer, type RootState } from './rootReducer';
import { addSessionListeners } from './sessionThunks';

export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
/** A thunk's third argument is the services. */
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type StartAppListening = TypedStartListening<RootState, AppDispatch, Services>;

export type AppStore = Store<RootState> & {
  dispatch: AppDispatch;
  /** Resolves once the stored state is loaded. */
  rehydration: Promise<void>;
  /** Writes pending changes to storage. */
  flush(): Promise<void>;
  /** Stops the listeners and requests, and writes pending changes to storage. */
  close(): Promise<void>;
};

export function createStore(services: Services): AppStore {
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({ extra: services });
  const replayQueue = createReplayQueue();
  addSessionListeners(listeners.startListening);
  addQueueListener(listeners.startListening, replayQueue);
  addInboxListener(listeners.startListening);
  addUnregistrationListener(listeners.startListening);

  const store = configureStore({
    reducer: persistReducer(createPersistConfig(services.storage), rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole response cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(cacheRetentionMiddleware, baseApi.middleware),
  });

  let resolveRehydration: () => void;
  const rehydration = new Promise<void>((resolve) => (resolveRehydration = resolve));
  const persistor = persistStore(store, null, () => resolveRehydration());
  const stopWatchingDevice = watchDevice(store.dispatch, services.network);

  const appStore: AppStore = {
    ...(store as Store<RootState>),
    rehydration,
    flush: persistor.flush,
    async close() {
      stopWatchingDevice();
      listeners.clearListeners();
      persistor.pause();
      await persistor.flush();
      // Aborts the running requests and clears the cache's eviction timers.
      store.dispatch(baseApi.util.resetApiState());
    },
  };
  services.push.setHandlers(createPushHandlers(appStore, services.push, replayQueue));
  return appStore;
}

import { useEffect, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { selectIsOnline } from './connection';
import type { AppDispatch, AppStore } from './createStore';
import type { RootState } from './rootReducer';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
const useAppStore = useStore.withTypes<AppStore>();

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}

export function useIsInForeground(): boolean {
  return useAppSelector((state) => state.api.config.focused);
}

export function useIsRehydrated(): boolean {
  const store = useAppStore();
  const [isRehydrated, setIsRehydrated] = useState(false);
  useEffect(() => void store.rehydration.then(() => setIsRehydrated(true)), [store]);
  return isRehydrated;
}

export { connectionChanged, selectIsOnline } from './connection';
export type { AppDispatch, AppStore, AppThunk, StartAppListening } from './createStore';
export * from './hooks';
export type { RootState } from './rootReducer';
export {
  selectIsSessionExpired,
  selectIsSignedIn,
  selectUserId,
  SESSION_TOKEN_KEY,
  sessionExpired,
  signedIn,
  signedOut,
} from './session';
export { signOut, startSession } from './sessionThunks';
export {
  selectAppearance,
  selectLanguageSetting,
  setAppearance,
  setLanguageSetting,
} from './settings';

export * from './alerts/actionQueue';
export * from './alerts/alertCache';
export * from './alerts/selectors';
export { connectionChanged, selectIsOnline } from './connection';
export type { AppDispatch, AppStore, AppThunk, StartAppListening } from './createStore';
export { pushExplanationSeen, selectHasSeenPushExplanation } from './device';
export * from './hooks';
export * from './push/pushState';
export { requestPushPermission, syncPushRegistration } from './push/registration';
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

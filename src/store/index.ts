export * from './alerts/actionQueue';
export * from './alerts/alertCache';
export * from './alerts/selectors';
export type { AppThunk } from './createStore';
export { pushExplanationSeen, selectHasSeenPushExplanation } from './device';
export * from './hooks';
export * from './push/pushState';
export { requestPushPermission, syncPushRegistration } from './push/registration';
export {
  selectIsSessionExpired,
  selectIsSignedIn,
  selectUserId,
  SESSION_TOKEN_KEY,
  sessionExpired,
} from './session';
export { signOut, startSession } from './sessionThunks';
export {
  selectAppearance,
  selectLanguageSetting,
  setAppearance,
  setLanguageSetting,
} from './settings';

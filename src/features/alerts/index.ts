// The screens import other features, so routes import them directly and this file stays acyclic.
export { useAlertSession } from './live/useAlertSession';
export { AlertRow } from './common/AlertRow';
export { useUnreadAlertCount } from './common/useUnreadAlertCount';

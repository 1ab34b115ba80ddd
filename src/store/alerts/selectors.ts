import type { Alert, AlertStatus } from '@/api';

import { type QueuedAction, selectHasQueueFailed, selectQueuedActions } from './actionQueue';
import { selectCachedAlert } from './alertCache';
import { selectIsOnline } from '../connection';
import type { RootState } from '../rootReducer';

/** Returns the status that `alert` will have once the server has accepted `actions`. */
export function getExpectedStatus(alert: Alert, actions: QueuedAction[]): AlertStatus {
  const types = actions.filter(({ alertId }) => alertId === alert.id).map(({ type }) => type);
  if (types.includes('resolve')) return 'resolved';
  const isAnswered = types.includes('acknowledge') || types.includes('reply');
  return alert.status === 'new' && isAnswered ? 'acknowledged' : alert.status;
}

/** Whether an action on the alert is held up, as opposed to being on its way. */
export function selectIsAlertWaiting(state: RootState, alertId: string): boolean {
  const isQueueBlocked = !selectIsOnline(state) || selectHasQueueFailed(state);
  return isQueueBlocked && selectQueuedActions(state).some((action) => action.alertId === alertId);
}

/** Counts the alerts that the server still has as unread but a queued action answers. */
export function selectQueuedAnswerCount(state: RootState, vehicleId?: string): number {
  const actions = selectQueuedActions(state);
  return [...new Set(actions.map(({ alertId }) => alertId))].filter((alertId) => {
    const alert = selectCachedAlert(state, alertId);
    return (
      alert?.status === 'new' &&
      getExpectedStatus(alert, actions) !== 'new' &&
      (vehicleId === undefined || alert.vehicleId === vehicleId)
    );
  }).length;
}

import { isAnyOf } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

import { alertApi, type AlertDetail, getErrorStatus } from '@/api';
import { getBackoffDelayMs } from '@/utils/backoff';

import {
  actionFailed,
  actionSettled,
  type AlertAction,
  queueAlertAction,
  selectQueuedActions,
} from './actionQueue';
import { storeChangedAlert } from './alertCache';
import { connectionChanged, selectIsOnline } from '../connection';
import type { AppDispatch, AppThunk, StartAppListening } from '../createStore';
import type { RootState } from '../rootReducer';
import { selectIsSignedIn, selectUserId, signedIn } from '../session';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

function isRefusal(error: unknown): boolean {
  const status = getErrorStatus(error);
  return typeof status === 'number' && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}

function canReplay(state: RootState): boolean {
  return selectQueuedActions(state).length > 0 && selectIsSignedIn(state) && selectIsOnline(state);
}

function sendAction(
  dispatch: AppDispatch,
  action: AlertAction,
): Promise<{ data?: AlertDetail; error?: unknown }> {
  const { endpoints } = alertApi;
  const { alertId } = action;
  const options = { track: false };
  if (action.type === 'reply') {
    const args = { alertId, replyRequest: action.reply };
    return dispatch(endpoints.replyToAlert.initiate(args, options));
  }
  const endpoint = {
    acknowledge: endpoints.acknowledgeAlert,
    resolve: endpoints.resolveAlert,
    block: endpoints.blockScanner,
    unblock: endpoints.unblockScanner,
  }[action.type];
  return dispatch(endpoint.initiate({ alertId }, options));
}

async function sendQueuedActions(dispatch: AppDispatch, getState: () => RootState): Promise<void> {
  while (canReplay(getState())) {
    const userId = selectUserId(getState());
    const [action] = selectQueuedActions(getState());
    const { data, error } = await sendAction(dispatch, action);
    if (selectUserId(getState()) !== userId) return;

    if (!data && !isRefusal(error)) {
      dispatch(actionFailed());
      return;
    }
    if (data) dispatch(storeChangedAlert(data));
    dispatch(actionSettled({ action, error }));
  }
}

/** Sends the queue until it is empty or an action has to wait. */
export type ReplayQueue = AppThunk<Promise<void>>;

/** Concurrent dispatches share one run, so that each action is sent once and in order. */
export function createReplayQueue(): ReplayQueue {
  let run: Promise<void> | undefined;
  return (dispatch, getState) =>
    (run ??= sendQueuedActions(dispatch, getState).finally(() => (run = undefined)));
}

export function addQueueListener(startListening: StartAppListening, replay: ReplayQueue): void {
  const isTrigger = isAnyOf(
    queueAlertAction,
    connectionChanged,
    signedIn,
    alertApi.internalActions.onFocus,
  );
  startListening({
    predicate: (action, state) =>
      (action.type === REHYDRATE || isTrigger(action)) && canReplay(state),
    async effect(_action, { cancelActiveListeners, delay, dispatch, getState, pause }) {
      cancelActiveListeners();
      for (let failureCount = 0; ; failureCount += 1) {
        await pause(dispatch(replay));
        if (!canReplay(getState())) return;
        await delay(getBackoffDelayMs(failureCount));
      }
    },
  });
}

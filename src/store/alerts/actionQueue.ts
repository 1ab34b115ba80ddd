import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import type { ReplyRequest } from '@/api/generated';

export type AlertAction = { alertId: string } & (
  | { type: 'acknowledge' | 'resolve' | 'block' | 'unblock' }
  | { type: 'reply'; reply: ReplyRequest; text: string }
);

export type QueuedAction = AlertAction & { id: string };

export interface RefusedAction {
  action: QueuedAction;
  error: unknown;
}

interface ActionQueueState {
  /** Oldest first. An action stays here until the server has accepted or refused it. */
  actions: QueuedAction[];
  /** Whether the last attempt to send the first action failed. */
  hasFailed: boolean;
  /** Kept until the user is told, since a background task has no screen to report on. */
  refusals: RefusedAction[];
}

const initialState: ActionQueueState = { actions: [], hasFailed: false, refusals: [] };

export const actionQueueSlice = createSlice({
  name: 'actionQueue',
  initialState,
  reducers: {
    queueAlertAction: {
      prepare: (action: AlertAction) => ({ payload: { ...action, id: nanoid() } }),
      reducer(state, { payload }: PayloadAction<QueuedAction>) {
        state.actions.push(payload);
      },
    },
    actionFailed(state) {
      state.hasFailed = true;
    },
    actionSettled(state, { payload }: PayloadAction<{ action: QueuedAction; error?: unknown }>) {
      const { action, error } = payload;
      state.actions = state.actions.filter(({ id }) => id !== action.id);
      state.hasFailed = false;
      if (error) state.refusals.push({ action, error });
    },
    refusalsReported(state) {
      state.refusals = [];
    },
  },
  selectors: {
    selectQueuedActions: (state) => state.actions,
    selectHasQueueFailed: (state) => state.hasFailed,
    selectRefusedActions: (state) => state.refusals,
  },
});

export const { queueAlertAction, actionFailed, actionSettled, refusalsReported } =
  actionQueueSlice.actions;
export const { selectQueuedActions, selectHasQueueFailed, selectRefusedActions } =
  actionQueueSlice.selectors;

import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';

import { api } from '@/api/generated';

import { actionQueueSlice } from './alerts/actionQueue';
import { connectionSlice } from './connection';
import { deviceSlice } from './device';
import { pendingInviteSlice } from './pendingInvite';
import { pushSlice } from './push/pushState';
import { sessionSlice } from './session';
import { settingsSlice } from './settings';
import { tipSlice } from './tip';

const deviceReducers = {
  api: api.reducer,
  connection: connectionSlice.reducer,
  device: deviceSlice.reducer,
  pendingInvite: pendingInviteSlice.reducer,
  session: sessionSlice.reducer,
  settings: settingsSlice.reducer,
};

/** These slices are reset on sign-out and when another account signs in. */
const accountReducers = {
  actionQueue: actionQueueSlice.reducer,
  push: pushSlice.reducer,
  tip: tipSlice.reducer,
};

const combinedReducer = combineReducers({ ...deviceReducers, ...accountReducers });

export type RootState = ReturnType<typeof combinedReducer>;

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  const nextState = combinedReducer(state, action);
  if (!state || nextState.session.userId === state.session.userId) return nextState;

  const deviceState = Object.entries(nextState).filter(([name]) => name in deviceReducers);
  return combinedReducer(Object.fromEntries(deviceState), { type: 'account/reset' });
}

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PushPermission } from '@/services/push/types';

export type RegistrationStatus = 'unregistered' | 'registered' | 'failed';

interface PushState {
  permission: PushPermission | null;
  registrationStatus: RegistrationStatus;
  /** The screen of a tapped notification, held until the signed-in navigator can open it. */
  pendingRoute: string | null;
}

const initialState: PushState = {
  permission: null,
  registrationStatus: 'unregistered',
  pendingRoute: null,
};

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    permissionRead(state, { payload }: PayloadAction<PushPermission>) {
      state.permission = payload;
    },
    registrationChanged(state, { payload }: PayloadAction<RegistrationStatus>) {
      state.registrationStatus = payload;
    },
    setPendingRoute(state, { payload }: PayloadAction<string | null>) {
      state.pendingRoute = payload;
    },
  },
  selectors: {
    selectPushPermission: (state) => state.permission,
    selectRegistrationStatus: (state) => state.registrationStatus,
    selectShowsPushes: ({ permission, registrationStatus }) =>
      registrationStatus === 'registered' && !permission?.isDefaultChannelBlocked,
    selectPendingRoute: (state) => state.pendingRoute,
  },
});

export const { permissionRead, registrationChanged, setPendingRoute } = pushSlice.actions;
export const {
  selectPushPermission,
  selectRegistrationStatus,
  selectShowsPushes,
  selectPendingRoute,
} = pushSlice.selectors;

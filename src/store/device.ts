import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface DeviceState {
  /** Identifies this installation to the server, whichever account is signed in. */
  id: string | null;
  hasSeenPushExplanation: boolean;
}

const initialState: DeviceState = { id: null, hasSeenPushExplanation: false };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceIdCreated(state, { payload }: PayloadAction<string>) {
      state.id = payload;
    },
    pushExplanationSeen(state) {
      state.hasSeenPushExplanation = true;
    },
  },
  selectors: {
    selectDeviceId: (state) => state.id,
    selectHasSeenPushExplanation: (state) => state.hasSeenPushExplanation,
  },
});

export const { deviceIdCreated, pushExplanationSeen } = deviceSlice.actions;
export const { selectDeviceId, selectHasSeenPushExplanation } = deviceSlice.selectors;

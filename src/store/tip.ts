import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface TipState {
  /** The account's `tipIndex` when this launch first showed a tip. */
  index: number | null;
  isDismissed: boolean;
}

const initialState: TipState = { index: null, isDismissed: false };

/** Not persisted: it lasts for one launch. */
export const tipSlice = createSlice({
  name: 'tip',
  initialState,
  reducers: {
    tipShown(state, { payload }: PayloadAction<number>) {
      state.index = payload;
    },
    tipDismissed(state) {
      state.isDismissed = true;
    },
  },
});

export const { tipDismissed, tipShown } = tipSlice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface PendingInviteState {
  code: string | null;
}

const initialState: PendingInviteState = { code: null };

/** The code of an invite link, kept through sign-in and restarts until the app can show it. */
export const pendingInviteSlice = createSlice({
  name: 'pendingInvite',
  initialState,
  reducers: {
    inviteLinkOpened: (_state, { payload: code }: PayloadAction<string>) => ({ code }),
    pendingInviteShown: () => initialState,
  },
  selectors: { selectPendingInviteCode: (state) => state.code },
});

export const { inviteLinkOpened, pendingInviteShown } = pendingInviteSlice.actions;
export const { selectPendingInviteCode } = pendingInviteSlice.selectors;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The keychain key of the session token, which never enters the store. */
export const SESSION_TOKEN_KEY = 'sessionToken';

export interface SessionState {
  /** `expired` means that the server refused the token; the user did not choose to sign out. */
  status: 'signedOut' | 'signedIn' | 'expired';
  /** The owner of the account-scoped state. It outlives an expired session. */
  userId: string | null;
}

const initialState: SessionState = { status: 'signedOut', userId: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload: userId }: PayloadAction<string>) => ({
      status: 'signedIn' as const,
      userId,
    }),
    sessionExpired(state) {
      state.status = 'expired';
    },
    signedOut: () => initialState,
  },
  selectors: {
    selectIsSignedIn: (state) => state.status === 'signedIn',
    selectIsSessionExpired: (state) => state.status === 'expired',
    selectUserId: (state) => state.userId,
  },
});

export const { signedIn, sessionExpired, signedOut } = sessionSlice.actions;
export const { selectIsSignedIn, selectIsSessionExpired, selectUserId } = sessionSlice.selectors;

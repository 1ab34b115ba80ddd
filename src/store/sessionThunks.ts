import { isAnyOf } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

import { baseApi } from '@/api/baseApi';
import { revokeSession } from '@/api/baseQuery';
import type { Keychain } from '@/services/keychain/types';

import { connectionChanged, selectIsOnline } from './connection';
import type { AppThunk, StartAppListening } from './createStore';
import {
  selectIsSignedIn,
  SESSION_TOKEN_KEY,
  sessionExpired,
  signedIn,
  signedOut,
} from './session';

/** The keychain key of the tokens that were signed out here but not yet on the server. */
const UNREVOKED_TOKENS_KEY = 'unrevokedTokens';

async function readUnrevokedTokens(keychain: Keychain): Promise<string[]> {
  return JSON.parse((await keychain.get(UNREVOKED_TOKENS_KEY)) ?? '[]');
}

/** Stores the result of a sign-up or sign-in. Rejects if the keychain refuses the token. */
export function startSession(session: {
  token: string;
  user: { id: string };
}): AppThunk<Promise<void>> {
  return async (dispatch, getState, { keychain }) => {
    await keychain.set(SESSION_TOKEN_KEY, session.token);
    if (!selectIsSignedIn(getState())) dispatch(baseApi.util.resetApiState());
    dispatch(signedIn(session.user.id));
  };
}

/** Signs out at once, offline too. The server's session is revoked as soon as it can be. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keychain }) => {
    try {
      const token = await keychain.get(SESSION_TOKEN_KEY);
      if (token === null) return;
      const tokens = [...(await readUnrevokedTokens(keychain)), token];
      await keychain.set(UNREVOKED_TOKENS_KEY, JSON.stringify(tokens));
      await keychain.remove(SESSION_TOKEN_KEY);
    } finally {
      dispatch(signedOut());
    }
  };
}

export function addSessionListeners(startListening: StartAppListening): void {
  startListening({
    matcher: isAnyOf(signedOut, sessionExpired),
    effect(_action, { dispatch, extra: { fileCache } }) {
      dispatch(baseApi.util.resetApiState());
      fileCache.clear();
    },
  });

  const isRevocationTrigger = isAnyOf(
    signedOut,
    connectionChanged,
    baseApi.internalActions.onFocus,
  );
  startListening({
    predicate: (action, state) =>
      selectIsOnline(state) && (action.type === REHYDRATE || isRevocationTrigger(action)),
    async effect(_action, { extra: { apiUrl, keychain } }) {
      // After a keychain read error the next trigger tries again.
      for (const token of await readUnrevokedTokens(keychain).catch(() => [])) {
        if (!(await revokeSession(apiUrl, token))) return;
        const remainingTokens = (await readUnrevokedTokens(keychain)).filter(
          (other) => other !== token,
        );
        await keychain.set(UNREVOKED_TOKENS_KEY, JSON.stringify(remainingTokens));
      }
    },
  });
}

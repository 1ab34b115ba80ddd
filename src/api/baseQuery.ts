import {
  type BaseQueryFn,
  type FetchArgs,
  fetchBaseQuery,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query';

import { resolveLanguage } from '@/locales';
import type { Services } from '@/services';
import { selectIsOnline } from '@/store/connection';
import { selectIsSignedIn, SESSION_TOKEN_KEY, sessionExpired } from '@/store/session';
import { selectLanguageSetting } from '@/store/settings';

import { getErrorCode } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

// RootState depends on this module's types, so the state is described by the selectors it feeds.
type State = Parameters<typeof selectIsOnline>[0] &
  Parameters<typeof selectIsSignedIn>[0] &
  Parameters<typeof selectLanguageSetting>[0];

type BaseQuery = BaseQueryFn<string | FetchArgs, unknown, FetchBaseQueryError>;

function isSessionInvalid(error: unknown): boolean {
  return getErrorCode(error) === 'unauthenticated';
}

export const baseQuery: BaseQuery = async (args, api, extraOptions) => {
  const { apiUrl, keychain } = api.extra as Services;
  const state = api.getState() as State;
  if (!selectIsOnline(state)) return { error: { status: 'FETCH_ERROR', error: 'isOnline=false' } };

  let token: string | null;
  try {
    token = selectIsSignedIn(state) ? await keychain.get(SESSION_TOKEN_KEY) : null;
  } catch (error) {
    // Sending the request without its token would get a 401 and end a valid session.
    return { error: { status: 'CUSTOM_ERROR', error: `Keychain read failed: ${error}` } };
  }

  const result = await fetchBaseQuery({
    baseUrl: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    responseHandler: 'content-type',
    prepareHeaders(headers) {
      headers.set('Accept-Language', resolveLanguage(selectLanguageSetting(state)));
      if (token) headers.set('Authorization', `Bearer ${token}`);
    },
  })(args, api, extraOptions);

  if (isSessionInvalid(result.error) && selectIsSignedIn(api.getState() as State)) {
    // The token may have been replaced while the request was in flight.
    const currentToken = await keychain.get(SESSION_TOKEN_KEY).catch(() => undefined);
    if (currentToken === token) api.dispatch(sessionExpired());
  }
  return result;
};

/** Ends the server session of `token`. Resolves to false if it has to be tried again. */
export async function revokeSession(apiUrl: string, token: string): Promise<boolean> {
  const response = await fetch(`${apiUrl}/auth/signout`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}` },
  }).catch(() => undefined);
  return response !== undefined && (response.ok || response.status === 401);
}

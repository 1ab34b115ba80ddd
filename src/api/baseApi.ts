import { createApi } from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';

import { baseQuery } from './baseQuery';

export const baseApi = createApi({
  baseQuery,
  endpoints: () => ({}),
  // Screens open from the cache, offline too, and refresh in the background.
  keepUnusedDataFor: Infinity,
  refetchOnFocus: true,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: (action) =>
    action.type === REHYDRATE ? (action.payload as { api?: never } | undefined)?.api : undefined,
});

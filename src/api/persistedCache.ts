import { type InfiniteData, QueryStatus } from '@reduxjs/toolkit/query';

import type { api } from './generated';

type ApiState = ReturnType<typeof api.reducer>;

/** Responses with one of these tags are stored, so that their screens open offline. */
const PERSISTED_TAGS = [
  'account',
  'alerts',
  'billing',
  'memberships',
  'plans',
  'preferences',
  'quick_replies',
  'recipients',
  'stickers',
  'vehicles',
];

// A restored infinite query refetches each of its pages in turn, so only the first is kept.
function truncateToFirstPage(data: unknown): unknown {
  const { pages, pageParams } = data as Partial<InfiniteData<unknown, unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
    : data;
}

/** Returns the part of the RTK Query state that is written to storage. */
export function getPersistedCache({ queries, provided }: ApiState): object {
  const entries = Object.entries(queries).flatMap(([cacheKey, query]) => {
    const tags = provided.keys[cacheKey as keyof typeof provided.keys] ?? [];
    if (!query?.data || !tags.some((tag) => PERSISTED_TAGS.includes(tag.type))) return [];

    // A refetch that is pending or has failed still holds the last response.
    const { endpointName, originalArgs, requestId, fulfilledTimeStamp } = query;
    const fulfilledQuery = {
      status: QueryStatus.fulfilled,
      data: truncateToFirstPage(query.data),
      endpointName,
      originalArgs,
      requestId,
      fulfilledTimeStamp,
    };
    return [{ cacheKey, fulfilledQuery, tags }];
  });

  return {
    queries: Object.fromEntries(entries.map((entry) => [entry.cacheKey, entry.fulfilledQuery])),
    mutations: {},
    provided: { keys: Object.fromEntries(entries.map((entry) => [entry.cacheKey, entry.tags])) },
  };
}

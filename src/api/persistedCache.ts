import type { Middleware } from '@reduxjs/toolkit';
import { type InfiniteData, QueryStatus } from '@reduxjs/toolkit/query';

import { api } from './generated';

type ApiState = ReturnType<typeof api.reducer>;

interface Tag {
  type: string;
  id?: string | number;
}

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

/** Marks the fleet responses that are stored, of which each fleet has a fixed number. */
export const PERSISTED_FLEET_TAG = { type: 'fleet', id: 'persisted' } as const;

const selectAccountQuery = api.endpoints.getAccount.select();
const selectFleetsQuery = api.endpoints.listFleets.select();

function getTags({ provided }: ApiState, cacheKey: string): readonly Tag[] {
  return provided.keys[cacheKey as keyof typeof provided.keys] ?? [];
}

function hasPersistedTag(state: ApiState, cacheKey: string): boolean {
  return getTags(state, cacheKey).some((tag) => PERSISTED_TAGS.includes(tag.type));
}

/** Whether the account still manages `fleetId`, or without it any fleet, as far as the cache shows. */
function managesFleet(state: ApiState, fleetId: string | undefined): boolean {
  const fleetRole = selectAccountQuery({ api: state }).data?.fleetRole;
  if (fleetRole === null || fleetRole === 'driver') return false;
  const fleets = selectFleetsQuery({ api: state }).data?.items;
  return !fleetId || !fleets || fleets.some(({ id }) => id === fleetId);
}

/** False once the account has left the fleet, so that its alerts leave the phone too. */
function isPersistedFleetResponse(state: ApiState, cacheKey: string): boolean {
  const { type, id } = PERSISTED_FLEET_TAG;
  const args = state.queries[cacheKey]?.originalArgs as { fleetId?: string } | undefined;
  return (
    getTags(state, cacheKey).some((tag) => tag.type === type && tag.id === id) &&
    managesFleet(state, args?.fleetId)
  );
}

function isPersisted(state: ApiState, cacheKey: string): boolean {
  return hasPersistedTag(state, cacheKey) || isPersistedFleetResponse(state, cacheKey);
}

// A restored infinite query refetches each of its pages in turn, so only the first is kept.
function truncateToFirstPage(data: unknown): unknown {
  const { pages, pageParams } = data as Partial<InfiniteData<unknown, unknown>>;
  return pages && pageParams
    ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
    : data;
}

/** Returns the part of the RTK Query state that is written to storage. */
export function getPersistedCache(state: ApiState): object {
  const entries = Object.entries(state.queries).flatMap(([cacheKey, query]) => {
    if (!query?.data || !isPersisted(state, cacheKey)) return [];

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
    return [{ cacheKey, fulfilledQuery, tags: getTags(state, cacheKey) }];
  });

  return {
    queries: Object.fromEntries(entries.map((entry) => [entry.cacheKey, entry.fulfilledQuery])),
    mutations: {},
    provided: { keys: Object.fromEntries(entries.map((entry) => [entry.cacheKey, entry.tags])) },
  };
}

/**
 * RTK Query deletes an outdated response that has no subscriber, and on Android the store also runs
 * without screens: in a background task, and after Back has closed the app. This keeps the stored
 * responses whose number is bounded: a fleet's, and those that take no argument. Their screens
 * refetch them on mount.
 */
export const cacheRetentionMiddleware: Middleware<object, { api: ApiState }> =
  ({ getState }) =>
  (next) =>
  (action) => {
    if (!api.internalActions.removeQueryResult.match(action)) return next(action);
    const state = getState().api;
    const { queryCacheKey } = action.payload;
    const hasArgument = state.queries[queryCacheKey]?.originalArgs !== undefined;
    const isRetained =
      isPersistedFleetResponse(state, queryCacheKey) ||
      (hasPersistedTag(state, queryCacheKey) && !hasArgument);
    return isRetained ? action : next(action);
  };

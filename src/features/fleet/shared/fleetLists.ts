import type { InfiniteData } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import {
  api,
  createCursorQueryOptions,
  type Cursor,
  type CursorPage,
  type FleetAlert,
  type FleetAlertPage,
  type FleetMember,
  type FleetMemberPage,
  type FleetVehicle,
  type FleetVehiclePage,
  getPageItems,
  type ListFleetAlertsApiArg,
  type ListFleetMembersApiArg,
  type ListFleetVehiclesApiArg,
  useLoadMore,
} from '@/api';
import type { QueryResult } from '@/components';

// Every filter and search has its own cache entry, so unused ones are dropped.
const LIST_OPTIONS = { providesTags: ['fleet'], keepUnusedDataFor: 60 } as const;

const fleetListApi = api.injectEndpoints({
  endpoints: (build) => ({
    listFleetAlertPages: build.infiniteQuery<FleetAlertPage, ListFleetAlertsApiArg, Cursor>({
      ...createCursorQueryOptions('/fleet/alerts'),
      ...LIST_OPTIONS,
    }),
    listFleetVehiclePages: build.infiniteQuery<FleetVehiclePage, ListFleetVehiclesApiArg, Cursor>({
      ...createCursorQueryOptions('/fleet/vehicles'),
      ...LIST_OPTIONS,
    }),
    listFleetMemberPages: build.infiniteQuery<FleetMemberPage, ListFleetMembersApiArg, Cursor>({
      ...createCursorQueryOptions('/fleet/members'),
      ...LIST_OPTIONS,
    }),
  }),
});

type Pages<Item> = InfiniteData<CursorPage<Item>, Cursor>;

interface PagedQuery<Item> extends QueryResult<Pages<Item>> {
  currentData?: Pages<Item>;
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

/** The props of a QueryList. */
export interface PagedList<Item> {
  query: QueryResult;
  data: Item[];
  isLoadingMore: boolean;
  onEndReached: () => void;
  keyExtractor: (item: Item) => string;
}

function usePagedList<Item extends { id: string }>(query: PagedQuery<Item>): PagedList<Item> {
  // While a new filter loads, the previous rows stay on screen, but not a previous empty state.
  const keepsPreviousRows = !query.error && query.data?.pages[0].items.length !== 0;
  const pages = keepsPreviousRows ? query.data : query.currentData;
  return {
    query: { ...query, data: pages },
    data: useMemo(() => (pages ? getPageItems(pages) : []), [pages]),
    isLoadingMore: query.isFetchingNextPage,
    onEndReached: useLoadMore(query),
    keyExtractor: (item) => item.id,
  };
}

export function useFleetAlerts(params: ListFleetAlertsApiArg): PagedList<FleetAlert> {
  return usePagedList(fleetListApi.useListFleetAlertPagesInfiniteQuery(params));
}

export function useFleetVehicles(params: ListFleetVehiclesApiArg): PagedList<FleetVehicle> {
  return usePagedList(fleetListApi.useListFleetVehiclePagesInfiniteQuery(params));
}

export function useFleetMembers(params: ListFleetMembersApiArg): PagedList<FleetMember> {
  return usePagedList(fleetListApi.useListFleetMemberPagesInfiniteQuery(params));
}

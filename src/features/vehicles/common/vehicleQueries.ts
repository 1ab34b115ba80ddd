import { useMemo } from 'react';

import {
  api,
  createCursorQueryOptions,
  type Cursor,
  getErrorCode,
  getPageItems,
  useGetVehicleQuery,
  useLoadMore,
  type Vehicle,
  type VehiclePage,
} from '@/api';
import { MAX_UNSEARCHED_COUNT, type QueryResult } from '@/components';
import { useAppSelector } from '@/store';

const SEARCH_CACHE_SECONDS = 30;

const vehicleApi = api.injectEndpoints({
  endpoints: (build) => ({
    listVehiclePages: build.infiniteQuery<VehiclePage, void, Cursor>({
      ...createCursorQueryOptions('/vehicles'),
      providesTags: ['vehicles'],
    }),
    // A separate endpoint, so that search results leave the cache and the full list stays.
    searchVehiclePages: build.infiniteQuery<VehiclePage, { search: string }, Cursor>({
      ...createCursorQueryOptions('/vehicles'),
      providesTags: ['vehicles'],
      keepUnusedDataFor: SEARCH_CACHE_SECONDS,
    }),
  }),
});

interface VehicleList {
  query: QueryResult;
  vehicles: Vehicle[];
  /** Whether the account has enough vehicles to need a search field. */
  isSearchable: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

/** The vehicles that the user owns, covers or drives, filtered by `search` unless it is empty. */
export function useVehicleList(search = ''): VehicleList {
  const listQuery = vehicleApi.useListVehiclePagesInfiniteQuery();
  const searchQuery = vehicleApi.useSearchVehiclePagesInfiniteQuery({ search }, { skip: !search });
  const query = search ? searchQuery : listQuery;
  // While typing, the previous results stay on screen, unless the new search has failed.
  const data = query.error ? query.currentData : query.data;
  const vehicles = useMemo(() => (data ? getPageItems(data) : []), [data]);
  const loadMore = useLoadMore(query);
  const firstPageLength = listQuery.data?.pages[0]?.items.length ?? 0;

  return {
    query: { ...query, data },
    vehicles,
    isSearchable: search !== '' || firstPageLength > MAX_UNSEARCHED_COUNT,
    isLoadingMore: query.isFetchingNextPage,
    loadMore,
  };
}

const selectVehiclePages = vehicleApi.endpoints.listVehiclePages.select();

/** One vehicle. The list's copy stands in while it is newer, so a code opens at once and offline. */
export function useVehicle(vehicleId: string): QueryResult<Vehicle> {
  const query = useGetVehicleQuery({ vehicleId });
  const list = useAppSelector(selectVehiclePages);
  if (getErrorCode(query.error) === 'not_found') return { ...query, data: undefined };

  const isListNewer = (list.fulfilledTimeStamp ?? 0) > (query.fulfilledTimeStamp ?? 0);
  const listedVehicle =
    isListNewer && list.data
      ? getPageItems(list.data).find(({ id }) => id === vehicleId)
      : undefined;
  return { ...query, data: listedVehicle ?? query.currentData };
}

import { useEffect } from 'react';

import {
  api,
  createCursorQueryOptions,
  type Cursor,
  dropLaterPages,
  FLEET_LIST_CACHE_SECONDS,
  type FleetAlert,
  fleetFeedApi,
  type FleetMember,
  type FleetMemberPage,
  type FleetVehicle,
  type FleetVehiclePage,
  type ListFleetAlertsApiArg,
  type ListFleetMembersApiArg,
  type ListFleetVehiclesApiArg,
} from '@/api';
import { type PagedList, usePagedList } from '@/components';
import { useAppDispatch } from '@/store';

const LIST_OPTIONS = {
  providesTags: ['fleet'],
  keepUnusedDataFor: FLEET_LIST_CACHE_SECONDS,
} as const;

const fleetListApi = api.injectEndpoints({
  endpoints: (build) => ({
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

export function useFleetAlerts(params: ListFleetAlertsApiArg): PagedList<FleetAlert> {
  const dispatch = useAppDispatch();
  const { fleetId } = params;

  // The unfiltered feed stays cached, and the next visit would refetch each of its pages.
  useEffect(
    () => () => {
      dispatch(
        fleetFeedApi.util.updateQueryData('listFleetAlertPages', { fleetId }, dropLaterPages),
      );
    },
    [dispatch, fleetId],
  );
  return usePagedList(fleetFeedApi.useListFleetAlertPagesInfiniteQuery(params));
}

export function useFleetVehicles(params: ListFleetVehiclesApiArg): PagedList<FleetVehicle> {
  return usePagedList(fleetListApi.useListFleetVehiclePagesInfiniteQuery(params));
}

export function useFleetMembers(params: ListFleetMembersApiArg): PagedList<FleetMember> {
  return usePagedList(fleetListApi.useListFleetMemberPagesInfiniteQuery(params));
}

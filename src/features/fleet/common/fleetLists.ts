import {
  api,
  createCursorQueryOptions,
  type Cursor,
  type FleetAlert,
  type FleetAlertPage,
  type FleetMember,
  type FleetMemberPage,
  type FleetVehicle,
  type FleetVehiclePage,
  type ListFleetAlertsApiArg,
  type ListFleetMembersApiArg,
  type ListFleetVehiclesApiArg,
} from '@/api';
import { type PagedList, usePagedList } from '@/components';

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

export function useFleetAlerts(params: ListFleetAlertsApiArg): PagedList<FleetAlert> {
  return usePagedList(fleetListApi.useListFleetAlertPagesInfiniteQuery(params));
}

export function useFleetVehicles(params: ListFleetVehiclesApiArg): PagedList<FleetVehicle> {
  return usePagedList(fleetListApi.useListFleetVehiclePagesInfiniteQuery(params));
}

export function useFleetMembers(params: ListFleetMembersApiArg): PagedList<FleetMember> {
  return usePagedList(fleetListApi.useListFleetMemberPagesInfiniteQuery(params));
}

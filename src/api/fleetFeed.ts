import { api, type FleetAlertPage, type ListFleetAlertsApiArg } from './generated';
import { createCursorQueryOptions, type Cursor } from './pagination';
import { PERSISTED_FLEET_TAG } from './persistedCache';

/** Every filter and search has its own cache entry, so unused ones are dropped. */
export const FLEET_LIST_CACHE_SECONDS = 60;

/** The responses that the Fleet Console opens with. They are stored, except for a filtered feed. */
export const fleetFeedApi = api
  .enhanceEndpoints({
    endpoints: {
      listFleets: { providesTags: [PERSISTED_FLEET_TAG] },
      getFleetSummary: { providesTags: [PERSISTED_FLEET_TAG] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listFleetAlertPages: build.infiniteQuery<FleetAlertPage, ListFleetAlertsApiArg, Cursor>({
        ...createCursorQueryOptions('/fleet/alerts'),
        providesTags: (_pages, _error, { fleetId: _fleetId, ...filter }) => [
          Object.values(filter).some(Boolean) ? 'fleet' : PERSISTED_FLEET_TAG,
        ],
        keepUnusedDataFor: FLEET_LIST_CACHE_SECONDS,
      }),
    }),
  });

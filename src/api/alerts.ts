import { type AlertPage, type AlertStatus, api } from './generated';
import { createCursorQueryOptions, type Cursor } from './pagination';

export interface AlertFilter {
  vehicleId?: string;
  status?: AlertStatus;
}

export const INBOX_TAG = { type: 'alerts', id: 'inbox' } as const;
/** Marks the responses that any change to an alert can outdate. */
export const DERIVED_ALERTS_TAG = { type: 'alerts', id: 'derived' } as const;

const FILTERED_CACHE_SECONDS = 30;

/** Changes are merged into the inbox, since invalidating it would refetch every loaded page. */
export const alertApi = api
  .enhanceEndpoints({
    endpoints: {
      acknowledgeAlert: { invalidatesTags: [] },
      replyToAlert: { invalidatesTags: [] },
      resolveAlert: { invalidatesTags: [] },
      blockScanner: { invalidatesTags: ['blocks'] },
      unblockScanner: { invalidatesTags: ['blocks'] },
      getUnreadCount: { providesTags: [DERIVED_ALERTS_TAG] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listInboxPages: build.infiniteQuery<AlertPage, void, Cursor>({
        ...createCursorQueryOptions('/alerts'),
        providesTags: [INBOX_TAG],
      }),
      filterInboxPages: build.infiniteQuery<AlertPage, AlertFilter, Cursor>({
        ...createCursorQueryOptions('/alerts'),
        providesTags: [DERIVED_ALERTS_TAG],
        keepUnusedDataFor: FILTERED_CACHE_SECONDS,
      }),
      // A mutation, because a query would join a request that started before the change.
      fetchFirstInboxPage: build.mutation<AlertPage, void>({ query: () => '/alerts' }),
    }),
  });

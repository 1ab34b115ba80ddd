import { useEffect, useMemo } from 'react';

import { type Alert, alertApi, type AlertFilter, getPageItems, useLoadMore } from '@/api';
import type { QueryResult } from '@/components';
import {
  getExpectedStatus,
  selectQueuedActions,
  truncateInbox,
  useAppDispatch,
  useAppSelector,
} from '@/store';

interface Inbox {
  query: QueryResult;
  alerts: Alert[];
  isLoadingMore: boolean;
  /** The failure of the request for the next page. */
  pageError: unknown;
  loadMore: () => void;
}

export function useInbox({ vehicleId, status }: AlertFilter): Inbox {
  const dispatch = useAppDispatch();
  const actions = useAppSelector(selectQueuedActions);
  const isFiltered = vehicleId !== undefined || status !== undefined;
  const inboxQuery = alertApi.useListInboxPagesInfiniteQuery();
  const filterQuery = alertApi.useFilterInboxPagesInfiniteQuery(
    { vehicleId, status },
    { skip: !isFiltered },
  );
  const query = isFiltered ? filterQuery : inboxQuery;
  // Until the server answers, and offline, a filter applies to the cached inbox.
  const data = query.currentData ?? inboxQuery.currentData;

  const alerts = useMemo(
    () =>
      (data ? getPageItems(data) : []).filter(
        (alert) =>
          (!vehicleId || alert.vehicleId === vehicleId) &&
          (!status || getExpectedStatus(alert, actions) === status),
      ),
    [actions, data, status, vehicleId],
  );
  useEffect(() => () => dispatch(truncateInbox()), [dispatch]);

  const isInconclusive = !query.currentData && alerts.length === 0 && inboxQuery.hasNextPage;
  return {
    query: { ...query, data: isInconclusive ? undefined : data },
    alerts,
    isLoadingMore: query.isFetchingNextPage,
    pageError: query.isFetchNextPageError ? query.error : undefined,
    loadMore: useLoadMore(query),
  };
}

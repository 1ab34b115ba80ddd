import {
  addTagTypes,
  type Alert,
  alertApi,
  type AlertDetail,
  DERIVED_ALERTS_TAG,
  dropLaterPages,
  fleetFeedApi,
  getPageItems,
  INBOX_TAG,
} from '@/api';

import type { AppThunk, StartAppListening } from '../createStore';
import type { RootState } from '../rootReducer';

const { endpoints, util } = alertApi;
const selectInboxQuery = endpoints.listInboxPages.select();

/** The other features' responses that count or list alerts. */
const DEPENDENT_TAGS = addTagTypes.filter((tag) => ['vehicles', 'fleet'].includes(tag));

export function selectCachedAlert(state: RootState, alertId: string): Alert | undefined {
  const { data } = selectInboxQuery(state);
  return data && getPageItems(data).find(({ id }) => id === alertId);
}

/** Finds an alert in the cached fleet feeds, which hold alerts that a manager's inbox lacks. */
export function selectFeedAlert(state: RootState, alertId: string): Alert | undefined {
  return fleetFeedApi.util
    .selectCachedArgsForQuery(state, 'listFleetAlertPages')
    .flatMap((params) => {
      const { data } = fleetFeedApi.endpoints.listFleetAlertPages.select(params)(state);
      return data ? getPageItems(data) : [];
    })
    .find(({ id }) => id === alertId);
}

function invalidateDependents(): AppThunk {
  return (dispatch, getState) => {
    // A response that is already on its way would overwrite what was merged.
    const inboxTags = selectInboxQuery(getState()).isLoading ? [INBOX_TAG] : [];
    dispatch(util.invalidateTags([DERIVED_ALERTS_TAG, ...DEPENDENT_TAGS, ...inboxTags]));
  };
}

/** Puts the server's newer version of one alert in every response that holds it. */
export function storeChangedAlert(alert: AlertDetail): AppThunk {
  return (dispatch, getState, { push }) => {
    dispatch(
      util.upsertQueryEntries([
        { endpointName: 'getAlert', arg: { alertId: alert.id }, value: alert },
      ]),
    );
    const replaceAlert = ({ pages }: { pages: { items: Alert[] }[] }): void => {
      for (const page of pages) {
        const index = page.items.findIndex(({ id }) => id === alert.id);
        if (index >= 0) page.items[index] = alert;
      }
    };
    dispatch(util.updateQueryData('listInboxPages', undefined, replaceAlert));
    for (const filter of util.selectCachedArgsForQuery(getState(), 'filterInboxPages')) {
      dispatch(util.updateQueryData('filterInboxPages', filter, replaceAlert));
    }
    dispatch(invalidateDependents());
    if (alert.status !== 'new') void push.dismissAlertNotifications([alert.id]);
  };
}

export function fetchChangedAlert(alertId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    // A request that is already running may have been answered before the change.
    await dispatch(util.getRunningQueryThunk('getAlert', { alertId }));
    const { data, isSuccess } = await dispatch(
      endpoints.getAlert.initiate({ alertId }, { forceRefetch: true, subscribe: false }),
    );
    if (isSuccess) dispatch(storeChangedAlert(data));
  };
}

/** Merges the newest alerts into the inbox without refetching its later pages. */
export function fetchNewAlerts(): AppThunk<Promise<Alert[]>> {
  return async (dispatch, getState) => {
    const { data: firstPage } = await dispatch(
      endpoints.fetchFirstInboxPage.initiate(undefined, { track: false }),
    );
    const fetchedAlerts = firstPage?.items ?? [];
    const cachedPages = selectInboxQuery(getState()).data;
    const cachedIds = new Set(cachedPages && getPageItems(cachedPages).map(({ id }) => id));
    const newAlerts = fetchedAlerts.filter(({ id }) => !cachedIds.has(id));

    // Without an overlap, alerts between the two ranges may be missing.
    if (newAlerts.length === fetchedAlerts.length) dispatch(util.invalidateTags([INBOX_TAG]));
    dispatch(
      util.updateQueryData('listInboxPages', undefined, ({ pages: [page] }) => {
        page.items = [...newAlerts, ...page.items].sort(
          (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
        );
      }),
    );
    dispatch(invalidateDependents());
    return fetchedAlerts;
  };
}

/** Refetches what live events keep current, after a time in which they may have been missed. */
export function refetchLiveData(): AppThunk {
  return (dispatch) => void dispatch(util.invalidateTags(['account', 'alerts', ...DEPENDENT_TAGS]));
}

/** Keeps only the first page, so that each later refetch of the inbox is one request. */
export function truncateInbox(): AppThunk {
  return (dispatch) =>
    void dispatch(util.updateQueryData('listInboxPages', undefined, dropLaterPages));
}

/** Removes the notifications of alerts that someone answered while the app got no live events. */
export function addInboxListener(startListening: StartAppListening): void {
  startListening({
    matcher: endpoints.listInboxPages.matchFulfilled,
    async effect(_action, { extra: { push }, getState }) {
      const { data } = selectInboxQuery(getState());
      const alerts = data ? getPageItems(data) : [];
      await push.dismissAlertNotifications(
        alerts.filter(({ status }) => status !== 'new').map(({ id }) => id),
      );
    },
  });
}

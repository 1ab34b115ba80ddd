import { useEffect } from 'react';

import { type Alert, type AlertDetail, getErrorStatus, useGetAlertQuery } from '@/api';
import type { QueryResult } from '@/components';
import { selectCachedAlert, selectFeedAlert, useAppSelector } from '@/store';

const DELIVERY_POLLING_INTERVAL_MS = 3_000;
const MIN_REFETCH_DELAY_MS = 1_000;
const MISSING_STATUSES: unknown[] = [404, 422];

/** A list's copy of an alert lacks the detail fields. */
export type ShownAlert = Alert & Partial<AlertDetail>;

interface AlertResult extends QueryResult<ShownAlert> {
  isMissing: boolean;
  /** The time of the next reminder on this phone's clock, in milliseconds. */
  nextReminderTime: number | undefined;
}

function getRefetchDelayMs(detail: AlertDetail | undefined): number | undefined {
  if (detail?.delivery.state === 'sending') return DELIVERY_POLLING_INTERVAL_MS;
  if (!detail?.nextReminderAt) return undefined;
  const delayMs = Date.parse(detail.nextReminderAt) - Date.parse(detail.serverTime);
  return Math.max(delayMs, MIN_REFETCH_DELAY_MS);
}

/** One alert. The inbox's or the feed's copy stands in until the detail loads, and offline. */
export function useAlert(alertId: string): AlertResult {
  const query = useGetAlertQuery({ alertId });
  const { currentData: detail, fulfilledTimeStamp = 0, refetch } = query;
  const cachedAlert = useAppSelector(
    (state) => selectCachedAlert(state, alertId) ?? selectFeedAlert(state, alertId),
  );

  // Deliveries and reminders progress without a live event.
  useEffect(() => {
    const delayMs = getRefetchDelayMs(detail);
    if (delayMs === undefined) return;
    const timer = setTimeout(refetch, fulfilledTimeStamp + delayMs - Date.now());
    return () => clearTimeout(timer);
  }, [detail, fulfilledTimeStamp, refetch]);

  const isMissing = MISSING_STATUSES.includes(getErrorStatus(query.error));
  const alert = detail ?? cachedAlert;
  const clockOffsetMs = detail ? fulfilledTimeStamp - Date.parse(detail.serverTime) : 0;
  return {
    ...query,
    data: isMissing ? undefined : alert,
    isMissing,
    nextReminderTime: alert?.nextReminderAt
      ? Date.parse(alert.nextReminderAt) + clockOffsetMs
      : undefined,
  };
}

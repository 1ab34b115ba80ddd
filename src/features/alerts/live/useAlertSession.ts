import { useEffect, useState } from 'react';

import { alertApi, getErrorMessage, useGetUnreadCountQuery } from '@/api';
import { showToast } from '@/components';
import { useTranslation } from '@/locales';
import { useServices } from '@/services';
import { refusalsReported, selectRefusedActions, useAppDispatch, useAppSelector } from '@/store';

import { useLiveUpdates } from './useLiveUpdates';
import { useCustomReplies } from '../common/useCustomReplies';
import { useUnreadAlertCount } from '../common/useUnreadAlertCount';

function useIconBadge(): void {
  const { push } = useServices();
  const unreadCount = useUnreadAlertCount();
  const { fulfilledTimeStamp = 0 } = useGetUnreadCountQuery();
  const [launchTime] = useState(Date.now);

  useEffect(() => {
    // A count from an earlier run predates the pushes that have set the badge since.
    if (unreadCount !== undefined && fulfilledTimeStamp >= launchTime) {
      void push.setBadgeCount(unreadCount);
    }
  }, [fulfilledTimeStamp, launchTime, push, unreadCount]);
}

function useRefusalReports(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const refusals = useAppSelector(selectRefusedActions);

  useEffect(() => {
    if (refusals.length === 0) return;
    const messages = refusals.map(
      ({ action, error }) => `${t(`alerts.refused.${action.type}`)} ${getErrorMessage(error)}`,
    );
    showToast([...new Set(messages)].join('\n'), 'error');
    dispatch(refusalsReported());
  }, [dispatch, refusals, t]);
}

/** What alerts need for as long as someone is signed in, whichever screen is open. */
export function useAlertSession(): void {
  // These subscriptions keep the inbox and the replies cached and current, for use offline.
  alertApi.endpoints.listInboxPages.useInfiniteQuerySubscription();
  useCustomReplies();
  useLiveUpdates();
  useIconBadge();
  useRefusalReports();
}

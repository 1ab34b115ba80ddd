import { router } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { addTagTypes, api } from '@/api';
import { showToast } from '@/components';
import { t } from '@/locales';
import { useServices } from '@/services';
import {
  type AppThunk,
  fetchChangedAlert,
  fetchNewAlerts,
  refetchLiveData,
  selectShowsPushes,
  SESSION_TOKEN_KEY,
  useAppDispatch,
  useIsInForeground,
  useIsOnline,
} from '@/store';

import { connectLiveSocket, type LiveEvent } from './liveSocket';

function announceNewAlert(alertId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // A fleet manager also gets events for alerts that are in the feed and not in the inbox.
    const alert = (await dispatch(fetchNewAlerts())).find(({ id }) => id === alertId);
    if (!alert) return;
    const message = t('alerts.announcement', {
      category: t(`common.category.${alert.category}`),
      nickname: alert.vehicleNickname,
    });
    // A phone that gets pushes already shows the system's banner.
    if (selectShowsPushes(getState())) {
      AccessibilityInfo.announceForAccessibility(message);
    } else {
      showToast(message, 'info', () => router.push(`/alerts/${alertId}`));
    }
  };
}

/** Ignores the event types that a later server adds. */
function handleLiveEvent(event: LiveEvent): AppThunk<unknown> {
  return (dispatch) => {
    switch (event.type) {
      case 'alert.created':
        return dispatch(announceNewAlert(event.alertId));
      case 'alert.changed':
        return dispatch(fetchChangedAlert(event.alertId));
      case 'ready':
        return dispatch(refetchLiveData());
      case 'account.changed':
      case 'resync':
        return dispatch(api.util.invalidateTags([...addTagTypes]));
    }
  };
}

/** Listens while the app is in the foreground and online. In the background, pushes take over. */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const { apiUrl, keychain } = useServices();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (!isOnline || !isInForeground) return;
    return connectLiveSocket({
      apiUrl,
      getToken: () => keychain.get(SESSION_TOKEN_KEY),
      onEvent: (event) => dispatch(handleLiveEvent(event)),
      // The request's 401 ends the session, unless the token has been replaced since.
      onUnauthenticated: () => dispatch(api.util.invalidateTags(['account'])),
    });
  }, [apiUrl, dispatch, isInForeground, isOnline, keychain]);
}

import { isAnyOf } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';

import { api, isConnectionError } from '@/api';
import type { PushPermission } from '@/services/push/types';

import { permissionRead, registrationChanged, selectRegistrationStatus } from './pushState';
import { selectIsOnline } from '../connection';
import type { AppThunk, StartAppListening } from '../createStore';
import { deviceIdCreated, selectDeviceId } from '../device';
import { selectIsSignedIn, sessionExpired, signedOut } from '../session';

const UNTRACKED = { track: false };

function registerDevice({ allowsCriticalAlerts }: PushPermission): AppThunk<Promise<void>> {
  return async (dispatch, getState, { push }) => {
    const deviceId = selectDeviceId(getState()) ?? dispatch(deviceIdCreated(randomUUID())).payload;
    try {
      const deviceRegistration = { ...(await push.register(deviceId)), allowsCriticalAlerts };
      if (!selectIsSignedIn(getState())) return;
      await dispatch(
        api.endpoints.registerDevice.initiate({ deviceRegistration }, UNTRACKED),
      ).unwrap();
      dispatch(registrationChanged('registered'));
    } catch (error) {
      // The server keeps the earlier registration, and a lost connection is already shown.
      const wasRegistered = selectRegistrationStatus(getState()) === 'registered';
      if (!(wasRegistered && isConnectionError(error))) dispatch(registrationChanged('failed'));
    }
  };
}

/** Reads the permission, and makes the server push to this phone exactly when it is granted. */
export function syncPushRegistration(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { push }) => {
    const permission = await push.getPermission();
    dispatch(permissionRead(permission));
    if (!selectIsOnline(getState()) || !selectIsSignedIn(getState())) return;
    if (permission.status === 'granted') return dispatch(registerDevice(permission));

    // Otherwise the timeline would say "Sent" about a phone that shows nothing.
    dispatch(registrationChanged('unregistered'));
    const deviceId = selectDeviceId(getState());
    if (deviceId) await dispatch(api.endpoints.removeDevice.initiate({ deviceId }, UNTRACKED));
  };
}

export function requestPushPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { push }) => {
    await push.requestPermission();
    await dispatch(syncPushRegistration());
  };
}

/** The server drops the device with the session; this also stops pushes while it cannot be told. */
export function addUnregistrationListener(startListening: StartAppListening): void {
  startListening({
    matcher: isAnyOf(signedOut, sessionExpired),
    effect: (_action, { extra: { push } }) => push.unregister(),
  });
}

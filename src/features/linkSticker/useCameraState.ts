import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services';
import type { CameraState } from '@/services/camera/types';

interface CameraControl {
  /** Undefined until the phone has answered. */
  state: CameraState | undefined;
  isInForeground: boolean;
  requestPermission(): Promise<void>;
  reportFailure(): void;
}

const NO_CAMERA: CameraState = { access: 'missing', hasTorch: false };

/** The camera's state, read again when the user returns from the system's settings. */
export function useCameraState(): CameraControl {
  const { camera } = useServices();
  const [state, setState] = useState<CameraState>();
  const [isInForeground, setIsInForeground] = useState(true);
  const reportFailure = useCallback(() => setState(NO_CAMERA), []);
  const refreshState = useCallback(
    () => camera.getState().then(setState, reportFailure),
    [camera, reportFailure],
  );

  useEffect(() => {
    void refreshState();
    const subscription = AppState.addEventListener('change', (appState) => {
      setIsInForeground(appState === 'active');
      if (appState === 'active') void refreshState();
    });
    return () => subscription.remove();
  }, [refreshState]);

  return {
    state,
    isInForeground,
    reportFailure,
    async requestPermission() {
      // Android reports a first refusal as undetermined, which would show the explanation again.
      if (await camera.requestPermission()) await refreshState();
      else setState({ access: 'denied', hasTorch: false });
    },
  };
}

import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/services';
import type { CameraState } from '@/services/camera/types';
import { useIsInForeground } from '@/store';

interface CameraControl {
  /** Undefined until the phone has answered. */
  state: CameraState | undefined;
  requestPermission(): Promise<void>;
  reportFailure(): void;
}

const NO_CAMERA: CameraState = { access: 'missing', hasTorch: false };

/** The camera's state, read again when the user returns from the system's settings. */
export function useCameraState(): CameraControl {
  const { camera } = useServices();
  const isInForeground = useIsInForeground();
  const [state, setState] = useState<CameraState>();
  const [hasRefused, setHasRefused] = useState(false);
  const reportFailure = useCallback(() => setState(NO_CAMERA), []);
  const refreshState = useCallback(
    () => camera.getState().then(setState, reportFailure),
    [camera, reportFailure],
  );

  useEffect(() => {
    if (isInForeground) void refreshState();
  }, [isInForeground, refreshState]);

  return {
    // Android reports a first refusal as undetermined, which would show the explanation again.
    state: hasRefused && state?.access === 'undetermined' ? { ...state, access: 'denied' } : state,
    reportFailure,
    async requestPermission() {
      setHasRefused(!(await camera.requestPermission()));
      await refreshState();
    },
  };
}

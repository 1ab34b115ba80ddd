import { View } from 'react-native';

import type { CameraState, QrReaderProps } from '@/services/camera/types';

export function createFakeCamera() {
  const camera = {
    access: 'granted' as CameraState['access'],
    /** The user's answer to the system's permission prompt. */
    isPromptAccepted: true,
    getState: async () => ({ access: camera.access, hasTorch: true }),
    requestPermission: jest.fn(async (): Promise<boolean> => {
      camera.access = camera.isPromptAccepted ? 'granted' : 'denied';
      return camera.isPromptAccepted;
    }),
    openSettings: jest.fn(async () => {}),
    // Tests fire `code` and `error` events on this element, and read its props.
    QrReader: (props: QrReaderProps) => <View testID="qr-reader" {...props} />,
  };
  return camera;
}

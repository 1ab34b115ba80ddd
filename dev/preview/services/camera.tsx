import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraState, QrReaderProps } from '@/services/camera/types';
import { gradients } from '@/theme';

/** "Reads" the detail of a `qrcode` event on the window. */
function QrReader({ onCode }: QrReaderProps): ReactElement {
  useEffect(() => {
    const readCode = (event: Event): void => onCode((event as CustomEvent<string>).detail);
    window.addEventListener('qrcode', readCode);
    return () => window.removeEventListener('qrcode', readCode);
  }, [onCode]);
  return <LinearGradient colors={gradients.grey.stops} style={StyleSheet.absoluteFill} />;
}

/** Its access is the `cameraAccess` item of the local storage. */
export const previewCamera: Camera = {
  getState: async () => ({
    access: (localStorage.getItem('cameraAccess') ?? 'undetermined') as CameraState['access'],
    hasTorch: true,
  }),
  async requestPermission() {
    localStorage.setItem('cameraAccess', 'granted');
    return true;
  },
  openSettings: async () => {},
  QrReader,
};

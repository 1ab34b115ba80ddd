import { openSettings } from 'expo-linking';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera as CameraView, useCameraDevice, VisionCamera } from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

import type { Camera, QrReaderProps } from './types';

// A new array on each render would recreate the scanner and restart the session.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

const ACCESS_BY_PERMISSION = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
} as const;

// The library's CodeScanner has no torch, and throws while its devices are still loading.
function QrReader({ isActive, isTorchOn, onCode, onError }: QrReaderProps): ReactNode {
  const device = useCameraDevice('back');
  const [isRunning, setIsRunning] = useState(false);
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: (barcodes) =>
      barcodes.forEach(({ rawValue }) => rawValue && onCode(rawValue)),
    // One unreadable frame is no failure: the next is read anyway.
    onError: () => {},
  });
  if (!device) return null;

  // Setting a torch mode fails on a camera that has no torch or has not finished starting.
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[output]}
      isActive={isActive}
      torchMode={device.hasTorch && isActive && isRunning ? torchMode : undefined}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      // Stopping the camera cancels pending commands, which also arrive here.
      onError={() => isActive && onError()}
    />
  );
}

export const deviceCamera: Camera = {
  async getState() {
    const device = (await VisionCamera.createDeviceFactory()).getDefaultCamera('back');
    return {
      access: device ? ACCESS_BY_PERMISSION[VisionCamera.cameraPermissionStatus] : 'missing',
      hasTorch: device?.hasTorch ?? false,
    };
  },
  requestPermission: () => VisionCamera.requestCameraPermission(),
  openSettings,
  QrReader,
};

import type { ComponentType } from 'react';

export interface CameraState {
  /** `missing` means that the phone has no back camera. */
  access: 'undetermined' | 'granted' | 'denied' | 'missing';
  hasTorch: boolean;
}

export interface QrReaderProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every frame that holds a QR code. */
  onCode(text: string): void;
  onError(): void;
}

export interface Camera {
  getState(): Promise<CameraState>;
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Fills its parent with the back camera's picture. */
  QrReader: ComponentType<QrReaderProps>;
}

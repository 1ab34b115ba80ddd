import { fireEvent, render, screen } from '@testing-library/react-native';

import { deviceCamera } from '@/services/camera/device';

jest.mock('react-native-vision-camera', () => {
  const { View } = jest.requireActual('react-native');
  return {
    Camera: (props) => <View testID="camera" {...props} />,
    useCameraDevice: () => ({ hasTorch: true }),
  };
});
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: () => ({}),
}));

test('the torch mode is set only once the camera has started', () => {
  render(<deviceCamera.QrReader isActive isTorchOn onCode={jest.fn()} onError={jest.fn()} />);
  expect(screen.getByTestId('camera').props.torchMode).toBeUndefined();

  fireEvent(screen.getByTestId('camera'), 'started');

  expect(screen.getByTestId('camera').props.torchMode).toBe('on');
});

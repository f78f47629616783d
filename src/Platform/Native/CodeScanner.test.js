import { act, render, screen } from '@testing-library/react-native';
import { Camera } from 'react-native-vision-camera';
import CodeScanner from './CodeScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  useCameraDevices: () => [{ position: 'back', hasTorch: true }],
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: () => ({}),
}));
jest.mock('./deviceState', () => ({
  appState: { isActive: () => true, subscribe: () => () => {} },
}));

const getCameraProps = () => screen.UNSAFE_getByType(Camera).props;
const startCamera = () => act(() => getCameraProps().onStarted());

test('sends no torch command while the torch is unused', () => {
  render(<CodeScanner isTorchOn={false} />);

  startCamera();

  expect(getCameraProps().torchMode).toBeUndefined();
});

test('switches the torch only after the camera has started', () => {
  render(<CodeScanner isTorchOn />);
  expect(getCameraProps().torchMode).toBeUndefined();

  startCamera();
  expect(getCameraProps().torchMode).toBe('on');
  screen.rerender(<CodeScanner isTorchOn={false} />);

  expect(getCameraProps().torchMode).toBe('off');
});

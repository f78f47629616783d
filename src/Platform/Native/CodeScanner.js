import { useEffect, useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { Camera, useCameraDevices } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { createPlatformError } from '../createPlatformError';
import { appState } from './deviceState';

// Constant arrays: a new one would rebuild the camera session on each render.
const BARCODE_FORMATS = { qr: ['qr-code'], all: ['all-formats'] };

// The device list is empty while it loads, and stays empty on a device without a camera.
const DEVICE_TIMEOUT_MS = 3000;

/** Uses Camera directly: the package's own scanner view throws without a back camera and has no torch. */
const CodeScanner = ({ formats = 'qr', isTorchOn, onCode, onError, style }) => {
  const devices = useCameraDevices();
  const device =
    devices.find(({ position }) => position === 'back') ?? devices[0];
  const isAppActive = useSyncExternalStore(
    appState.subscribe,
    appState.isActive,
  );
  const [isStarted, setIsStarted] = useState(false);
  const [wasTorchOn, setWasTorchOn] = useState(false);
  if (isTorchOn && !wasTorchOn) {
    setWasTorchOn(true);
  }
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS[formats],
    onBarcodeScanned: barcodes => {
      const barcode = barcodes.find(({ rawValue }) => rawValue);
      if (barcode) {
        onCode(barcode.rawValue);
      }
    },
    onError,
  });

  useEffect(() => {
    if (device) {
      return undefined;
    }
    const timer = setTimeout(
      () =>
        onError(createPlatformError('unavailable', 'the device has no camera')),
      DEVICE_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [device, onError]);

  if (!device) {
    return <View style={style} />;
  }
  // Android rejects any torch command, also 'off', until the camera is open, and that calls `onError`.
  const isTorchControlled = device.hasTorch && isStarted && wasTorchOn;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={style}
      device={device}
      isActive={isAppActive}
      outputs={[output]}
      torchMode={isTorchControlled ? torchMode : undefined}
      // Android's default SurfaceView ignores rounded corners and transforms.
      implementationMode="compatible"
      onStarted={() => setIsStarted(true)}
      onStopped={() => setIsStarted(false)}
      onError={onError}
    />
  );
};

export default CodeScanner;

import { Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

export const camera = {
  requestPermission: async () =>
    VisionCamera.cameraPermissionStatus === 'authorized' ||
    VisionCamera.requestCameraPermission(),
  openSettings: () => Linking.openSettings(),
};

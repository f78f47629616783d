import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { requestPosition } from '../requestPosition';

/** High accuracy means GPS only on Android, which fails indoors and with "Approximate location". */
const getCurrentPosition = async () => {
  try {
    return await requestPosition(Geolocation);
  } catch (error) {
    if (Platform.OS !== 'android' || error.code !== 'unavailable') {
      throw error;
    }
    return requestPosition(Geolocation, { enableHighAccuracy: false });
  }
};

export const createLocation = () => {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // Works on devices without Play services.
    locationProvider: 'android',
  });
  return { getCurrentPosition };
};

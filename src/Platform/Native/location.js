import Geolocation from '@react-native-community/geolocation';
import { requestPosition } from '../requestPosition';

export const createLocation = () => {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // Works on devices without Play services.
    locationProvider: 'android',
  });
  return { getCurrentPosition: () => requestPosition(Geolocation) };
};

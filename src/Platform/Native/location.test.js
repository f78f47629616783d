import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { createLocation } from './location';

jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));

const POSITION = { latitude: 52.5, longitude: 13.4, accuracy: 900 };
const PERMISSION_DENIED = 1;
const TIMEOUT = 3;

const failGpsRequests = code =>
  Geolocation.getCurrentPosition.mockImplementation(
    (onSuccess, onError, { enableHighAccuracy }) =>
      enableHighAccuracy ? onError({ code }) : onSuccess({ coords: POSITION }),
  );

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
});

test('Android uses the network position when GPS has none', async () => {
  failGpsRequests(TIMEOUT);

  expect(await createLocation().getCurrentPosition()).toEqual(POSITION);
});

test('a denied permission is not requested again', async () => {
  failGpsRequests(PERMISSION_DENIED);

  await expect(createLocation().getCurrentPosition()).rejects.toMatchObject({
    code: 'permission_denied',
  });
});

import { createPlatformError } from './createPlatformError';

const PERMISSION_DENIED_CODE = 1;
const POSITION_OPTIONS = {
  enableHighAccuracy: true,
  timeout: 30000,
  maximumAge: 10000,
};

/**
 * Reads the position from an implementation of the W3C Geolocation interface.
 *
 * @param {Geolocation} geolocation
 * @param {PositionOptions} [options] Overrides the defaults.
 * @returns {Promise<{ latitude: number, longitude: number, accuracy: number }>}
 */
export const requestPosition = (geolocation, options) =>
  new Promise((resolve, reject) => {
    geolocation.getCurrentPosition(
      ({ coords: { latitude, longitude, accuracy } }) =>
        resolve({ latitude, longitude, accuracy }),
      error =>
        reject(
          createPlatformError(
            error.code === PERMISSION_DENIED_CODE
              ? 'permission_denied'
              : 'unavailable',
            `getCurrentPosition failed with code ${error.code}`,
          ),
        ),
      { ...POSITION_OPTIONS, ...options },
    );
  });

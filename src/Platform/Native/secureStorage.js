import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const ACCOUNT_NAME = 'sealsheet';

/**
 * Stores each item as its own Keychain or Keystore entry, which never leaves the device.
 *
 * @type {import('../types').KeyValueStorage}
 */
export const secureStorage = {
  getItem: async key => {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },
  setItem: async (key, value) => {
    const result = await setGenericPassword(ACCOUNT_NAME, value, {
      service: key,
      // An upload that continues after the screen locks must be able to store a renewed token.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error('setGenericPassword did not store the item');
    }
  },
  removeItem: async key => {
    await resetGenericPassword({ service: key });
  },
};

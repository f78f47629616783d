const SECURE_PREFIX = 'sealsheet.secure.';
const PREFERENCE_PREFIX = 'sealsheet.preference.';

/**
 * Keeps an item for the tab, or for the browser profile if `isPersistent` is set.
 *
 * @returns {import('../types').KeyValueStorage}
 */
export const createSecureStorage = () => ({
  getItem: async key =>
    sessionStorage.getItem(SECURE_PREFIX + key) ??
    localStorage.getItem(SECURE_PREFIX + key),
  setItem: async (key, value, { isPersistent = false } = {}) => {
    const [target, other] = isPersistent
      ? [localStorage, sessionStorage]
      : [sessionStorage, localStorage];
    target.setItem(SECURE_PREFIX + key, value);
    other.removeItem(SECURE_PREFIX + key);
  },
  removeItem: async key => {
    sessionStorage.removeItem(SECURE_PREFIX + key);
    localStorage.removeItem(SECURE_PREFIX + key);
  },
});

/** @returns {import('../types').KeyValueStorage} */
export const createPreferences = () => ({
  getItem: async key => localStorage.getItem(PREFERENCE_PREFIX + key),
  setItem: async (key, value) =>
    localStorage.setItem(PREFERENCE_PREFIX + key, value),
  removeItem: async key => localStorage.removeItem(PREFERENCE_PREFIX + key),
});

import { computeSha256Hex } from '../Core/crypto';

const SESSION_ITEM = 'session';

const getKeyItem = accountId => `tenantKey.${accountId}`;

/**
 * @typedef {object} StoredSession
 * @property {string} serverUrl
 * @property {string} token
 * @property {number} renewAt When the token is renewed, by the device's clock.
 * @property {object} user
 * @property {object} tenant
 * @property {boolean} isRemembered Whether it outlasts the browser tab.
 */

/** Resolves to the id under which one user's data from one server is kept. */
export const computeAccountId = async (crypto, serverUrl, userId) =>
  (await computeSha256Hex(crypto, `${serverUrl} ${userId}`)).slice(0, 32);

/** @returns {Promise<?StoredSession>} */
export const readSession = async secureStorage =>
  JSON.parse(await secureStorage.getItem(SESSION_ITEM));

/** @param {StoredSession} session */
export const saveSession = (secureStorage, session) =>
  secureStorage.setItem(SESSION_ITEM, JSON.stringify(session), {
    isPersistent: session.isRemembered,
  });

/** Resolves to `{ key, isRemembered }`, or null. */
export const readStoredKey = async (secureStorage, accountId) =>
  JSON.parse(await secureStorage.getItem(getKeyItem(accountId)));

/** Stores the tenant key of one account. Writes nothing if it is unchanged. */
export const saveStoredKey = async (
  secureStorage,
  accountId,
  { key, isRemembered },
) => {
  const item = getKeyItem(accountId);
  const value = JSON.stringify({ key, isRemembered });
  if (value !== (await secureStorage.getItem(item))) {
    await secureStorage.setItem(item, value, { isPersistent: isRemembered });
  }
};

/** Deletes the tenant key of one account. */
export const deleteStoredKey = (secureStorage, accountId) =>
  secureStorage.removeItem(getKeyItem(accountId));

/** Deletes the tenant key of one account, and then the session with its token. */
export const deleteCredentials = async (secureStorage, accountId) => {
  await deleteStoredKey(secureStorage, accountId);
  await secureStorage.removeItem(SESSION_ITEM);
};

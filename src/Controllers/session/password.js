import { AppError } from '../../Core/errors';
import { readStoredKey } from '../../Storage/credentialStorage';
import { connectToServer } from './serverAddress';

/** Changes the password. The user's other sessions expire. */
export const changePassword =
  ({ currentPassword, newPassword }) =>
  (dispatch, getState, { services: { api } }) =>
    api.auth.changePassword({ currentPassword, newPassword });

/** Asks for a reset link. It succeeds whether or not the address has an account. */
export const requestPasswordReset =
  ({ email, serverUrl, locale }) =>
  async (dispatch, getState, { platform }) => {
    const { api } = connectToServer(platform, serverUrl);
    await api.auth.requestPasswordReset({ email: email.trim(), locale });
  };

/** Resolves to the tenant key, once the server has checked an admin's password. */
export const readTenantKey =
  ({ password }) =>
  async (dispatch, getState, { platform, services: { accountId, api } }) => {
    await api.auth.authorizeKeyDisplay({ password });
    const storedKey = await readStoredKey(platform.secureStorage, accountId);
    if (!storedKey) {
      throw new AppError('key_missing');
    }
    return storedKey.key;
  };

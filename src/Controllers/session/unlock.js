import { importTenantKey, normalizeTenantKey } from '../../Core/crypto';
import { AppError, throwIfAborted } from '../../Core/errors';
import { sessionUnlocked } from '../../Redux/sessionSlice';
import {
  deleteStoredKey,
  saveStoredKey,
} from '../../Storage/credentialStorage';
import { loadOutbox } from '../outbox/outboxItems';
import { loadStoredForms } from '../sync/loadStoredRecords';
import { startBackgroundWork } from './backgroundWork';
import { updateSession } from './updateSession';

/**
 * Verifies the tenant key against `keyCheck`, stores it and opens the user's
 * data. Throws `key_invalid` or `key_mismatch`.
 *
 * @param {object} options
 * @param {string} options.key
 * @param {boolean} [options.isRemembered] Keeps key and token beyond the browser tab.
 */
export const unlock =
  ({ key: keyText, isRemembered = false }) =>
  async (dispatch, getState, { platform, services }) => {
    const { accountId, database, session, sessionSignal } = services;
    const key = normalizeTenantKey(keyText);
    const cipher = await importTenantKey(platform.crypto, key);
    if ((await cipher.computeKeyCheck()) !== session.tenant.keyCheck) {
      throw new AppError('key_mismatch');
    }
    const localCipher = await cipher.deriveLocalCipher(
      session.tenant.keySalt,
      session.user.id,
    );
    throwIfAborted(sessionSignal);
    // A scanner can report one code several times.
    if (services.cipher) {
      return;
    }

    Object.assign(services, { cipher, localCipher });
    try {
      await saveStoredKey(platform.secureStorage, accountId, {
        key,
        isRemembered,
      });
      if (sessionSignal.aborted) {
        // The sign-out may have deleted the key before it was written.
        await deleteStoredKey(platform.secureStorage, accountId);
        throw new AppError('cancelled');
      }
      await dispatch(updateSession({ isRemembered }));
      if (database) {
        await dispatch(loadStoredForms());
        await dispatch(loadOutbox());
      }
    } catch (error) {
      Object.assign(services, { cipher: null, localCipher: null });
      throw error;
    }
    throwIfAborted(sessionSignal);
    dispatch(sessionUnlocked());
    dispatch(startBackgroundWork());
  };

import { createApiClient } from '../../API/createApiClient';
import {
  accountChanged,
  sessionExpired,
  sessionLocked,
} from '../../Redux/sessionSlice';
import {
  computeAccountId,
  deleteStoredKey,
  readStoredKey,
} from '../../Storage/credentialStorage';
import { getUserDirectory, openAccountDatabase } from '../../Storage/database';
import { runInBackground } from '../background';
import { closeSessionIfKeyDeleted, endRevokedSession } from './endSession';
import { unlock } from './unlock';
import { updateSession } from './updateSession';

const handleApiError =
  (error, token) =>
  (dispatch, getState, { services }) => {
    const { session } = services;
    // A late answer to a token that has since been replaced means nothing.
    if (token !== session.token) {
      return;
    }
    if (error.code === 'session_expired') {
      dispatch(sessionExpired());
      dispatch(runInBackground(closeSessionIfKeyDeleted()));
    } else if (error.code === 'session_revoked') {
      dispatch(runInBackground(endRevokedSession()));
    } else if (error.code === 'trial_ended') {
      const tenant = { ...session.tenant, status: 'expired' };
      error.details.operatorContact = tenant.operatorContact;
      dispatch(runInBackground(updateSession({ tenant })));
    }
  };

const unlockWithStoredKey =
  () =>
  async (dispatch, getState, { platform, services: { accountId } }) => {
    const storedKey = await readStoredKey(platform.secureStorage, accountId);
    if (!storedKey) {
      dispatch(sessionLocked());
      return;
    }
    try {
      await dispatch(unlock(storedKey));
    } catch (error) {
      if (error.code !== 'key_mismatch') {
        throw error;
      }
      await deleteStoredKey(platform.secureStorage, accountId);
      dispatch(sessionLocked());
    }
  };

/**
 * Connects the services to the account of `session`. It ends unlocked if the
 * device has the tenant's key, and locked otherwise.
 *
 * @param {import('../../Storage/credentialStorage').StoredSession} session
 * @param {{ key: string, isRemembered?: boolean }} [newKey] Replaces a stored key.
 */
export const openSession =
  (session, newKey) =>
  async (dispatch, getState, { platform, services }) => {
    const { serverUrl, user, tenant } = session;
    const { sessionSignal } = services;
    const accountId = await computeAccountId(
      platform.crypto,
      serverUrl,
      user.id,
    );
    if (platform.kind === 'phone') {
      services.database = await openAccountDatabase(platform.sqlite, accountId);
      services.userDirectory = getUserDirectory(accountId);
    }
    services.session = session;
    services.accountId = accountId;
    services.api = createApiClient({
      serverUrl,
      httpAdapter: platform.httpAdapter,
      signal: sessionSignal,
      getToken: () => services.session?.token,
      onError: (error, token) =>
        !sessionSignal.aborted && dispatch(handleApiError(error, token)),
    });
    dispatch(accountChanged({ serverUrl, user, tenant }));
    await dispatch(newKey ? unlock(newKey) : unlockWithStoredKey());
  };

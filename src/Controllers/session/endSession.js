import { createApiClient } from '../../API/createApiClient';
import { selectServerUrl } from '../../Redux/selectors';
import { sessionEnded } from '../../Redux/sessionSlice';
import {
  deleteCredentials,
  readStoredKey,
} from '../../Storage/credentialStorage';
import { deleteAccountData } from '../../Storage/database';
import { clearRecords } from '../../Storage/recordStorage';
import { runInBackground } from '../background';
import { createServices } from '../createServices';
import { clearDocuments } from '../documents/lifecycle';
import { saveOpenDrafts } from '../drafts/draftWriter';
import { deleteSentItems } from '../outbox/outboxItems';

/** Stops all requests, timers and sockets, and forgets the key. Deletes nothing. */
export const stopApp =
  () =>
  async (dispatch, getState, { platform, services }) => {
    const { abortSession, database } = services;
    abortSession();
    Object.assign(services, createServices(platform));
    await database?.close();
  };

/** Ends the session in memory, and shows the sign-in screen. */
export const closeSession = reason => async (dispatch, getState) => {
  const serverUrl = selectServerUrl(getState());
  const stopped = dispatch(stopApp());
  dispatch(sessionEnded({ serverUrl, reason }));
  await stopped;
};

/** Ends the session of a portal tab if another tab has deleted the key that they share. */
export const closeSessionIfKeyDeleted =
  () =>
  async (dispatch, getState, { platform, services }) => {
    const { accountId, cipher, sessionSignal } = services;
    if (platform.kind !== 'portal' || !cipher) {
      return;
    }
    const storedKey = await readStoredKey(platform.secureStorage, accountId);
    if (!storedKey && !sessionSignal.aborted) {
      await dispatch(closeSession());
    }
  };

const deleteCache =
  () =>
  async (dispatch, getState, { platform, services }) => {
    const { database, userDirectory } = services;
    await dispatch(clearDocuments());
    await platform.files.remove(`${userDirectory}/documents`);
    await platform.files.clearCache();
    await clearRecords(database);
    await dispatch(deleteSentItems());
  };

/**
 * Deletes the key, the token and the cache after the server has revoked the
 * session. Unsent work stays encrypted, for the same user's next sign-in.
 */
export const endRevokedSession =
  () =>
  async (dispatch, getState, { platform, services }) => {
    const { abortSession, accountId, database } = services;
    abortSession();
    if (database) {
      await dispatch(runInBackground(deleteCache()));
    }
    try {
      // The token goes last: if the app is killed, it learns of the revocation again.
      await deleteCredentials(platform.secureStorage, accountId);
    } finally {
      await dispatch(saveOpenDrafts());
      await dispatch(closeSession('session_revoked'));
    }
  };

/** The device does not wait for this, and the session expires if it fails. */
const requestSessionDeletion = (platform, { serverUrl, token }) => {
  const api = createApiClient({
    serverUrl,
    httpAdapter: platform.httpAdapter,
    getToken: () => token,
  });
  return () => api.auth.deleteSession();
};

/**
 * Signs out, also offline, and deletes the user's key and data. While the key is
 * locked the user cannot have been warned of unsent work, so the data stays.
 */
export const signOut =
  () =>
  async (dispatch, getState, { platform, services }) => {
    const { accountId, cipher, session, userDirectory } = services;
    if (!session) {
      return;
    }
    await dispatch(closeSession());
    await deleteCredentials(platform.secureStorage, accountId);
    dispatch(runInBackground(requestSessionDeletion(platform, session)));
    if (userDirectory && cipher) {
      await deleteAccountData(platform, accountId);
    }
  };

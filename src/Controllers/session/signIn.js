import { createForeignResponseError } from '../../API/parseResponse';
import { generateKeySalt, importTenantKey } from '../../Core/crypto';
import { throwIfAborted } from '../../Core/errors';
import { sessionRenewed } from '../../Redux/sessionSlice';
import {
  deleteStoredKey,
  readStoredKey,
  saveSession,
} from '../../Storage/credentialStorage';
import { deleteAccountData } from '../../Storage/database';
import { saveOpenDrafts } from '../drafts/draftWriter';
import { copyOutbox } from '../outbox/copyOutbox';
import { resumeConnection } from './backgroundWork';
import { closeSession } from './endSession';
import { openSession } from './openSession';
import { connectToServer, saveLastServerUrl } from './serverAddress';
import { readApiSession, updateSession } from './updateSession';

const MAX_DEVICE_NAME_LENGTH = 200;

const describeDevice = ({ deviceName, osName }) => ({
  name: (deviceName || osName).slice(0, MAX_DEVICE_NAME_LENGTH),
  platform: osName,
});

const requireSession = response => {
  if (!response.token || !response.user || !response.tenant) {
    throw createForeignResponseError('no session');
  }
  return response;
};

const requestSession = async (
  api,
  config,
  { email, password, locale, previousToken },
) =>
  requireSession(
    await api.auth.createSession({
      email: email.trim(),
      password,
      locale,
      previousToken,
      device: describeDevice(config),
    }),
  );

const beginSession =
  (serverUrl, apiSession, newKey) =>
  async (dispatch, getState, { platform, services }) => {
    if (services.session) {
      await dispatch(saveOpenDrafts());
      await dispatch(closeSession());
    }
    const session = {
      serverUrl,
      ...readApiSession(platform.clock, apiSession),
      isRemembered: false,
    };
    await saveLastServerUrl(platform, serverUrl);
    await saveSession(platform.secureStorage, session);
    await dispatch(openSession(session, newKey));
  };

/**
 * Signs in. The session is then ready if the device has the key, else locked.
 *
 * @param {{ email: string, password: string, serverUrl?: string, locale?: string }} options
 */
export const signIn =
  ({ serverUrl: typedUrl, ...credentials }) =>
  async (dispatch, getState, { platform }) => {
    const { api, serverUrl } = connectToServer(platform, typedUrl);
    const apiSession = await requestSession(api, platform.config, credentials);
    await dispatch(beginSession(serverUrl, apiSession));
  };

/**
 * Continues as the user that now has the session's e-mail address: a server
 * restore lost the previous one. Within one tenant, the key and the outbox move
 * along. The previous store is deleted last, so that a failure loses nothing.
 */
const replaceLostUser =
  apiSession =>
  async (dispatch, getState, { platform, services }) => {
    const { secureStorage } = platform;
    const { accountId, database, session } = services;
    const isSameTenant = apiSession.tenant.id === session.tenant.id;
    const isOutboxMoved = isSameTenant && Boolean(database);
    const storedKey = isSameTenant
      ? await readStoredKey(secureStorage, accountId)
      : null;
    if (isOutboxMoved) {
      await dispatch(saveOpenDrafts());
      await dispatch(copyOutbox(apiSession.user.id));
    }
    await dispatch(beginSession(session.serverUrl, apiSession, storedKey));
    await deleteStoredKey(secureStorage, accountId);
    if (isOutboxMoved) {
      await deleteAccountData(platform, accountId);
    }
  };

/** Replaces an expired token. The key and the data stay open. */
export const renewSession =
  ({ password, locale }) =>
  async (dispatch, getState, { platform, services }) => {
    const { api, session, sessionSignal } = services;
    const credentials = {
      email: session.user.email,
      password,
      locale,
      previousToken: session.token,
    };
    const apiSession = await requestSession(api, platform.config, credentials);
    throwIfAborted(sessionSignal);
    if (apiSession.user.id !== session.user.id) {
      await dispatch(replaceLostUser(apiSession));
      return;
    }
    await dispatch(updateSession(readApiSession(platform.clock, apiSession)));
    dispatch(sessionRenewed());
    dispatch(resumeConnection());
  };

/**
 * Creates a tenant with its first admin, and ends unlocked. The server gets the
 * key's check value, never the key.
 *
 * @param {object} options The request's name, email, displayName, password,
 *   signUpCode and locale, with `key` and `isRemembered` as for `unlock`.
 */
export const createTenant =
  ({
    key,
    isRemembered,
    name,
    email,
    displayName,
    password,
    signUpCode,
    locale,
  }) =>
  async (dispatch, getState, { platform }) => {
    const { api, serverUrl } = connectToServer(platform);
    const cipher = await importTenantKey(platform.crypto, key);
    const apiSession = await api.tenants.createTenant({
      name: name.trim(),
      email: email.trim(),
      displayName: displayName.trim(),
      password,
      locale,
      signUpCode: signUpCode || undefined,
      keyCheck: await cipher.computeKeyCheck(),
      keySalt: generateKeySalt(platform.crypto),
      device: describeDevice(platform.config),
    });
    await dispatch(
      beginSession(serverUrl, requireSession(apiSession), {
        key,
        isRemembered,
      }),
    );
  };

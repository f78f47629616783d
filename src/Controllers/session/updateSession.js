import { throwIfAborted } from '../../Core/errors';
import { accountChanged } from '../../Redux/sessionSlice';
import { saveSession } from '../../Storage/credentialStorage';

const MAX_RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;

/**
 * Returns the part of an API session that the device keeps. A token is renewed
 * at half its lifetime or after a day, so that most of it is left for offline work.
 *
 * @param {object} clock
 * @param {import('../../API/generated/data-contracts').Session} apiSession
 */
export const readApiSession = (clock, { token, expiresAt, user, tenant }) => {
  const lifetimeMs = Date.parse(expiresAt) - clock.now();
  const renewAt =
    clock.now() + Math.min(lifetimeMs / 2, MAX_RENEWAL_INTERVAL_MS);
  return { token, renewAt, user, tenant };
};

/** Applies `changes` to the current session, and stores it if it differs. */
export const updateSession =
  changes =>
  async (dispatch, getState, { platform, services }) => {
    const session = { ...services.session, ...changes };
    if (JSON.stringify(session) === JSON.stringify(services.session)) {
      return;
    }
    services.session = session;
    const { serverUrl, user, tenant } = session;
    dispatch(accountChanged({ serverUrl, user, tenant }));
    await saveSession(platform.secureStorage, session);
  };

/** Exchanges the token for a new one once its renewal time has passed. */
export const renewTokenIfDue =
  () =>
  async (dispatch, getState, { platform: { clock }, services }) => {
    const { api, session, sessionSignal } = services;
    const remainingMs = session.renewAt - clock.now();
    // More than the maximum means that the device's clock was set back.
    if (remainingMs <= 0 || remainingMs > MAX_RENEWAL_INTERVAL_MS) {
      const apiSession = await api.auth.renewSession();
      throwIfAborted(sessionSignal);
      await dispatch(updateSession(readApiSession(clock, apiSession)));
    }
  };

import { createApiClient } from '../../API/createApiClient';
import { normalizeServerUrl } from '../../API/serverUrl';

const SERVER_URL_PREFERENCE = 'serverUrl';

/** Resolves to the address that the sign-in screen starts with. */
export const readLastServerUrl = async ({ config, kind, preferences }) =>
  (kind === 'phone' && (await preferences.getItem(SERVER_URL_PREFERENCE))) ||
  config.defaultServerUrl;

/** Reports whether nobody has signed in on this installation of the phone app. */
export const isNewInstallation = async ({ kind, preferences }) =>
  kind === 'phone' && !(await preferences.getItem(SERVER_URL_PREFERENCE));

/** Remembers the phone's server address for the next sign-in. */
export const saveLastServerUrl = async ({ kind, preferences }, serverUrl) => {
  if (kind === 'phone') {
    await preferences.setItem(SERVER_URL_PREFERENCE, serverUrl);
  }
};

/**
 * Returns a checked server address with a client that has no token. The portal
 * only ever talks to its own origin.
 */
export const connectToServer = ({ config, httpAdapter, kind }, typedUrl) => {
  const serverUrl =
    kind === 'phone'
      ? normalizeServerUrl(typedUrl ?? config.defaultServerUrl, config)
      : config.defaultServerUrl;
  return { serverUrl, api: createApiClient({ serverUrl, httpAdapter }) };
};

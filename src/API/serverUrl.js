import { AppError } from '../Core/errors';

const SERVER_URL_PATTERN =
  /^(?:(https?):\/\/)?((?:[a-z\d-]+(?:\.[a-z\d-]+)*|\[[a-f\d:]+\])(?::\d{1,5})?)((?:\/[\w.~-]+)*)\/*$/i;
const DEFAULT_PORT_PATTERNS = { http: /:80$/, https: /:443$/ };

/**
 * Returns the canonical form of a typed server address. The scheme defaults to
 * HTTPS, and the path of the portal is removed.
 *
 * @param {string} text
 * @param {{ isHttpAllowed: boolean }} config
 */
export const normalizeServerUrl = (text, { isHttpAllowed }) => {
  const match = SERVER_URL_PATTERN.exec(text.trim());
  if (!match) {
    throw new AppError('server_url_invalid');
  }
  const [, typedScheme = 'https', host, path] = match;
  const scheme = typedScheme.toLowerCase();
  if (scheme === 'http' && !isHttpAllowed) {
    throw new AppError('https_required');
  }
  const authority = host
    .toLowerCase()
    .replace(DEFAULT_PORT_PATTERNS[scheme], '');
  return `${scheme}://${authority}${path.replace(/\/portal(\/.*)?$/, '')}`;
};

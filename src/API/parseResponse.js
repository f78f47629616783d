import { AppError } from '../Core/errors';

const ERROR_CODE_PATTERN = /^[a-z_]+$/;
const NETWORK_AUTHENTICATION_REQUIRED = 511;

const hasContentType = (response, mime) =>
  String(response.headers['content-type']).startsWith(mime);

/** Returns the JSON object in `response`, or null if it holds anything else. */
const readJsonObject = response => {
  if (!hasContentType(response, 'application/json')) {
    return null;
  }
  const { data } = response;
  try {
    const value = JSON.parse(
      typeof data === 'string' ? data : new TextDecoder().decode(data),
    );
    return typeof value === 'object' ? value : null;
  } catch {
    return null;
  }
};

/**
 * Returns the error for a reply that did not come from our server, such as a
 * Wi-Fi login page. It counts as a missing connection.
 */
export const createForeignResponseError = description =>
  new AppError('no_connection', {
    message: `response does not match the API contract: ${description}`,
  });

const createHttpError = response => {
  const { status } = response;
  const { code, message, ...details } = readJsonObject(response) ?? {};
  if (status >= 500 && status !== NETWORK_AUTHENTICATION_REQUIRED) {
    // The server's storage_full is renamed, because the platform has one too.
    return new AppError(
      code === 'storage_full' ? 'server_storage_full' : 'server_error',
      { message: `server answered with status ${status}`, status },
    );
  }
  const isApiError =
    status >= 400 && typeof code === 'string' && ERROR_CODE_PATTERN.test(code);
  return isApiError
    ? new AppError(code, { message, details, status })
    : createForeignResponseError(`status ${status}`);
};

/**
 * Returns the body of a successful response, and throws an AppError otherwise.
 *
 * @param {import('axios').AxiosResponse} response
 * @param {'json'|'arraybuffer'|undefined} format Undefined expects status 204.
 */
export const parseResponse = (response, format) => {
  const { status } = response;
  if (status < 200 || status >= 300) {
    throw createHttpError(response);
  }
  if (format === undefined && status === 204) {
    return undefined;
  }
  if (
    format === 'arraybuffer' &&
    hasContentType(response, 'application/octet-stream')
  ) {
    return new Uint8Array(response.data);
  }
  const body = format === 'json' ? readJsonObject(response) : null;
  if (!body) {
    throw createForeignResponseError(`status ${status}`);
  }
  return body;
};

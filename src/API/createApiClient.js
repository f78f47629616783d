import axios from 'axios';
import { AppError, throwIfAborted } from '../Core/errors';
import { createResources } from './generated';
import { parseResponse } from './parseResponse';

const BASE_TIMEOUT_MS = 60000;
// The slowest link on which a transfer still finishes before its timeout.
const MIN_BYTES_PER_MS = 8;

/**
 * Creates the API client: `client.<tag>.<operationId>(...)` resolves to the
 * response body and rejects with an AppError. The last argument of an operation
 * may hold `signal`, `headers` and `responseBytes` (the expected size, which
 * extends the timeout).
 *
 * @param {object} options
 * @param {string} options.serverUrl
 * @param {Function} [options.httpAdapter] An axios adapter.
 * @param {AbortSignal} [options.signal] Cancels every request of this client.
 * @param {() => ?string} [options.getToken]
 * @param {(error: AppError, token: ?string) => void} [options.onError] Receives
 *   each failure with the token that its request carried.
 */
export const createApiClient = ({
  serverUrl,
  httpAdapter,
  signal: clientSignal,
  getToken = () => null,
  onError = () => {},
}) => {
  const http = axios.create({
    baseURL: serverUrl,
    adapter: httpAdapter,
    validateStatus: null,
    transformRequest: [],
    transformResponse: [],
  });
  const pendingRequests = new Set();
  clientSignal?.addEventListener('abort', () =>
    pendingRequests.forEach(controller => controller.abort()),
  );

  const sendRequest = async (config, signal) => {
    throwIfAborted(clientSignal, signal);
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    pendingRequests.add(controller);
    signal?.addEventListener('abort', abortRequest);
    try {
      return await http.request({ ...config, signal: controller.signal });
    } catch (error) {
      // The axios error holds the token and the body, so it is not the cause.
      throw new AppError(
        controller.signal.aborted ? 'cancelled' : 'no_connection',
        { message: `${config.method} request failed with ${error.code}` },
      );
    } finally {
      pendingRequests.delete(controller);
      signal?.removeEventListener('abort', abortRequest);
    }
  };

  const request = async ({
    path,
    method,
    query,
    body,
    type,
    format,
    secure,
    headers,
    signal,
    responseBytes = 0,
  }) => {
    const token = secure ? getToken() : null;
    const data = type === 'application/json' ? JSON.stringify(body) : body;
    const transferBytes =
      (data?.length ?? data?.byteLength ?? 0) + responseBytes;
    const config = {
      url: path,
      method,
      params: query,
      data,
      headers: {
        ...headers,
        'Content-Type': type ?? false,
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      responseType: format === 'arraybuffer' ? format : 'text',
      timeout: BASE_TIMEOUT_MS + Math.ceil(transferBytes / MIN_BYTES_PER_MS),
    };
    try {
      return parseResponse(await sendRequest(config, signal), format);
    } catch (error) {
      onError(error, token);
      throw error;
    }
  };

  return createResources({ request });
};

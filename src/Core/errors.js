const PLATFORM_ERROR_CODES = [
  'storage_full',
  'permission_denied',
  'file_missing',
  'image_unreadable',
  'no_viewer',
  'unavailable',
];

/** An error with a stable `code`, which is its key in the `errors` namespace. */
export class AppError extends Error {
  /**
   * @param {string} code
   * @param {object} [options]
   * @param {string} [options.message] Technical text. Holds no user data.
   * @param {object} [options.details] Values for the translated text.
   * @param {number} [options.status] HTTP status, if the server answered.
   * @param {unknown} [options.cause]
   */
  constructor(code, { message = code, details = {}, status, cause } = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
    this.status = status;
    this.cause = cause;
  }
}

/** Converts any thrown value to an AppError, keeping a platform error's code. */
export const toAppError = error => {
  if (error instanceof AppError) {
    return error;
  }
  const code = PLATFORM_ERROR_CODES.includes(error?.code)
    ? error.code
    : 'unknown';
  return new AppError(code, { message: error?.message, cause: error });
};

/** Reports whether `error` stems from an aborted signal. */
export const isCancelled = error => error?.code === 'cancelled';

/** Reports whether the server was not reached or did not answer in time. */
export const isConnectionError = error => error?.code === 'no_connection';

/** Throws the `cancelled` error if one of `signals` is aborted. */
export const throwIfAborted = (...signals) => {
  if (signals.some(signal => signal?.aborted)) {
    throw new AppError('cancelled');
  }
};

/**
 * Returns the text that tells the user the cause of an error and what to do.
 *
 * @param {Function} t An i18next translation function.
 * @param {{ code?: string, details?: object }|string} error An error or a code.
 */
export const translateError = (t, error) => {
  const { code, details } =
    typeof error === 'string' ? { code: error } : error ?? {};
  return t([`errors:${code}`, 'errors:unknown'], {
    replace: details,
    context: details?.operatorContact ? 'contact' : undefined,
  });
};

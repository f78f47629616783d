const RETRY_DELAYS_MS = [5000, 30000, 120000, 600000];

export const MAX_RETRY_DELAY_MS = RETRY_DELAYS_MS[RETRY_DELAYS_MS.length - 1];

/** Returns the delay after `failureCount` consecutive failures (1 or more). */
export const getRetryDelayMs = failureCount =>
  RETRY_DELAYS_MS[failureCount - 1] ?? MAX_RETRY_DELAY_MS;

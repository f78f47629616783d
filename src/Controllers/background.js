import { toAppError } from '../Core/errors';

/**
 * Returns `error` as an AppError, and reports it if the app has no code for it.
 * Work that outlives its session fails on the closed database, which is no bug.
 */
export const reportUnexpectedError = (platform, sessionSignal, error) => {
  const appError = toAppError(error);
  if (appError.code === 'unknown' && !sessionSignal.aborted) {
    platform.errorReporter.captureError(error);
  }
  return appError;
};

/** Runs a thunk whose failure no caller waits for. Never rejects. */
export const runInBackground =
  thunk =>
  async (dispatch, getState, { platform, services }) => {
    const { sessionSignal } = services;
    try {
      await dispatch(thunk);
    } catch (error) {
      reportUnexpectedError(platform, sessionSignal, error);
    }
  };

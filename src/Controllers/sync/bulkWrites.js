import { syncNow } from './syncNow';

/** Syncs after the server has announced a change, or once the running bulk writes end. */
export const syncAfterNotification =
  () =>
  (dispatch, getState, { services: { sync } }) => {
    sync.isDeferred = sync.bulkWriteCount > 0;
    if (!sync.isDeferred) {
      dispatch(syncNow());
    }
  };

/**
 * Runs `write`, which sends many requests. The server announces each of them, and
 * a sync per request would copy and sort all records of the type every time.
 *
 * @param {() => Promise<void>} write
 */
export const runBulkWrite =
  write =>
  async (dispatch, getState, { services: { sessionSignal, sync } }) => {
    sync.bulkWriteCount += 1;
    try {
      await write();
    } finally {
      sync.bulkWriteCount -= 1;
      if (sync.isDeferred && !sessionSignal.aborted) {
        dispatch(syncAfterNotification());
      }
    }
  };

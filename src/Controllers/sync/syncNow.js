import { getRetryDelayMs } from '../../Core/retryDelay';
import { selectIsSessionExpired } from '../../Redux/selectors';
import { syncStatusChanged } from '../../Redux/syncSlice';
import { reportUnexpectedError, runInBackground } from '../background';
import { refreshDocuments } from '../documents/lifecycle';
import { reconcileOutbox } from '../outbox/reconcileOutbox';
import { renewTokenIfDue } from '../session/updateSession';
import { loadStoredLibrary } from './loadStoredRecords';
import { pullChanges } from './pullChanges';

const SYNC_INTERVAL_MS = 15 * 60 * 1000;

const scheduleNextSync =
  () =>
  (
    dispatch,
    getState,
    { platform: { appState, clock }, services: { sync } },
  ) => {
    const isRetry =
      sync.failureCount > 0 && !selectIsSessionExpired(getState());
    clock.clearTimeout(sync.timer);
    sync.timer = clock.setTimeout(
      // In the background the timer lapses; returning to the app syncs.
      () => appState.isActive() && dispatch(syncNow()),
      isRetry ? getRetryDelayMs(sync.failureCount) : SYNC_INTERVAL_MS,
    );
  };

const runSync =
  () =>
  async (dispatch, getState, { platform, services }) => {
    const { database, sessionSignal, sync } = services;
    let errorCode = null;
    dispatch(syncStatusChanged({ isSyncing: true }));
    try {
      if (database && !sync.isStoreLoaded) {
        await dispatch(loadStoredLibrary());
      }
      await dispatch(pullChanges());
      if (database) {
        await dispatch(reconcileOutbox());
      }
    } catch (error) {
      errorCode = reportUnexpectedError(platform, sessionSignal, error).code;
    }
    if (sessionSignal.aborted) {
      return false;
    }

    sync.failureCount = errorCode ? sync.failureCount + 1 : 0;
    dispatch(syncStatusChanged({ isSyncing: false, errorCode }));
    dispatch(scheduleNextSync());
    if (!errorCode) {
      dispatch(runInBackground(renewTokenIfDue()));
      if (database) {
        dispatch(runInBackground(refreshDocuments()));
      }
    }
    return !errorCode;
  };

/**
 * Syncs, and resolves to whether that succeeded. It never rejects: the cause is
 * in `selectSyncState`. Calls during a sync share one further sync.
 */
export const syncNow =
  () =>
  async (dispatch, getState, { services: { cipher, sessionSignal, sync } }) => {
    if (!cipher) {
      return false;
    }
    const startRun = () => {
      sync.nextRun = null;
      sync.activeRun = dispatch(runSync()).finally(() => {
        sync.activeRun = null;
      });
      return sync.activeRun;
    };
    if (!sync.activeRun && !sync.nextRun) {
      return startRun();
    }
    sync.nextRun =
      sync.nextRun ??
      sync.activeRun.then(() => !sessionSignal.aborted && startRun());
    return sync.nextRun;
  };

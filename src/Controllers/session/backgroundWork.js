import { createNotificationClient } from '../../API/createNotificationClient';
import { selectSyncState } from '../../Redux/selectors';
import { notificationReceived } from '../../Redux/syncSlice';
import { runInBackground } from '../background';
import { refreshDocuments } from '../documents/lifecycle';
import { saveOpenDrafts } from '../drafts/draftWriter';
import { processOutbox, sendOutboxNow } from '../outbox/scheduler';
import { syncAfterNotification, syncNow } from '../sync';
import { closeSessionIfKeyDeleted } from './endSession';

const createSessionNotifications = (dispatch, platform, services) =>
  createNotificationClient({
    serverUrl: services.session.serverUrl,
    createWebSocket: platform.createWebSocket,
    clock: platform.clock,
    getToken: () => services.session?.token,
    topics: platform.kind === 'portal' ? ['sync', 'submissions'] : ['sync'],
    onNotification: type => {
      dispatch(notificationReceived());
      if (type !== 'submissions') {
        dispatch(syncAfterNotification());
      }
    },
    // The sync request learns whether the session expired or was revoked.
    onSessionInvalid: () => dispatch(syncNow()),
  });

/** Reconnects, syncs and retries the outbox without waiting for its backoff. */
export const resumeConnection =
  () =>
  (dispatch, getState, { services }) => {
    services.notifications?.connect();
    dispatch(syncNow());
    dispatch(runInBackground(sendOutboxNow()));
  };

const handleNetworkChange =
  () =>
  (dispatch, getState, { platform, services }) => {
    if (platform.network.getState().isOnline) {
      dispatch(resumeConnection());
    } else {
      services.notifications.disconnect();
    }
    if (services.database && selectSyncState(getState()).hasSynced) {
      dispatch(runInBackground(refreshDocuments()));
    }
  };

const handleAppStateChange =
  isActive =>
  (dispatch, getState, { platform, services }) => {
    if (isActive) {
      dispatch(runInBackground(closeSessionIfKeyDeleted()));
      services.notifications.connect();
      dispatch(syncNow());
      dispatch(processOutbox());
    } else if (platform.kind === 'phone') {
      dispatch(saveOpenDrafts());
      services.notifications.disconnect();
    }
  };

/** Starts sync, notifications and the outbox. They stop with the session. */
export const startBackgroundWork =
  () =>
  (dispatch, getState, { platform, services }) => {
    const { appState, clock, network } = platform;
    const { drafts, outbox, sessionSignal, sync } = services;
    const notifications = createSessionNotifications(
      dispatch,
      platform,
      services,
    );
    services.notifications = notifications;

    const unsubscribeFunctions = [
      network.subscribe(() => dispatch(handleNetworkChange())),
      appState.subscribe(isActive => dispatch(handleAppStateChange(isActive))),
    ];
    sessionSignal.addEventListener('abort', () => {
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      notifications.disconnect();
      [sync, outbox, ...drafts.values()].forEach(({ timer }) =>
        clock.clearTimeout(timer),
      );
    });

    notifications.connect();
    dispatch(syncNow());
    dispatch(processOutbox());
  };

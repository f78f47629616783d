/** @returns {'starting'|'startFailed'|'signedOut'|'locked'|'ready'} */
export const selectSessionStatus = state => state.session.status;
export const selectIsSessionExpired = state => state.session.isExpired;
export const selectSignOutReason = state => state.session.signOutReason;
export const selectServerUrl = state => state.session.serverUrl;

/** @returns {?import('../../API/generated/data-contracts').User} */
export const selectUser = state => state.session.user;

/** @returns {?import('../../API/generated/data-contracts').Tenant} */
export const selectTenant = state => state.session.tenant;
export const selectIsAdmin = state => selectUser(state)?.role === 'admin';
export const selectIsTrialEnded = state =>
  selectTenant(state)?.status === 'expired';

/**
 * `hasSynced` is true once the records in the store are complete.
 *
 * @returns {{ isSyncing: boolean, hasSynced: boolean, lastSyncAt: ?number, errorCode: ?string }}
 */
export const selectSyncState = state => state.sync.status;

/** Grows with each live notification and each reconnection. */
export const selectNotificationCount = state => state.sync.notificationCount;
export const selectIsOnline = state => state.network.isOnline;
export const selectIsMetered = state => state.network.isMetered;

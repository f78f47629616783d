import { createForeignResponseError } from '../../API/parseResponse';
import { throwIfAborted } from '../../Core/errors';
import { recordsChanged } from '../../Redux/recordsSlice';
import { permissionsChanged, syncStatusChanged } from '../../Redux/syncSlice';
import { saveRecordChanges } from '../../Storage/recordStorage';
import { decryptToEntries, RECORD_TYPES } from '../records/decryptRecords';
import { updateSession } from '../session/updateSession';

const mapRecordTypes = getValue =>
  Object.fromEntries(RECORD_TYPES.map(type => [type, getValue(type)]));

/** @param {import('../../API/generated/data-contracts').SyncPosition} position */
const fetchPage = async (api, position) => {
  const page = await api.sync.getChanges(position);
  if (!page.position?.epoch) {
    throw createForeignResponseError('sync page without a position');
  }
  return page;
};

/** `lastSyncAt` stays null until a first sync has received its last page. */
const getNextSyncState = (previous, page, startedAt) => {
  const previousSyncAt = page.isReset ? null : previous.lastSyncAt;
  return {
    position: page.position,
    permissions: page.permissions ?? previous.permissions,
    lastSyncAt: page.hasMore ? previousSyncAt : startedAt,
  };
};

/**
 * Stores a page with its position, and adds its changes to `update`.
 *
 * @param {import('../../API/generated/data-contracts').SyncPage} page
 */
const applyPage = async (platform, services, page, update) => {
  const { cipher, database, sessionSignal, sync } = services;
  const records = mapRecordTypes(type => page[`${type}s`]);
  const removedIds = mapRecordTypes(type =>
    page.revoked
      .filter(({ recordType }) => recordType === type)
      .map(({ id }) => id),
  );
  const entries = {};
  for (const type of RECORD_TYPES) {
    entries[type] = await decryptToEntries(
      platform,
      cipher,
      type,
      records[type],
    );
  }

  // A position that is stored after a revocation would skip the deleted records.
  throwIfAborted(sessionSignal);
  const { isReset } = page;
  const syncState = getNextSyncState(sync.state, page, update.startedAt);
  if (database) {
    await saveRecordChanges(database, {
      isReset,
      records,
      removedIds,
      syncState,
    });
  }
  sync.state = syncState;

  if (isReset) {
    Object.assign(update, { isReset, changes: mapRecordTypes(() => []) });
  }
  for (const type of RECORD_TYPES) {
    removedIds[type].forEach(id => update.changes[type].push([id, null]));
    entries[type].forEach(entry => update.changes[type].push(entry));
  }
};

/**
 * Fetches and stores every page after the stored position. Redux gets the
 * changes in one action, because each action copies the records of a type.
 */
export const pullChanges =
  () =>
  async (dispatch, getState, { platform, services: currentServices }) => {
    const services = { ...currentServices };
    const { api, sessionSignal, sync } = services;
    const update = {
      startedAt: platform.clock.now(),
      isReset: false,
      changes: mapRecordTypes(() => []),
    };
    try {
      let pendingPage = fetchPage(api, sync.state.position);
      while (pendingPage) {
        const page = await pendingPage;
        // The next page loads meanwhile. Its failure surfaces when it is awaited.
        pendingPage = page.hasMore ? fetchPage(api, page.position) : null;
        pendingPage?.catch(() => {});
        await applyPage(platform, services, page, update);
        throwIfAborted(sessionSignal);
        await dispatch(updateSession({ user: page.user, tenant: page.tenant }));
      }
    } finally {
      if (!sessionSignal.aborted) {
        const { permissions, lastSyncAt } = sync.state;
        dispatch(recordsChanged(update));
        dispatch(permissionsChanged(permissions));
        dispatch(
          syncStatusChanged({ lastSyncAt, hasSynced: lastSyncAt !== null }),
        );
      }
    }
  };

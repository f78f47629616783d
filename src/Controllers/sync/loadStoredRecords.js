import { throwIfAborted } from '../../Core/errors';
import { recordsChanged } from '../../Redux/recordsSlice';
import { permissionsChanged, syncStatusChanged } from '../../Redux/syncSlice';
import { readRecords, readSyncState } from '../../Storage/recordStorage';
import { startDocuments } from '../documents/lifecycle';
import { decryptToEntries, RECORD_TYPES } from '../records/decryptRecords';

const LIBRARY_TYPES = ['folder', 'file', 'contactGroup', 'contact'];

const loadRecords =
  types =>
  async (dispatch, getState, { platform, services }) => {
    const { cipher, database, sessionSignal } = services;
    const changes = {};
    for (const type of types) {
      const records = await readRecords(database, type);
      changes[type] = await decryptToEntries(platform, cipher, type, records);
    }
    throwIfAborted(sessionSignal);
    dispatch(recordsChanged({ changes }));
  };

/** Loads what the first screen needs from the phone's database. */
export const loadStoredForms =
  () =>
  async (dispatch, getState, { services: { database, sync } }) => {
    sync.state = (await readSyncState(database)) ?? sync.state;
    await dispatch(
      loadRecords(RECORD_TYPES.filter(type => !LIBRARY_TYPES.includes(type))),
    );
    dispatch(permissionsChanged(sync.state.permissions));
    dispatch(syncStatusChanged({ lastSyncAt: sync.state.lastSyncAt }));
  };

/** Loads the documents and contacts, which can be tens of thousands. */
export const loadStoredLibrary =
  () =>
  async (dispatch, getState, { services: { sync } }) => {
    await dispatch(startDocuments());
    await dispatch(loadRecords(LIBRARY_TYPES));
    sync.isStoreLoaded = true;
    dispatch(syncStatusChanged({ hasSynced: sync.state.lastSyncAt !== null }));
  };

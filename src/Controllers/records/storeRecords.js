import { throwIfAborted } from '../../Core/errors';
import { recordsChanged } from '../../Redux/recordsSlice';
import { decryptToEntries } from './decryptRecords';

// These thunks show the result of a write at once. Only sync writes the phone's
// database, so that its records always match its sync position.

/** Decrypts API records into the store, and resolves to the decrypted records. */
export const storeRecords =
  (type, apiRecords) =>
  async (dispatch, getState, { platform, services }) => {
    const { cipher, sessionSignal } = services;
    const entries = await decryptToEntries(platform, cipher, type, apiRecords);
    throwIfAborted(sessionSignal);
    dispatch(recordsChanged({ changes: { [type]: entries } }));
    return entries.map(([, record]) => record);
  };

/** Decrypts one API record into the store, and resolves to it. */
export const storeRecord = (type, apiRecord) => async dispatch => {
  const [record] = await dispatch(storeRecords(type, [apiRecord]));
  return record;
};

/** Removes records that the server has deleted. */
export const removeRecords = (type, ids) => async dispatch => {
  dispatch(recordsChanged({ changes: { [type]: ids.map(id => [id, null]) } }));
};

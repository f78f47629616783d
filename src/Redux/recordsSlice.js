import { createAction } from '@reduxjs/toolkit';

const initialState = {
  form: {},
  formVersion: {},
  folder: {},
  file: {},
  contactGroup: {},
  contact: {},
  task: {},
  review: {},
  tenantProfile: {},
};

/**
 * Payload: `{ isReset, changes }`. `changes` maps a record type to a list of
 * `[id, record]` in the order of application; a null record removes the id.
 */
export const recordsChanged = createAction('records/changed');

const applyChanges = (recordsById, changes) => {
  const result = { ...recordsById };
  for (const [id, record] of changes) {
    if (record === null) {
      delete result[id];
    } else if (!(result[id]?.revision > record.revision)) {
      // A write's response and a sync page can arrive in either order.
      result[id] = record;
    }
  }
  return result;
};

// Written without Immer, which would traverse and freeze every synced record.
const reduceRecords = (state = initialState, action) => {
  if (!recordsChanged.match(action)) {
    return state;
  }
  const { isReset, changes } = action.payload;
  const result = { ...(isReset ? initialState : state) };
  for (const [type, typeChanges] of Object.entries(changes)) {
    if (typeChanges.length > 0) {
      result[type] = applyChanges(result[type], typeChanges);
    }
  }
  return result;
};

export default reduceRecords;

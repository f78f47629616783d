import { createSlice } from '@reduxjs/toolkit';

/**
 * @typedef {object} Upload
 * @property {string} id
 * @property {string} folderId
 * @property {string} name
 * @property {number} sizeBytes
 * @property {number} createdAt
 * @property {'queued'|'uploading'|'failed'} status
 * @property {number} progress From 0 to 1.
 * @property {string|null} errorCode
 */

const uploadsSlice = createSlice({
  name: 'uploads',
  /** @type {Object<string, Upload>} */
  initialState: {},
  reducers: {
    uploadsAdded: (state, { payload: uploads }) => {
      uploads.forEach(upload => {
        state[upload.id] = upload;
      });
    },
    uploadChanged: (state, { payload: { id, ...changes } }) => {
      if (state[id]) {
        Object.assign(state[id], changes);
      }
    },
    uploadRemoved: (state, { payload: id }) => {
      delete state[id];
    },
  },
});

export const { uploadChanged, uploadRemoved, uploadsAdded } =
  uploadsSlice.actions;

export default uploadsSlice.reducer;

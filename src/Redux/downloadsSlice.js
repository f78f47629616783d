import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_DOWNLOAD_SETTINGS } from '../Core/documents/downloadPlan';

const downloadsSlice = createSlice({
  name: 'downloads',
  initialState: {
    settings: DEFAULT_DOWNLOAD_SETTINGS,
    /** @type {Object<string, import('../Core/documents/downloadPlan').LocalCopy>} */
    copiesByFileId: {},
    /** @type {Object<string, { blobId: string, progress: number, errorCode: string|null }>} */
    transfersByFileId: {},
    /** The file that is being decrypted for the viewer. */
    openingFileId: null,
  },
  reducers: {
    downloadSettingsChanged: (state, { payload: changes }) => {
      Object.assign(state.settings, changes);
    },
    copiesStored: (state, { payload: copies }) => {
      copies.forEach(copy => {
        state.copiesByFileId[copy.fileId] = copy;
      });
    },
    copiesRemoved: (state, { payload: fileIds }) => {
      fileIds.forEach(fileId => delete state.copiesByFileId[fileId]);
    },
    downloadProgressed: (state, { payload: { fileId, blobId, progress } }) => {
      state.transfersByFileId[fileId] = { blobId, progress, errorCode: null };
    },
    downloadFailed: (state, { payload: { fileId, blobId, errorCode } }) => {
      state.transfersByFileId[fileId] = { blobId, progress: 0, errorCode };
    },
    openingFileChanged: (state, { payload: fileId }) => {
      state.openingFileId = fileId;
    },
    downloadEnded: (state, { payload: fileId }) => {
      delete state.transfersByFileId[fileId];
    },
  },
});

export const {
  copiesRemoved,
  copiesStored,
  downloadEnded,
  downloadFailed,
  downloadProgressed,
  downloadSettingsChanged,
  openingFileChanged,
} = downloadsSlice.actions;

export default downloadsSlice.reducer;

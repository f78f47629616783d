import { createSelector } from '@reduxjs/toolkit';
import { sumSizes } from '../Core/documents/downloadPlan';
import { buildFolderTree } from '../Core/documents/folderTree';
import { selectFiles, selectFolders, selectIsOnline } from './selectors';

export const selectFolderTree = createSelector(
  [selectFolders, selectFiles],
  buildFolderTree,
);

export const selectUploads = createSelector(
  [state => state.uploads],
  Object.values,
);

export const selectDownloadSettings = state => state.downloads.settings;

export const selectCopiesByFileId = state => state.downloads.copiesByFileId;

export const selectCopy = (state, fileId) =>
  selectCopiesByFileId(state)[fileId];

/** Returns the running or failed download of the file's current version, if any. */
export const selectTransfer = (state, file) => {
  const transfer = state.downloads.transfersByFileId[file.id];
  return transfer?.blobId === file.blobId ? transfer : undefined;
};

/**
 * Returns the state of the file's current version. An outdated copy may exist in
 * any state but `downloaded`.
 *
 * @returns {'downloaded'|'downloading'|'offline'|'failed'|'available'}
 */
export const selectDownloadState = (state, file) => {
  if (selectCopy(state, file.id)?.blobId === file.blobId) {
    return 'downloaded';
  }
  if (!selectIsOnline(state)) {
    return 'offline';
  }
  const transfer = selectTransfer(state, file);
  if (!transfer) {
    return 'available';
  }
  return transfer.errorCode ? 'failed' : 'downloading';
};

export const selectIsOpening = (state, fileId) =>
  state.downloads.openingFileId === fileId;

export const selectStorageUsage = createSelector(
  [selectCopiesByFileId],
  copiesByFileId => {
    const copies = Object.values(copiesByFileId);
    return { fileCount: copies.length, usedBytes: sumSizes(copies) };
  },
);

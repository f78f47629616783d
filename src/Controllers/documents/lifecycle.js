import { selectCopiesByFileId } from '../../Redux/documentSelectors';
import {
  copiesStored,
  downloadSettingsChanged,
} from '../../Redux/downloadsSlice';
import {
  selectFiles,
  selectRecordsById,
  selectSyncState,
} from '../../Redux/selectors';
import {
  deleteAllCopies,
  listCopies,
  listDocumentFiles,
  readDownloadSettings,
} from '../../Storage/documentStorage';
import { runAutomaticDownloads } from './automaticDownloads';
import { removeCopies } from './copies';
import { abortDownloads } from './downloads';

/** Creates the mutable transfer state of one session. */
export const createDocumentServices = () => ({
  uploadJobs: new Map(),
  uploadQueue: [],
  uploadWorkerCount: 0,
  downloadJobs: new Map(),
  downloadQueue: [],
  downloadRun: Promise.resolve(),
  /** Cancelled or corrupt blobs, which download again only on request. */
  suppressedBlobIds: new Set(),
});

/** Loads the download settings and the list of local copies. */
export const startDocuments =
  () =>
  async (dispatch, getState, { platform, services }) => {
    const settings = await readDownloadSettings(platform.preferences);
    dispatch(downloadSettingsChanged(settings));
    dispatch(copiesStored(await listCopies(services.database)));
  };

const removeOrphanedFiles =
  () =>
  async (dispatch, getState, { platform, services }) => {
    const documentFiles = await listDocumentFiles(
      platform.files,
      services.userDirectory,
    );
    const owners = [
      ...selectFiles(getState()),
      ...Object.values(selectCopiesByFileId(getState())),
    ];
    const ownedBlobIds = new Set(owners.map(owner => owner.blobId));
    for (const { blobId, path } of documentFiles) {
      if (!ownedBlobIds.has(blobId)) {
        await platform.files.remove(path);
      }
    }
  };

const removeRevokedDocuments =
  () =>
  async (dispatch, getState, { services }) => {
    const filesById = selectRecordsById(getState(), 'file');
    const isCurrent = file => filesById[file.id]?.blobId === file.blobId;
    const { documents } = services;
    documents.downloadQueue = documents.downloadQueue.filter(isCurrent);
    await dispatch(abortDownloads(job => !isCurrent(job.file)));
    const fileIds = Object.keys(selectCopiesByFileId(getState()));
    await dispatch(removeCopies(fileIds.filter(id => !filesById[id])));
    await dispatch(removeOrphanedFiles());
  };

/** Deletes the files that the user may no longer read, then downloads new ones. */
export const refreshDocuments = () => async (dispatch, getState) => {
  // Only a finished sync proves that an absent file is revoked.
  const { hasSynced, isSyncing, errorCode } = selectSyncState(getState());
  if (hasSynced && !isSyncing && !errorCode) {
    await dispatch(removeRevokedDocuments());
  }
  await dispatch(runAutomaticDownloads());
};

/** Stops every download and forgets the local copies. The caller deletes their files. */
export const clearDocuments =
  () =>
  async (dispatch, getState, { services }) => {
    await dispatch(abortDownloads(() => true));
    await deleteAllCopies(services.database);
  };

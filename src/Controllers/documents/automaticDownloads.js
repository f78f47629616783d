import { planDownloads } from '../../Core/documents/downloadPlan';
import {
  selectCopiesByFileId,
  selectCopy,
  selectDownloadSettings,
  selectTransfer,
} from '../../Redux/documentSelectors';
import {
  selectFiles,
  selectIsMetered,
  selectIsOnline,
  selectIsSessionExpired,
} from '../../Redux/selectors';
import { removeCopies } from './copies';
import { abortDownloads, downloadFile } from './downloads';

// After one of these, every other download would fail too.
const QUEUE_STOPPING_CODES = ['no_connection', 'storage_full'];

const selectIsDownloadAllowed = state =>
  selectIsOnline(state) &&
  !selectIsSessionExpired(state) &&
  (!selectIsMetered(state) ||
    selectDownloadSettings(state).isMobileDataAllowed);

const drainQueue =
  () =>
  async (dispatch, getState, { services }) => {
    const { documents, sessionSignal } = services;
    while (documents.downloadQueue.length > 0 && !sessionSignal.aborted) {
      const queue = documents.downloadQueue;
      const file = queue.shift();
      const isCurrent = selectCopy(getState(), file.id)?.blobId === file.blobId;
      if (!isCurrent && !documents.suppressedBlobIds.has(file.blobId)) {
        await dispatch(downloadFile(file, { isRequested: false }));
        const errorCode = selectTransfer(getState(), file)?.errorCode;
        if (QUEUE_STOPPING_CODES.includes(errorCode)) {
          queue.length = 0;
        }
      }
    }
  };

/**
 * Applies the storage cap and the network setting, then downloads the missing
 * files one at a time. Resolves when the queue is empty.
 */
export const runAutomaticDownloads =
  () =>
  async (dispatch, getState, { services }) => {
    const { documents } = services;
    const state = getState();
    const { evictedFileIds, pendingFiles } = planDownloads(
      selectFiles(state),
      selectCopiesByFileId(state),
      selectDownloadSettings(state).storageCapBytes,
    );
    const queue = selectIsDownloadAllowed(state) ? pendingFiles : [];
    const queuedBlobIds = new Set(queue.map(file => file.blobId));
    documents.downloadQueue = queue;
    await dispatch(
      abortDownloads(
        job => !job.isRequested && !queuedBlobIds.has(job.file.blobId),
      ),
    );
    await dispatch(removeCopies(evictedFileIds));

    const drain = () => dispatch(drainQueue());
    documents.downloadRun = documents.downloadRun.then(drain, drain);
    await documents.downloadRun;
  };

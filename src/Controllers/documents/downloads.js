import { isCancelled, throwIfAborted, toAppError } from '../../Core/errors';
import { selectTransfer } from '../../Redux/documentSelectors';
import {
  downloadEnded,
  downloadFailed,
  downloadProgressed,
} from '../../Redux/downloadsSlice';
import {
  deletePartialDocument,
  getDocumentPath,
} from '../../Storage/documentStorage';
import { downloadBlobToFile } from '../blobs';
import { storeCopy } from './copies';

const runDownload =
  job =>
  async (dispatch, getState, { platform, services }) => {
    const { documents, sessionSignal, userDirectory } = services;
    const { id: fileId, blobId, sizeBytes } = job.file;
    const { signal } = job.abortController;
    const reportProgress = progress =>
      dispatch(downloadProgressed({ fileId, blobId, progress }));
    reportProgress(0);
    try {
      await dispatch(
        downloadBlobToFile({
          blobId,
          sizeBytes,
          path: getDocumentPath(userDirectory, blobId),
          signal,
          onProgress: (doneBytes, totalBytes) =>
            reportProgress(doneBytes / Math.max(totalBytes, 1)),
        }),
      );
      throwIfAborted(signal, sessionSignal);
      await dispatch(storeCopy(job.file, { isPinned: job.isRequested }));
      dispatch(downloadEnded(fileId));
      return true;
    } catch (error) {
      const errorCode = toAppError(error).code;
      dispatch(
        isCancelled(error) || sessionSignal.aborted
          ? downloadEnded(fileId)
          : downloadFailed({ fileId, blobId, errorCode }),
      );
      if (errorCode === 'storage_full') {
        // A partial download must not take the space that drafts need.
        await deletePartialDocument(platform.files, userDirectory, blobId);
      }
      return false;
    } finally {
      documents.downloadJobs.delete(fileId);
    }
  };

/** Aborts the downloads that `predicate` selects, and resolves once they have stopped. */
export const abortDownloads =
  predicate =>
  async (dispatch, getState, { services }) => {
    const jobs = [...services.documents.downloadJobs.values()].filter(
      predicate,
    );
    jobs.forEach(job => job.abortController.abort());
    await Promise.all(jobs.map(job => job.result));
  };

/**
 * Downloads the current version of `file`, resuming a partial download or joining
 * a running one. A failure does not reject; see `selectTransfer`.
 *
 * @param {object} file
 * @param {{ isRequested?: boolean }} [options] False for an automatic download.
 * @returns {Function} A thunk that resolves to true if the version is now on the device.
 */
export const downloadFile =
  (file, { isRequested = true } = {}) =>
  async (dispatch, getState, { services }) => {
    const { downloadJobs, suppressedBlobIds } = services.documents;
    await dispatch(
      abortDownloads(
        job =>
          job.file.id === file.id &&
          (job.file.blobId !== file.blobId ||
            job.abortController.signal.aborted),
      ),
    );
    suppressedBlobIds.delete(file.blobId);
    let job = downloadJobs.get(file.id);
    if (!job) {
      job = { file, isRequested, abortController: new AbortController() };
      downloadJobs.set(file.id, job);
      job.result = dispatch(runDownload(job));
    }
    job.isRequested = job.isRequested || isRequested;
    const isDownloaded = await job.result;
    if (selectTransfer(getState(), file)?.errorCode === 'blob_corrupt') {
      suppressedBlobIds.add(file.blobId);
    }
    return isDownloaded;
  };

/** Stops a download. It does not restart by itself until the app does. */
export const cancelDownload =
  file =>
  (dispatch, getState, { services }) => {
    services.documents.suppressedBlobIds.add(file.blobId);
    return dispatch(abortDownloads(job => job.file.id === file.id));
  };

import { createId } from '../../Core/crypto';
import { isCancelled, toAppError } from '../../Core/errors';
import { selectFolderTree } from '../../Redux/documentSelectors';
import {
  uploadChanged,
  uploadRemoved,
  uploadsAdded,
} from '../../Redux/uploadsSlice';
import { sendFile } from './sendFile';

const MAX_PARALLEL_UPLOAD_COUNT = 3;
const QUEUED = { status: 'queued', progress: 0, errorCode: null };

const discardJob =
  job =>
  async (dispatch, getState, { services }) => {
    if (services.documents.uploadJobs.delete(job.id)) {
      dispatch(uploadRemoved(job.id));
      await job.pickedFile.dispose();
    }
  };

const runJob = job => async dispatch => {
  dispatch(uploadChanged({ id: job.id, status: 'uploading' }));
  try {
    await dispatch(sendFile(job));
  } catch (error) {
    if (!isCancelled(error)) {
      const errorCode = toAppError(error).code;
      dispatch(uploadChanged({ id: job.id, status: 'failed', errorCode }));
      return;
    }
  }
  await dispatch(discardJob(job));
};

const runWorker =
  () =>
  async (dispatch, getState, { services }) => {
    const { documents, sessionSignal } = services;
    documents.uploadWorkerCount += 1;
    try {
      while (documents.uploadQueue.length > 0 && !sessionSignal.aborted) {
        const job = documents.uploadQueue.shift();
        if (!job.abortController.signal.aborted) {
          await dispatch(runJob(job));
        }
      }
    } finally {
      documents.uploadWorkerCount -= 1;
    }
  };

const enqueueJobs =
  jobs =>
  async (dispatch, getState, { services }) => {
    const { documents } = services;
    jobs.forEach(job => documents.uploadQueue.push(job));
    const length = MAX_PARALLEL_UPLOAD_COUNT - documents.uploadWorkerCount;
    await Promise.all(Array.from({ length }, () => dispatch(runWorker())));
  };

const startUploads =
  (folderId, requests) =>
  (dispatch, getState, { platform, services }) => {
    const jobs = requests.map(({ pickedFile, replacedFile }) => ({
      id: createId(platform.crypto),
      fileId: replacedFile?.id ?? createId(platform.crypto),
      isReplacement: Boolean(replacedFile),
      folderId,
      pickedFile,
      blobId: null,
      encryptedName: null,
      abortController: new AbortController(),
    }));
    jobs.forEach(job => services.documents.uploadJobs.set(job.id, job));
    dispatch(
      uploadsAdded(
        jobs.map(({ id, pickedFile: { name, sizeBytes } }) => ({
          ...QUEUED,
          id,
          folderId,
          name,
          sizeBytes,
          createdAt: platform.clock.now(),
        })),
      ),
    );
    return dispatch(enqueueJobs(jobs));
  };

const normalizeName = name => name?.normalize('NFC').toLowerCase();

/**
 * Uploads picked files into a folder. A failure does not reject: the upload stays
 * in `selectUploads` as failed.
 *
 * @param {object} request
 * @param {string} request.folderId
 * @param {import('../../Platform/types').PickedFile[]} request.pickedFiles
 * @param {(names: string[]) => Promise<boolean>} request.confirmReplacement Decides
 *   whether files whose name exists in the folder become new versions or are skipped.
 */
export const uploadFiles =
  ({ folderId, pickedFiles, confirmReplacement }) =>
  async (dispatch, getState) => {
    const node = selectFolderTree(getState()).nodesById.get(folderId);
    const filesByName = new Map(
      node?.files.map(file => [normalizeName(file.name), file]),
    );
    const requests = pickedFiles.map(pickedFile => ({
      pickedFile,
      replacedFile: filesByName.get(normalizeName(pickedFile.name)),
    }));
    const conflicts = requests.filter(request => request.replacedFile);
    const names = conflicts.map(({ pickedFile }) => pickedFile.name);
    if (conflicts.length === 0 || (await confirmReplacement(names))) {
      return dispatch(startUploads(folderId, requests));
    }
    await Promise.all(conflicts.map(({ pickedFile }) => pickedFile.dispose()));
    const newFiles = requests.filter(request => !request.replacedFile);
    return dispatch(startUploads(folderId, newFiles));
  };

/** Uploads `pickedFile` as the next version of `file`, which takes its name. */
export const replaceFile = (file, pickedFile) =>
  startUploads(file.folderId, [{ pickedFile, replacedFile: file }]);

/** Queues a failed upload again. */
export const retryUpload =
  uploadId =>
  async (dispatch, getState, { services }) => {
    if (getState().uploads[uploadId]?.status === 'failed') {
      dispatch(uploadChanged({ id: uploadId, ...QUEUED }));
      await dispatch(
        enqueueJobs([services.documents.uploadJobs.get(uploadId)]),
      );
    }
  };

/** Stops a queued or running upload, or dismisses a failed one. */
export const cancelUpload =
  uploadId =>
  async (dispatch, getState, { services }) => {
    const job = services.documents.uploadJobs.get(uploadId);
    if (job) {
      job.abortController.abort();
      await dispatch(discardJob(job));
    }
  };

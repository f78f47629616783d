import { createId } from '../../Core/crypto';
import { AppError } from '../../Core/errors';
import { MAX_DOCUMENT_BYTES } from '../../Core/limits';
import { selectRecord } from '../../Redux/selectors';
import { uploadChanged } from '../../Redux/uploadsSlice';
import { uploadBlob } from '../blobs';
import { storeRecord } from '../records';
import { encryptFileName } from './files';

const MIME_PATTERN = /^[ -~]{1,255}$/;

// The blob id survives a failure after the upload, so that Retry repeats only
// the idempotent request that stores the entry.
const uploadContent =
  job =>
  async (dispatch, getState, { platform }) => {
    const blobId = createId(platform.crypto);
    await dispatch(
      uploadBlob({
        blobId,
        source: job.pickedFile,
        signal: job.abortController.signal,
        onProgress: (doneBytes, totalBytes) =>
          dispatch(
            uploadChanged({
              id: job.id,
              progress: doneBytes / Math.max(totalBytes, 1),
            }),
          ),
      }),
    );
    job.blobId = blobId;
  };

const storeEntry =
  (job, revision) =>
  async (dispatch, getState, { services }) => {
    const { fileId, folderId, blobId, pickedFile } = job;
    const { documents } = services.api;
    // The server recognises a repeated request by its identical envelope.
    job.encryptedName ??= await encryptFileName(
      services.cipher,
      fileId,
      pickedFile.name,
    );
    const content = {
      name: job.encryptedName,
      mime: MIME_PATTERN.test(pickedFile.mime ?? '')
        ? pickedFile.mime
        : 'application/octet-stream',
      sizeBytes: pickedFile.sizeBytes,
      blobId,
    };
    const options = { signal: job.abortController.signal };
    const stored = job.isReplacement
      ? await documents.replaceFileContent(
          fileId,
          { ...content, revision },
          options,
        )
      : await documents.createFile(
          { ...content, id: fileId, folderId },
          options,
        );
    await dispatch(storeRecord('file', stored));
  };

/** Uploads the blob of an upload job, then creates or replaces its file entry. */
export const sendFile = job => async (dispatch, getState) => {
  const { sizeBytes } = job.pickedFile;
  if (sizeBytes > MAX_DOCUMENT_BYTES) {
    throw new AppError('document_too_large', {
      message: `sizeBytes ${sizeBytes} exceeds ${MAX_DOCUMENT_BYTES}`,
    });
  }
  const file = selectRecord(getState(), 'file', job.fileId);
  if (job.isReplacement && !file) {
    throw new AppError('not_found', {
      message: `fileId ${job.fileId} no longer exists`,
    });
  }
  if (!job.blobId) {
    await dispatch(uploadContent(job));
  }
  if (file?.blobId !== job.blobId) {
    await dispatch(storeEntry(job, file?.revision));
  }
};

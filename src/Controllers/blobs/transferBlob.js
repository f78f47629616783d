import { downloadBlobPart, uploadBlobParts } from '../../API/blobAPI';
import {
  concatenateBytes,
  decryptBlobPart,
  encryptBlobPart,
  listBlobParts,
} from '../../Core/crypto';

/**
 * Encrypts and uploads `source` one segment at a time. Each call uses fresh
 * nonces, so a retry needs a new `blobId`.
 *
 * @param {object} options
 * @param {string} options.blobId
 * @param {{ sizeBytes: number, readBytes: Function }} options.source
 * @param {AbortSignal} [options.signal]
 * @param {(doneBytes: number, totalBytes: number) => void} [options.onProgress]
 */
export const uploadBlob =
  ({ blobId, source, signal, onProgress }) =>
  (dispatch, getState, { services: { api, cipher } }) =>
    uploadBlobParts(api, {
      blobId,
      sizeBytes: source.sizeBytes,
      readPart: part => encryptBlobPart(cipher, blobId, part, source),
      signal,
      onProgress,
    });

/**
 * Downloads a blob, and passes each verified segment's plaintext to `onSegment`.
 * `sizeBytes` is the size of the plaintext. Throws `blob_corrupt`.
 */
export const downloadBlob =
  ({ blobId, sizeBytes, onSegment, signal, onProgress }) =>
  async (dispatch, getState, { services: { api, cipher } }) => {
    for (const part of listBlobParts(sizeBytes)) {
      const bytes = await downloadBlobPart(api, blobId, part, signal);
      await onSegment(await decryptBlobPart(cipher, blobId, part, bytes));
      onProgress?.(part.plaintextOffset + part.plaintextLength, sizeBytes);
    }
  };

/** Resolves to the whole plaintext of a blob that fits in memory. */
export const downloadBlobBytes = options => async dispatch => {
  const segments = [];
  await dispatch(
    downloadBlob({ ...options, onSegment: segment => segments.push(segment) }),
  );
  return concatenateBytes(segments);
};

import { getEncryptedSize, listBlobParts } from '../Core/crypto';
import { AppError } from '../Core/errors';
import { createForeignResponseError } from './parseResponse';

const formatRange = part => `${part.offset}-${part.offset + part.length - 1}`;

// axios would send the whole backing buffer of a view.
const copyToArrayBuffer = bytes => new Uint8Array(bytes).buffer;

/** Uploads one part and resolves to the number of bytes that the server has. */
const uploadBlobPart = async (api, blobId, part, bytes, totalBytes, signal) => {
  try {
    const status = await api.blobs.uploadBlob(
      blobId,
      copyToArrayBuffer(bytes),
      {
        type: 'application/octet-stream',
        headers: {
          'Content-Range': `bytes ${formatRange(part)}/${totalBytes}`,
        },
        signal,
      },
    );
    if (status.id !== blobId || !(status.receivedBytes > part.offset)) {
      throw createForeignResponseError(`no status of blob ${blobId}`);
    }
    return status.receivedBytes;
  } catch (error) {
    if (
      error.code === 'blob_offset_mismatch' &&
      error.details.receivedBytes < part.offset
    ) {
      return error.details.receivedBytes;
    }
    throw error;
  }
};

/**
 * Uploads a blob part by part, and skips the parts that the server has.
 *
 * @param {object} api
 * @param {object} options
 * @param {string} options.blobId
 * @param {number} options.sizeBytes Of the plaintext.
 * @param {(part: object) => Promise<Uint8Array>} options.readPart Encrypted bytes.
 * @param {AbortSignal} [options.signal]
 * @param {(doneBytes: number, totalBytes: number) => void} [options.onProgress]
 */
export const uploadBlobParts = async (
  api,
  { blobId, sizeBytes, readPart, signal, onProgress },
) => {
  const parts = listBlobParts(sizeBytes);
  const totalBytes = getEncryptedSize(sizeBytes);
  let [part] = parts;
  while (part) {
    const receivedBytes = await uploadBlobPart(
      api,
      blobId,
      part,
      await readPart(part),
      totalBytes,
      signal,
    );
    part = parts.find(({ offset, length }) => offset + length > receivedBytes);
    onProgress?.(part?.plaintextOffset ?? sizeBytes, sizeBytes);
  }
};

/** Resolves to the encrypted bytes of one part, which are not yet verified. */
export const downloadBlobPart = async (api, blobId, part, signal) => {
  try {
    return await api.blobs.downloadBlob(encodeURIComponent(blobId), {
      format: 'arraybuffer',
      headers: { Range: `bytes=${formatRange(part)}` },
      responseBytes: part.length,
      signal,
    });
  } catch (error) {
    if (error.code === 'range_not_satisfiable') {
      throw new AppError('blob_corrupt', {
        message: `blob ${blobId} ends before offset ${part.offset}`,
      });
    }
    throw error;
  }
};

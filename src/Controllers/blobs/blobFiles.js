import { downloadBlobPart, uploadBlobParts } from '../../API/blobAPI';
import {
  decryptBlobPart,
  encryptBlobPart,
  getEncryptedSize,
  getPlaintextSize,
  listBlobParts,
} from '../../Core/crypto';
import { AppError, throwIfAborted } from '../../Core/errors';

// A blob file on the phone holds the same bytes as the blob on the server.

const readPlaintextSize = async (files, blobId, path) => {
  const encryptedBytes = await files.getSize(path);
  if (encryptedBytes === null) {
    throw new AppError('file_missing', {
      message: `file of blob ${blobId} does not exist`,
    });
  }
  const sizeBytes = getPlaintextSize(encryptedBytes);
  if (getEncryptedSize(sizeBytes) !== encryptedBytes) {
    throw new AppError('blob_corrupt', {
      message: `file of blob ${blobId} has the invalid size ${encryptedBytes}`,
    });
  }
  return sizeBytes;
};

/** Encrypts `source` into a new blob file at `path`. */
export const encryptBlobToFile =
  ({ blobId, source, path }) =>
  async (dispatch, getState, { platform: { files }, services }) => {
    const { cipher, sessionSignal } = services;
    try {
      for (const part of listBlobParts(source.sizeBytes)) {
        const bytes = await encryptBlobPart(cipher, blobId, part, source);
        throwIfAborted(sessionSignal);
        await files.appendBytes(path, bytes);
      }
    } catch (error) {
      await files.remove(path);
      throw error;
    }
  };

/** Passes the plaintext of each segment of a blob file to `onSegment`. */
export const decryptBlobFile =
  ({ blobId, path, onSegment, signal }) =>
  async (dispatch, getState, { platform: { files }, services }) => {
    const { cipher, sessionSignal } = services;
    const sizeBytes = await readPlaintextSize(files, blobId, path);
    for (const part of listBlobParts(sizeBytes)) {
      const bytes = await files.readBytes(path, part.offset, part.length);
      const plaintext = await decryptBlobPart(cipher, blobId, part, bytes);
      throwIfAborted(signal, sessionSignal);
      await onSegment(plaintext);
    }
  };

/** Uploads a blob file. Each part is verified, because a blob is immutable. */
export const uploadBlobFile =
  ({ blobId, path }) =>
  async (dispatch, getState, { platform: { files }, services }) => {
    const { api, cipher } = services;
    await uploadBlobParts(api, {
      blobId,
      sizeBytes: await readPlaintextSize(files, blobId, path),
      readPart: async part => {
        const bytes = await files.readBytes(path, part.offset, part.length);
        await decryptBlobPart(cipher, blobId, part, bytes);
        return bytes;
      },
    });
  };

/**
 * Downloads a blob to `path`, which appears only once it is whole and verified.
 * An interrupted download continues from `<path>.part`.
 */
export const downloadBlobToFile =
  ({ blobId, sizeBytes, path, signal, onProgress }) =>
  async (dispatch, getState, { platform: { files }, services }) => {
    const { api, cipher, sessionSignal } = services;
    const partialPath = `${path}.part`;
    const storedBytes = (await files.getSize(partialPath)) ?? 0;
    const missingParts = listBlobParts(sizeBytes).filter(
      part => part.offset + part.length > storedBytes,
    );
    for (const part of missingParts) {
      onProgress?.(part.plaintextOffset, sizeBytes);
      const bytes = await downloadBlobPart(api, blobId, part, signal);
      await decryptBlobPart(cipher, blobId, part, bytes);
      throwIfAborted(signal, sessionSignal);
      // A full disk or a kill can have left the start of this part behind.
      const presentBytes = Math.max(0, storedBytes - part.offset);
      await files.appendBytes(partialPath, bytes.subarray(presentBytes));
    }
    await files.move(partialPath, path);
    onProgress?.(sizeBytes, sizeBytes);
  };

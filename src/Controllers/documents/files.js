import { getRecordAssociatedData } from '../../Core/crypto';
import { getSafeFileName } from '../../Core/documents/fileNames';
import { downloadBlob } from '../blobs';
import { removeRecords, storeRecord } from '../records';

/** Resolves to the envelope of a file's name. */
export const encryptFileName = (cipher, fileId, name) =>
  cipher.encryptRecord(getRecordAssociatedData('file', fileId), name);

/**
 * Renames or moves `file`. Rejects if someone else has changed it meanwhile.
 *
 * @param {import('../../API/generated/data-contracts').FileEntry} file With its name decrypted.
 */
export const updateFile =
  (file, { name = file.name, folderId = file.folderId }) =>
  async (dispatch, getState, { services }) => {
    const stored = await services.api.documents.updateFile(file.id, {
      folderId,
      name: await encryptFileName(services.cipher, file.id, name),
      revision: file.revision,
    });
    return dispatch(storeRecord('file', stored));
  };

/** Deletes a file with its blob. */
export const deleteFile =
  fileId =>
  async (dispatch, getState, { services }) => {
    await services.api.documents.deleteFile(fileId);
    await dispatch(removeRecords('file', [fileId]));
  };

/** Decrypts `file` into a browser download, which starts only once every segment is verified. */
export const exportFile =
  (file, { signal, onProgress } = {}) =>
  async (dispatch, getState, { platform }) => {
    const writer = await platform.sharing.createFileWriter({
      name: getSafeFileName(file.name),
      mime: file.mime,
    });
    try {
      await dispatch(
        downloadBlob({
          blobId: file.blobId,
          sizeBytes: file.sizeBytes,
          onSegment: bytes => writer.write(bytes),
          signal,
          onProgress,
        }),
      );
    } catch (error) {
      await writer.abort();
      throw error;
    }
    await writer.finish();
  };

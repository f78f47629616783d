import { AppError, throwIfAborted, toAppError } from '../../Core/errors';
import { selectCopy } from '../../Redux/documentSelectors';
import { copiesStored, openingFileChanged } from '../../Redux/downloadsSlice';
import {
  getDocumentPath,
  getViewerDirectory,
  getViewerPath,
  pinCopy,
} from '../../Storage/documentStorage';
import { decryptBlobFile } from '../blobs';
import { loadCopyName, removeCopies } from './copies';

const DAMAGED_COPY_CODES = ['blob_corrupt', 'file_missing'];

const decryptCopy =
  (copy, viewerPath) =>
  async (dispatch, getState, { platform, services }) => {
    const { files } = platform;
    const { sessionSignal, userDirectory } = services;
    const viewerDirectory = getViewerDirectory(copy.fileId);
    await files.remove(viewerDirectory);
    try {
      await files.writeBytes(viewerPath, new Uint8Array(0));
      await dispatch(
        decryptBlobFile({
          blobId: copy.blobId,
          path: getDocumentPath(userDirectory, copy.blobId),
          onSegment: bytes => files.appendBytes(viewerPath, bytes),
        }),
      );
      throwIfAborted(sessionSignal);
    } catch (error) {
      await files.remove(viewerDirectory);
      throw toAppError(error);
    }
  };

/**
 * Decrypts the local copy of `file`, also an outdated one, and opens it in the
 * system viewer. A damaged copy is never opened: it is deleted, so that the file
 * can be downloaded again, and the thunk rejects with `copy_damaged`.
 */
export const openFile =
  file =>
  async (dispatch, getState, { platform, services }) => {
    const copy = selectCopy(getState(), file.id);
    if (!copy) {
      throw new AppError('file_missing', {
        message: `fileId ${file.id} has no local copy`,
      });
    }
    if (!copy.isPinned) {
      await pinCopy(services.database, copy.fileId);
      dispatch(copiesStored([{ ...copy, isPinned: true }]));
    }
    const name =
      copy.blobId === file.blobId
        ? file.name
        : await dispatch(loadCopyName(copy));
    const viewerPath = getViewerPath(file.id, name);
    dispatch(openingFileChanged(file.id));
    try {
      await dispatch(decryptCopy(copy, viewerPath));
    } catch (error) {
      // A new version may have replaced the copy while it was being read.
      const isStillStored =
        selectCopy(getState(), file.id)?.blobId === copy.blobId;
      if (isStillStored && DAMAGED_COPY_CODES.includes(error.code)) {
        await dispatch(removeCopies([file.id]));
        throw new AppError('copy_damaged', { cause: error });
      }
      throw error;
    } finally {
      dispatch(openingFileChanged(null));
    }
    await platform.viewer.openFile(viewerPath);
  };

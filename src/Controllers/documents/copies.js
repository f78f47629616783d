import { getRecordAssociatedData } from '../../Core/crypto';
import {
  selectCopiesByFileId,
  selectCopy,
} from '../../Redux/documentSelectors';
import { copiesRemoved, copiesStored } from '../../Redux/downloadsSlice';
import {
  deleteCopies,
  getDocumentPath,
  getViewerDirectory,
  readCopyName,
  saveCopy,
} from '../../Storage/documentStorage';

const getNameAssociatedData = blobId =>
  getRecordAssociatedData('documentCopy', blobId);

const deleteCopyFiles =
  copy =>
  async (dispatch, getState, { platform, services }) => {
    const { files } = platform;
    await files.remove(getDocumentPath(services.userDirectory, copy.blobId));
    await files.remove(getViewerDirectory(copy.fileId));
  };

/** Records the completed download of `file`, then deletes its previous version. */
export const storeCopy =
  (file, { isPinned }) =>
  async (dispatch, getState, { services }) => {
    const previousCopy = selectCopy(getState(), file.id);
    const copy = {
      fileId: file.id,
      blobId: file.blobId,
      sizeBytes: file.sizeBytes,
      isPinned: isPinned || Boolean(previousCopy?.isPinned),
    };
    const encryptedName = await services.localCipher.encryptRecord(
      getNameAssociatedData(file.blobId),
      file.name,
    );
    await saveCopy(services.database, copy, encryptedName);
    dispatch(copiesStored([copy]));
    if (previousCopy && previousCopy.blobId !== copy.blobId) {
      await dispatch(deleteCopyFiles(previousCopy));
    }
  };

/** Resolves to the name that the file had when `copy` was downloaded. */
export const loadCopyName =
  copy =>
  async (dispatch, getState, { services }) =>
    services.localCipher.decryptRecord(
      getNameAssociatedData(copy.blobId),
      await readCopyName(services.database, copy.fileId),
    );

/** Deletes the local copies of `fileIds`, with their plaintext in the cache. */
export const removeCopies =
  fileIds =>
  async (dispatch, getState, { services }) => {
    const copiesByFileId = selectCopiesByFileId(getState());
    const copies = fileIds.map(id => copiesByFileId[id]).filter(Boolean);
    if (copies.length === 0) {
      return;
    }
    // Files go first: on a full disk, deleting the rows needs the space they free.
    for (const copy of copies) {
      await dispatch(deleteCopyFiles(copy));
    }
    await deleteCopies(services.database, fileIds);
    dispatch(copiesRemoved(fileIds));
  };

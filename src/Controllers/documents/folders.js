import { createId, getRecordAssociatedData } from '../../Core/crypto';
import {
  listDescendants,
  listSubtreeFiles,
} from '../../Core/documents/folderTree';
import { selectFolderTree } from '../../Redux/documentSelectors';
import { removeRecords, storeRecord } from '../records';

const encryptName = (cipher, id, name) =>
  cipher.encryptRecord(getRecordAssociatedData('folder', id), name);

/** Creates a folder; a null `parentId` is the top level. Resolves to its record. */
export const createFolder =
  ({ parentId, name }) =>
  async (dispatch, getState, { platform, services }) => {
    const id = createId(platform.crypto);
    const stored = await services.api.documents.createFolder({
      id,
      parentId,
      name: await encryptName(services.cipher, id, name),
    });
    return dispatch(storeRecord('folder', stored));
  };

/**
 * Renames or moves `folder`. Rejects if someone else has changed it meanwhile.
 *
 * @param {import('../../API/generated/data-contracts').Folder} folder With its name decrypted.
 */
export const updateFolder =
  (folder, { name = folder.name, parentId = folder.parentId }) =>
  async (dispatch, getState, { services }) => {
    const stored = await services.api.documents.updateFolder(folder.id, {
      parentId,
      name: await encryptName(services.cipher, folder.id, name),
      revision: folder.revision,
    });
    return dispatch(storeRecord('folder', stored));
  };

/** Deletes a folder with its subfolders and files. */
export const deleteFolder =
  folderId =>
  async (dispatch, getState, { services }) => {
    const node = selectFolderTree(getState()).nodesById.get(folderId);
    await services.api.documents.deleteFolder(folderId);
    if (node) {
      const listIds = items => items.map(item => item.id);
      const folderIds = listIds([node, ...listDescendants(node)]);
      await dispatch(removeRecords('folder', folderIds));
      await dispatch(removeRecords('file', listIds(listSubtreeFiles(node))));
    }
  };

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import PromptDialog from '../../../Components/PromptDialog';
import {
  createFolder,
  deleteFolder,
  updateFolder,
} from '../../../Controllers/documents/folders';
import { MAX_NAME_LENGTH } from '../../../Core/documents/fileNames';
import { canMoveFolder } from '../../../Core/documents/folderTree';
import { MAX_FOLDER_DEPTH } from '../../../Core/limits';
import useAction from '../../../Hooks/useAction';
import useConfirm from '../../../Hooks/useConfirm';
import useRecordName from '../../../Hooks/useRecordName';
import useToast from '../../../Hooks/useToast';
import FolderMoveDialog from './View/FolderMoveDialog';

/** Returns the actions on a folder node, and the `dialog` that one of them has opened. */
const useFolderActions = ({ openedNode, openFolder }) => {
  const { t } = useTranslation('documents');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const getName = useRecordName();
  const { showToast } = useToast();
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);

  const promptForName = props =>
    setDialog(
      <PromptDialog
        label={t('folder.name')}
        maxLength={MAX_NAME_LENGTH}
        onClose={closeDialog}
        {...props}
      />,
    );

  const create = parent =>
    promptForName({
      title: t('folder.new'),
      message:
        parent.folder && t('folder.newIn', { name: getName(parent.folder) }),
      submitTitle: t('common:create'),
      onSubmit: async name => {
        const folder = await dispatch(
          createFolder({ parentId: parent.id, name }),
        );
        openFolder(folder.id);
      },
    });

  const rename = ({ folder }) =>
    promptForName({
      title: t('folder.rename'),
      initialValue: folder.name ?? '',
      onSubmit: name => dispatch(updateFolder(folder, { name })),
    });

  const move = node =>
    setDialog(
      <FolderMoveDialog
        name={getName(node.folder)}
        isDestination={target =>
          target.id !== node.parent.id &&
          canMoveFolder(node, target, MAX_FOLDER_DEPTH)
        }
        onMove={parentId => dispatch(updateFolder(node.folder, { parentId }))}
        onClose={closeDialog}
      />,
    );

  const confirmDeletion = ({ folder, fileCount, folderCount }) =>
    confirm({
      title: t('delete.title', { name: getName(folder) }),
      message: t(
        folderCount > 0 ? 'delete.subtreeMessage' : 'delete.folderMessage',
        {
          count: fileCount,
          files: t('fileCount', { count: fileCount }),
          folders: t('subfolderCount', { count: folderCount }),
        },
      ),
      confirmTitle: t('common:delete'),
      isDanger: true,
    });

  const deletion = useAction(
    async node => {
      if (await confirmDeletion(node)) {
        await dispatch(deleteFolder(node.id));
        showToast(t('delete.done', { name: getName(node.folder) }));
        if (node.id === openedNode.id) {
          openFolder(node.parent.id);
        }
      }
    },
    { isErrorToasted: true },
  );

  return { create, rename, move, remove: deletion.run, dialog };
};

export default useFolderActions;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import PromptDialog from '../../../Components/PromptDialog';
import { usePlatform } from '../../../Context/PlatformContext';
import {
  deleteFile,
  exportFile,
  updateFile,
} from '../../../Controllers/documents/files';
import { replaceFile } from '../../../Controllers/documents/uploads';
import {
  keepFileExtension,
  MAX_NAME_LENGTH,
} from '../../../Core/documents/fileNames';
import { isCancelled } from '../../../Core/errors';
import useConfirm from '../../../Hooks/useConfirm';
import useRecordName from '../../../Hooks/useRecordName';
import useToast from '../../../Hooks/useToast';
import FolderMoveDialog from './View/FolderMoveDialog';

/**
 * Returns the actions on a file, the `dialog` that one of them has opened, and
 * `downloads`: `{ progress, cancel }` by the id of each file being downloaded.
 */
const useFileActions = () => {
  const { t } = useTranslation('documents');
  const dispatch = useDispatch();
  const { pickers } = usePlatform();
  const confirm = useConfirm();
  const getName = useRecordName();
  const { showToast, showErrorToast } = useToast();
  const [dialog, setDialog] = useState(null);
  const [downloads, setDownloads] = useState({});
  const closeDialog = () => setDialog(null);

  const reportErrors = action => file =>
    action(file).catch(error => isCancelled(error) || showErrorToast(error));

  const download = async file => {
    const controller = new AbortController();
    const setDownload = value =>
      setDownloads(current => ({ ...current, [file.id]: value }));
    const onProgress = (doneBytes, totalBytes) =>
      setDownload({
        progress: doneBytes / Math.max(totalBytes, 1),
        cancel: () => controller.abort(),
      });
    onProgress(0, file.sizeBytes);
    try {
      await dispatch(
        exportFile(file, { signal: controller.signal, onProgress }),
      );
    } finally {
      setDownload(undefined);
    }
  };

  const replace = async file => {
    const [pickedFile] = await pickers.pickDocuments({ isMultiple: false });
    if (pickedFile) {
      await dispatch(replaceFile(file, pickedFile));
    }
  };

  const rename = file =>
    setDialog(
      <PromptDialog
        title={t('file.rename')}
        label={t('file.name')}
        initialValue={file.name ?? ''}
        maxLength={MAX_NAME_LENGTH}
        onSubmit={name =>
          dispatch(
            updateFile(file, {
              name: keepFileExtension(name, file.name ?? ''),
            }),
          )
        }
        onClose={closeDialog}
      />,
    );

  const move = file =>
    setDialog(
      <FolderMoveDialog
        name={file.name}
        isDestination={({ id }) => id !== null && id !== file.folderId}
        onMove={folderId => dispatch(updateFile(file, { folderId }))}
        onClose={closeDialog}
      />,
    );

  const remove = async file => {
    const name = getName(file);
    const isConfirmed = await confirm({
      title: t('delete.title', { name }),
      message: t('delete.fileMessage'),
      confirmTitle: t('common:delete'),
      isDanger: true,
    });
    if (isConfirmed) {
      await dispatch(deleteFile(file.id));
      showToast(t('delete.done', { name }));
    }
  };

  return {
    download: reportErrors(download),
    replace: reportErrors(replace),
    remove: reportErrors(remove),
    rename,
    move,
    dialog,
    downloads,
  };
};

export default useFileActions;

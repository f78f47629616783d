import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import DataTable from '../../../../Components/Portal/DataTable';
import { useIsNarrowWindow } from '../../../../Components/Portal/SidePanel';
import useErrorText from '../../../../Hooks/useErrorText';
import useFormatters from '../../../../Hooks/useFormatters';
import useRecordName from '../../../../Hooks/useRecordName';
import { AppError } from '../../../../Core/errors';
import { selectRecordsById } from '../../../../Redux/selectors';
import FileNameCell from '../Items/FileNameCell';
import FileStatusCell from '../Items/FileStatusCell';
import UploadStatusCell from '../Items/UploadStatusCell';
import useFileActions from '../useFileActions';

const PAGE_SIZE = 50;

const isUpload = row => 'status' in row;

/** Lists `uploads` above `files`. A row from another folder than `folderId` names its folder. */
const FileTable = ({ folderId, files, uploads, query }) => {
  const { t } = useTranslation('documents');
  const format = useFormatters();
  const getName = useRecordName();
  const getErrorText = useErrorText();
  const isNarrow = useIsNarrowWindow();
  const foldersById = useSelector(state => selectRecordsById(state, 'folder'));
  const fileActions = useFileActions();

  const formatSize = row => format.formatSize(row.sizeBytes);
  const formatUpdated = row =>
    isUpload(row)
      ? format.formatRecentDateTime(row.createdAt)
      : format.formatDate(row.updatedAt);

  const getDetail = row => {
    if (row.errorCode) {
      return getErrorText(new AppError(row.errorCode));
    }
    const folder = row.folderId !== folderId && foldersById[row.folderId];
    const parts = isNarrow ? [formatSize(row), formatUpdated(row)] : [];
    return [...parts, folder && getName(folder)].filter(Boolean).join(' · ');
  };

  const isDownloadable = row =>
    !isUpload(row) && !row.isUnreadable && !fileActions.downloads[row.id];

  const columns = [
    {
      key: 'name',
      title: t('common:name'),
      minWidth: 180,
      render: row => (
        <FileNameCell
          name={getName(row)}
          detail={getDetail(row)}
          isDetailAnError={Boolean(row.errorCode)}
          onPress={isDownloadable(row) && (() => fileActions.download(row))}
        />
      ),
    },
    !isNarrow && {
      key: 'size',
      title: t('columns.size'),
      width: 88,
      align: 'right',
      color: 'textSecondary',
      render: formatSize,
    },
    !isNarrow && {
      key: 'updated',
      title: t('columns.updated'),
      width: 120,
      color: 'textSecondary',
      render: formatUpdated,
    },
    {
      key: 'status',
      title: t('columns.status'),
      width: isNarrow ? 256 : 280,
      render: row =>
        isUpload(row) ? (
          <UploadStatusCell upload={row} />
        ) : (
          <FileStatusCell file={row} fileActions={fileActions} />
        ),
    },
  ].filter(Boolean);

  return (
    <>
      <DataTable
        isPlain
        label={t('files')}
        columns={columns}
        rows={[...uploads, ...files]}
        getRowTone={row => (row.status === 'failed' ? 'danger' : undefined)}
        pageSize={PAGE_SIZE}
        pageResetKey={query}
      />
      {fileActions.dialog}
    </>
  );
};

export default FileTable;

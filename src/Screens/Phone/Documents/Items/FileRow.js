import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import FileIcon from '../../../../Components/FileIcon';
import Icon from '../../../../Components/Icon';
import IconButton from '../../../../Components/IconButton';
import ListRow from '../../../../Components/Phone/ListRow';
import ProgressBar from '../../../../Components/ProgressBar';
import Text from '../../../../Components/Text';
import {
  cancelDownload,
  downloadFile,
} from '../../../../Controllers/documents/downloads';
import { AppError } from '../../../../Core/errors';
import useErrorText from '../../../../Hooks/useErrorText';
import useFormatters from '../../../../Hooks/useFormatters';
import useRecordName from '../../../../Hooks/useRecordName';
import {
  selectCopy,
  selectDownloadState,
  selectIsOpening,
  selectTransfer,
} from '../../../../Redux/documentSelectors';
import { selectRecord } from '../../../../Redux/selectors';
import { makeStyles, useTheme } from '../../../../Themes';

const STATE_ICONS = {
  downloaded: { name: 'check-circle', color: 'success' },
  offline: { name: 'cloud-off-outline', color: 'textSecondary' },
};
const STATE_BUTTONS = {
  available: {
    icon: 'tray-arrow-down',
    color: 'primary',
    labelKey: 'download.start',
    thunk: downloadFile,
  },
  failed: {
    icon: 'refresh',
    color: 'primary',
    labelKey: 'download.retry',
    thunk: downloadFile,
  },
  downloading: {
    icon: 'close-circle-outline',
    labelKey: 'download.cancel',
    thunk: cancelDownload,
  },
};

const FileRow = ({ file, position, isFolderShown, onOpen }) => {
  const { t } = useTranslation('documents');
  const dispatch = useDispatch();
  const format = useFormatters();
  const getName = useRecordName();
  const getErrorText = useErrorText();
  const { colors } = useTheme();
  const styles = useStyles();
  const downloadState = useSelector(state => selectDownloadState(state, file));
  const transfer = useSelector(state => selectTransfer(state, file));
  const copy = useSelector(state => selectCopy(state, file.id));
  const isOpening = useSelector(state => selectIsOpening(state, file.id));
  const folder = useSelector(
    state => isFolderShown && selectRecord(state, 'folder', file.folderId),
  );

  const name = getName(file);
  if (file.isUnreadable) {
    return (
      <ListRow
        position={position}
        icon="alert-outline"
        tone="danger"
        title={name}
      />
    );
  }

  const size = format.formatSize(file.sizeBytes);
  const isDownloading = downloadState === 'downloading';
  const details = isDownloading
    ? [
        t('download.progress', {
          done: format.formatSize(transfer.progress * file.sizeBytes),
          total: size,
        }),
        t('download.running'),
      ]
    : [size, format.formatDate(file.updatedAt), folder && getName(folder)];
  const button = STATE_BUTTONS[downloadState];

  const renderNotice = (text, color) => (
    <Text variant="captionStrong" color={color}>
      {text}
    </Text>
  );
  const indicator = isOpening ? (
    <ActivityIndicator
      color={colors.primary}
      aria-label={t('download.opening')}
    />
  ) : (
    !button && (
      <Icon
        {...STATE_ICONS[downloadState]}
        label={t(`download.states.${downloadState}`)}
      />
    )
  );

  return (
    <ListRow
      position={position}
      leading={<FileIcon name={name} />}
      title={name}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => onOpen(file)}
      trailing={
        indicator && (
          <View style={!button && styles.indicator}>{indicator}</View>
        )
      }
      action={
        button && (
          <IconButton
            icon={button.icon}
            color={button.color}
            label={t(button.labelKey, { name })}
            onPress={() => dispatch(button.thunk(file))}
          />
        )
      }
    >
      {isDownloading && (
        <ProgressBar
          value={transfer.progress}
          label={t('download.running')}
          style={styles.progress}
        />
      )}
      {copy &&
        downloadState !== 'downloaded' &&
        renderNotice(t('download.outdated'), 'warning')}
      {!copy &&
        downloadState === 'offline' &&
        renderNotice(t('download.availableOnline'), 'warning')}
      {downloadState === 'failed' && (
        <Text variant="caption" color="danger">
          {renderNotice(t('download.failed'), 'danger')}{' '}
          {getErrorText(new AppError(transfer.errorCode))}
        </Text>
      )}
    </ListRow>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  indicator: { marginRight: spacing.xs },
  progress: { marginVertical: spacing.xs },
}));

export default FileRow;

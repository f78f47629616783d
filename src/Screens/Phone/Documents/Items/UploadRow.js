import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import FileIcon from '../../../../Components/FileIcon';
import IconButton from '../../../../Components/IconButton';
import ListRow from '../../../../Components/Phone/ListRow';
import ProgressBar from '../../../../Components/ProgressBar';
import Text from '../../../../Components/Text';
import {
  cancelUpload,
  retryUpload,
} from '../../../../Controllers/documents/uploads';
import { AppError } from '../../../../Core/errors';
import useErrorText from '../../../../Hooks/useErrorText';
import useFormatters from '../../../../Hooks/useFormatters';
import { makeStyles } from '../../../../Themes';

const UploadRow = ({ upload, position }) => {
  const { t } = useTranslation('documents');
  const dispatch = useDispatch();
  const format = useFormatters();
  const getErrorText = useErrorText();
  const styles = useStyles();
  const { id, name, status, errorCode } = upload;
  const statusText = t(`upload.${status}`);

  return (
    <ListRow
      position={position}
      leading={<FileIcon name={name} />}
      title={name}
      subtitle={`${format.formatSize(upload.sizeBytes)} · ${statusText}`}
      action={
        <>
          {errorCode && errorCode !== 'document_too_large' && (
            <IconButton
              icon="refresh"
              color="primary"
              label={t('upload.retry', { name })}
              onPress={() => dispatch(retryUpload(id))}
            />
          )}
          <IconButton
            icon="close-circle-outline"
            label={t('upload.cancel', { name })}
            onPress={() => dispatch(cancelUpload(id))}
          />
        </>
      }
    >
      {errorCode ? (
        <Text role="alert" variant="caption" color="danger">
          {getErrorText(new AppError(errorCode))}
        </Text>
      ) : (
        <ProgressBar
          value={upload.progress}
          label={statusText}
          style={styles.progress}
        />
      )}
    </ListRow>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  progress: { marginTop: spacing.xs },
}));

export default UploadRow;

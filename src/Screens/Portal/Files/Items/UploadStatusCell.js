import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../../../Components/Button';
import Icon from '../../../../Components/Icon';
import IconButton from '../../../../Components/IconButton';
import Text from '../../../../Components/Text';
import {
  cancelUpload,
  retryUpload,
} from '../../../../Controllers/documents/uploads';
import { makeStyles } from '../../../../Themes';
import TransferProgress from './TransferProgress';

const UploadStatusCell = ({ upload }) => {
  const { t } = useTranslation('documents');
  const dispatch = useDispatch();
  const styles = useStyles();
  const cancelLabel = t('upload.cancel', { name: upload.name });
  const cancel = () => dispatch(cancelUpload(upload.id));

  if (upload.status !== 'failed') {
    return (
      <TransferProgress
        title={t(`upload.${upload.status}`)}
        progress={upload.progress}
        cancelLabel={cancelLabel}
        onCancel={cancel}
      />
    );
  }
  return (
    <View style={styles.cell}>
      <Icon name="alert-circle" size={18} color="danger" />
      <Text
        role="alert"
        variant="captionStrong"
        color="danger"
        style={styles.title}
      >
        {t('upload.failed')}
      </Text>
      {upload.errorCode !== 'document_too_large' && (
        <Button
          title={t('common:retry')}
          icon="refresh"
          variant="neutral"
          size="small"
          onPress={() => dispatch(retryUpload(upload.id))}
        />
      )}
      <IconButton
        icon="close"
        size="small"
        label={cancelLabel}
        onPress={cancel}
      />
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  cell: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  title: { flexGrow: 1 },
}));

export default UploadStatusCell;

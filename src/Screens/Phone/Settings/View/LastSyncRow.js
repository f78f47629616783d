import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../../Components/Button';
import ListRow from '../../../../Components/Phone/ListRow';
import Text from '../../../../Components/Text';
import useErrorText from '../../../../Hooks/useErrorText';
import useFormatters from '../../../../Hooks/useFormatters';
import { selectSyncState } from '../../../../Redux/selectors';
import useManualSync from '../../useManualSync';

const LastSyncRow = () => {
  const { t } = useTranslation('phoneSettings');
  const { formatRecentDateTime } = useFormatters();
  const getErrorText = useErrorText();
  const { lastSyncAt, isSyncing, errorCode } = useSelector(selectSyncState);
  const sync = useManualSync();

  return (
    <ListRow
      icon={errorCode ? 'cloud-alert-outline' : 'cloud-check-outline'}
      tone={errorCode ? 'warning' : 'primary'}
      title={t('lastSync')}
      subtitle={
        lastSyncAt ? formatRecentDateTime(lastSyncAt) : t('neverSynced')
      }
      action={
        <Button
          title={t('syncNow')}
          variant="text"
          isLoading={isSyncing}
          onPress={() => sync.run()}
        />
      }
    >
      {Boolean(errorCode) && (
        <Text variant="caption" color="warning">
          {getErrorText({ code: errorCode })}
        </Text>
      )}
    </ListRow>
  );
};

export default LastSyncRow;

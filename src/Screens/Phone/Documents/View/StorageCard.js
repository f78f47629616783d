import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Card from '../../../../Components/Card';
import ProgressBar from '../../../../Components/ProgressBar';
import Text from '../../../../Components/Text';
import useFormatters from '../../../../Hooks/useFormatters';
import { selectStorageUsage } from '../../../../Redux/documentSelectors';
import { selectFiles } from '../../../../Redux/selectors';
import { makeStyles } from '../../../../Themes';

const StorageCard = ({ storageCapBytes }) => {
  const { t } = useTranslation('documents');
  const format = useFormatters();
  const styles = useStyles();
  const { usedBytes, fileCount } = useSelector(selectStorageUsage);
  const totalCount = useSelector(selectFiles).length;
  const hasCap = storageCapBytes > 0;
  const usageText = t(hasCap ? 'settings.usageOfCap' : 'settings.usage', {
    used: format.formatSize(usedBytes),
    cap: format.formatSize(storageCapBytes),
  });

  return (
    <Card style={styles.card}>
      <Text variant="title">{usageText}</Text>
      {hasCap && (
        <ProgressBar
          value={Math.min(1, usedBytes / storageCapBytes)}
          tone={usedBytes > storageCapBytes ? 'warning' : 'primary'}
          label={usageText}
        />
      )}
      <Text variant="bodySmall" color="textSecondary">
        {t('settings.fileSummary', { fileCount, count: totalCount })}
      </Text>
    </Card>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
}));

export default StorageCard;

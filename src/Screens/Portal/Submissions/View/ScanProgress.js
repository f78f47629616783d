import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ProgressBar from '../../../../Components/ProgressBar';
import Text from '../../../../Components/Text';
import useFormatters from '../../../../Hooks/useFormatters';
import { makeStyles } from '../../../../Themes';

/** A progress bar with its counts; `progress` is null until they are known. */
const ScanProgress = ({ label, progress }) => {
  const { t } = useTranslation('submissions');
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const { stage = 'starting', doneCount = 0, totalCount = 0 } = progress ?? {};

  return (
    <View style={styles.progress}>
      <Text variant="bodySmall" color="textSecondary">
        {t(`progress.${stage}`, {
          done: formatNumber(doneCount),
          total: formatNumber(totalCount),
        })}
      </Text>
      <ProgressBar label={label} value={totalCount && doneCount / totalCount} />
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  progress: { gap: spacing.sm },
}));

export default ScanProgress;

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../../Themes';
import { contentColumn } from '../../Phone/contentColumn';
import ProgressBar from '../../ProgressBar';
import Text from '../../Text';

const FormProgress = ({ completedCount, totalCount, errorCount, status }) => {
  const { t } = useTranslation('fill');
  const styles = useStyles();

  return (
    <View style={styles.bar}>
      <View style={styles.content}>
        <View style={styles.row}>
          {errorCount > 0 ? (
            <Text variant="captionStrong" color="danger" style={styles.summary}>
              {t('progress.errors', { count: errorCount })}
            </Text>
          ) : (
            <Text
              variant="caption"
              color="textSecondary"
              style={styles.summary}
            >
              <Text variant="captionStrong">
                {t('progress.fraction', { completedCount, totalCount })}
              </Text>{' '}
              {t('progress.complete', { count: totalCount })}
            </Text>
          )}
          {status}
        </View>
        <ProgressBar
          label={t('progress.label')}
          value={totalCount === 0 ? 1 : completedCount / totalCount}
        />
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, sizes }) => ({
  bar: {
    backgroundColor: colors.card,
    borderBottomWidth: sizes.borderWidth,
    borderBottomColor: colors.border,
  },
  content: {
    ...contentColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1 },
}));

export default FormProgress;

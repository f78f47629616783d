import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../Themes';
import Card from './Card';
import Skeleton from './Skeleton';

const TITLE_WIDTHS = ['62%', '46%', '54%', '40%'];

/** A card of placeholder rows, announced as loading. `isPlain` leaves out the border. */
const SkeletonList = ({ rowCount = 4, isPlain, style }) => {
  const { t } = useTranslation('common');
  const styles = useStyles();

  return (
    <Card
      accessible
      role="progressbar"
      aria-label={t('loading')}
      isPadded={false}
      style={[isPlain && styles.plain, style]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, index > 0 && styles.dividedRow]}>
          <Skeleton width={40} height={40} />
          <View style={styles.lines}>
            <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
            <Skeleton width="28%" height={10} />
          </View>
        </View>
      ))}
    </Card>
  );
};

const useStyles = makeStyles(({ colors, spacing, sizes }) => ({
  plain: { borderWidth: 0, borderRadius: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  dividedRow: {
    borderTopWidth: sizes.borderWidth,
    borderTopColor: colors.border,
  },
  lines: { flex: 1, gap: spacing.sm },
}));

export default SkeletonList;

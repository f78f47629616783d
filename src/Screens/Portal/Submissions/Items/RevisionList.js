import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import LabelledBlock from '../../../../Components/Report/LabelledBlock';
import Text from '../../../../Components/Text';
import Touchable from '../../../../Components/Touchable';
import { getReportNumber } from '../../../../Core/export/reportNumber';
import useFormatters from '../../../../Hooks/useFormatters';
import { makeStyles } from '../../../../Themes';
import ReviewPill from './ReviewPill';

/** Links the submissions that share a root id, newest first. */
const RevisionList = ({ revisions, activeId, onOpen }) => {
  const { t } = useTranslation('submissions');
  const { formatRecentDateTime } = useFormatters();
  const styles = useStyles();

  return (
    <LabelledBlock label={t('detail.revisions')}>
      <View style={styles.list}>
        {revisions.map(revision => (
          <Touchable
            key={revision.id}
            aria-current={revision.id === activeId}
            onPress={() => onOpen(revision.id)}
            style={[styles.row, revision.id === activeId && styles.active]}
          >
            <View style={styles.texts}>
              <Text variant="label">
                {t(revision.revisesId ? 'correction' : 'detail.original')}
                {` · ${getReportNumber(revision.id)}`}
              </Text>
              <Text variant="caption" color="textSecondary">
                {`${revision.userName} · `}
                {formatRecentDateTime(revision.receivedAt)}
              </Text>
            </View>
            <View>
              <ReviewPill submission={revision} />
            </View>
          </Touchable>
        ))}
      </View>
    </LabelledBlock>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  list: {
    padding: spacing.xs,
    borderRadius: radii.card,
    borderWidth: sizes.borderWidth,
    borderColor: colors.border,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.input,
  },
  active: { backgroundColor: colors.inputFill },
  texts: { flex: 1 },
}));

export default RevisionList;

import { View } from 'react-native';
import { makeStyles } from '../../Themes';
import Icon from '../Icon';
import Text from '../Text';
import LabelledBlock from './LabelledBlock';

/** Names the original of a correction and lists what changed since. */
const CorrectionBlock = ({ block }) => {
  const styles = useStyles();
  const [, beforeLabel, afterLabel] = block.headers;

  return (
    <View style={styles.correction}>
      <View style={styles.heading}>
        <Icon name="file-compare" size={20} color="warning" />
        <Text variant="bodyStrong" color="warning" style={styles.title}>
          {block.label}
        </Text>
      </View>
      <Text variant="bodySmall">{block.text}</Text>
      {block.changes.length === 0 && (
        <Text variant="bodySmall">{block.emptyText}</Text>
      )}
      {block.changes.map(({ label, before, after }, index) => (
        <View key={index} style={styles.change}>
          <Text variant="label">{label}</Text>
          <View style={styles.values}>
            <LabelledBlock label={beforeLabel} style={styles.value}>
              <Text variant="bodySmall">{before}</Text>
            </LabelledBlock>
            <LabelledBlock label={afterLabel} style={styles.value}>
              <Text variant="bodySmall">{after}</Text>
            </LabelledBlock>
          </View>
        </View>
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii }) => ({
  correction: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.warningTint,
  },
  heading: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  change: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  values: { flexDirection: 'row', gap: spacing.lg },
  value: { flex: 1, gap: 0 },
}));

export default CorrectionBlock;

import { View } from 'react-native';
import { makeStyles } from '../Themes';
import Text from './Text';

/** A tinted heading band with a blue edge and an optional `detail` at the right. */
const SectionBand = ({ title, detail, headingLevel = 2, style }) => {
  const styles = useStyles();

  return (
    <View style={[styles.band, style]}>
      <View style={styles.edge} />
      <Text
        variant="label"
        color="primary"
        headingLevel={headingLevel}
        style={styles.title}
      >
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="primary">
          {detail}
        </Text>
      )}
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii }) => ({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.primaryTint,
    overflow: 'hidden',
  },
  edge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 4,
    backgroundColor: colors.primary,
  },
  title: { flex: 1 },
}));

export default SectionBand;

import { View } from 'react-native';
import { getToneColors, makeStyles, useTheme } from '../Themes';
import Icon from './Icon';
import Text from './Text';

/** A short state in a tinted pill that is as wide as its label. */
const StatusPill = ({ label, tone = 'neutral', icon, style }) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = getToneColors(colors, tone);

  return (
    <View style={styles.row}>
      <View style={[styles.pill, { backgroundColor: background }, style]}>
        {icon && <Icon name={icon} size={14} style={{ color: foreground }} />}
        <Text
          variant="captionSmallStrong"
          numberOfLines={1}
          style={[styles.label, { color: foreground }]}
        >
          {label}
        </Text>
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ spacing, radii, sizes }) => ({
  row: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.statusPillHeight,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
}));

export default StatusPill;

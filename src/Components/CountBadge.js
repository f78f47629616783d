import { View } from 'react-native';
import useFormatters from '../Hooks/useFormatters';
import { makeStyles, useTheme } from '../Themes';
import Text from './Text';

// Palette keys per variant.
const VARIANTS = {
  tint: { content: 'primary', fill: 'primaryTint' },
  card: { content: 'primary', fill: 'card' },
  danger: { content: 'onDanger', fill: 'danger' },
  inverse: { content: 'primary', fill: 'onPrimary' },
};

/** A number in a small round badge. */
const CountBadge = ({ count, variant = 'tint', style }) => {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const { content, fill } = VARIANTS[variant];

  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      <Text
        variant="captionSmallStrong"
        color={content}
        maxFontSizeMultiplier={1.5}
      >
        {formatNumber(count)}
      </Text>
    </View>
  );
};

const useStyles = makeStyles(({ radii }) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
  },
}));

export default CountBadge;

import { View } from 'react-native';
import { getToneColors, makeStyles, useTheme } from '../Themes';

/** Determinate progress; `value` runs from 0 to 1. */
const ProgressBar = ({ value, label, tone = 'primary', style }) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const percentage = Math.round(Math.min(Math.max(value || 0, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <View
        style={[
          styles.fill,
          {
            width: `${percentage}%`,
            backgroundColor: getToneColors(colors, tone).foreground,
          },
        ]}
      />
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  track: {
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.neutralTint,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: 3 },
}));

export default ProgressBar;

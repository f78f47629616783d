import { View } from 'react-native';
import { makeStyles } from '../Themes';
import ControlLabel from './ControlLabel';
import Touchable from './Touchable';

/** An on/off switch whose whole row is pressable. */
const Switch = ({
  label,
  isLabelHidden,
  description,
  isOn = false,
  onChange,
  isDisabled,
  style,
}) => {
  const styles = useStyles();

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={[styles.row, isDisabled && styles.disabled, style]}
    >
      {!isLabelHidden && (
        <ControlLabel label={label} description={description} />
      )}
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.controlHeight,
    borderRadius: radii.input,
  },
  disabled: { opacity: 0.5 },
  track: {
    width: 44,
    padding: 3,
    borderRadius: 13,
    backgroundColor: colors.borderStrong,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: 10,
    backgroundColor: colors.onHeader,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}));

export default Switch;

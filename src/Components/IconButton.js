import { makeStyles } from '../Themes';
import Icon from './Icon';
import Touchable from './Touchable';

const DEFAULT_COLORS = {
  plain: 'textSecondary',
  outline: 'text',
  tonal: 'primary',
};
const SMALL_HIT_SLOP = 4;

/** A button that shows only an icon; `label` is its accessible name. */
const IconButton = ({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = DEFAULT_COLORS[variant],
  size = 'regular',
  isDisabled = false,
  style,
  ...touchableProps
}) => {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={size === 'small' ? SMALL_HIT_SLOP : undefined}
      onPress={() => onPress()}
      hoverStyle={styles.hovered}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} size={size === 'small' ? 20 : 22} color={color} />
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors, radii, sizes }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  regular: { width: sizes.controlHeight, height: sizes.controlHeight },
  small: { width: sizes.smallControlHeight, height: sizes.smallControlHeight },
  outline: {
    backgroundColor: colors.card,
    borderWidth: sizes.borderWidth,
    borderColor: colors.border,
  },
  tonal: { backgroundColor: colors.primaryTint },
  // Translucent, so that it shows on cards and on the header alike.
  hovered: { backgroundColor: `${colors.borderStrong}29` },
  disabled: { opacity: 0.4 },
}));

export default IconButton;

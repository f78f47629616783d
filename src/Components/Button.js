import { ActivityIndicator } from 'react-native';
import { makeStyles, useTheme } from '../Themes';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

// Palette keys per variant.
const VARIANTS = {
  primary: { content: 'onPrimary', fill: 'primary' },
  outline: {
    content: 'primary',
    fill: 'card',
    border: 'primary',
    hover: 'primaryTint',
  },
  neutral: {
    content: 'text',
    fill: 'card',
    border: 'border',
    hover: 'neutralTint',
  },
  tonal: { content: 'primary', fill: 'primaryTint' },
  text: { content: 'primary', hover: 'primaryTint' },
  danger: { content: 'onDanger', fill: 'danger' },
  dangerOutline: {
    content: 'danger',
    fill: 'card',
    border: 'border',
    hover: 'dangerTint',
  },
  dangerText: { content: 'danger', hover: 'dangerTint' },
};
const SMALL_HIT_SLOP = 4;

/** A labelled button. While `isLoading` it ignores presses but keeps the keyboard focus. */
const Button = ({
  title,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  trailingIcon,
  isLoading = false,
  isDisabled = false,
  label,
  style,
  ...touchableProps
}) => {
  const { colors, density } = useTheme();
  const styles = useStyles();
  const { content, fill, border, hover } = VARIANTS[variant];
  const isLarge =
    size === 'large' || (size === 'regular' && density === 'touch');
  const iconSize = isLarge ? 20 : 18;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      hitSlop={size === 'small' ? SMALL_HIT_SLOP : undefined}
      onPress={isLoading ? undefined : () => onPress()}
      hoverStyle={hover && { backgroundColor: colors[hover] }}
      style={[
        styles.button,
        styles[size],
        !fill && styles.unfilled,
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border] },
        isDisabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          size={iconSize}
          color={colors[content]}
        />
      )}
      {!isLoading && icon && (
        <Icon name={icon} size={iconSize} color={content} />
      )}
      <Text
        variant={isLarge ? 'bodyLargeStrong' : 'label'}
        color={content}
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
      {trailingIcon && (
        <Icon name={trailingIcon} size={iconSize} color={content} />
      )}
    </Touchable>
  );
};

const useStyles = makeStyles(({ spacing, radii, sizes }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: sizes.borderWidth,
    borderColor: 'transparent',
  },
  small: {
    minHeight: sizes.smallControlHeight,
    paddingHorizontal: spacing.md,
    gap: 6,
  },
  regular: { minHeight: sizes.controlHeight },
  large: { minHeight: sizes.minTouchTarget },
  unfilled: { paddingHorizontal: spacing.sm },
  disabled: { opacity: 0.45 },
  title: { flexShrink: 1 },
}));

export default Button;

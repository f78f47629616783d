import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from '../Themes';

/**
 * A Material Design icon, hidden from screen readers unless it has a `label`.
 * Write `name` as a whole string literal: the portal build subsets the font by
 * scanning the source for icon names.
 */
const Icon = ({ name, size = 24, color = 'textSecondary', label, style }) => {
  const { colors } = useTheme();
  const accessibilityProps = label
    ? { role: 'img', 'aria-label': label }
    : { 'aria-hidden': true };

  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      style={[{ width: size, height: size, lineHeight: size }, style]}
      {...accessibilityProps}
    />
  );
};

export default Icon;

import { Pressable } from 'react-native';
import { makeStyles } from '../Themes';

// react-native-web presses these roles on Enter only; users expect Space too.
const SPACE_KEY_ROLES = [
  'checkbox',
  'combobox',
  'menuitem',
  'option',
  'radio',
  'switch',
  'tab',
];

/** A Pressable with a role and visible feedback. `hoverStyle` also applies while pressed. */
const Touchable = ({
  role = 'button',
  style,
  hoverStyle,
  onKeyDown,
  ...pressableProps
}) => {
  const styles = useStyles();

  const handleKeyDown = event => {
    onKeyDown?.(event);
    if (
      event.key === ' ' &&
      SPACE_KEY_ROLES.includes(role) &&
      !pressableProps.disabled
    ) {
      event.preventDefault();
      pressableProps.onPress?.(event);
    }
  };

  return (
    <Pressable
      role={role}
      onKeyDown={handleKeyDown}
      style={state => [
        typeof style === 'function' ? style(state) : style,
        (state.hovered || state.pressed) && (hoverStyle ?? styles.hovered),
        state.pressed && styles.pressed,
      ]}
      {...pressableProps}
    />
  );
};

const useStyles = makeStyles(() => ({
  hovered: { opacity: 0.94 },
  pressed: { opacity: 0.7 },
}));

export default Touchable;

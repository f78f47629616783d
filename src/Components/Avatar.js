import { View } from 'react-native';
import { getInitials } from '../Core/format';
import { getToneColors, makeStyles, useTheme } from '../Themes';
import Text from './Text';

const AUTO_TONES = ['primary', 'success', 'warning'];

const getToneForName = name => {
  const checksum = Array.from(name).reduce(
    (sum, character) => (sum * 31 + character.codePointAt(0)) % 1009,
    0,
  );
  return AUTO_TONES[checksum % AUTO_TONES.length];
};

/** A person's initials in a circle. It is decorative: show the name beside it. */
const Avatar = ({
  name,
  size = 40,
  tone = 'primary',
  variant = 'tint',
  style,
}) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = {
    tint: getToneColors(
      colors,
      tone === 'auto' ? getToneForName(name ?? '') : tone,
    ),
    solid: { foreground: colors.onPrimary, background: colors.primary },
    inverse: { foreground: colors.header, background: colors.onHeader },
  }[variant];
  const fontSize = Math.max(11, Math.round(size * 0.36));

  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: background,
        },
        style,
      ]}
    >
      <Text
        variant="label"
        allowFontScaling={false}
        style={{ color: foreground, fontSize, lineHeight: fontSize + 4 }}
      >
        {getInitials(name ?? '')}
      </Text>
    </View>
  );
};

const useStyles = makeStyles(() => ({
  circle: { alignItems: 'center', justifyContent: 'center' },
}));

export default Avatar;

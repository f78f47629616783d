import { View } from 'react-native';
import { getToneColors, makeStyles, useTheme } from '../Themes';
import Icon from './Icon';

/** An icon on a tinted circle or rounded square. */
const IconCircle = ({
  icon,
  tone = 'primary',
  size = 40,
  isSquare,
  isSolid,
  style,
}) => {
  const { colors, radii } = useTheme();
  const styles = useStyles();
  const { foreground, background } = getToneColors(colors, tone);
  const shape = {
    width: size,
    height: size,
    borderRadius: isSquare ? radii.input : size / 2,
    backgroundColor: isSolid ? foreground : background,
  };

  return (
    <View style={[styles.circle, shape, style]}>
      <Icon
        name={icon}
        size={Math.round(size * 0.55)}
        style={{ color: isSolid ? colors.onPrimary : foreground }}
      />
    </View>
  );
};

const useStyles = makeStyles(() => ({
  circle: { alignItems: 'center', justifyContent: 'center' },
}));

export default IconCircle;

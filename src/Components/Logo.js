import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../Themes';

const SEAL_PATH =
  'M34.54 27.25A3.3 3.3 0 0 1 39.22 29.19A3.3 3.3 0 0 1 42.81 32.78A3.3 3.3 0 0 1 44.75 37.46A3.3 3.3 0 0 1 44.75 42.54A3.3 3.3 0 0 1 42.81 47.22A3.3 3.3 0 0 1 39.22 50.81A3.3 3.3 0 0 1 34.54 52.75A3.3 3.3 0 0 1 29.46 52.75A3.3 3.3 0 0 1 24.78 50.81A3.3 3.3 0 0 1 21.19 47.22A3.3 3.3 0 0 1 19.25 42.54A3.3 3.3 0 0 1 19.25 37.46A3.3 3.3 0 0 1 21.19 32.78A3.3 3.3 0 0 1 24.78 29.19A3.3 3.3 0 0 1 29.46 27.25A3.3 3.3 0 0 1 34.54 27.25Z';

/** The Sealsheet mark; `isInverse` draws it for the blue header colour. */
const Logo = ({ size = 32, isInverse, style }) => {
  const { colors } = useTheme();
  const sheetColor = isInverse ? colors.onHeader : colors.primary;
  const sealColor = isInverse ? colors.header : colors.onPrimary;

  return (
    <View aria-hidden style={style}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path
          d="M16 2h23l17 17v35a8 8 0 0 1-8 8H16a8 8 0 0 1-8-8V10a8 8 0 0 1 8-8z"
          fill={sheetColor}
        />
        <Path d="M39 2l17 17H44a5 5 0 0 1-5-5z" fill={colors.primaryMuted} />
        <Path
          d="M18 12h13M18 19h9"
          stroke={sealColor}
          strokeWidth={3.2}
          strokeLinecap="round"
        />
        <Path d={SEAL_PATH} fill={sealColor} />
        <Circle cx={32} cy={37.4} r={3.9} fill={sheetColor} />
        <Path d="M30.4 39h3.2l1.4 7.6h-6z" fill={sheetColor} />
      </Svg>
    </View>
  );
};

export default Logo;

import { View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import { getToneColors, makeStyles, useTheme } from '../Themes';
import IconCircle from './IconCircle';

const LINE_WIDTHS = [48, 36, 42];

/** A drawn checklist with `icon` as its badge, for empty and error states. */
const SheetIllustration = ({ icon, tone, size }) => {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 176 176">
        <Circle
          cx={88}
          cy={88}
          r={87}
          fill={getToneColors(colors, tone).background}
          stroke={colors.border}
        />
        <Rect
          x={40}
          y={30}
          width={96}
          height={116}
          rx={12}
          fill={colors.card}
          stroke={colors.border}
        />
        <Rect
          x={54}
          y={44}
          width={44}
          height={8}
          rx={4}
          fill={colors.skeleton}
        />
        {LINE_WIDTHS.map((width, index) => (
          <G key={width} transform={`translate(0 ${index * 24})`}>
            <Rect
              x={55}
              y={65}
              width={10}
              height={10}
              rx={2}
              fill="none"
              stroke={colors.primaryMuted}
              strokeWidth={2}
            />
            <Rect
              x={74}
              y={67}
              width={width}
              height={6}
              rx={3}
              fill={colors.skeleton}
            />
          </G>
        ))}
      </Svg>
      <IconCircle
        isSolid
        icon={icon}
        tone={tone}
        size={Math.round(size * 0.28)}
        style={styles.badge}
      />
    </View>
  );
};

const useStyles = makeStyles(() => ({
  badge: { position: 'absolute', right: '9%', bottom: '9%' },
}));

export default SheetIllustration;

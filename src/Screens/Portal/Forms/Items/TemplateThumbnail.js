import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import Icon from '../../../../Components/Icon';
import { getToneColors, makeStyles, useTheme } from '../../../../Themes';

const SHEET_WIDTH = 196;
const SHEET_HEIGHT = 180;
const FIRST_BLOCK_TOP = 40;
const BLOCK_GAP = 10;
const THIRDS = [0, 59, 118];

const TONES_BY_CATEGORY = {
  service: 'primary',
  safety: 'success',
  timeAndDelivery: 'warning',
};

// Each block is drawn 172 wide from its own origin.
const BLOCKS = {
  inputs: {
    height: 22,
    draw: ({ line, fill }) =>
      [0, 89].map(x => (
        <G key={x}>
          <Rect x={x} width={48} height={4} rx={2} fill={line} />
          <Rect x={x} y={8} width={83} height={14} rx={4} fill={fill} />
        </G>
      )),
  },
  choice: {
    height: 14,
    draw: ({ accent, fill }) =>
      THIRDS.map(x => (
        <Rect
          key={x}
          x={x}
          width={54}
          height={14}
          rx={4}
          fill={x === 0 ? accent : fill}
        />
      )),
  },
  table: {
    height: 54,
    draw: ({ accent, tint, line }) => (
      <>
        <Rect width={172} height={14} rx={4} fill={tint} />
        <Rect width={172} height={54} rx={4} fill="none" stroke={line} />
        <Path d="M0 14h172M0 27h172M0 40h172" stroke={line} />
        {[7, 21, 34, 47].map(y => (
          <Path
            key={y}
            d={`M8 ${y}h72m12 0h22m12 0h34`}
            stroke={y === 7 ? accent : line}
            strokeWidth={3}
            strokeLinecap="round"
          />
        ))}
      </>
    ),
  },
  checks: {
    height: 46,
    draw: ({ accent, line, paper }) =>
      [120, 96, 108].map((width, index) => (
        <G key={width} transform={`translate(0 ${index * 17})`}>
          <Rect
            x={1}
            width={11}
            height={11}
            rx={2}
            fill={index < 2 ? accent : 'none'}
            stroke={accent}
          />
          <Path
            d="M3.500 5.500l2 2.500l4 -5"
            stroke={paper}
            strokeWidth={1.5}
            fill="none"
          />
          <Rect x={19} y={4} width={width} height={4} rx={2} fill={line} />
        </G>
      )),
  },
  photos: {
    height: 40,
    draw: ({ accent, tint }) =>
      THIRDS.map((x, index) => (
        <G key={x} transform={`translate(${x} 0)`}>
          <Rect width={54} height={40} rx={4} fill={tint} />
          <Circle
            cx={40 - index * 12}
            cy={10}
            r={4}
            fill={accent}
            opacity={0.4}
          />
          <Path d="M6 34l13 -16l9 11l7 -7l13 12z" fill={accent} opacity={0.7} />
        </G>
      )),
  },
  signature: {
    height: 28,
    draw: ({ fill, ink }) => (
      <>
        <Rect width={172} height={28} rx={4} fill={fill} />
        <Path
          d="M50 21l8 -15l1 13l8 -12l-1 13c6 0 8 -8 11 -7s-2 7 2 7s5 -6 8 -6s-1 6 3 5s5 -5 8 -5s0 5 4 4s10 -3 18 -8M74 24q24 -3 44 -2"
          stroke={ink}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        />
      </>
    ),
  },
};

const BLOCK_NAMES_BY_TEMPLATE = {
  serviceReport: ['inputs', 'table', 'signature'],
  repairOrder: ['inputs', 'choice', 'photos', 'inputs'],
  safetyInspection: ['checks', 'choice', 'photos'],
  handoverRecord: ['inputs', 'checks', 'signature'],
  timeSheet: ['inputs', 'table', 'choice'],
  deliveryNote: ['table', 'inputs', 'signature'],
  incidentReport: ['inputs', 'photos', 'choice', 'inputs'],
};

const getBlockTop = (blocks, index) =>
  blocks
    .slice(0, index)
    .reduce((top, { height }) => top + height + BLOCK_GAP, FIRST_BLOCK_TOP);

/** A decorative drawing of a template's layout. */
const TemplateThumbnail = ({ template }) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = getToneColors(
    colors,
    TONES_BY_CATEGORY[template.category],
  );
  const blocks = BLOCK_NAMES_BY_TEMPLATE[template.key].map(
    name => BLOCKS[name],
  );
  const palette = {
    accent: foreground,
    tint: background,
    line: colors.skeleton,
    fill: colors.inputFill,
    paper: colors.card,
    ink: colors.text,
  };

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: background }]}>
      <View style={styles.sheet}>
        <Svg width={SHEET_WIDTH} height={SHEET_HEIGHT}>
          <Rect x={32} y={17} width={84} height={6} rx={3} fill={foreground} />
          {blocks.map((block, index) => (
            <G
              key={index}
              transform={`translate(12 ${getBlockTop(blocks, index)})`}
            >
              {block.draw(palette)}
            </G>
          ))}
        </Svg>
        <Icon
          name={template.icon}
          size={16}
          style={[styles.icon, { color: foreground }]}
        />
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  frame: {
    alignItems: 'center',
    paddingTop: spacing.xl,
    borderBottomWidth: sizes.borderWidth,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  sheet: {
    borderTopLeftRadius: radii.input,
    borderTopRightRadius: radii.input,
    backgroundColor: colors.card,
    boxShadow: '0 1px 6px rgba(18, 24, 32, 0.12)',
  },
  icon: { position: 'absolute', top: spacing.md, left: spacing.md },
}));

export default TemplateThumbnail;

import { View } from 'react-native';
import Text from '../../../../Components/Text';
import useFormatters from '../../../../Hooks/useFormatters';
import { makeStyles } from '../../../../Themes';

const PLOT_HEIGHT = 160;
const INTERVAL_COUNT = 4;
const AXIS_WIDTH = 36;
const LABEL_HEIGHT = 16;

/** Returns the smallest round grid interval whose lines cover `maxValue`. */
const getGridInterval = maxValue => {
  const minInterval = Math.max(maxValue / INTERVAL_COUNT, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minInterval));
  const factor = [1, 2, 3, 5, 10].find(each => each * magnitude >= minInterval);
  return factor * magnitude;
};

/**
 * A bar chart. Each of `bars` is `{ key, value, label, description, isPartial }`;
 * screen readers get the descriptions.
 */
const BarChart = ({ label, bars }) => {
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const interval = getGridInterval(Math.max(0, ...bars.map(bar => bar.value)));
  const getHeight = value => (value / interval / INTERVAL_COUNT) * PLOT_HEIGHT;

  return (
    <View
      role="img"
      aria-label={[label, ...bars.map(bar => bar.description)].join('; ')}
    >
      <View style={styles.plot}>
        {Array.from({ length: INTERVAL_COUNT + 1 }, (_, index) => (
          <View
            key={index}
            style={[styles.gridRow, { bottom: getHeight(index * interval) }]}
          >
            <Text
              variant="captionSmall"
              color="textSecondary"
              align="right"
              style={styles.axisLabel}
            >
              {formatNumber(index * interval)}
            </Text>
            <View style={styles.gridLine} />
          </View>
        ))}
        {bars.map(({ key, value, isPartial }) => (
          <View key={key} style={styles.column}>
            {value > 0 && (
              <Text variant="captionSmallStrong" style={styles.value}>
                {formatNumber(value)}
              </Text>
            )}
            <View
              style={[
                styles.bar,
                isPartial && styles.partialBar,
                { height: getHeight(value) },
              ]}
            />
          </View>
        ))}
      </View>
      <View style={styles.labels}>
        {bars.map(bar => (
          <View key={bar.key} style={styles.column}>
            <Text
              variant={bar.isPartial ? 'captionSmallStrong' : 'captionSmall'}
              color={bar.isPartial ? 'text' : 'textSecondary'}
              align="center"
              style={styles.label}
            >
              {bar.label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, sizes }) => ({
  plot: {
    flexDirection: 'row',
    height: PLOT_HEIGHT + LABEL_HEIGHT + spacing.sm,
    paddingLeft: AXIS_WIDTH,
  },
  gridRow: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: sizes.borderWidth,
    flexDirection: 'row',
    alignItems: 'center',
  },
  axisLabel: { minWidth: AXIS_WIDTH, paddingRight: spacing.sm },
  gridLine: {
    flex: 1,
    height: sizes.borderWidth,
    backgroundColor: colors.neutralTint,
  },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  value: { marginBottom: 2, backgroundColor: colors.card },
  bar: {
    width: '60%',
    maxWidth: 40,
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
  partialBar: { backgroundColor: colors.primaryMuted },
  labels: {
    flexDirection: 'row',
    paddingLeft: AXIS_WIDTH,
    paddingTop: spacing.sm,
  },
  label: { width: 56 },
}));

export default BarChart;

import { ScrollView } from 'react-native';
import { makeStyles, useTheme } from '../Themes';
import CountBadge from './CountBadge';
import Text from './Text';
import Touchable from './Touchable';

/** A single choice among `options` ({ value, label, count? }) as a scrolling row of chips. */
const FilterChips = ({
  label,
  options,
  value,
  onChange,
  style,
  contentStyle,
}) => {
  const { sizes } = useTheme();
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, style]}
      contentContainerStyle={[styles.row, contentStyle]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            hitSlop={sizes.chipHitSlop}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <Text
              variant="label"
              color={isSelected ? 'onPrimary' : 'text'}
              numberOfLines={1}
              style={styles.label}
            >
              {option.label}
            </Text>
            {option.count !== undefined && (
              <CountBadge
                count={option.count}
                variant={isSelected ? 'inverse' : 'tint'}
                style={styles.count}
              />
            )}
          </Touchable>
        );
      })}
    </ScrollView>
  );
};

const useStyles = makeStyles(({ colors, spacing, sizes, density }) => ({
  scroller: { flexGrow: 0, flexShrink: 0, maxWidth: '100%' },
  row: {
    gap: spacing.sm,
    paddingVertical: density === 'touch' ? sizes.chipHitSlop : 0,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.chipHeight,
    minWidth: sizes.minTouchTarget,
    paddingHorizontal: 14,
    borderRadius: sizes.chipHeight,
    borderWidth: sizes.borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
    outlineOffset: -2,
  },
  selectedChip: {
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  },
  label: { maxWidth: 240 },
  count: { marginRight: -6 },
}));

export default FilterChips;

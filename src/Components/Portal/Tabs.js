import { useRef } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../Themes';
import CountBadge from '../CountBadge';
import Text from '../Text';
import Touchable from '../Touchable';

const ARROW_OFFSETS = { ArrowLeft: -1, ArrowRight: 1 };

/** Underlined `tabs` ({ value, label, count? }); the arrow keys move between them. */
const Tabs = ({ label, tabs, value, onChange, trailing, style }) => {
  const styles = useStyles();
  const tabRefs = useRef([]);

  const handleKeyDown = (event, index) => {
    const offset = ARROW_OFFSETS[event.key];
    if (offset) {
      const nextIndex = (index + offset + tabs.length) % tabs.length;
      tabRefs.current[nextIndex].focus();
      onChange(tabs[nextIndex].value);
    }
  };

  return (
    <View style={[styles.bar, style]}>
      <View role="tablist" aria-label={label} style={styles.tabs}>
        {tabs.map((tab, index) => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              ref={node => {
                tabRefs.current[index] = node;
              }}
              role="tab"
              aria-selected={isSelected}
              tabIndex={isSelected ? 0 : -1}
              onPress={() => onChange(tab.value)}
              onKeyDown={event => handleKeyDown(event, index)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Text
                variant="bodyStrong"
                color={isSelected ? 'primary' : 'textSecondary'}
              >
                {tab.label}
              </Text>
              {tab.count !== undefined && (
                <CountBadge count={tab.count} variant="card" />
              )}
            </Touchable>
          );
        })}
      </View>
      {trailing}
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, sizes }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
    borderBottomWidth: sizes.borderWidth,
    borderColor: colors.divider,
  },
  tabs: {
    flexDirection: 'row',
    gap: spacing.xl,
    marginBottom: -sizes.borderWidth,
  },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: sizes.controlHeight,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.primary },
}));

export default Tabs;

import { View } from 'react-native';
import Icon from '../../../../Components/Icon';
import Text from '../../../../Components/Text';
import { makeStyles } from '../../../../Themes';

/** Numbered steps on the blue page; those before `currentIndex` are ticked. */
const StepIndicator = ({ titles, currentIndex }) => {
  const styles = useStyles();

  return (
    <View role="list" style={styles.steps}>
      {titles.map((title, index) => {
        const isCurrent = index === currentIndex;
        return (
          <View
            key={title}
            role="listitem"
            aria-current={isCurrent ? 'step' : undefined}
            style={styles.step}
          >
            {index > 0 && <View style={styles.connector} />}
            <View style={[styles.marker, isCurrent && styles.currentMarker]}>
              {index < currentIndex ? (
                <Icon name="check" size={18} color="onHeader" />
              ) : (
                <Text variant="label" color={isCurrent ? 'header' : 'onHeader'}>
                  {index + 1}
                </Text>
              )}
            </View>
            <Text
              variant={isCurrent ? 'bodyStrong' : 'body'}
              color={isCurrent ? 'onHeader' : 'onHeaderSecondary'}
            >
              {title}
            </Text>
          </View>
        );
      })}
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, sizes }) => ({
  steps: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.lg,
    maxWidth: '100%',
    marginBottom: spacing.sm,
  },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  connector: {
    width: 56,
    height: sizes.borderWidth,
    marginRight: spacing.sm,
    backgroundColor: colors.primaryMuted,
  },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderRadius: 14,
    backgroundColor: colors.headerControl,
  },
  currentMarker: { backgroundColor: colors.onHeader },
}));

export default StepIndicator;

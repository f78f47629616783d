import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Icon from '../../../../Components/Icon';
import Text from '../../../../Components/Text';
import { usePlatform } from '../../../../Context/PlatformContext';
import { getTrialDaysLeft } from '../../../../Core/trial';
import useFormatters from '../../../../Hooks/useFormatters';
import { selectIsTrialEnded, selectTenant } from '../../../../Redux/selectors';
import { makeStyles } from '../../../../Themes';

const TRIAL_DAY_COUNT = 14;

/** The days left of the trial, or its end. Draws nothing for an active tenant. */
const TrialCard = ({ style }) => {
  const { t } = useTranslation('dashboard');
  const { formatPattern } = useFormatters();
  const styles = useStyles();
  const nowMs = usePlatform().clock.now();
  const tenant = useSelector(selectTenant);
  const { status, trialEndsAt, operatorContact } = tenant;
  const isEnded = useSelector(selectIsTrialEnded);

  if (status === 'active') {
    return null;
  }
  const daysLeft = isEnded ? 0 : getTrialDaysLeft(tenant, nowMs);

  return (
    <View style={[styles.card, style]}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text variant="display" color="onHeader">
            {isEnded
              ? t('common:trialEnded')
              : t('trial.daysLeft', { count: daysLeft })}
          </Text>
          <Text variant="bodySmall" color="onHeaderSecondary">
            {isEnded
              ? t('trial.contact', { contact: operatorContact })
              : t('trial.endsOn', {
                  date: formatPattern(trialEndsAt, t('patterns.trialEnd')),
                })}
          </Text>
        </View>
        <View style={styles.icon}>
          <Icon name="timer-sand" size={22} color="onHeader" />
        </View>
      </View>
      <View style={styles.days}>
        {Array.from({ length: TRIAL_DAY_COUNT }, (_, index) => (
          <View
            key={index}
            style={[
              styles.day,
              index < TRIAL_DAY_COUNT - daysLeft && styles.past,
            ]}
          />
        ))}
      </View>
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii, sizes }) => ({
  card: {
    justifyContent: 'space-between',
    gap: spacing.lg,
    padding: spacing.xl,
    paddingTop: 20,
    borderRadius: radii.card,
    backgroundColor: colors.header,
  },
  header: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
  icon: {
    width: sizes.iconCircle,
    height: sizes.iconCircle,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.iconCircle / 2,
    backgroundColor: colors.headerControl,
  },
  days: { flexDirection: 'row', gap: spacing.xs },
  day: {
    flex: 1,
    height: spacing.sm,
    borderRadius: spacing.xs,
    backgroundColor: colors.headerControl,
  },
  past: { backgroundColor: colors.onHeader },
}));

export default TrialCard;

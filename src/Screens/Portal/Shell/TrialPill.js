import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Icon from '../../../Components/Icon';
import Text from '../../../Components/Text';
import { usePlatform } from '../../../Context/PlatformContext';
import { getTrialDaysLeft } from '../../../Core/trial';
import { selectIsTrialEnded, selectTenant } from '../../../Redux/selectors';
import { makeStyles } from '../../../Themes';

/** The days left while the trial runs. */
const TrialPill = () => {
  const { t } = useTranslation('common');
  const { clock } = usePlatform();
  const styles = useStyles();
  const tenant = useSelector(selectTenant);
  const isTrialEnded = useSelector(selectIsTrialEnded);

  if (tenant.status !== 'trial' || isTrialEnded) {
    return null;
  }
  return (
    <View style={styles.pill}>
      <Icon name="timer-sand" size={18} color="warning" />
      <Text variant="label" color="warning">
        {t('trialDaysLeft', { count: getTrialDaysLeft(tenant, clock.now()) })}
      </Text>
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing, radii }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.warningTint,
  },
}));

export default TrialPill;

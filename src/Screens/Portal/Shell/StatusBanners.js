import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../../Components/Banner';
import {
  selectIsOnline,
  selectIsTrialEnded,
  selectTenant,
} from '../../../Redux/selectors';
import { makeStyles } from '../../../Themes';

/** The notices above every screen: no connection, and the ended trial. */
const StatusBanners = () => {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const isOnline = useSelector(selectIsOnline);
  const isTrialEnded = useSelector(selectIsTrialEnded);
  const contact = useSelector(state => selectTenant(state)?.operatorContact);

  return (
    <>
      {!isOnline && (
        <Banner
          tone="neutral"
          icon="cloud-off-outline"
          message={t('portalOffline')}
          style={styles.banner}
        />
      )}
      {isTrialEnded && (
        <Banner
          tone="warning"
          icon="timer-sand-complete"
          title={t('trialEnded')}
          message={t('trialEndedMessage', { contact })}
          style={styles.banner}
        />
      )}
    </>
  );
};

const useStyles = makeStyles(({ colors, spacing, sizes }) => ({
  banner: {
    paddingHorizontal: spacing.xl,
    borderRadius: 0,
    borderBottomWidth: sizes.borderWidth,
    borderColor: colors.border,
  },
}));

export default StatusBanners;

import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Banner from '../../Components/Banner';
import { selectIsTrialEnded, selectTenant } from '../../Redux/selectors';

/** Renders nothing unless the tenant's trial has ended. */
const TrialEndedBanner = ({ style }) => {
  const { t } = useTranslation('outbox');
  const isTrialEnded = useSelector(selectIsTrialEnded);
  const contact = useSelector(state => selectTenant(state)?.operatorContact);

  return isTrialEnded ? (
    <Banner
      tone="warning"
      title={t('common:trialEnded')}
      message={t(contact ? 'trialEndedContact' : 'trialEndedMessage', {
        contact,
      })}
      style={style}
    />
  ) : null;
};

export default TrialEndedBanner;

import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import EmptyState from '../../../../Components/EmptyState';
import { selectIsTrialEnded } from '../../../../Redux/selectors';

/** The empty state wherever a group is needed and none exists. */
const NoGroups = ({ onCreate, isCompact }) => {
  const { t } = useTranslation('team');
  const isTrialEnded = useSelector(selectIsTrialEnded);

  return (
    <EmptyState
      icon="account-multiple-plus-outline"
      title={t('groups.emptyTitle')}
      message={t('groups.emptyMessage')}
      action={{
        title: t('groups.createFirst'),
        icon: 'plus',
        isDisabled: isTrialEnded,
        onPress: onCreate,
      }}
      isCompact={isCompact}
    />
  );
};

export default NoGroups;

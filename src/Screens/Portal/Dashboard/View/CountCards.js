import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsAdmin, selectPermissions } from '../../../../Redux/selectors';
import { makeStyles } from '../../../../Themes';
import CountCard from '../Items/CountCard';

/** Tells whether the user has a permission that `isMatch` accepts. */
const useHasAnyPermission = isMatch =>
  useSelector(
    state => selectIsAdmin(state) || selectPermissions(state).some(isMatch),
  );

/** The counts of forms, submissions and, for admins, users. */
const CountCards = ({ counts, navigate, style }) => {
  const { t } = useTranslation('dashboard');
  const styles = useStyles();
  const { publishedFormCount, draftFormCount, submissionCount, team } = counts;
  const formCount = publishedFormCount + draftFormCount;
  const canManageForms = useHasAnyPermission(
    ({ targetType, level }) => targetType === 'form' && level === 'manage',
  );
  const canReadSubmissions = useHasAnyPermission(
    ({ targetType }) => targetType === 'submissions',
  );

  return (
    <View style={[styles.cards, style]}>
      <CountCard
        icon="clipboard-text-outline"
        count={formCount}
        noun={t('counts.forms', { count: formCount })}
        detail={[
          t('counts.published', { count: publishedFormCount }),
          t('counts.drafts', { count: draftFormCount }),
        ].join(', ')}
        onPress={canManageForms ? () => navigate('FormList') : undefined}
      />
      <CountCard
        icon="inbox-arrow-down-outline"
        count={submissionCount}
        noun={t('counts.submissions', { count: submissionCount })}
        detail={t('counts.pending', { count: counts.pendingCount })}
        onPress={canReadSubmissions ? () => navigate('Submissions') : undefined}
      />
      {team && (
        <CountCard
          icon="account-multiple-outline"
          count={team.userCount}
          noun={t('counts.users', { count: team.userCount })}
          detail={t('counts.invitations', { count: team.invitationCount })}
          onPress={() => navigate('Team')}
        />
      )}
    </View>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  cards: { flexDirection: 'row', gap: spacing.lg },
}));

export default CountCards;

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../../Components/Button';
import Card from '../../../../Components/Card';
import Icon from '../../../../Components/Icon';
import ProgressBar from '../../../../Components/ProgressBar';
import Text from '../../../../Components/Text';
import { makeStyles } from '../../../../Themes';
import CardHeader from '../Items/CardHeader';

const listSteps = ({ publishedFormCount, team, hasExported }) => [
  // A tenant is created only after its admin confirms that the key is stored.
  { key: 'storeKey', isDone: true },
  { key: 'publishForm', isDone: publishedFormCount > 0, route: ['Templates'] },
  {
    key: 'inviteTeam',
    isDone: team.userCount + team.invitationCount > 1,
    route: ['Team', { tab: 'users', action: 'invite' }],
  },
  {
    key: 'grantRights',
    isDone: team.permissionCount > 0,
    route: ['Team', { tab: 'rights' }],
  },
  { key: 'export', isDone: hasExported, route: ['Submissions'] },
];

const Step = ({ step: { key, isDone, route }, navigate }) => {
  const { t } = useTranslation('dashboard');
  const styles = useStyles();
  const title = t(`steps.${key}`);

  return (
    <View role="listitem" style={styles.step}>
      <Icon
        name={isDone ? 'check-circle' : 'circle-outline'}
        color={isDone ? 'success' : 'borderStrong'}
        label={isDone ? t('common:done') : undefined}
      />
      <Text
        variant={isDone ? 'body' : 'bodyStrong'}
        color={isDone ? 'textSecondary' : 'text'}
        style={styles.title}
      >
        {title}
      </Text>
      {!isDone && (
        <Button
          variant="tonal"
          size="small"
          title={t('steps.start')}
          label={`${t('steps.start')}: ${title}`}
          onPress={() => navigate(...route)}
        />
      )}
    </View>
  );
};

/** An admin's set-up checklist. It disappears once every step is done. */
const FirstSteps = ({ counts, navigate, style }) => {
  const { t } = useTranslation('dashboard');
  const styles = useStyles();
  const steps = counts.team ? listSteps(counts) : [];
  const doneCount = steps.filter(step => step.isDone).length;

  if (doneCount === steps.length) {
    return null;
  }
  return (
    <Card style={[styles.card, style]}>
      <CardHeader title={t('steps.title')}>
        <Text variant="captionStrong" color="textSecondary">
          {t('steps.progress', { doneCount, totalCount: steps.length })}
        </Text>
      </CardHeader>
      <ProgressBar
        tone="success"
        label={t('steps.title')}
        value={doneCount / steps.length}
      />
      <View role="list">
        {steps.map(step => (
          <Step key={step.key} step={step} navigate={navigate} />
        ))}
      </View>
    </Card>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  card: { gap: spacing.md, paddingBottom: spacing.md },
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 42,
  },
  title: { flex: 1 },
}));

export default FirstSteps;

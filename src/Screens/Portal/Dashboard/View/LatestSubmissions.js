import { useTranslation } from 'react-i18next';
import Button from '../../../../Components/Button';
import EmptyState from '../../../../Components/EmptyState';
import DataTable from '../../../../Components/Portal/DataTable';
import { makeStyles } from '../../../../Themes';
import useSubmissionColumns from '../../Submissions/useSubmissionColumns';
import CardHeader from '../Items/CardHeader';

/** The newest submissions; a row opens it on the Submissions screen. */
const LatestSubmissions = ({ submissions, navigate }) => {
  const { t } = useTranslation('dashboard');
  const styles = useStyles();
  const columns = useSubmissionColumns({});

  return (
    <DataTable
      label={t('latest.title')}
      columns={columns}
      rows={submissions}
      onRowPress={({ id }) => navigate('Submissions', { submissionId: id })}
      header={
        <CardHeader title={t('latest.title')} style={styles.header}>
          {submissions.length > 0 && (
            <Button
              variant="text"
              size="small"
              trailingIcon="arrow-right"
              title={t('latest.viewAll')}
              onPress={() => navigate('Submissions')}
            />
          )}
        </CardHeader>
      }
      empty={
        <EmptyState
          isCompact
          icon="inbox-arrow-down-outline"
          title={t('submissions:empty.title')}
          message={t('submissions:empty.message')}
        />
      }
    />
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  header: {
    minHeight: 42,
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
}));

export default LatestSubmissions;

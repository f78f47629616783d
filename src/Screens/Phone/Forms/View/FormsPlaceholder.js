import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView } from 'react-native';
import { useSelector } from 'react-redux';
import EmptyState from '../../../../Components/EmptyState';
import ErrorState from '../../../../Components/ErrorState';
import Skeleton from '../../../../Components/Skeleton';
import SkeletonList from '../../../../Components/SkeletonList';
import { selectIsOnline, selectSyncState } from '../../../../Redux/selectors';
import { makeStyles } from '../../../../Themes';
import TrialEndedBanner from '../../TrialEndedBanner';

/** Takes the list's place during the first sync, after it has failed, and while no form is shared. */
const FormsPlaceholder = ({ sync }) => {
  const { t } = useTranslation('fill');
  const styles = useStyles();
  const { hasSynced, isSyncing, errorCode } = useSelector(selectSyncState);
  const isOnline = useSelector(selectIsOnline);

  const renderContent = () => {
    if (hasSynced) {
      return (
        <EmptyState
          icon="account-multiple-plus-outline"
          title={t('list.empty.title')}
          message={t('list.empty.message')}
          action={{
            title: t('sync.now'),
            icon: 'sync',
            isLoading: sync.isPending,
            onPress: () => sync.run(),
          }}
        />
      );
    }
    if (!isSyncing && (errorCode || !isOnline)) {
      return (
        <ErrorState
          title={t('list.firstSyncFailed')}
          error={{ code: errorCode ?? 'no_connection' }}
          onRetry={() => sync.run()}
        />
      );
    }
    return (
      <>
        <Skeleton width={140} height={16} />
        <SkeletonList rowCount={5} />
      </>
    );
  };

  return (
    <ScrollView
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={sync.isPending}
          onRefresh={() => sync.run()}
        />
      }
    >
      <TrialEndedBanner />
      {renderContent()}
    </ScrollView>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
}));

export default FormsPlaceholder;

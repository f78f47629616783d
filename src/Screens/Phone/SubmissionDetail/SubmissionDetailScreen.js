import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../Components/Button';
import Card from '../../../Components/Card';
import ErrorState from '../../../Components/ErrorState';
import ListRow from '../../../Components/Phone/ListRow';
import Screen from '../../../Components/Phone/Screen';
import ReportView from '../../../Components/Report/ReportView';
import SkeletonList from '../../../Components/SkeletonList';
import StatusPill from '../../../Components/StatusPill';
import { loadAttachmentUri } from '../../../Controllers/blobs';
import { copyAsNew, correctSubmission } from '../../../Controllers/drafts';
import { shareReport } from '../../../Controllers/export/shareReport';
import { loadOwnSubmission } from '../../../Controllers/outbox';
import { getReportNumber } from '../../../Core/export/reportNumber';
import useAction from '../../../Hooks/useAction';
import useFormatters from '../../../Hooks/useFormatters';
import useLoader from '../../../Hooks/useLoader';
import { selectOutboxItem } from '../../../Redux/selectors';
import { getStateAppearance } from '../outboxStates';
import ReviewBanner from '../ReviewBanner';
import useOpenDraft from '../useOpenDraft';

const SubmissionDetailScreen = ({ navigation, route }) => {
  const { submissionId } = route.params;
  const { t, i18n } = useTranslation('outbox');
  const dispatch = useDispatch();
  const { formatDateTime } = useFormatters();
  const item = useSelector(state => selectOutboxItem(state, submissionId));
  const openDraft = useOpenDraft();
  const isReturned = item?.state === 'returned';
  const appearance = item && getStateAppearance(item);

  const {
    data: submission,
    error,
    reload,
  } = useLoader(
    useCallback(
      () => dispatch(loadOwnSubmission(submissionId)),
      [dispatch, submissionId],
    ),
  );
  const loadUri = useCallback(
    attachment => dispatch(loadAttachmentUri(attachment)),
    [dispatch],
  );
  const share = useAction(
    () =>
      dispatch(shareReport({ submission, t, locale: i18n.resolvedLanguage })),
    { isErrorToasted: true },
  );

  const footer = submission && (
    <>
      <Button
        title={t('actions.sharePdf')}
        icon="share-variant-outline"
        variant={isReturned ? 'outline' : 'primary'}
        isLoading={share.isPending}
        style={styles.button}
        onPress={() => share.run()}
      />
      <Button
        title={isReturned ? t('actions.correct') : t('actions.copyAsNew')}
        icon={isReturned ? 'pencil-outline' : 'content-copy'}
        variant={isReturned ? 'primary' : 'outline'}
        isLoading={openDraft.isPending}
        style={styles.button}
        onPress={() =>
          openDraft.run(
            isReturned
              ? correctSubmission(submissionId)
              : copyAsNew(submissionId),
          )
        }
      />
    </>
  );

  return (
    <Screen
      title={submission?.formName || item?.formName || t('unnamed')}
      subtitle={item && t('fill:version', { version: item.formVersion })}
      onBack={navigation.goBack}
      footer={footer}
      isScrollable
    >
      {isReturned && <ReviewBanner {...item.review} />}
      {error && <ErrorState error={error} onRetry={reload} />}
      {!error && !submission && <SkeletonList />}
      {submission && (
        <>
          <ListRow
            position="single"
            icon={appearance?.icon}
            tone={appearance?.tone}
            title={t('reportNumber', {
              number: getReportNumber(submission.id),
            })}
            titleColor="text"
            subtitle={formatDateTime(submission.submittedAt)}
            trailing={
              appearance && (
                <StatusPill
                  tone={appearance.tone}
                  label={t(appearance.labelKey)}
                />
              )
            }
          />
          <Card>
            <ReportView
              schema={submission.schema}
              values={submission.values}
              correction={submission.correction}
              loadAttachmentUri={loadUri}
            />
          </Card>
        </>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });

export default SubmissionDetailScreen;

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Banner from '../../../../Components/Banner';
import Divider from '../../../../Components/Divider';
import AnswerGrid from '../../../../Components/Report/AnswerGrid';
import ReportView from '../../../../Components/Report/ReportView';
import { loadAttachmentUri } from '../../../../Controllers/blobs';
import { getReportNumber } from '../../../../Core/export/reportNumber';
import useErrorText from '../../../../Hooks/useErrorText';
import useFormatters from '../../../../Hooks/useFormatters';
import RevisionList from '../Items/RevisionList';

const ReviewBanner = ({ submission }) => {
  const { t } = useTranslation('submissions');
  const { formatRecentDateTime } = useFormatters();
  const { reviewState, reviewerName, reviewedAt, comment } = submission;

  if (reviewState === 'pending') {
    return null;
  }
  const isReturned = reviewState === 'returned';
  return (
    <Banner
      tone={isReturned ? 'warning' : 'success'}
      icon={isReturned ? 'arrow-u-left-top' : 'check-circle'}
      title={t(`detail.${reviewState}By`, {
        name: reviewerName,
        time: formatRecentDateTime(reviewedAt),
      })}
      message={isReturned && (comment ?? t('common:unreadable'))}
    />
  );
};

/** The body of the drawer: review notes, revisions, answers and references. */
const SubmissionDetail = ({ submission, onOpen }) => {
  const { t } = useTranslation('submissions');
  const dispatch = useDispatch();
  const getErrorText = useErrorText();
  const { formatDateTime } = useFormatters();
  const { id, schema, payload, errorCode, revisions } = submission;
  const loadUri = useCallback(
    attachment => dispatch(loadAttachmentUri(attachment)),
    [dispatch],
  );

  const references = [
    { id: 'reportNumber', text: getReportNumber(id) },
    payload && { id: 'submittedAt', text: formatDateTime(payload.submittedAt) },
    { id: 'submissionId', text: id, isWide: true },
  ]
    .filter(Boolean)
    .map(answer => ({ ...answer, label: t(`report:columns.${answer.id}`) }));

  return (
    <>
      {!submission.isCurrent && (
        <Banner tone="neutral" icon="history" message={t('detail.replaced')} />
      )}
      <ReviewBanner submission={submission} />
      {revisions.length > 1 && (
        <RevisionList revisions={revisions} activeId={id} onOpen={onOpen} />
      )}
      {errorCode ? (
        <Banner
          tone="danger"
          title={t('unreadable.title')}
          message={getErrorText({ code: errorCode })}
        />
      ) : (
        <ReportView
          schema={schema}
          values={payload.values}
          correction={payload.correction}
          loadAttachmentUri={loadUri}
        />
      )}
      <Divider />
      <AnswerGrid answers={references} />
    </>
  );
};

export default SubmissionDetail;

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import ErrorState from '../../../../Components/ErrorState';
import Drawer from '../../../../Components/Portal/Drawer';
import SkeletonList from '../../../../Components/SkeletonList';
import { loadSubmissionDetail } from '../../../../Controllers/submissions/load';
import useFormatters from '../../../../Hooks/useFormatters';
import useLoader from '../../../../Hooks/useLoader';
import { selectNotificationCount } from '../../../../Redux/selectors';
import ReviewPill from '../Items/ReviewPill';
import { getDisplayTitle } from '../Items/TitleCell';
import DrawerActions from './DrawerActions';
import SubmissionDetail from './SubmissionDetail';

/** One submission as a report, with its review actions. */
const SubmissionDrawer = ({
  submissionId,
  onOpen,
  onChanged,
  onDeleted,
  onClose,
}) => {
  const { t } = useTranslation('submissions');
  const dispatch = useDispatch();
  const { formatRecentDateTime } = useFormatters();
  const loadDetail = useCallback(
    () => dispatch(loadSubmissionDetail(submissionId)),
    [dispatch, submissionId],
  );
  const { data, error, reload } = useLoader(
    loadDetail,
    useSelector(selectNotificationCount),
  );
  // A malformed id in the address is refused as an invalid request.
  const isMissing = ['not_found', 'invalid_request'].includes(error?.code);

  if (!data || isMissing) {
    return (
      <Drawer title={t('columns.submission')} onClose={onClose}>
        {isMissing && <ErrorState message={t('detail.missing')} />}
        {error && !isMissing && <ErrorState error={error} onRetry={reload} />}
        {!error && <SkeletonList isPlain rowCount={6} />}
      </Drawer>
    );
  }

  const handleChanged = () => {
    reload();
    onChanged();
  };

  return (
    <Drawer
      title={getDisplayTitle(data)}
      badge={<ReviewPill submission={data} />}
      subtitle={[
        `${data.formName} v${data.formVersion}`,
        data.userName,
        formatRecentDateTime(data.receivedAt),
      ].join(' · ')}
      footer={
        <DrawerActions
          submission={data}
          onChanged={handleChanged}
          onDeleted={onDeleted}
        />
      }
      onClose={onClose}
    >
      <SubmissionDetail submission={data} onOpen={onOpen} />
    </Drawer>
  );
};

export default SubmissionDrawer;

import { useTranslation } from 'react-i18next';
import Banner from '../../../../Components/Banner';
import Dialog from '../../../../Components/Dialog';
import useFormatters from '../../../../Hooks/useFormatters';
import IdListBanner from '../Items/IdListBanner';
import useExport from '../useExport';
import ScanProgress from './ScanProgress';

const DIALOG_WIDTH = 520;

const ExportSummary = ({ tally, onIncludeAll }) => {
  const { t } = useTranslation('submissions');
  const { formatNumber } = useFormatters();
  const { selectedCount, leftOutCount, unreadableIds, missingPaths } = tally;
  const translateCount = (key, count = 0) =>
    t(key, { count, number: formatNumber(count) });

  return (
    <>
      {selectedCount > 0 && (
        <Banner
          tone="success"
          title={translateCount('export.exported', selectedCount)}
          message={t('export.unencrypted')}
        />
      )}
      {leftOutCount > 0 && (
        <Banner
          title={translateCount('export.leftOut', leftOutCount)}
          message={t('export.leftOutReason')}
          action={{ title: t('export.includeAll'), onPress: onIncludeAll }}
        />
      )}
      <IdListBanner
        title={translateCount('export.unreadable', unreadableIds.length)}
        lines={unreadableIds}
      />
      <IdListBanner
        title={translateCount('export.missingFiles', missingPaths?.length)}
        lines={missingPaths}
      />
    </>
  );
};

const getStatus = ({ tally, error }) => {
  if (tally) {
    return tally.selectedCount > 0 ? 'finished' : 'empty';
  }
  return error ? 'failed' : 'running';
};

/**
 * Runs an export, and shows its progress and then its outcome. Closing it cancels.
 * The progress is this dialog's state, so that it does not render the list again.
 */
const ExportDialog = ({ request, onRestart, onClose }) => {
  const { t } = useTranslation('submissions');
  const job = useExport(request);
  const status = getStatus(job);
  const title = t(`export.status.${status}`);
  const closeAction = job.tally
    ? { title: t('common:done'), onPress: onClose }
    : { title: t('common:cancel'), variant: 'neutral', onPress: onClose };
  const retryAction = {
    title: t('common:retry'),
    onPress: () => onRestart({ ...request }),
  };

  return (
    <Dialog
      title={title}
      width={DIALOG_WIDTH}
      error={job.error}
      actions={job.error ? [closeAction, retryAction] : [closeAction]}
      onClose={onClose}
    >
      {status === 'running' && (
        <ScanProgress label={title} progress={job.progress} />
      )}
      {job.tally && (
        <ExportSummary
          tally={job.tally}
          onIncludeAll={() => onRestart({ ...request, isFinalOnly: false })}
        />
      )}
    </Dialog>
  );
};

export default ExportDialog;

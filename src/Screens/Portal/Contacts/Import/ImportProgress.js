import { useTranslation } from 'react-i18next';
import Dialog from '../../../../Components/Dialog';
import ProgressBar from '../../../../Components/ProgressBar';

const ImportProgress = ({ contactImport, totalCount, onClose }) => {
  const { t } = useTranslation('contacts');
  const { storedCount, isPending, error, run, stop } = contactImport;
  const title = t(isPending ? 'import.running' : 'import.stopped');

  const actions = isPending
    ? [{ title: t('import.stop'), variant: 'neutral', onPress: stop }]
    : [
        { title: t('common:close'), onPress: onClose },
        { title: t('import.resume'), onPress: run },
      ];

  return (
    <Dialog
      title={title}
      message={t('import.progress', { storedCount, totalCount })}
      error={error}
      onClose={isPending ? stop : onClose}
      actions={actions}
    >
      <ProgressBar value={storedCount / totalCount} label={title} />
    </Dialog>
  );
};

export default ImportProgress;

import { useTranslation } from 'react-i18next';
import useConfirm from './useConfirm';

/**
 * @param {boolean} isChanged Whether an editor holds unsaved input.
 * @returns {(discard: () => void) => Promise<void>} Calls `discard`, after a confirmation if `isChanged`.
 */
const useDiscardConfirmation = isChanged => {
  const { t } = useTranslation('common');
  const confirm = useConfirm();

  return async discard => {
    const isConfirmed =
      !isChanged ||
      (await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmTitle: t('discard.confirm'),
        cancelTitle: t('discard.cancel'),
        isDanger: true,
      }));
    if (isConfirmed) {
      discard();
    }
  };
};

export default useDiscardConfirmation;

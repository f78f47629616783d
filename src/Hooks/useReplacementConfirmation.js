import { useTranslation } from 'react-i18next';
import useConfirm from './useConfirm';

/** Returns the `confirmReplacement` callback of the `uploadFiles` thunk. */
const useReplacementConfirmation = () => {
  const { t } = useTranslation('documents');
  const confirm = useConfirm();

  return names => {
    const values = { count: names.length, name: names[0] };
    return confirm({
      title: t('replace.title', values),
      message: t('replace.message', values),
      confirmTitle: t('replace.confirm'),
      cancelTitle: t('replace.skip', values),
    });
  };
};

export default useReplacementConfirmation;

import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../../Context/PlatformContext';
import useToast from '../../../Hooks/useToast';

/** Returns `openUrl` and `copyText`, which report their outcome in a toast. */
const useContactLinks = () => {
  const { t } = useTranslation('contacts');
  const { links, clipboard } = usePlatform();
  const { showToast, showErrorToast } = useToast();

  return {
    openUrl: url =>
      links.openUrl(url).catch(() => showErrorToast(t('detail.noApp'))),
    copyText: text =>
      clipboard
        .setText(text)
        .then(() => showToast(t('common:copied')), showErrorToast),
  };
};

export default useContactLinks;

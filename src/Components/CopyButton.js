import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../Context/PlatformContext';
import useAction from '../Hooks/useAction';
import Button from './Button';

const CONFIRMATION_MS = 2000;

/** Copies `text` and confirms on the button itself, which also shows inside a dialog. */
const CopyButton = ({ text, ...buttonProps }) => {
  const { t } = useTranslation('common');
  const { clipboard } = usePlatform();
  const [isCopied, setIsCopied] = useState(false);

  const copying = useAction(
    async () => {
      await clipboard.setText(text);
      setIsCopied(true);
    },
    { isErrorToasted: true },
  );

  useEffect(() => {
    const timer = isCopied
      ? setTimeout(() => setIsCopied(false), CONFIRMATION_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [isCopied]);

  return (
    <Button
      variant="tonal"
      icon={isCopied ? 'check' : 'content-copy'}
      title={t(isCopied ? 'copied' : 'copy')}
      onPress={copying.run}
      {...buttonProps}
    />
  );
};

export default CopyButton;

import { useEffect, useState } from 'react';
import { createPortal, flushSync } from 'react-dom';
import { useTranslation } from 'react-i18next';
import QRCode from 'react-native-qrcode-svg';
import { usePlatform } from '../../../../Context/PlatformContext';
import useFormatters from '../../../../Hooks/useFormatters';
import './keySheet.css';

const SECTIONS = ['storage', 'usage', 'loss'];

const useIsPrinting = () => {
  const [isPrinting, setIsPrinting] = useState(false);

  useEffect(() => {
    // The browser lays out the pages as soon as the listener returns.
    const handleBeforePrint = () => flushSync(() => setIsPrinting(true));
    const handleAfterPrint = () => setIsPrinting(false);
    window.addEventListener('beforeprint', handleBeforePrint);
    window.addEventListener('afterprint', handleAfterPrint);
    return () => {
      window.removeEventListener('beforeprint', handleBeforePrint);
      window.removeEventListener('afterprint', handleAfterPrint);
    };
  }, []);

  return isPrinting;
};

/** While mounted, the browser prints this sheet in place of the page. */
const KeySheet = ({ tenantName, tenantKey }) => {
  const { t } = useTranslation('account');
  const { config, clock } = usePlatform();
  const { formatLongDate } = useFormatters();

  if (!useIsPrinting()) {
    return null;
  }
  return createPortal(
    <article className="key-sheet">
      <h1>{t('keySheet.title', { tenantName })}</h1>
      <p>
        {t('keySheet.subtitle', {
          serverUrl: config.defaultServerUrl,
          date: formatLongDate(clock.now()),
        })}
      </p>
      <figure>
        <QRCode value={tenantKey} size={280} />
        <figcaption>{tenantKey}</figcaption>
      </figure>
      {SECTIONS.map(section => (
        <section key={section}>
          <h2>{t(`keySheet.${section}.title`)}</h2>
          <p>{t(`keySheet.${section}.text`)}</p>
        </section>
      ))}
    </article>,
    document.body,
  );
};

export default KeySheet;

import { useTranslation } from 'react-i18next';
import Banner from '../../../Components/Banner';
import CopyableText from '../../../Components/CopyableText';
import ErrorBanner from '../../../Components/ErrorBanner';
import Text from '../../../Components/Text';
import TextField from '../../../Components/TextField';
import KeyQrCode from './KeyQrCode';

/** Draws the state of useTenantKeyDisplay: first the password prompt, then the key. */
const TenantKeyDisplay = ({ form, tenantKey }) => {
  const { t } = useTranslation('account');

  if (!tenantKey) {
    return (
      <>
        <Text color="textSecondary">{t('key.passwordMessage')}</Text>
        <TextField label={t('password')} {...form.getFieldProps('password')} />
        <ErrorBanner error={form.error} />
      </>
    );
  }
  return (
    <>
      <KeyQrCode tenantKey={tenantKey} />
      <Text variant="bodySmall" color="textSecondary" align="center">
        {t('key.scanHint')}
      </Text>
      <CopyableText
        label={t('key.label')}
        text={tenantKey}
        testID="tenant-key"
      />
      <Banner tone="warning" message={t('key.sharingWarning')} />
    </>
  );
};

export default TenantKeyDisplay;

import { useTranslation } from 'react-i18next';
import ErrorBanner from '../../../Components/ErrorBanner';
import Text from '../../../Components/Text';
import TextField from '../../../Components/TextField';

/** The inputs of the `form` from useChangePasswordForm. */
const ChangePasswordFields = ({ form }) => {
  const { t } = useTranslation('account');

  return (
    <>
      <Text color="textSecondary">{t('changePassword.message')}</Text>
      <TextField
        label={t('currentPassword')}
        {...form.getFieldProps('currentPassword')}
      />
      <TextField
        label={t('newPassword')}
        {...form.getFieldProps('newPassword')}
      />
      <ErrorBanner error={form.error} />
    </>
  );
};

export default ChangePasswordFields;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../../Components/Button';
import ErrorBanner from '../../../Components/ErrorBanner';
import TextField from '../../../Components/TextField';
import { resetPassword } from '../../../Controllers/account';
import useAccountForm from '../../Account/useAccountForm';
import AccountCard from '../../Account/View/AccountCard';
import AccountLayout from '../../Account/View/AccountLayout';
import { isInvalidCodeError } from './isInvalidCodeError';

const ResetPasswordScreen = ({ navigation, route }) => {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const code = route.params?.code;
  const [isReset, setIsReset] = useState(false);

  const form = useAccountForm(
    { password: 'newPassword' },
    async ({ password }) => {
      await dispatch(resetPassword({ code, password }));
      setIsReset(true);
    },
  );

  const renderCard = () => {
    if (isReset) {
      return (
        <AccountCard
          icon="check"
          tone="success"
          title={t('resetPassword.doneTitle')}
          message={t('resetPassword.doneMessage')}
        >
          <Button
            title={t('signIn.title')}
            onPress={() => navigation.replace('SignIn')}
          />
        </AccountCard>
      );
    }
    if (!code || isInvalidCodeError(form.error)) {
      return (
        <AccountCard
          icon="link-off"
          tone="warning"
          title={t('resetPassword.invalidTitle')}
          message={t('resetPassword.invalidMessage')}
        >
          <Button
            title={t('resetPassword.requestAgain')}
            onPress={() => navigation.replace('ForgotPassword')}
          />
        </AccountCard>
      );
    }
    return (
      <AccountCard
        title={t('resetPassword.title')}
        message={t('resetPassword.message')}
      >
        <TextField
          label={t('newPassword')}
          {...form.getFieldProps('password')}
        />
        <ErrorBanner error={form.error} />
        <Button
          title={t('resetPassword.submit')}
          isLoading={form.isPending}
          onPress={form.submit}
        />
      </AccountCard>
    );
  };

  return <AccountLayout>{renderCard()}</AccountLayout>;
};

export default ResetPasswordScreen;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../Components/Button';
import ErrorBanner from '../../Components/ErrorBanner';
import TextField from '../../Components/TextField';
import { usePlatform } from '../../Context/PlatformContext';
import { requestPasswordReset } from '../../Controllers/session';
import useAccountForm from './useAccountForm';
import AccountCard from './View/AccountCard';
import AccountLayout from './View/AccountLayout';

const ForgotPasswordScreen = ({ navigation, route }) => {
  const { t, i18n } = useTranslation('account');
  const dispatch = useDispatch();
  const isPhone = usePlatform().kind === 'phone';
  const [sentEmail, setSentEmail] = useState(null);
  const returnToSignIn = () =>
    navigation.navigate('SignIn', undefined, { pop: true });

  const form = useAccountForm(
    { ...(isPhone && { serverUrl: 'serverUrl' }), email: 'email' },
    async ({ email, serverUrl }) => {
      await dispatch(
        requestPasswordReset({
          email,
          serverUrl,
          locale: i18n.resolvedLanguage,
        }),
      );
      setSentEmail(email.trim());
    },
    route.params,
  );

  return (
    <AccountLayout>
      {sentEmail ? (
        <AccountCard
          icon="email-fast-outline"
          title={t('forgotPassword.sentTitle')}
          message={t('forgotPassword.sentMessage', { email: sentEmail })}
        >
          <Button title={t('backToSignIn')} onPress={returnToSignIn} />
        </AccountCard>
      ) : (
        <AccountCard
          title={t('forgotPassword.title')}
          message={t('forgotPassword.message')}
        >
          {isPhone && (
            <TextField
              label={t('serverAddress')}
              {...form.getFieldProps('serverUrl')}
            />
          )}
          <TextField label={t('email')} {...form.getFieldProps('email')} />
          <ErrorBanner error={form.error} />
          <Button
            title={t('forgotPassword.submit')}
            isLoading={form.isPending}
            onPress={form.submit}
          />
          <Button
            variant="text"
            title={t('backToSignIn')}
            onPress={returnToSignIn}
          />
        </AccountCard>
      )}
    </AccountLayout>
  );
};

export default ForgotPasswordScreen;

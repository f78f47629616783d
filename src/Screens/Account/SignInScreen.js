import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../Components/Button';
import ErrorBanner from '../../Components/ErrorBanner';
import TextField from '../../Components/TextField';
import { usePlatform } from '../../Context/PlatformContext';
import { signIn } from '../../Controllers/session';
import { selectServerUrl, selectSignOutReason } from '../../Redux/selectors';
import { makeStyles } from '../../Themes';
import useAccountForm from './useAccountForm';
import AccountCard from './View/AccountCard';
import AccountFootnote from './View/AccountFootnote';
import AccountLayout from './View/AccountLayout';

const SignInScreen = ({ navigation }) => {
  const { t, i18n } = useTranslation('account');
  const dispatch = useDispatch();
  const styles = useStyles();
  const { kind, config } = usePlatform();
  const isPhone = kind === 'phone';
  const knownServerUrl =
    useSelector(selectServerUrl) || config.defaultServerUrl;
  const signOutReason = useSelector(selectSignOutReason);
  const [isServerEditable, setIsServerEditable] = useState(
    isPhone && !knownServerUrl,
  );

  const form = useAccountForm(
    {
      ...(isServerEditable && { serverUrl: 'serverUrl' }),
      email: 'email',
      password: 'password',
    },
    ({ email, password, serverUrl = knownServerUrl }) =>
      dispatch(
        signIn({ email, password, serverUrl, locale: i18n.resolvedLanguage }),
      ),
    { serverUrl: knownServerUrl },
  );

  const openForgotPassword = () => {
    const { email, serverUrl = knownServerUrl } = form.values;
    // The portal would put the parameters into its URL.
    navigation.navigate(
      'ForgotPassword',
      isPhone ? { email, serverUrl } : undefined,
    );
  };

  return (
    <AccountLayout hasLargeBrand>
      <AccountCard
        title={t('signIn.title')}
        message={t(isPhone ? 'signIn.phoneMessage' : 'signIn.portalMessage')}
      >
        {signOutReason && !form.error && (
          <ErrorBanner tone="warning" error={{ code: signOutReason }} />
        )}
        {isServerEditable && (
          <TextField
            label={t('serverAddress')}
            placeholder="sealsheet.example.com"
            {...form.getFieldProps('serverUrl')}
          />
        )}
        <TextField label={t('email')} {...form.getFieldProps('email')} />
        <TextField label={t('password')} {...form.getFieldProps('password')} />
        <ErrorBanner error={form.error} />
        <Button
          variant="text"
          title={t('signIn.forgotPassword')}
          onPress={openForgotPassword}
          style={styles.forgotPassword}
        />
        <Button
          title={t('signIn.title')}
          isLoading={form.isPending}
          onPress={form.submit}
        />
      </AccountCard>
      <AccountFootnote icon="shield-lock-outline" text={t('signIn.privacy')} />
      {isPhone && !isServerEditable && (
        <AccountFootnote
          text={t('signIn.server', {
            host: knownServerUrl.replace(/^https:\/\//, ''),
          })}
          action={{
            title: t('signIn.changeServer'),
            onPress: () => setIsServerEditable(true),
          }}
        />
      )}
      {!isPhone && (
        <AccountFootnote
          text={t('signIn.newHere')}
          action={{
            title: t('signIn.createTenant'),
            onPress: () => navigation.navigate('CreateTenant'),
          }}
        />
      )}
    </AccountLayout>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  forgotPassword: {
    alignSelf: 'flex-end',
    marginVertical: -spacing.md,
    marginRight: -spacing.sm,
  },
}));

export default SignInScreen;

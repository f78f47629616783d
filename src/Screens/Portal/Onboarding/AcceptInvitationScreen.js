import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../../Components/Button';
import ErrorBanner from '../../../Components/ErrorBanner';
import Spinner from '../../../Components/Spinner';
import TextField from '../../../Components/TextField';
import {
  acceptInvitation,
  loadPublicConfig,
  previewInvitation,
} from '../../../Controllers/account';
import useErrorText from '../../../Hooks/useErrorText';
import useLoader from '../../../Hooks/useLoader';
import useAccountForm from '../../Account/useAccountForm';
import AccountCard from '../../Account/View/AccountCard';
import AccountLayout from '../../Account/View/AccountLayout';
import { isInvalidCodeError } from './isInvalidCodeError';
import NextSteps from './View/NextSteps';

const FIELDS = { displayName: 'name', password: 'newPassword' };

const AcceptInvitationScreen = ({ navigation, route }) => {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const getErrorText = useErrorText();
  const code = route.params?.code ?? '';
  const [isAccepted, setIsAccepted] = useState(false);
  const openSignIn = () => navigation.replace('SignIn');

  const { data, error, isLoading, reload } = useLoader(
    useCallback(
      () =>
        Promise.all([
          dispatch(previewInvitation(code)),
          dispatch(loadPublicConfig()),
        ]),
      [dispatch, code],
    ),
  );

  const form = useAccountForm(FIELDS, async values => {
    await dispatch(acceptInvitation({ ...values, code }));
    setIsAccepted(true);
  });

  const renderCard = () => {
    if (isLoading) {
      return <Spinner color="onHeader" />;
    }
    if (isInvalidCodeError(error ?? form.error)) {
      return (
        <AccountCard
          icon="link-off"
          tone="warning"
          title={t('invitation.invalidTitle')}
          message={t('invitation.invalidMessage')}
        >
          <Button title={t('signIn.title')} onPress={openSignIn} />
        </AccountCard>
      );
    }
    if (error) {
      return (
        <AccountCard
          icon="alert-circle-outline"
          tone="danger"
          title={t('common:loadFailed')}
          message={getErrorText(error)}
        >
          <Button icon="refresh" title={t('common:retry')} onPress={reload} />
        </AccountCard>
      );
    }
    const [invitation, config] = data;
    if (isAccepted) {
      return (
        <AccountCard
          icon="check"
          tone="success"
          title={t('invitation.acceptedTitle')}
          message={t('invitation.acceptedMessage')}
        >
          <NextSteps invitation={invitation} config={config} />
          <Button
            variant="outline"
            title={t('invitation.openPortal')}
            onPress={openSignIn}
          />
        </AccountCard>
      );
    }
    return (
      <AccountCard
        title={t('invitation.title', { tenantName: invitation.tenantName })}
        message={t('invitation.message', { email: invitation.email })}
      >
        <TextField
          label={t('displayName')}
          icon="account-outline"
          autoComplete="name"
          {...form.getFieldProps('displayName')}
        />
        <TextField label={t('password')} {...form.getFieldProps('password')} />
        <ErrorBanner error={form.error} />
        <Button
          title={t('invitation.submit')}
          isLoading={form.isPending}
          onPress={form.submit}
        />
      </AccountCard>
    );
  };

  return <AccountLayout>{renderCard()}</AccountLayout>;
};

export default AcceptInvitationScreen;

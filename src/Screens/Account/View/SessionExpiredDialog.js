import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../../Components/Banner';
import Button from '../../../Components/Button';
import Dialog from '../../../Components/Dialog';
import TextField from '../../../Components/TextField';
import {
  renewSession,
  requestPasswordReset,
} from '../../../Controllers/session';
import useAction from '../../../Hooks/useAction';
import { selectServerUrl, selectUser } from '../../../Redux/selectors';
import { makeStyles } from '../../../Themes';
import useAccountForm from '../useAccountForm';

/** Asks the signed-in user for the password, to replace an expired session. */
const SessionExpiredDialog = ({ onClose }) => {
  const { t, i18n } = useTranslation('account');
  const locale = i18n.resolvedLanguage;
  const dispatch = useDispatch();
  const styles = useStyles();
  const email = useSelector(state => selectUser(state)?.email);
  const serverUrl = useSelector(selectServerUrl);
  const [isResetRequested, setIsResetRequested] = useState(false);
  const form = useAccountForm({ password: 'password' }, ({ password }) =>
    dispatch(renewSession({ password, locale })),
  );

  const resetRequest = useAction(async () => {
    form.clearError();
    await dispatch(requestPasswordReset({ email, serverUrl, locale }));
    setIsResetRequested(true);
  });

  return (
    <Dialog
      title={t('sessionExpired.title')}
      message={t('sessionExpired.message', { email })}
      error={form.error ?? resetRequest.error}
      onClose={onClose}
      actions={[
        { title: t('sessionExpired.later'), onPress: onClose },
        {
          title: t('signIn.title'),
          isLoading: form.isPending,
          onPress: form.submit,
        },
      ]}
    >
      <TextField label={t('password')} {...form.getFieldProps('password')} />
      {isResetRequested ? (
        <Banner
          tone="success"
          message={t('forgotPassword.sentMessage', { email })}
        />
      ) : (
        <Button
          variant="text"
          title={t('signIn.forgotPassword')}
          isLoading={resetRequest.isPending}
          onPress={resetRequest.run}
          style={styles.forgotPassword}
        />
      )}
    </Dialog>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  forgotPassword: {
    alignSelf: 'flex-start',
    marginTop: -spacing.sm,
    marginLeft: -spacing.sm,
  },
}));

export default SessionExpiredDialog;

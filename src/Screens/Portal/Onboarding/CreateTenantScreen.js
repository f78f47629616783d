import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Button from '../../../Components/Button';
import TextField from '../../../Components/TextField';
import { usePlatform } from '../../../Context/PlatformContext';
import { loadPublicConfig } from '../../../Controllers/account';
import { createTenant } from '../../../Controllers/session';
import { generateTenantKey } from '../../../Core/crypto';
import useLoader from '../../../Hooks/useLoader';
import useAccountForm from '../../Account/useAccountForm';
import AccountCard from '../../Account/View/AccountCard';
import AccountFootnote from '../../Account/View/AccountFootnote';
import AccountLayout from '../../Account/View/AccountLayout';
import StepIndicator from './View/StepIndicator';
import StoreKeyCard from './View/StoreKeyCard';

const FIELDS = {
  name: 'name',
  displayName: 'name',
  email: 'email',
  password: 'newPassword',
};
const STEPS = ['details', 'key', 'trial'];

const CreateTenantScreen = ({ navigation, route }) => {
  const { t, i18n } = useTranslation('account');
  const dispatch = useDispatch();
  const { crypto } = usePlatform();
  const signUpCode = route.params?.code;
  // Generated once: the user may have printed it before going back to correct a detail.
  const [key] = useState(() => generateTenantKey(crypto));
  const [step, setStep] = useState('details');
  const { data: config } = useLoader(
    useCallback(() => dispatch(loadPublicConfig()), [dispatch]),
  );
  const openSignIn = () => navigation.navigate('SignIn');

  const form = useAccountForm(FIELDS, async values => {
    if (step === 'details') {
      setStep('key');
      return;
    }
    await dispatch(
      createTenant({
        ...values,
        key,
        signUpCode,
        locale: i18n.resolvedLanguage,
      }),
    );
  });

  useEffect(() => {
    if (form.refusedName) {
      setStep('details');
    }
  }, [form.refusedName]);

  if (config && !config.isSignUpOpen && !signUpCode) {
    return (
      <AccountLayout>
        <AccountCard
          icon="email-lock"
          title={t('createTenant.closedTitle')}
          message={t('createTenant.closedMessage', {
            contact: config.operatorContact,
          })}
        >
          <Button title={t('backToSignIn')} onPress={openSignIn} />
        </AccountCard>
      </AccountLayout>
    );
  }
  return (
    <AccountLayout>
      <StepIndicator
        titles={STEPS.map(name => t(`createTenant.steps.${name}`))}
        currentIndex={STEPS.indexOf(step)}
      />
      {step === 'details' ? (
        <>
          <AccountCard
            title={t('createTenant.title')}
            message={t('createTenant.message')}
          >
            <TextField
              label={t('tenantName')}
              icon="domain"
              autoComplete="organization"
              {...form.getFieldProps('name')}
            />
            <TextField
              label={t('displayName')}
              icon="account-outline"
              autoComplete="name"
              {...form.getFieldProps('displayName')}
            />
            <TextField label={t('email')} {...form.getFieldProps('email')} />
            <TextField
              label={t('password')}
              {...form.getFieldProps('password')}
            />
            <Button title={t('createTenant.submit')} onPress={form.submit} />
          </AccountCard>
          <AccountFootnote
            text={t('createTenant.hasAccount')}
            action={{ title: t('signIn.title'), onPress: openSignIn }}
          />
        </>
      ) : (
        <>
          <StoreKeyCard
            tenantName={form.values.name.trim()}
            tenantKey={key}
            error={form.error}
            isPending={form.isPending}
            onContinue={form.submit}
          />
          <AccountFootnote
            text={t('createTenant.trialNote')}
            action={{
              title: t('createTenant.editDetails'),
              onPress: () => setStep('details'),
            }}
          />
        </>
      )}
    </AccountLayout>
  );
};

export default CreateTenantScreen;

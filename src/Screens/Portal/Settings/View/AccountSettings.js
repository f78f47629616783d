import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Avatar from '../../../../Components/Avatar';
import Button from '../../../../Components/Button';
import Dialog from '../../../../Components/Dialog';
import StatusPill from '../../../../Components/StatusPill';
import { selectUser } from '../../../../Redux/selectors';
import useChangePasswordForm from '../../../Account/useChangePasswordForm';
import ChangePasswordFields from '../../../Account/View/ChangePasswordFields';
import SettingsCard from './SettingsCard';

const ChangePasswordDialog = ({ onClose }) => {
  const { t } = useTranslation('account');
  const form = useChangePasswordForm(onClose);

  return (
    <Dialog
      title={t('changePassword.title')}
      onClose={onClose}
      actions={[
        { title: t('common:cancel'), onPress: onClose },
        {
          title: t('changePassword.title'),
          isLoading: form.isPending,
          onPress: form.submit,
        },
      ]}
    >
      <ChangePasswordFields form={form} />
    </Dialog>
  );
};

const AccountSettings = () => {
  const { t } = useTranslation('account');
  const user = useSelector(selectUser);
  const [isChangingPassword, setIsChangingPassword] = useState(false);

  return (
    <SettingsCard
      leading={<Avatar name={user.displayName} variant="solid" />}
      title={user.displayName}
      description={user.email}
      badge={
        <StatusPill tone="primary" label={t(`common:role.${user.role}`)} />
      }
      actions={
        <Button
          variant="neutral"
          icon="lock-outline"
          title={t('changePassword.title')}
          onPress={() => setIsChangingPassword(true)}
        />
      }
    >
      {isChangingPassword && (
        <ChangePasswordDialog onClose={() => setIsChangingPassword(false)} />
      )}
    </SettingsCard>
  );
};

export default AccountSettings;

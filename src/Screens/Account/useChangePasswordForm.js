import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { changePassword } from '../../Controllers/session';
import useToast from '../../Hooks/useToast';
import useAccountForm from './useAccountForm';

/** The form of ChangePasswordFields; calls `onChanged` once the server has the new password. */
const useChangePasswordForm = onChanged => {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const { showToast } = useToast();

  return useAccountForm(
    { currentPassword: 'password', newPassword: 'newPassword' },
    async passwords => {
      await dispatch(changePassword(passwords));
      onChanged();
      showToast(t('changePassword.done'));
    },
  );
};

export default useChangePasswordForm;

import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { signOut } from '../../../Controllers/session';
import useAction from '../../../Hooks/useAction';
import useConfirm from '../../../Hooks/useConfirm';

/** Returns a function that signs out after a warning that this removes the key. */
const useSignOut = () => {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const confirm = useConfirm();

  return useAction(
    async () => {
      if (
        await confirm({
          title: t('signOutTitle'),
          message: t('signOutMessage'),
          confirmTitle: t('signOut'),
        })
      ) {
        await dispatch(signOut());
      }
    },
    { isErrorToasted: true },
  ).run;
};

export default useSignOut;

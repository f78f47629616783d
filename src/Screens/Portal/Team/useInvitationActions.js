import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  cancelInvitation,
  createInvitationLink,
  resendInvitation,
} from '../../../Controllers/team/invitations';
import useAction from '../../../Hooks/useAction';
import useConfirm from '../../../Hooks/useConfirm';
import useToast from '../../../Hooks/useToast';
import { selectIsTrialEnded } from '../../../Redux/selectors';

/** Returns the menu items of an invitation, and the `link` that the last "copy link" issued. */
const useInvitationActions = onChanged => {
  const { t } = useTranslation('team');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const isTrialEnded = useSelector(selectIsTrialEnded);
  const [link, setLink] = useState(null);
  const { run } = useAction(
    async action => {
      await action();
      onChanged();
    },
    { isErrorToasted: true },
  );

  const resendMail = async ({ id, email }) => {
    await dispatch(resendInvitation(id));
    showToast(t('invitations.resent', { email }));
  };

  const showLink = async ({ id, email }) =>
    setLink({ email, ...(await dispatch(createInvitationLink(id))) });

  const confirmCancellation = async ({ id, email }) => {
    const isConfirmed = await confirm({
      title: t('invitations.cancelTitle'),
      message: t('invitations.cancelMessage', { email }),
      confirmTitle: t('invitations.cancel'),
      cancelTitle: t('invitations.keep'),
      isDanger: true,
    });
    if (isConfirmed) {
      await dispatch(cancelInvitation(id));
      showToast(t('invitations.cancelled'));
    }
  };

  const getMenuItems = invitation =>
    [
      {
        title: t('invitations.resend'),
        icon: 'email-sync-outline',
        isDisabled: isTrialEnded,
        action: resendMail,
      },
      {
        title: t('invitations.copyLink'),
        icon: 'link-variant',
        isDisabled: isTrialEnded,
        action: showLink,
      },
      {
        title: t('invitations.cancel'),
        icon: 'close-circle-outline',
        isDanger: true,
        action: confirmCancellation,
      },
    ].map(({ action, ...item }) => ({
      ...item,
      onPress: () => run(() => action(invitation)),
    }));

  return { getMenuItems, link, closeLink: () => setLink(null) };
};

export default useInvitationActions;

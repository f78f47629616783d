import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Banner from '../../../../Components/Banner';
import Dialog from '../../../../Components/Dialog';
import { sendOutboxNow } from '../../../../Controllers/outbox';
import { signOut } from '../../../../Controllers/session';
import { AppError } from '../../../../Core/errors';
import useAction from '../../../../Hooks/useAction';
import {
  selectOutboxItems,
  selectUnsentCount,
} from '../../../../Redux/selectors';

const selectWaitingItem = state =>
  selectOutboxItems(state).find(item =>
    ['queued', 'sending'].includes(item.state),
  );

const sendWaitingItems = () => async (dispatch, getState) => {
  await dispatch(sendOutboxNow());
  const item = selectWaitingItem(getState());
  if (item) {
    throw new AppError(item.errorCode ?? 'no_connection');
  }
};

/** Warns that signing out deletes unsent work, and offers to send what is queued first. */
const SignOutDialog = ({ onClose }) => {
  const { t } = useTranslation('phoneSettings');
  const dispatch = useDispatch();
  const unsentCount = useSelector(selectUnsentCount);
  const canSend = useSelector(state => Boolean(selectWaitingItem(state)));
  const send = useAction(() => dispatch(sendWaitingItems()));
  const confirm = useAction(() => dispatch(signOut()));

  return (
    <Dialog
      title={t('signOut.title')}
      message={t('signOut.message')}
      error={confirm.error ?? (canSend ? send.error : null)}
      onClose={onClose}
      actions={[
        { title: t('common:cancel'), variant: 'neutral', onPress: onClose },
        {
          title: t(unsentCount > 0 ? 'signOut.discard' : 'signOut.action'),
          variant: canSend ? 'dangerOutline' : 'danger',
          isLoading: confirm.isPending,
          onPress: () => confirm.run(),
        },
        canSend && {
          title: t('signOut.sendFirst'),
          icon: 'send-outline',
          isLoading: send.isPending,
          onPress: () => send.run(),
        },
      ]}
    >
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          title={t('signOut.unsent', { count: unsentCount })}
          message={t('signOut.unsentMessage', { count: unsentCount })}
        />
      )}
    </Dialog>
  );
};

export default SignOutDialog;

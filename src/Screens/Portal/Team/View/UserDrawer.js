import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../../Components/Button';
import ErrorBanner from '../../../../Components/ErrorBanner';
import Drawer from '../../../../Components/Portal/Drawer';
import SectionBand from '../../../../Components/SectionBand';
import StatusPill from '../../../../Components/StatusPill';
import { setUserActive, updateUser } from '../../../../Controllers/team/users';
import useAction from '../../../../Hooks/useAction';
import useConfirm from '../../../../Hooks/useConfirm';
import useLeaveGuard from '../../../../Hooks/useLeaveGuard';
import useToast from '../../../../Hooks/useToast';
import { selectIsTrialEnded, selectUser } from '../../../../Redux/selectors';
import { makeStyles } from '../../../../Themes';
import DeviceList from './DeviceList';
import MembershipFields from './MembershipFields';

/** One user's role, groups and devices, with deactivation. `draft` is the edited user, or null. */
const UserDrawer = ({
  user,
  groups,
  draft,
  onDraftChange,
  onChanged,
  onClose,
}) => {
  const { t } = useTranslation('team');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const styles = useStyles();
  const { showToast } = useToast();
  const isSelf = useSelector(selectUser).id === user.id;
  const isTrialEnded = useSelector(selectIsTrialEnded);
  const name = user.displayName;
  useLeaveGuard(draft !== null);

  const confirmOwnDemotion = () =>
    confirm({
      title: t('users.demoteTitle'),
      message: t('users.demoteMessage'),
      confirmTitle: t('users.demote'),
      isDanger: true,
    });

  const saving = useAction(async () => {
    if (isSelf && draft.role !== 'admin' && !(await confirmOwnDemotion())) {
      return;
    }
    await dispatch(updateUser(user.id, draft));
    await onChanged();
    onDraftChange(null);
    showToast(t('users.saved', { name }));
  });

  const confirmDeactivation = () =>
    confirm({
      title: t('users.deactivateTitle', { name }),
      message: t('users.deactivateMessage'),
      confirmTitle: t('users.deactivate'),
      isDanger: true,
    });

  const activation = useAction(
    async () => {
      if (user.active && !(await confirmDeactivation())) {
        return;
      }
      await dispatch(setUserActive(user.id, !user.active));
      await onChanged();
      showToast(
        t(user.active ? 'users.deactivatedNotice' : 'users.reactivatedNotice', {
          name,
        }),
      );
    },
    { isErrorToasted: true },
  );

  return (
    <Drawer
      title={name}
      subtitle={user.email}
      badge={
        !user.active && (
          <StatusPill tone="danger" label={t('users.deactivated')} />
        )
      }
      onClose={onClose}
      footer={
        <>
          {!isSelf && (
            <Button
              variant={user.active ? 'dangerOutline' : 'neutral'}
              icon={
                user.active ? 'account-off-outline' : 'account-check-outline'
              }
              title={t(user.active ? 'users.deactivate' : 'users.reactivate')}
              isDisabled={!user.active && isTrialEnded}
              onPress={activation.run}
              style={styles.activation}
            />
          )}
          <Button
            title={t('saveChanges')}
            isDisabled={!draft}
            isLoading={saving.isPending}
            onPress={saving.run}
          />
        </>
      }
    >
      <SectionBand title={t('users.access')} headingLevel={3} />
      <MembershipFields
        groups={groups}
        value={draft ?? user}
        onChange={onDraftChange}
        isDisabled={isTrialEnded}
      />
      <ErrorBanner error={saving.error} />
      <SectionBand title={t('devices.title')} headingLevel={3} />
      <DeviceList key={user.active} userId={user.id} />
    </Drawer>
  );
};

const useStyles = makeStyles(() => ({ activation: { marginRight: 'auto' } }));

export default UserDrawer;

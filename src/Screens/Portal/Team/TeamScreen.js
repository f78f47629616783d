import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../../Components/Button';
import ErrorBanner from '../../../Components/ErrorBanner';
import ErrorState from '../../../Components/ErrorState';
import Page from '../../../Components/Portal/Page';
import Tabs from '../../../Components/Portal/Tabs';
import SkeletonList from '../../../Components/SkeletonList';
import useDiscardConfirmation from '../../../Hooks/useDiscardConfirmation';
import { selectIsTrialEnded } from '../../../Redux/selectors';
import PermissionsTab from './Matrix/PermissionsTab';
import SaveStatus from './Matrix/SaveStatus';
import useTeam from './useTeam';
import GroupDialog, { NEW_GROUP } from './View/GroupDialog';
import GroupTable from './View/GroupTable';
import InvitationTable from './View/InvitationTable';
import InviteDialog from './View/InviteDialog';
import UserDrawer from './View/UserDrawer';
import UserTable from './View/UserTable';

const TABS = ['users', 'groups', 'rights'];

const TeamScreen = ({ navigation, route }) => {
  const { t } = useTranslation('team');
  const isTrialEnded = useSelector(selectIsTrialEnded);
  const { data: team, error, isLoading, reload } = useTeam();
  const [openUserId, setOpenUserId] = useState(null);
  // A copy of the open user from the first edit on, so that it keeps the revision that was edited.
  const [userDraft, setUserDraft] = useState(null);
  const confirmDiscard = useDiscardConfirmation(userDraft !== null);
  const [editedGroup, setEditedGroup] = useState(null);
  const [saveStatus, setSaveStatus] = useState(null);
  const tab = TABS.includes(route.params?.tab) ? route.params.tab : TABS[0];
  const openUser =
    tab === 'users' && team?.users.find(user => user.id === openUserId);
  const counts = { users: team?.users.length, groups: team?.groups.length };
  const canAdd = Boolean(team) && !isTrialEnded;
  const createGroup = () => setEditedGroup(NEW_GROUP);

  const replaceOpenUser = userId => {
    setUserDraft(null);
    setOpenUserId(userId);
  };

  const requestOpenUser = userId => {
    if (userId !== openUserId) {
      confirmDiscard(() => replaceOpenUser(userId));
    }
  };

  const requestTab = nextTab => {
    if (nextTab !== tab) {
      confirmDiscard(() => {
        replaceOpenUser(null);
        navigation.setParams({ tab: nextTab });
      });
    }
  };

  const renderTab = () => {
    if (tab === 'groups') {
      return (
        <GroupTable
          team={team}
          onCreate={createGroup}
          onEdit={setEditedGroup}
          onChanged={reload}
        />
      );
    }
    if (tab === 'rights') {
      return (
        <PermissionsTab
          groups={team.groups}
          onCreateGroup={createGroup}
          onSaveStatusChange={setSaveStatus}
        />
      );
    }
    return (
      <>
        <InvitationTable team={team} onChanged={reload} />
        <UserTable
          team={team}
          openUserId={openUserId}
          onOpen={requestOpenUser}
        />
      </>
    );
  };

  return (
    <Page
      title={t('common:sections.Team')}
      subtitle={t('subtitle')}
      isScrollable={tab !== 'rights'}
      actions={
        <>
          <Button
            variant="neutral"
            icon="account-multiple-plus-outline"
            title={t('groups.create')}
            isDisabled={!canAdd}
            onPress={createGroup}
          />
          <Button
            icon="account-plus-outline"
            title={t('invite.title')}
            isDisabled={!canAdd}
            onPress={() =>
              navigation.setParams({ tab: 'users', action: 'invite' })
            }
          />
        </>
      }
      aside={
        openUser && (
          <UserDrawer
            key={openUser.id}
            user={openUser}
            groups={team.groups}
            draft={userDraft}
            onDraftChange={setUserDraft}
            onChanged={reload}
            onClose={() => requestOpenUser(null)}
          />
        )
      }
    >
      <Tabs
        label={t('common:sections.Team')}
        tabs={TABS.map(value => ({
          value,
          label: t(`tabs.${value}`),
          count: counts[value],
        }))}
        value={tab}
        onChange={requestTab}
        trailing={tab === 'rights' && <SaveStatus status={saveStatus} />}
      />
      {isLoading && <SkeletonList rowCount={6} />}
      {error && !team && <ErrorState error={error} onRetry={reload} />}
      {team && (
        <ErrorBanner
          error={error}
          action={{ title: t('common:retry'), onPress: reload }}
        />
      )}
      {team && renderTab()}
      {canAdd && route.params?.action === 'invite' && (
        <InviteDialog
          groups={team.groups}
          onInvited={reload}
          onClose={() => navigation.setParams({ action: undefined })}
        />
      )}
      {editedGroup && (
        <GroupDialog
          group={editedGroup}
          users={team.users}
          onSaved={reload}
          onClose={() => setEditedGroup(null)}
        />
      )}
    </Page>
  );
};

export default TeamScreen;

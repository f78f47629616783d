import { lazy, Suspense, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import Button from '../../../Components/Button';
import Card from '../../../Components/Card';
import EmptyState from '../../../Components/EmptyState';
import Page from '../../../Components/Portal/Page';
import { groupContacts } from '../../../Core/contacts/search';
import useRecordName from '../../../Hooks/useRecordName';
import {
  selectManagedContactGroups,
  selectSortedContactGroups,
} from '../../../Redux/contactSelectors';
import {
  selectContacts,
  selectIsAdmin,
  selectIsTrialEnded,
} from '../../../Redux/selectors';
import { makeStyles } from '../../../Themes';
import FirstSyncGate from '../../FirstSyncGate';
import useGroupActions from './useGroupActions';
import ContactDialog from './View/ContactDialog';
import ContactPanel from './View/ContactPanel';
import GroupPanel from './View/GroupPanel';

const ImportDialog = lazy(() => import('./Import/ImportDialog'));

const ContactsScreen = () => {
  const { t } = useTranslation('contacts');
  const getName = useRecordName();
  const styles = useStyles();
  const isAdmin = useSelector(selectIsAdmin);
  const isTrialEnded = useSelector(selectIsTrialEnded);
  const groups = useSelector(selectSortedContactGroups);
  const managedGroups = useSelector(selectManagedContactGroups, shallowEqual);
  const contacts = useSelector(selectContacts);
  const contactsByGroupId = useMemo(() => groupContacts(contacts), [contacts]);
  const [openedGroupId, setOpenedGroupId] = useState(null);
  // { contact } edits a contact; {} creates one.
  const [editor, setEditor] = useState(null);
  const [isImporting, setIsImporting] = useState(false);
  const groupActions = useGroupActions({
    contactsByGroupId,
    onCreated: setOpenedGroupId,
  });

  const group = groups.find(({ id }) => id === openedGroupId) ?? null;
  const canCreateGroup = isAdmin && !isTrialEnded;
  const canAdd = managedGroups.length > 0;
  const defaultGroupId = (
    managedGroups.includes(group) ? group : managedGroups[0]
  )?.id;
  const groupOptions = managedGroups.map(managedGroup => ({
    value: managedGroup.id,
    label: getName(managedGroup),
  }));

  const actions = groups.length > 0 && (
    <>
      {canCreateGroup && (
        <Button
          title={t('group.new')}
          icon="folder-plus-outline"
          variant="neutral"
          onPress={groupActions.create}
        />
      )}
      {canAdd && (
        <>
          <Button
            title={t('import.action')}
            icon="tray-arrow-up"
            variant="neutral"
            onPress={() => setIsImporting(true)}
          />
          <Button
            title={t('editor.new')}
            icon="plus"
            onPress={() => setEditor({})}
          />
        </>
      )}
    </>
  );

  return (
    <Page
      title={t('title')}
      subtitle={t('portal.subtitle')}
      actions={actions}
      isScrollable={false}
    >
      <FirstSyncGate>
        {groups.length === 0 ? (
          <Card style={styles.filling}>
            <EmptyState
              icon="account-box-outline"
              title={t(isAdmin ? 'portal.emptyTitle' : 'empty.title')}
              message={t(isAdmin ? 'portal.emptyMessage' : 'empty.message')}
              action={
                canCreateGroup && {
                  title: t('group.new'),
                  icon: 'plus',
                  onPress: groupActions.create,
                }
              }
            />
          </Card>
        ) : (
          <View style={styles.panels}>
            <GroupPanel
              groups={groups}
              contactsByGroupId={contactsByGroupId}
              totalCount={contacts.length}
              openedGroup={group}
              onOpen={setOpenedGroupId}
            />
            <ContactPanel
              key={group?.id}
              group={group}
              groupOptions={groupOptions}
              groupActions={groupActions}
              onOpenContact={contact => setEditor({ contact })}
            />
          </View>
        )}
      </FirstSyncGate>
      {groupActions.dialog}
      {editor && (
        <ContactDialog
          key={editor.contact?.revision}
          contact={editor.contact}
          groupOptions={groupOptions}
          defaultGroupId={defaultGroupId}
          onReload={contact => setEditor({ contact })}
          onClose={() => setEditor(null)}
        />
      )}
      {isImporting && (
        <Suspense>
          <ImportDialog
            groupOptions={groupOptions}
            defaultGroupId={defaultGroupId}
            onClose={() => setIsImporting(false)}
          />
        </Suspense>
      )}
    </Page>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  filling: { flex: 1 },
  panels: { flex: 1, flexDirection: 'row', gap: spacing.lg },
}));

export default ContactsScreen;

import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../../Components/Button';
import EmptyState from '../../../../Components/EmptyState';
import IconButton from '../../../../Components/IconButton';
import DataTable from '../../../../Components/Portal/DataTable';
import { useIsNarrowWindow } from '../../../../Components/Portal/SidePanel';
import SearchField from '../../../../Components/SearchField';
import Text from '../../../../Components/Text';
import { searchContacts } from '../../../../Core/contacts/search';
import useContactName from '../../../../Hooks/useContactName';
import useRecordName from '../../../../Hooks/useRecordName';
import { selectContactIndex } from '../../../../Redux/contactSelectors';
import { makeStyles } from '../../../../Themes';
import useContactActions from '../useContactActions';
import useContactColumns from '../useContactColumns';
import SelectionBar from './SelectionBar';

const PAGE_SIZE = 50;

/** The contacts of `group`, or all contacts if it is null. */
const ContactPanel = ({ group, groupOptions, groupActions, onOpenContact }) => {
  const { t } = useTranslation('contacts');
  const getName = useRecordName();
  const getContactName = useContactName();
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const contactIndex = useSelector(selectContactIndex);
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState(new Set());
  const deferredQuery = useDeferredValue(query);

  const contacts = useMemo(
    () =>
      searchContacts(contactIndex, deferredQuery).filter(
        contact => !group || contact.contactGroupId === group.id,
      ),
    [contactIndex, deferredQuery, group],
  );
  // Actions apply only to selected contacts that the search still shows.
  const selectedContacts = contacts.filter(contact =>
    selectedIds.has(contact.id),
  );

  const title = group ? getName(group) : t('allContacts');
  const managedGroupIds = new Set(groupOptions.map(option => option.value));
  const canManage = contact => managedGroupIds.has(contact.contactGroupId);
  const clearSelection = () => setSelectedIds(new Set());
  const actions = useContactActions({
    title,
    groupOptions,
    onChanged: clearSelection,
  });
  const columns = useContactColumns({ actions, canManage, onOpenContact });

  const header =
    selectedContacts.length > 0 ? (
      <SelectionBar
        contacts={selectedContacts}
        totalCount={contacts.length}
        canManage={selectedContacts.every(canManage)}
        actions={actions}
        onSelectAll={() =>
          setSelectedIds(new Set(contacts.map(({ id }) => id)))
        }
        onClear={clearSelection}
      />
    ) : (
      <View style={styles.header}>
        <View style={[styles.heading, isNarrow && styles.fullWidth]}>
          <Text
            variant="header"
            headingLevel={2}
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </Text>
          {managedGroupIds.has(group?.id) && (
            <>
              <IconButton
                icon="pencil-outline"
                size="small"
                label={t('group.rename')}
                onPress={() => groupActions.rename(group)}
              />
              <IconButton
                icon="trash-can-outline"
                size="small"
                label={t('group.delete')}
                onPress={() => groupActions.remove(group)}
              />
            </>
          )}
        </View>
        <View style={styles.tools}>
          <SearchField
            placeholder={t('search.placeholder')}
            value={query}
            onChangeText={setQuery}
            style={styles.search}
          />
          <Button
            icon="tray-arrow-down"
            variant="neutral"
            title={t('export.action')}
            isDisabled={contacts.length === 0}
            onPress={() => actions.exportCsv(contacts)}
          />
        </View>
      </View>
    );

  const empty = query.trim() ? (
    <EmptyState
      isCompact
      title={t('common:noResults')}
      message={t('search.noResults')}
    />
  ) : (
    <EmptyState
      isCompact
      icon="account-box-outline"
      title={t('group.emptyTitle')}
      message={groupOptions.length > 0 && t('group.emptyMessage')}
    />
  );

  return (
    <>
      <DataTable
        isFilling
        label={title}
        header={header}
        columns={columns}
        rows={contacts}
        empty={empty}
        getRowLabel={getContactName}
        onRowPress={onOpenContact}
        selectedIds={selectedIds}
        onSelectionChange={setSelectedIds}
        pageSize={PAGE_SIZE}
        pageResetKey={deferredQuery}
      />
      {actions.dialog}
    </>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  heading: {
    flexGrow: 100,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
  fullWidth: { width: '100%', minHeight: 32 },
  title: { flexShrink: 1, marginRight: 6 },
  tools: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  search: { flexGrow: 1, width: 256 },
}));

export default ContactPanel;

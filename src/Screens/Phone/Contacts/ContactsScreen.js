import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import EmptyState from '../../../Components/EmptyState';
import FilterChips from '../../../Components/FilterChips';
import { getRowPosition } from '../../../Components/Phone/ListRow';
import OfflineBanner from '../../../Components/Phone/OfflineBanner';
import Screen from '../../../Components/Phone/Screen';
import SearchField from '../../../Components/SearchField';
import SectionBand from '../../../Components/SectionBand';
import { groupContacts, searchContacts } from '../../../Core/contacts/search';
import useFormatters from '../../../Hooks/useFormatters';
import useRecordName from '../../../Hooks/useRecordName';
import {
  selectContactIndex,
  selectSortedContactGroups,
} from '../../../Redux/contactSelectors';
import { makeStyles } from '../../../Themes';
import FirstSyncGate from '../../FirstSyncGate';
import useListQuery from '../useListQuery';
import useManualSync from '../useManualSync';
import ContactRow from './Items/ContactRow';

const listItems = (groups, contactsByGroupId) =>
  groups.flatMap(group => {
    const contacts = contactsByGroupId.get(group.id) ?? [];
    const rows = contacts.map((contact, index) => ({
      record: contact,
      position: getRowPosition(index, contacts.length),
    }));
    return rows.length > 0
      ? [{ record: group, count: rows.length }, ...rows]
      : [];
  });

const getItemType = item => (item.position ? 'contact' : 'group');
const getItemKey = item => item.record.id;

const ContactsScreen = () => {
  const { t } = useTranslation('contacts');
  const format = useFormatters();
  const getName = useRecordName();
  const styles = useStyles();
  const sync = useManualSync();
  const contactIndex = useSelector(selectContactIndex);
  const groups = useSelector(selectSortedContactGroups);
  const [query, setQuery] = useState('');
  const [groupId, setGroupId] = useState(null);
  const listQuery = useListQuery(query);
  const selectedGroup = groups.find(group => group.id === groupId);
  const hasContacts = contactIndex.length > 0;

  const contactsByGroupId = useMemo(
    () => groupContacts(searchContacts(contactIndex, listQuery)),
    [contactIndex, listQuery],
  );
  const items = useMemo(
    () =>
      listItems(selectedGroup ? [selectedGroup] : groups, contactsByGroupId),
    [groups, selectedGroup, contactsByGroupId],
  );
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listQuery, groupId]);

  const chipOptions = [
    { value: null, label: t('common:all') },
    ...groups.map(group => ({
      value: group.id,
      label: getName(group),
      count: contactsByGroupId.get(group.id)?.length ?? 0,
    })),
  ];

  const renderItem = ({ item }) =>
    item.position ? (
      <ContactRow contact={item.record} position={item.position} />
    ) : (
      <SectionBand
        title={getName(item.record)}
        detail={format.formatNumber(item.count)}
        style={styles.band}
      />
    );

  const empty = listQuery.trim() ? (
    <EmptyState title={t('common:noResults')} message={t('search.noResults')} />
  ) : (
    <EmptyState
      icon="account-box-outline"
      title={t(hasContacts ? 'group.emptyTitle' : 'empty.title')}
      message={t('empty.message')}
    />
  );

  return (
    <Screen
      title={t('title')}
      banner={<OfflineBanner message={t('offline')} />}
    >
      <FirstSyncGate skeletonStyle={styles.skeleton}>
        {hasContacts && (
          <SearchField
            placeholder={t('search.placeholder')}
            value={query}
            onChangeText={setQuery}
            style={styles.search}
          />
        )}
        {hasContacts && groups.length > 1 && (
          <FilterChips
            label={t('groups')}
            options={chipOptions}
            value={selectedGroup?.id ?? null}
            onChange={setGroupId}
            contentStyle={styles.chips}
          />
        )}
        <FlashList
          ref={listRef}
          data={items}
          renderItem={renderItem}
          keyExtractor={getItemKey}
          getItemType={getItemType}
          ListEmptyComponent={empty}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
          refreshing={sync.isPending}
          onRefresh={sync.run}
        />
      </FirstSyncGate>
    </Screen>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  skeleton: { margin: spacing.lg },
  search: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    marginBottom: spacing.sm,
  },
  chips: { paddingHorizontal: spacing.lg },
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  band: { marginTop: spacing.md, marginBottom: spacing.sm },
}));

export default ContactsScreen;

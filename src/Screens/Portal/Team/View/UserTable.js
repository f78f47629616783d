import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Avatar from '../../../../Components/Avatar';
import Icon from '../../../../Components/Icon';
import DataTable from '../../../../Components/Portal/DataTable';
import { useIsNarrowWindow } from '../../../../Components/Portal/SidePanel';
import StatusPill from '../../../../Components/StatusPill';
import { filterBySearch } from '../../../../Core/format';
import useFormatters from '../../../../Hooks/useFormatters';
import NameCell from '../Items/NameCell';
import TableHeading from '../Items/TableHeading';
import useGroupNames from '../useGroupNames';

const PAGE_SIZE = 25;

const getUserColumns = ({ t, formatRecentDateTime, getGroupNames }) => [
  {
    key: 'name',
    title: t('common:name'),
    flex: 3,
    minWidth: 200,
    render: user => (
      <NameCell
        leading={
          <Avatar
            name={user.displayName}
            size={36}
            tone={user.active ? 'auto' : 'neutral'}
          />
        }
        title={user.displayName}
        subtitle={user.email}
      />
    ),
  },
  {
    key: 'role',
    title: t('role.label'),
    width: 116,
    render: ({ active, role }) =>
      active ? (
        <StatusPill
          label={t(`common:role.${role}`)}
          tone={role === 'admin' ? 'primary' : 'neutral'}
        />
      ) : (
        <StatusPill label={t('users.deactivated')} tone="danger" />
      ),
  },
  {
    key: 'groups',
    title: t('tabs.groups'),
    flex: 2,
    render: user => getGroupNames(user.groupIds),
  },
  {
    key: 'deviceCount',
    title: t('devices.title'),
    width: 80,
    isOptional: true,
    isWideOnly: true,
  },
  {
    key: 'lastSeenAt',
    title: t('users.lastSync'),
    width: 140,
    color: 'textSecondary',
    isOptional: true,
    render: ({ lastSeenAt }) =>
      lastSeenAt ? formatRecentDateTime(lastSeenAt) : '–',
  },
  {
    key: 'chevron',
    title: t('common:actions'),
    width: 40,
    isTitleHidden: true,
    render: () => <Icon name="chevron-right" size={20} />,
  },
];

/** All users; a row opens the user's drawer, which leaves room for fewer columns. */
const UserTable = ({ team: { users, groups }, openUserId, onOpen }) => {
  const { t } = useTranslation('team');
  const { formatRecentDateTime } = useFormatters();
  const getGroupNames = useGroupNames(groups);
  const [query, setQuery] = useState('');
  const isNarrow = useIsNarrowWindow();
  const columns = getUserColumns({ t, formatRecentDateTime, getGroupNames });
  const rows = useMemo(
    () =>
      filterBySearch(
        users,
        query,
        user =>
          `${user.displayName} ${user.email} ${getGroupNames(user.groupIds)}`,
      ),
    [users, query, getGroupNames],
  );

  return (
    <DataTable
      label={t('tabs.users')}
      header={
        <TableHeading
          title={t('tabs.users')}
          search={{
            placeholder: t('users.search'),
            value: query,
            onChangeText: setQuery,
          }}
        />
      }
      columns={columns.filter(
        ({ isOptional, isWideOnly }) =>
          !(isOptional && openUserId) && !(isWideOnly && isNarrow),
      )}
      rows={rows}
      pageSize={PAGE_SIZE}
      pageResetKey={query}
      activeRowId={openUserId}
      onRowPress={user => onOpen(user.id)}
    />
  );
};

export default UserTable;

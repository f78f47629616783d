import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import IconCircle from '../../../../Components/IconCircle';
import DataTable from '../../../../Components/Portal/DataTable';
import Menu from '../../../../Components/Portal/Menu';
import { deleteGroup } from '../../../../Controllers/team/groups';
import { compareText, filterBySearch } from '../../../../Core/format';
import useAction from '../../../../Hooks/useAction';
import useConfirm from '../../../../Hooks/useConfirm';
import useToast from '../../../../Hooks/useToast';
import { selectIsTrialEnded } from '../../../../Redux/selectors';
import NameCell from '../Items/NameCell';
import TableHeading from '../Items/TableHeading';
import NoGroups from './NoGroups';

const PAGE_SIZE = 25;
// More than fit on one line.
const MAX_LISTED_MEMBER_COUNT = 20;

/** All groups with their members; a row opens the group for editing. */
const GroupTable = ({
  team: { groups, users },
  onCreate,
  onEdit,
  onChanged,
}) => {
  const { t } = useTranslation('team');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const isTrialEnded = useSelector(selectIsTrialEnded);
  const [query, setQuery] = useState('');
  const namesByUserId = useMemo(
    () => new Map(users.map(user => [user.id, user.displayName])),
    [users],
  );

  const deletion = useAction(
    async ({ id, name }) => {
      const isConfirmed = await confirm({
        title: t('groups.deleteTitle', { name }),
        message: t('groups.deleteMessage'),
        confirmTitle: t('groups.delete'),
        isDanger: true,
      });
      if (isConfirmed) {
        await dispatch(deleteGroup(id));
        await onChanged();
        showToast(t('groups.deleted', { name }));
      }
    },
    { isErrorToasted: true },
  );

  const getMemberNames = ({ memberIds }) =>
    memberIds
      .slice(0, MAX_LISTED_MEMBER_COUNT)
      .map(id => namesByUserId.get(id))
      .filter(Boolean)
      .sort(compareText)
      .join(', ') || t('groups.noMembers');

  const getMenuItems = group => [
    {
      title: t('groups.edit'),
      icon: 'pencil-outline',
      isDisabled: isTrialEnded,
      onPress: () => onEdit(group),
    },
    {
      title: t('groups.delete'),
      icon: 'trash-can-outline',
      isDanger: true,
      isDisabled: isTrialEnded,
      onPress: () => deletion.run(group),
    },
  ];

  const columns = [
    {
      key: 'name',
      title: t('common:name'),
      minWidth: 200,
      render: group => (
        <NameCell
          leading={<IconCircle icon="account-multiple-outline" size={36} />}
          title={group.name}
          subtitle={t('groups.userCount', { count: group.memberIds.length })}
        />
      ),
    },
    {
      key: 'members',
      title: t('groups.members'),
      flex: 2,
      color: 'textSecondary',
      render: getMemberNames,
    },
    {
      key: 'actions',
      title: t('common:actions'),
      width: 48,
      isTitleHidden: true,
      render: group => (
        <Menu
          label={t('common:moreActions', { name: group.name })}
          items={getMenuItems(group)}
        />
      ),
    },
  ];

  if (groups.length === 0) {
    return <NoGroups onCreate={onCreate} />;
  }
  return (
    <DataTable
      label={t('tabs.groups')}
      header={
        <TableHeading
          title={t('tabs.groups')}
          search={{
            placeholder: t('groups.search'),
            value: query,
            onChangeText: setQuery,
          }}
        />
      }
      columns={columns}
      rows={filterBySearch(groups, query, group => group.name)}
      pageSize={PAGE_SIZE}
      pageResetKey={query}
      onRowPress={isTrialEnded ? undefined : onEdit}
    />
  );
};

export default GroupTable;

import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../Components/Button';
import IconCircle from '../../../Components/IconCircle';
import DataTable from '../../../Components/Portal/DataTable';
import Page from '../../../Components/Portal/Page';
import Select from '../../../Components/Portal/Select';
import Text from '../../../Components/Text';
import { loadAuditEvents } from '../../../Controllers/team/audit';
import useFormatters from '../../../Hooks/useFormatters';
import useLoader from '../../../Hooks/useLoader';
import {
  selectContactGroups,
  selectFolders,
  selectForms,
  selectTenant,
} from '../../../Redux/selectors';
import { makeStyles } from '../../../Themes';
import NameCell from '../Team/Items/NameCell';
import useTeam from '../Team/useTeam';
import { AUDIT_ACTIONS } from './auditActions';
import { describeAuditEvent } from './describeAuditEvent';

const PAGE_SIZE = 50;

const useNamesById = team => {
  const tenant = useSelector(selectTenant);
  const forms = useSelector(selectForms);
  const folders = useSelector(selectFolders);
  const contactGroups = useSelector(selectContactGroups);

  return useMemo(() => {
    const records = [
      tenant,
      forms,
      folders,
      contactGroups,
      team?.groups ?? [],
      team?.users ?? [],
    ].flat();
    return new Map(
      records.map(record => [record.id, record.name ?? record.displayName]),
    );
  }, [tenant, forms, folders, contactGroups, team]);
};

const getAuditColumns = ({ t, formatDateTime, namesById }) => [
  {
    key: 'action',
    title: t('audit.event'),
    flex: 2,
    minWidth: 210,
    render: ({ action }) => (
      <NameCell
        leading={<IconCircle size={32} {...AUDIT_ACTIONS[action]} />}
        title={t(`audit.actions.${action}`)}
      />
    ),
  },
  {
    key: 'details',
    title: t('audit.details'),
    flex: 4,
    minWidth: 200,
    render: event => (
      <Text variant="bodySmall" numberOfLines={3}>
        {describeAuditEvent(event, { t, getName: id => namesById.get(id) })}
      </Text>
    ),
  },
  { key: 'actorName', title: t('audit.actor'), flex: 1.5, minWidth: 130 },
  {
    key: 'createdAt',
    title: t('audit.time'),
    width: 164,
    color: 'textSecondary',
    render: event => formatDateTime(event.createdAt),
  },
];

const AuditLogScreen = () => {
  const { t } = useTranslation('team');
  const dispatch = useDispatch();
  const styles = useStyles();
  const { formatDateTime } = useFormatters();
  const { data: team, isLoading: isTeamLoading } = useTeam();
  const namesById = useNamesById(team);
  // `cursors` has one entry per page up to the current one.
  const [query, setQuery] = useState({
    action: null,
    actorId: null,
    cursors: [null],
  });
  const { action, actorId, cursors } = query;
  const {
    data: page,
    error,
    isLoading,
    reload,
  } = useLoader(
    useCallback(
      () =>
        dispatch(
          loadAuditEvents({
            action,
            actorId,
            cursor: cursors.at(-1),
            limit: PAGE_SIZE,
          }),
        ),
      [dispatch, action, actorId, cursors],
    ),
  );
  const restartWith = filter =>
    setQuery({ ...query, ...filter, cursors: [null] });

  return (
    <Page
      title={t('common:sections.AuditLog')}
      subtitle={t('audit.subtitle')}
      isScrollable={false}
      actions={
        <Button
          variant="neutral"
          icon="refresh"
          title={t('audit.refresh')}
          onPress={() => restartWith({})}
        />
      }
    >
      <View style={styles.filters}>
        <Select
          isLabelHidden
          variant="outline"
          icon="filter-variant"
          label={t('audit.event')}
          options={[
            { value: null, label: t('audit.allEvents') },
            ...Object.keys(AUDIT_ACTIONS).map(value => ({
              value,
              label: t(`audit.actions.${value}`),
            })),
          ]}
          value={action}
          onChange={value => restartWith({ action: value })}
          style={styles.filter}
        />
        <Select
          isLabelHidden
          variant="outline"
          icon="account-outline"
          label={t('audit.actor')}
          options={[
            { value: null, label: t('audit.allUsers') },
            ...(team?.users ?? []).map(user => ({
              value: user.id,
              label: user.displayName,
            })),
          ]}
          value={actorId}
          onChange={value => restartWith({ actorId: value })}
          style={styles.filter}
        />
      </View>
      <DataTable
        isFilling
        label={t('common:sections.AuditLog')}
        columns={getAuditColumns({ t, formatDateTime, namesById })}
        rows={isTeamLoading ? [] : page?.events}
        isLoading={isLoading || isTeamLoading}
        error={error}
        onRetry={reload}
        paging={{
          pageIndex: cursors.length - 1,
          pageSize: PAGE_SIZE,
          hasNextPage: Boolean(page?.nextCursor),
          onPageChange: pageIndex =>
            setQuery({
              ...query,
              cursors: [...cursors, page?.nextCursor].slice(0, pageIndex + 1),
            }),
        }}
      />
    </Page>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  filter: { width: 280 },
}));

export default AuditLogScreen;

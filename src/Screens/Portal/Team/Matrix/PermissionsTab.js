import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import EmptyState from '../../../../Components/EmptyState';
import ErrorState from '../../../../Components/ErrorState';
import SkeletonList from '../../../../Components/SkeletonList';
import { syncNow } from '../../../../Controllers/sync';
import {
  listMatrixRows,
  listTargets,
} from '../../../../Core/team/permissionMatrix';
import { selectFolderTree } from '../../../../Redux/documentSelectors';
import {
  selectContactGroups,
  selectForms,
  selectIsTrialEnded,
  selectSyncState,
} from '../../../../Redux/selectors';
import NoGroups from '../View/NoGroups';
import PermissionMatrix from './PermissionMatrix';
import usePermissionLevels from './usePermissionLevels';

/** Loads the data of the permission matrix and shows it, or the state that prevents that. */
const PermissionsTab = ({ groups, onCreateGroup, onSaveStatusChange }) => {
  const { t } = useTranslation('team');
  const dispatch = useDispatch();
  const forms = useSelector(selectForms);
  const folderTree = useSelector(selectFolderTree);
  const contactGroups = useSelector(selectContactGroups);
  const isTrialEnded = useSelector(selectIsTrialEnded);
  const hasSynced = useSelector(state => selectSyncState(state).hasSynced);
  const syncErrorCode = useSelector(state => selectSyncState(state).errorCode);
  const { getLevel, changeLevel, saveStatus, isLoading, error, reload } =
    usePermissionLevels();
  const [query, setQuery] = useState('');
  const targets = useMemo(
    () => listTargets({ forms, folderTree, contactGroups }),
    [forms, folderTree, contactGroups],
  );
  const rows = useMemo(() => listMatrixRows(targets, query), [targets, query]);

  useEffect(() => {
    onSaveStatusChange(saveStatus);
  }, [saveStatus, onSaveStatusChange]);

  if (groups.length === 0) {
    return <NoGroups onCreate={onCreateGroup} />;
  }
  if (error) {
    return <ErrorState error={error} onRetry={reload} />;
  }
  if (!hasSynced && syncErrorCode) {
    return (
      <ErrorState
        error={{ code: syncErrorCode }}
        onRetry={() => dispatch(syncNow())}
      />
    );
  }
  if (isLoading || !hasSynced) {
    return <SkeletonList rowCount={6} />;
  }
  if (targets.length === 0) {
    return (
      <EmptyState
        icon="shield-key-outline"
        title={t('rights.emptyTitle')}
        message={t('rights.emptyMessage')}
      />
    );
  }
  return (
    <PermissionMatrix
      groups={groups}
      rows={rows}
      query={query}
      onQueryChange={setQuery}
      getLevel={getLevel}
      onChange={changeLevel}
      isDisabled={isTrialEnded}
    />
  );
};

export default PermissionsTab;

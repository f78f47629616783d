import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import EmptyState from '../../../../Components/EmptyState';
import ErrorState from '../../../../Components/ErrorState';
import SkeletonList from '../../../../Components/SkeletonList';
import {
  listMatrixRows,
  listTargets,
} from '../../../../Core/team/permissionMatrix';
import { selectFolderTree } from '../../../../Redux/documentSelectors';
import {
  selectContactGroups,
  selectForms,
  selectIsTrialEnded,
} from '../../../../Redux/selectors';
import FirstSyncGate from '../../../FirstSyncGate';
import NoGroups from '../View/NoGroups';
import PermissionMatrix from './PermissionMatrix';
import usePermissionLevels from './usePermissionLevels';

/** Loads the data of the permission matrix and shows it, or the state that prevents that. */
const PermissionsTab = ({ groups, onCreateGroup, onSaveStatusChange }) => {
  const { t } = useTranslation('team');
  const forms = useSelector(selectForms);
  const folderTree = useSelector(selectFolderTree);
  const contactGroups = useSelector(selectContactGroups);
  const isTrialEnded = useSelector(selectIsTrialEnded);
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
  if (isLoading) {
    return <SkeletonList rowCount={6} />;
  }
  return (
    <FirstSyncGate>
      {targets.length === 0 ? (
        <EmptyState
          icon="shield-key-outline"
          title={t('rights.emptyTitle')}
          message={t('rights.emptyMessage')}
        />
      ) : (
        <PermissionMatrix
          groups={groups}
          rows={rows}
          query={query}
          onQueryChange={setQuery}
          getLevel={getLevel}
          onChange={changeLevel}
          isDisabled={isTrialEnded}
        />
      )}
    </FirstSyncGate>
  );
};

export default PermissionsTab;

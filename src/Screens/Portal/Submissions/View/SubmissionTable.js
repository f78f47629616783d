import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../../Components/EmptyState';
import DataTable from '../../../../Components/Portal/DataTable';
import { getDisplayTitle } from '../Items/TitleCell';
import useSubmissionColumns from '../useSubmissionColumns';
import SelectionBar from './SelectionBar';

const EmptyList = ({ isFiltered, onClearFilter }) => {
  const { t } = useTranslation('submissions');

  return isFiltered ? (
    <EmptyState
      icon="magnify"
      title={t('empty.filteredTitle')}
      message={t('empty.filteredMessage')}
      action={{ title: t('empty.clearFilters'), onPress: onClearFilter }}
    />
  ) : (
    <EmptyState
      icon="inbox-arrow-down-outline"
      title={t('empty.title')}
      message={t('empty.message')}
    />
  );
};

/** One page of submissions. Actions apply to the ticked rows of that page. */
const SubmissionTable = ({
  list,
  isFiltered,
  onOpen,
  onDeleted,
  onClearFilter,
  onExportReports,
  ...columnOptions
}) => {
  const { t } = useTranslation('submissions');
  const columns = useSubmissionColumns(columnOptions);
  const [selectedIds, setSelectedIds] = useState(() => new Set());
  const selected = list.submissions.filter(({ id }) => selectedIds.has(id));

  return (
    <DataTable
      isFilling
      label={t('title')}
      columns={columns}
      rows={list.submissions}
      paging={list.paging}
      isLoading={list.isLoading}
      error={list.error}
      onRetry={list.retry}
      activeRowId={columnOptions.activeId}
      getRowLabel={getDisplayTitle}
      onRowPress={({ id }) => onOpen(id)}
      selectedIds={new Set(selected.map(({ id }) => id))}
      onSelectionChange={setSelectedIds}
      empty={
        <EmptyList isFiltered={isFiltered} onClearFilter={onClearFilter} />
      }
      header={
        selected.length > 0 &&
        !list.error && (
          <SelectionBar
            submissions={selected}
            onChanged={list.reload}
            onDeleted={onDeleted}
            onExportReports={onExportReports}
            onClear={() => setSelectedIds(new Set())}
          />
        )
      }
    />
  );
};

export default SubmissionTable;

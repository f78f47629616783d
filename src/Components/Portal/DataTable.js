import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { makeStyles } from '../../Themes';
import Card from '../Card';
import Checkbox from '../Checkbox';
import EmptyState from '../EmptyState';
import ErrorBanner from '../ErrorBanner';
import ErrorState from '../ErrorState';
import SkeletonList from '../SkeletonList';
import Pagination from './Pagination';
import { getMinColumnWidth } from './TableCell';
import TableHeader from './TableHeader';
import TableRow from './TableRow';
import usePagedRows from './usePagedRows';

const SELECTION_WIDTH = 40;
const ROW_PADDING = 16;

const getPageCheckState = (pageIds, selectedIds) => {
  const selectedCount = pageIds.filter(id => selectedIds.has(id)).length;
  return selectedCount === pageIds.length || (selectedCount > 0 && 'mixed');
};

const Placeholder = ({ isLoading, error, onRetry, empty }) => {
  const { t } = useTranslation('common');
  if (isLoading) {
    return <SkeletonList isPlain rowCount={5} />;
  }
  if (error) {
    return <ErrorState isCompact error={error} onRetry={onRetry} />;
  }
  return (
    empty ?? (
      <EmptyState
        isCompact
        title={t('noResults')}
        message={t('noResultsHint')}
      />
    )
  );
};

/**
 * A table with loading, error and empty states, optional selection, and paging:
 * its own by `pageSize`, or the caller's by `paging` (Pagination props).
 * A column is `{ key, title, width | flex, minWidth, align, color, isStrong, isTitleHidden, render(row) }`.
 */
const DataTable = ({
  label,
  columns,
  rows,
  getRowId = row => row.id,
  getRowLabel,
  getRowTone,
  onRowPress,
  activeRowId,
  selectedIds,
  onSelectionChange,
  isLoading,
  error,
  onRetry,
  empty,
  header,
  isFilling,
  isPlain,
  pageSize,
  pageResetKey,
  paging: externalPaging,
  style,
}) => {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const { pageRows, paging = externalPaging } = usePagedRows(
    rows ?? [],
    pageSize,
    pageResetKey,
  );
  const pageIds = pageRows.map(getRowId);
  const hasRows = pageRows.length > 0;
  const minWidth = columns.reduce(
    (sum, column) => sum + getMinColumnWidth(column),
    ROW_PADDING + (selectedIds ? SELECTION_WIDTH : 0),
  );

  const renderSelectionCell = (role, checkboxLabel, ids) => {
    const handleChange = isChecked => {
      const newIds = new Set(selectedIds);
      ids.forEach(id => (isChecked ? newIds.add(id) : newIds.delete(id)));
      onSelectionChange(newIds);
    };
    return (
      <View role={role} style={styles.selectionCell}>
        <Checkbox
          isLabelHidden
          label={checkboxLabel}
          isChecked={getPageCheckState(ids, selectedIds)}
          onChange={handleChange}
        />
      </View>
    );
  };

  const renderRow = (row, index) => (
    <TableRow
      key={pageIds[index]}
      row={row}
      columns={columns}
      tone={getRowTone?.(row)}
      isActive={pageIds[index] === activeRowId}
      isSelected={selectedIds?.has(pageIds[index])}
      onPress={onRowPress && (() => onRowPress(row))}
      selectionCell={
        selectedIds &&
        renderSelectionCell(
          'cell',
          t('selectNamed', { name: getRowLabel?.(row) ?? index + 1 }),
          [pageIds[index]],
        )
      }
    />
  );

  return (
    <Card
      isPadded={false}
      style={[isFilling && styles.filling, isPlain && styles.plain, style]}
    >
      {header}
      {hasRows && (
        <ErrorBanner
          error={error}
          action={onRetry && { title: t('retry'), onPress: onRetry }}
          style={styles.error}
        />
      )}
      {hasRows ? (
        <ScrollView
          horizontal
          style={styles.scroller}
          contentContainerStyle={[styles.scrollerContent, { minWidth }]}
        >
          <View
            role="table"
            aria-label={label}
            aria-busy={isLoading}
            style={styles.filling}
          >
            <TableHeader
              columns={columns}
              selectionCell={
                selectedIds &&
                renderSelectionCell('columnheader', t('selectPage'), pageIds)
              }
            />
            <ScrollView
              key={paging?.pageIndex}
              role="rowgroup"
              tabIndex={onRowPress ? undefined : 0}
              style={styles.body}
            >
              {pageRows.map(renderRow)}
            </ScrollView>
          </View>
        </ScrollView>
      ) : (
        <Placeholder
          isLoading={isLoading}
          error={error}
          onRetry={onRetry}
          empty={empty}
        />
      )}
      {paging && (hasRows || paging.pageIndex > 0) && (
        <Pagination {...paging} rowCount={pageRows.length} />
      )}
    </Card>
  );
};

const useStyles = makeStyles(({ spacing, sizes }) => ({
  filling: { flex: 1 },
  plain: { borderWidth: 0, borderRadius: 0, backgroundColor: 'transparent' },
  error: { margin: spacing.sm },
  // Lets the card's border or the footer's cover the last row's.
  scroller: { marginBottom: -sizes.borderWidth },
  scrollerContent: { width: '100%' },
  body: { outlineOffset: -2 },
  selectionCell: { width: SELECTION_WIDTH, justifyContent: 'center' },
}));

export default DataTable;

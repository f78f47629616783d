import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../Themes';
import Button from '../Button';
import FieldFrame from './Parts/FieldFrame';
import UndoBar from './Parts/UndoBar';
import RowEditorSheet from './Table/RowEditorSheet';
import TablePager from './Table/TablePager';
import TableRow from './Table/TableRow';
import TableTotal from './Table/TableTotal';
import useTableEditing, { ROWS_PER_PAGE } from './Table/useTableEditing';

/** Draws one page of rows, so that a table renders as quickly with 500 rows as with 5. */
const TableField = props => {
  const { field, state, totals, areErrorsShown, CellView } = props;
  const { t } = useTranslation('fill');
  const styles = useStyles();
  const table = useTableEditing(props);
  const rows = state.rows ?? [];
  const firstIndex = table.pageIndex * ROWS_PER_PAGE;

  return (
    <FieldFrame {...props} detail={t('table.rowCount', { count: rows.length })}>
      {rows.length > ROWS_PER_PAGE && (
        <TablePager
          pageIndex={table.pageIndex}
          pageSize={ROWS_PER_PAGE}
          rowCount={rows.length}
          onPageChange={table.setPageIndex}
        />
      )}
      {rows.length > 0 && (
        <View style={styles.rows}>
          {rows
            .slice(firstIndex, firstIndex + ROWS_PER_PAGE)
            .map((row, offset) => (
              <TableRow
                key={row.id}
                columns={field.columns}
                row={row}
                rowNumber={firstIndex + offset + 1}
                isErrorShown={row.id !== table.openRowId}
                onEdit={table.editRow}
                onDelete={table.deleteRow}
              />
            ))}
        </View>
      )}
      {table.removal && (
        <UndoBar
          message={t(`table.${table.removal.type}`, {
            number: table.removal.index + 1,
          })}
          onUndo={table.undoRemoval}
        />
      )}
      <View style={styles.footer}>
        <Button
          title={t('table.addRow')}
          icon="plus"
          variant="tonal"
          style={totals.length === 0 && styles.wideButton}
          onPress={table.addRow}
        />
        {totals.map(total => (
          <TableTotal key={total.field.id} {...total} />
        ))}
      </View>
      {table.openRowIndex >= 0 && (
        <RowEditorSheet
          key={table.openRowId}
          table={field}
          row={rows[table.openRowIndex]}
          rowNumber={table.openRowIndex + 1}
          rowCount={rows.length}
          isNew={table.isOpenRowNew}
          isChanged={table.isOpenRowChanged}
          areErrorsShown={areErrorsShown && !table.isOpenRowNew}
          CellView={CellView}
          onClose={table.closeEditor}
          onDiscard={table.discardChanges}
          onSave={table.keepRow}
          onDelete={table.deleteRow}
          onDuplicate={table.duplicateRow}
        />
      )}
    </FieldFrame>
  );
};

const useStyles = makeStyles(({ colors, spacing, sizes }) => ({
  rows: {
    marginHorizontal: -spacing.md,
    borderTopWidth: sizes.borderWidth,
    borderTopColor: colors.border,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  wideButton: { flex: 1 },
}));

export default TableField;

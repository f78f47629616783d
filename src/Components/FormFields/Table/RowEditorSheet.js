import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { makeStyles } from '../../../Themes';
import Button from '../../Button';
import IconButton from '../../IconButton';
import Sheet from '../../Phone/Sheet';
import { useFormContext } from '../FormContext';
import { isPrefillable } from '../../../Core/tasks/prefill';
import useFieldScrolling from '../useFieldScrolling';
import useGuardedChange from '../useGuardedChange';

/**
 * Edits one row. Each keystroke changes the form, so closing the sheet or killing the app loses nothing.
 * It stays open while photos are being encrypted, because their cell adds them to the row.
 */
const RowEditorSheet = ({
  table,
  row,
  rowNumber,
  rowCount,
  isNew,
  isChanged,
  areErrorsShown,
  CellView,
  onClose,
  onSave,
  onDiscard,
  onDelete,
  onDuplicate,
}) => {
  const { t } = useTranslation('fill');
  const { isPrefill, isCapturing } = useFormContext();
  const { requestChange, dialog } = useGuardedChange();
  const { scrollViewRef, contentRef, fieldNodes, scrollToField } =
    useFieldScrolling();
  const styles = useStyles();
  const sheetRef = useRef(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const columns = table.columns.filter(
    column =>
      row.fields[column.id].isVisible && (!isPrefill || isPrefillable(column)),
  );
  const isErrorCountShown = hasSaveFailed && row.errorCount > 0;

  const saveRow = afterClose => {
    if (row.errorCount > 0) {
      Keyboard.dismiss();
      setHasSaveFailed(true);
      scrollToField(columns.find(column => row.fields[column.id].error)?.id);
      return;
    }
    onSave();
    sheetRef.current.close(afterClose);
  };

  return (
    <Sheet
      ref={sheetRef}
      scrollViewRef={scrollViewRef}
      title={t(isNew ? 'table.newRow' : 'table.editRow', { number: rowNumber })}
      subtitle={
        isErrorCountShown
          ? t('progress.errors', { count: row.errorCount })
          : `${table.label} · ${t('table.rowCount', { count: rowCount })}`
      }
      subtitleColor={isErrorCountShown ? 'danger' : undefined}
      isLocked={isCapturing}
      onClose={onClose}
      headerAction={
        isChanged && (
          <Button
            title={t('table.discard')}
            variant="text"
            size="small"
            isDisabled={isCapturing}
            onPress={() => sheetRef.current.close(onDiscard)}
          />
        )
      }
      footer={
        <>
          <IconButton
            icon="trash-can-outline"
            variant="outline"
            color="danger"
            label={t('table.deleteThisRow')}
            isDisabled={isCapturing}
            onPress={() => sheetRef.current.close(() => onDelete(row.id))}
          />
          <IconButton
            icon="content-copy"
            variant="outline"
            color="primary"
            label={t('table.duplicateRow')}
            isDisabled={isCapturing}
            onPress={() => saveRow(() => onDuplicate(row.id))}
          />
          <Button
            title={t('table.saveRow')}
            isDisabled={isCapturing}
            style={styles.saveButton}
            onPress={() => saveRow()}
          />
        </>
      }
    >
      <View ref={contentRef} collapsable={false} style={styles.cells}>
        {columns.map(column => (
          <CellView
            key={column.id}
            field={column}
            state={row.fields[column.id]}
            tableId={table.id}
            rowId={row.id}
            requestChange={requestChange}
            fieldNodes={fieldNodes}
            areErrorsShown={areErrorsShown || hasSaveFailed}
          />
        ))}
      </View>
      {dialog}
    </Sheet>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  cells: { gap: spacing.lg },
  saveButton: { flex: 1 },
}));

export default RowEditorSheet;

import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { usePlatform } from '../../../Context/PlatformContext';
import { createId } from '../../../Core/crypto';
import { copyRow, createRow } from '../../../Core/form';
import { useFormContext } from '../FormContext';

export const ROWS_PER_PAGE = 10;

const findRowIndex = (rows, rowId) => rows.findIndex(row => row.id === rowId);
const getPageIndex = rowIndex =>
  Math.floor(Math.max(rowIndex, 0) / ROWS_PER_PAGE);

// Compares by content, because both rows are parsed separately after a restart.
const isRowChanged = (row, originalRow) =>
  Boolean(row && originalRow) &&
  JSON.stringify(row.values) !== JSON.stringify(originalRow.values);

/** The state and actions of a table field: its page, its open row and its last deletion or discard. */
const useTableEditing = ({ field, state, errorTarget, requestChange }) => {
  const { crypto, clock } = usePlatform();
  const { initialOpenRow, onOpenRowChange } = useFormContext();
  const fieldId = field.id;
  const rows = state.value ?? [];
  const [openRow, setOpenRow] = useState(
    initialOpenRow?.fieldId === fieldId ? initialOpenRow : null,
  );
  const openRowIndex = findRowIndex(rows, openRow?.rowId);
  const isOpenRowChanged = isRowChanged(
    rows[openRowIndex],
    openRow?.originalRow,
  );
  const [removal, setRemoval] = useState(null);
  const [requestedPageIndex, setPageIndex] = useState(
    getPageIndex(openRowIndex),
  );
  const isOpenRowSavedRef = useRef(false);

  const latestRowsRef = useRef(rows);
  useLayoutEffect(() => {
    latestRowsRef.current = rows;
  });

  useEffect(() => {
    if (errorTarget?.rowId) {
      setPageIndex(
        getPageIndex(findRowIndex(latestRowsRef.current, errorTarget.rowId)),
      );
    }
  }, [errorTarget]);

  const openEditor = useCallback(
    (row, { isNew = false } = {}) => {
      const nextOpenRow = { fieldId, rowId: row.id, originalRow: row, isNew };
      isOpenRowSavedRef.current = false;
      // Undoing a discard would overwrite the edits that follow.
      setRemoval(current => (current?.row.id === row.id ? null : current));
      setOpenRow(nextOpenRow);
      onOpenRowChange?.(nextOpenRow);
    },
    [fieldId, onOpenRowChange],
  );

  const editRow = useCallback(
    rowId => openEditor(latestRowsRef.current.find(row => row.id === rowId)),
    [openEditor],
  );

  const removeRow = useCallback(
    (rowId, onRemoved) =>
      requestChange({ type: 'removeRow', fieldId, rowId }, onRemoved),
    [fieldId, requestChange],
  );

  const insertRow = (row, index, onInserted) =>
    requestChange({ type: 'insertRow', fieldId, row, index }, () => {
      setPageIndex(getPageIndex(index));
      setRemoval(null);
      onInserted?.();
    });

  /** Inserts `row` at `index`, and replaces the row with its id if there is one. */
  const restoreRow = (row, index, onRestored) =>
    removeRow(row.id, () => insertRow(row, index, onRestored));

  const addRow = () => {
    const row = createRow(field, { id: createId(crypto), nowMs: clock.now() });
    insertRow(row, rows.length, () => openEditor(row, { isNew: true }));
  };

  const duplicateRow = rowId => {
    const index = findRowIndex(latestRowsRef.current, rowId);
    const row = copyRow(field, latestRowsRef.current[index], {
      id: createId(crypto),
    });
    insertRow(row, index + 1, () => openEditor(row));
  };

  const deleteRow = useCallback(
    rowId => {
      const index = findRowIndex(latestRowsRef.current, rowId);
      const row = latestRowsRef.current[index];
      if (row) {
        removeRow(rowId, () => setRemoval({ type: 'deleted', row, index }));
      }
    },
    [removeRow],
  );

  const discardChanges = () => {
    const index = openRowIndex;
    const row = latestRowsRef.current[index];
    const offerUndo = () => setRemoval({ type: 'discarded', row, index });
    if (openRow.isNew) {
      removeRow(row.id, offerUndo);
    } else {
      restoreRow(openRow.originalRow, index, offerUndo);
    }
  };

  const closeEditor = () => {
    setOpenRow(null);
    onOpenRowChange?.(null);
    if (openRow.isNew && !isOpenRowChanged && !isOpenRowSavedRef.current) {
      removeRow(openRow.rowId);
    }
  };

  return {
    pageIndex: Math.min(requestedPageIndex, getPageIndex(rows.length - 1)),
    setPageIndex,
    openRowId: openRow?.rowId,
    openRowIndex,
    isOpenRowNew: Boolean(openRow?.isNew),
    isOpenRowChanged,
    removal,
    editRow,
    closeEditor,
    addRow,
    duplicateRow,
    deleteRow,
    discardChanges,
    keepRow: () => {
      isOpenRowSavedRef.current = true;
    },
    undoRemoval: () =>
      restoreRow(removal.row, Math.min(removal.index, rows.length)),
  };
};

export default useTableEditing;

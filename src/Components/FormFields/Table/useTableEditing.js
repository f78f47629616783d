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

/** The state and actions of a table field: its page, its open row and its last deletion. */
const useTableEditing = ({ field, state, errorTarget, requestChange }) => {
  const { crypto, clock } = usePlatform();
  const { initialOpenRow, onOpenRowChange } = useFormContext();
  const fieldId = field.id;
  const rows = state.value ?? [];
  const [openRowId, setOpenRowId] = useState(
    initialOpenRow?.fieldId === fieldId ? initialOpenRow.rowId : null,
  );
  const [newRowId, setNewRowId] = useState(null);
  const [deletion, setDeletion] = useState(null);
  const [requestedPageIndex, setPageIndex] = useState(() =>
    getPageIndex(findRowIndex(rows, openRowId)),
  );
  // The row as `addRow` created it, until the user saves it.
  const unsavedRowRef = useRef(null);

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

  const openRow = useCallback(
    rowId => {
      setOpenRowId(rowId);
      onOpenRowChange?.(rowId && { fieldId, rowId });
    },
    [fieldId, onOpenRowChange],
  );

  const insertRow = (row, index, onInserted) =>
    requestChange({ type: 'insertRow', fieldId, row, index }, () => {
      setPageIndex(getPageIndex(index));
      setDeletion(null);
      onInserted?.();
    });

  const addRow = () => {
    const row = createRow(field, { id: createId(crypto), nowMs: clock.now() });
    insertRow(row, rows.length, () => {
      unsavedRowRef.current = row;
      setNewRowId(row.id);
      openRow(row.id);
    });
  };

  const duplicateRow = rowId => {
    const index = findRowIndex(latestRowsRef.current, rowId);
    const row = copyRow(field, latestRowsRef.current[index], {
      id: createId(crypto),
    });
    insertRow(row, index + 1, () => openRow(row.id));
  };

  const deleteRow = useCallback(
    rowId => {
      const index = findRowIndex(latestRowsRef.current, rowId);
      const row = latestRowsRef.current[index];
      if (row) {
        requestChange({ type: 'removeRow', fieldId, rowId }, () =>
          setDeletion({ row, index }),
        );
      }
    },
    [fieldId, requestChange],
  );

  const closeRow = () => {
    const unsavedRow = unsavedRowRef.current;
    unsavedRowRef.current = null;
    setNewRowId(null);
    openRow(null);
    // An edit replaces the row object, so an identical one was dismissed untouched.
    if (latestRowsRef.current.includes(unsavedRow)) {
      requestChange({ type: 'removeRow', fieldId, rowId: unsavedRow.id });
    }
  };

  return {
    pageIndex: Math.min(requestedPageIndex, getPageIndex(rows.length - 1)),
    setPageIndex,
    openRowId,
    openRowIndex: findRowIndex(rows, openRowId),
    isOpenRowNew: openRowId !== null && openRowId === newRowId,
    deletion,
    openRow,
    closeRow,
    addRow,
    duplicateRow,
    deleteRow,
    keepRow: () => {
      unsavedRowRef.current = null;
    },
    undoDeletion: () =>
      insertRow(deletion.row, Math.min(deletion.index, rows.length)),
  };
};

export default useTableEditing;

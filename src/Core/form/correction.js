import { listAttachments } from './attachments';

/**
 * @typedef {object} CorrectionChange
 * @property {'changed' | 'rowAdded' | 'rowRemoved'} type
 * @property {string} fieldId
 * @property {string} [rowId]
 * @property {number} [rowNumber] One-based; in the original for a removed row.
 * @property {string} [columnId]
 * @property {unknown} [before] For a removed row, its values.
 * @property {unknown} [after] For an added row, its values.
 */

// A correction stores its photos under new blob ids, so they are ignored.
const getFingerprint = value =>
  JSON.stringify(value, (name, item) => (name === 'blobId' ? undefined : item));

const diffRows = (table, originalRows = [], rows = []) => {
  const originalRowsById = new Map(originalRows.map(row => [row.id, row]));
  const rowIds = new Set(rows.map(row => row.id));
  const getLocation = (row, index) => ({
    fieldId: table.id,
    rowId: row.id,
    rowNumber: index + 1,
  });
  const removals = originalRows.flatMap((row, index) =>
    rowIds.has(row.id)
      ? []
      : { type: 'rowRemoved', ...getLocation(row, index), before: row.values },
  );
  const edits = rows.flatMap((row, index) => {
    const originalRow = originalRowsById.get(row.id);
    const location = getLocation(row, index);
    return originalRow
      ? diffValues(table.columns, originalRow.values, row.values).map(
          change => ({ ...change, ...location, columnId: change.fieldId }),
        )
      : { type: 'rowAdded', ...location, after: row.values };
  });
  return [...removals, ...edits];
};

const diffValues = (fields, originalValues, values) =>
  fields.flatMap(field => {
    const before = originalValues[field.id];
    const after = values[field.id];
    if (field.type === 'table') {
      return diffRows(field, before, after);
    }
    return field.type === 'signature' ||
      getFingerprint(before) === getFingerprint(after)
      ? []
      : { type: 'changed', fieldId: field.id, before, after };
  });

const revertRowChange = (
  rows,
  { type, rowId, rowNumber, columnId, before },
) => {
  switch (type) {
    case 'rowAdded':
      return rows.filter(row => row.id !== rowId);
    case 'rowRemoved':
      return [
        ...rows.slice(0, rowNumber - 1),
        { id: rowId, values: before },
        ...rows.slice(rowNumber - 1),
      ];
    default:
      return rows.map(row =>
        row.id === rowId
          ? { id: rowId, values: { ...row.values, [columnId]: before } }
          : row,
      );
  }
};

/** Reconstructs the original's values. Removed rows return last, at their original index. */
const revertChanges = (values, changes) =>
  [
    ...changes.filter(change => change.type !== 'rowRemoved'),
    ...changes.filter(change => change.type === 'rowRemoved'),
  ].reduce(
    (result, change) => ({
      ...result,
      [change.fieldId]: change.rowId
        ? revertRowChange(result[change.fieldId] ?? [], change)
        : change.before,
    }),
    values,
  );

/**
 * Builds the `correction` of a resubmission. A correction of a correction
 * still refers to, and is compared with, the signed original.
 * @param {import('./types').Schema} schema
 * @param {{ id: string, values: object, correction?: object }} returnedSubmission
 * @param {import('./types').Values} submittedValues
 * @returns {{ originalSubmissionId: string, isOriginalSigned: boolean, changes: CorrectionChange[] }}
 */
export const createCorrection = (
  schema,
  returnedSubmission,
  submittedValues,
) => {
  const { id, values, correction } = returnedSubmission;
  const isSigned = listAttachments(schema, values).some(
    ({ type }) => type === 'signature',
  );
  const isOriginal = !correction || (isSigned && !correction.isOriginalSigned);
  const originalValues = isOriginal
    ? values
    : revertChanges(values, correction.changes);
  return {
    originalSubmissionId: isOriginal ? id : correction.originalSubmissionId,
    isOriginalSigned: isOriginal ? isSigned : correction.isOriginalSigned,
    changes: diffValues(schema.fields, originalValues, submittedValues),
  };
};

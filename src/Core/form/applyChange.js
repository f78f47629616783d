import { listAttachments } from './attachments';
import { getLookupValues } from './lookups';
import { findField } from './schema';

/**
 * @typedef {{ type: 'setValue', fieldId: string, value: unknown }
 *   | { type: 'setCell', fieldId: string, rowId: string, columnId: string, value: unknown }
 *   | { type: 'insertRow', fieldId: string, row: object, index?: number }
 *   | { type: 'removeRow', fieldId: string, rowId: string }} Change
 */

const setValue = (fields, values, fieldId, value) =>
  JSON.stringify(values[fieldId] ?? '') === JSON.stringify(value ?? '')
    ? values
    : {
        ...values,
        [fieldId]: value,
        ...getLookupValues(fields, findField(fields, fieldId), value),
      };

const setCell = (table, rows, { rowId, columnId, value }) => {
  const row = rows.find(({ id }) => id === rowId);
  const values = row && setValue(table.columns, row.values, columnId, value);
  return values === row?.values
    ? rows
    : rows.map(other => (other === row ? { id: rowId, values } : other));
};

const changeRows = (table, rows, change) => {
  switch (change.type) {
    case 'setCell':
      return setCell(table, rows, change);
    case 'insertRow': {
      const { row, index = rows.length } = change;
      return rows.some(({ id }) => id === row.id)
        ? rows
        : [...rows.slice(0, index), row, ...rows.slice(index)];
    }
    case 'removeRow':
      return rows.some(({ id }) => id === change.rowId)
        ? rows.filter(({ id }) => id !== change.rowId)
        : rows;
    default:
      throw new Error(`unknown change.type ${change.type}`);
  }
};

const writeChange = (schema, values, change) => {
  const { fieldId } = change;
  if (change.type === 'setValue') {
    return setValue(schema.fields, values, fieldId, change.value);
  }
  const rows = values[fieldId] ?? [];
  const changedRows = changeRows(
    findField(schema.fields, fieldId),
    rows,
    change,
  );
  return changedRows === rows ? values : { ...values, [fieldId]: changedRows };
};

const isSignatureChange = (schema, { fieldId, columnId }) => {
  const field = findField(schema.fields, fieldId);
  const target = columnId ? findField(field.columns, columnId) : field;
  return target.type === 'signature';
};

/**
 * A signature in a row covers that row and the rest of the form, but not its
 * sibling rows: the next person on an attendance list invalidates nobody.
 */
const listInvalidatedSignatures = (schema, values, change) =>
  listAttachments(schema, values).filter(
    ({ type, fieldId, rowId }) =>
      type === 'signature' &&
      (fieldId !== change.fieldId || rowId === change.rowId),
  );

const clearSignature = (schema, values, { fieldId, rowId, columnId }) =>
  writeChange(schema, values, {
    type: rowId ? 'setCell' : 'setValue',
    fieldId,
    rowId,
    columnId,
    value: undefined,
  });

/**
 * Applies one edit, fills the lookups of a selected option, and clears the
 * signatures that the edit invalidates.
 * @param {import('./types').Schema} schema
 * @param {import('./types').Values} values
 * @param {Change} change
 * @returns {{ values: import('./types').Values, clearedSignatureCount: number }}
 *   The same `values` object if the edit has no effect. The caller asks the
 *   user before it accepts a result with cleared signatures.
 */
export const applyChange = (schema, values, change) => {
  const changedValues = writeChange(schema, values, change);
  const signatures =
    changedValues === values || isSignatureChange(schema, change)
      ? []
      : listInvalidatedSignatures(schema, changedValues, change);
  return {
    values: signatures.reduce(
      (result, signature) => clearSignature(schema, result, signature),
      changedValues,
    ),
    clearedSignatureCount: signatures.length,
  };
};

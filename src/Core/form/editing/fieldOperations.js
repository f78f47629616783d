import { getConditionFieldIds } from '../conditions';
import { findField } from '../schema';
import { getUsedKeys } from '../validation/validateKey';
import { locateField, mapComparisons, updateSiblings } from './fieldTree';
import { renameReferences, suggestKey } from './keys';

const INITIAL_SETTINGS = {
  choice: { options: [] },
  multipleChoice: { options: [] },
  table: { columns: [] },
  calculation: { formula: '', decimalPlaces: 2 },
};

const insertAt = (items, index, item) => [
  ...items.slice(0, index),
  item,
  ...items.slice(index),
];

/**
 * Inserts a new field, or a column if `tableId` is given.
 * @param {import('../types').Schema} schema
 * @param {{ id: string, type: string, label: string, index: number, tableId?: string }} options
 * @returns {import('../types').Schema}
 */
export const addField = (schema, { id, type, label, index, tableId }) => {
  const table = findField(schema.fields, tableId);
  const key = suggestKey(label, getUsedKeys(schema, id, table));
  const field = {
    id,
    key,
    type,
    label,
    required: false,
    ...INITIAL_SETTINGS[type],
  };
  return updateSiblings(schema, tableId, fields =>
    insertAt(fields, index, field),
  );
};

/**
 * @param {import('../types').Schema} schema
 * @param {string} fieldId
 * @param {number} index The field's index among its siblings after the move.
 * @returns {import('../types').Schema}
 */
export const moveField = (schema, fieldId, index) => {
  const { field, table } = locateField(schema, fieldId);
  return updateSiblings(schema, table?.id, fields =>
    insertAt(
      fields.filter(sibling => sibling !== field),
      index,
      field,
    ),
  );
};

/** Gives columns new ids, and points their conditions and lookups at the copies. */
const copyColumns = (columns, createId) => {
  const newIds = new Map(columns.map(column => [column.id, createId()]));
  const retarget = reference => ({
    ...reference,
    fieldId: newIds.get(reference.fieldId) ?? reference.fieldId,
  });
  return columns.map(column => ({
    ...mapComparisons(column, retarget),
    id: newIds.get(column.id),
    lookups: column.lookups?.map(retarget),
  }));
};

/**
 * Inserts a copy after a field or column.
 * @param {import('../types').Schema} schema
 * @param {string} fieldId
 * @param {{ id: string, label: string, createId: () => string }} options
 *   The copy's id and label, and the source of its columns' ids.
 * @returns {import('../types').Schema}
 */
export const duplicateField = (schema, fieldId, { id, label, createId }) => {
  const { field, table, index } = locateField(schema, fieldId);
  const copy = {
    ...field,
    id,
    label,
    key: suggestKey(label, getUsedKeys(schema, id, table)),
    columns: field.columns && copyColumns(field.columns, createId),
  };
  return updateSiblings(schema, table?.id, fields =>
    insertAt(fields, index + 1, copy),
  );
};

/**
 * Removes a field or column. References to it stay, so that `validateSchema`
 * reports each one instead of a condition or formula changing its meaning.
 * @param {import('../types').Schema} schema
 * @param {string} fieldId
 * @returns {import('../types').Schema}
 */
export const removeField = (schema, fieldId) => ({
  ...updateSiblings(schema, locateField(schema, fieldId).table?.id, fields =>
    fields.filter(field => field.id !== fieldId),
  ),
  titleFieldId: schema.titleFieldId === fieldId ? null : schema.titleFieldId,
});

/**
 * @param {import('../types').Schema} schema
 * @param {string} fieldId
 * @returns {import('../types').Field[]} The fields whose formula, conditions or lookups refer to it.
 */
export const listDependentFields = (schema, fieldId) => {
  const target = locateField(schema, fieldId);
  const isDependent = (field, table) =>
    [
      ...getConditionFieldIds(field.visibleIf),
      ...getConditionFieldIds(field.requiredIf),
      ...(field.lookups ?? []).map(lookup => lookup.fieldId),
    ].includes(fieldId) ||
    (field.formula !== undefined &&
      renameReferences(field.formula, table, target, '') !== field.formula);
  return removeField(schema, fieldId).fields.flatMap(field => [
    ...(isDependent(field) ? [field] : []),
    ...(field.columns ?? []).filter(column => isDependent(column, field)),
  ]);
};

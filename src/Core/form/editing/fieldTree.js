import { findField } from '../schema';

/**
 * @param {import('../types').Schema} schema
 * @param {string} fieldId The id of a field or of a table column.
 * @returns {{ field: object, table?: object, index: number } | undefined}
 */
export const locateField = (schema, fieldId) => {
  const table = schema.fields.find(({ columns = [] }) =>
    findField(columns, fieldId),
  );
  const siblings = table ? table.columns : schema.fields;
  const index = siblings.findIndex(({ id }) => id === fieldId);
  return index < 0 ? undefined : { field: siblings[index], table, index };
};

/**
 * Replaces the top-level list, or the columns of one table.
 * @param {import('../types').Schema} schema
 * @param {string | undefined} tableId
 * @param {(fields: object[]) => object[]} update
 * @returns {import('../types').Schema}
 */
export const updateSiblings = (schema, tableId, update) => ({
  ...schema,
  fields: tableId
    ? schema.fields.map(field =>
        field.id === tableId
          ? { ...field, columns: update(field.columns) }
          : field,
      )
    : update(schema.fields),
});

/**
 * Maps every field and column. An unchanged field keeps its identity.
 * @param {import('../types').Schema} schema
 * @param {(field: object, table?: object) => object} mapField
 * @returns {import('../types').Schema}
 */
export const mapFields = (schema, mapField) => ({
  ...schema,
  fields: schema.fields.map(field => {
    const columns = field.columns?.map(column => mapField(column, field));
    const hasChangedColumn = columns?.some(
      (column, index) => column !== field.columns[index],
    );
    return mapField(hasChangedColumn ? { ...field, columns } : field);
  }),
});

/**
 * @param {import('../types').Schema} schema
 * @param {string} fieldId
 * @param {Partial<import('../types').Field>} changes Use `renameKey` for the key.
 * @returns {import('../types').Schema}
 */
export const updateField = (schema, fieldId, changes) =>
  mapFields(schema, field =>
    field.id === fieldId ? { ...field, ...changes } : field,
  );

/**
 * @param {import('../types').Field} field
 * @param {(comparison: object) => object} mapComparison
 * @returns {import('../types').Field} The same field if no comparison changed.
 */
export const mapComparisons = (field, mapComparison) =>
  ['visibleIf', 'requiredIf'].reduce((result, property) => {
    const condition = field[property];
    const comparisons = condition?.comparisons.map(mapComparison);
    return comparisons?.some(
      (comparison, index) => comparison !== condition.comparisons[index],
    )
      ? { ...result, [property]: { ...condition, comparisons } }
      : result;
  }, field);

import { mapValues } from './answers';
import { FIELD_TYPES } from './fieldTypes';

/**
 * Turns values into a new draft's values, without signatures and calculation
 * results. Rows keep their ids, and photos their blob ids.
 * @param {import('./types').Schema} schema
 * @param {import('./types').Values} values
 * @returns {import('./types').Values}
 */
export const copyValues = (schema, values) =>
  mapValues(schema.fields, values, (field, value) =>
    FIELD_TYPES[field.type].isInput && field.type !== 'signature'
      ? value
      : undefined,
  );

/**
 * Duplicates a row without its photos and signatures.
 * @param {import('./types').Field} table
 * @param {{ values: import('./types').Values }} row
 * @param {{ id: string }} options The id of the new row.
 * @returns {{ id: string, values: import('./types').Values }}
 */
export const copyRow = (table, row, { id }) => ({
  id,
  values: mapValues(table.columns, row.values, (column, value) =>
    FIELD_TYPES[column.type].valueKind === 'attachment' ? undefined : value,
  ),
});

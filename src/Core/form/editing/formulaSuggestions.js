import { FIELD_TYPES } from '../fieldTypes';
import { FUNCTIONS } from '../formula/functions';
import { getFieldsInScope } from '../schema';

const isReadable = field => FIELD_TYPES[field.type].formulaType !== undefined;
const isNumeric = ({ field }) =>
  FIELD_TYPES[field.type].formulaType === 'number';

const listReferences = (schema, formulaField, table) => {
  const references = getFieldsInScope(schema, table)
    .filter(field => field.id !== formulaField.id && field.id !== table?.id)
    .flatMap(field =>
      field.columns
        ? field.columns.map(column => ({
            text: `${field.key}.${column.key}`,
            field: column,
          }))
        : { text: field.key, field },
    )
    .filter(({ field }) => isReadable(field));
  return [
    ...references.filter(isNumeric),
    ...references.filter(reference => !isNumeric(reference)),
  ];
};

/**
 * Suggests keys and functions for the word that ends at the cursor.
 * @param {import('../types').Schema} schema
 * @param {{ field: object, table?: object }} location The calculation.
 * @param {number} cursorIndex
 * @returns {{ startIndex: number, endIndex: number, suggestions: { text: string, field?: object }[] }}
 *   A suggestion replaces the formula from `startIndex` to `endIndex`. One without `field` is a function.
 */
export const getFormulaSuggestions = (
  schema,
  { field, table },
  cursorIndex,
) => {
  const [prefix] = /([A-Za-z][\w.]*)?$/.exec(
    field.formula.slice(0, cursorIndex),
  );
  const [suffix] = /^[\w.]*/.exec(field.formula.slice(cursorIndex));
  const functions = [...FUNCTIONS.keys()].map(name => ({ text: `${name}(` }));
  return {
    startIndex: cursorIndex - prefix.length,
    endIndex: cursorIndex + (prefix ? suffix.length : 0),
    suggestions: [...listReferences(schema, field, table), ...functions].filter(
      ({ text }) =>
        text !== prefix && text.toLowerCase().includes(prefix.toLowerCase()),
    ),
  };
};

import { FIELD_TYPES } from './fieldTypes';

/**
 * @param {import('./types').Field} field
 * @param {unknown} value
 * @returns {boolean}
 */
export const isValueEmpty = (field, value) =>
  value === undefined ||
  value === null ||
  FIELD_TYPES[field.type].isEmpty(value);

/**
 * @param {import('./types').Field} field
 * @param {unknown} value
 * @returns {unknown} The parsed value; undefined if it is empty or malformed.
 */
export const parseAnswer = (field, value) =>
  isValueEmpty(field, value) ? undefined : FIELD_TYPES[field.type].parse(value);

/**
 * An unticked checkbox is a valid answer, but does not satisfy "required".
 * @param {unknown} answer
 */
export const isAnswered = answer => answer !== undefined && answer !== false;

/**
 * Maps every value, including table cells. A result of undefined removes the value.
 * @param {import('./types').Field[]} fields
 * @param {import('./types').Values} values
 * @param {(field: import('./types').Field, value: unknown) => unknown} mapValue
 *   Receives no tables and no empty values.
 * @returns {import('./types').Values}
 */
export const mapValues = (fields, values, mapValue) => {
  const mappedValues = {};
  for (const field of fields) {
    const value = values[field.id];
    if (isValueEmpty(field, value)) {
      continue;
    }
    const mappedValue =
      field.type === 'table'
        ? value.map(row => ({
            id: row.id,
            values: mapValues(field.columns, row.values, mapValue),
          }))
        : mapValue(field, value);
    if (mappedValue !== undefined) {
      mappedValues[field.id] = mappedValue;
    }
  }
  return mappedValues;
};

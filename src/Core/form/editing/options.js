import {
  locateField,
  mapComparisons,
  mapFields,
  updateField,
} from './fieldTree';

/**
 * Parses a pasted list: one option a line, with lookup columns after tabs, as
 * spreadsheets copy them. Lines without an option are skipped.
 * @param {string} text
 * @param {{ hasHeader: boolean }} options
 * @returns {{ options: string[], columns: string[][], duplicateOptions: string[] }}
 *   Each column has one entry per option. Of duplicate options the first is kept.
 */
export const parseOptionList = (text, { hasHeader }) => {
  const rows = text
    .split(/\r\n|\r|\n/)
    .map(line =>
      line
        .trimEnd()
        .split('\t')
        .map(cell => cell.trim()),
    )
    .filter(([option]) => option !== '')
    .slice(hasHeader ? 1 : 0);
  const cellsByOption = new Map();
  const duplicateOptions = [];
  let columnCount = 0;
  for (const [option, ...cells] of rows) {
    if (cellsByOption.has(option)) {
      duplicateOptions.push(option);
    } else {
      cellsByOption.set(option, cells);
      columnCount = Math.max(columnCount, cells.length);
    }
  }
  const cellRows = [...cellsByOption.values()];
  const columns = Array.from({ length: columnCount }, (_, index) =>
    cellRows.map(cells => cells[index] ?? ''),
  );
  return { options: [...cellsByOption.keys()], columns, duplicateOptions };
};

/**
 * The inverse of `parseOptionList`.
 * @param {import('../types').Field} field
 * @returns {string}
 */
export const formatOptionList = ({ options, lookups = [] }) =>
  options
    .map((option, index) =>
      [option, ...lookups.map(({ values }) => values[index])].join('\t'),
    )
    .join('\n');

/**
 * @param {import('../types').Field} field
 * @returns {Partial<import('../types').Field>} Changes that append a blank option.
 */
export const appendOption = ({ options, lookups }) => ({
  options: [...options, ''],
  lookups: lookups?.map(lookup => ({
    ...lookup,
    values: [...lookup.values, ''],
  })),
});

/**
 * @param {import('../types').Field} field
 * @param {number} optionIndex
 * @returns {Partial<import('../types').Field>} Changes that remove the option and its lookup entries.
 */
export const removeOption = ({ options, lookups }, optionIndex) => {
  const isKept = (_, index) => index !== optionIndex;
  return {
    options: options.filter(isKept),
    lookups: lookups?.map(lookup => ({
      ...lookup,
      values: lookup.values.filter(isKept),
    })),
  };
};

/**
 * Changes an option's text, and the conditions and the default that name it.
 * @param {import('../types').Schema} schema
 * @param {string} fieldId
 * @param {number} optionIndex
 * @param {string} text
 * @returns {import('../types').Schema}
 */
export const renameOption = (schema, fieldId, optionIndex, text) => {
  const { options, defaultValue } = locateField(schema, fieldId).field;
  const oldText = options[optionIndex];
  const renamedSchema = updateField(schema, fieldId, {
    options: options.map((option, index) =>
      index === optionIndex ? text : option,
    ),
  });
  // With a duplicate, the references still name the other option.
  if (options.indexOf(oldText) !== options.lastIndexOf(oldText)) {
    return renamedSchema;
  }
  const rename = value =>
    Array.isArray(value) ? value.map(rename) : value === oldText ? text : value;
  const renameOperand = comparison =>
    comparison.fieldId === fieldId && comparison.value === oldText
      ? { ...comparison, value: text }
      : comparison;
  return updateField(
    mapFields(renamedSchema, field => mapComparisons(field, renameOperand)),
    fieldId,
    {
      defaultValue: defaultValue && {
        ...defaultValue,
        value: rename(defaultValue.value),
      },
    },
  );
};

import { FIELD_TYPES } from '../fieldTypes';
import { FUNCTIONS } from '../formula/functions';
import { getFieldsInScope } from '../schema';

const MAX_KEY_COUNT = 10;
const OPERATOR_TEXTS = [' + ', ' - ', ' * ', ' / ', ', ', ')'];

const getFormulaType = ({ field }) => FIELD_TYPES[field.type].formulaType;

/** Lists the keys that the formula of `formulaField` can read, numbers first. */
const listKeys = (schema, formulaField, table) => {
  const references = getFieldsInScope(schema, table)
    .filter(field => field.id !== formulaField.id && field.id !== table?.id)
    .flatMap(field =>
      field.columns
        ? field.columns.map(column => ({
            key: `${field.key}.${column.key}`,
            field: column,
          }))
        : { key: field.key, field },
    )
    .filter(getFormulaType);
  return [
    ...references.filter(reference => getFormulaType(reference) === 'number'),
    ...references.filter(reference => getFormulaType(reference) !== 'number'),
  ].map(({ key }) => key);
};

/**
 * Suggests keys and functions for the word at the cursor, and operators after a complete operand.
 * @param {import('../types').Schema} schema
 * @param {{ field: object, table?: object }} location The calculation.
 * @param {number} cursorIndex
 * @returns {{ type: 'key' | 'function' | 'operator', text: string, startIndex: number, endIndex: number }[]}
 *   `text` replaces the formula from `startIndex` to `endIndex`.
 */
export const getFormulaSuggestions = (
  schema,
  { field, table },
  cursorIndex,
) => {
  const textBefore = field.formula.slice(0, cursorIndex);
  const [prefix] = /[\w.]*$/.exec(textBefore);
  const [suffix] = /^[\w.]*/.exec(field.formula.slice(cursorIndex));
  const keys = listKeys(schema, field, table);
  const endsWithOperand =
    keys.includes(prefix) || /^\d/.test(prefix) || textBefore.endsWith(')');
  const endIndex = cursorIndex + (prefix ? suffix.length : 0);

  const completeWord = (type, texts) =>
    texts
      .filter(
        text =>
          text !== prefix && text.toLowerCase().includes(prefix.toLowerCase()),
      )
      .filter(
        text => !endsWithOperand || (prefix !== '' && text.startsWith(prefix)),
      )
      .map(text => ({
        type,
        text,
        startIndex: cursorIndex - prefix.length,
        endIndex,
      }));

  return [
    ...completeWord('key', keys).slice(0, MAX_KEY_COUNT),
    ...completeWord(
      'function',
      [...FUNCTIONS.keys()].map(name => `${name}(`),
    ),
    ...(endsWithOperand ? OPERATOR_TEXTS : []).map(text => ({
      type: 'operator',
      text,
      startIndex: endIndex,
      endIndex,
    })),
  ];
};

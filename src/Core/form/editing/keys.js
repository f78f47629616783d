import { normalizeSearchText } from '../../format';
import {
  getUsedKeys,
  MAX_KEY_LENGTH,
  validateKey,
} from '../validation/validateKey';
import { locateField, mapFields, updateField } from './fieldTree';

const SUFFIX_LENGTH = 6;
const GERMAN_SPELLINGS = { ä: 'ae', ö: 'oe', ü: 'ue', ß: 'ss' };

// jsep's syntax tree has no source positions, so renaming works on tokens. The
// alternatives are: a string, a number, and `name`, `name.name` or `name(`.
const TOKEN_PATTERN =
  /"(?:\\.|[^"\\])*"|'(?:\\.|[^'\\])*'|\d[\w.]*|([A-Za-z_]\w*)(?:\s*\.\s*([A-Za-z_]\w*))?(\s*\()?/g;

const getKeyStem = label => {
  const stem = normalizeSearchText(
    label.toLowerCase().replace(/[äöüß]/g, letter => GERMAN_SPELLINGS[letter]),
  )
    .replace(/[^a-z0-9]+/g, '_')
    .replace(/^[^a-z]+/, '')
    .slice(0, MAX_KEY_LENGTH - SUFFIX_LENGTH)
    .replace(/_$/, '');
  return stem || 'field';
};

/**
 * @param {string} label
 * @param {Set<string>} usedKeys
 * @returns {string} A valid, unused key such as `unit_price` or `unit_price_2`.
 */
export const suggestKey = (label, usedKeys) => {
  const stem = getKeyStem(label);
  let key = stem;
  for (let suffix = 2; validateKey(key, usedKeys); suffix += 1) {
    key = `${stem}_${suffix}`;
  }
  return key;
};

/**
 * Rewrites the references of a formula, and leaves all other text as typed.
 * @param {string} formula
 * @param {(keys: string[]) => string[]} mapKeys Receives `[key]` or `[tableKey, columnKey]`.
 * @returns {string}
 */
const mapReferences = (formula, mapKeys) =>
  formula.replace(TOKEN_PATTERN, (token, key, columnKey, parenthesis) => {
    if (!key || parenthesis) {
      return token;
    }
    const keys = columnKey ? [key, columnKey] : [key];
    const path = mapKeys(keys).join('.');
    return path === keys.join('.') ? token : path;
  });

/**
 * Returns a formula in which the references to one field use another key.
 * @param {string} formula
 * @param {import('../types').Field | undefined} formulaTable The table that holds the formula.
 * @param {{ field: object, table?: object }} target
 * @param {string} newKey
 * @returns {string}
 */
export const renameReferences = (
  formula,
  formulaTable,
  { field, table },
  newKey,
) =>
  mapReferences(formula, keys => {
    const [key, columnKey] = keys;
    if (table && columnKey) {
      return key === table.key && columnKey === field.key
        ? [key, newKey]
        : keys;
    }
    const isInScope = !table || table.id === formulaTable?.id;
    return isInScope && key === field.key ? [newKey, ...keys.slice(1)] : keys;
  });

/**
 * Changes a key, and every formula that refers to it.
 * @param {import('../types').Schema} schema
 * @param {string} fieldId
 * @param {string} key Must have passed `validateKey`.
 * @returns {import('../types').Schema}
 */
export const renameKey = (schema, fieldId, key) => {
  const target = locateField(schema, fieldId);
  const rewrittenSchema = mapFields(schema, (field, table) => {
    const formula =
      field.formula && renameReferences(field.formula, table, target, key);
    return formula === field.formula ? field : { ...field, formula };
  });
  return updateField(rewrittenSchema, fieldId, { key });
};

/**
 * Changes a label. A key that was derived from the old label follows it.
 * @param {import('../types').Schema} schema
 * @param {string} fieldId
 * @param {string} label
 * @param {{ isKeyKept: boolean }} options Set for a published field, whose key others may rely on.
 * @returns {import('../types').Schema}
 */
export const changeLabel = (schema, fieldId, label, { isKeyKept }) => {
  const { field, table } = locateField(schema, fieldId);
  const labelledSchema = updateField(schema, fieldId, { label });
  const isKeyDerived = new RegExp(`^${getKeyStem(field.label)}(_\\d+)?$`).test(
    field.key,
  );
  return isKeyKept || !isKeyDerived
    ? labelledSchema
    : renameKey(
        labelledSchema,
        fieldId,
        suggestKey(label, getUsedKeys(schema, fieldId, table)),
      );
};

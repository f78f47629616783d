export const MAX_KEY_LENGTH = 60;

const KEY_PATTERN = /^[A-Za-z][A-Za-z0-9_]*$/;
// The formula parser reads these as literals.
const RESERVED_KEYS = ['true', 'false', 'null', 'this'];

/**
 * Returns the keys that a field must not use. Two tables may share a column
 * key, but a column never shares one with a top-level field, so a key in a
 * row's formula has one meaning.
 * @param {import('../types').Schema} schema
 * @param {string} fieldId
 * @param {import('../types').Field} [table] The table, if the field is a column.
 * @returns {Set<string>}
 */
export const getUsedKeys = (schema, fieldId, table) => {
  const columns = table
    ? table.columns
    : schema.fields.flatMap(field => field.columns ?? []);
  return new Set(
    [...schema.fields, ...columns]
      .filter(field => field.id !== fieldId)
      .map(field => field.key),
  );
};

/**
 * @param {string} key
 * @param {Set<string>} usedKeys
 * @returns {'keyInvalid' | 'keyReserved' | 'keyDuplicate' | null}
 */
export const validateKey = (key, usedKeys) => {
  if (!KEY_PATTERN.test(key) || key.length > MAX_KEY_LENGTH) {
    return 'keyInvalid';
  }
  if (RESERVED_KEYS.includes(key)) {
    return 'keyReserved';
  }
  return usedKeys.has(key) ? 'keyDuplicate' : null;
};

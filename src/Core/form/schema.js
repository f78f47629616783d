import { CONDITION_OPERATORS } from './conditions';
import { FIELD_TYPES } from './fieldTypes';

export const FORMAT_VERSION = 1;

/** @returns {import('./types').Schema} */
export const createEmptySchema = () => ({
  formatVersion: FORMAT_VERSION,
  titleFieldId: null,
  fields: [],
});

/**
 * @param {import('./types').Schema} schema
 * @returns {import('./types').Field[]} All fields and table columns.
 */
export const listAllFields = schema =>
  schema.fields.flatMap(field => [field, ...(field.columns ?? [])]);

/**
 * @param {import('./types').Field[]} fields
 * @param {string} fieldId
 * @returns {import('./types').Field | undefined}
 */
export const findField = (fields, fieldId) =>
  fields.find(field => field.id === fieldId);

/**
 * @param {import('./types').Field[]} fields
 * @returns {Map<string, import('./types').Field>} The section that covers each field id.
 */
export const getSectionsByFieldId = fields => {
  const sectionsByFieldId = new Map();
  let section;
  for (const field of fields) {
    if (field.type === 'section') {
      section = field;
    } else if (section) {
      sectionsByFieldId.set(field.id, section);
    }
  }
  return sectionsByFieldId;
};

/**
 * @param {import('./types').Schema} schema
 * @param {import('./types').Field} [table] The table, if the reader is a column.
 * @returns {import('./types').Field[]} The fields that a condition or formula can read.
 */
export const getFieldsInScope = (schema, table) =>
  table ? [...table.columns, ...schema.fields] : schema.fields;

const isConditionSupported = condition =>
  !condition ||
  (Array.isArray(condition.comparisons) &&
    condition.comparisons.every(comparison =>
      Object.keys(CONDITION_OPERATORS).includes(comparison?.operator),
    ));

const isFieldSupported = field =>
  Object.keys(FIELD_TYPES).includes(field?.type) &&
  isConditionSupported(field.visibleIf) &&
  isConditionSupported(field.requiredIf) &&
  (field.type !== 'table' || areFieldsSupported(field.columns));

const areFieldsSupported = fields =>
  Array.isArray(fields) && fields.every(isFieldSupported);

/**
 * Tells whether this release understands the whole schema. Every other
 * function of the engine requires a supported schema.
 * @param {unknown} schema
 * @returns {boolean}
 */
export const isSchemaSupported = schema =>
  Number.isInteger(schema?.formatVersion) &&
  schema.formatVersion <= FORMAT_VERSION &&
  areFieldsSupported(schema.fields);

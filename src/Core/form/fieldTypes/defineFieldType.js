/**
 * @typedef {object} FieldType
 * @property {string} type
 * @property {string} icon Material Design icon name.
 * @property {string} valueKind
 * @property {boolean} hasValue
 * @property {boolean} isInput Whether the user enters the value.
 * @property {boolean} canBeColumn
 * @property {string[]} operators Operators that a condition may apply to the field.
 * @property {string[]} defaultTypes Permitted types of `defaultValue`.
 * @property {string} [formulaType] Type in formulas; absent if formulas cannot read the field.
 * @property {(value: unknown) => boolean} isEmpty Never receives null or undefined.
 * @property {(value: unknown) => unknown} parse Returns the answer, or undefined for a malformed value.
 * @property {string} parseErrorCode
 * @property {(field: object, answer: unknown) => string | null} validate Returns an error code.
 * @property {(field: object, answer: unknown, context: object) => string} format
 * @property {(answer: unknown) => string} [getTitle] Absent if the field cannot be the title.
 */

export const PRESENCE_OPERATORS = ['isNotEmpty', 'isEmpty'];

/** @param {unknown} value */
export const isBlankText = value =>
  typeof value === 'string' && value.trim() === '';

/**
 * Completes a field type with the default behaviour.
 * @param {Partial<FieldType>} definition
 * @returns {FieldType}
 */
export const defineFieldType = definition => ({
  hasValue: true,
  isInput: true,
  canBeColumn: true,
  operators: PRESENCE_OPERATORS,
  defaultTypes: [],
  isEmpty: value => isBlankText(value) || value.length === 0,
  parseErrorCode: 'invalidValue',
  validate: () => null,
  format: (field, answer) => answer,
  ...definition,
});

/**
 * @typedef {object} Schema
 * @property {number} formatVersion
 * @property {string | null} titleFieldId
 * @property {Field[]} fields Flat. A section covers the fields up to the next section.
 */

/**
 * @typedef {object} Field
 * @property {string} id Immutable and unique in the schema. Values are stored by id.
 * @property {string} key Name of the field in formulas and exports.
 * @property {string} type A key of FIELD_TYPES.
 * @property {string} label
 * @property {boolean} required
 * @property {string} [helpText]
 * @property {boolean} [isInternal] Excluded from the customer's report.
 * @property {Condition} [visibleIf]
 * @property {Condition} [requiredIf]
 * @property {{ type: 'fixed' | 'today' | 'now', value?: unknown }} [defaultValue]
 * @property {string[]} [options] choice, multipleChoice
 * @property {Lookup[]} [lookups] choice
 * @property {number} [min] number, calculation
 * @property {number} [max] number, calculation
 * @property {string} [unit] number, calculation
 * @property {number} [decimalPlaces] number, calculation
 * @property {string} [formula] calculation
 * @property {string} [agreementText] signature
 * @property {string} [contactKind] contact
 * @property {string} [text] note
 * @property {Field[]} [columns] table
 */

/**
 * @typedef {object} Condition
 * @property {'all' | 'any'} match
 * @property {{ fieldId: string, operator: string, value?: unknown }[]} comparisons
 */

/**
 * @typedef {object} Lookup
 * @property {string} fieldId The sibling field that receives the value.
 * @property {string[]} values One entry per option, as pasted.
 * @property {string} locale The locale in which numeric entries are parsed.
 */

/**
 * Values by field id. A table's value is an array of `{ id, values }`. In a
 * draft, a number may be the unparsed input `{ text, locale }`.
 * @typedef {Record<string, unknown>} Values
 */

/**
 * @typedef {object} FieldState
 * @property {unknown} value The stored value, or a calculation's result.
 * @property {unknown} answer The parsed value; undefined if empty, hidden or unparsable.
 * @property {boolean} isVisible
 * @property {boolean} isRequired
 * @property {{ code: string } | null} error
 * @property {RowState[]} [rows] table
 */

/**
 * @typedef {object} RowState
 * @property {string} id
 * @property {Values} values
 * @property {Record<string, FieldState>} fields
 * @property {number} errorCount
 */

/**
 * @typedef {object} Evaluation
 * @property {Record<string, FieldState>} fields
 * @property {boolean} isValid
 * @property {number} errorCount
 * @property {{ fieldId: string, rowId?: string, columnId?: string } | null} firstError
 * @property {{ completedCount: number, totalCount: number }} progress
 */

/**
 * @typedef {object} TextContext
 * @property {import('i18next').TFunction} t
 * @property {string} locale
 */

export {};

import { createFormatters } from '../format';
import { isValueEmpty, parseAnswer } from './answers';
import { FIELD_TYPES } from './fieldTypes';
import { findField } from './schema';

/**
 * @param {import('./types').Field} field
 * @param {unknown} value A draft or submitted value.
 * @param {import('./types').TextContext & { formatters?: object }} context
 *   A caller that formats many values passes its `formatters` for reuse.
 * @returns {string} '' for an empty value, and the raw text of a malformed one.
 */
export const formatValue = (field, value, context) => {
  if (isValueEmpty(field, value)) {
    return '';
  }
  const answer = parseAnswer(field, value);
  if (answer === undefined) {
    const text = value.text ?? value;
    return typeof text === 'string' ? text : JSON.stringify(value);
  }
  const { t, locale, formatters = createFormatters(locale) } = context;
  return FIELD_TYPES[field.type].format(field, answer, {
    t,
    locale,
    formatters,
  });
};

/**
 * @param {import('./types').Schema} schema
 * @param {import('./types').Values} values
 * @returns {string} The answer of the title field, or ''.
 */
export const getTitle = (schema, values) => {
  const field = findField(schema.fields, schema.titleFieldId);
  const answer = field && parseAnswer(field, values[field.id]);
  return answer === undefined
    ? ''
    : FIELD_TYPES[field.type].getTitle?.(answer) ?? '';
};

/**
 * @param {import('./types').Field} field
 * @param {{ code: string }} error
 * @param {import('./types').TextContext} context
 * @returns {string}
 */
export const getErrorMessage = (field, { code }, context) =>
  context.t(`form:errors.${code}`, {
    context: field.type,
    count: code === 'tooManyDecimals' ? field.decimalPlaces : undefined,
    min: formatValue(field, field.min, context),
    max: formatValue(field, field.max, context),
  });

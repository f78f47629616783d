import { FIELD_TYPES, isValueEmpty } from '../form';
import { normalizeSearchText } from '../format';
import { getReportNumber } from './reportNumber';
import { listContactParts } from './rows';

// Both decimal marks are indexed, so that 38.50 and 38,50 find the same answer.
const listNumberTexts = (field, value) => {
  const text = Number.isInteger(field.decimalPlaces)
    ? value.toFixed(field.decimalPlaces)
    : String(value);
  return [text, text.replace('.', ',')];
};

const listValueTexts = (field, value) => {
  switch (FIELD_TYPES[field.type].valueKind) {
    case 'text':
    case 'time':
    case 'list':
      return value;
    case 'date':
      return [value, value.split('-').reverse().join('.')];
    case 'number':
      return listNumberTexts(field, value);
    case 'contact':
      return listContactParts(value);
    case 'attachment':
      return value.signerName ?? [];
    case 'table':
      return value.flatMap(row => listAnswerTexts(field.columns, row.values));
    default:
      return [];
  }
};

const listAnswerTexts = (fields, values) =>
  fields
    .filter(field => !isValueEmpty(field, values[field.id]))
    .flatMap(field => listValueTexts(field, values[field.id]));

/**
 * Returns the normalised text that a search matches against: every answer,
 * also inside tables, the report number and the author's name.
 */
export const getSearchText = (schema, submission) =>
  normalizeSearchText(
    [
      getReportNumber(submission.id),
      submission.userName,
      ...listAnswerTexts(schema.fields, submission.payload.values),
    ].join('\n'),
  );

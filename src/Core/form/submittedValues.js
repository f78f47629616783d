import { evaluateForm } from './evaluateForm';

const getSubmittedValue = (field, { answer, isVisible, rows }) => {
  if (field.type === 'checkbox' && isVisible) {
    return answer === true;
  }
  if (field.type === 'table' && answer) {
    return rows.map(row => ({
      id: row.id,
      values: collectAnswers(field.columns, row.fields),
    }));
  }
  return answer;
};

const collectAnswers = (fields, states) =>
  Object.fromEntries(
    fields
      .map(field => [field.id, getSubmittedValue(field, states[field.id])])
      .filter(([, value]) => value !== undefined),
  );

/**
 * Returns the values that a submission stores: parsed, with the results of
 * calculations, and without hidden or empty fields.
 * @param {import('./types').Schema} schema
 * @param {import('./types').Values} values
 * @returns {import('./types').Values}
 */
export const getSubmittedValues = (schema, values) =>
  collectAnswers(schema.fields, evaluateForm(schema, values).fields);

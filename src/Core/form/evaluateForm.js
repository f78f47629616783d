import { isAnswered } from './answers';
import { compileSchema } from './compileSchema';
import { evaluateScope } from './evaluateScope';
import { FIELD_TYPES } from './fieldTypes';

const locateError = (field, state) => {
  const row = state.rows?.find(({ errorCount }) => errorCount > 0);
  if (!row) {
    return { fieldId: field.id };
  }
  const column = field.columns.find(({ id }) => row.fields[id].error);
  return { fieldId: field.id, rowId: row.id, columnId: column.id };
};

const getProgress = (schema, states) => {
  const inputStates = schema.fields
    .filter(field => FIELD_TYPES[field.type].isInput)
    .map(field => states[field.id])
    .filter(state => state.isVisible);
  return {
    completedCount: inputStates.filter(
      state => isAnswered(state.answer) && !state.error,
    ).length,
    totalCount: inputStates.length,
  };
};

/**
 * Computes the visibility, result and error of every field and table cell.
 * @param {import('./types').Schema} schema
 * @param {import('./types').Values} values
 * @param {object} [options]
 * @param {import('./types').Evaluation} [options.previous] The last result.
 *   Unchanged field and row states keep their identity, and unchanged rows are
 *   not recomputed.
 * @param {boolean} [options.isCorrection] Signatures are not required.
 * @returns {import('./types').Evaluation}
 */
export const evaluateForm = (
  schema,
  values,
  { previous, isCorrection = false } = {},
) => {
  const isReusable =
    previous?.compiledSchema.schema === schema &&
    previous.isCorrection === isCorrection;
  const compiledSchema = isReusable
    ? previous.compiledSchema
    : compileSchema(schema);
  const states = evaluateScope(compiledSchema.scope, values, {
    fieldsById: compiledSchema.fieldsById,
    isCorrection,
    previousStates: isReusable ? previous.fields : undefined,
  });
  const invalidFields = schema.fields.filter(field => states[field.id].error);
  const [firstField] = invalidFields;
  return {
    compiledSchema,
    isCorrection,
    fields: states,
    isValid: invalidFields.length === 0,
    errorCount: invalidFields.length,
    firstError: firstField
      ? locateError(firstField, states[firstField.id])
      : null,
    progress: getProgress(schema, states),
  };
};

import { isAnswered, isValueEmpty, parseAnswer } from './answers';
import { evaluateCondition } from './conditions';
import { FIELD_TYPES } from './fieldTypes';
import { toStoredNumber } from './formula/decimal';

const haveSameItems = (left, right) =>
  left?.length === right.length &&
  right.every((item, index) => item === left[index]);

const isSameState = (left, right) =>
  left?.value === right.value &&
  left?.answer === right.answer &&
  left?.isVisible === right.isVisible &&
  left.isRequired === right.isRequired &&
  left.error?.code === right.error?.code &&
  left.rows === right.rows;

const evaluateRow = (row, columnScope, previousRow, context) => {
  const fields = evaluateScope(columnScope, row.values, {
    ...context,
    previousStates: previousRow?.fields,
  });
  const states = Object.values(fields);
  const isUnchanged =
    previousRow?.values === row.values &&
    haveSameItems(Object.values(previousRow.fields), states);
  const errorCount = states.filter(state => state.error).length;
  return isUnchanged
    ? previousRow
    : { id: row.id, values: row.values, fields, errorCount };
};

/** Recomputes a row only if its values, or a field that the columns read, changed. */
const evaluateRows = (compiled, rows, states, context) => {
  const { field, columnScope, externalIds } = compiled;
  const { previousStates } = context;
  const previousRows = previousStates?.[field.id].rows;
  const previousRowsById = new Map(previousRows?.map(row => [row.id, row]));
  const areInputsUnchanged = externalIds.every(
    id =>
      states[id]?.answer === previousStates?.[id]?.answer &&
      states[id]?.rows === previousStates?.[id]?.rows,
  );
  const rowContext = { ...context, outerStates: states };
  const rowStates = rows.map(row => {
    const previousRow = previousRowsById.get(row.id);
    return areInputsUnchanged && previousRow?.values === row.values
      ? previousRow
      : evaluateRow(row, columnScope, previousRow, rowContext);
  });
  return haveSameItems(previousRows, rowStates) ? previousRows : rowStates;
};

const getErrorCode = (
  field,
  { value, answer, isVisible, isRequired, rows },
) => {
  const fieldType = FIELD_TYPES[field.type];
  if (!isVisible) {
    return null;
  }
  if (answer === undefined && !isValueEmpty(field, value)) {
    return fieldType.parseErrorCode;
  }
  if (!isAnswered(answer)) {
    return isRequired ? 'required' : null;
  }
  return rows?.some(row => row.errorCount > 0)
    ? 'invalidRows'
    : fieldType.validate(field, answer);
};

/**
 * Evaluates the top-level fields, or the cells of one row. A state that equals
 * its counterpart in `context.previousStates` is returned as that object.
 * @param {import('./compileSchema').Scope} scope
 * @param {import('./types').Values} values
 * @param {{ fieldsById: Map, isCorrection: boolean, previousStates?: object, outerStates?: object }} context
 * @returns {Record<string, import('./types').FieldState>}
 */
export const evaluateScope = (scope, values, context) => {
  const { fieldsById, isCorrection, previousStates, outerStates } = context;
  const states = {};
  const getState = fieldId => states[fieldId] ?? outerStates?.[fieldId];
  const isMet = condition => evaluateCondition(condition, fieldsById, getState);

  for (const compiled of scope.evaluationOrder) {
    const { field, sectionId, formula, columnScope } = compiled;
    const isVisible =
      states[sectionId]?.isVisible !== false &&
      (!field.visibleIf || isMet(field.visibleIf));
    const value = formula
      ? toStoredNumber(formula.evaluate(getState), field.decimalPlaces)
      : values[field.id];
    const answer = isVisible ? parseAnswer(field, value) : undefined;
    states[field.id] = { value, answer, isVisible };
    if (columnScope) {
      states[field.id].rows = evaluateRows(
        compiled,
        answer ?? [],
        states,
        context,
      );
    }
  }

  // "Required only if" changes no answer, so it runs second and cannot form a cycle.
  for (const { field } of scope.evaluationOrder) {
    const state = states[field.id];
    state.isRequired =
      state.isVisible &&
      FIELD_TYPES[field.type].isInput &&
      !(isCorrection && field.type === 'signature') &&
      (field.requiredIf ? isMet(field.requiredIf) : field.required === true);
    const code = getErrorCode(field, state);
    state.error = code ? { code } : null;
    if (isSameState(previousStates?.[field.id], state)) {
      states[field.id] = previousStates[field.id];
    }
  }
  return states;
};

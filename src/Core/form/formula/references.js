import { FIELD_TYPES } from '../fieldTypes';
import { Decimal } from './decimal';
import FormulaError from './FormulaError';

// Types such as photo have no formula type, but count() accepts them.
const getFormulaType = field => FIELD_TYPES[field.type].formulaType ?? 'other';

const toFormulaValue = (type, answer) => {
  if (type === 'boolean') {
    return answer === true;
  }
  return type === 'number' && answer !== undefined
    ? new Decimal(answer)
    : answer;
};

const findField = (fields, key, displayedKey = key) => {
  const field = fields?.find(
    candidate => candidate.key === key && FIELD_TYPES[candidate.type].hasValue,
  );
  if (!field) {
    throw new FormulaError('unknownField', { key: displayedKey });
  }
  return field;
};

/**
 * Compiles `key`. A table evaluates to its rows, so that count() counts them.
 * @param {string} key
 * @param {{ fields: object[], referencedIds: Set<string> }} scope
 * @returns {import('./expressions').Expression}
 */
export const compileFieldReference = (key, scope) => {
  const field = findField(scope.fields, key);
  const type = getFormulaType(field);
  scope.referencedIds.add(field.id);
  return {
    type,
    field,
    evaluate: getState => toFormulaValue(type, getState(field.id)?.answer),
  };
};

/**
 * Compiles `tableKey.columnKey`.
 * @param {string} tableKey
 * @param {string} columnKey
 * @param {{ fields: object[], referencedIds: Set<string> }} scope
 * @returns {import('./expressions').Expression}
 */
export const compileColumnReference = (tableKey, columnKey, scope) => {
  const table = findField(scope.fields, tableKey);
  const column = findField(
    table.columns,
    columnKey,
    `${tableKey}.${columnKey}`,
  );
  const type = getFormulaType(column);
  scope.referencedIds.add(table.id);
  return {
    type,
    isColumn: true,
    evaluate: getState =>
      (getState(table.id)?.rows ?? []).map(row =>
        toFormulaValue(type, row.fields[column.id].answer),
      ),
  };
};

import FormulaError from './FormulaError';

/**
 * A compiled part of a formula.
 * @typedef {object} Expression
 * @property {'number' | 'text' | 'date' | 'time' | 'boolean'} type
 * @property {(getState: (fieldId: string) => object) => unknown} evaluate
 *   Returns undefined for an empty result, and an array if `isColumn`.
 * @property {boolean} [isColumn]
 * @property {import('../types').Field} [field] Set on a field reference.
 * @property {string} [text] Set on a string literal.
 */

/**
 * @param {Expression} expression
 * @param {string} type
 * @param {string} name The operator or function that takes the expression.
 * @throws {FormulaError} If the expression has another type or is a column.
 */
export const requireType = (expression, type, name) => {
  if (expression.isColumn) {
    throw new FormulaError('columnOutsideAggregate');
  }
  if (expression.type !== type) {
    throw new FormulaError('typeMismatch', { name, context: type });
  }
};

/**
 * Builds an expression that is empty if any operand is empty.
 * @param {string} type
 * @param {Expression[]} operands
 * @param {(...values: unknown[]) => unknown} compute
 * @returns {Expression}
 */
export const combineOperands = (type, operands, compute) => ({
  type,
  evaluate: getState => {
    const values = operands.map(operand => operand.evaluate(getState));
    return values.includes(undefined) ? undefined : compute(...values);
  },
});

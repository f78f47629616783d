import { dropGuardDigits } from './decimal';
import { combineOperands, requireType } from './expressions';
import FormulaError from './FormulaError';

const defineOperator = (type, compute) => (operands, name) => {
  operands.forEach(operand => requireType(operand, type, name));
  return combineOperands(type, operands, compute);
};

const compareValues = (type, left, right) => {
  if (type === 'number') {
    return dropGuardDigits(left).cmp(dropGuardDigits(right));
  }
  return Number(left > right) - Number(left < right);
};

/** Refuses a comparison with a text that the choice can never hold. */
const requireKnownOption = ({ field }, { text }) => {
  if (field?.options && text !== undefined && !field.options.includes(text)) {
    throw new FormulaError('unknownOption', { key: field.key, option: text });
  }
};

const defineComparison = isMatch => (operands, name) => {
  const [left, right] = operands;
  operands.forEach(operand => requireType(operand, left.type, name));
  requireKnownOption(left, right);
  requireKnownOption(right, left);
  return combineOperands('boolean', operands, (leftValue, rightValue) =>
    isMatch(compareValues(left.type, leftValue, rightValue)),
  );
};

/** One operand equal to `decisiveValue` decides, even if the other is empty. */
const defineLogicalOperator = decisiveValue => (operands, name) => {
  operands.forEach(operand => requireType(operand, 'boolean', name));
  return {
    type: 'boolean',
    evaluate: getState => {
      const values = operands.map(operand => operand.evaluate(getState));
      if (values.includes(decisiveValue)) {
        return decisiveValue;
      }
      return values.includes(undefined) ? undefined : !decisiveValue;
    },
  };
};

const divide = (dividend, divisor) =>
  dropGuardDigits(divisor).eq(0) ? undefined : dividend.div(divisor);

export const UNARY_OPERATORS = new Map([
  ['-', defineOperator('number', value => value.neg())],
  ['+', defineOperator('number', value => value)],
  ['!', defineOperator('boolean', value => !value)],
]);

export const BINARY_OPERATORS = new Map([
  ['+', defineOperator('number', (left, right) => left.plus(right))],
  ['-', defineOperator('number', (left, right) => left.minus(right))],
  ['*', defineOperator('number', (left, right) => left.times(right))],
  ['/', defineOperator('number', divide)],
  ['==', defineComparison(order => order === 0)],
  ['!=', defineComparison(order => order !== 0)],
  ['<', defineComparison(order => order < 0)],
  ['<=', defineComparison(order => order <= 0)],
  ['>', defineComparison(order => order > 0)],
  ['>=', defineComparison(order => order >= 0)],
  ['&&', defineLogicalOperator(false)],
  ['||', defineLogicalOperator(true)],
]);

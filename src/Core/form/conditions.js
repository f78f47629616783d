import { isAnswered } from './answers';

const foldCase = value =>
  typeof value === 'string' ? value.trim().toLowerCase() : value;

// Typed text is compared without regard to case. Options are compared exactly,
// because two options may differ in case alone.
const isEqual = (answer, operand, field) =>
  answer !== undefined &&
  (field.options ? answer === operand : foldCase(answer) === foldCase(operand));

const defineBinary = test => ({ hasOperand: true, test });
const defineUnary = test => ({ hasOperand: false, test });

/** An empty answer is undefined, so every ordering comparison with it is false. */
export const CONDITION_OPERATORS = {
  equals: defineBinary(isEqual),
  notEquals: defineBinary((...args) => !isEqual(...args)),
  greaterThan: defineBinary((answer, operand) => answer > operand),
  greaterOrEqual: defineBinary((answer, operand) => answer >= operand),
  lessThan: defineBinary((answer, operand) => answer < operand),
  lessOrEqual: defineBinary((answer, operand) => answer <= operand),
  before: defineBinary((answer, operand) => answer < operand),
  after: defineBinary((answer, operand) => answer > operand),
  containsText: defineBinary(
    (answer, operand) =>
      answer !== undefined && foldCase(answer).includes(foldCase(operand)),
  ),
  includes: defineBinary((answer = [], operand) => answer.includes(operand)),
  excludes: defineBinary((answer = [], operand) => !answer.includes(operand)),
  isEmpty: defineUnary(answer => !isAnswered(answer)),
  isNotEmpty: defineUnary(isAnswered),
  isChecked: defineUnary(isAnswered),
  isNotChecked: defineUnary(answer => !isAnswered(answer)),
};

/**
 * @param {import('./types').Condition} [condition]
 * @returns {string[]} The ids of the fields that the condition reads.
 */
export const getConditionFieldIds = condition =>
  condition?.comparisons.map(comparison => comparison.fieldId) ?? [];

/**
 * @param {import('./types').Condition} condition
 * @param {Map<string, import('./types').Field>} fieldsById
 * @param {(fieldId: string) => import('./types').FieldState | undefined} getState
 * @returns {boolean}
 */
export const evaluateCondition = (condition, fieldsById, getState) => {
  const testComparison = ({ fieldId, operator, value }) =>
    CONDITION_OPERATORS[operator].test(
      getState(fieldId)?.answer,
      value,
      fieldsById.get(fieldId),
    );
  return condition.match === 'any'
    ? condition.comparisons.some(testComparison)
    : condition.comparisons.every(testComparison);
};

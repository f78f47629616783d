import { parseAnswer } from '../answers';
import { CONDITION_OPERATORS } from '../conditions';
import { FIELD_TYPES } from '../fieldTypes';
import { findField } from '../schema';

const isOperandValid = (source, value) =>
  source.options
    ? source.options.includes(value)
    : typeof value !== 'object' && parseAnswer(source, value) !== undefined;

const validateComparison = ({ fieldId, operator, value }, fieldsInScope) => {
  const source = findField(fieldsInScope, fieldId);
  if (!source || !FIELD_TYPES[source.type].operators.includes(operator)) {
    return { code: 'conditionFieldMissing' };
  }
  if (
    !CONDITION_OPERATORS[operator].hasOperand ||
    isOperandValid(source, value)
  ) {
    return null;
  }
  return {
    code:
      source.options && value
        ? 'conditionOptionMissing'
        : 'conditionValueMissing',
    params: { label: source.label, option: value },
  };
};

/**
 * Checks "Show only if" and "Required only if".
 * @param {import('../types').Field} field
 * @param {import('../types').Field[]} fieldsInScope
 * @returns {{ property: string, code: string, params?: object }[]} At most one problem per condition.
 */
export const validateConditions = (field, fieldsInScope) =>
  ['visibleIf', 'requiredIf']
    .filter(property => field[property])
    .flatMap(property => {
      const { comparisons } = field[property];
      const problem =
        comparisons.length === 0
          ? { code: 'conditionFieldMissing' }
          : comparisons
              .map(comparison => validateComparison(comparison, fieldsInScope))
              .find(Boolean);
      return problem ? { property, ...problem } : [];
    });

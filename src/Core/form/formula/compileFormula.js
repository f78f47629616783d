import jsep from 'jsep';
import { Decimal } from './decimal';
import FormulaError from './FormulaError';
import { FUNCTIONS } from './functions';
import { BINARY_OPERATORS, UNARY_OPERATORS } from './operators';
import { compileColumnReference, compileFieldReference } from './references';

export const MAX_FORMULA_LENGTH = 1000;

const parseFormula = formula => {
  if (formula.trim() === '') {
    throw new FormulaError('missing');
  }
  if (formula.length > MAX_FORMULA_LENGTH) {
    throw new FormulaError('tooLong', { limit: MAX_FORMULA_LENGTH });
  }
  try {
    return jsep(formula);
  } catch (error) {
    throw new FormulaError('syntaxAt', {
      position: Math.min(error.index + 1, formula.length),
    });
  }
};

const compileLiteral = ({ value, raw }) => {
  if (typeof value === 'string') {
    return { type: 'text', text: value, evaluate: () => value };
  }
  if (typeof value === 'boolean') {
    return { type: 'boolean', evaluate: () => value };
  }
  // Exponents are refused, because 1e999999 would expand to a million digits.
  if (!/^[\d.]+$/.test(raw)) {
    throw new FormulaError('syntax');
  }
  const decimal = new Decimal(raw);
  return { type: 'number', evaluate: () => decimal };
};

const compileOperator = (operators, name, operandNodes, scope) => {
  if (!operators.has(name)) {
    throw new FormulaError('unknownOperator', { name });
  }
  const operands = operandNodes.map(node => compileNode(node, scope));
  return operators.get(name)(operands, name);
};

const compileCall = ({ callee, arguments: argumentNodes }, scope) => {
  if (callee.type !== 'Identifier') {
    throw new FormulaError('syntax');
  }
  const { name } = callee;
  if (!FUNCTIONS.has(name)) {
    throw new FormulaError('unknownFunction', { name });
  }
  const { argumentRange, compile } = FUNCTIONS.get(name);
  const [minCount, maxCount] = argumentRange;
  if (argumentNodes.length < minCount || argumentNodes.length > maxCount) {
    throw new FormulaError('argumentCount', { name });
  }
  return compile(
    argumentNodes.map(node => compileNode(node, scope)),
    name,
  );
};

const compileMember = ({ object, property, computed, optional }, scope) => {
  if (computed || optional || object.type !== 'Identifier') {
    throw new FormulaError('syntax');
  }
  return compileColumnReference(object.name, property.name, scope);
};

const compileNode = (node, scope) => {
  switch (node?.type) {
    case 'Literal':
      return compileLiteral(node);
    case 'Identifier':
      return compileFieldReference(node.name, scope);
    case 'MemberExpression':
      return compileMember(node, scope);
    case 'UnaryExpression':
      return compileOperator(
        UNARY_OPERATORS,
        node.operator,
        [node.argument],
        scope,
      );
    case 'BinaryExpression':
      return compileOperator(
        BINARY_OPERATORS,
        node.operator,
        [node.left, node.right],
        scope,
      );
    case 'CallExpression':
      return compileCall(node, scope);
    default:
      throw new FormulaError('syntax');
  }
};

/**
 * Parses and type-checks a formula.
 * @param {string} formula
 * @param {import('../types').Field[]} fields The fields in scope.
 * @returns {{ evaluate: Function, referencedIds: string[], error: FormulaError | null }}
 *   An invalid formula has an `error` and evaluates to undefined.
 */
export const compileFormula = (formula, fields) => {
  const scope = { fields, referencedIds: new Set() };
  try {
    const { type, isColumn, evaluate } = compileNode(
      parseFormula(formula),
      scope,
    );
    if (isColumn || type !== 'number') {
      throw new FormulaError(
        isColumn ? 'columnOutsideAggregate' : 'notNumeric',
      );
    }
    return { evaluate, referencedIds: [...scope.referencedIds], error: null };
  } catch (error) {
    if (!(error instanceof FormulaError)) {
      throw error;
    }
    return { evaluate: () => undefined, referencedIds: [], error };
  }
};

import fc from 'fast-check';
import { evaluateForm } from '..';
import {
  createCalculation,
  createField,
  createRows,
  createSchema,
  createTable,
} from '../../../../dev/testing/formBuilders';
import { compileFormula } from './compileFormula';

const RUN_OPTIONS = { seed: 20270110, numRuns: 1000 };
const FIELDS = [
  createField('number', 'a'),
  createField('number', 'b'),
  createField('time', 'start'),
  createField('time', 'end'),
  createField('checkbox', 'urgent'),
  createField('choice', 'kind', { options: ['Repair', 'Warranty'] }),
  createTable('parts', [
    createField('number', 'price'),
    createField('checkbox', 'done'),
  ]),
];
const PARTS = createRows(
  { price: 0.1, done: true },
  { price: 0.2, done: false },
  {},
  { price: 0.6 },
);

const calculate = (formula, values, settings) =>
  evaluateForm(
    createSchema([...FIELDS, createCalculation('result', formula, settings)]),
    values,
  ).fields.result.value;

test.each([
  ['a * b', { a: 3, b: 0.1 }, 0.3],
  ['a + b', { a: 0.1, b: 0.2 }, 0.3],
  ['1 + 2 * 3 - -a', { a: 4 }, 11],
  ['(1 + 2) * .5', {}, 1.5],
  ['round(a, 2)', { a: 1.005 }, 1.01],
  ['round(a, 2)', { a: -1.005 }, -1.01],
  ['round(a)', { a: 2.5 }, 3],
  ['round(a)', { a: -0.4 }, 0],
  ['1 / 3 * 3', {}, 1],
  ['round(1 / 3 * 45.015, 2)', {}, 15.01],
  ['sum(parts.price)', { parts: PARTS }, 0.9],
  ['sum(parts.price, a, b)', { parts: PARTS, a: 1 }, 1.9],
  ['average(parts.price)', { parts: PARTS }, 0.3],
  ['min(parts.price)', { parts: PARTS }, 0.1],
  ['max(parts.price)', { parts: PARTS }, 0.6],
  ['count(parts.price)', { parts: PARTS }, 3],
  ['count(parts.done)', { parts: PARTS }, 1],
  ['count(parts)', { parts: PARTS }, 4],
  ['count(parts)', {}, 0],
  ['count(parts.price)', {}, 0],
  ['if(kind == "Warranty", 0, a)', { kind: 'Warranty' }, 0],
  ['if(kind != "Warranty" && a >= 2, a, 0)', { kind: 'Repair', a: 2 }, 2],
  ['if(urgent || a > 1, 5, 0)', { urgent: true }, 5],
  ['if(!urgent, 1, 2)', {}, 1],
  ['if(start < end, 1, 2)', { start: '09:00', end: '10:00' }, 1],
  ['ifEmpty(a, 7)', {}, 7],
  ['ifEmpty(a, 7)', { a: 0 }, 0],
  ['duration(start, end)', { start: '08:15', end: '12:00' }, 3.75],
  ['duration(start, end)', { start: '08:00', end: '08:00' }, 0],
  [
    'duration(start, end) - a / 60',
    { start: '22:00', end: '06:00', a: 30 },
    7.5,
  ],
])('%s with %j is exact', (formula, values, expected) => {
  expect(calculate(formula, values)).toBe(expected);
});

test.each([
  ['a + b', { a: 1 }],
  ['a + 1', { a: { text: '1,2,3', locale: 'en' } }],
  ['a / b', { a: 1, b: 0 }],
  ['a / (1 / 3 * 3 - 1)', { a: 1 }],
  ['sum(parts.price)', {}],
  ['average(parts.price)', { parts: createRows({}) }],
  ['duration(start, end)', { start: '08:00' }],
  ['if(a > 1, 1, 2)', {}],
  ['round(1, a)', { a: 0.5 }],
  ['a * a', { a: 1e14 }],
])('%s with %j is empty', (formula, values) => {
  expect(calculate(formula, values)).toBeUndefined();
});

test('decimalPlaces rounds the stored result', () => {
  expect(calculate('a', { a: 1.005 }, { decimalPlaces: 2 })).toBe(1.01);
});

test.each(
  [
    [' ', 'missing'],
    ['a +', 'syntaxAt'],
    ['(a + 1', 'syntaxAt'],
    ['a = 1', 'syntaxAt'],
    ['a b', 'syntax'],
    ['a * 1,19', 'syntax'],
    ['1e999999', 'syntax'],
    ['parts["price"]', 'syntax'],
    ['a.constructor.constructor("return 1")()', 'syntax'],
    ['price * 2', 'unknownField'],
    ['constructor', 'unknownField'],
    ['sum(parts.cost)', 'unknownField'],
    ['toString(a)', 'unknownFunction'],
    ['a ^ 2', 'unknownOperator'],
    ['if(urgent, 1)', 'argumentCount'],
    ['parts.price * 2', 'columnOutsideAggregate'],
    ['end - start', 'typeMismatch'],
    ['if(a, 1, 2)', 'typeMismatch'],
    ['if(kind == "Waranty", 0, a)', 'unknownOption'],
    ['a > 1', 'notNumeric'],
    ['('.repeat(100000), 'tooLong'],
  ].map(([formula, code]) => [formula.slice(0, 40), code, formula]),
)('refuses %s as %s', (title, expectedCode, formula) => {
  expect(compileFormula(formula, FIELDS).error.code).toBe(expectedCode);
});

test('any sequence of tokens is refused or gives a finite or empty result', () => {
  const tokenArbitrary = fc.constantFrom(
    ...'a b start end urgent kind parts parts.price sum( count( min( round( if( ifEmpty( duration( ( ) ) , ; . [ ] ? : + - * / ! == < && || 0 1. .5 "Repair" \' true null this ?.'.split(
      ' ',
    ),
  );
  const formulaArbitrary = fc.oneof(
    fc.array(tokenArbitrary, { maxLength: 8 }).map(tokens => tokens.join(' ')),
    fc.string({ unit: 'binary' }),
  );
  fc.assert(
    fc.property(formulaArbitrary, formula => {
      const actual = calculate(formula, {
        a: 2,
        b: 0,
        start: '22:00',
        parts: PARTS,
      });
      expect(actual === undefined || Number.isFinite(actual)).toBe(true);
    }),
    { ...RUN_OPTIONS, numRuns: 20000 },
  );
});

test('arithmetic agrees with exact fractions of big integers', () => {
  const [ZERO, ONE, TWO, HUNDRED] = [0, 1, 2, 100].map(BigInt);
  const FRACTION_OPERATIONS = {
    '+': ([a, b], [c, d]) => [a * d + c * b, b * d],
    '-': ([a, b], [c, d]) => [a * d - c * b, b * d],
    '*': ([a, b], [c, d]) => [a * c, b * d],
    '/': ([a, b], [c, d]) => (c === ZERO ? undefined : [a * d, b * c]),
  };
  const roundToCents = ([numerator, denominator]) => {
    const getAbsolute = value => (value < ZERO ? -value : value);
    const cents =
      (getAbsolute(numerator) * HUNDRED * TWO + getAbsolute(denominator)) /
      (getAbsolute(denominator) * TWO);
    return Number(cents * (numerator * denominator < ZERO ? -ONE : ONE)) / 100;
  };
  const literalArbitrary = fc.integer({ min: 0, max: 9999 }).map(cents => ({
    formula: (cents / 100).toFixed(2),
    fraction: [BigInt(cents), HUNDRED],
  }));
  const combine = operandArbitrary =>
    fc
      .tuple(operandArbitrary, fc.constantFrom(...'+-*/'), operandArbitrary)
      .map(([left, operator, right]) => ({
        formula: `(${left.formula} ${operator} ${right.formula})`,
        fraction:
          left.fraction &&
          right.fraction &&
          FRACTION_OPERATIONS[operator](left.fraction, right.fraction),
      }));

  fc.assert(
    fc.property(
      combine(fc.oneof(literalArbitrary, combine(literalArbitrary))),
      ({ formula, fraction }) => {
        expect(calculate(formula, {}, { decimalPlaces: 2 })).toBe(
          fraction && roundToCents(fraction),
        );
      },
    ),
    RUN_OPTIONS,
  );
});

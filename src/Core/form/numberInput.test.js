import fc from 'fast-check';
import { createField, createSchema } from '../../../dev/testing/formBuilders';
import {
  evaluateForm,
  getNumberInputText,
  getSubmittedValues,
  parseNumberInput,
} from '.';

const RUN_OPTIONS = { seed: 20270110, numRuns: 2000 };
const localeArbitrary = fc.constantFrom('en', 'de');
const decimalArbitrary = fc
  .tuple(fc.integer({ min: -1e12, max: 1e12 }), fc.integer({ min: 0, max: 8 }))
  .map(([digits, places]) => Number(`${digits}e-${places}`));

describe.each(['en', 'de', 'en-GB', 'de-AT'])('in locale %s', locale => {
  test.each([
    ['2,5', 2.5],
    ['2.5', 2.5],
    ['-0,5', -0.5],
    ['0', 0],
    ['-0', 0],
    ['−3', -3],
    ['+3', 3],
    [' 42 ', 42],
    [',5', 0.5],
    ['2,', 2],
    ['0,125', 0.125],
    ['0.125', 0.125],
    ['1234,567', 1234.567],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1,234,567', 1234567],
    ['1.234.567', 1234567],
    ['1 234,5', 1234.5],
    ['1’234.5', 1234.5],
  ])('parses %j as %d', (text, expected) => {
    expect(parseNumberInput(text, locale)).toBe(expected);
  });

  test.each([
    '',
    ' ',
    '-',
    ',',
    'abc',
    '12 kg',
    '1e3',
    '0x10',
    'Infinity',
    'NaN',
    '1,2,3',
    '1.2.3',
    '12,34.5',
    '1,234,5',
    '1 2',
    '--1',
    '1-',
    '9007199254740993',
    '0.1234567890123456',
  ])('refuses %j', text => {
    expect(parseNumberInput(text, locale)).toBeNull();
  });
});

test.each([
  ['1.234', 'en', 1.234],
  ['1,234', 'de', 1.234],
  ['1,234', 'en', null],
  ['1.234', 'de', null],
])(
  'accepts three digits after a mark only for the decimal mark: %s in %s',
  (text, locale, expected) => {
    expect(parseNumberInput(text, locale)).toBe(expected);
  },
);

test.each([
  ['2,5', 'en', 2.5],
  ['2.5', 'de', 2.5],
  ['-0,5', 'de', -0.5],
  ['0', 'en', 0],
  ['1,234', 'de', 1.234],
])(
  'a required number typed as %s in %s is submitted as %d after the draft is reopened',
  (text, locale, expected) => {
    const schema = createSchema([
      createField('number', 'amount', { required: true }),
    ]);
    const reopenedValues = JSON.parse(
      JSON.stringify({ amount: { text, locale } }),
    );

    expect(evaluateForm(schema, reopenedValues).isValid).toBe(true);
    expect(getSubmittedValues(schema, reopenedValues)).toEqual({
      amount: expected,
    });
  },
);

test('the input text of a number parses back to that number', () => {
  fc.assert(
    fc.property(decimalArbitrary, localeArbitrary, (number, locale) => {
      expect(parseNumberInput(getNumberInputText(number, locale), locale)).toBe(
        number,
      );
    }),
    RUN_OPTIONS,
  );
});

test('a number grouped as in its locale is read correctly or refused', () => {
  fc.assert(
    fc.property(decimalArbitrary, localeArbitrary, (number, locale) => {
      const text = number.toLocaleString(locale, { maximumFractionDigits: 8 });
      expect([number, null]).toContain(parseNumberInput(text, locale));
    }),
    RUN_OPTIONS,
  );
});

test('arbitrary text gives a finite number or null', () => {
  const textArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(..."0159,.-+ 'e") }),
  );
  fc.assert(
    fc.property(textArbitrary, localeArbitrary, (text, locale) => {
      const actual = parseNumberInput(text, locale);
      expect(actual === null || Number.isFinite(actual)).toBe(true);
    }),
    RUN_OPTIONS,
  );
});

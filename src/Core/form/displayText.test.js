import {
  createField,
  createSchema,
  createSignature,
} from '../../../dev/testing/formBuilders';
import { createI18n } from '../../Locales';
import { createContactValue, formatValue, getErrorMessage, getTitle } from '.';

const createContext = locale => ({ t: createI18n(locale).t, locale });
const CONTACT = {
  firstName: 'Maja',
  lastName: 'Lindqvist',
  company: 'Lindqvist Bakery',
};
const MONEY = { unit: '€', decimalPlaces: 2 };

test.each([
  ['en', 'number', MONEY, 1238.5, '€1,238.50'],
  ['en', 'number', MONEY, -5, '-€5.00'],
  ['de', 'number', MONEY, 1238.5, '1.238,50 €'],
  ['en', 'number', {}, 0, '0'],
  ['en', 'number', {}, { text: '1,2,3', locale: 'en' }, '1,2,3'],
  ['en', 'date', {}, '2027-01-01', '1 Jan 2027'],
  ['de', 'checkbox', {}, false, 'Nein'],
  ['en', 'multipleChoice', {}, ['A', 'B'], 'A, B'],
  ['en', 'contact', {}, CONTACT, 'Maja Lindqvist, Lindqvist Bakery'],
  [
    'de',
    'location',
    {},
    { latitude: 53.55, longitude: 9.99, accuracy: 7.6 },
    '53.55000, 9.99000 (±8 m)',
  ],
  ['en', 'signature', {}, createSignature('blob'), 'Maja Lindqvist'],
  ['en', 'text', {}, undefined, ''],
])(
  'in %s, a %s with %j shows %j as %j',
  (locale, type, settings, value, expected) => {
    expect(
      formatValue(
        createField(type, 'field', settings),
        value,
        createContext(locale),
      ),
    ).toBe(expected);
  },
);

test.each([
  [
    'number',
    { min: 0.5, max: 3, unit: 'bar' },
    'outOfRange',
    'Enter a value between 0.5 bar and 3 bar.',
  ],
  [
    'number',
    { decimalPlaces: 1 },
    'tooManyDecimals',
    'Use at most 1 decimal place.',
  ],
  [
    'calculation',
    { min: 0, unit: 'h' },
    'belowMin',
    'The result must be 0 h or more. Check your entries.',
  ],
  ['table', {}, 'required', 'Add at least one row.'],
  ['text', {}, 'required', 'This field is required.'],
])('a %s with %j explains %s', (type, settings, code, expected) => {
  expect(
    getErrorMessage(
      createField(type, 'field', settings),
      { code },
      createContext('en'),
    ),
  ).toBe(expected);
});

test.each([
  [CONTACT, 'Lindqvist Bakery'],
  [{ ...CONTACT, company: '' }, 'Maja Lindqvist'],
  [undefined, ''],
])('the title of contact %j is %j', (customer, expected) => {
  const schema = createSchema([createField('contact', 'customer')], {
    titleFieldId: 'customer',
  });
  expect(getTitle(schema, { customer })).toBe(expected);
});

test('the copy of a contact leaves out its notes', () => {
  expect(
    createContactValue({
      ...CONTACT,
      kind: 'customer',
      notes: 'Pays late',
      phone: '',
    }),
  ).toEqual(CONTACT);
});

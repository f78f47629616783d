import { validateSchema } from '..';
import {
  createCalculation,
  createCondition,
  createField,
  createSchema,
  createTable,
} from '../../../../dev/testing/formBuilders';
import { createI18n } from '../../../Locales';

const price = createField('number', 'price', { decimalPlaces: 2 });
const kind = createField('choice', 'kind', { options: ['Repair'] });
const createLookupChoice = (...lookups) =>
  createField('choice', 'target', {
    options: ['Pump'],
    lookups: lookups.map(([fieldId, value]) => ({
      fieldId,
      locale: 'en',
      values: [value],
    })),
  });
const validateField = field =>
  validateSchema(createSchema([price, kind, field]));

const INVALID_FIELDS = [
  ['label', 'labelMissing', createField('text', 'target', { label: ' ' })],
  ['key', 'keyInvalid', createField('text', 'target', { key: '2nd value' })],
  ['key', 'keyReserved', createField('text', 'target', { key: 'true' })],
  ['key', 'keyDuplicate', createField('text', 'target', { key: 'price' })],
  [
    'options',
    'optionsMissing',
    createField('choice', 'target', { options: [] }),
  ],
  [
    'options',
    'optionBlank',
    createField('multipleChoice', 'target', { options: ['A', ' '] }),
  ],
  [
    'options',
    'optionDuplicate',
    createField('choice', 'target', { options: ['A', 'A '] }),
  ],
  ['min', 'numberInvalid', createField('number', 'target', { min: '1,2,3' })],
  ['max', 'rangeInverted', createField('number', 'target', { min: 1, max: 0 })],
  ['columns', 'columnsMissing', createTable('target', [])],
  [
    'columns',
    'columnTypeInvalid',
    createTable('target', [
      createTable('inner', [createField('text', 'cell')]),
    ]),
  ],
  [
    'defaultValue',
    'defaultMissing',
    createField('text', 'target', { defaultValue: { type: 'fixed' } }),
  ],
  [
    'defaultValue',
    'defaultInvalid',
    createField('number', 'target', {
      max: 1,
      defaultValue: { type: 'fixed', value: 2 },
    }),
  ],
  ['lookups', 'lookupTargetMissing', createLookupChoice(['deleted', '1'])],
  [
    'lookups',
    'lookupTargetDuplicate',
    createLookupChoice(['price', '1'], ['price', '2']),
  ],
  ['lookups', 'lookupNumberInvalid', createLookupChoice(['price', '1,234'])],
  ['lookups', 'lookupNumberInvalid', createLookupChoice(['price', '1.005'])],
  [
    'visibleIf',
    'conditionFieldMissing',
    createField('text', 'target', {
      visibleIf: createCondition('deleted', 'isEmpty'),
    }),
  ],
  [
    'requiredIf',
    'conditionValueMissing',
    createField('text', 'target', {
      requiredIf: createCondition('price', 'equals', 'abc'),
    }),
  ],
  [
    'visibleIf',
    'conditionOptionMissing',
    createField('text', 'target', {
      visibleIf: createCondition('kind', 'equals', 'Removed'),
    }),
  ],
  [
    'visibleIf',
    'cycle',
    createField('text', 'target', {
      visibleIf: createCondition('target', 'isEmpty'),
    }),
  ],
  ['formula', 'formula.unknownField', createCalculation('target', 'cost * 2')],
  ['formula', 'formula.syntaxAt', createCalculation('target', 'price *')],
  ['formula', 'formula.typeMismatch', createCalculation('target', 'kind * 2')],
  [
    'columns',
    'cycle',
    createTable('target', [
      createField('number', 'cell'),
      createCalculation('share', 'cell / sum(target.cell)'),
    ]),
  ],
];

test.each(INVALID_FIELDS)('reports %s as %s', (property, code, field) => {
  expect(validateField(field)).toMatchObject([
    { fieldId: 'target', property, code },
  ]);
});

test.each(['en', 'de'])(
  'every problem has a complete message in %s',
  locale => {
    const { t } = createI18n(locale);
    const messages = INVALID_FIELDS.flatMap(([, , field]) =>
      validateField(field),
    ).map(({ code, params }) => t(`editor:problems.${code}`, params));

    expect(messages.filter(message => /problems\.|\{\{/.test(message))).toEqual(
      [],
    );
  },
);

test('a form needs a field that can be filled in', () => {
  expect(
    validateSchema(createSchema([createField('section', 'section')])),
  ).toMatchObject([{ fieldId: null, code: 'fieldsMissing' }]);
});

test('a problem in a column names the table and the column', () => {
  expect(
    validateField(
      createTable('parts', [createField('text', 'cell', { key: 'price' })]),
    ),
  ).toMatchObject([
    { fieldId: 'parts', columnId: 'cell', code: 'keyDuplicate' },
  ]);
});

test('two tables may use the same column key', () => {
  const tables = ['first', 'second'].map(id =>
    createTable(id, [createField('text', `${id}Cell`, { key: 'name' })]),
  );
  expect(validateSchema(createSchema(tables))).toEqual([]);
});

test('a cycle is named on its members and not on the fields that only read it', () => {
  const schema = createSchema([
    price,
    createCalculation('reader', 'a'),
    createCalculation('a', 'b + price'),
    createCalculation('b', 'a'),
  ]);

  expect(
    validateSchema(schema).map(({ fieldId, params }) => [fieldId, params.path]),
  ).toEqual([
    ['a', 'a → b → a'],
    ['b', 'a → b → a'],
  ]);
});

test('a section cannot depend on a field inside it', () => {
  const schema = createSchema([
    createField('section', 'costs', {
      visibleIf: createCondition('price', 'isEmpty'),
    }),
    price,
  ]);
  expect(validateSchema(schema)).toMatchObject([
    { fieldId: 'costs', code: 'cycle' },
  ]);
});

import fc from 'fast-check';
import { validateSchema } from '..';
import {
  createCalculation,
  createField,
  createSchema,
  createTable,
} from '../../../../dev/testing/formBuilders';
import {
  changeLabel,
  createHistory,
  getFormulaSuggestions,
  listAllFields,
  locateField,
  recordEdit,
  renameKey,
  validateKey,
} from '.';
import { suggestKey } from './keys';

const listFormulas = schema =>
  listAllFields(schema)
    .map(({ formula }) => formula)
    .filter(Boolean);

test.each([
  ['Unit price (€)', 'unit_price'],
  ['Größe der Tür', 'groesse_der_tuer'],
  ['2nd café', 'nd_cafe'],
  ['数量', 'field'],
  ['True', 'true_2'],
  ['Price', 'price_2'],
])('the key suggested for %s is %s', (label, expected) => {
  expect(suggestKey(label, new Set(['price']))).toBe(expected);
});

test('the key suggested for any label is valid', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), fc.lorem({ maxCount: 30 })),
      label => {
        const usedKeys = new Set([suggestKey(label, new Set())]);
        expect(validateKey(suggestKey(label, usedKeys), usedKeys)).toBeNull();
      },
    ),
    { seed: 20270110, numRuns: 1000 },
  );
});

describe('renaming a key', () => {
  const schema = createSchema([
    createField('number', 'count'),
    createField('text', 'count_note'),
    createTable('parts', [
      createField('number', 'price'),
      createCalculation('amount', 'price*count'),
    ]),
    createTable('fees', [
      createField('number', 'feePrice', { key: 'price' }),
      createCalculation('fee', 'price + sum(parts.price)'),
    ]),
    createCalculation(
      'total',
      'if(count_note == "count", count (parts), count) + sum(fees . price)',
    ),
  ]);

  test('leaves functions, strings and longer keys alone', () => {
    expect(listFormulas(renameKey(schema, 'count', 'pieces'))).toEqual([
      'price*pieces',
      'price + sum(parts.price)',
      'if(count_note == "count", count (parts), pieces) + sum(fees . price)',
    ]);
  });

  test('of a column leaves the same key in another table alone', () => {
    expect(listFormulas(renameKey(schema, 'price', 'cost'))).toEqual([
      'cost*count',
      'price + sum(parts.cost)',
      listFormulas(schema)[2],
    ]);
  });

  test.each(listAllFields(schema).map(({ id }) => id))(
    'of %s keeps the schema valid',
    fieldId => {
      expect(validateSchema(renameKey(schema, fieldId, 'renamed'))).toEqual([]);
    },
  );
});

describe('changing a label', () => {
  const schema = createSchema([
    createField('number', 'field', { key: 'rate', label: 'Rate' }),
    createField('number', 'custom', { label: 'Hours' }),
    createCalculation('total', 'rate * price'),
  ]);
  const getKey = (fieldId, options) =>
    locateField(changeLabel(schema, fieldId, 'Hourly rate', options), fieldId)
      .field.key;

  test('changes a key that was derived from it', () => {
    expect(getKey('field', { isKeyKept: false })).toBe('hourly_rate');
  });

  test('keeps a key that the admin chose', () => {
    expect(getKey('custom', { isKeyKept: false })).toBe('custom');
  });

  test('keeps the key of a published field', () => {
    expect(getKey('field', { isKeyKept: true })).toBe('rate');
  });

  test('does not capture a broken reference that half of the label matches', () => {
    const history = ['Price', 'Price per hour'].reduce(
      (current, label) =>
        recordEdit(
          current,
          present => changeLabel(present, 'field', label, { isKeyKept: false }),
          'label',
        ),
      createHistory(schema),
    );
    expect(listFormulas(history.present)).toEqual(['price_per_hour * price']);
  });
});

test('suggestions match the word at the cursor and replace all of it', () => {
  const field = createCalculation('total', '2 * amoXX + 1');
  const schema = createSchema([
    createTable('parts', [createField('number', 'amount')]),
    createField('photo', 'amount_photo'),
    field,
  ]);

  expect(getFormulaSuggestions(schema, { field }, 7)).toEqual([
    { type: 'key', text: 'parts.amount', startIndex: 4, endIndex: 9 },
  ]);
});

test.each(['price', 'price * 2', 'round(price)'])(
  'only operators are suggested after %s',
  formula => {
    const field = createCalculation('total', formula);
    const schema = createSchema([
      createField('number', 'price'),
      createField('number', 'unit_price'),
      field,
    ]);

    const actual = getFormulaSuggestions(schema, { field }, formula.length);

    expect(new Set(actual.map(({ type }) => type))).toEqual(
      new Set(['operator']),
    );
  },
);

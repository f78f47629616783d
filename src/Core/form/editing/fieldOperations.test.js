import { getSubmittedValues, validateSchema } from '..';
import {
  createCalculation,
  createCondition,
  createField,
  createRows,
  createSchema,
  createTable,
} from '../../../../dev/testing/formBuilders';
import {
  addField,
  duplicateField,
  listDependentFields,
  moveField,
  removeField,
  updateField,
} from '.';

const schema = createSchema(
  [
    createField('text', 'site'),
    createTable('parts', [
      createField('choice', 'part', {
        options: ['Pump'],
        lookups: [{ fieldId: 'price', locale: 'en', values: ['5'] }],
      }),
      createField('number', 'price', {
        visibleIf: createCondition('part', 'isNotEmpty'),
        requiredIf: createCondition('site', 'isEmpty'),
      }),
      createCalculation('amount', 'price * 2'),
    ]),
    createCalculation('total', 'sum(parts.price)'),
  ],
  { titleFieldId: 'site' },
);
const listIds = fields => fields.map(({ id }) => id);

test('a new field is inserted at its index with a key that no column uses', () => {
  const { fields } = addField(schema, {
    id: 'new',
    type: 'number',
    label: 'Price',
    index: 1,
  });
  expect(fields[1]).toMatchObject({ id: 'new', key: 'price_2' });
});

test('a column moves within its table', () => {
  expect(listIds(moveField(schema, 'part', 2).fields[1].columns)).toEqual([
    'price',
    'amount',
    'part',
  ]);
});

test('an update keeps the identity of the other fields', () => {
  expect(updateField(schema, 'site', { required: true }).fields[1]).toBe(
    schema.fields[1],
  );
});

test('the logic of a duplicated table refers to its own columns', () => {
  const columnIds = ['part2', 'price2', 'amount2'];

  const actual = duplicateField(schema, 'parts', {
    id: 'copy',
    label: 'Extras',
    createId: () => columnIds.shift(),
  });

  expect(validateSchema(actual)).toEqual([]);
  expect(
    getSubmittedValues(actual, {
      copy: createRows({ part2: 'Pump', price2: 4 }),
    }).copy[0].values.amount2,
  ).toBe(8);
});

test.each([
  ['price', ['part', 'amount', 'total']],
  ['site', ['price']],
  ['parts', ['total']],
  ['total', []],
])(
  'deleting %s breaks %j, and validation reports exactly those',
  (fieldId, expectedIds) => {
    const reportedIds = validateSchema(removeField(schema, fieldId)).map(
      problem => problem.columnId ?? problem.fieldId,
    );

    expect(listIds(listDependentFields(schema, fieldId))).toEqual(expectedIds);
    expect(reportedIds).toEqual(expectedIds);
  },
);

test('deleting the title field unsets the title', () => {
  expect(removeField(schema, 'site').titleFieldId).toBeNull();
});

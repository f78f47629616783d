import {
  createCalculation,
  createCondition,
  createField,
  createSchema,
  createTable,
} from '../../../dev/testing/formBuilders';
import { getColumnTotals, getReportFields } from '.';

const table = createTable('parts', [
  createField('number', 'price'),
  createField('number', 'cost', { isInternal: true }),
]);
const schema = createSchema([
  createField('section', 'work'),
  createField('checkbox', 'defect'),
  table,
  createCalculation('total', 'sum( parts.price )'),
  createCalculation('doubled', 'sum(parts.cost) * 2', { isInternal: true }),
  createField('section', 'defects'),
  createField('photo', 'photo', {
    visibleIf: createCondition('defect', 'isChecked'),
  }),
  createField('section', 'office', { isInternal: true }),
  createField('text', 'note'),
]);

const listReportIds = (values, includeInternal) =>
  getReportFields(schema, values, { includeInternal })
    .flatMap(field => [field, ...(field.columns ?? [])])
    .map(({ id }) => id);

test('the customer’s report has no internal field, column or section', () => {
  expect(listReportIds({ defect: true, note: 'Pays late' }, false)).toEqual([
    'work',
    'defect',
    'parts',
    'price',
    'total',
    'defects',
    'photo',
  ]);
});

test('a hidden field is left out, and with it a section that has nothing else', () => {
  expect(listReportIds({ defect: false }, true)).toEqual([
    'work',
    'defect',
    'parts',
    'price',
    'cost',
    'total',
    'doubled',
    'office',
    'note',
  ]);
});

test('only a plain sum is the total of a column', () => {
  expect(getColumnTotals(schema, table)).toEqual({ price: schema.fields[3] });
});

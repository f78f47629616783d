import { getSubmittedValues } from '../../src/Core/form';

/** Creates a field whose id and key are both `key`. */
export const createField = (key, type, label = key, properties = {}) => ({
  id: key,
  key,
  type,
  label,
  required: false,
  ...properties,
});

/** Creates a schema whose first text field is its title. */
export const createSchema = fields => ({
  formatVersion: 1,
  titleFieldId: fields.find(field => field.type === 'text')?.id ?? null,
  fields,
});

const EUROS = { unit: '€', decimalPlaces: 2 };

/** A service report with every kind of block that a report draws. */
export const SAMPLE_SCHEMA = createSchema([
  createField('visit', 'section', 'Visit details'),
  createField('customer', 'text', 'Customer', { required: true }),
  createField('visit_date', 'date', 'Date of visit'),
  createField('work_type', 'choice', 'Type of work', {
    options: ['Maintenance', 'Repair'],
  }),
  createField('pressure', 'number', 'System pressure', { unit: 'bar' }),
  createField('work', 'section', 'Work done'),
  createField('findings', 'multilineText', 'Findings'),
  createField('parts', 'table', 'Parts used', {
    columns: [
      createField('part', 'text', 'Part'),
      createField('quantity', 'number', 'Qty'),
      createField('price', 'number', 'Unit price', EUROS),
      createField('amount', 'calculation', 'Amount', {
        ...EUROS,
        formula: 'quantity * price',
      }),
    ],
  }),
  createField('total', 'calculation', 'Parts total', {
    ...EUROS,
    formula: 'sum(parts.amount)',
  }),
  createField('photos', 'photo', 'Photos'),
  createField('office_note', 'text', 'Office note', { isInternal: true }),
  createField('signature', 'signature', 'Customer signature', {
    agreementText: 'The work was carried out as described.',
  }),
]);

/** Creates submitted values for SAMPLE_SCHEMA. Row n costs 2 × 1.50 €. */
export const createSampleValues = ({ rowCount = 3, ...values } = {}) =>
  getSubmittedValues(SAMPLE_SCHEMA, {
    customer: 'Piekarnia Żółć, Łódź',
    visit_date: '2027-01-13',
    work_type: 'Maintenance',
    pressure: 1.8,
    findings: 'Zażółć gęślą jaźń.\nWymieniono uszczelkę palnika.',
    office_note: 'Pays late',
    parts: Array.from({ length: rowCount }, (_, index) => ({
      id: `row${index + 1}`,
      values: { part: `Śruba ${index + 1}`, quantity: 2, price: 1.5 },
    })),
    ...values,
  });

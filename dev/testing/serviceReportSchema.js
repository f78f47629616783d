import { createField, createSchema } from './formBuilders';

export const createLabelledField = (id, type, label, settings) =>
  createField(type, id, { label, ...settings });

const field = createLabelledField;
const REQUIRED = { required: true };
const EUROS = { unit: '€', decimalPlaces: 2 };

/** A form with a field of every type. */
export const SERVICE_REPORT_SCHEMA = createSchema(
  [
    field('visit', 'section', 'Visit details'),
    field('customer', 'contact', 'Customer', REQUIRED),
    field('date', 'date', 'Date of visit', {
      ...REQUIRED,
      defaultValue: { type: 'today' },
    }),
    field('work', 'choice', 'Type of work', {
      ...REQUIRED,
      options: ['Maintenance', 'Repair', 'Inspection'],
    }),
    field('pressure', 'number', 'System pressure', {
      min: 0.5,
      max: 3,
      unit: 'bar',
    }),
    field('start', 'time', 'Start'),
    field('model', 'choice', 'Boiler model', {
      options: Array.from({ length: 40 }, (_, index) => `NL-${index + 10}`),
    }),
    field('serial', 'barcode', 'Serial number'),
    field('site', 'location', 'Site'),
    field('done', 'section', 'Work done'),
    field('safety', 'note', 'Before you start', {
      text: 'Close the gas valve and let the boiler cool down.',
    }),
    field('checks', 'multipleChoice', 'Checks', {
      options: ['Flue', 'Burner', 'Expansion vessel', 'Safety valve'],
    }),
    field('technician', 'text', 'Technician', {
      helpText: 'As on your gas safety card.',
    }),
    field('remarks', 'multilineText', 'Remarks'),
    field('follow_up', 'checkbox', 'A follow-up visit is needed'),
    field('parts', 'table', 'Parts used', {
      columns: [
        field('part', 'text', 'Part', REQUIRED),
        field('quantity', 'number', 'Quantity', { min: 1, decimalPlaces: 0 }),
        field('price', 'number', 'Unit price', EUROS),
        field('billed', 'choice', 'Billed to', {
          options: ['Customer', 'Warranty', 'Contract'],
        }),
        field('amount', 'calculation', 'Amount', {
          ...EUROS,
          formula: 'quantity * price',
        }),
      ],
    }),
    field('total', 'calculation', 'Total', {
      ...EUROS,
      formula: 'sum(parts.amount)',
    }),
    field('gross', 'calculation', 'Total with VAT', {
      ...EUROS,
      formula: 'total * 1.19',
    }),
    field('photos', 'photo', 'Photos'),
    field('signature', 'signature', 'Customer signature', {
      ...REQUIRED,
      agreementText: 'I confirm the work and the parts listed above.',
    }),
  ],
  { titleFieldId: 'customer' },
);

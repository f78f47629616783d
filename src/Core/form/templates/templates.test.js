import {
  applyChange,
  evaluateForm,
  getSubmittedValues,
  isSchemaSupported,
  validateSchema,
} from '..';
import { createRows } from '../../../../dev/testing/formBuilders';
import { createTemplateForm, TEMPLATES } from '.';

const getSchema = (key, language = 'en') =>
  createTemplateForm(key, language).schema;
const PARTS = createRows(
  { parts_quantity: 3, parts_unit_price: 0.1 },
  { parts_quantity: 2, parts_unit_price: 12.4 },
);

describe.each(['en', 'de'])('in %s', language => {
  test.each(TEMPLATES.map(({ key }) => key))(
    '%s can be published as it is',
    key => {
      const schema = getSchema(key, language);

      expect(isSchemaSupported(schema)).toBe(true);
      expect(validateSchema(schema)).toEqual([]);
      expect(schema.fields.map(({ id }) => id)).toContain(schema.titleFieldId);
    },
  );

  test('a failed inspection item asks for a note and a photo', () => {
    const schema = getSchema('safetyInspection', language);
    const [, defect] = schema.fields.find(
      ({ id }) => id === 'first_aid',
    ).options;
    const getRequirements = values => {
      const { fields } = evaluateForm(schema, values);
      return [
        fields.first_aid_note.isRequired,
        fields.first_aid_photo.isRequired,
        fields.due_date.isRequired,
      ];
    };

    const { values } = applyChange(
      schema,
      {},
      { type: 'setValue', fieldId: 'first_aid', value: defect },
    );

    expect(getRequirements({})).toEqual([false, false, false]);
    expect(getRequirements(values)).toEqual([true, true, true]);
  });
});

test('every text of every template exists in both languages', () => {
  const incompleteTranslations = [];
  JSON.stringify(TEMPLATES, (name, value) => {
    if (name === 'translations' && !(value.en && value.de)) {
      incompleteTranslations.push(value);
    }
    return value;
  });
  expect(incompleteTranslations).toEqual([]);
});

test('a German template has German keys, also in its formulas', () => {
  expect(
    getSchema('timeSheet', 'de').fields.find(({ id }) => id === 'total_hours'),
  ).toMatchObject({
    key: 'stunden_gesamt',
    formula: 'sum(arbeitszeiten.stunden)',
  });
});

test('the time sheet totals its hours, also across midnight', () => {
  const shifts = createRows(
    { shifts_start: '22:00', shifts_end: '06:00', shifts_break_minutes: 30 },
    { shifts_start: '08:00', shifts_end: '12:15' },
  );
  expect(
    getSubmittedValues(getSchema('timeSheet'), { shifts }).total_hours,
  ).toBe(11.75);
});

test('the time sheet refuses a break that is longer than its shift', () => {
  const shifts = createRows({
    shifts_start: '08:00',
    shifts_end: '08:15',
    shifts_break_minutes: 30,
  });

  const [row] = evaluateForm(getSchema('timeSheet'), { shifts }).fields.shifts
    .rows;

  expect(row.fields.shifts_hours.error).toEqual({ code: 'belowMin' });
});

test('the service report totals its parts', () => {
  expect(
    getSubmittedValues(getSchema('serviceReport'), { parts: PARTS })
      .parts_total,
  ).toBe(25.1);
});

test.each([
  [false, 136.97],
  [true, undefined],
])('a repair order with warranty %s costs %s', (warranty, expected) => {
  const values = {
    warranty,
    parts: PARTS,
    labour_hours: 1.5,
    hourly_rate: 60,
    vat_rate: 19,
  };
  expect(getSubmittedValues(getSchema('repairOrder'), values).gross_total).toBe(
    expected,
  );
});

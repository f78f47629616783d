import {
  createCalculation,
  createCondition,
  createField,
  createPhoto,
  createRows,
  createSchema,
  createSignature,
  createTable,
} from '../../../dev/testing/formBuilders';
import { MAX_PHOTO_BYTES } from '../limits';
import { evaluateForm, getSubmittedValues } from '.';

const getErrorCode = (type, settings, value) =>
  evaluateForm(createSchema([createField(type, 'field', settings)]), {
    field: value,
  }).fields.field.error?.code;

describe('validation', () => {
  test.each([
    ['text', '  '],
    ['number', { text: '', locale: 'en' }],
    ['date', null],
    ['multipleChoice', []],
    ['checkbox', false],
    ['photo', []],
    ['signature', undefined],
    ['contact', { company: ' ' }],
    ['location', undefined],
    ['table', []],
  ])('a required %s is not satisfied by %j', (type, value) => {
    const columns = type === 'table' ? [] : undefined;
    expect(getErrorCode(type, { required: true, columns }, value)).toBe(
      'required',
    );
  });

  test.each([
    ['number', { min: 0.5, max: 3 }, 18, 'outOfRange'],
    ['number', { min: 0.5, max: 3 }, 3, undefined],
    ['number', { min: 0 }, -1, 'belowMin'],
    ['number', { max: 0 }, 1, 'aboveMax'],
    ['number', { decimalPlaces: 0 }, 1.5, 'notInteger'],
    ['number', { decimalPlaces: 2 }, 1.005, 'tooManyDecimals'],
    ['number', {}, { text: '1,234', locale: 'en' }, 'invalidNumber'],
    ['date', {}, '2027-02-30', 'invalidValue'],
    ['date', {}, '2028-02-29', undefined],
    ['time', {}, '24:00', 'invalidValue'],
    ['choice', { options: ['A'] }, 'B', 'unknownOption'],
    ['multipleChoice', { options: ['A'] }, ['A', 'B'], 'unknownOption'],
    ['photo', {}, [createPhoto('blob', MAX_PHOTO_BYTES + 1)], 'photoTooLarge'],
    [
      'signature',
      {},
      { ...createSignature('blob'), signerName: '' },
      'signerNameMissing',
    ],
    ['location', {}, { latitude: 91, longitude: 0 }, 'invalidValue'],
  ])('%s with %j and value %j gives %s', (type, settings, value, expected) => {
    expect(getErrorCode(type, settings, value)).toBe(expected);
  });

  test('the first error of a table names its row and column', () => {
    const schema = createSchema([
      createTable('parts', [
        createField('text', 'note'),
        createField('text', 'part', { required: true }),
      ]),
    ]);

    const { firstError } = evaluateForm(schema, {
      parts: createRows({ part: 'Pump' }, {}),
    });

    expect(firstError).toEqual({
      fieldId: 'parts',
      rowId: 'row2',
      columnId: 'part',
    });
  });

  test('a correction needs no signature', () => {
    const schema = createSchema([
      createField('signature', 'signature', { required: true }),
    ]);
    expect(evaluateForm(schema, {}, { isCorrection: true }).isValid).toBe(true);
  });

  test('progress counts the visible inputs that have a valid answer', () => {
    const schema = createSchema([
      createField('section', 'section'),
      createField('text', 'answered'),
      createField('number', 'invalid', { max: 1 }),
      createField('text', 'hidden', {
        visibleIf: createCondition('answered', 'isEmpty'),
      }),
      createCalculation('total', '1'),
    ]);
    expect(
      evaluateForm(schema, { answered: 'a', invalid: 2 }).progress,
    ).toEqual({ completedCount: 1, totalCount: 2 });
  });
});

describe('conditions', () => {
  test.each([
    ['text', 'equals', 'pump', ' Pump ', true],
    ['text', 'containsText', 'UMP', 'Pump', true],
    ['text', 'notEquals', 'pump', undefined, true],
    ['number', 'equals', 2.5, { text: '2,5', locale: 'de' }, true],
    ['number', 'greaterThan', 2, 2, false],
    ['number', 'greaterOrEqual', 2, 2, true],
    ['number', 'lessThan', 2, undefined, false],
    ['number', 'lessOrEqual', 2, 2, true],
    ['number', 'isNotEmpty', undefined, 0, true],
    ['date', 'before', '2027-01-13', '2026-12-31', true],
    ['time', 'after', '18:00', '06:00', false],
    ['multipleChoice', 'includes', 'A', ['B', 'A'], true],
    ['multipleChoice', 'excludes', 'A', undefined, true],
    ['checkbox', 'isChecked', undefined, false, false],
    ['checkbox', 'isNotChecked', undefined, undefined, true],
  ])(
    '%s %s %j with answer %j is %s',
    (type, operator, operand, value, expected) => {
      const schema = createSchema([
        createField(type, 'source'),
        createField('text', 'target', {
          visibleIf: createCondition('source', operator, operand),
        }),
      ]);
      expect(
        evaluateForm(schema, { source: value }).fields.target.isVisible,
      ).toBe(expected);
    },
  );

  test.each([
    ['all', false],
    ['any', true],
  ])('match %s with one true comparison of two is %s', (match, expected) => {
    const comparisons = ['a', 'b'].map(fieldId => ({
      fieldId,
      operator: 'isChecked',
    }));
    const schema = createSchema([
      createField('checkbox', 'a'),
      createField('checkbox', 'b'),
      createField('photo', 'photo', { requiredIf: { match, comparisons } }),
    ]);
    expect(evaluateForm(schema, { a: true }).fields.photo.isRequired).toBe(
      expected,
    );
  });

  const hidingSchema = createSchema([
    createCalculation('total', 'ifEmpty(price, 0) + 1'),
    createField('checkbox', 'billed'),
    createField('section', 'costs', {
      visibleIf: createCondition('billed', 'isChecked'),
    }),
    createField('number', 'price', { required: true, max: 5 }),
    createField('section', 'end'),
    createField('text', 'reason', {
      visibleIf: createCondition('price', 'isNotEmpty'),
    }),
  ]);

  test('a hidden field is not validated, is not submitted and counts as empty', () => {
    const values = { price: 9, reason: 'Call-out' };

    expect(evaluateForm(hidingSchema, values).isValid).toBe(true);
    expect(getSubmittedValues(hidingSchema, values)).toEqual({
      total: 1,
      billed: false,
    });
  });

  test('the value of a hidden field returns when it is shown again', () => {
    const values = { billed: true, price: 4, reason: 'Call-out' };
    expect(getSubmittedValues(hidingSchema, values)).toEqual({
      ...values,
      total: 5,
    });
  });

  test('a column is shown row by row, and a hidden cell is left out of the sum', () => {
    const schema = createSchema([
      createTable('parts', [
        createField('checkbox', 'billed'),
        createField('number', 'price', {
          visibleIf: createCondition('billed', 'isChecked'),
        }),
      ]),
      createCalculation('total', 'sum(parts.price)'),
    ]);

    const actual = getSubmittedValues(schema, {
      parts: createRows({ billed: true, price: 2 }, { price: 5 }),
    });

    expect(actual).toEqual({
      parts: createRows({ billed: true, price: 2 }, { billed: false }),
      total: 2,
    });
  });

  test('two fields can each be required while the other is empty', () => {
    const schema = createSchema([
      createField('text', 'phone', {
        requiredIf: createCondition('email', 'isEmpty'),
      }),
      createField('text', 'email', {
        requiredIf: createCondition('phone', 'isEmpty'),
      }),
    ]);

    expect(evaluateForm(schema, {}).errorCount).toBe(2);
    expect(evaluateForm(schema, { email: 'maja@example.com' }).errorCount).toBe(
      0,
    );
  });
});

describe('structural sharing', () => {
  test('a keystroke in a 200-field form with 100 conditions changes only the affected states', () => {
    const fields = Array.from({ length: 100 }, (_, index) => [
      createField('text', `source${index}`),
      createField('text', `target${index}`, {
        required: true,
        visibleIf: createCondition(`source${index}`, 'isNotEmpty'),
      }),
    ]).flat();
    const schema = createSchema(fields);
    const previous = evaluateForm(schema, {});

    const next = evaluateForm(schema, { source7: 'a' }, { previous });

    const changedIds = fields
      .map(({ id }) => id)
      .filter(id => next.fields[id] !== previous.fields[id]);
    expect(changedIds).toEqual(['source7', 'target7']);
  });

  test('adding a row to a 500-row table reads no cell of the other rows', () => {
    const schema = createSchema([
      createTable('parts', [
        createField('number', 'price'),
        createCalculation('gross', 'price * 2'),
      ]),
      createCalculation('total', 'sum(parts.gross)'),
    ]);
    const readPrice = jest.fn(() => 1);
    const rows = createRows(
      ...Array.from({ length: 500 }, () =>
        Object.defineProperty({}, 'price', { get: readPrice }),
      ),
    );
    const previous = evaluateForm(schema, { parts: rows });
    readPrice.mockClear();

    const next = evaluateForm(
      schema,
      { parts: [...rows, { id: 'new', values: { price: 5 } }] },
      { previous },
    );

    expect(readPrice).not.toHaveBeenCalled();
    expect(next.fields.parts.rows[499]).toBe(previous.fields.parts.rows[499]);
    expect(next.fields.total.value).toBe(1010);
  });
});

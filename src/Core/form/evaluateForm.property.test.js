import fc from 'fast-check';
import {
  createCalculation,
  createField,
  createSchema,
  createTable,
} from '../../../dev/testing/formBuilders';
import {
  applyChange,
  evaluateForm,
  formatValue,
  getReportFields,
  getSubmittedValues,
  getTitle,
  listAttachments,
  validateSchema,
  FIELD_TYPES,
} from '.';

const RUN_OPTIONS = { seed: 20270110, numRuns: 500 };
const ROW_IDS = ['row1', 'row2', 'row3'];

const optional = arbitrary => fc.option(arbitrary, { nil: undefined, freq: 2 });

const createConditionArbitrary = sourceIds =>
  optional(
    fc.record({
      match: fc.constantFrom('all', 'any'),
      comparisons: fc.array(
        fc.record({
          fieldId: fc.constantFrom(...sourceIds),
          operator: fc.constantFrom(...FIELD_TYPES.number.operators),
          value: fc.integer({ min: 0, max: 3 }),
        }),
        { minLength: 1, maxLength: 2 },
      ),
    }),
  );

const createNumberArbitrary = (id, sourceIds, requiredSourceIds = sourceIds) =>
  fc
    .record({
      visibleIf: createConditionArbitrary(sourceIds),
      requiredIf: createConditionArbitrary(requiredSourceIds),
    })
    .map(settings => createField('number', id, { max: 3, ...settings }));

const createCalculationArbitrary = (id, operands) =>
  fc
    .tuple(
      fc.constantFrom(...operands),
      fc.constantFrom(...'+-*/'),
      fc.constantFrom(...operands),
    )
    .map(parts => createCalculation(id, parts.join(' '), { decimalPlaces: 2 }));

// Each field reads only earlier ones, so there is no cycle. The order is then shuffled.
const schemaArbitrary = fc
  .tuple(
    fc.constant(createField('number', 'a')),
    createNumberArbitrary('b', ['a'], ['d']),
    createCalculationArbitrary('c', ['a', 'b', '2']),
    fc
      .tuple(
        createConditionArbitrary(['a', 'c']),
        createNumberArbitrary('x', ['a', 'b'], ['y', 'c']),
        createNumberArbitrary('y', ['x', 'c']),
        createCalculationArbitrary('z', ['x', 'y', 'b']),
      )
      .map(([visibleIf, ...columns]) =>
        createTable('rows', columns.reverse(), { visibleIf }),
      ),
    createCalculationArbitrary('total', [
      'sum(rows.z)',
      'max(rows.x)',
      'count(rows)',
      'c',
    ]),
    createNumberArbitrary('d', ['total', 'b']),
  )
  .chain(fields => fc.shuffledSubarray(fields, { minLength: fields.length }))
  .map(fields => createSchema(fields));

const valueArbitrary = fc.oneof(
  fc.integer({ min: 0, max: 4 }),
  fc.constantFrom('', '1,5', '-').map(text => ({ text, locale: 'de' })),
  fc.constant(undefined),
);
const rowIdArbitrary = fc.constantFrom(...ROW_IDS);
const changesArbitrary = fc.array(
  fc.oneof(
    fc
      .tuple(fc.constantFrom(...'abd'), valueArbitrary)
      .map(([fieldId, value]) => ({ type: 'setValue', fieldId, value })),
    fc
      .tuple(rowIdArbitrary, fc.constantFrom(...'xy'), valueArbitrary)
      .map(([rowId, columnId, value]) => ({
        type: 'setCell',
        fieldId: 'rows',
        rowId,
        columnId,
        value,
      })),
    fc
      .tuple(rowIdArbitrary, valueArbitrary, fc.nat(3))
      .map(([id, x, index]) => ({
        type: 'insertRow',
        fieldId: 'rows',
        row: { id, values: { x } },
        index,
      })),
    rowIdArbitrary.map(rowId => ({
      type: 'removeRow',
      fieldId: 'rows',
      rowId,
    })),
  ),
  { minLength: 5, maxLength: 25 },
);

const assertForAllForms = check =>
  fc.assert(
    fc.property(schemaArbitrary, changesArbitrary, (schema, changes) => {
      const snapshots = [{}];
      changes.forEach((change, index) =>
        snapshots.push(applyChange(schema, snapshots[index], change).values),
      );
      check({ schema, snapshots, values: snapshots[changes.length] });
    }),
    RUN_OPTIONS,
  );

test('the generated schemas are valid', () => {
  assertForAllForms(({ schema }) => expect(validateSchema(schema)).toEqual([]));
});

test('an incremental evaluation equals a fresh one after every change', () => {
  assertForAllForms(({ schema, snapshots }) => {
    let previous;
    for (const values of snapshots) {
      previous = evaluateForm(schema, values, { previous });
      expect(previous.fields).toEqual(evaluateForm(schema, values).fields);
    }
  });
});

test('evaluating unchanged values keeps the identity of every state', () => {
  assertForAllForms(({ schema, values }) => {
    const previous = evaluateForm(schema, values);
    const { fields } = evaluateForm(schema, { ...values }, { previous });
    schema.fields.forEach(({ id }) =>
      expect(fields[id]).toBe(previous.fields[id]),
    );
  });
});

test('the order of the fields does not change the result', () => {
  assertForAllForms(({ schema, values }) => {
    const reversedSchema = createSchema([...schema.fields].reverse());
    expect(getSubmittedValues(reversedSchema, values)).toEqual(
      getSubmittedValues(schema, values),
    );
  });
});

test('the values of hidden fields have no effect on what is submitted', () => {
  assertForAllForms(({ schema, values }) => {
    const { fields } = evaluateForm(schema, values);
    const visibleValues = Object.fromEntries(
      Object.entries(values).filter(([id]) => fields[id].isVisible),
    );
    expect(getSubmittedValues(schema, visibleValues)).toEqual(
      getSubmittedValues(schema, values),
    );
  });
});

test('submitted values survive JSON and evaluate to themselves', () => {
  assertForAllForms(({ schema, values }) => {
    const submittedValues = getSubmittedValues(schema, values);
    expect(
      getSubmittedValues(schema, JSON.parse(JSON.stringify(submittedValues))),
    ).toEqual(submittedValues);
  });
});

test('reading a submission with malformed values never throws', () => {
  const createAllFields = (prefix, types) =>
    types.map(({ type }) =>
      createField(type, `${prefix}${type}`, {
        options: type.endsWith('hoice') ? ['A'] : undefined,
      }),
    );
  const columnTypes = Object.values(FIELD_TYPES).filter(
    ({ canBeColumn }) => canBeColumn,
  );
  const fields = [
    ...createAllFields('', columnTypes),
    createTable('table', createAllFields('cell_', columnTypes)),
  ];
  const context = { t: key => key, locale: 'en' };

  fc.assert(
    fc.property(fc.constantFrom(...fields), fc.jsonValue(), (field, value) => {
      const schema = createSchema(fields, { titleFieldId: field.id });
      const values = { [field.id]: value };
      expect(typeof formatValue(field, value, context)).toBe('string');
      expect(typeof getTitle(schema, values)).toBe('string');
      expect(listAttachments(schema, values)).toEqual([]);
      expect(
        getReportFields(schema, values, { includeInternal: true }),
      ).toEqual(fields);
    }),
    { ...RUN_OPTIONS, numRuns: 3000 },
  );
});

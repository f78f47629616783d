import {
  createField,
  createPhoto,
  createRows,
  createSchema,
  createSignature,
  createTable,
} from '../../../dev/testing/formBuilders';
import { applyChange, createInitialValues, createRow, evaluateForm } from '.';

const setValue = (fieldId, value) => ({ type: 'setValue', fieldId, value });

describe('rows', () => {
  const schema = createSchema([
    createTable('rows', [
      createField('number', 'amount', { max: 0 }),
      createField('photo', 'photo'),
    ]),
  ]);
  const rows = createRows(
    ...[1, 2, 3, 4, 5].map(amount => ({
      amount,
      photo: [createPhoto(`blob${amount}`)],
    })),
  );
  const removeSecondRow = { type: 'removeRow', fieldId: 'rows', rowId: 'row2' };

  test('after row 2 of 5 is deleted, values, photos and errors stay with their rows', () => {
    const previous = evaluateForm(schema, { rows });

    const { values } = applyChange(schema, { rows }, removeSecondRow);

    const actual = evaluateForm(schema, values, {
      previous,
    }).fields.rows.rows.map(({ id, fields }) => [
      id,
      fields.amount.value,
      fields.photo.value[0].blobId,
      fields.amount.error.code,
    ]);
    expect(actual).toEqual(
      [1, 3, 4, 5].map(number => [
        `row${number}`,
        number,
        `blob${number}`,
        'aboveMax',
      ]),
    );
  });

  test('a deleted row returns to its index once, even if it is inserted twice', () => {
    const restoreRow = {
      type: 'insertRow',
      fieldId: 'rows',
      row: rows[1],
      index: 1,
    };

    const actual = [removeSecondRow, restoreRow, restoreRow].reduce(
      (values, change) => applyChange(schema, values, change).values,
      { rows },
    );

    expect(actual).toEqual({ rows });
  });

  test('a change to a row that no longer exists has no effect', () => {
    const values = { rows };
    const change = {
      type: 'setCell',
      fieldId: 'rows',
      rowId: 'missing',
      columnId: 'amount',
      value: 1,
    };
    expect(applyChange(schema, values, change).values).toBe(values);
  });
});

describe('lookups', () => {
  const fields = [
    createField('choice', 'part', {
      options: ['Pump', 'Gasket'],
      defaultValue: { type: 'fixed', value: 'Pump' },
      lookups: [
        { fieldId: 'article', locale: 'de', values: ['00417', ''] },
        { fieldId: 'price', locale: 'de', values: ['1.189,50', '12,40'] },
      ],
    }),
    createField('text', 'article'),
    createField('number', 'price'),
  ];
  const pumpValues = { part: 'Pump', article: '00417', price: 1189.5 };

  test('an option fills the other fields of the form', () => {
    expect(
      applyChange(createSchema(fields), {}, setValue('part', 'Pump')).values,
    ).toEqual(pumpValues);
  });

  test('an option replaces all looked-up values of its own row only', () => {
    const schema = createSchema([createTable('rows', fields)]);
    const change = {
      type: 'setCell',
      fieldId: 'rows',
      rowId: 'row2',
      columnId: 'part',
      value: 'Gasket',
    };

    const { values } = applyChange(
      schema,
      { rows: createRows(pumpValues, pumpValues) },
      change,
    );

    expect(values.rows).toEqual(
      createRows(pumpValues, { part: 'Gasket', price: 12.4 }),
    );
  });

  test('clearing the choice clears the looked-up values', () => {
    expect(
      applyChange(createSchema(fields), pumpValues, setValue('part', undefined))
        .values,
    ).toEqual({});
  });

  test('a default option fills its lookups', () => {
    expect(
      createRow(createTable('rows', fields), { id: 'row', nowMs: 0 }).values,
    ).toEqual(pumpValues);
  });
});

describe('signatures', () => {
  const schema = createSchema([
    createField('text', 'topic'),
    createTable('attendees', [
      createField('text', 'name'),
      createField('signature', 'attendeeSignature'),
    ]),
    createField('signature', 'first'),
    createField('signature', 'second'),
  ]);
  const attendees = createRows(
    { name: 'Ada', attendeeSignature: createSignature('ada') },
    { name: 'Ben', attendeeSignature: createSignature('ben') },
  );
  const signedValues = { topic: 'Ladders', first: createSignature('first') };

  test('changing an answer clears every signature', () => {
    const actual = applyChange(
      schema,
      { ...signedValues, attendees },
      setValue('topic', 'Lifts'),
    );

    expect(actual).toEqual({
      clearedSignatureCount: 3,
      values: {
        topic: 'Lifts',
        attendees: createRows({ name: 'Ada' }, { name: 'Ben' }),
      },
    });
  });

  test('adding a second signature keeps the first', () => {
    const { values } = applyChange(
      schema,
      signedValues,
      setValue('second', createSignature('second')),
    );
    expect(values.first).toBe(signedValues.first);
  });

  test('setting the same answer again keeps the signature', () => {
    expect(
      applyChange(schema, signedValues, setValue('topic', 'Ladders')).values,
    ).toBe(signedValues);
  });

  test('changing a row clears its signature and keeps those of the other rows', () => {
    const change = {
      type: 'setCell',
      fieldId: 'attendees',
      rowId: 'row2',
      columnId: 'name',
      value: 'Bea',
    };
    expect(applyChange(schema, { attendees }, change).values.attendees).toEqual(
      [attendees[0], { id: 'row2', values: { name: 'Bea' } }],
    );
  });

  test('adding a row clears the signature of the form only', () => {
    const row = { id: 'row3', values: {} };

    const { values } = applyChange(
      schema,
      { ...signedValues, attendees },
      { type: 'insertRow', fieldId: 'attendees', row },
    );

    expect(values).toEqual({
      topic: 'Ladders',
      attendees: [...attendees, row],
    });
  });
});

describe('initial values', () => {
  const schema = createSchema([
    createField('date', 'date', { defaultValue: { type: 'today' } }),
    createField('time', 'time', { defaultValue: { type: 'now' } }),
    createField('number', 'pause', {
      defaultValue: { type: 'fixed', value: 0 },
    }),
  ]);

  test.each([
    [0, 5, '00:05'],
    [23, 55, '23:55'],
  ])('today and now are local at %d:%d', (hour, minute, time) => {
    const nowMs = new Date(2027, 0, 13, hour, minute).getTime();
    expect(createInitialValues(schema, { nowMs })).toEqual({
      date: '2027-01-13',
      time,
      pause: 0,
    });
  });

  test('a prefilled answer overrides the default', () => {
    expect(
      createInitialValues(schema, { nowMs: 0, prefilledValues: { pause: 30 } })
        .pause,
    ).toBe(30);
  });
});

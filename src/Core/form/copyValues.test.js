import {
  createCalculation,
  createField,
  createPhoto,
  createRows,
  createSchema,
  createSignature,
  createTable,
} from '../../../dev/testing/formBuilders';
import {
  copyRow,
  copyValues,
  listAttachments,
  migrateValues,
  replaceBlobIds,
} from '.';

const table = createTable('parts', [
  createField('text', 'part'),
  createField('photo', 'photo'),
  createCalculation('amount', '2'),
]);
const schema = createSchema([
  createField('text', 'site'),
  table,
  createField('signature', 'signature'),
]);
const photos = [createPhoto('front'), createPhoto('back')];
const values = {
  site: 'Bakery',
  parts: createRows({ part: 'Pump', photo: photos, amount: 2 }),
  signature: createSignature('signature'),
};

test('a copy keeps answers and photos, and drops signatures and results', () => {
  expect(copyValues(schema, values)).toEqual({
    site: 'Bakery',
    parts: createRows({ part: 'Pump', photo: photos }),
  });
});

test('a duplicated row shares no attachment with its source', () => {
  expect(
    copyRow(table, values.parts[0], { id: 'copy' }).values.photo,
  ).toBeUndefined();
});

test('attachments are listed in form order with their location', () => {
  const cell = {
    type: 'photo',
    fieldId: 'parts',
    rowId: 'row1',
    columnId: 'photo',
  };
  expect(listAttachments(schema, values)).toEqual([
    { ...cell, attachment: photos[0], index: 0 },
    { ...cell, attachment: photos[1], index: 1 },
    {
      type: 'signature',
      fieldId: 'signature',
      attachment: values.signature,
      index: 0,
    },
  ]);
});

test('blob ids are replaced in cells and signatures', () => {
  const actual = replaceBlobIds(schema, values, {
    back: 'newBack',
    signature: 'newSignature',
  });
  expect(
    listAttachments(schema, actual).map(({ attachment }) => attachment.blobId),
  ).toEqual(['front', 'newBack', 'newSignature']);
});

test('migration matches by id and reports the values that lost their field', () => {
  const targetSchema = createSchema([
    createTable('parts', [createField('text', 'part', { key: 'renamed' })]),
    createField('number', 'site'),
    schema.fields[2],
  ]);

  expect(migrateValues(schema, targetSchema, values)).toEqual({
    values: {
      parts: createRows({ part: 'Pump' }),
      signature: values.signature,
    },
    orphanedValues: [
      { field: schema.fields[0], value: 'Bakery' },
      {
        field: table.columns[1],
        value: photos,
        tableField: table,
        rowId: 'row1',
      },
    ],
  });
});

test('migration reports a removed table cell by cell', () => {
  const { orphanedValues } = migrateValues(schema, createSchema([]), {
    parts: values.parts,
  });
  expect(orphanedValues.map(({ value }) => value)).toEqual(['Pump', photos]);
});

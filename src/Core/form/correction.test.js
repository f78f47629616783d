import fc from 'fast-check';
import {
  createField,
  createPhoto,
  createRows,
  createSchema,
  createSignature,
  createTable,
} from '../../../dev/testing/formBuilders';
import { createI18n } from '../../Locales';
import { createCorrection, describeChanges } from '.';

const schema = createSchema([
  createField('number', 'hours', { label: 'Hours', unit: 'h' }),
  createField('text', 'note', { label: 'Office note', isInternal: true }),
  createField('photo', 'photos', { label: 'Photos' }),
  createTable('parts', [createField('text', 'part', { label: 'Part' })], {
    label: 'Parts',
  }),
  createField('signature', 'signature'),
]);
const answers = {
  hours: 2,
  photos: [createPhoto('old')],
  parts: createRows({ part: 'Pump' }, { part: 'Gasket' }),
};
const original = {
  id: 'original',
  values: { ...answers, signature: createSignature('signature') },
};

const describeCorrection = (values, includeInternal = false) =>
  describeChanges(schema, createCorrection(schema, original, values).changes, {
    t: createI18n('en').t,
    locale: 'en',
    includeInternal,
  });

test('re-encrypted photos and the dropped signature are no changes', () => {
  expect(
    createCorrection(schema, original, {
      ...answers,
      photos: [createPhoto('new')],
    }),
  ).toEqual({
    originalSubmissionId: 'original',
    isOriginalSigned: true,
    changes: [],
  });
});

test('changed answers, photos, cells and rows are described', () => {
  const parts = [
    { id: 'row2', values: { part: 'Seal' } },
    { id: 'row3', values: { part: 'Valve' } },
  ];

  expect(
    describeCorrection({
      hours: 2.5,
      photos: [createPhoto('new', 2000)],
      parts,
    }),
  ).toEqual([
    { label: 'Hours', before: '2 h', after: '2.5 h' },
    { label: 'Photos', before: '1 photo', after: '1 photo (changed)' },
    { label: 'Parts, row 1 removed', before: 'Pump', after: '' },
    { label: 'Parts, row 1: Part', before: 'Gasket', after: 'Seal' },
    { label: 'Parts, row 2 added', before: '', after: 'Valve' },
  ]);
});

test('a change to an internal field is described only to the office', () => {
  const values = { ...answers, note: 'Pays late' };

  expect(describeCorrection(values)).toEqual([]);
  expect(describeCorrection(values, true)).toEqual([
    { label: 'Office note', before: '', after: 'Pays late' },
  ]);
});

test('a correction that is the first to be signed becomes the original', () => {
  const correction = createCorrection(
    schema,
    { id: 'unsigned', values: answers },
    original.values,
  );

  const actual = createCorrection(
    schema,
    { id: 'signed', values: original.values, correction },
    answers,
  );

  expect(actual).toMatchObject({
    originalSubmissionId: 'signed',
    isOriginalSigned: true,
  });
});

test('a second correction equals a direct correction of the original', () => {
  const optional = arbitrary => fc.option(arbitrary, { nil: undefined });
  const rowArbitraries = ['row1', 'row2', 'row3', 'row4'].map(id =>
    optional(
      optional(fc.constantFrom('A', 'B')).map(part => ({
        id,
        values: { part },
      })),
    ),
  );
  const valuesArbitrary = fc.record({
    hours: optional(fc.nat(2)),
    parts: fc.tuple(...rowArbitraries).map(rows => rows.filter(Boolean)),
  });

  fc.assert(
    fc.property(
      valuesArbitrary,
      valuesArbitrary,
      valuesArbitrary,
      (first, second, third) => {
        const root = { id: 'original', values: first };
        const returned = JSON.parse(
          JSON.stringify({
            id: 'second',
            values: second,
            correction: createCorrection(schema, root, second),
          }),
        );
        expect(createCorrection(schema, returned, third)).toEqual(
          createCorrection(schema, root, third),
        );
      },
    ),
    { seed: 20270110, numRuns: 1000 },
  );
});

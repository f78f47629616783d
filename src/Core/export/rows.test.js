/** @jest-environment node */
import { readXlsxRecords } from '../../../dev/testing/readExports';
import { createField, createSchema } from '../../../dev/testing/sampleReport';
import { createI18n } from '../../Locales';
import { createRows } from './rows';
import { createSheets } from './sheets';
import { createXlsxFile } from './xlsx';

const { t } = createI18n('en');
const LOCAL_NOON = new Date(2027, 0, 13, 12, 5, 9).toISOString();

const convertSubmission = (fields, values) => {
  const versions = [{ version: 1, schema: createSchema(fields) }];
  const sheets = createSheets({ id: 'form', name: 'Form' }, versions, t);
  const submission = {
    id: '11111111-1111-4111-8000-000000000021',
    formVersion: 1,
    receivedAt: LOCAL_NOON,
    payload: { values, submittedAt: LOCAL_NOON },
  };
  return { sheets, ...createRows(sheets, submission, {}) };
};

test.each([
  ['multipleChoice', ['Oil', 'Gas'], 'Oil; Gas'],
  [
    'location',
    { latitude: 54.3, longitude: -10.1, accuracy: 5 },
    '54.3, -10.1',
  ],
  [
    'contact',
    { firstName: 'Maja', lastName: 'Berg', company: 'Bakery', phone: '0431 1' },
    'Maja Berg; Bakery; 0431 1',
  ],
  ['number', 0, 0],
  ['checkbox', false, false],
  ['text', undefined, null],
])('a %s of %j becomes the cell %j', (type, value, expected) => {
  const { rowsBySheetIndex } = convertSubmission([createField('a', type)], {
    a: value,
  });
  expect(rowsBySheetIndex[0][0].pop()).toEqual(expected);
});

test('a photo in a table is named by its row, inside the attachment directory', () => {
  const columns = [createField('proof', 'photo', 'Proof', { key: '../proof' })];
  const photo = { blobId: 'blob', mime: 'image/jpeg' };
  const rows = [
    { id: 'first', values: {} },
    { id: 'second', values: { proof: [photo] } },
  ];

  const { files } = convertSubmission(
    [createField('items', 'table', 'Items', { columns })],
    { items: rows },
  );

  expect(files).toEqual([
    { path: 'attachments/00000-00011/items/2-proof-1.jpg', attachment: photo },
  ]);
});

test('a workbook shows timestamps and times as on the local clock', async () => {
  const { sheets, rowsBySheetIndex } = convertSubmission(
    [createField('start', 'time')],
    { start: '22:30' },
  );

  const bytes = await createXlsxFile(
    [{ ...sheets[0], rows: rowsBySheetIndex[0] }],
    'en',
  );

  const [{ Received, start }] = (await readXlsxRecords(bytes)).Form;
  expect(Received.toISOString()).toMatch(/^2027-01-13T12:05/);
  expect(start.toISOString()).toMatch(/T22:30:00/);
});

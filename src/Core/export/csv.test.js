/** @jest-environment node */
import fc from 'fast-check';
import Papa from 'papaparse';
import { createCsvFile, encodeCsvRows, removeCsvTextGuard } from './csv';

const formatRow = (row, locale) =>
  new TextDecoder().decode(encodeCsvRows([row], locale));

test('a file starts with the UTF-8 byte order mark', () => {
  expect([...createCsvFile([['a']], 'en').slice(0, 4)]).toEqual([
    0xef, 0xbb, 0xbf, 0x61,
  ]);
});

test.each([
  ['en', 'a,-5.5,TRUE,,2027-01-13\r\n'],
  ['de', 'a;-5,5;WAHR;;2027-01-13\r\n'],
])('%s uses its delimiter and decimal mark', (locale, expected) => {
  const row = ['a', -5.5, true, null, { type: 'date', text: '2027-01-13' }];
  expect(formatRow(row, locale)).toBe(expected);
});

test.each([
  '=1+1',
  '+49 30 1234',
  '-5',
  '@SUM(A1)',
  '\t=1+1',
  '01067',
  '4006381333931',
  '12e3',
  '3/4',
  '1.10',
  '1.2.3',
  '1/2/2027',
  '12:30',
  '(123)',
  ' 007',
])('text that a spreadsheet would convert is guarded: %j', text => {
  expect(formatRow([text], 'en')).toBe(`'${text}\r\n`);
});

test.each(['Müller', '0049 30 1234', '0', '42', "'t Hooft"])(
  'ordinary text is written as typed: %j',
  text => {
    expect(formatRow([text], 'en')).toBe(`${text}\r\n`);
  },
);

test('any text reads back unchanged once its guard is removed', () => {
  const text = fc.string({
    unit: fc.constantFrom(...'\'"=+-@;, \t\r\n01eü/'),
  });
  fc.assert(
    fc.property(text, expected => {
      const csv = formatRow([expected, 'end'], 'de');
      const [[cell]] = Papa.parse(csv, {
        delimiter: ';',
        newline: '\r\n',
      }).data;
      expect(removeCsvTextGuard(cell)).toBe(expected);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

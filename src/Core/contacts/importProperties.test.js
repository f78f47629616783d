/** @jest-environment node */
import fc from 'fast-check';
import { parseContactFile } from '.';
import { createCsvFile } from '../export/csv';
import {
  CONTACT_KINDS,
  createContactPayload,
  validateContact,
} from './contact';

const OPTIONS = { seed: 20270110, numRuns: 500 };

const CSV_TOKENS = [
  'Name',
  'Vorname',
  'Phone 1 - Value',
  'Ort',
  'Art',
  ',',
  ';',
  '\t',
  '"',
  '\n',
  '\r',
  ' ::: ',
  "'",
  '=',
  '__proto__',
];
const VCARD_TOKENS = [
  'BEGIN:VCARD\n',
  '\nEND:VCARD\n',
  '\nVERSION:2.1\n',
  '\nN',
  '\nFN:',
  '\nTEL',
  '\nADR',
  '\na.NOTE',
  '\nORG:',
  ';ENCODING=QUOTED-PRINTABLE',
  ';CHARSET=',
  ';VALUE=date',
  ';TYPE=',
  ';',
  ':',
  ',',
  '\\',
  '"',
  '=',
  '=C3',
  '\n ',
  '\n',
];

const createTextArbitrary = tokens =>
  fc
    .array(
      fc.oneof(
        { weight: 4, arbitrary: fc.constantFrom(...tokens) },
        fc.string({ maxLength: 4 }),
      ),
      {
        maxLength: 60,
        size: 'max',
      },
    )
    .map(parts => parts.join(''));

const getOutcome = async (fileName, bytes) => {
  try {
    const { contacts } = await parseContactFile(fileName, bytes);
    const isWellFormed = contacts.every(
      contact =>
        Object.values(contact).every(value => typeof value === 'string') &&
        CONTACT_KINDS.includes(contact.kind) &&
        !validateContact(contact).lastName,
    );
    return isWellFormed ? 'parsed' : 'malformed contact';
  } catch (error) {
    return error.code?.startsWith('import_') ? 'refused' : error.stack;
  }
};

test.each([
  ['a.csv', createTextArbitrary(CSV_TOKENS)],
  [
    'a.vcf',
    createTextArbitrary(VCARD_TOKENS).map(
      text => `BEGIN:VCARD\n${text}\nEND:VCARD`,
    ),
  ],
  ['a.xlsx', fc.uint8Array()],
  ['a.txt', fc.uint8Array()],
])(
  'any content of %s yields valid contacts or an import error',
  (fileName, contentArbitrary) =>
    fc.assert(
      fc.asyncProperty(contentArbitrary, async content => {
        expect(await getOutcome(fileName, Buffer.from(content))).toMatch(
          /^(parsed|refused)$/,
        );
      }),
      OPTIONS,
    ),
);

test('any values survive a CSV export and import', () => {
  const text = createTextArbitrary([
    ',',
    ';',
    '"',
    '\n',
    '=',
    '+49',
    '007',
    "'",
    'ü',
    '@',
  ])
    .map(value => value.slice(0, 100).trim())
    .filter(value => !/^="[^"]*"$/.test(value));
  return fc.assert(
    fc.asyncProperty(
      text,
      text,
      text,
      fc.constantFrom('en', 'de'),
      async (company, phone, notes, locale) => {
        const rows = [
          ['Last name', 'Company', 'Phone', 'Notes'],
          ['Falk', company, phone, notes],
        ];
        const actual = await parseContactFile(
          'a.csv',
          createCsvFile(rows, locale),
        );
        expect(actual.contacts).toEqual([
          createContactPayload({ lastName: 'Falk', company, phone, notes }),
        ]);
      },
    ),
    OPTIONS,
  );
});

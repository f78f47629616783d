/** @jest-environment node */
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/universal';
import { convertSource, parseContactFile, readContactSource } from '.';
import { MAX_CONTACT_IMPORT_BYTES, MAX_CONTACT_IMPORT_ROWS } from '../limits';
import { createContactPayload } from './contact';

const ROWS = [
  ['First name', 'Last name', 'Company', 'Phone', 'E-mail'],
  ['Sören', 'Müller', 'Küstenrohr', '0049 30 1234', 'soeren@example.com'],
  ['Maja', 'Lindqvist', 'Café Mole', '+49 431 5550142', 'maja@example.com'],
];
const EXPECTED_CONTACTS = ROWS.slice(1).map(
  ([firstName, lastName, company, phone, email]) =>
    createContactPayload({ firstName, lastName, company, phone, email }),
);

const joinRows = (rows, delimiter = ',', lineBreak = '\n') =>
  rows.map(row => row.join(delimiter)).join(lineBreak);

const parseCsv = text => parseContactFile('contacts.csv', Buffer.from(text));

const parseRecord = async record => {
  const rows = [Object.keys(record), Object.values(record)];
  const { contacts } = await parseCsv(joinRows(rows));
  return contacts[0];
};

const createWorkbook = async rowsBySheet => {
  const sheets = Object.entries(rowsBySheet).map(([sheet, data]) => ({
    sheet,
    data,
  }));
  const blob = await writeExcelFile(sheets).toBlob();
  return new Uint8Array(await blob.arrayBuffer());
};

describe('CSV', () => {
  test.each([
    ['commas', joinRows(ROWS)],
    ['semicolons and CRLF', joinRows(ROWS, ';', '\r\n')],
    ['tabs and CR', joinRows(ROWS, '\t', '\r')],
    ['a byte order mark', `\uFEFF${joinRows(ROWS)}`],
    ['a separator declaration', `sep=;\n${joinRows(ROWS, ';')}`],
    ['a title above the header', `Contacts, 2027\n\n${joinRows(ROWS, ';')}`],
    ['blank rows', joinRows(ROWS, ',', '\n\n,,,,\n')],
    ['padded cells', joinRows(ROWS, ' , ')],
    [
      'upper-case headers',
      joinRows([ROWS[0].map(header => header.toUpperCase()), ...ROWS.slice(1)]),
    ],
    [
      'German headers',
      joinRows(
        [
          ['Vorname', 'Name', 'Firma', 'Telefon', 'E-Mail-Adresse'],
          ...ROWS.slice(1),
        ],
        ';',
      ),
    ],
  ])('reads a file with %s like a clean one', async (variant, text) => {
    expect(await parseCsv(text)).toEqual({
      contacts: EXPECTED_CONTACTS,
      warnings: [],
    });
  });

  test('reads UTF-16 by its byte order mark', async () => {
    const bytes = Buffer.from(`\uFEFF${joinRows(ROWS, '\t')}`, 'utf16le');
    const actual = await parseContactFile('contacts.txt', bytes);
    expect(actual.contacts).toEqual(EXPECTED_CONTACTS);
  });

  test('names the first line that is not valid in the selected encoding', async () => {
    const bytes = Buffer.from(joinRows(ROWS), 'latin1');
    await expect(parseContactFile('contacts.csv', bytes)).rejects.toMatchObject(
      {
        code: 'import_encoding_invalid',
        details: { lineNumber: 2 },
      },
    );
  });

  test('reads Windows-1252 when that encoding is selected', async () => {
    const bytes = Buffer.from(joinRows(ROWS), 'latin1');
    const actual = await parseContactFile('contacts.csv', bytes, {
      encoding: 'windows-1252',
    });
    expect(actual.contacts).toEqual(EXPECTED_CONTACTS);
  });

  test('names the row with an unclosed quotation mark', async () => {
    await expect(
      parseCsv('Name,Phone\nAda,1\n"Bo,2\nCy,3'),
    ).rejects.toMatchObject({
      code: 'import_quotes_invalid',
      details: { rowNumber: 3 },
    });
  });

  test.each(['="0301234"', "'0301234"])(
    'unwraps the spreadsheet text %s',
    async phone => {
      expect((await parseRecord({ Name: 'Ada', Phone: phone })).phone).toBe(
        '0301234',
      );
    },
  );
});

describe('column mapping', () => {
  test('prefers business details and keeps the others in the notes', async () => {
    const actual = await parseRecord({
      'Last Name': 'Falk',
      'Home Phone': '030 1',
      'Business Phone': '030 2',
      'Mobile Phone': '0171 3',
      'Home Street': 'Weg 3',
      'Business Street': 'Kai 1',
      'Business City': 'Kiel',
      'Business Postal Code': '24103',
    });
    expect(actual).toMatchObject({
      phone: '030 2',
      mobile: '0171 3',
      address: 'Kai 1\n24103 Kiel',
      notes: 'Home Phone: 030 1\nWeg 3',
    });
  });

  test('skips an Outlook address that has only a country', async () => {
    const actual = await parseRecord({
      Nachname: 'Falk',
      'Land/Region geschäftlich': 'Deutschland',
      'Straße privat': 'Weg 3',
      'Ort privat': 'Kiel',
    });
    expect(actual.address).toBe('Weg 3\nKiel');
  });

  test.each(['Label', 'Type'])(
    'classifies Google numbers by their %s column',
    async suffix => {
      const actual = await parseRecord({
        'Family Name': 'Falk',
        [`Phone 1 - ${suffix}`]: 'Work Fax',
        'Phone 1 - Value': '030 9',
        [`Phone 2 - ${suffix}`]: 'Mobile',
        'Phone 2 - Value': '0171 3 ::: 0171 4',
        'E-mail 1 - Value': 'falk@example.com',
      });
      expect(actual).toMatchObject({
        phone: '',
        mobile: '0171 3',
        email: 'falk@example.com',
        notes: 'Mobile: 0171 4\nWork Fax: 030 9',
      });
    },
  );

  test.each([
    ['Greta Falk', { firstName: 'Greta', lastName: 'Falk' }],
    ['"Falk, Greta"', { firstName: 'Greta', lastName: 'Falk' }],
  ])('splits the full name %s', async (name, expected) => {
    expect(await parseRecord({ Name: name, Phone: '1' })).toMatchObject(
      expected,
    );
  });

  test('reads "Name" as the company beside a contact person', async () => {
    const actual = await parseRecord({
      Name: 'Falk GmbH',
      Ansprechpartner: 'Greta Falk',
    });
    expect(actual).toMatchObject({ company: 'Falk GmbH', lastName: 'Falk' });
  });

  test('reads the kind in German', async () => {
    expect(
      (await parseRecord({ Firma: 'Falk', Art: 'Lieferantin' })).kind,
    ).toBe('supplier');
  });

  test('refuses a table without a known header', async () => {
    await expect(parseCsv('Ada,030 1\nBo,030 2')).rejects.toMatchObject({
      code: 'import_header_missing',
    });
  });

  test('imports the first row of a table without a header on request', async () => {
    const source = await readContactSource(
      'a.csv',
      Buffer.from('Ada,Customer\nBo,Supplier'),
    );
    const columns = [{ ...source.columns[0], target: 'firstName' }];
    const { entries } = await convertSource(source, {
      columns,
      isHeaderImported: true,
    });
    expect(entries.map(({ payload }) => payload.firstName)).toEqual([
      'Ada',
      'Bo',
    ]);
  });
});

describe('warnings', () => {
  test.each([
    [',,,Only a note', 'name_missing'],
    ['Falk, Greta,030 1,,note', 'extra_cells'],
    ['Name,Phone,E-mail,Notes', 'repeated_header'],
    [`${'x'.repeat(201)},030 1,,`, 'value_too_long'],
  ])(
    'skips the row %s as %s, with its spreadsheet row number',
    async (row, code) => {
      expect(
        await parseCsv(`Title\nName,Phone,E-mail,Notes\n\n${row}`),
      ).toEqual({
        contacts: [],
        warnings: [{ code, rowNumber: 4, isSkipped: true }],
      });
    },
  );

  test.each([
    ['Ada,4.93012E+11,', 'phone_rounded'],
    ['Ada,,ada at example', 'email_invalid'],
    ['Total: 12,,', 'single_cell'],
  ])('imports the row %s with the warning %s', async (row, code) => {
    const { warnings } = await parseCsv(`Name,Phone,E-mail\n${row}`);
    expect(warnings).toMatchObject([{ code, rowNumber: 2, isSkipped: false }]);
  });

  test('reports a duplicate with the row that it repeats', async () => {
    const { warnings } = await parseCsv(
      'Name,Phone\nJörg Falk,030 1\nBo,2\njorg falk,(030) 1',
    );
    expect(warnings).toEqual([
      { code: 'duplicate_row', rowNumber: 4, value: 2, isSkipped: false },
    ]);
  });

  test('does not report colleagues who share a number', async () => {
    const { warnings } = await parseCsv(
      'Name,Phone\nAda Falk,030 1\nBo Falk,030 1',
    );
    expect(warnings).toEqual([]);
  });

  test('lets other tasks run while it converts a long table', async () => {
    const names = Array.from({ length: 5000 }, (_, index) => `Name ${index}`);
    const source = await readContactSource(
      'a.csv',
      Buffer.from(['Name', ...names].join('\n')),
    );
    const runOtherTask = jest.fn();
    setTimeout(runOtherTask, 0);
    await convertSource(source);
    expect(runOtherTask).toHaveBeenCalled();
  });

  test('marks a contact that is already stored', async () => {
    const source = await readContactSource(
      'a.csv',
      Buffer.from(joinRows(ROWS)),
    );
    const { entries } = await convertSource(source, {
      existingPayloads: [EXPECTED_CONTACTS[1]],
    });
    expect(entries.map(entry => entry.isDuplicate)).toEqual([false, true]);
  });
});

describe('XLSX', () => {
  test('selects the sheet with known headers and names the others', async () => {
    const bytes = await createWorkbook({
      Cover: [['Read me']],
      People: [['Customers'], [], ...ROWS],
    });
    expect(await parseContactFile('Contacts.XLSX', bytes)).toEqual({
      contacts: EXPECTED_CONTACTS,
      warnings: [
        {
          code: 'sheet_ignored',
          rowNumber: null,
          isSkipped: false,
          value: 'Cover',
        },
      ],
    });
  });

  test('warns about a phone number in a numeric cell', async () => {
    const bytes = await createWorkbook({
      People: [[], ['Name', 'Phone'], ['Ada', 301234]],
    });
    const { warnings } = await parseContactFile('contacts.xlsx', bytes);
    expect(warnings).toMatchObject([
      { code: 'phone_numeric', rowNumber: 3, value: '301234' },
    ]);
  });

  test('refuses a sheet with a value in a distant cell', async () => {
    const path = 'xl/worksheets/sheet1.xml';
    const archive = unzipSync(await createWorkbook({ People: ROWS }));
    const row = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
    archive[path] = strToU8(
      strFromU8(archive[path]).replace('</sheetData>', `${row}</sheetData>`),
    );
    await expect(
      parseContactFile('contacts.xlsx', zipSync(archive)),
    ).rejects.toMatchObject({
      code: 'import_workbook_too_large',
    });
  });
});

describe('limits', () => {
  const createRows = rowCount =>
    Buffer.from(`Name\n${'Ada\n'.repeat(rowCount)}`);

  test('accepts the maximum row count', async () => {
    const source = await readContactSource(
      'a.csv',
      createRows(MAX_CONTACT_IMPORT_ROWS),
    );
    expect(source.rows).toHaveLength(MAX_CONTACT_IMPORT_ROWS);
  });

  test.each([
    [
      'import_too_many_rows',
      'a.csv',
      () => createRows(MAX_CONTACT_IMPORT_ROWS + 1),
    ],
    [
      'import_too_many_columns',
      'a.csv',
      () => Buffer.from(`Name,Phone${',x'.repeat(500)}`),
    ],
    [
      'import_file_too_large',
      'a.csv',
      () => Buffer.alloc(MAX_CONTACT_IMPORT_BYTES + 1),
    ],
    ['import_format_unsupported', 'a.xls', () => createRows(1)],
    ['import_workbook_invalid', 'a.xlsx', () => createRows(1)],
    ['import_empty', 'a.csv', () => Buffer.from(' \n\n')],
  ])('rejects with %s', async (code, fileName, createBytes) => {
    await expect(
      parseContactFile(fileName, createBytes()),
    ).rejects.toMatchObject({ code });
  });
});

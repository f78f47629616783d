import { AppError } from '../../errors';
import { getFileExtension } from '../../documents/fileNames';
import { MAX_CONTACT_IMPORT_ROWS } from '../../limits';
import { decodeText } from './decodeText';
import { findHeader } from './headers';
import { IMPORT_ENCODINGS, requireImportableFile } from './options';
import { readCsv } from './readCsv';
import { readVCards } from './readVCards';
import { readWorkbook } from './readWorkbook';
import { readTable } from './table';
import { getDeclaredEncoding } from './vCardLines';

const [DEFAULT_ENCODING] = IMPORT_ENCODINGS;

/**
 * A parsed file. A vCard file has `records`; a table has `columns`, `headerRow`
 * and `rows`; a workbook also has `sheetName` and `sheetNames`.
 *
 * @typedef {object} ContactSource
 * @property {'csv'|'xlsx'|'vcard'} format
 * @property {string} [encoding] The encoding that a text file was read in.
 * @property {import('./convertSource').SourceRecord[]} [records]
 * @property {import('./headers').Column[]} [columns]
 * @property {{ rowNumber: number, cells: (string|number)[] }} [headerRow]
 * @property {{ rowNumber: number, cells: (string|number)[] }[]} [rows]
 * @property {string} [sheetName]
 * @property {string[]} [sheetNames] The sheets that are not empty.
 */

const selectSheet = (sheets, sheetName) =>
  sheets.find(sheet => sheet.name === sheetName) ??
  sheets.find(sheet => findHeader(sheet.rows).matchCount > 1) ??
  sheets[0];

const readSheetSource = async (bytes, sheetName) => {
  const sheets = (await readWorkbook(bytes)).filter(
    ({ rows }) => rows.length > 0,
  );
  const sheet = selectSheet(sheets, sheetName);
  return {
    format: 'xlsx',
    sheetName: sheet?.name,
    sheetNames: sheets.map(({ name }) => name),
    ...readTable(sheet?.rows ?? []),
  };
};

const readVCardSource = (bytes, encoding) => ({
  format: 'vcard',
  encoding,
  records: readVCards(decodeText(bytes, encoding), encoding),
});

const readCsvSource = (bytes, encoding) => ({
  format: 'csv',
  encoding,
  ...readTable(readCsv(decodeText(bytes, encoding))),
});

const readSource = async (fileName, bytes, { encoding, sheetName }) => {
  const extension = getFileExtension(fileName);
  if (extension === 'xlsx') {
    return readSheetSource(bytes, sheetName);
  }
  return ['vcf', 'vcard'].includes(extension)
    ? readVCardSource(
        bytes,
        encoding ?? getDeclaredEncoding(bytes) ?? DEFAULT_ENCODING,
      )
    : readCsvSource(bytes, encoding ?? DEFAULT_ENCODING);
};

/**
 * Parses a contact file and proposes a column mapping; stores nothing.
 *
 * @param {string} fileName
 * @param {Uint8Array} bytes
 * @param {{ encoding?: string, sheetName?: string }} [options]
 * @returns {Promise<ContactSource>}
 */
export const readContactSource = async (
  fileName,
  bytes,
  { encoding, sheetName } = {},
) => {
  requireImportableFile(fileName, bytes.length);
  const source = await readSource(fileName, bytes, { encoding, sheetName });
  if ((source.records ?? source.columns).length === 0) {
    throw new AppError('import_empty', { message: 'the file has no content' });
  }
  if ((source.records ?? source.rows).length > MAX_CONTACT_IMPORT_ROWS) {
    throw new AppError('import_too_many_rows', {
      message: `the file has more than ${MAX_CONTACT_IMPORT_ROWS} rows`,
      details: { maxRowCount: MAX_CONTACT_IMPORT_ROWS },
    });
  }
  return source;
};

import { execFileSync } from 'node:child_process';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';

/** Returns `{ text, imageCount }` of each page. PDF.js needs its own process under Jest. */
export const readPdfPages = bytes =>
  JSON.parse(
    execFileSync(process.execPath, ['dev/scripts/readPdf.mjs'], {
      input: bytes,
      encoding: 'utf8',
    }),
  );

/** Returns the bytes of each entry by its path. */
export const readZipEntries = bytes => unzipSync(new Uint8Array(bytes));

const toRecords = ([headers, ...rows]) =>
  rows.map(row =>
    Object.fromEntries(headers.map((header, index) => [header, row[index]])),
  );

/** Returns the rows as objects keyed by header. */
export const readCsvRecords = (bytes, delimiter = ',') =>
  toRecords(
    Papa.parse(new TextDecoder().decode(bytes), {
      delimiter,
      skipEmptyLines: true,
    }).data,
  );

/** Resolves to the rows of each sheet, as objects keyed by header, by sheet name. */
export const readXlsxRecords = async bytes => {
  const sheets = await readExcelFile(Buffer.from(bytes), { trim: false });
  return Object.fromEntries(
    sheets.map(({ sheet, data }) => [sheet, toRecords(data)]),
  );
};

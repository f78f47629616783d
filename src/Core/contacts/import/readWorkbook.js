import { strFromU8, unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { AppError } from '../../errors';
import { MAX_CONTACT_IMPORT_BYTES } from '../../limits';

const MAX_UNCOMPRESSED_BYTES = 10 * MAX_CONTACT_IMPORT_BYTES;
const MAX_GRID_CELL_COUNT = 10000000;
const CELL_REFERENCE_PATTERN = /\sr="([A-Z]{1,3})(\d+)"[^<>/]*>/g;

const createSizeError = message =>
  new AppError('import_workbook_too_large', { message });

const getColumnNumber = letters =>
  [...letters].reduce(
    (number, letter) => number * 26 + parseInt(letter, 36) - 9,
    0,
  );

const countGridCells = sheetXml => {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, letters, row] of sheetXml.matchAll(CELL_REFERENCE_PATTERN)) {
    rowCount = Math.max(rowCount, Number(row));
    columnCount = Math.max(columnCount, getColumnNumber(letters));
  }
  return rowCount * columnCount;
};

// read-excel-file inflates the whole archive and allocates each sheet as a dense
// grid, so a small file with one value in a distant cell would exhaust the memory.
const requireBoundedSize = bytes => {
  let uncompressedBytes = 0;
  const sheets = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      uncompressedBytes += originalSize;
      if (uncompressedBytes > MAX_UNCOMPRESSED_BYTES) {
        throw createSizeError(
          `the uncompressed workbook exceeds ${MAX_UNCOMPRESSED_BYTES} bytes`,
        );
      }
      return name.includes('worksheets/');
    },
  });
  const cellCount = Object.values(sheets).reduce(
    (total, sheet) => total + countGridCells(strFromU8(sheet)),
    0,
  );
  if (cellCount > MAX_GRID_CELL_COUNT) {
    throw createSizeError(
      `the sheets span ${cellCount} cells; the limit is ${MAX_GRID_CELL_COUNT}`,
    );
  }
};

const readCell = cell => {
  if (cell instanceof Date) {
    return cell.toISOString().slice(0, 10);
  }
  return typeof cell === 'number' ? cell : String(cell ?? '');
};

/**
 * Reads every sheet of an XLSX file. Numeric cells stay numbers, so that the
 * caller can report a phone number that may have lost its leading zero.
 *
 * @returns {Promise<{ name: string, rows: (string|number)[][] }[]>}
 * @throws {AppError} `import_workbook_invalid`, `import_workbook_too_large`
 */
export const readWorkbook = async bytes => {
  try {
    requireBoundedSize(bytes);
    const sheets = await readExcelFile(new Uint8Array(bytes).buffer);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map(row => row.map(readCell)),
    }));
  } catch (error) {
    throw error instanceof AppError
      ? error
      : new AppError('import_workbook_invalid', {
          message: 'the file is damaged, password-protected or not XLSX',
          cause: error,
        });
  }
};

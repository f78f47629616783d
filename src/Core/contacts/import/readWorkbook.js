import { strFromU8, unzipSync, zipSync } from 'fflate';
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

const inflateXmlParts = bytes => {
  let uncompressedBytes = 0;
  return unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      uncompressedBytes += originalSize;
      if (uncompressedBytes > MAX_UNCOMPRESSED_BYTES) {
        throw createSizeError(
          `the uncompressed workbook exceeds ${MAX_UNCOMPRESSED_BYTES} bytes`,
        );
      }
      return /\.(xml|rels)$/.test(name);
    },
  });
};

// read-excel-file allocates each sheet as a dense grid, so a small file with one
// value in a distant cell would exhaust the memory.
const requireBoundedGrid = parts => {
  const cellCount = Object.keys(parts)
    .filter(name => name.includes('worksheets/'))
    .reduce((total, name) => total + countGridCells(strFromU8(parts[name])), 0);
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
    const parts = inflateXmlParts(bytes);
    requireBoundedGrid(parts);
    // Given compressed parts, the library inflates the large ones in a blob:
    // worker, which the portal's content security policy blocks.
    const sheets = await readExcelFile(zipSync(parts, { level: 0 }).buffer);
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

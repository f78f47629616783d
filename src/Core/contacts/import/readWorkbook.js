import { unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { AppError } from '../../errors';
import { MAX_CONTACT_IMPORT_BYTES } from '../../limits';

const MAX_UNCOMPRESSED_BYTES = 10 * MAX_CONTACT_IMPORT_BYTES;

// Reads the archive's directory only; nothing is inflated.
const getUncompressedSize = bytes => {
  let sizeBytes = 0;
  unzipSync(bytes, {
    filter: entry => {
      sizeBytes += entry.originalSize;
      return false;
    },
  });
  return sizeBytes;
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
    if (getUncompressedSize(bytes) > MAX_UNCOMPRESSED_BYTES) {
      throw new AppError('import_workbook_too_large', {
        message: `the uncompressed workbook exceeds ${MAX_UNCOMPRESSED_BYTES} bytes`,
      });
    }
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

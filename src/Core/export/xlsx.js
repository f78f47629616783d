import writeExcelFile from 'write-excel-file/universal-single-thread';
import { AppError } from '../errors';
import { toUniqueSheetNames } from './names';

// Excel's own limits. It reports a file beyond them as damaged.
const MAX_ROW_COUNT = 1048576;
const MAX_CELL_LENGTH = 32767;

const MIN_COLUMN_WIDTH = 12;
const MAX_COLUMN_WIDTH = 40;
const WIDTH_SAMPLE_ROW_COUNT = 50;
const MINUTES_PER_DAY = 24 * 60;

const getDateFormat = locale =>
  locale.startsWith('de') ? 'dd\\.mm\\.yyyy' : 'dd/mm/yyyy';

// The library reads a Date as UTC, so the wall-clock text is parsed as UTC.
const convertTemporalCell = ({ type, text }, dateFormat) => {
  if (type === 'time') {
    const [hours, minutes] = text.split(':').map(Number);
    return { value: (hours * 60 + minutes) / MINUTES_PER_DAY, format: 'hh:mm' };
  }
  return type === 'date'
    ? { value: new Date(`${text}T00:00:00Z`), format: dateFormat }
    : {
        value: new Date(`${text.replace(' ', 'T')}Z`),
        format: `${dateFormat} hh:mm`,
      };
};

const convertCell = (cell, dateFormat) => {
  if (typeof cell === 'string' && cell.length > MAX_CELL_LENGTH) {
    throw new AppError('xlsx_cell_too_long', {
      message: `cell length ${cell.length} exceeds ${MAX_CELL_LENGTH}`,
      details: { maxLength: MAX_CELL_LENGTH },
    });
  }
  return cell?.type ? convertTemporalCell(cell, dateFormat) : cell;
};

const getColumnWidths = (headers, rows) => {
  const sampleRows = [headers, ...rows.slice(0, WIDTH_SAMPLE_ROW_COUNT)];
  return headers.map((_, index) => {
    const lengths = sampleRows.map(
      row => String(row[index]?.text ?? row[index] ?? '').length + 2,
    );
    const width = Math.max(MIN_COLUMN_WIDTH, ...lengths);
    return { width: Math.min(width, MAX_COLUMN_WIDTH) };
  });
};

const createWorksheet = ({ headers, rows }, dateFormat) => {
  if (rows.length >= MAX_ROW_COUNT) {
    throw new AppError('xlsx_too_many_rows', {
      message: `row count ${rows.length + 1} exceeds ${MAX_ROW_COUNT}`,
      details: { maxRowCount: MAX_ROW_COUNT },
    });
  }
  return {
    columns: getColumnWidths(headers, rows),
    stickyRowsCount: 1,
    data: [
      headers.map(value => ({ value, fontWeight: 'bold' })),
      ...rows.map(row => row.map(cell => convertCell(cell, dateFormat))),
    ],
  };
};

/**
 * Writes a workbook with typed cells. Strings are never formulas.
 *
 * @param {{ name: string, headers: string[], rows: import('./csv').Cell[][] }[]} sheets
 * @param {string} locale Selects the date format.
 * @returns {Promise<Uint8Array>}
 */
export const createXlsxFile = async (sheets, locale) => {
  const names = toUniqueSheetNames(sheets.map(sheet => sheet.name));
  const worksheets = sheets.map((sheet, index) => ({
    sheet: names[index],
    ...createWorksheet(sheet, getDateFormat(locale)),
  }));
  return new Uint8Array(await writeExcelFile(worksheets).toArrayBuffer());
};

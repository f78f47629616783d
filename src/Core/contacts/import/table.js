import { AppError } from '../../errors';
import { findHeader, mapColumns, MAX_COLUMN_COUNT } from './headers';

const GOOGLE_VALUE_SEPARATOR = ' ::: ';
const MULTI_VALUE_TARGETS = ['phone', 'mobile', 'email'];

const getCellText = cell => String(cell ?? '').trim();

const isPopulated = cells => cells.some(cell => getCellText(cell) !== '');

// A single match below the first row is more likely a value, such as "Customer".
const locateHeaderIndex = rows => {
  const { rowIndex, matchCount } = findHeader(rows);
  const firstIndex = rows.findIndex(isPopulated);
  const isOnlyCell = rows[rowIndex]?.filter(getCellText).length === 1;
  return matchCount > 1 || isOnlyCell ? rowIndex : firstIndex;
};

/**
 * Splits the rows of a CSV file or sheet into columns and data rows. If no
 * header is known, the first populated row counts as the header.
 */
export const readTable = rows => {
  const headerIndex = locateHeaderIndex(rows);
  const header = rows[headerIndex] ?? [];
  if (header.length > MAX_COLUMN_COUNT) {
    throw new AppError('import_too_many_columns', {
      message: `the header has ${header.length} columns; the limit is ${MAX_COLUMN_COUNT}`,
      details: { maxColumnCount: MAX_COLUMN_COUNT },
    });
  }
  const dataRows = [];
  rows.forEach((cells, index) => {
    if (index > headerIndex && isPopulated(cells)) {
      dataRows.push({ rowNumber: index + 1, cells });
    }
  });
  return {
    columns: mapColumns(header),
    headerRow: { rowNumber: headerIndex + 1, cells: header },
    rows: dataRows,
  };
};

const readColumnValues = (column, cells) => {
  const text = getCellText(cells[column.index]);
  const texts = MULTI_VALUE_TARGETS.includes(column.target)
    ? text.split(GOOGLE_VALUE_SEPARATOR)
    : [text];
  return texts.filter(Boolean).map(valueText => ({
    target: column.target,
    text: valueText,
    header: column.header,
    type: getCellText(cells[column.typeIndex]),
    addressRank: column.addressRank,
    isNumeric: typeof cells[column.index] === 'number',
  }));
};

const findRowProblem = (row, { columns, headerRow }) => {
  if (isPopulated(row.cells.slice(columns.length))) {
    return 'extra_cells';
  }
  const isRepeatedHeader =
    row !== headerRow &&
    columns.every(
      ({ index, header }) => getCellText(row.cells[index]) === header,
    );
  return isRepeatedHeader ? 'repeated_header' : undefined;
};

/**
 * Applies a column mapping to the rows of a table, one row at a time.
 *
 * @returns {Iterable<import('./convertSource').SourceRecord>}
 */
export function* readTableRecords(table, { columns, isHeaderImported }) {
  const mappedColumns = columns
    .filter(column => column.target)
    .sort((left, right) => left.rank - right.rank);
  const rows = isHeaderImported ? [table.headerRow, ...table.rows] : table.rows;
  for (const row of rows) {
    yield {
      rowNumber: row.rowNumber,
      problem: findRowProblem(row, table),
      isSingleCell:
        mappedColumns.length > 2 && row.cells.filter(getCellText).length === 1,
      values: mappedColumns.flatMap(column =>
        readColumnValues(column, row.cells),
      ),
    };
  }
}

/** Returns the first value of each column of a table; '' for an empty column. */
export const listColumnExamples = ({ columns, rows }) =>
  columns.map(({ index }) =>
    getCellText(rows.find(row => getCellText(row.cells[index]))?.cells[index]),
  );

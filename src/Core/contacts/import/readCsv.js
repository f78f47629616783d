import Papa from 'papaparse';
import { AppError } from '../../errors';
import { MAX_CONTACT_IMPORT_ROWS } from '../../limits';
import { removeCsvTextGuard } from '../../export/csv';
import { findHeader, HEADER_SEARCH_ROW_COUNT } from './headers';

const DELIMITERS = [',', ';', '\t', '|'];
const BLANK_ROW = Object.freeze([]);
const TEXT_FORMULA_PATTERN = /^="([^"]*)"$/;

// Papa's own guess counts cells per row, which a title above the header defeats.
// Returns '' (Papa's guess) if no delimiter yields a known header.
const selectDelimiter = text => {
  let best = { delimiter: '', matchCount: 0 };
  DELIMITERS.forEach(delimiter => {
    const { data } = Papa.parse(text, {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    const { matchCount } = findHeader(data);
    if (matchCount > best.matchCount) {
      best = { delimiter, matchCount };
    }
  });
  return best.delimiter;
};

const readCell = cell =>
  removeCsvTextGuard(cell).replace(TEXT_FORMULA_PATTERN, '$1');

/**
 * Parses delimited text. Stops once the row limit is certainly exceeded.
 *
 * @returns {string[][]} Rows, indexed as a spreadsheet shows them.
 * @throws {AppError} `import_quotes_invalid`
 */
export const readCsv = text => {
  const rows = [];
  let populatedRowCount = 0;
  Papa.parse(text, {
    delimiter: selectDelimiter(text),
    newline: '\n',
    step: ({ data, errors }, parser) => {
      if (errors.some(error => error.type === 'Quotes')) {
        const rowNumber = rows.length + 1;
        throw new AppError('import_quotes_invalid', {
          message: `row ${rowNumber} has an unbalanced quotation mark`,
          details: { rowNumber },
        });
      }
      const isBlank = data.every(cell => !cell.trim());
      rows.push(isBlank ? BLANK_ROW : data.map(readCell));
      populatedRowCount += Number(!isBlank);
      if (
        populatedRowCount >
        MAX_CONTACT_IMPORT_ROWS + HEADER_SEARCH_ROW_COUNT
      ) {
        parser.abort();
      }
    },
  });
  return rows;
};

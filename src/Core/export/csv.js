import Papa from 'papaparse';

export const CSV_MIME = 'text/csv';

const BYTE_ORDER_MARK = '\ufeff';
const LINE_BREAK = '\r\n';
const TEXT_GUARD = "'";

// Text that a spreadsheet would evaluate or convert. Leading apostrophes are
// matched too, so that removeCsvTextGuard is the exact inverse of the guard.
const CONVERTIBLE_TEXT = new RegExp(
  `^'*(?:${[
    '\\s*[=+\\-@]', // formula
    '[\\t\\r]', // control character that can precede a formula
    '\\s*0\\d+\\s*$', // leading zeros
    '\\d{12,}$', // shown in scientific notation, rounded after 15 digits
    '\\d+[eE][+-]?\\d+$', // exponent
    '\\d{1,4}[-/]\\d{1,4}$', // day and month
    '\\s*\\d+(?:[.,:/]\\d+)+\\s*$', // decimal number, date or time
    '\\(\\d+\\)$', // negative number in accounting notation
  ].join('|')})`,
);

/**
 * @typedef {object} TemporalCell
 * @property {'date'|'time'|'dateTime'} type
 * @property {string} text `YYYY-MM-DD`, `HH:mm` or `YYYY-MM-DD HH:mm:ss`
 *
 * @typedef {string|number|boolean|TemporalCell|null|undefined} Cell
 */

const getDialect = locale =>
  locale.startsWith('de')
    ? {
        delimiter: ';',
        decimalMark: ',',
        trueText: 'WAHR',
        falseText: 'FALSCH',
      }
    : {
        delimiter: ',',
        decimalMark: '.',
        trueText: 'TRUE',
        falseText: 'FALSE',
      };

const formatCell = (cell, dialect) => {
  switch (typeof cell) {
    case 'string':
      return CONVERTIBLE_TEXT.test(cell) ? TEXT_GUARD + cell : cell;
    case 'number':
      return String(cell).replace('.', dialect.decimalMark);
    case 'boolean':
      return cell ? dialect.trueText : dialect.falseText;
    default:
      return cell?.text ?? '';
  }
};

const formatRows = (rows, locale) => {
  if (rows.length === 0) {
    return '';
  }
  const dialect = getDialect(locale);
  const textRows = rows.map(row => row.map(cell => formatCell(cell, dialect)));
  const options = { delimiter: dialect.delimiter, newline: LINE_BREAK };
  return Papa.unparse(textRows, options) + LINE_BREAK;
};

/**
 * Encodes a whole CSV file, or its beginning, with a byte order mark.
 *
 * @param {Cell[][]} rows The first row is the header.
 * @param {string} locale Selects the delimiter and the decimal mark.
 * @returns {Uint8Array}
 */
export const createCsvFile = (rows, locale) =>
  new TextEncoder().encode(BYTE_ORDER_MARK + formatRows(rows, locale));

/**
 * Encodes rows that can be appended to the result of createCsvFile.
 *
 * @param {Cell[][]} rows
 * @param {string} locale
 * @returns {Uint8Array}
 */
export const encodeCsvRows = (rows, locale) =>
  new TextEncoder().encode(formatRows(rows, locale));

/** Removes the apostrophe that the writer adds to convertible text. */
export const removeCsvTextGuard = text =>
  text.startsWith(TEXT_GUARD) && CONVERTIBLE_TEXT.test(text)
    ? text.slice(TEXT_GUARD.length)
    : text;

import { splitIntoChunks } from '../../splitIntoChunks';
import {
  BLOCK_GAP,
  COLORS,
  CONTENT_WIDTH,
  createText,
  isShortText,
} from './pageStyle';

const MAX_COLUMN_COUNT = 8;
const CELL_PADDING = 5;
const MIN_COLUMN_WEIGHT = 4;
const MAX_COLUMN_WEIGHT = 32;

const TABLE_LAYOUT = {
  hLineWidth: index => (index === 0 ? 0 : 0.5),
  vLineWidth: () => 0,
  hLineColor: () => COLORS.border,
  fillColor: rowIndex => (rowIndex === 0 ? COLORS.headerFill : null),
  paddingLeft: () => CELL_PADDING,
  paddingRight: () => CELL_PADDING,
  paddingTop: () => 4,
  paddingBottom: () => 3,
};

const getColumnWeight = ({ label, cells, total }) => {
  const length = [...label.split(' '), total, ...cells].reduce(
    (maxLength, text) => Math.max(maxLength, text.length),
    MIN_COLUMN_WEIGHT,
  );
  // The square root keeps a narrow column readable beside long text.
  return Math.sqrt(Math.min(length, MAX_COLUMN_WEIGHT));
};

// With fixed widths pdfmake wraps a long word instead of overflowing the page.
const getColumnWidths = columns => {
  const weights = columns.map(getColumnWeight);
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  const textWidth = CONTENT_WIDTH - 2 * CELL_PADDING * columns.length;
  return weights.map(weight => (textWidth * weight) / totalWeight);
};

const createCell = (column, text, style) =>
  createText(text, { style, alignment: column.isNumeric ? 'right' : 'left' });

const createFooterRows = (columns, label) => {
  const firstTotalIndex = columns.findIndex(column => column.total);
  if (firstTotalIndex < 0) {
    return [];
  }
  const cells = columns.map(column =>
    createCell(column, column.total, 'strong'),
  );
  cells[0] =
    firstTotalIndex === 0
      ? createCell(columns[0], `${label} ${columns[0].total}`, 'strong')
      : createText(label, { style: 'strong', colSpan: firstTotalIndex });
  return [cells];
};

const createTableNode = (columns, footerLabel) => {
  const hasShortRows = columns.every(({ cells }) => cells.every(isShortText));
  return {
    fontSize: 9,
    marginBottom: BLOCK_GAP,
    layout: TABLE_LAYOUT,
    table: {
      headerRows: 1,
      dontBreakRows: hasShortRows,
      widths: getColumnWidths(columns),
      body: [
        columns.map(column => createCell(column, column.label, 'tableHeader')),
        ...columns[0].cells.map((_, rowIndex) =>
          columns.map(column => createCell(column, column.cells[rowIndex])),
        ),
        ...createFooterRows(columns, footerLabel),
      ],
    },
  };
};

/**
 * Draws a table whose header repeats on each page. One that is too wide for
 * the page continues in further tables. Rows are numbered where another table
 * or an attachment refers to them.
 */
export const createTableNodes = ({ columns, rows, footer }) => {
  const filledColumns = columns.map((column, index) => ({
    ...column,
    cells: rows.map(row => row.cells[index]),
    total: footer?.cells[index] ?? '',
  }));
  const isNumbered =
    columns.length > MAX_COLUMN_COUNT ||
    rows.some(row => row.attachmentBlocks?.length > 0);
  const numberColumn = {
    label: '#',
    cells: rows.map((_, index) => String(index + 1)),
    total: '',
  };
  return splitIntoChunks(filledColumns, MAX_COLUMN_COUNT).map(group =>
    createTableNode(
      isNumbered ? [numberColumn, ...group] : group,
      footer?.label,
    ),
  );
};

import { markMissingGlyphs } from './markMissingGlyphs';

const A4_WIDTH = 595.28;

export const PAGE_MARGIN = 48;
export const CONTENT_WIDTH = A4_WIDTH - 2 * PAGE_MARGIN;
export const BLOCK_GAP = 12;

export const COLORS = {
  text: '#121820',
  textSecondary: '#5C6168',
  primary: '#085CA7',
  primaryTint: '#E6EFF7',
  headerFill: '#F1F2F7',
  border: '#CFD3DA',
};

export const TEXT_STYLES = {
  title: { fontSize: 20, bold: true },
  subtitle: { fontSize: 12, color: COLORS.textSecondary },
  section: { fontSize: 11, bold: true, color: COLORS.primary },
  strong: { bold: true },
  label: { fontSize: 8.5, color: COLORS.textSecondary },
  tableHeader: { fontSize: 8.5, bold: true, color: COLORS.textSecondary },
};

/** Creates a text node. All text goes through here, so none is dropped. */
export const createText = (text, properties) => ({
  text: markMissingGlyphs(text),
  ...properties,
});

/** Creates the label above a block. */
export const createLabel = text =>
  createText(text, { style: 'label', marginBottom: 3 });

const MAX_UNBREAKABLE_LENGTH = 300;
const MAX_UNBREAKABLE_LINE_COUNT = 10;

/**
 * Tells whether text may be kept on one page. pdfmake cuts off an unbreakable
 * node that is taller than a page, so long text has to stay breakable.
 */
export const isShortText = text =>
  markMissingGlyphs(text).length <= MAX_UNBREAKABLE_LENGTH &&
  text.split('\n').length <= MAX_UNBREAKABLE_LINE_COUNT;

/** Signatures are printed on reports, so their colours do not follow the theme. */
export const SIGNATURE_INK_COLOR = '#121820';
export const SIGNATURE_PAPER_COLOR = '#FFFFFF';
export const SIGNATURE_STROKE_WIDTH = 2.5;

// Matches a character outside pdfmake's Roboto, which covers the Latin, Greek
// and Cyrillic alphabets. A test compares these ranges with the font files.
const MISSING_GLYPH = new RegExp(
  '[^\\n\\u0020-\\u007e\\u00a0-\\u017f\\u018f\\u0192\\u01a0\\u01a1\\u01af\\u01b0' +
    '\\u01fa-\\u01ff\\u0218-\\u021b\\u0259\\u02bc\\u02c6\\u02c7\\u02d8-\\u02dd' +
    '\\u0384-\\u038a\\u038c\\u038e-\\u03a1\\u03a3-\\u03ce\\u0400-\\u0482' +
    '\\u048a-\\u0513\\u1e80-\\u1e85\\u1e9e\\u1ea0-\\u1ef9\\u2000-\\u200b' +
    '\\u2010\\u2011\\u2013-\\u2015\\u2017-\\u201e\\u2020-\\u2022\\u2026\\u2030' +
    '\\u2032\\u2033\\u2039\\u203a\\u2044\\u2070\\u2074-\\u208e\\u20a3\\u20a4' +
    '\\u20a6-\\u20ac\\u20b9\\u20ba\\u20bd\\u2113\\u2116\\u2122\\u2126' +
    '\\u215b-\\u215e\\u2202\\u2206\\u220f\\u2211\\u2212\\u221a\\u221e\\u2248' +
    '\\u2260\\u2264\\u2265\\u25a0\\u25ca\\u25cb\\u25cf]',
  'gu',
);

const formatCodePoint = character => {
  const digits = character.codePointAt(0).toString(16).toUpperCase();
  return `[U+${digits.padStart(4, '0')}]`;
};

/**
 * Replaces each character that the report font lacks with its code point, for
 * example `[U+4E2D]`, so that it is visible and can be looked up.
 */
export const markMissingGlyphs = text =>
  text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/\t/g, ' ')
    .replace(/\u202f/g, '\u00a0')
    .replace(MISSING_GLYPH, formatCodePoint);

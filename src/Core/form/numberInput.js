import Big from 'big.js';

// A double represents every decimal of up to 15 significant digits exactly.
const MAX_SIGNIFICANT_DIGITS = 15;
const MAX_INPUT_LENGTH = 40;

const UNGROUPED_PATTERN = /^(\d*)(?:([.,])(\d*))?$/;
const GROUPED_PATTERN =
  /^([1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:([.,])(\d*))?$/;

const getDecimalMark = locale =>
  new Intl.NumberFormat(locale).format(0.5).includes(',') ? ',' : '.';

/** Splits unsigned text into its integer and fraction digits, or returns null. */
const splitDigits = (text, locale) => {
  const ungrouped = UNGROUPED_PATTERN.exec(text);
  const grouped = GROUPED_PATTERN.exec(text);
  if (ungrouped) {
    const [, integer, mark, fraction = ''] = ungrouped;
    // Both patterns match "1,234", which only the locale's decimal mark resolves.
    const isAmbiguous = grouped !== null && mark !== getDecimalMark(locale);
    return isAmbiguous ? null : { integer, fraction };
  }
  if (grouped) {
    const [, integer, groupMark, decimalMark, fraction = ''] = grouped;
    return groupMark === decimalMark
      ? null
      : { integer: integer.replace(/\D/g, ''), fraction };
  }
  return null;
};

/**
 * Parses a typed number. Both decimal marks are accepted in every locale.
 * @param {string} text
 * @param {string} locale BCP 47 tag.
 * @returns {number | null} null if the text is invalid, ambiguous ("1,234" in
 *   English) or has more than 15 significant digits.
 */
export const parseNumberInput = (text, locale) => {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_INPUT_LENGTH) {
    return null;
  }
  const digits = splitDigits(trimmedText.replace(/^[-−+]/, ''), locale);
  if (!digits || digits.integer + digits.fraction === '') {
    return null;
  }
  const { integer, fraction } = digits;
  const significantDigits = integer + fraction.replace(/0+$/, '');
  if (significantDigits.replace(/^0+/, '').length > MAX_SIGNIFICANT_DIGITS) {
    return null;
  }
  const magnitude = Number(`${integer}.${fraction}`);
  const isNegative = /^[-−]/.test(trimmedText) && magnitude !== 0;
  return isNegative ? -magnitude : magnitude;
};

/**
 * Returns the text that a number's input control shows.
 * @param {number | { text: string, locale: string } | undefined} value
 * @param {string} locale
 * @returns {string}
 */
export const getNumberInputText = (value, locale) =>
  Number.isFinite(value)
    ? new Big(value).toFixed().replace('.', getDecimalMark(locale))
    : value?.text ?? '';

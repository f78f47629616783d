import Big from 'big.js';

export const MAX_DECIMAL_PLACES = 10;

// Quotients keep 40 places and are cut to 25 before rounding or comparing. The
// guard digits make (1 / 3) * 3 equal 1, and round 45.015 / 3 computed as
// (1 / 3) * 45.015 up like the exact tie that it is.
const DIVISION_DECIMAL_PLACES = 40;
const EXACT_DECIMAL_PLACES = 25;

/** A big.js constructor with its own precision setting. */
export const Decimal = Big();
Decimal.DP = DIVISION_DECIMAL_PLACES;

/** @param {Big} decimal */
export const dropGuardDigits = decimal => decimal.round(EXACT_DECIMAL_PLACES);

/**
 * Rounds half away from zero.
 * @param {Big} decimal
 * @param {number} decimalPlaces
 */
export const roundDecimal = (decimal, decimalPlaces) =>
  dropGuardDigits(decimal).round(decimalPlaces, Decimal.roundHalfUp);

/**
 * Converts a formula's result to the number that is stored.
 * @param {Big | undefined} decimal
 * @param {number} [decimalPlaces]
 * @returns {number | undefined} undefined if empty or beyond the safe integer range.
 */
export const toStoredNumber = (decimal, decimalPlaces) => {
  if (decimal === undefined || decimal.abs().gt(Number.MAX_SAFE_INTEGER)) {
    return undefined;
  }
  const rounded = roundDecimal(decimal, decimalPlaces ?? MAX_DECIMAL_PLACES);
  // The comparison maps negative zero to zero.
  return rounded.eq(0) ? 0 : rounded.toNumber();
};

// Crockford's base 32 omits I, L, O and U, which are misread over the phone.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_LENGTH = 5;

/**
 * Derives a short number from the last 50 bits of the submission's random
 * UUID, so that every device computes the same one without a connection.
 *
 * @param {string} submissionId
 * @returns {string} For example `K7QF2-M9X4B`.
 */
export const getReportNumber = submissionId => {
  let bits = parseInt(submissionId.slice(-14).replace('-', ''), 16);
  let digits = '';
  while (digits.length < 2 * GROUP_LENGTH) {
    digits = ALPHABET[bits % ALPHABET.length] + digits;
    bits = Math.floor(bits / ALPHABET.length);
  }
  return `${digits.slice(0, GROUP_LENGTH)}-${digits.slice(GROUP_LENGTH)}`;
};

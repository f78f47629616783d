const EXTENSION_PATTERN = /(?:ext|x|dw)\.?\s*(?=\d)/i;
const NUMBER_SEPARATOR_PATTERN = /[,;|]|\s(?:or|oder)\s/i;
const TRUNK_PREFIX_PATTERN = /^((?:\+|00)[\d\s]+)\(0\)/;

/**
 * Returns the `tel:` URL of a number as people write it, or null if it has no
 * digit. The trunk prefix in "+49 (0)30" is dropped; an extension follows a pause;
 * of several numbers, the first is dialled.
 */
export const getPhoneUrl = phone => {
  const dialString = phone
    .split(NUMBER_SEPARATOR_PATTERN)[0]
    .replace(TRUNK_PREFIX_PATTERN, '$1')
    .split(EXTENSION_PATTERN)
    .map(part => part.replace(/[^\d+]/g, ''))
    .filter(Boolean)
    .join(',');
  return /\d/.test(dialString) ? `tel:${dialString}` : null;
};

/** Returns a `mailto:` URL in which `email` cannot add header fields. */
export const getMailUrl = email =>
  `mailto:${encodeURIComponent(email).replace('%40', '@')}`;

/** Returns the URL that opens `address` in the maps app of `osName`. */
export const getDirectionsUrl = (address, osName) => {
  const query = encodeURIComponent(address.split('\n').join(', '));
  return osName === 'android'
    ? `geo:0,0?q=${query}`
    : `https://maps.apple.com/?daddr=${query}`;
};

/** Returns the `tel:` URL of a contact's phone, else of its mobile, or null. */
export const getCallUrl = ({ phone, mobile }) =>
  getPhoneUrl(phone ?? '') ?? getPhoneUrl(mobile ?? '');

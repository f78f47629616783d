import { normalizeSearchText } from '../../format';
import { createContactPayload } from '../contact';

/**
 * One non-empty value of a row or card.
 *
 * @typedef {object} SourceValue
 * @property {string} target One of COLUMN_TARGETS.
 * @property {string} text
 * @property {string} [header] The header of the value's column.
 * @property {string} [type] The type of a phone number, such as "cell".
 * @property {number} [addressRank] Identifies the address that the value is a part of.
 * @property {boolean} [isNumeric] The value came from a numeric spreadsheet cell.
 */

const KIND_PATTERNS = {
  customer: /^(customer|client|kund)/,
  supplier: /^(supplier|vendor|lieferant)/,
  employee: /^(employee|staff|colleague|mitarbeit|kolleg)/,
};
const ADDRESS_TARGETS = [
  'address',
  'street',
  'houseNumber',
  'postalCode',
  'city',
  'region',
  'country',
];
const MOBILE_TYPE_PATTERN = /mobil|cell|handy|iphone/i;
const NON_VOICE_TYPE_PATTERN = /fax|pager/i;

const filterValues = (values, target) =>
  values.filter(value => value.target === target);

const listTexts = (values, target) => [
  ...new Set(filterValues(values, target).map(value => value.text)),
];

const getFirstText = (values, target) =>
  values.find(value => value.target === target)?.text ?? '';

const joinTexts = (texts, separator) => texts.filter(Boolean).join(separator);

/** Returns the kind that `text` names in English or German, or undefined. */
export const parseKind = text => {
  const normalizedText = normalizeSearchText(text);
  return Object.keys(KIND_PATTERNS).find(kind =>
    KIND_PATTERNS[kind].test(normalizedText),
  );
};

const splitFullName = fullName => {
  const commaParts = fullName.split(',').map(part => part.trim());
  if (commaParts.length === 2) {
    return { firstName: commaParts[1], lastName: commaParts[0] };
  }
  const words = fullName.split(/\s+/);
  return {
    firstName: words.slice(0, -1).join(' '),
    lastName: words[words.length - 1],
  };
};

// Address books repeat the company or e-mail address as the name of a nameless contact.
const buildName = values => {
  const firstName = getFirstText(values, 'firstName');
  const lastName = getFirstText(values, 'lastName');
  const fullName = getFirstText(values, 'fullName');
  const isRepeated = values.some(
    ({ target, text }) => target !== 'fullName' && text === fullName,
  );
  return firstName || lastName || isRepeated
    ? { firstName, lastName }
    : splitFullName(fullName);
};

const formatAddress = values => {
  const address = getFirstText(values, 'address');
  const streets = listTexts(values, 'street');
  const city = getFirstText(values, 'city');
  const isAddressComplete = [...streets, city].every(part =>
    address.includes(part),
  );
  if (address && (city || streets.length > 0) && isAddressComplete) {
    return address;
  }
  const [firstLine, ...otherLines] = [address, ...streets].filter(Boolean);
  return joinTexts(
    [
      joinTexts([firstLine, getFirstText(values, 'houseNumber')], ' '),
      ...otherLines,
      joinTexts([getFirstText(values, 'postalCode'), city], ' '),
      getFirstText(values, 'region'),
      getFirstText(values, 'country'),
    ],
    '\n',
  );
};

// Outlook fills in the country of otherwise empty addresses; those are dropped.
const buildAddresses = values => {
  const partsByRank = new Map();
  values
    .filter(value => ADDRESS_TARGETS.includes(value.target))
    .sort((left, right) => left.addressRank - right.addressRank)
    .forEach(value => {
      const parts = partsByRank.get(value.addressRank) ?? [];
      parts.push(value);
      partsByRank.set(value.addressRank, parts);
    });
  const addresses = [...partsByRank.values()];
  const located = addresses.filter(parts =>
    parts.some(part => part.target !== 'country'),
  );
  return (located.length > 0 ? located : addresses).map(formatAddress);
};

const classifyPhone = value => {
  const { target, type = '' } = value;
  if (target !== 'phone') {
    return value;
  }
  if (NON_VOICE_TYPE_PATTERN.test(type)) {
    return { ...value, target: 'fax' };
  }
  return MOBILE_TYPE_PATTERN.test(type)
    ? { ...value, target: 'mobile' }
    : value;
};

const listAdditionalValues = (values, payload) =>
  ['phone', 'mobile', 'fax', 'email']
    .flatMap(target => filterValues(values, target))
    .filter(value => value.text !== payload[value.target])
    .map(value => joinTexts([value.type || value.header, value.text], ': '));

/**
 * Builds a payload from values in order of precedence. A contact has one phone
 * number, mobile number, e-mail address and postal address; further ones are
 * appended to its notes.
 *
 * @param {SourceValue[]} sourceValues
 * @param {string} defaultKind
 * @returns {import('../contact').ContactPayload}
 */
export const buildContact = (sourceValues, defaultKind) => {
  const values = sourceValues.map(classifyPhone);
  const [address = '', ...otherAddresses] = buildAddresses(values);
  const { firstName, lastName } = buildName(values);
  const payload = createContactPayload({
    firstName,
    lastName,
    company: getFirstText(values, 'company'),
    kind: parseKind(getFirstText(values, 'kind')) ?? defaultKind,
    phone: getFirstText(values, 'phone'),
    mobile: getFirstText(values, 'mobile'),
    email: getFirstText(values, 'email'),
    address,
  });
  const noteLines = [
    ...listTexts(values, 'notes'),
    ...listAdditionalValues(values, payload),
    ...otherAddresses.map(other => other.split('\n').join(', ')),
  ];
  return { ...payload, notes: noteLines.join('\n') };
};

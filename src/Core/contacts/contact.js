/**
 * The plaintext of a contact record. Absent values are empty strings; `mobile`
 * and `address` may also be omitted.
 *
 * @typedef {object} ContactPayload
 * @property {string} firstName
 * @property {string} lastName
 * @property {string} company
 * @property {'customer'|'supplier'|'employee'} kind
 * @property {string} phone
 * @property {string} email
 * @property {string} notes
 * @property {string} [mobile]
 * @property {string} [address]
 */

export const CONTACT_KINDS = ['customer', 'supplier', 'employee'];

export const MAX_CONTACT_FIELD_LENGTHS = {
  firstName: 200,
  lastName: 200,
  company: 200,
  phone: 200,
  mobile: 200,
  email: 254,
  address: 1000,
  notes: 10000,
};

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

/** @returns {ContactPayload} `values` with every absent property set to its default. */
export const createContactPayload = (values = {}) => ({
  firstName: '',
  lastName: '',
  company: '',
  kind: 'customer',
  phone: '',
  mobile: '',
  email: '',
  address: '',
  notes: '',
  ...values,
});

/** Returns the first and last name, or '' for a contact that is not a person. */
export const getPersonName = ({ firstName, lastName }) =>
  [firstName, lastName].filter(Boolean).join(' ');

/** Returns the text that identifies a contact in a list; '' if it has none. */
export const getDisplayName = payload =>
  getPersonName(payload) ||
  payload.company ||
  payload.email ||
  payload.phone ||
  payload.mobile ||
  '';

/** Tests the syntax of an e-mail address. */
export const isValidEmail = email => EMAIL_PATTERN.test(email);

/**
 * Validates a payload whose values are trimmed.
 *
 * @param {ContactPayload} payload
 * @returns {Object<string, 'name_required'|'email_invalid'|'too_long'>} Error codes by property.
 */
export const validateContact = payload => {
  const errors = {};
  if (!getDisplayName(payload)) {
    errors.lastName = 'name_required';
  }
  if (payload.email && !isValidEmail(payload.email)) {
    errors.email = 'email_invalid';
  }
  Object.entries(MAX_CONTACT_FIELD_LENGTHS).forEach(([field, maxLength]) => {
    if (payload[field]?.length > maxLength) {
      errors[field] = 'too_long';
    }
  });
  return errors;
};

/** Returns the company of a person; '' where the company is the display name itself. */
export const getAffiliation = payload =>
  getPersonName(payload) ? payload.company : '';

/** Returns `payload` without whitespace around its values. */
export const trimContact = payload =>
  Object.fromEntries(
    Object.entries(payload).map(([field, value]) => [field, value.trim()]),
  );

/** Returns the name and details of a contact as lines of text, without its notes. */
export const formatContact = payload =>
  [
    getPersonName(payload),
    payload.company,
    payload.address,
    payload.phone,
    payload.mobile,
    payload.email,
  ]
    .filter(Boolean)
    .join('\n');

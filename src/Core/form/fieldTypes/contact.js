import { defineFieldType } from './defineFieldType';

const CONTACT_PROPERTIES = [
  'firstName',
  'lastName',
  'company',
  'phone',
  'mobile',
  'email',
  'address',
];

const hasText = value => typeof value === 'string' && value.trim() !== '';

/**
 * Copies the properties that a form stores from a contact. Its notes are
 * excluded, because they would appear on the customer's report.
 * @param {object} payload A contact's payload.
 * @returns {object}
 */
export const createContactValue = payload =>
  Object.fromEntries(
    CONTACT_PROPERTIES.filter(name => hasText(payload[name])).map(name => [
      name,
      payload[name].trim(),
    ]),
  );

/**
 * @param {{ firstName?: string, lastName?: string }} value
 * @returns {string} The person's name, or ''.
 */
export const getContactName = value =>
  [value.firstName, value.lastName].filter(hasText).join(' ');

export default defineFieldType({
  type: 'contact',
  icon: 'account-outline',
  valueKind: 'contact',
  isEmpty: value => !CONTACT_PROPERTIES.some(name => hasText(value[name])),
  parse: value => value,
  format: (field, answer) =>
    [getContactName(answer), answer.company].filter(hasText).join(', ') ||
    Object.values(createContactValue(answer)).join(', '),
  getTitle: answer =>
    hasText(answer.company) ? answer.company : getContactName(answer),
});

import { createSearchMatcher, normalizeSearchText } from '../format';
import { getAffiliation, getDisplayName } from './contact';

/**
 * @typedef {object} ContactEntry
 * @property {object} contact The decrypted record.
 * @property {string} sortKey
 * @property {string} searchText
 */

/** @returns {ContactEntry} */
export const createContactEntry = contact => {
  const { payload } = contact;
  if (!payload) {
    return { contact, sortKey: '', searchText: '' };
  }
  const name = payload.lastName
    ? `${payload.lastName} ${payload.firstName}`
    : getDisplayName(payload);
  const sortKey = normalizeSearchText(name);
  return {
    contact,
    sortKey,
    searchText: `${sortKey} ${normalizeSearchText(getAffiliation(payload))}`,
  };
};

// Compares code units: Intl.Collator on Hermes makes one native call per comparison.
const compareEntries = (left, right) =>
  left.sortKey < right.sortKey ? -1 : Number(left.sortKey !== right.sortKey);

/** @returns {ContactEntry[]} Entries ordered by last name; unreadable records first. */
export const createContactIndex = (contacts, getEntry = createContactEntry) =>
  contacts.map(contact => getEntry(contact)).sort(compareEntries);

/** Returns the contacts whose name or company contains every word of `query`. */
export const searchContacts = (contactIndex, query) => {
  const isMatch = createSearchMatcher(query);
  return contactIndex
    .filter(entry => isMatch(entry.searchText))
    .map(entry => entry.contact);
};

/** @returns {Map<string, object[]>} Contacts by `contactGroupId`, in their given order. */
export const groupContacts = contacts => {
  const contactsByGroupId = new Map();
  contacts.forEach(contact => {
    if (!contactsByGroupId.has(contact.contactGroupId)) {
      contactsByGroupId.set(contact.contactGroupId, []);
    }
    contactsByGroupId.get(contact.contactGroupId).push(contact);
  });
  return contactsByGroupId;
};

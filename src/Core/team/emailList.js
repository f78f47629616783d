import { isEmailAddress } from '../credentials';

export const MAX_INVITATION_COUNT = 100;

const ENTRY_SEPARATORS = /[\r\n,;]/;
const WORD_SEPARATORS = /[\s<>"()]+/;

const getAddressWords = entry =>
  entry
    .split(WORD_SEPARATORS)
    .filter(word => word.includes('@'))
    .map(word => word.replace(/^mailto:/i, ''));

/**
 * Reads addresses pasted from a mail program or a spreadsheet. Names beside an
 * address are ignored, and so is a repeated address in any letter case.
 * @param {string} text
 * @returns {{ emails: string[], invalidEntries: string[] }} `invalidEntries` holds
 *   malformed addresses and entries without one, so that nobody is left out silently.
 */
export const parseEmailList = text => {
  const emailsByLowerCase = new Map();
  const invalidEntries = [];
  // Commas inside a quoted name do not separate entries.
  const entries = text.replace(/"[^"@\n]*"/g, ' ').split(ENTRY_SEPARATORS);

  entries
    .map(entry => entry.trim())
    .filter(Boolean)
    .forEach(entry => {
      const words = getAddressWords(entry);
      if (words.length === 0 || !words.every(isEmailAddress)) {
        invalidEntries.push(entry);
      } else {
        words.forEach(word => emailsByLowerCase.set(word.toLowerCase(), word));
      }
    });

  return { emails: [...emailsByLowerCase.values()], invalidEntries };
};

import { isEmailAddress } from '../credentials';

export const MAX_INVITATION_COUNT = 100;

const WORD_SEPARATORS = /[\s,;<>"()]+/;
// A word that ends like a domain is an address whose @ is missing, not a name.
const ADDRESS_LIKE_WORD = /@|\.[a-z]{2,}$/;

/**
 * Reads addresses pasted from a mail program or a spreadsheet. Names beside an
 * address are ignored, and so is a repeated address in any letter case.
 * @param {string} text
 * @returns {{ emails: string[], invalidEntries: string[] }} `invalidEntries` holds
 *   malformed addresses and lines without one, so that nobody is left out silently.
 */
export const parseEmailList = text => {
  const entries = text.split('\n').flatMap(line => {
    const words = line
      .split(WORD_SEPARATORS)
      .filter(word => ADDRESS_LIKE_WORD.test(word));
    return words.length > 0
      ? words.map(word => word.replace(/^mailto:/i, ''))
      : [line.trim()];
  });
  const emails = entries
    .filter(isEmailAddress)
    .map(email => email.toLowerCase());

  return {
    emails: [...new Set(emails)],
    invalidEntries: entries.filter(entry => entry && !isEmailAddress(entry)),
  };
};

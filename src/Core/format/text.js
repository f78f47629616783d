const COMBINING_MARKS = /[\u0300-\u036f]/g;
// Letters that Unicode does not decompose into a base letter and a mark.
const BASE_LETTERS = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
};
const UNDECOMPOSED_LETTERS = new RegExp(
  `[${Object.keys(BASE_LETTERS).join('')}]`,
  'g',
);

/** Returns `text` in lower case and without accents, for comparison in a search. */
export const normalizeSearchText = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(UNDECOMPOSED_LETTERS, letter => BASE_LETTERS[letter]);

/**
 * @param {string} query
 * @returns {(normalizedText: string) => boolean} Whether the text contains every word of `query`.
 */
export const createSearchMatcher = query => {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return normalizedText => words.every(word => normalizedText.includes(word));
};

/** Returns the items whose `getText(item)` matches `query`; `items` itself for a blank query. */
export const filterBySearch = (items, query, getText) => {
  if (!query.trim()) {
    return items;
  }
  const isMatch = createSearchMatcher(query);
  return items.filter(item => isMatch(normalizeSearchText(getText(item))));
};

/** Returns the first letters of the first and the last word of `name`. */
export const getInitials = name => {
  const words = name.split(/\s+/).filter(Boolean);
  const outerWords =
    words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
};

/** Sort comparator that ignores case and accents and puts "Room 2" before "Room 10". */
export const compareText = new Intl.Collator('en', {
  numeric: true,
  sensitivity: 'base',
}).compare;

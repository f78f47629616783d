const MAX_SHEET_NAME_LENGTH = 31;
const MAX_FILE_NAME_LENGTH = 80;

// The characters that Windows file names or Excel sheet names cannot contain.
// eslint-disable-next-line no-control-regex
const RESERVED_CHARACTERS = /[\u0000-\u001f<>:"/\\|?*[\]]+/g;
const RESERVED_EDGES = /^[\s.']+|[\s.']+$/g;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

const sanitizeName = (text, maxLength) =>
  text
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .slice(0, maxLength)
    .replace(TRAILING_HIGH_SURROGATE, '')
    .replace(RESERVED_EDGES, '') || '_';

/** Converts user text to one path segment, without an extension. */
export const toFileName = text => sanitizeName(text, MAX_FILE_NAME_LENGTH);

const toUniqueNames = (texts, maxLength) => {
  const usedNames = new Set();
  return texts.map(text => {
    let name = sanitizeName(text, maxLength);
    for (let index = 2; usedNames.has(name.toLowerCase()); index += 1) {
      const suffix = ` (${index})`;
      name = sanitizeName(text, maxLength - suffix.length) + suffix;
    }
    usedNames.add(name.toLowerCase());
    return name;
  });
};

/** Returns valid file names that differ even when case is ignored. */
export const toUniqueFileNames = texts =>
  toUniqueNames(texts, MAX_FILE_NAME_LENGTH);

/** Returns valid Excel sheet names that differ even when case is ignored. */
export const toUniqueSheetNames = texts =>
  toUniqueNames(texts, MAX_SHEET_NAME_LENGTH);

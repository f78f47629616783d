import sanitizeFileName from 'sanitize-filename';
import truncateUtf8 from 'truncate-utf8-bytes';

export const MAX_NAME_LENGTH = 255;

// File systems allow 255 bytes; the remainder is reserved for the extension.
const MAX_BASE_NAME_BYTES = 230;
const EXTENSION_PATTERN = /\.([a-z0-9]{1,10})$/i;
const BIDI_CONTROL_PATTERN = /[\u202A-\u202E\u2066-\u2069]/g;
const DEFAULT_BASE_NAME = 'document';

const EXTENSIONS_BY_CATEGORY = {
  pdf: ['pdf'],
  image: [
    'jpg',
    'jpeg',
    'png',
    'gif',
    'webp',
    'heic',
    'bmp',
    'tif',
    'tiff',
    'svg',
  ],
  spreadsheet: ['xlsx', 'xlsm', 'xls', 'ods', 'csv', 'numbers'],
  presentation: ['pptx', 'ppt', 'odp', 'key'],
  text: ['docx', 'doc', 'odt', 'rtf', 'txt', 'md', 'pages'],
  video: ['mp4', 'mov', 'm4v', 'webm', 'avi'],
  archive: ['zip', '7z', 'rar', 'gz', 'tar'],
};

/** Returns the lower-case extension without its dot, or ''. */
export const getFileExtension = name =>
  EXTENSION_PATTERN.exec(name)?.[1].toLowerCase() ?? '';

/** Returns a key of EXTENSIONS_BY_CATEGORY, or 'other'. */
export const getFileCategory = name => {
  const extension = getFileExtension(name);
  return (
    Object.keys(EXTENSIONS_BY_CATEGORY).find(category =>
      EXTENSIONS_BY_CATEGORY[category].includes(extension),
    ) ?? 'other'
  );
};

const splitName = name => {
  const suffix = EXTENSION_PATTERN.exec(name)?.[0] ?? '';
  return { baseName: name.slice(0, name.length - suffix.length), suffix };
};

/**
 * Returns `name` as a single path segment that is valid on Android, iOS, macOS
 * and Windows. The extension is kept, because viewers select an app by it.
 */
export const getSafeFileName = name => {
  const { baseName, suffix } = splitName(name);
  const safeBaseName = sanitizeFileName(
    truncateUtf8(
      baseName.replace(BIDI_CONTROL_PATTERN, ''),
      MAX_BASE_NAME_BYTES,
    ),
    { replacement: '_' },
  ).replace(/^[.\s]+/, '');
  return (safeBaseName || DEFAULT_BASE_NAME) + suffix;
};

/** Returns `newName`, with the extension of `oldName` appended unless it has a known one. */
export const keepFileExtension = (newName, oldName) =>
  getFileCategory(newName) !== 'other' ||
  getFileExtension(newName) === getFileExtension(oldName)
    ? newName
    : newName + splitName(oldName).suffix;

import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { AppError } from '../../errors';

/**
 * Decodes `bytes` in the encoding that their byte order mark names, else in
 * `encoding`, and normalises line breaks to "\n".
 *
 * @throws {AppError} `import_encoding_invalid` if the bytes are not text in that encoding.
 */
export const decodeText = (bytes, encoding) => {
  const text = legacyHookDecode(bytes, encoding).replace(/\r{0,2}\n|\r/g, '\n');
  const invalidIndex = text.search(/[\uFFFD\0]/);
  if (invalidIndex >= 0) {
    const lineNumber = text.slice(0, invalidIndex).split('\n').length;
    throw new AppError('import_encoding_invalid', {
      message: `line ${lineNumber} is not valid ${encoding} text; set the encoding option to the file's encoding, such as windows-1252`,
      details: { lineNumber },
    });
  }
  return text;
};

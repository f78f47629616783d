// The contact importer. It pulls in the CSV, XLSX and vCard libraries, so screens
// load it with `import()` and take everything else from the sibling modules.
import { AppError } from '../errors';
import { convertSource } from './import/convertSource';
import { readContactSource } from './import/readContactSource';

export { convertSource, readContactSource };

/**
 * Reads a CSV, XLSX or vCard file, with its columns mapped by their headers.
 * Duplicates stay in `contacts` and are listed in `warnings`.
 *
 * @param {string} fileName Its extension selects the format.
 * @param {Uint8Array} bytes
 * @param {{ encoding?: string, sheetName?: string }} [options]
 * @returns {Promise<{
 *   contacts: import('./contact').ContactPayload[],
 *   warnings: import('./import/convertSource').ImportWarning[],
 * }>} Rejects with an AppError whose code starts with `import_`.
 */
export const parseContactFile = async (fileName, bytes, options) => {
  const source = await readContactSource(fileName, bytes, options);
  if (source.columns?.every(column => column.target === null)) {
    throw new AppError('import_header_missing', {
      message:
        'no row contains a known column header, such as "Last name" or "Company"',
    });
  }
  const { entries, warnings } = await convertSource(source);
  return { contacts: entries.map(entry => entry.payload), warnings };
};

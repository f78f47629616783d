import { getFileExtension } from '../../documents/fileNames';
import { AppError } from '../../errors';
import { MAX_CONTACT_IMPORT_BYTES } from '../../limits';

export const IMPORT_EXTENSIONS = ['csv', 'tsv', 'txt', 'xlsx', 'vcf', 'vcard'];

/** WHATWG labels of the encodings that a user can select; the first is the default. */
export const IMPORT_ENCODINGS = [
  'utf-8',
  'windows-1252',
  'windows-1250',
  'macintosh',
  'utf-16le',
];

/** What a column can be imported as. */
export const COLUMN_TARGETS = [
  'firstName',
  'lastName',
  'fullName',
  'company',
  'kind',
  'phone',
  'mobile',
  'email',
  'address',
  'street',
  'houseNumber',
  'postalCode',
  'city',
  'region',
  'country',
  'notes',
];

/** Throws for a file that can be refused by its name and size, without reading it. */
export const requireImportableFile = (fileName, sizeBytes) => {
  const extension = getFileExtension(fileName);
  if (!IMPORT_EXTENSIONS.includes(extension)) {
    throw new AppError('import_format_unsupported', {
      message: `extension "${extension}" is not one of ${IMPORT_EXTENSIONS.join(
        ', ',
      )}`,
    });
  }
  if (sizeBytes > MAX_CONTACT_IMPORT_BYTES) {
    throw new AppError('import_file_too_large', {
      message: `sizeBytes ${sizeBytes} exceeds ${MAX_CONTACT_IMPORT_BYTES}`,
    });
  }
};

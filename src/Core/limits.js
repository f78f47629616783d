const MEBIBYTE = 1024 * 1024;

export const MAX_PHOTO_BYTES = 10 * MEBIBYTE;
export const MAX_DOCUMENT_BYTES = 500 * MEBIBYTE;
/** Applies to the envelope, which is a third longer than its plaintext. */
export const MAX_RECORD_BYTES = 8 * MEBIBYTE;
export const MAX_ATTACHMENT_COUNT = 1000;
export const MAX_FOLDER_DEPTH = 20;
export const MAX_CONTACT_IMPORT_BYTES = 20 * MEBIBYTE;
export const MAX_CONTACT_IMPORT_ROWS = 50000;
export const MIN_PASSWORD_LENGTH = 10;
export const MAX_PASSWORD_BYTES = 72;

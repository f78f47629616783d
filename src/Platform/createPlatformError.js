/**
 * @param {'storage_full' | 'permission_denied' | 'file_missing' | 'no_viewer' | 'image_unreadable' | 'unavailable'} code
 * @param {string} message
 * @param {unknown} [cause]
 */
export const createPlatformError = (code, message, cause) =>
  Object.assign(new Error(message, { cause }), { code });

const STORAGE_AREAS = ['data', 'cache'];
const INVALID_SEGMENTS = ['', '.', '..'];

/**
 * Splits a relative path of the platform's file system into its storage area and the
 * segments below it. Throws if the path could leave that area.
 *
 * @param {string} path
 * @returns {{ area: 'data' | 'cache', segments: string[] }}
 */
export const parseStoragePath = path => {
  const [area, ...segments] = path.split('/');
  if (
    !STORAGE_AREAS.includes(area) ||
    segments.some(segment => INVALID_SEGMENTS.includes(segment))
  ) {
    throw new Error(
      'path must start with data/ or cache/ and have no empty, "." or ".." segment',
    );
  }
  return { area, segments };
};

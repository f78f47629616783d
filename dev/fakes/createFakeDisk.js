import { createPlatformError } from '../../src/Platform/createPlatformError';

/**
 * Creates the state of a fake phone that outlives an app restart. `onChange` runs
 * after each write, so that the phone preview can persist the state.
 */
export const createFakeDisk = ({
  secureItems = new Map(),
  preferenceItems = new Map(),
  files = new Map(),
  databaseImages = new Map(),
  onChange = async () => {},
} = {}) => ({
  secureItems,
  preferenceItems,
  /** Maps a path to the chunks (Uint8Array) of its file. */
  files,
  /** Maps a name to the SQLite file image that its first opening loads. */
  databaseImages,
  /** Maps a name to its loaded sql.js database. */
  databases: new Map(),
  isFull: false,
  onChange,
});

export const requireFreeSpace = disk => {
  if (disk.isFull) {
    throw createPlatformError('storage_full', 'the fake disk is full');
  }
};

import { Storage, open } from '@op-engineering/op-sqlite';
import { createPlatformError } from '../createPlatformError';
import { createDirectory, resolvePath } from './directories';
import { files } from './files';

const DATABASE_DIRECTORY = 'data/databases';
const DATABASE_FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];
const SQLITE_FULL = 13;

const throwDriverError = error => {
  throw error.code === SQLITE_FULL
    ? createPlatformError('storage_full', 'SQLite reported SQLITE_FULL', error)
    : error;
};

/** op-sqlite defers a batch to a later tick, where a following statement would overtake it. */
const createSerialQueue = () => {
  let lastOperation = Promise.resolve();
  return runOperation => {
    const operation = lastOperation.then(runOperation).catch(throwDriverError);
    lastOperation = operation.catch(() => {});
    return operation;
  };
};

/** @type {import('../types').SqliteDriver} */
export const sqlite = {
  openDatabase: async name => {
    const location = resolvePath(DATABASE_DIRECTORY);
    await createDirectory(location);
    const database = open({ name, location });
    const enqueue = createSerialQueue();
    await database.execute('PRAGMA journal_mode = WAL');
    // A commit must survive a flat battery, not only a killed process.
    await database.execute('PRAGMA synchronous = FULL');
    return {
      execute: (sql, params) => enqueue(() => database.execute(sql, params)),
      executeBatch: statements =>
        enqueue(async () => {
          // op-sqlite rejects an empty batch.
          if (statements.length > 0) {
            await database.executeBatch(
              statements.map(([sql, params]) =>
                params?.length ? [sql, params] : [sql],
              ),
            );
          }
        }),
      close: () => enqueue(() => database.close()),
    };
  },
  deleteDatabase: async name => {
    for (const suffix of DATABASE_FILE_SUFFIXES) {
      await files.remove(`${DATABASE_DIRECTORY}/${name}${suffix}`);
    }
  },
};

/** @returns {import('../types').KeyValueStorage} */
export const createPreferences = () => {
  const storage = new Storage({
    name: 'preferences.sqlite',
    location: resolvePath(DATABASE_DIRECTORY),
  });
  return {
    getItem: async key => (await storage.getItem(key)) ?? null,
    setItem: (key, value) =>
      storage.setItem(key, value).catch(throwDriverError),
    removeItem: key => storage.removeItem(key),
  };
};

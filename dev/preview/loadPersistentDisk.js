import { openDB } from 'idb';
import { createFakeDisk } from '../fakes/createFakeDisk';
import { exportDatabaseImages } from '../fakes/createFakeSqliteDriver';

const STORE_NAMES = [
  'secureItems',
  'preferenceItems',
  'files',
  'databaseImages',
];

const readStore = async (database, storeName) => {
  const keys = await database.getAllKeys(storeName);
  const values = await database.getAll(storeName);
  return new Map(keys.map((key, index) => [key, values[index]]));
};

const writeDifference = (store, storedEntries, currentEntries) => {
  for (const [key, value] of currentEntries) {
    if (storedEntries.get(key) !== value) {
      store.put(value, key);
    }
  }
  for (const key of storedEntries.keys()) {
    if (!currentEntries.has(key)) {
      store.delete(key);
    }
  }
};

/** Creates a fake disk that IndexedDB backs, so that a page reload acts as an app restart. */
export const loadPersistentDisk = async () => {
  const database = await openDB('sealsheet-phone-preview', 1, {
    upgrade: newDatabase =>
      STORE_NAMES.forEach(name => newDatabase.createObjectStore(name)),
  });
  const storedState = {};
  for (const name of STORE_NAMES) {
    storedState[name] = await readStore(database, name);
  }

  const persistDisk = () => {
    const currentState = {
      ...disk,
      databaseImages: exportDatabaseImages(disk),
    };
    const transaction = database.transaction(STORE_NAMES, 'readwrite');
    for (const name of STORE_NAMES) {
      writeDifference(
        transaction.objectStore(name),
        storedState[name],
        currentState[name],
      );
      storedState[name] = new Map(currentState[name]);
    }
    return transaction.done;
  };

  const disk = createFakeDisk({
    ...structuredClone(storedState),
    onChange: persistDisk,
  });
  return disk;
};

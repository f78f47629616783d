import { AppError } from '../Core/errors';
import migrations from './migrations';

const getDatabaseName = accountId => `${accountId}.db`;

const migrateDatabase = async database => {
  const { rows } = await database.execute('PRAGMA user_version');
  const appliedCount = rows[0].user_version;
  if (appliedCount > migrations.length) {
    throw new AppError('update_required', {
      message: `user_version ${appliedCount} is newer than migration ${migrations.length}`,
    });
  }
  for (let index = appliedCount; index < migrations.length; index += 1) {
    const statements = [
      ...migrations[index],
      `PRAGMA user_version = ${index + 1}`,
    ];
    await database.executeBatch(statements.map(sql => [sql, []]));
  }
};

/** Opens and migrates the database of one account (one user on one server). */
export const openAccountDatabase = async (sqlite, accountId) => {
  const database = await sqlite.openDatabase(getDatabaseName(accountId));
  try {
    await migrateDatabase(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
};

/** Returns the relative path of the directory with one account's files. */
export const getUserDirectory = accountId => `data/users/${accountId}`;

/** Deletes one account's database, which must be closed, its files and the cache. */
export const deleteAccountData = async ({ files, sqlite }, accountId) => {
  await sqlite.deleteDatabase(getDatabaseName(accountId));
  await files.remove(getUserDirectory(accountId));
  await files.clearCache();
};

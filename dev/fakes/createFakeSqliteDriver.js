import { requireFreeSpace } from './createFakeDisk';

const GROWING_STATEMENT_PATTERN = /^\s*(INSERT|UPDATE|REPLACE)/i;

const readRows = statement => {
  const rows = [];
  while (statement.step()) {
    rows.push(statement.getAsObject());
  }
  return rows;
};

const runBatch = (database, statements) => {
  const preparedStatements = new Map();
  database.run('BEGIN');
  try {
    for (const [sql, params = []] of statements) {
      if (!preparedStatements.has(sql)) {
        preparedStatements.set(sql, database.prepare(sql));
      }
      preparedStatements.get(sql).run(params);
    }
    database.run('COMMIT');
  } catch (error) {
    database.run('ROLLBACK');
    throw error;
  } finally {
    preparedStatements.forEach(statement => statement.free());
  }
};

const createConnection = (database, disk) => {
  let isClosed = false;

  const requireRunnable = sql => {
    if (isClosed) {
      throw new Error('the database connection is closed');
    }
    if (GROWING_STATEMENT_PATTERN.test(sql)) {
      requireFreeSpace(disk);
    }
  };

  return {
    execute: async (sql, params = []) => {
      requireRunnable(sql);
      const statement = database.prepare(sql, params);
      let result;
      try {
        result = {
          rows: readRows(statement),
          rowsAffected: database.getRowsModified(),
        };
      } finally {
        statement.free();
      }
      if (!/^\s*SELECT/i.test(sql)) {
        await disk.onChange();
      }
      return result;
    },
    executeBatch: async statements => {
      statements.forEach(([sql]) => requireRunnable(sql));
      runBatch(database, statements);
      await disk.onChange();
    },
    close: async () => {
      isClosed = true;
    },
  };
};

/**
 * Creates a driver that runs real SQLite (sql.js) in memory.
 *
 * @param {() => Promise<object>} loadSqlJs Resolves to the initialised sql.js module.
 * @returns {import('../../src/Platform/types').SqliteDriver}
 */
export const createFakeSqliteDriver = (disk, loadSqlJs) => ({
  openDatabase: async name => {
    const { Database } = await loadSqlJs();
    if (!disk.databases.has(name)) {
      disk.databases.set(name, new Database(disk.databaseImages.get(name)));
    }
    return createConnection(disk.databases.get(name), disk);
  },
  deleteDatabase: async name => {
    disk.databases.delete(name);
    disk.databaseImages.delete(name);
    await disk.onChange();
  },
});

/** Returns the current SQLite file image of each database on `disk`, by name. */
export const exportDatabaseImages = disk =>
  new Map([
    ...disk.databaseImages,
    ...[...disk.databases].map(([name, database]) => [name, database.export()]),
  ]);

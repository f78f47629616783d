import { splitIntoChunks } from '../Core/splitIntoChunks';

// 900 parameters a statement, below the 999 that every SQLite build accepts.
const ROWS_PER_STATEMENT = 300;

const buildUpsertStatements = (type, records) =>
  splitIntoChunks(records, ROWS_PER_STATEMENT).map(chunk => [
    `INSERT OR REPLACE INTO records (type, id, json)
     VALUES ${chunk.map(() => '(?, ?, ?)').join(', ')}`,
    chunk.flatMap(record => [type, record.id, JSON.stringify(record)]),
  ]);

const buildDeleteStatement = (type, ids) => [
  'DELETE FROM records WHERE type = ? AND id IN (SELECT value FROM json_each(?))',
  [type, JSON.stringify(ids)],
];

/**
 * Applies record changes and the sync state in one transaction.
 *
 * @param {object} database
 * @param {object} changes
 * @param {boolean} [changes.isReset] Deletes every record first.
 * @param {Object<string, object[]>} [changes.records] API records by type.
 * @param {Object<string, string[]>} [changes.removedIds] Ids by type.
 * @param {object} [changes.syncState] Replaces the stored sync state.
 */
export const saveRecordChanges = (
  database,
  { isReset, records = {}, removedIds = {}, syncState },
) => {
  const statements = [
    ...(isReset ? [['DELETE FROM records', []]] : []),
    ...Object.entries(removedIds).map(([type, ids]) =>
      buildDeleteStatement(type, ids),
    ),
    ...Object.entries(records).flatMap(([type, typeRecords]) =>
      buildUpsertStatements(type, typeRecords),
    ),
  ];
  if (syncState) {
    statements.push([
      'INSERT OR REPLACE INTO sync_state (id, json) VALUES (1, ?)',
      [JSON.stringify(syncState)],
    ]);
  }
  return database.executeBatch(statements);
};

/** Resolves to the stored API records of one type. */
export const readRecords = async (database, type) => {
  const { rows } = await database.execute(
    'SELECT json FROM records WHERE type = ?',
    [type],
  );
  return rows.map(row => JSON.parse(row.json));
};

/** Resolves to one stored API record, or null. */
export const readRecord = async (database, type, id) => {
  const { rows } = await database.execute(
    'SELECT json FROM records WHERE type = ? AND id = ?',
    [type, id],
  );
  return rows.length > 0 ? JSON.parse(rows[0].json) : null;
};

/** Resolves to the stored sync state, or null before the first sync. */
export const readSyncState = async database => {
  const { rows } = await database.execute('SELECT json FROM sync_state');
  return rows.length > 0 ? JSON.parse(rows[0].json) : null;
};

/** Deletes everything that a sync can deliver again. */
export const clearRecords = database =>
  database.executeBatch([
    ['DELETE FROM records', []],
    ['DELETE FROM sync_state', []],
  ]);

import { open } from '@op-engineering/op-sqlite';
import { sqlite } from './sqlite';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));
jest.mock('./directories', () => ({
  createDirectory: async () => {},
  resolvePath: path => `/${path}`,
}));
jest.mock('./files', () => ({}));

/** Like op-sqlite, the fake starts a batch on a later tick and rejects an empty one. */
const openFakeDatabase = async () => {
  const statements = [];
  const nativeDatabase = {
    execute: jest.fn(async sql => statements.push(sql)),
    executeBatch: async batch => {
      await new Promise(resolve => setImmediate(resolve));
      if (batch.length === 0) {
        throw new Error('No SQL commands provided');
      }
      statements.push(...batch.map(([sql]) => sql));
    },
    close: () => statements.push('close'),
  };
  open.mockReturnValue(nativeDatabase);
  const database = await sqlite.openDatabase('account.db');
  statements.length = 0;
  return { database, nativeDatabase, statements };
};

test('operations run in the order of their calls', async () => {
  const { database, statements } = await openFakeDatabase();

  await Promise.all([
    database.executeBatch([['INSERT', []]]),
    database.execute('SELECT'),
    database.close(),
  ]);

  expect(statements).toEqual(['INSERT', 'SELECT', 'close']);
});

test('SQLITE_FULL fails with storage_full, and later operations still run', async () => {
  const { database, nativeDatabase, statements } = await openFakeDatabase();
  nativeDatabase.execute.mockRejectedValueOnce({ code: 13 });

  await expect(database.execute('INSERT')).rejects.toMatchObject({
    code: 'storage_full',
  });
  await database.execute('SELECT');

  expect(statements).toEqual(['SELECT']);
});

test('an empty batch succeeds', async () => {
  const { database } = await openFakeDatabase();

  await expect(database.executeBatch([])).resolves.toBeUndefined();
});

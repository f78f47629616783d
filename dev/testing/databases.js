import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

/** Returns DATABASE_URL, or a database on localhost for the operating-system user. */
export const getDevelopmentDatabaseUrl = () =>
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(
    userInfo().username,
  )}@localhost:5432/sealsheet_dev`;

const getDatabaseName = databaseUrl =>
  decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

const replaceDatabaseName = (databaseUrl, name) =>
  Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;

/** Runs one statement on its own connection and returns the rows. */
export const queryDatabase = async (databaseUrl, sql, params) => {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect().catch(error => {
    const { host, username } = new URL(databaseUrl);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} as ${username}: ${
        error.message || error.code
      }. ` +
        'Start PostgreSQL, or set DATABASE_URL to a server on which you may create databases.',
    );
  });
  try {
    return (await client.query(sql, params)).rows;
  } finally {
    await client.end();
  }
};

const queryMaintenanceDatabase = (databaseUrl, sql, params) =>
  queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), sql, params);

export const createDatabaseIfMissing = async databaseUrl => {
  const name = getDatabaseName(databaseUrl);
  const rows = await queryMaintenanceDatabase(
    databaseUrl,
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rows.length === 0) {
    await queryMaintenanceDatabase(
      databaseUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(name)}`,
    );
  }
};

/** Creates an empty database with a random name. */
export const createTestDatabase = async () => {
  const name = `sealsheet_test_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return {
    url,
    drop: () =>
      queryMaintenanceDatabase(
        url,
        `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
      ),
  };
};

/** Returns every row of every table as text, for searches for plaintext. */
export const dumpDatabaseText = async databaseUrl => {
  const tables = await queryDatabase(
    databaseUrl,
    "SELECT format('%I.%I', schemaname, relname) AS name FROM pg_stat_user_tables",
  );
  const selects = tables.map(
    ({ name }) => `SELECT stored_row::text AS text FROM ${name} AS stored_row`,
  );
  // The escape format prints text inside a bytea column as text.
  const url = new URL(databaseUrl);
  url.searchParams.set('options', '-c bytea_output=escape');
  const rows = await queryDatabase(url.href, selects.join(' UNION ALL '));
  return rows.map(row => row.text).join('\n');
};

import { execFile } from 'node:child_process';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { createFakeDisk } from '../fakes/createFakeDisk';
import { readChunks } from '../fakes/createFakeFileSystem';
import { exportDatabaseImages } from '../fakes/createFakeSqliteDriver';

/** Has one directory for each release. */
export const RELEASES_DIRECTORY = 'dev/fixtures/releases';

// Their rows are transient, and River's name the host that ran the server.
const TRANSIENT_TABLE_PATTERNS = [
  'rate_limit_counters',
  'river_client*',
  'river_job',
  'river_leader',
  'river_queue',
];
// Comments, psql meta-commands, and settings that differ between PostgreSQL versions.
const UNPORTABLE_LINE_PATTERN = /^(--|\\|SET \w+_timeout |$)/;

/** Resolves to a dump that any role can load as one multi-statement query. */
export const dumpDatabaseSql = async databaseUrl => {
  const { stdout } = await promisify(execFile)('pg_dump', [
    '--inserts',
    '--no-owner',
    '--no-privileges',
    ...TRANSIENT_TABLE_PATTERNS.map(name => `--exclude-table-data=${name}`),
    databaseUrl,
  ]);
  const lines = stdout
    .split('\n')
    .filter(line => !UNPORTABLE_LINE_PATTERN.test(line));
  return `${lines.join('\n')}\n`;
};

export const readJson = async filePath =>
  JSON.parse(await readFile(filePath, 'utf8'));

export const writeJson = (filePath, value) =>
  writeFile(filePath, `${JSON.stringify(value, null, 2)}\n`);

/** Resolves to `[relative path, bytes]` for each file below `directory`. */
const readFileTree = async directory => {
  const entries = await readdir(directory, {
    recursive: true,
    withFileTypes: true,
  });
  return Promise.all(
    entries
      .filter(entry => entry.isFile())
      .map(entry => path.join(entry.parentPath, entry.name))
      .map(async filePath => [
        path.relative(directory, filePath),
        new Uint8Array(await readFile(filePath)),
      ]),
  );
};

const writeFileTree = async (directory, files) => {
  for (const [relativePath, bytes] of files) {
    const filePath = path.join(directory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, bytes);
  }
};

/** Writes a fake phone's databases, files, keychain and preferences to `directory`. */
export const writePhoneDisk = async (directory, disk) => {
  await writeFileTree(
    path.join(directory, 'databases'),
    exportDatabaseImages(disk),
  );
  await writeFileTree(
    path.join(directory, 'files'),
    [...disk.files].map(([filePath, chunks]) => [filePath, readChunks(chunks)]),
  );
  await writeJson(path.join(directory, 'items.json'), {
    keychain: Object.fromEntries(disk.secureItems),
    preferences: Object.fromEntries(disk.preferenceItems),
  });
};

/** Resolves to a fake disk with what `writePhoneDisk` wrote. */
export const readPhoneDisk = async directory => {
  const items = await readJson(path.join(directory, 'items.json'));
  const files = await readFileTree(path.join(directory, 'files'));
  return createFakeDisk({
    secureItems: new Map(Object.entries(items.keychain)),
    preferenceItems: new Map(Object.entries(items.preferences)),
    files: new Map(files.map(([filePath, bytes]) => [filePath, [bytes]])),
    databaseImages: new Map(
      await readFileTree(path.join(directory, 'databases')),
    ),
  });
};

import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTestDatabase } from './databases';
import { buildGoCommand, startListeningProcess } from './goCommands';

/** Server settings that `npm run dev` and the tests share. */
export const LOCAL_SERVER_ENVIRONMENT = {
  SMTP_HOST: '127.0.0.1',
  SMTP_TLS: 'none',
  MAIL_FROM: 'sealsheet@example.com',
  OPERATOR_CONTACT: 'support@example.com',
  RATE_LIMIT_MULTIPLIER: '100000',
};

export const findFreePort = async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
};

const parseListeningUrl = line =>
  line.includes('"msg":"listening"') && `http://${JSON.parse(line).address}`;

/** Runs `sealsheet serve` with the settings in `env`. */
export const startServerProcess = async (env, { onLogLine } = {}) =>
  startListeningProcess({
    binaryPath: await buildGoCommand('sealsheet'),
    args: ['serve'],
    env,
    parseUrl: parseListeningUrl,
    onLogLine,
  });

/**
 * Starts the real server on a new database and blob directory; `stop` deletes both.
 * For a replica or a restart, pass the returned `env` to `startServerProcess`.
 *
 * @param {{ env?: object, onLogLine?: (line: string) => void }} [options] `env` overrides settings.
 */
export const startServer = async ({ env: overrides, onLogLine } = {}) => {
  const database = await createTestDatabase();
  const blobDirectory = await mkdtemp(path.join(tmpdir(), 'sealsheet-blobs-'));
  const deleteData = async () => {
    await database.drop();
    await rm(blobDirectory, { recursive: true, force: true });
  };
  const address = `127.0.0.1:${await findFreePort()}`;
  const env = {
    ...LOCAL_SERVER_ENVIRONMENT,
    DATABASE_URL: database.url,
    BLOB_DIRECTORY: blobDirectory,
    LISTEN_ADDRESS: address,
    PUBLIC_URL: `http://${address}`,
    SESSION_SECRET: randomBytes(32).toString('hex'),
    SMTP_PORT: String(await findFreePort()),
    BCRYPT_COST: '4',
    ...overrides,
  };
  const server = await startServerProcess(env, { onLogLine }).catch(
    async error => {
      await deleteData();
      throw error;
    },
  );
  return {
    ...server,
    env,
    databaseUrl: database.url,
    blobDirectory,
    stopProcess: server.stop,
    stop: async () => {
      await server.stop();
      await deleteData();
    },
  };
};

/** Starts the in-memory fake server, which can delay, go offline or refuse. */
export const startFakeServer = async () =>
  startListeningProcess({
    binaryPath: await buildGoCommand('fakeserver'),
    parseUrl: line => line.match(/^http:\/\/\S+/)?.[0],
  });

// Starts the API server and an SMTP receiver, and seeds the demo organisation once.
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DEMO_KEY, DEMO_PASSWORD, DEMO_USERS } from '../seed/demoAccounts';
import { seedDemoTenant } from '../seed/seedDemoTenant';
import {
  createDatabaseIfMissing,
  getDevelopmentDatabaseUrl,
  queryDatabase,
} from '../testing/databases';
import {
  LOCAL_SERVER_ENVIRONMENT,
  startServerProcess,
} from '../testing/servers';
import { startMailReceiver } from '../testing/startMailReceiver';

const LOCAL_DIRECTORY = path.resolve('.local');
const PORTAL_ORIGIN = 'http://127.0.0.1:5173';
const PREVIEW_URL = 'http://127.0.0.1:5174/phone/';

const loadSessionSecret = async () => {
  const secretPath = path.join(LOCAL_DIRECTORY, 'session-secret');
  if (!existsSync(secretPath)) {
    await mkdir(LOCAL_DIRECTORY, { recursive: true });
    await writeFile(secretPath, randomBytes(32).toString('hex'), {
      mode: 0o600,
    });
  }
  return readFile(secretPath, 'utf8');
};

const isDemoTenantSeeded = async databaseUrl => {
  const rows = await queryDatabase(
    databaseUrl,
    'SELECT 1 FROM users WHERE email = $1',
    [DEMO_USERS.admin.email],
  );
  return rows.length > 0;
};

const printMail = ({ recipient, subject, links }) =>
  console.log(`Mail to ${recipient}: ${subject}`, ...links);

const printSummary = serverUrl =>
  console.log(`
Sealsheet is running.

  Portal         ${PORTAL_ORIGIN}/portal/
  Phone preview  ${PREVIEW_URL}
  API            ${serverUrl}

  Admin          ${DEMO_USERS.admin.email}
  Field worker   ${DEMO_USERS.worker.email}
  Office         ${DEMO_USERS.processor.email}
  Password       ${DEMO_PASSWORD}
  Key            ${DEMO_KEY}
`);

const databaseUrl = getDevelopmentDatabaseUrl();
await createDatabaseIfMissing(databaseUrl);
const mailReceiver = await startMailReceiver({ onMail: printMail });

console.log('Building the server.');
const server = await startServerProcess(
  {
    ...LOCAL_SERVER_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    BLOB_DIRECTORY: path.join(LOCAL_DIRECTORY, 'blobs'),
    LISTEN_ADDRESS: '127.0.0.1:8080',
    PUBLIC_URL: PORTAL_ORIGIN,
    SESSION_SECRET: await loadSessionSecret(),
    SMTP_PORT: String(mailReceiver.port),
    LOG_LEVEL: 'info',
  },
  { onLogLine: console.log },
);

if (!(await isDemoTenantSeeded(databaseUrl))) {
  console.log('Seeding the demo organisation.');
  await seedDemoTenant(server.url);
}
printSummary(server.url);

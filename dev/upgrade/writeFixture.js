// Writes the stored data of the version in package.json, for upgrade.test.js.
import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { queryDatabase } from '../testing/databases';
import { createFieldTeam } from '../testing/phoneFixture';
import { startServer } from '../testing/servers';
import { startTestPhone } from '../testing/testPhone';
import { createFixtureData } from './createFixtureData';
import {
  dumpDatabaseSql,
  readJson,
  RELEASES_DIRECTORY,
  writeJson,
  writePhoneDisk,
} from './fixtureFiles';

// The phone's store is named after its server's address, so that has no random port.
const SERVER_URL = 'https://sealsheet.invalid';
// 200 years: the phone's token must not expire.
const TOKEN_LIFETIME = `${200 * 365 * 24}h`;

const pickCredentials = ({ email, password, key }) => ({
  email,
  password,
  key,
});

const writeFixture = async (directory, server) => {
  const team = await createFieldTeam(server.url);
  await queryDatabase(
    server.databaseUrl,
    "UPDATE tenants SET status = 'active'",
  );
  const phone = await startTestPhone({
    serverUrl: SERVER_URL,
    targetUrl: server.url,
  });
  await phone.signIn(team.member);
  const expected = await createFixtureData(team, phone);
  await Promise.all([phone.stop(), team.tenant.stop()]);
  await server.stopProcess();

  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });
  await writeFile(
    path.join(directory, 'database.sql'),
    await dumpDatabaseSql(server.databaseUrl),
  );
  await cp(server.blobDirectory, path.join(directory, 'blobs'), {
    recursive: true,
  });
  await writePhoneDisk(path.join(directory, 'phone'), phone.disk);
  await writeJson(path.join(directory, 'manifest.json'), {
    phoneTimeMs: phone.clock.now(),
    sessionSecret: server.env.SESSION_SECRET,
    admin: pickCredentials(team.tenant.admin),
    member: pickCredentials(team.member),
    expected,
  });
};

const { version } = await readJson('package.json');
const directory = path.join(RELEASES_DIRECTORY, version);
const server = await startServer({ env: { TOKEN_LIFETIME } });
try {
  await writeFixture(directory, server);
  process.stdout.write(`Wrote ${directory}\n`);
} finally {
  await server.stop();
}

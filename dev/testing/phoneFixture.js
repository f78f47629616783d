import { startServer } from './servers';
import { createTestTenant } from './testAccounts';
import { startTestPhone, TEST_SCHEMA } from './testPhone';

/** Creates a tenant with a form of TEST_SCHEMA, and a member who may use it. */
export const createFieldTeam = async serverUrl => {
  const tenant = await createTestTenant({ serverUrl });
  const group = await tenant.createGroup();
  const form = await tenant.publishForm({
    name: 'Service report',
    schema: TEST_SCHEMA,
    groupId: group.id,
  });
  const member = await tenant.createMember({ groupIds: [group.id] });
  return { tenant, group, form, member };
};

/**
 * Runs one real server for a Jest file, and returns `setUp(phoneOptions)`. That
 * resolves to a field team with the member's synced `phone`, `startPhone` for
 * further phones, and `server`.
 */
export const registerPhoneFixture = serverOptions => {
  let server;
  const apps = [];

  beforeAll(async () => {
    server = await startServer(serverOptions);
  }, 300000);
  afterEach(() => Promise.all(apps.splice(0).map(app => app.stop())));
  afterAll(() => server.stop());

  const startPhone = async (account, options) => {
    const phone = await startTestPhone({ serverUrl: server.url, ...options });
    apps.push(phone);
    if (account) {
      await phone.signIn(account);
    }
    return phone;
  };

  return async phoneOptions => {
    const team = await createFieldTeam(server.url);
    apps.push(team.tenant);
    const phone = await startPhone(team.member, phoneOptions);
    return { ...team, phone, server, startPhone };
  };
};

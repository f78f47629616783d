/** @jest-environment node */
import { randomUUID } from 'node:crypto';
import { createSharedContacts } from '../../../dev/testing/libraryFixture';
import { registerPhoneFixture } from '../../../dev/testing/phoneFixture';
import { parseContactFile } from '../../Core/contacts';
import { createContactPayload } from '../../Core/contacts/contact';
import { createI18n } from '../../Locales';
import { selectContacts } from '../../Redux/selectors';
import { syncAfterNotification, syncNow } from '../sync';
import { createContacts, deleteContacts, moveContacts } from './contacts';
import { exportContacts } from './exportContacts';

const setUpPhone = registerPhoneFixture();

const createNewContacts = (length, values) =>
  Array.from({ length }, (_, index) => ({
    id: randomUUID(),
    payload: createContactPayload({ lastName: `Person ${index}`, ...values }),
  }));

const setUp = async contacts => {
  const { tenant, group, phone } = await setUpPhone();
  const { id } = await createSharedContacts(tenant, {
    name: 'Customers',
    groupId: group.id,
    contacts,
  });
  const countSyncedContacts = async () => {
    await phone.dispatch(syncNow());
    return phone.select(selectContacts).length;
  };
  return { tenant, app: tenant.app, contactGroupId: id, countSyncedContacts };
};

test('repeating a stopped import stores each contact once', async () => {
  const { app, contactGroupId, countSyncedContacts } = await setUp();
  const request = {
    contactGroupId,
    contacts: createNewContacts(1200),
    envelopesById: new Map(),
  };
  const controller = new AbortController();
  const stoppedImport = app.dispatch(
    createContacts({
      ...request,
      signal: controller.signal,
      onProgress: () => controller.abort(),
    }),
  );
  await expect(stoppedImport).rejects.toMatchObject({ code: 'cancelled' });
  expect(await countSyncedContacts()).toBe(1000);
  await app.dispatch(createContacts(request));
  expect(await countSyncedContacts()).toBe(1200);
});

test('notifications during an import cause one sync, after it', async () => {
  const { app, contactGroupId } = await setUp();
  app.services.notifications.disconnect();
  await app.dispatch(syncNow());
  const getChanges = jest.spyOn(app.services.api.sync, 'getChanges');
  const syncCounts = [];
  await app.dispatch(
    createContacts({
      contactGroupId,
      contacts: createNewContacts(1001),
      onProgress: () => {
        app.dispatch(syncAfterNotification());
        syncCounts.push(getChanges.mock.calls.length);
      },
    }),
  );
  expect(syncCounts).toEqual([0, 0]);
  expect(getChanges).toHaveBeenCalledTimes(1);
});

test('contacts with the longest notes stay within the request size limit', async () => {
  const { app, contactGroupId, countSyncedContacts } = await setUp();
  const contacts = createNewContacts(300, { notes: '語'.repeat(10000) });
  await app.dispatch(createContacts({ contactGroupId, contacts }));
  expect(await countSyncedContacts()).toBe(300);
});

test('moving and deleting work beyond one request', async () => {
  const { tenant, app, contactGroupId, countSyncedContacts } = await setUp();
  const privateGroup = await createSharedContacts(tenant, { name: 'Private' });
  const contacts = createNewContacts(1002);
  const ids = contacts.map(({ id }) => id);
  await app.dispatch(createContacts({ contactGroupId, contacts }));
  await app.dispatch(moveContacts(ids.slice(1), privateGroup.id));
  expect(await countSyncedContacts()).toBe(1);
  await app.dispatch(deleteContacts(ids));
  expect(await countSyncedContacts()).toBe(0);
});

test.each(['en', 'de'])(
  'an export in %s imports back unchanged',
  async language => {
    const expected = createContactPayload({
      firstName: 'Sören',
      lastName: 'Müller',
      company: '=Falk; "Reiner"',
      kind: 'supplier',
      phone: '+49 30 1234',
      mobile: '01715550123',
      email: 'soeren@example.com',
      address: 'Kai 1\n24103 Kiel',
      notes: '- ring twice',
    });
    const { app } = await setUp([expected]);
    const t = createI18n(language).getFixedT(language, 'contacts');
    const contacts = selectContacts(app.getState());
    await app.dispatch(
      exportContacts({ contacts, title: 'Customers', language, t }),
    );
    const [{ name, bytes }] = app.platform.controls.sharedFiles;
    expect(await parseContactFile(name, bytes)).toEqual({
      contacts: [expected],
      warnings: [],
    });
  },
);

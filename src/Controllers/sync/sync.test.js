/** @jest-environment node */
import { randomUUID } from 'node:crypto';
import { registerPhoneFixture } from '../../../dev/testing/phoneFixture';
import {
  createRequestGate,
  createResponse,
  TEST_SCHEMA,
} from '../../../dev/testing/testPhone';
import { waitUntil } from '../../../dev/testing/waitUntil';
import {
  selectContacts,
  selectFillableForms,
  selectForms,
  selectNotificationCount,
  selectRecordsById,
  selectSyncState,
} from '../../Redux/selectors';
import { createContactGroup } from '../contacts/contactGroups';
import { createContacts } from '../contacts/contacts';
import { closeDraft, openDraft } from '../drafts';
import { signOut } from '../session';
import { syncNow } from '.';

const SYNC_INTERVAL_MS = 15 * 60 * 1000;
// More than one page holds.
const MANY_CONTACTS = 5500;

const setUp = registerPhoneFixture();

const countSyncs = phone =>
  phone.requests.filter(request => request === 'GET /sync').length;

const waitForIdleSync = phone =>
  waitUntil(() => !phone.select(selectSyncState).isSyncing);

const publishSecondForm = ({ tenant, group }) =>
  tenant.publishForm({
    name: 'Delivery note',
    schema: TEST_SCHEMA,
    groupId: group.id,
  });

const shareContacts = async ({ tenant, group }, contactCount) => {
  const { id: contactGroupId } = await tenant.app.dispatch(
    createContactGroup('Customers'),
  );
  const contacts = Array.from({ length: contactCount }, (_, index) => ({
    id: randomUUID(),
    payload: { lastName: `Name ${index}` },
  }));
  await tenant.app.dispatch(createContacts({ contactGroupId, contacts }));
  await tenant.setPermission(group.id, 'contactGroup', contactGroupId, 'read');
  return contactGroupId;
};

describe('triggers', () => {
  test('it runs every 15 minutes in the foreground only', async () => {
    const { phone } = await setUp();
    const initialCount = countSyncs(phone);
    await phone.clock.advance(SYNC_INTERVAL_MS - 1);
    expect(countSyncs(phone)).toBe(initialCount);
    await phone.clock.advance(1);
    await waitForIdleSync(phone);
    expect(countSyncs(phone)).toBe(initialCount + 1);

    phone.controls.setActive(false);
    await phone.clock.advance(4 * SYNC_INTERVAL_MS);
    expect(countSyncs(phone)).toBe(initialCount + 1);
  });

  test.each([
    ['start', phone => phone.restart()],
    [
      'return to the foreground',
      phone => [false, true].forEach(phone.controls.setActive),
    ],
    ['reconnect', phone => [false, true].forEach(phone.setOnline)],
  ])('it runs on %s', async (_, trigger) => {
    const context = await setUp();
    const { phone } = context;
    await publishSecondForm(context);
    await trigger(phone);
    await waitUntil(() => phone.select(selectFillableForms).length === 2);
    expect(phone.select(selectFillableForms)[0].name).toBe('Delivery note');
  });

  test('a published form reaches an open phone without a pull', async () => {
    const context = await setUp({ isLive: true });
    const { phone } = context;
    await waitUntil(() => phone.select(selectNotificationCount) > 0);
    await publishSecondForm(context);
    await waitUntil(() => phone.select(selectFillableForms).length === 2);
    expect(phone.select(selectFillableForms)[0].name).toBe('Delivery note');
  });

  test('ten calls during a sync share one further sync', async () => {
    const { phone } = await setUp();
    const initialCount = countSyncs(phone);
    await Promise.all(
      Array.from({ length: 11 }, () => phone.dispatch(syncNow())),
    );
    expect(countSyncs(phone)).toBe(initialCount + 2);
  });
});

describe('records', () => {
  test('a revocation removes the form but not the version of a draft', async () => {
    const { phone, form, tenant, group } = await setUp();
    const id = await phone.fillDraft(form.id);
    await phone.dispatch(closeDraft(id));
    await tenant.setPermission(group.id, 'form', form.id, null);
    await phone.dispatch(syncNow());
    phone.setOnline(false);
    await phone.restart();

    expect(phone.select(selectForms)).toEqual([]);
    expect(phone.select(selectRecordsById, 'formVersion')).toEqual({});
    expect((await phone.dispatch(openDraft(id))).schema).toEqual(TEST_SCHEMA);
  });

  test('a record that fails to decrypt is marked, and the others arrive', async () => {
    const context = await setUp();
    const { phone, tenant } = context;
    const contactGroupId = await shareContacts(context, 2);
    const payload = await tenant.app.services.cipher.encryptRecord(
      'contact:other',
      {},
    );
    const id = randomUUID();
    await tenant.api.contacts.createContacts({
      contactGroupId,
      contacts: [{ id, payload }],
    });

    expect(await phone.dispatch(syncNow())).toBe(true);

    const contacts = phone.select(selectContacts);
    expect(contacts).toHaveLength(3);
    expect(contacts.filter(contact => contact.isUnreadable)).toMatchObject([
      { id, payload: null },
    ]);
  });

  test('a sync that breaks between pages continues after a restart', async () => {
    const context = await setUp();
    const { phone } = context;
    await shareContacts(context, MANY_CONTACTS);
    const initialCount = countSyncs(phone);
    phone.interceptRequests(({ forward }) =>
      countSyncs(phone) > initialCount + 1
        ? Promise.reject(new Error('reset'))
        : forward(),
    );
    expect(await phone.dispatch(syncNow())).toBe(false);
    const firstPageCount = phone.select(selectContacts).length;

    let receivedCount = 0;
    phone.interceptRequests(async ({ forward }) => {
      const response = await forward();
      receivedCount += JSON.parse(response.data).contacts.length;
      return response;
    });
    await phone.restart();
    await phone.dispatch(syncNow());

    expect(firstPageCount).toBeGreaterThan(0);
    expect(receivedCount).toBe(MANY_CONTACTS - firstPageCount);
    expect(phone.select(selectContacts)).toHaveLength(MANY_CONTACTS);
  });

  test('a page that cannot be stored is fetched again', async () => {
    const context = await setUp();
    const { phone } = context;
    await publishSecondForm(context);
    phone.controls.setStorageFull(true);
    await phone.dispatch(syncNow());
    expect(phone.select(selectSyncState).errorCode).toBe('storage_full');

    phone.controls.setStorageFull(false);
    await phone.dispatch(syncNow());
    expect(phone.select(selectForms)).toHaveLength(2);
  });

  test.each([
    ['HTML', '<h1>Hotel Wi-Fi</h1>'],
    ['other JSON', { isReset: true }],
  ])('a login page that answers with %s changes nothing', async (_, body) => {
    const { phone } = await setUp();
    const { position } = phone.services.sync.state;
    phone.interceptRequests(() => createResponse(200, body));

    await phone.dispatch(syncNow());

    expect(phone.select(selectSyncState).errorCode).toBe('no_connection');
    expect(phone.select(selectForms)).toHaveLength(1);
    expect(phone.services.sync.state.position).toBe(position);
  });

  test('a sync that is running at sign-out leaves nothing behind', async () => {
    const context = await setUp();
    const { phone } = context;
    await publishSecondForm(context);
    const gate = createRequestGate('GET /sync');
    phone.interceptRequests(gate.intercept);
    const result = phone.dispatch(syncNow());
    await waitUntil(() => gate.heldCount > 0);

    await phone.dispatch(signOut());
    gate.release();

    expect(await result).toBe(false);
    expect(phone.select(selectForms)).toEqual([]);
    expect(phone.disk.secureItems.size).toBe(0);
    expect(phone.controls.capturedErrors).toEqual([]);
  });
});

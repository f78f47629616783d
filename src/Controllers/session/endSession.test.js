/** @jest-environment node */
import { registerPhoneFixture } from '../../../dev/testing/phoneFixture';
import {
  readStoredPhotos,
  readStoredSubmissions,
} from '../../../dev/testing/readStoredSubmissions';
import { createPhoto, TEST_SCHEMA } from '../../../dev/testing/testPhone';
import { waitUntil } from '../../../dev/testing/waitUntil';
import {
  selectForms,
  selectOutboxItems,
  selectSessionStatus,
  selectSignOutReason,
  selectUnsentCount,
} from '../../Redux/selectors';
import { readRecords } from '../../Storage/recordStorage';
import { openDraft } from '../drafts';
import { syncNow } from '../sync';
import { signIn, signOut, unlock } from '.';

const setUp = registerPhoneFixture();

const readKeychainText = phone => [...phone.disk.secureItems.values()].join();

const waitForStatus = (phone, status) =>
  waitUntil(() => phone.select(selectSessionStatus) === status);

const revokeDevice = async ({ tenant, member }) => {
  const { devices } = await tenant.api.devices.listDevices(member.id);
  await tenant.api.devices.revokeDevice(devices[0].id);
};

const deactivateUser = ({ tenant, member }) =>
  tenant.api.users.deactivateUser(member.id);

describe.each([
  ['revoked device', revokeDevice, async () => {}],
  [
    'deactivated user',
    deactivateUser,
    ({ tenant, member }) => tenant.api.users.reactivateUser(member.id),
  ],
])('%s', (_, revokeAccess, restoreAccess) => {
  const setUpRevoked = async () => {
    const context = await setUp();
    const { phone, form } = context;
    await phone.waitForState(await phone.submitForm(form.id), 'sent');
    phone.setOnline(false);
    const queuedId = await phone.submitForm(form.id, {
      photos: [createPhoto('boiler')],
    });
    const draftId = await phone.fillDraft(form.id, {
      customer: 'Typed just now',
    });
    await revokeAccess(context);
    phone.setOnline(true);
    await waitForStatus(phone, 'signedOut');
    return { ...context, queuedId, draftId };
  };

  test('key, token and cache are deleted', async () => {
    const { phone } = await setUpRevoked();
    const [databaseName] = phone.disk.databases.keys();
    const database = await phone.platform.sqlite.openDatabase(databaseName);

    expect(phone.select(selectSignOutReason)).toBe('session_revoked');
    expect(readKeychainText(phone)).toBe('');
    expect(phone.select(selectForms)).toEqual([]);
    expect(await readRecords(database, 'form')).toEqual([]);
  });

  test('only unsent work returns after sign-in and unlock', async () => {
    const context = await setUpRevoked();
    const { phone, member, tenant, queuedId, draftId } = context;
    await restoreAccess(context);
    await phone.signIn(member);
    await phone.waitForState(queuedId, 'sent');

    const [, resent] = await readStoredSubmissions(tenant.app);
    expect(await readStoredPhotos(tenant.app, resent)).toEqual([
      createPhoto('boiler'),
    ]);
    expect((await phone.dispatch(openDraft(draftId))).values.customer).toBe(
      'Typed just now',
    );
    expect(phone.select(selectOutboxItems)).toHaveLength(2);
  });

  test('an open phone learns of it without a pull', async () => {
    const context = await setUp({ isLive: true });
    await waitUntil(() => context.phone.getState().sync.notificationCount > 0);
    await revokeAccess(context);
    await waitForStatus(context.phone, 'signedOut');
    expect(readKeychainText(context.phone)).toBe('');
  });
});

/** Delays the next call of `object[method]` until the returned `release` is called. */
const holdNextCall = (object, method) => {
  const original = object[method].bind(object);
  return new Promise(resolveCall => {
    jest
      .spyOn(object, method)
      .mockImplementationOnce(
        (...parameters) =>
          new Promise(resolve =>
            resolveCall(() => resolve(original(...parameters))),
          ),
      );
  });
};

test('a sync page that is being decrypted at a revocation is not stored', async () => {
  const context = await setUp();
  const { phone, tenant, group, member } = context;
  await tenant.publishForm({
    name: 'Second form',
    schema: TEST_SCHEMA,
    groupId: group.id,
  });
  const decryption = holdNextCall(phone.services.cipher, 'decryptRecord');
  const keyDeletion = holdNextCall(phone.platform.secureStorage, 'removeItem');
  const synced = phone.dispatch(syncNow());
  const finishDecryption = await decryption;
  await revokeDevice(context);
  await phone.services.api.sync.getChanges().catch(() => {});
  const finishKeyDeletion = await keyDeletion;

  finishDecryption();
  await synced;
  finishKeyDeletion();
  await waitForStatus(phone, 'signedOut');
  await phone.signIn(member);

  expect(phone.select(selectForms)).toHaveLength(2);
});

describe('sign-out', () => {
  test('during an unlock it leaves no key, and the app starts again', async () => {
    const { member, startPhone } = await setUp();
    const phone = await startPhone();
    await phone.dispatch(signIn(member));
    const keyWrite = holdNextCall(phone.platform.secureStorage, 'setItem');
    const unlocked = phone.dispatch(unlock(member)).catch(() => {});
    const finishKeyWrite = await keyWrite;

    await phone.dispatch(signOut());
    finishKeyWrite();
    await unlocked;
    await phone.restart();

    expect(phone.select(selectSessionStatus)).toBe('signedOut');
    expect(readKeychainText(phone)).toBe('');
  });

  test.each([
    [
      'is shown again while offline',
      tab => {
        tab.setOnline(false);
        tab.controls.setActive(false);
        tab.controls.setActive(true);
      },
    ],
    [
      'fails to sync',
      tab => waitUntil(async () => !(await tab.dispatch(syncNow()))),
    ],
  ])('it locks another portal tab once that %s', async (_, useTab) => {
    const { member, startPhone } = await setUp();
    const firstTab = await startPhone(member, { kind: 'portal' });
    const { disk } = firstTab;
    const secondTab = await startPhone(null, { kind: 'portal', disk });
    await secondTab.dispatch(syncNow());
    await firstTab.dispatch(signOut());

    await useTab(secondTab);

    await waitUntil(() => !secondTab.services.cipher, 3000);
    expect(secondTab.select(selectSessionStatus)).toBe('signedOut');
    expect(secondTab.select(selectForms)).toEqual([]);
  });

  test('counts unsent items, then wipes key and data while offline', async () => {
    const { phone, form } = await setUp();
    phone.setOnline(false);
    await phone.submitForm(form.id, { photos: [createPhoto('boiler')] });
    expect(phone.select(selectUnsentCount)).toBe(1);

    await phone.dispatch(signOut());

    const { secureItems, databases, files } = phone.disk;
    expect([secureItems.size, databases.size, files.size]).toEqual([0, 0, 0]);
    expect(phone.select(selectOutboxItems)).toEqual([]);
    expect(phone.clock.getPendingDelaysMs()).toEqual([]);
  });

  test('ends the session on the server', async () => {
    const { phone, tenant, member } = await setUp();
    await phone.dispatch(signOut());
    const listDevices = async () =>
      (await tenant.api.devices.listDevices(member.id)).devices;
    await waitUntil(async () => (await listDevices()).length === 0);
    expect(phone.select(selectSessionStatus)).toBe('signedOut');
  });

  test('while locked it keeps the unsent work', async () => {
    const context = await setUp();
    const { phone, form, member } = context;
    await revokeDevice(context);
    const id = await phone.submitForm(form.id);
    await waitForStatus(phone, 'signedOut');
    await phone.dispatch(signIn(member));

    await phone.dispatch(signOut());
    await phone.signIn(member);

    expect(await phone.waitForState(id, 'sent')).toMatchObject({ id });
  });
});

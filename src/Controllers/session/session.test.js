/** @jest-environment node */
import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { registerPhoneFixture } from '../../../dev/testing/phoneFixture';
import { readStoredSubmissions } from '../../../dev/testing/readStoredSubmissions';
import { createResponse } from '../../../dev/testing/testPhone';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { generateTenantKey } from '../../Core/crypto';
import {
  selectForms,
  selectIsSessionExpired,
  selectOutboxItems,
  selectSessionStatus,
  selectUnsentCount,
} from '../../Redux/selectors';
import { sendOutboxNow } from '../outbox';
import { syncNow } from '../sync';
import {
  changePassword,
  readTenantKey,
  renewSession,
  signIn,
  startApp,
  unlock,
} from '.';

const DAY_MS = 24 * 60 * 60 * 1000;
const NEW_PASSWORD = 'another long password';

const setUp = registerPhoneFixture();

const readKeychainText = phone => [...phone.disk.secureItems.values()].join();

const changePasswordElsewhere = async ({ member, startPhone }) => {
  const otherPhone = await startPhone(member);
  await otherPhone.dispatch(
    changePassword({
      currentPassword: member.password,
      newPassword: NEW_PASSWORD,
    }),
  );
};

describe('sign-in and unlock', () => {
  test('a wrong password is refused', async () => {
    const { member, startPhone } = await setUp();
    const phone = await startPhone();
    await expect(
      phone.dispatch(
        signIn({ email: member.email, password: 'wrong password' }),
      ),
    ).rejects.toMatchObject({ code: 'invalid_credentials' });
    expect(phone.select(selectSessionStatus)).toBe('signedOut');
  });

  test('no password is sent over HTTP unless the build allows it', async () => {
    const { member, startPhone } = await setUp();
    const phone = await startPhone();
    phone.platform.config.isHttpAllowed = false;
    await expect(phone.dispatch(signIn(member))).rejects.toMatchObject({
      code: 'https_required',
    });
    expect(phone.requests).toEqual([]);
  });

  test("another tenant's key is refused and not stored", async () => {
    const { member, startPhone } = await setUp();
    const phone = await startPhone();
    const key = generateTenantKey(phone.platform.crypto);
    await phone.dispatch(signIn(member));

    await expect(phone.dispatch(unlock({ key }))).rejects.toMatchObject({
      code: 'key_mismatch',
    });
    expect(phone.select(selectSessionStatus)).toBe('locked');
    expect(readKeychainText(phone)).not.toContain(key);
  });

  test('a stored key that fails keyCheck is deleted', async () => {
    const { phone } = await setUp();
    const key = generateTenantKey(phone.platform.crypto);
    const item = `tenantKey.${phone.services.accountId}`;
    phone.disk.secureItems.set(item, JSON.stringify({ key }));

    await phone.restart();

    expect(phone.select(selectSessionStatus)).toBe('locked');
    expect(readKeychainText(phone)).not.toContain(key);
  });

  test('a new installation does not inherit the keychain', async () => {
    const { phone } = await setUp();
    phone.disk.preferenceItems.clear();
    await phone.restart();
    expect(phone.select(selectSessionStatus)).toBe('signedOut');
    expect(readKeychainText(phone)).toBe('');
  });

  test('the app starts offline with its forms', async () => {
    const { phone } = await setUp();
    phone.setOnline(false);
    await phone.restart();
    expect(phone.select(selectSessionStatus)).toBe('ready');
    expect(phone.select(selectForms)).toMatchObject([
      { name: 'Service report' },
    ]);
  });

  test('a start that fails deletes nothing and can be retried', async () => {
    const { phone } = await setUp();
    jest
      .spyOn(phone.platform.secureStorage, 'getItem')
      .mockRejectedValueOnce(new Error('locked'));
    await phone.dispatch(startApp());
    expect(phone.select(selectSessionStatus)).toBe('startFailed');
    await phone.dispatch(startApp());
    expect(phone.select(selectSessionStatus)).toBe('ready');
  });

  test('neither Redux nor any request holds the key', async () => {
    const { member, form, startPhone } = await setUp();
    const phone = await startPhone();
    const sentTexts = [];
    phone.interceptRequests(({ config, forward }) => {
      sentTexts.push(
        JSON.stringify([config.data, config.params, config.headers]),
      );
      return forward();
    });
    await phone.signIn(member);
    await phone.waitForState(await phone.submitForm(form.id), 'sent');

    expect(sentTexts.join()).not.toContain(member.key);
    expect(JSON.stringify(phone.getState())).not.toContain(member.key);
  });

  test.each([false, true])(
    'the portal persists the key only if isRemembered is %p',
    async isRemembered => {
      const { member, startPhone } = await setUp();
      const portal = await startPhone(null, { kind: 'portal' });
      const setItem = jest.spyOn(portal.platform.secureStorage, 'setItem');
      await portal.dispatch(signIn(member));
      await portal.dispatch(unlock({ key: member.key, isRemembered }));

      const persistenceByItem = new Map(
        setItem.mock.calls.map(([item, , { isPersistent }]) => [
          item,
          isPersistent,
        ]),
      );
      expect([...persistenceByItem.values()]).toEqual([
        isRemembered,
        isRemembered,
      ]);
    },
  );

  test('an admin reads the key only with the right password', async () => {
    const { tenant } = await setUp();
    const readKey = password =>
      tenant.app.dispatch(readTenantKey({ password }));
    await expect(readKey('wrong password')).rejects.toMatchObject({
      code: 'wrong_password',
    });
    expect(await readKey(tenant.admin.password)).toBe(tenant.key);
  });
});

describe('expired token', () => {
  const setUpExpired = async () => {
    const context = await setUp();
    const { phone, form } = context;
    await changePasswordElsewhere(context);
    const ids = [await phone.submitForm(form.id)];
    await waitUntil(() => phone.select(selectIsSessionExpired));
    while (ids.length < 6) {
      ids.push(await phone.submitForm(form.id));
    }
    return { ...context, ids };
  };

  test('offline work goes on, and key and data stay', async () => {
    const { phone, member } = await setUpExpired();
    await phone.restart();
    await waitUntil(() => phone.select(selectIsSessionExpired));
    await phone.dispatch(sendOutboxNow());

    expect(phone.select(selectSessionStatus)).toBe('ready');
    expect(phone.select(selectOutboxItems).map(item => item.state)).toEqual(
      Array(6).fill('queued'),
    );
    expect(readKeychainText(phone)).toContain(member.key);
  });

  test('all six queued submissions arrive after the password is entered', async () => {
    const { phone, tenant, ids } = await setUpExpired();
    await phone.dispatch(renewSession({ password: NEW_PASSWORD }));
    await waitUntil(() => phone.select(selectUnsentCount) === 0);

    const stored = await readStoredSubmissions(tenant.app);
    expect(stored.map(({ id }) => id).sort()).toEqual(ids.sort());
    expect(phone.select(selectIsSessionExpired)).toBe(false);
  });

  test('another user on the phone neither sees nor sends them', async () => {
    const { phone, tenant, member } = await setUpExpired();
    await phone.signIn(tenant.admin);
    await phone.dispatch(sendOutboxNow());
    expect(phone.select(selectOutboxItems)).toEqual([]);
    expect(await readStoredSubmissions(tenant.app)).toEqual([]);

    await phone.signIn({ ...member, password: NEW_PASSWORD });
    await phone.dispatch(sendOutboxNow());
    expect(await readStoredSubmissions(tenant.app)).toMatchObject(
      Array(6).fill({ userId: member.id }),
    );
  });

  test('a 401 that is not from our server does not expire the session', async () => {
    const { phone } = await setUp();
    phone.interceptRequests(() => createResponse(401, '<h1>Hotel Wi-Fi</h1>'));
    await phone.dispatch(syncNow());
    expect(phone.select(selectIsSessionExpired)).toBe(false);
  });

  test('a token is renewed after the clock was set back', async () => {
    const { phone, startPhone } = await setUp();
    await phone.stop();
    const clock = createFakeClock(Date.now() - 60 * DAY_MS);

    const restarted = await startPhone(null, { clock, disk: phone.disk });
    await restarted.dispatch(syncNow());

    await waitUntil(
      () => restarted.services.session.renewAt <= clock.now() + DAY_MS,
      3000,
    );
    expect(restarted.requests).toContain('POST /auth/renew');
  });

  test('a token in use is renewed after a day', async () => {
    const { phone } = await setUp();
    expect(phone.requests).not.toContain('POST /auth/renew');
    phone.controls.setActive(false);
    await phone.clock.advance(DAY_MS);
    phone.controls.setActive(true);

    await waitUntil(() => phone.services.session.renewAt > phone.clock.now());
    expect(phone.requests).toContain('POST /auth/renew');
  });
});

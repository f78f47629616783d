/** @jest-environment node */
import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { queryDatabase } from '../../../dev/testing/databases';
import { registerPhoneFixture } from '../../../dev/testing/phoneFixture';
import {
  readStoredPhotos,
  readStoredSubmissions,
} from '../../../dev/testing/readStoredSubmissions';
import { createPhoto, createRequestGate } from '../../../dev/testing/testPhone';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { selectIsTrialEnded } from '../../Redux/selectors';
import {
  closeDraft,
  deleteOutboxItem,
  openDraft,
  reopenAsDraft,
  submitDraft,
  updateDraft,
} from '../drafts';
import { archiveForm } from '../forms';
import { syncNow } from '../sync';
import { loadOwnSubmission, sendOutboxNow } from '.';
import { sendSubmission } from './sendSubmission';

const DAY_MS = 24 * 60 * 60 * 1000;
const PHOTOS = Array.from({ length: 10 }, (_, index) =>
  createPhoto(`photo ${index}`),
);

const setUp = registerPhoneFixture();

const countRequests = (phone, prefix) =>
  phone.requests.filter(request => request.startsWith(prefix)).length;

const waitForError = (phone, id) =>
  waitUntil(
    () => phone.getItem(id).state === 'queued' && phone.getItem(id).errorCode,
  );

const submitOffline = async ({ phone, form }, values) => {
  phone.setOnline(false);
  const id = await phone.submitForm(form.id, values);
  await waitForError(phone, id);
  return id;
};

test('a submission arrives with its answers and a photo of several segments', async () => {
  const { phone, form, tenant } = await setUp();
  const photo = createPhoto('large photo'.repeat(250000));
  await phone.waitForState(
    await phone.submitForm(form.id, { photos: [photo] }),
    'sent',
  );

  const [stored] = await readStoredSubmissions(tenant.app);
  const [actualPhoto] = await readStoredPhotos(tenant.app, stored);
  expect(stored.payload.values.customer).toBe('Lindqvist Bakery');
  expect(Buffer.compare(actualPhoto, photo)).toBe(0);
});

test('a lost response, a double tap and 20 parallel resends store one record', async () => {
  const { phone, form, tenant, server } = await setUp();
  phone.interceptRequests(async ({ request, forward }) => {
    const response = await forward();
    return request === 'POST /submissions'
      ? Promise.reject(new Error('reset'))
      : response;
  });
  const id = await phone.fillDraft(form.id, { photos: PHOTOS.slice(0, 2) });
  await Promise.all([
    phone.dispatch(submitDraft(id)),
    phone.dispatch(submitDraft(id)),
  ]);
  await waitForError(phone, id);

  phone.interceptRequests(null);
  await Promise.all(
    Array.from({ length: 20 }, () => phone.dispatch(sendSubmission(id))),
  );

  const blobs = await queryDatabase(
    server.databaseUrl,
    'SELECT id FROM blobs WHERE tenant_id = $1',
    [tenant.id],
  );
  expect(await readStoredSubmissions(tenant.app)).toMatchObject([{ id }]);
  expect(blobs).toHaveLength(2);
});

test('an item that is queued during a slow upload does not wait for it', async () => {
  const { phone, form } = await setUp();
  const gate = createRequestGate('PUT /blobs');
  phone.interceptRequests(gate.intercept);
  const slowId = await phone.submitForm(form.id, {
    photos: PHOTOS.slice(0, 3),
  });
  await waitUntil(() => gate.heldCount > 0);

  await phone.waitForState(await phone.submitForm(form.id), 'sent');

  expect(phone.getItem(slowId)).toMatchObject({
    state: 'sending',
    progress: { uploadedCount: 0, totalCount: 3 },
  });
  gate.release();
  await phone.waitForState(slowId, 'sent');
});

test('after 3 of 10 photos and a restart, only the other 7 are uploaded', async () => {
  const { phone, form, tenant } = await setUp();
  phone.interceptRequests(({ forward }) =>
    countRequests(phone, 'PUT /blobs') > 3
      ? Promise.reject(new Error('reset'))
      : forward(),
  );
  const id = await phone.submitForm(form.id, { photos: PHOTOS });
  expect(await waitForError(phone, id)).toBe('no_connection');

  phone.interceptRequests(null);
  phone.requests.length = 0;
  await phone.restart();
  await phone.waitForState(id, 'sent');

  const [stored] = await readStoredSubmissions(tenant.app);
  expect(countRequests(phone, 'PUT /blobs')).toBe(7);
  expect(await readStoredPhotos(tenant.app, stored)).toEqual(PHOTOS);
});

test('an app that is killed while sending restarts with the item queued', async () => {
  const { phone, form } = await setUp();
  const gate = createRequestGate('POST /submissions');
  phone.interceptRequests(gate.intercept);
  const id = await phone.submitForm(form.id);
  await waitUntil(() => gate.heldCount > 0);
  phone.interceptRequests(null);

  await phone.restart();

  expect(await phone.waitForState(id, 'sent')).toMatchObject({
    errorCode: null,
  });
});

test('queued photos are found by relative path after a restart', async () => {
  const context = await setUp();
  const { phone, tenant } = context;
  const id = await submitOffline(context, { photos: [PHOTOS[0]] });
  expect([...phone.disk.files.keys()]).toEqual([
    expect.stringMatching(/^data\/users\//),
  ]);

  await phone.restart();
  phone.setOnline(true);
  await phone.waitForState(id, 'sent');

  const [stored] = await readStoredSubmissions(tenant.app);
  expect(await readStoredPhotos(tenant.app, stored)).toEqual([PHOTOS[0]]);
});

test.each([
  ['file_missing', files => files.clear()],
  ['blob_corrupt', files => files.forEach(([chunk]) => chunk.fill(0, 20))],
])(
  'an item fails with %s and can be sent without its photo',
  async (errorCode, damageFiles) => {
    const context = await setUp();
    const { phone, tenant } = context;
    const id = await submitOffline(context, { photos: [PHOTOS[0]] });
    damageFiles(phone.disk.files);
    phone.setOnline(true);
    expect(await phone.waitForState(id, 'failed')).toMatchObject({ errorCode });

    const { values } = await phone.dispatch(
      openDraft(await phone.dispatch(reopenAsDraft(id))),
    );
    phone.dispatch(updateDraft(id, { values: { ...values, photos: [] } }));
    await phone.dispatch(submitDraft(id));
    await phone.waitForState(id, 'sent');

    const [stored] = await readStoredSubmissions(tenant.app);
    expect(stored.payload.values).toEqual({ customer: 'Lindqvist Bakery' });
  },
);

test('a queued item can be neither reopened nor deleted', async () => {
  const context = await setUp();
  const id = await submitOffline(context);
  for (const thunk of [
    reopenAsDraft(id),
    deleteOutboxItem(id),
    openDraft(id),
  ]) {
    await expect(context.phone.dispatch(thunk)).rejects.toMatchObject({
      code: 'invalid_state',
    });
  }
});

test('an item that the ended trial refused is sent once the tenant is active', async () => {
  const { phone, form, tenant, server } = await setUp();
  const setTrialEnd = interval =>
    queryDatabase(
      server.databaseUrl,
      'UPDATE tenants SET trial_ends_at = now() + $2::interval WHERE id = $1',
      [tenant.id, interval],
    );
  await setTrialEnd('-1 day');
  const id = await phone.submitForm(form.id, { photos: [PHOTOS[0]] });
  await phone.waitForState(id, 'failed');
  expect(phone.select(selectIsTrialEnded)).toBe(true);
  await phone.dispatch(syncNow());
  expect(phone.getItem(id)).toMatchObject({
    state: 'failed',
    errorCode: 'trial_ended',
  });

  await setTrialEnd('1 day');
  await phone.dispatch(syncNow());

  await phone.waitForState(id, 'sent');
});

test('an item whose form was revoked stays readable and is sent after a new grant', async () => {
  const { phone, form, tenant, group } = await setUp();
  await tenant.setPermission(group.id, 'form', form.id, null);
  const id = await phone.submitForm(form.id);
  await phone.waitForState(id, 'failed');
  await phone.dispatch(syncNow());
  await phone.restart();
  expect(phone.getItem(id)).toMatchObject({
    state: 'failed',
    errorCode: 'form_unavailable',
  });
  expect(await phone.dispatch(loadOwnSubmission(id))).toMatchObject({
    formName: 'Service report',
    values: { customer: 'Lindqvist Bakery' },
  });

  await tenant.setPermission(group.id, 'form', form.id, 'use');
  await phone.dispatch(syncNow());

  await phone.waitForState(id, 'sent');
});

test('a draft of an archived form is accepted', async () => {
  const { phone, form, tenant } = await setUp();
  const id = await phone.fillDraft(form.id);
  await tenant.app.dispatch(archiveForm(form.id));
  await phone.dispatch(syncNow());
  await phone.dispatch(submitDraft(id));
  expect(await phone.waitForState(id, 'sent')).toMatchObject({
    formVersion: 1,
  });
});

test('a phone whose storage is full still sends', async () => {
  const context = await setUp();
  const { phone, tenant } = context;
  const id = await submitOffline(context, { photos: PHOTOS.slice(0, 2) });
  phone.controls.setStorageFull(true);
  phone.setOnline(true);
  await phone.waitForState(id, 'sent');
  expect(await readStoredSubmissions(tenant.app)).toHaveLength(1);
});

test('a retry that is due after the clock was set back is not postponed', async () => {
  const context = await setUp();
  const id = await submitOffline(context);
  await context.phone.stop();

  const clock = createFakeClock(Date.now() - 365 * DAY_MS);
  const phone = await context.startPhone(null, {
    clock,
    disk: context.phone.disk,
  });

  expect(phone.getItem(id).state).toMatch(/sending|sent/);
});

test('a sent item is kept for 30 days, and a draft for ever', async () => {
  const { phone, form } = await setUp();
  const draftId = await phone.fillDraft(form.id);
  await phone.dispatch(closeDraft(draftId));
  const sentId = await phone.submitForm(form.id, { photos: [PHOTOS[0]] });
  await phone.dispatch(sendOutboxNow());
  phone.controls.setActive(false);

  await phone.clock.advance(30 * DAY_MS);
  await phone.dispatch(syncNow());
  expect(phone.getItem(sentId).state).toBe('sent');

  await phone.clock.advance(1);
  await phone.dispatch(syncNow());
  expect(phone.getItem(sentId)).toBeUndefined();
  expect(phone.disk.files.size).toBe(0);
  expect(phone.getItem(draftId).state).toBe('draft');
});

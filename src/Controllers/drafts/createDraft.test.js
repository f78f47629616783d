/** @jest-environment node */
import { randomUUID } from 'node:crypto';
import { registerPhoneFixture } from '../../../dev/testing/phoneFixture';
import {
  readStoredPhotos,
  readStoredSubmissions,
} from '../../../dev/testing/readStoredSubmissions';
import {
  createPhoto,
  createResponse,
  TEST_SCHEMA,
} from '../../../dev/testing/testPhone';
import {
  getFormVersionAssociatedData,
  getRecordAssociatedData,
} from '../../Core/crypto';
import { selectAssignedTasks, selectOutboxItems } from '../../Redux/selectors';
import { returnSubmission } from '../submissions/review';
import { syncNow } from '../sync';
import {
  addAttachment,
  closeDraft,
  copyAsNew,
  correctSubmission,
  createDraft,
  createDraftFromTask,
  openDraft,
  reopenAsDraft,
  submitDraft,
  updateDraft,
} from '.';

const PHOTO = createPhoto('boiler');

const setUp = registerPhoneFixture();

const submitWithChanges = async (phone, id, changes) => {
  const { values } = await phone.dispatch(openDraft(id));
  phone.dispatch(updateDraft(id, { values: { ...values, ...changes } }));
  await phone.dispatch(submitDraft(id));
};

const submitSignedForm = async ({ phone, form }) => {
  const id = await phone.fillDraft(form.id, { photos: [PHOTO] });
  const image = {
    bytes: createPhoto('ink'),
    mime: 'image/png',
    width: 4,
    height: 3,
  };
  const signature = {
    ...(await phone.dispatch(addAttachment(id, image))),
    signerName: 'Maja Lindqvist',
    signedAt: '2027-01-13T09:38:00Z',
  };
  await submitWithChanges(phone, id, { signature });
  return id;
};

const assignTask = async ({ tenant, form, member, phone }) => {
  const id = randomUUID();
  const payload = await tenant.app.services.cipher.encryptRecord(
    getRecordAssociatedData('task', id),
    { values: { customer: 'Hotel Seeblick' } },
  );
  await tenant.api.tasks.createTask({
    id,
    formId: form.id,
    assigneeId: member.id,
    dueDate: '2027-01-13',
    payload,
  });
  await phone.dispatch(syncNow());
  return id;
};

test('a schema of a newer format asks for an update', async () => {
  const { phone, form, tenant } = await setUp();
  const { cipher } = tenant.app.services;
  await tenant.api.forms.publishForm(form.id, {
    name: await cipher.encryptRecord(
      getRecordAssociatedData('form', form.id),
      form.name,
    ),
    version: 2,
    revision: form.revision,
    schema: await cipher.encryptRecord(
      getFormVersionAssociatedData(form.id, 2),
      {
        ...TEST_SCHEMA,
        formatVersion: 99,
      },
    ),
  });
  await phone.dispatch(syncNow());
  await expect(
    phone.dispatch(createDraft({ formId: form.id })),
  ).rejects.toMatchObject({
    code: 'update_required',
  });
});

test('a copy has no signature, and its photo has a new id', async () => {
  const context = await setUp();
  const { phone, tenant } = context;
  const id = await submitSignedForm(context);
  await phone.waitForState(id, 'sent');

  const copyId = await phone.dispatch(copyAsNew(id));
  await submitWithChanges(phone, copyId);
  await phone.waitForState(copyId, 'sent');

  const [original, copy] = await readStoredSubmissions(tenant.app);
  expect(Object.keys(copy.payload.values)).toEqual(['customer', 'photos']);
  expect(original.attachments).not.toContain(copy.attachments[0]);
  expect(await readStoredPhotos(tenant.app, copy)).toEqual([PHOTO]);
});

test('an item that conflicts with a stored id reopens under new ids, still signed', async () => {
  const context = await setUp();
  const { phone, tenant } = context;
  phone.interceptRequests(() =>
    createResponse(409, { code: 'id_conflict', message: '' }),
  );
  const id = await submitSignedForm(context);
  await phone.waitForState(id, 'failed');
  phone.interceptRequests(null);

  const draftId = await phone.dispatch(reopenAsDraft(id));
  await submitWithChanges(phone, draftId);
  await phone.waitForState(draftId, 'sent');

  const [stored] = await readStoredSubmissions(tenant.app);
  expect(phone.getItem(id)).toBeUndefined();
  expect(stored.payload.values.signature.signerName).toBe('Maja Lindqvist');
});

describe('correction', () => {
  const setUpReturned = async () => {
    const context = await setUp();
    const { phone, tenant } = context;
    const id = await submitSignedForm(context);
    await phone.waitForState(id, 'sent');
    const [stored] = await readStoredSubmissions(tenant.app);
    await tenant.app.dispatch(returnSubmission(stored, 'Add the pressure.'));
    await phone.dispatch(syncNow());
    return { ...context, id };
  };

  test('a returned submission shows the comment', async () => {
    const { phone, id } = await setUpReturned();
    expect(phone.getItem(id)).toMatchObject({
      state: 'returned',
      review: { comment: 'Add the pressure.', reviewerName: 'Petra Vogt' },
    });
  });

  test("it is corrected on the user's other phone, without a new signature", async () => {
    const { member, tenant, startPhone, id } = await setUpReturned();
    const phone = await startPhone(member);
    expect(phone.select(selectOutboxItems)).toMatchObject([
      { id, state: 'returned' },
    ]);

    const draftId = await phone.dispatch(correctSubmission(id));
    await submitWithChanges(phone, draftId, { remark: '2.5 bar' });
    await phone.waitForState(draftId, 'sent');

    const [original, correction] = await readStoredSubmissions(tenant.app);
    expect(original.isCurrent).toBe(false);
    expect(correction).toMatchObject({
      revisesId: id,
      rootId: original.rootId,
    });
    expect(correction.payload.correction).toEqual({
      originalSubmissionId: id,
      isOriginalSigned: true,
      changes: [{ type: 'changed', fieldId: 'remark', after: '2.5 bar' }],
    });
    expect(await readStoredPhotos(tenant.app, correction)).toEqual([PHOTO]);
    expect(phone.select(selectOutboxItems)).toMatchObject([{ id: draftId }]);
  });

  test('it starts offline, and a second start continues the same draft', async () => {
    const { phone, id } = await setUpReturned();
    phone.setOnline(false);
    const draftId = await phone.dispatch(correctSubmission(id));
    expect(await phone.dispatch(correctSubmission(id))).toBe(draftId);
  });
});

describe('task', () => {
  test('its draft has the prefilled answers and is continued, not repeated', async () => {
    const context = await setUp();
    const { phone } = context;
    const taskId = await assignTask(context);
    phone.setOnline(false);

    const id = await phone.dispatch(createDraftFromTask(taskId));
    const { values } = await phone.dispatch(openDraft(id));
    phone.dispatch(
      updateDraft(id, { values: { ...values, remark: 'Started' } }),
    );
    await phone.dispatch(closeDraft(id));

    expect(values).toEqual({ customer: 'Hotel Seeblick' });
    expect(await phone.dispatch(createDraftFromTask(taskId))).toBe(id);
  });

  test('it leaves the list at submit, and its submission names it', async () => {
    const context = await setUp();
    const { phone, tenant } = context;
    const taskId = await assignTask(context);
    expect(phone.select(selectAssignedTasks)).toMatchObject([{ id: taskId }]);
    phone.setOnline(false);

    const id = await phone.dispatch(createDraftFromTask(taskId));
    await submitWithChanges(phone, id);
    expect(phone.select(selectAssignedTasks)).toEqual([]);

    phone.setOnline(true);
    await phone.waitForState(id, 'sent');
    expect(await readStoredSubmissions(tenant.app)).toMatchObject([
      { id, taskId },
    ]);
  });
});

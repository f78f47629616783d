/** @jest-environment node */
import { registerPhoneFixture } from '../../../dev/testing/phoneFixture';
import { readStoredSubmissions } from '../../../dev/testing/readStoredSubmissions';
import {
  createField,
  createPhoto,
  readDiskText,
  TEST_SCHEMA,
} from '../../../dev/testing/testPhone';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { MAX_RECORD_BYTES } from '../../Core/limits';
import { selectDraftSaveState, selectOutboxItems } from '../../Redux/selectors';
import { publishForm } from '../forms';
import { syncNow } from '../sync';
import {
  closeDraft,
  createDraft,
  deleteOutboxItem,
  openDraft,
  saveDraft,
  submitDraft,
  updateDraft,
} from '.';

const SAVE_DELAY_MS = 300;

const setUp = registerPhoneFixture();

const createRows = rowCount =>
  Array.from({ length: rowCount }, (_, index) => ({
    id: `row${index}`,
    values: { part: `Part ${index}` },
  }));

const waitForSave = (phone, id, status = 'saved') =>
  waitUntil(() => phone.select(selectDraftSaveState, id).status === status);

const reopenAfterKill = async (phone, id) => {
  await phone.restart();
  return phone.dispatch(openDraft(id));
};

describe('saving', () => {
  test('a draft that was never changed is not listed', async () => {
    const { phone, form } = await setUp();
    const id = await phone.dispatch(createDraft({ formId: form.id }));
    await phone.dispatch(openDraft(id));
    await phone.dispatch(closeDraft(id));
    expect(phone.select(selectOutboxItems)).toEqual([]);
  });

  test('typed text and the open row editor survive a kill', async () => {
    const { phone, form } = await setUp();
    const id = await phone.fillDraft(form.id, { customer: 'Lindq' });
    const editorState = { fieldId: 'parts', row: createRows(1)[0] };
    phone.dispatch(updateDraft(id, { editorState }));
    await phone.clock.advance(SAVE_DELAY_MS);
    await waitForSave(phone, id);

    expect(await reopenAfterKill(phone, id)).toMatchObject({
      values: { customer: 'Lindq' },
      editorState,
    });
    expect(phone.getItem(id).title).toBe('Lindq');
  });

  test('a draft is saved when the app leaves the foreground', async () => {
    const { phone, form } = await setUp();
    const id = await phone.fillDraft(form.id);
    phone.controls.setActive(false);
    await waitForSave(phone, id);
    expect((await reopenAfterKill(phone, id)).values.customer).toBe(
      'Lindqvist Bakery',
    );
  });

  test('500 changes in a row cause one write', async () => {
    const { phone, form } = await setUp();
    const id = await phone.fillDraft(form.id);
    const executeBatch = jest.spyOn(phone.services.database, 'executeBatch');
    const rows = createRows(500);
    rows.forEach((_, index) =>
      phone.dispatch(
        updateDraft(id, { values: { parts: rows.slice(0, index + 1) } }),
      ),
    );
    await phone.clock.advance(SAVE_DELAY_MS);
    await waitForSave(phone, id);

    expect(executeBatch).toHaveBeenCalledTimes(1);
    expect((await reopenAfterKill(phone, id)).values.parts).toEqual(rows);
  });

  test('a kill during a save leaves the previous 500 rows intact', async () => {
    const { phone, form } = await setUp();
    const id = await phone.fillDraft(form.id, { parts: createRows(500) });
    await phone.dispatch(saveDraft(id));
    phone.dispatch(updateDraft(id, { values: { parts: createRows(501) } }));
    const interruptedSave = phone.dispatch(saveDraft(id)).catch(() => {});

    const { values } = await reopenAfterKill(phone, id);

    await interruptedSave;
    expect(values.parts).toEqual(createRows(500));
  });

  test('full storage is reported and the previous draft is intact', async () => {
    const { phone, form } = await setUp();
    const id = await phone.fillDraft(form.id, { customer: 'First' });
    await phone.dispatch(saveDraft(id));
    phone.controls.setStorageFull(true);
    phone.dispatch(updateDraft(id, { values: { customer: 'Second' } }));
    await phone.clock.advance(SAVE_DELAY_MS);
    await waitForSave(phone, id, 'failed');

    expect(phone.select(selectDraftSaveState, id).errorCode).toBe(
      'storage_full',
    );
    await expect(phone.dispatch(submitDraft(id))).rejects.toMatchObject({
      code: 'storage_full',
    });
    expect((await reopenAfterKill(phone, id)).values.customer).toBe('First');
  });

  test('changes that could not be saved on leaving are saved once there is space', async () => {
    const { phone, form } = await setUp();
    const id = await phone.fillDraft(form.id, { customer: 'First' });
    await phone.dispatch(saveDraft(id));
    phone.controls.setStorageFull(true);
    phone.dispatch(updateDraft(id, { values: { customer: 'Second' } }));
    await expect(phone.dispatch(closeDraft(id))).rejects.toMatchObject({
      code: 'storage_full',
    });

    phone.controls.setStorageFull(false);
    phone.controls.setActive(false);
    await waitForSave(phone, id);

    expect((await reopenAfterKill(phone, id)).values.customer).toBe('Second');
  });

  test('a deleted draft does not return through a pending save', async () => {
    const { phone, form } = await setUp();
    const id = await phone.fillDraft(form.id, {
      photos: [createPhoto('boiler')],
    });
    await phone.dispatch(deleteOutboxItem(id));
    await phone.clock.advance(SAVE_DELAY_MS);
    await phone.restart();
    expect(phone.select(selectOutboxItems)).toEqual([]);
    expect(phone.disk.files.size).toBe(0);
  });

  test("the phone's store holds no plaintext", async () => {
    const { phone, form } = await setUp();
    const values = {
      customer: 'Secret customer',
      photos: [createPhoto('Secret photo')],
    };
    await phone.waitForState(await phone.submitForm(form.id, values), 'sent');
    phone.setOnline(false);
    await phone.submitForm(form.id, values);
    await phone.dispatch(closeDraft(await phone.fillDraft(form.id, values)));

    const text = readDiskText(phone.disk);
    expect(text).toContain(form.id);
    expect(text.match(/Secret|Service report|Label of/)).toBeNull();
  });
});

describe('submitting', () => {
  test.each([
    ['invalid_values', { customer: '' }],
    ['record_too_large', { remark: 'x'.repeat(MAX_RECORD_BYTES) }],
  ])('%s queues nothing and keeps the draft', async (code, values) => {
    const { phone, form } = await setUp();
    const id = await phone.fillDraft(form.id, values);
    await expect(phone.dispatch(submitDraft(id))).rejects.toMatchObject({
      code,
    });
    await phone.dispatch(closeDraft(id));
    expect(phone.getItem(id).state).toBe('draft');
  });

  test('a draft keeps its version after a newer one is published', async () => {
    const { phone, form, tenant } = await setUp();
    const id = await phone.fillDraft(form.id);
    await phone.dispatch(closeDraft(id));
    const schema = {
      ...TEST_SCHEMA,
      fields: [createField('customer', 'text')],
    };
    await tenant.app.dispatch(publishForm({ form, name: form.name, schema }));
    await phone.dispatch(syncNow());

    expect((await phone.dispatch(openDraft(id))).schema).toEqual(TEST_SCHEMA);
    await phone.dispatch(submitDraft(id));
    await phone.waitForState(id, 'sent');
    expect(await readStoredSubmissions(tenant.app)).toMatchObject([
      { formVersion: 1 },
    ]);
  });
});

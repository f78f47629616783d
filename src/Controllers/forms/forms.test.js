/** @jest-environment node */
import { createField, createSchema } from '../../../dev/testing/formBuilders';
import { startServer } from '../../../dev/testing/servers';
import { createTestTenant } from '../../../dev/testing/testAccounts';
import { selectFillableForms, selectRecord } from '../../Redux/selectors';
import { loadFormVersion } from '../records';
import {
  archiveForm,
  createForm,
  deleteForm,
  duplicateForm,
  loadFormForEditing,
  publishForm,
  restoreForm,
  saveFormDraft,
} from '.';

const name = 'Service report';
const schema = createSchema([createField('text', 'site')]);
const editedSchema = createSchema([createField('number', 'hours')]);

let server;
let tenant;
let dispatch;

beforeAll(async () => {
  server = await startServer();
  tenant = await createTestTenant({ serverUrl: server.url });
  dispatch = tenant.app.dispatch;
});

afterAll(async () => {
  await tenant?.stop();
  await server?.stop();
});

test('a saved draft leaves the live version alone', async () => {
  const form = await tenant.publishForm({ name, schema });

  await dispatch(saveFormDraft({ form, name, schema: editedSchema }));

  expect(await dispatch(loadFormForEditing(form.id))).toMatchObject({
    form: { version: 1, hasDraft: true },
    schema: editedSchema,
    publishedSchema: schema,
  });
});

test('a saved name reaches the editor but not the live form', async () => {
  const form = await tenant.publishForm({ name, schema });

  const liveForm = await dispatch(
    saveFormDraft({ form, name: 'Visit report', schema }),
  );

  const { form: editedForm } = await dispatch(loadFormForEditing(form.id));
  expect([liveForm.name, editedForm.name]).toEqual([name, 'Visit report']);
});

test('publishing adds a version and keeps the previous one', async () => {
  const form = await tenant.publishForm({ name, schema });

  await dispatch(publishForm({ form, name, schema: editedSchema }));

  expect(await dispatch(loadFormVersion(form.id, 1))).toEqual(schema);
  expect(await dispatch(loadFormVersion(form.id, 2))).toEqual(editedSchema);
});

test('an invalid schema is not published', async () => {
  const form = await dispatch(createForm({ name, schema }));
  await expect(
    dispatch(publishForm({ form, name, schema: createSchema([]) })),
  ).rejects.toMatchObject({ code: 'invalid_schema' });
});

test.each([
  ['saveFormDraft', saveFormDraft],
  ['publishForm', publishForm],
])('%s refuses a stale revision', async (title, writeForm) => {
  const form = await dispatch(createForm({ name, schema }));
  await dispatch(saveFormDraft({ form, name, schema: editedSchema }));

  await expect(
    dispatch(writeForm({ form, name, schema })),
  ).rejects.toMatchObject({ code: 'revision_conflict' });
});

test('a draft from a newer release is not opened for editing', async () => {
  const form = await dispatch(
    createForm({ name, schema: createSchema([createField('video', 'clip')]) }),
  );
  await expect(dispatch(loadFormForEditing(form.id))).rejects.toMatchObject({
    code: 'update_required',
  });
});

test('a duplicate is an unpublished form with the same schema', async () => {
  const form = await tenant.publishForm({ name, schema });

  const copy = await dispatch(duplicateForm({ formId: form.id, name: 'Copy' }));

  expect(await dispatch(loadFormForEditing(copy.id))).toMatchObject({
    form: { name: 'Copy', status: 'draft', version: 0 },
    schema,
  });
});

test('an archived form cannot be filled until it is restored', async () => {
  const form = await tenant.publishForm({ name, schema });
  const listFillableIds = () =>
    selectFillableForms(tenant.app.getState()).map(({ id }) => id);

  await dispatch(archiveForm(form.id));
  expect(listFillableIds()).not.toContain(form.id);

  await dispatch(restoreForm(form.id));
  expect(listFillableIds()).toContain(form.id);
});

test('a deleted draft leaves the store', async () => {
  const form = await dispatch(createForm({ name, schema }));

  await dispatch(deleteForm(form.id));

  expect(selectRecord(tenant.app.getState(), 'form', form.id)).toBeUndefined();
});

import { createContactGroup } from '../../src/Controllers/contacts/contactGroups';
import { createContacts } from '../../src/Controllers/contacts/contacts';
import { changeDownloadSettings } from '../../src/Controllers/documents/downloadSettings';
import { createFolder } from '../../src/Controllers/documents/folders';
import { uploadFiles } from '../../src/Controllers/documents/uploads';
import { closeDraft, openDraft } from '../../src/Controllers/drafts';
import { saveFormDraft } from '../../src/Controllers/forms';
import { loadOwnSubmission, sendOutboxNow } from '../../src/Controllers/outbox';
import { returnSubmission } from '../../src/Controllers/submissions/review';
import { syncNow } from '../../src/Controllers/sync';
import { createTask } from '../../src/Controllers/tasks';
import { saveTenantProfile } from '../../src/Controllers/team/tenantProfile';
import { createId } from '../../src/Core/crypto';
import { selectFiles } from '../../src/Redux/selectors';
import { createFakePickedFile } from '../fakes/createFakePickedFile';
import { DEMO_CUSTOMERS } from '../seed/demoContacts';
import { createPhoto, TEST_SCHEMA } from '../testing/testPhone';

const DOCUMENT_TEXT = 'E01 No ignition\nE02 Low pressure\n';
const PLAINTEXT_PROPERTIES = ['name', 'schema', 'payload', 'reviewComment'];

const createOfficeRecords = async ({ tenant, group, form, member }) => {
  const { dispatch, platform } = tenant.app;
  const folder = await dispatch(
    createFolder({ parentId: null, name: 'Manuals' }),
  );
  const pickedFile = createFakePickedFile({
    name: 'Fault codes.txt',
    mime: 'text/plain',
    bytes: new TextEncoder().encode(DOCUMENT_TEXT),
  });
  await dispatch(
    uploadFiles({ folderId: folder.id, pickedFiles: [pickedFile] }),
  );
  await tenant.setPermission(group.id, 'folder', folder.id, 'read');

  const { id: contactGroupId } = await dispatch(
    createContactGroup('Customers'),
  );
  const contact = { id: createId(platform.crypto), payload: DEMO_CUSTOMERS[0] };
  await dispatch(createContacts({ contactGroupId, contacts: [contact] }));
  await tenant.setPermission(group.id, 'contactGroup', contactGroupId, 'read');

  await dispatch(
    createTask({
      formId: form.id,
      assigneeId: member.id,
      dueDate: '2027-01-13',
      payload: { values: { customer: 'Müller GmbH' }, note: 'Ring twice.' },
    }),
  );
  await dispatch(
    saveTenantProfile({ address: 'Hafenstraße 1', logoUri: null, revision: 0 }),
  );
};

const createFormDraft = async ({ tenant, form }) => {
  const schema = { ...TEST_SCHEMA, fields: TEST_SCHEMA.fields.slice(0, 2) };
  await tenant.app.dispatch(saveFormDraft({ form, name: form.name, schema }));
  return { formId: form.id, schema };
};

const createValues = customer => ({
  customer,
  parts: [{ id: 'row-1', values: { part: 'Burner gasket' } }],
  photos: [createPhoto(`Photo for ${customer}`)],
});

const describeItem = (id, values) => ({
  id,
  values,
  blobs: [{ ...values.photos[0], text: `Photo for ${values.customer}` }],
});

const submitItem = async (phone, formId, customer) => {
  const id = await phone.submitForm(formId, createValues(customer));
  await phone.dispatch(sendOutboxNow());
  const { values } = await phone.dispatch(loadOwnSubmission(id));
  return describeItem(id, values);
};

const saveDraftItem = async (phone, formId, customer) => {
  const id = await phone.fillDraft(formId, createValues(customer));
  const { values } = await phone.dispatch(openDraft(id));
  await phone.dispatch(closeDraft(id));
  return describeItem(id, values);
};

const mapValues = (object, mapValue) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value)]),
  );

const pickPlaintext = record =>
  Object.fromEntries(
    Object.entries(record).filter(([key]) =>
      PLAINTEXT_PROPERTIES.includes(key),
    ),
  );

const listPlaintextRecords = ({ records }) =>
  Object.fromEntries(
    Object.entries(records).map(([type, recordsById]) => {
      if (Object.keys(recordsById).length === 0) {
        throw new Error(`the fixture has no record of type ${type}`);
      }
      return [type, mapValues(recordsById, pickPlaintext)];
    }),
  );

/**
 * Stores a record of every type on the server, and a draft and a queued submission
 * on `phone`. Resolves to the plaintext that later releases must read.
 *
 * @param {object} team The result of `createFieldTeam`.
 * @param {object} phone The member's test phone.
 */
export const createFixtureData = async (team, phone) => {
  const { tenant, form } = team;
  await createOfficeRecords(team);
  const formDraft = await createFormDraft(team);
  const sent = await submitItem(phone, form.id, 'Lindqvist Bakery');
  await tenant.app.dispatch(
    returnSubmission(
      await tenant.api.submissions.getSubmission(sent.id),
      'Please add the type plate.',
    ),
  );
  await phone.dispatch(syncNow());
  // This also waits for the download of the document.
  await phone.dispatch(changeDownloadSettings({ isMobileDataAllowed: true }));
  const [{ id, blobId, sizeBytes }] = phone.select(selectFiles);

  // Offline, no blob is left without an owner, which the cleanup job would delete.
  phone.setOnline(false);
  return {
    records: listPlaintextRecords(phone.getState()),
    formDraft,
    file: { id, blobId, sizeBytes, text: DOCUMENT_TEXT },
    sent,
    queued: await submitItem(phone, form.id, 'Wójcik Hydraulika'),
    draft: await saveDraftItem(phone, form.id, 'Café Nørrebro'),
  };
};

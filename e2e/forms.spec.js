import { createField, createSchema } from '../dev/testing/formBuilders';
import { SAMPLE_PHOTO } from '../dev/testing/sampleImages';
import {
  exportFormAsCsv,
  openFormSubmissions,
} from './support/exportedSubmissions';
import { expect, test } from './support/fixtures';
import {
  addColumn,
  addField,
  createFormInPortal,
  dragBefore,
  dragField,
  getButton,
  getFieldList,
  getInput,
  getSettings,
  listLabels,
  openEditor,
  openFormList,
  pasteOptions,
  publishInPortal,
  selectField,
} from './support/formEditor';
import {
  addPhotos,
  addRow,
  captureLocation,
  chooseOption,
  enterContact,
  fillField,
  getField,
  getOutboxItems,
  openForm,
  openTab,
  saveDraft,
  scanBarcode,
  sign,
  submitForm,
  syncForms,
  toggleCheckbox,
} from './support/phoneForm';
import { expireTrial } from './support/serverState';

const FORM_NAME = 'Site visit';
const SITE_SCHEMA = createSchema(
  [
    createField('text', 'site', { label: 'Site' }),
    createField('text', 'room', { label: 'Room' }),
  ],
  { titleFieldId: 'site' },
);

const chooseMenuItem = async (portal, formName, itemName) => {
  await getButton(portal, `More actions for ${formName}`).click();
  await portal.getByRole('menuitem', { name: itemName }).click();
};

test(
  'a version-1 draft is accepted after version 2, and viewed in its own layout',
  { tag: '@acceptance' },
  async ({ tenant, openPortal, openPhone }) => {
    const group = await tenant.createGroup();
    await tenant.publishForm({
      name: FORM_NAME,
      schema: SITE_SCHEMA,
      groupId: group.id,
    });
    const phone = await openPhone(
      await tenant.createMember({ groupIds: [group.id] }),
    );
    await openForm(phone, FORM_NAME);
    await fillField(phone, 'Site', 'Lindqvist Bakery');
    await fillField(phone, 'Room', 'Boiler room');
    await saveDraft(phone);

    const portal = await openPortal(tenant.admin);
    await openEditor(portal, FORM_NAME);
    await selectField(portal, 'Room');
    await getButton(portal, 'Delete Room').click();
    await addField(portal, 'Number', 'Pressure');
    await getSettings(portal)
      .getByRole('switch', { name: 'Required', exact: true })
      .click();
    await publishInPortal(portal, { version: 2 });

    await syncForms(phone);
    await expect(
      phone.getByRole('button', { name: FORM_NAME }).first(),
    ).toContainText('Version 2');
    await openTab(phone, 'Outbox');
    await getOutboxItems(phone, 'Lindqvist Bakery')
      .getByRole('button')
      .first()
      .click();
    await expect(getField(phone, 'Room')).toBeVisible();
    await expect(getField(phone, 'Pressure')).toHaveCount(0);
    await submitForm(phone);
    await expect(getOutboxItems(phone, 'Lindqvist Bakery')).toContainText(
      'Sent',
    );

    await (await openFormSubmissions(portal, FORM_NAME))
      .filter({ hasText: 'Lindqvist Bakery' })
      .click();
    const detail = portal.getByRole('complementary');
    await expect(detail).toContainText(/Room\s*Boiler room/);
    await expect(detail).toContainText(`${FORM_NAME} v1`);
    await expect(detail).not.toContainText('Pressure');
  },
);

test('a form built by drag and drop is filled with every field type and exported', async ({
  tenant,
  openPortal,
  openPhone,
}) => {
  test.slow();
  const group = await tenant.createGroup();
  const member = await tenant.createMember({ groupIds: [group.id] });
  const portal = await openPortal(tenant.admin);
  const settings = getSettings(portal);
  await createFormInPortal(portal, FORM_NAME);

  await dragField(portal, 'Text', 'Site');
  await dragField(portal, 'Long text', 'Remarks');
  await dragField(portal, 'Number', 'Pressure');
  await dragField(portal, 'Date', 'Visited on');
  await dragField(portal, 'Time', 'Arrival');
  await dragField(portal, 'Choice', 'Work');
  await pasteOptions(settings, 'Maintenance\nRepair');
  await dragField(portal, 'Multiple choice', 'Checked');
  await pasteOptions(settings, 'Burner\nPump\nFlue');
  await dragField(portal, 'Checkbox', 'Safe to use');
  await dragField(portal, 'Photo', 'Photos');
  await dragField(portal, 'Contact', 'Customer');
  await dragField(portal, 'Barcode', 'Serial number');
  await dragField(portal, 'Location', 'Position');
  await dragField(portal, 'Table', 'Parts');
  await addColumn(portal, 'Text', 'Part');
  await addColumn(portal, 'Number', 'Price');
  await dragField(portal, 'Calculation', 'Total');
  await getInput(settings, 'Formula').fill('sum(parts.price)');
  await dragField(portal, 'Section', 'Completion');
  await dragField(portal, 'Note', 'Before you leave');
  await getInput(settings, 'Text of the note').fill(
    'Show the customer the gauge.',
  );
  await dragField(portal, 'Signature', 'Accepted by');
  await selectField(portal, 'Site');
  await dragBefore(
    getButton(portal, 'Move Pressure'),
    getButton(portal, 'Edit Remarks'),
  );
  await expect
    .poll(async () => (await listLabels(getFieldList(portal))).slice(0, 4))
    .toEqual(['Site', 'Pressure', 'Remarks', 'Visited on']);
  await publishInPortal(portal, { groupName: group.name });

  const phone = await openPhone(member);
  await openForm(phone, FORM_NAME);
  await fillField(phone, 'Site', 'Bäckerei Müller');
  await fillField(phone, 'Pressure', '2,5');
  await fillField(phone, 'Remarks', 'Line one\nLine two');
  await fillField(phone, 'Visited on', '2027-01-13');
  await fillField(phone, 'Arrival', '08:30');
  await chooseOption(phone, 'Work', 'Repair');
  await chooseOption(phone, 'Checked', 'Burner');
  await chooseOption(phone, 'Checked', 'Flue');
  await toggleCheckbox(phone, 'Safe to use');
  await addPhotos(phone, 'Photos', [
    {
      name: 'gauge.jpg',
      mimeType: 'image/jpeg',
      buffer: Buffer.from(SAMPLE_PHOTO.bytes),
    },
  ]);
  await enterContact(phone, 'Customer', { Company: 'Lindqvist Bakery' });
  await scanBarcode(phone, 'Serial number', 'SN-4711');
  await captureLocation(phone, 'Position');
  await addRow(phone, 'Parts', { Part: 'Gasket', Price: '0.10' });
  await addRow(phone, 'Parts', { Part: 'Seal', Price: '0.20' });
  await expect(phone.getByText('Show the customer the gauge.')).toBeVisible();
  await sign(phone, 'Accepted by', 'Maja Lindqvist');
  await submitForm(phone);
  await expect(getOutboxItems(phone)).toContainText('Sent');

  const { submissions, tableRows } = await exportFormAsCsv(portal, FORM_NAME);
  expect(submissions).toMatchObject([
    {
      site: 'Bäckerei Müller',
      pressure: '2.5',
      remarks: 'Line one\nLine two',
      visited_on: '2027-01-13',
      arrival: '08:30',
      work: 'Repair',
      checked: 'Burner; Flue',
      safe_to_use: 'TRUE',
      photos: expect.stringMatching(/\.jpg$/),
      customer: 'Lindqvist Bakery',
      serial_number: 'SN-4711',
      position: expect.stringMatching(/^[\d.]+, [\d.]+$/),
      total: '0.3',
      accepted_by: expect.stringMatching(/\.png$/),
    },
  ]);
  expect(tableRows).toMatchObject([
    { part: 'Gasket', price: '0.1' },
    { part: 'Seal', price: '0.2' },
  ]);
});

test('a template is published as it is, and the form is duplicated, archived and restored', async ({
  tenant,
  openPortal,
}) => {
  const portal = await openPortal(tenant.admin);
  const getRow = name =>
    portal
      .getByRole('row')
      .filter({ has: portal.getByText(name, { exact: true }) });
  await createFormInPortal(portal, 'Deliveries', 'Delivery note');
  const labels = await listLabels(getFieldList(portal));
  await publishInPortal(portal);
  await getButton(portal, 'Not now').click();

  await openFormList(portal);
  await chooseMenuItem(portal, 'Deliveries', 'Duplicate');
  await getButton(portal, 'Duplicate').click();
  await expect(
    portal.getByRole('heading', { name: 'Deliveries (copy)' }),
  ).toBeVisible();
  expect(await listLabels(getFieldList(portal))).toEqual(labels);

  await openFormList(portal);
  await expect(getRow('Deliveries (copy)')).toContainText('Draft');
  await chooseMenuItem(portal, 'Deliveries', 'Archive');
  await getButton(portal, 'Archive').click();
  await expect(getRow('Deliveries')).toHaveCount(0);

  await portal.getByRole('radio', { name: 'Archived' }).click();
  await chooseMenuItem(portal, 'Deliveries', 'Restore');
  await portal.getByRole('radio', { name: 'Published' }).click();
  await expect(getRow('Deliveries')).toContainText('Published');
});

test('a member who manages one form sees and publishes only that form', async ({
  tenant,
  openPortal,
}) => {
  const group = await tenant.createGroup();
  const form = await tenant.publishForm({
    name: FORM_NAME,
    schema: SITE_SCHEMA,
  });
  await tenant.publishForm({
    name: 'Time sheet',
    schema: SITE_SCHEMA,
    groupId: group.id,
  });
  await tenant.setPermission(group.id, 'form', form.id, 'manage');
  const portal = await openPortal(
    await tenant.createMember({ groupIds: [group.id] }),
  );

  await openFormList(portal);
  await expect(portal.getByRole('row')).toHaveText([
    /Name/,
    new RegExp(FORM_NAME),
  ]);
  await expect(getButton(portal, 'New form')).toHaveCount(0);
  await openEditor(portal, FORM_NAME);
  await addField(portal, 'Date', 'Visited on');
  await publishInPortal(portal, { version: 2 });
});

test('after the trial, the editor opens but cannot save', async ({
  stack,
  tenant,
  openPortal,
}) => {
  await tenant.publishForm({ name: FORM_NAME, schema: SITE_SCHEMA });
  await expireTrial(stack, tenant.id);
  const portal = await openPortal(tenant.admin);

  await openEditor(portal, FORM_NAME);

  await expect(portal.getByText('Trial ended').first()).toBeVisible();
  await expect(getButton(portal, 'Save draft')).toBeDisabled();
});

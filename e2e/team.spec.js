import {
  createSharedFolder,
  uploadDocument,
} from '../dev/testing/libraryFixture';
import { createTestEmail } from '../dev/testing/testAccounts';
import { sendTestSubmission } from '../dev/testing/testSubmissions';
import { captureDownload } from './support/downloads';
import { expect, test } from './support/fixtures';
import {
  addColumn,
  addField,
  createFormInPortal,
  getButton,
  getSettings,
  pressPublish,
  publishInPortal,
} from './support/formEditor';
import { getDocumentRow, openSection } from './support/library';
import {
  fillField,
  getField,
  getOutboxItems,
  openForm,
  openTab,
  submitForm,
  syncForms,
} from './support/phoneForm';
import { expireTrial, waitForMail } from './support/serverState';
import {
  acceptInvitation,
  answerDialog,
  createFieldTeam,
  enterInvitations,
  getRow,
  NOTE_SCHEMA,
  openTeamTab,
  openUser,
  setLevel,
  toggleOptions,
} from './support/team';

const NO_FORMS_TEXT = 'No forms shared with you yet.';

const getSectionLinks = portal =>
  portal.getByRole('navigation', { name: 'Main navigation' }).getByRole('link');

test(
  'check 3: a published form reaches a member who was invited by mail',
  { tag: '@acceptance' },
  async ({ stack, tenant, openPage, openPortal, openPhone }) => {
    const email = createTestEmail();
    const portal = await openPortal(tenant.admin);
    await openTeamTab(portal, 'Groups');
    await getButton(portal, 'New group').click();
    await portal.getByLabel('Group name').fill('Technicians');
    await answerDialog(portal, 'Create group');
    await enterInvitations(portal, email);
    await toggleOptions(portal, 'Groups', ['Technicians']);
    await answerDialog(portal, 'Send invitation');

    const mail = await waitForMail(stack, email);
    expect(mail.text).not.toContain(tenant.key);
    await expect(getRow(portal, email)).toContainText('Sent');
    await acceptInvitation(await openPage(mail.links[0]), 'Jonas Berg');
    await expect(getRow(portal, 'Jonas Berg')).toContainText('Technicians');
    const phone = await openPhone({ ...tenant.admin, email });
    await expect(phone.getByText(NO_FORMS_TEXT)).toBeVisible();

    await createFormInPortal(portal, 'Stocktake');
    await addField(portal, 'Text', 'Site');
    await getSettings(portal)
      .getByRole('switch', { name: 'Required', exact: true })
      .click();
    await addField(portal, 'Table', 'Stock');
    await addColumn(portal, 'Text', 'Article');
    await addColumn(portal, 'Number', 'Quantity');
    await publishInPortal(portal, { groupName: 'Technicians' });

    await syncForms(phone);
    await openForm(phone, 'Stocktake');
    await expect(getField(phone, 'Site')).toContainText('*');
    await getButton(phone, 'Add row').click();
    await expect(getField(phone, 'Article')).toBeVisible();
    await expect(getField(phone, 'Quantity')).toBeVisible();
  },
);

test(
  'check 4: a member without a right on a form does not get it',
  { tag: '@acceptance' },
  async ({ tenant, openPhone }) => {
    const { group, member } = await createFieldTeam(tenant);
    const office = await tenant.createGroup('Office');
    const phone = await openPhone(member);
    await tenant.publishForm({
      name: 'Payroll',
      schema: NOTE_SCHEMA,
      groupId: office.id,
    });
    // Published later, so its arrival proves that the sync has passed Payroll.
    await tenant.publishForm({
      name: 'Van check',
      schema: NOTE_SCHEMA,
      groupId: group.id,
    });

    await syncForms(phone);
    await expect(phone.getByText('Van check')).toBeVisible();
    await expect(phone.getByText('Payroll')).toHaveCount(0);
  },
);

test(
  'check 11: after the trial a submission fails and documents still open',
  { tag: '@acceptance' },
  async ({ stack, tenant, openPhone }) => {
    const { group, member } = await createFieldTeam(tenant);
    const phone = await openPhone(member);
    await openForm(phone, 'Site note');
    await fillField(phone, 'Note', 'Valve replaced');
    const folder = await createSharedFolder(tenant, {
      name: 'Manuals',
      groupId: group.id,
    });
    await uploadDocument(tenant.app, folder, 'Boiler.pdf', 'Close the valve');

    await expireTrial(stack, tenant.id);
    await submitForm(phone);
    await expect(getOutboxItems(phone, 'Site note')).toContainText(
      'Trial ended',
    );
    await expect(getOutboxItems(phone, 'Site note')).toContainText(
      'support@example.com',
    );

    const secondPhone = await openPhone(member);
    await openTab(secondPhone, 'Documents');
    await secondPhone.getByRole('button', { name: 'Manuals' }).click();
    const opened = await captureDownload(secondPhone, () =>
      getDocumentRow(secondPhone, 'Boiler.pdf').click(),
    );
    expect(String(opened.bytes)).toBe('Close the valve');
  },
);

test('after the trial the portal names the contact and still deactivates users', async ({
  stack,
  tenant,
  openPortal,
}) => {
  await createFieldTeam(tenant);
  await expireTrial(stack, tenant.id);
  const portal = await openPortal(tenant.admin);
  await openUser(portal, 'Jonas Berg');

  await expect(portal.getByText('contact support@example.com')).toBeVisible();
  await expect(getButton(portal, 'Invite user')).toBeDisabled();
  await getButton(portal, 'Deactivate').click();
  await answerDialog(portal, 'Deactivate');
  await expect(getRow(portal, 'Jonas Berg')).toContainText('Deactivated');
});

test('a revoked and a restored right reach an open phone without a pull', async ({
  tenant,
  openPortal,
  openPhone,
}) => {
  const { member } = await createFieldTeam(tenant);
  const phone = await openPhone(member);
  await expect(phone.getByText('Site note')).toBeVisible();
  const portal = await openPortal(tenant.admin);
  await openTeamTab(portal, 'Rights');

  await setLevel(portal, 'Field team, Forms, Site note', 'No access');
  await expect(phone.getByText(NO_FORMS_TEXT)).toBeVisible();
  await setLevel(portal, 'Field team, Forms, Site note', 'Use');
  await expect(phone.getByText('Site note')).toBeVisible();
});

test('an office processor sees only the permitted submissions, live', async ({
  stack,
  tenant,
  openPortal,
}) => {
  const { form } = await createFieldTeam(tenant);
  const payroll = await tenant.publishForm({
    name: 'Payroll',
    schema: NOTE_SCHEMA,
  });
  await sendTestSubmission(tenant.app, payroll, { values: { Note: 'Bonus' } });
  const office = await tenant.createGroup('Office');
  await tenant.setPermission(office.id, 'submissions', form.id, 'read');
  const portal = await openPortal(
    await tenant.createMember({ groupIds: [office.id] }),
  );

  await expect(getSectionLinks(portal)).toContainText([
    'Dashboard',
    'Submissions',
    'Settings',
  ]);
  await expect(getSectionLinks(portal)).toHaveCount(3);
  await openSection(portal, 'Submissions');
  await sendTestSubmission(tenant.app, form, {
    values: { Note: 'Valve replaced' },
  });
  await expect(getRow(portal, 'To review')).toHaveCount(1);
  await expect(getSectionLinks(portal).nth(1)).toContainText('1');
  await expect(portal.getByText('Payroll')).toHaveCount(0);

  await portal.goto(`${stack.portalUrl}team`);
  await expect(
    portal.getByText('You don’t have access to this page'),
  ).toBeVisible();
});

test('a member who manages a folder starts on Folders & files', async ({
  tenant,
  openPortal,
}) => {
  const { group, member } = await createFieldTeam(tenant);
  await createSharedFolder(tenant, {
    name: 'Manuals',
    groupId: group.id,
    level: 'manage',
  });
  const portal = await openPortal(member);

  await expect(portal).toHaveURL(/\/portal\/files$/);
  await expect(getSectionLinks(portal)).toContainText([
    'Folders & files',
    'Settings',
  ]);
  await expect(getSectionLinks(portal)).toHaveCount(2);
});

test('publishing without any group offers to create one and share the form', async ({
  tenant,
  openPortal,
  openPhone,
}) => {
  const member = await tenant.createMember();
  const portal = await openPortal(tenant.admin);
  await createFormInPortal(portal, 'Stocktake');
  await addField(portal, 'Text', 'Site');
  await pressPublish(portal);
  await answerDialog(portal, 'Create your first group');
  await portal.getByLabel('Group name').fill('Technicians');
  await toggleOptions(portal, 'Members', ['Jonas Berg']);
  await answerDialog(portal, 'Create group');
  await answerDialog(portal, 'Share');

  const phone = await openPhone(member);
  await expect(phone.getByText('Stocktake')).toBeVisible();
});

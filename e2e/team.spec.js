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
import {
  chooseMenuItem,
  chooseOption,
  getDocumentRow,
  openSection,
} from './support/library';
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
import { submitCredentials } from './support/signIn';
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

test('a pasted list is invited, and skipped addresses are named', async ({
  tenant,
  openPortal,
}) => {
  const emails = [createTestEmail(), createTestEmail()];
  const portal = await openPortal(tenant.admin);
  await enterInvitations(portal, `${emails[0]}\nlena.example.com`);
  await answerDialog(portal, 'Send invitation');
  await expect(
    portal.getByText('Not an e-mail address: lena.example.com'),
  ).toBeVisible();

  await portal
    .getByLabel('E-mail addresses')
    .fill(`Jonas <${emails[0]}>; ${emails[1]}\n${tenant.admin.email}`);
  await answerDialog(portal, 'Send 3 invitations');
  await expect(
    portal.getByText(`${tenant.admin.email} already has an account.`),
  ).toBeVisible();
  await answerDialog(portal, 'Done');
  await expect(getRow(portal, 'Sent')).toHaveCount(2);
});

test('an invitation is resent, copied as a link and cancelled', async ({
  stack,
  tenant,
  openPage,
  openPortal,
}) => {
  const email = createTestEmail();
  await tenant.api.invitations.createInvitations({
    emails: [email],
    role: 'member',
    groupIds: [],
  });
  const firstMail = await waitForMail(stack, email);
  const portal = await openPortal(tenant.admin);
  await openTeamTab(portal, 'Users');

  await chooseMenuItem(portal, email, 'Resend');
  await waitForMail(stack, email, 1);
  const page = await openPage(firstMail.links[0]);
  await expect(page.getByText('This invitation no longer works')).toBeVisible();

  await chooseMenuItem(portal, email, 'Copy link');
  await page.goto(await portal.getByTestId('invitation-link').textContent());
  await expect(page.getByText('Join Nordlicht Service')).toBeVisible();
  await answerDialog(portal, 'Done');

  await chooseMenuItem(portal, email, 'Cancel invitation');
  await answerDialog(portal, 'Cancel invitation');
  await expect(getRow(portal, email)).toHaveCount(0);
  await page.reload();
  await expect(page.getByText('This invitation no longer works')).toBeVisible();
});

test('a revoked phone returns to Sign in and needs the key again', async ({
  tenant,
  openPortal,
  openPhone,
}) => {
  const { member } = await createFieldTeam(tenant);
  const phone = await openPhone(member);
  const portal = await openPortal(tenant.admin);
  await openUser(portal, 'Jonas Berg');
  await portal.getByRole('button', { name: /^Revoke / }).click();
  await answerDialog(portal, 'Revoke');

  await expect(portal.getByText('Not signed in on any device.')).toBeVisible();
  await expect(
    phone.getByText('An admin has signed this device out.'),
  ).toBeVisible();
  await submitCredentials(phone, member);
  await expect(phone.getByText('Scan your organisation key')).toBeVisible();
});

test('a deactivated user signs in again only after reactivation', async ({
  tenant,
  openPortal,
  openPhone,
}) => {
  const { member } = await createFieldTeam(tenant);
  const portal = await openPortal(tenant.admin);
  await openUser(portal, 'Jonas Berg');
  await getButton(portal, 'Deactivate').click();
  await answerDialog(portal, 'Deactivate');
  await expect(getRow(portal, 'Jonas Berg')).toContainText('Deactivated');

  const phone = await openPhone();
  await submitCredentials(phone, member);
  await expect(
    phone.getByText('The e-mail address or password is wrong.'),
  ).toBeVisible();
  await getButton(portal, 'Reactivate').click();
  await expect(getRow(portal, 'Jonas Berg')).toContainText('Member');
  await submitCredentials(phone, member);
  await expect(phone.getByText('Scan your organisation key')).toBeVisible();
});

test('a changed role reaches the open portal and the audit log', async ({
  tenant,
  openPortal,
}) => {
  const { member } = await createFieldTeam(tenant);
  const memberPortal = await openPortal(member);
  await expect(
    memberPortal.getByText('Your forms are in the app'),
  ).toBeVisible();
  const portal = await openPortal(tenant.admin);
  await openUser(portal, 'Jonas Berg');
  await portal.getByRole('combobox', { name: 'Role' }).click();
  await portal.getByRole('option', { name: 'Admin' }).click();
  await getButton(portal, 'Save changes').click();

  await openSection(memberPortal, 'Audit log');
  await expect(getRow(memberPortal, 'Form published')).toContainText(
    'Site note · Version 1',
  );
  await chooseOption(memberPortal, 'Event', 'Role changed');
  await expect(memberPortal.getByRole('row')).toHaveCount(2);
  await expect(getRow(memberPortal, 'Role changed')).toContainText(
    'Jonas Berg · Admin',
  );
});

test('the last admin cannot give up the role', async ({
  tenant,
  openPortal,
}) => {
  const portal = await openPortal(tenant.admin);
  await openUser(portal, 'Petra Vogt');
  await portal.getByRole('combobox', { name: 'Role' }).click();
  await portal.getByRole('option', { name: 'Member' }).click();
  await getButton(portal, 'Save changes').click();
  await answerDialog(portal, 'Give up role');

  await expect(
    portal.getByText('Your organisation needs one active admin.'),
  ).toBeVisible();
});

test('a group is renamed, loses a member and is deleted', async ({
  tenant,
  openPortal,
}) => {
  await createFieldTeam(tenant);
  const portal = await openPortal(tenant.admin);
  await openTeamTab(portal, 'Groups');
  await getRow(portal, 'Jonas Berg').click();
  await portal.getByLabel('Group name').fill('Installers');
  await toggleOptions(portal, 'Members', ['Jonas Berg']);
  await answerDialog(portal, 'Save');
  await expect(getRow(portal, 'Installers')).toContainText('No members yet');

  await chooseMenuItem(portal, 'Installers', 'Delete group');
  await answerDialog(portal, 'Delete group');
  await expect(portal.getByText('No groups yet')).toBeVisible();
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

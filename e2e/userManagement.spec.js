import { createTestEmail } from '../dev/testing/testAccounts';
import { expect, test } from './support/fixtures';
import { getButton } from './support/formEditor';
import { chooseMenuItem, chooseOption, openSection } from './support/library';
import { waitForMail } from './support/serverState';
import { submitCredentials } from './support/signIn';
import {
  answerDialog,
  createFieldTeam,
  enterInvitations,
  getRow,
  openTeamTab,
  openUser,
  toggleOptions,
} from './support/team';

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

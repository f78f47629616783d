import { SAMPLE_PHOTO } from '../dev/testing/sampleImages';
import { createTestEmail, TEST_PASSWORD } from '../dev/testing/testAccounts';
import { expect, test } from './support/fixtures';
import { getButton } from './support/formEditor';
import { openSection } from './support/library';
import { chooseFiles } from './support/phoneDevice';
import { findPlaintextOnServer, waitForMail } from './support/serverState';
import { signInOnPortal, submitCredentials, submitKey } from './support/signIn';
import { answerDialog, createFieldTeam } from './support/team';

const NEW_PASSWORD = 'staple battery horse';

const openSettings = async (openPortal, account) => {
  const portal = await openPortal(account);
  await openSection(portal, 'Settings');
  return portal;
};

const openSecondTab = async portal => {
  const tab = await portal.context().newPage();
  await tab.goto(portal.url());
  return tab;
};

test('a mailed link resets a password once', async ({
  stack,
  tenant,
  openPage,
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.getByLabel('E-mail').fill(tenant.admin.email);
  await getButton(phone, 'Forgot password?').click();
  await getButton(phone, 'Send link').click();
  await getButton(
    phone.getByRole('main').filter({ hasText: 'Check your inbox' }),
    'Back to sign in',
  ).click();

  const { links } = await waitForMail(stack, tenant.admin.email);
  const page = await openPage(links[0]);
  const savePassword = async () => {
    await page.getByLabel('New password').fill(NEW_PASSWORD);
    await getButton(page, 'Save password').click();
  };
  await savePassword();
  await expect(page.getByText('Password changed')).toBeVisible();
  await submitCredentials(phone, { ...tenant.admin, password: NEW_PASSWORD });
  await expect(phone.getByText('Scan your organisation key')).toBeVisible();

  await page.reload();
  await savePassword();
  await expect(page.getByText('This link no longer works')).toBeVisible();
});

test('after a password change the phone asks for it and keeps its forms', async ({
  tenant,
  openPortal,
  openPhone,
}) => {
  const { member } = await createFieldTeam(tenant);
  const phone = await openPhone(member);
  await expect(phone.getByText('Site note')).toBeVisible();
  const portal = await openSettings(openPortal, member);
  await getButton(portal, 'Change password').click();
  await portal.getByLabel('Current password').fill(member.password);
  await portal.getByLabel('New password').fill(NEW_PASSWORD);
  await answerDialog(portal, 'Change password');

  await answerDialog(phone, 'Later');
  await expect(phone.getByText('Site note')).toBeVisible();
  await getButton(phone, 'Sign in').click();
  await phone.getByLabel('Password').fill(NEW_PASSWORD);
  await answerDialog(phone, 'Sign in');
  await expect(getButton(phone, 'Sign in')).toHaveCount(0);
});

test('the key shows only after the right password, and prints as a sheet', async ({
  tenant,
  openPortal,
}) => {
  const portal = await openSettings(openPortal, tenant.admin);
  await getButton(portal, 'Show organisation key').click();
  await portal.getByLabel('Password').fill('not the password');
  await answerDialog(portal, 'Show key');
  await expect(portal.getByText('This password is wrong.')).toBeVisible();
  await expect(portal.getByText(tenant.key)).toHaveCount(0);

  await portal.getByLabel('Password').fill(tenant.admin.password);
  await answerDialog(portal, 'Show key');
  await expect(portal.getByTestId('tenant-key')).toHaveText(tenant.key);

  await portal.emulateMedia({ media: 'print' });
  await portal.evaluate(() => window.dispatchEvent(new Event('beforeprint')));
  await expect(portal.getByRole('article')).toContainText(tenant.key);
  await expect(portal.getByTestId('tenant-key')).toBeHidden();
});

test('a member’s settings offer neither the key nor the letterhead', async ({
  tenant,
  openPortal,
}) => {
  const portal = await openSettings(openPortal, await tenant.createMember());

  await expect(portal.getByText('Your devices')).toBeVisible();
  await expect(portal.getByText(/organisation key|letterhead/)).toHaveCount(0);
});

test('the key lasts for the tab by default', async ({ tenant, openPortal }) => {
  const tab = await openSecondTab(await openPortal(tenant.admin));

  await submitCredentials(tab, tenant.admin);
  await expect(tab.getByText('Unlock this browser')).toBeVisible();
});

test('a remembered browser opens a new tab unlocked, until sign-out', async ({
  tenant,
  openPortal,
}) => {
  const portal = await openPortal();
  await submitCredentials(portal, tenant.admin);
  await portal.getByRole('checkbox', { name: 'Remember this browser' }).click();
  await submitKey(portal, tenant.key);
  await expect(getButton(portal, 'New form')).toBeVisible();

  const tab = await openSecondTab(portal);
  await expect(getButton(tab, 'New form')).toBeVisible();
  await getButton(tab, 'Sign out').click();
  await answerDialog(tab, 'Sign out');
  await submitCredentials(tab, tenant.admin);
  await expect(tab.getByText('Unlock this browser')).toBeVisible();
});

test('sign-up with a taken address returns to the form and keeps the key', async ({
  stack,
  tenant,
  openPage,
}) => {
  const page = await openPage(`${stack.portalUrl}sign-up`);
  await page.getByLabel('Organisation name').fill('Falk Heating');
  await page.getByLabel('Your name').fill('Greta Falk');
  await page.getByLabel('E-mail').fill(tenant.admin.email);
  await page.getByLabel('Password').fill(TEST_PASSWORD);
  await getButton(page, 'Continue').click();
  const key = await page.getByTestId('tenant-key').textContent();
  await page.getByRole('checkbox').click();
  await getButton(page, 'Continue to dashboard').click();

  await expect(page.getByLabel('E-mail')).toHaveAccessibleDescription(
    /already exists/,
  );
  await page.getByLabel('E-mail').fill(createTestEmail());
  await getButton(page, 'Continue').click();
  await expect(page.getByTestId('tenant-key')).toHaveText(key);
});

test('the letterhead is stored encrypted and shown in another browser', async ({
  stack,
  tenant,
  openPortal,
}) => {
  const address = 'Leuchtturmweg 12\n24103 Kiel';
  const portal = await openSettings(openPortal, tenant.admin);
  await chooseFiles(portal, () => getButton(portal, 'Choose logo').click(), {
    name: 'logo.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(SAMPLE_PHOTO.bytes),
  });
  await expect(getButton(portal, 'Replace logo')).toBeVisible();
  await portal.getByLabel('Address').fill(address);
  await getButton(portal, 'Save changes').click();
  await expect(portal.getByText('Letterhead saved')).toBeVisible();

  const otherPortal = await openSettings(openPortal, tenant.admin);
  await expect(otherPortal.getByLabel('Address')).toHaveValue(address);
  await expect(otherPortal.getByRole('img', { name: 'Logo' })).toHaveAttribute(
    'src',
    /^data:image\/jpeg/,
  );
  expect(await findPlaintextOnServer(stack, ['Leuchtturmweg'])).toEqual([]);
});

test('language and appearance survive a reload', async ({
  tenant,
  openPortal,
}) => {
  const portal = await openSettings(openPortal, tenant.admin);
  await portal.getByRole('radio', { name: 'Dark' }).click();
  await portal.getByRole('radio', { name: 'Deutsch' }).click();
  await portal.reload();

  await expect(portal).toHaveTitle('Einstellungen · Sealsheet');
  await expect(portal.locator('html')).toHaveAttribute('lang', 'de');
  await expect(portal.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test('a link still leads to its page after sign-in and unlock', async ({
  stack,
  tenant,
  openPage,
}) => {
  const portal = await openPage(`${stack.portalUrl}team?tab=groups`);
  await signInOnPortal(portal, tenant.admin);

  await expect(portal.getByRole('tab', { name: 'Groups' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

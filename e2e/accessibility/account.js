import { createTestEmail } from '../../dev/testing/testAccounts';
import { expectAccessibleOnceShown } from '../support/expectAccessibleOnceShown';
import { test } from '../support/fixtures';
import { getButton } from '../support/formEditor';
import { openTab } from '../support/phoneForm';
import { waitForMail } from '../support/serverState';
import { submitCredentials, submitKey } from '../support/signIn';
import { acceptInvitation, answerDialog } from '../support/team';

for (const colorScheme of ['light', 'dark']) {
  test(`the portal's account pages are accessible in ${colorScheme} mode`, async ({
    stack,
    tenant,
    openPortal,
  }) => {
    test.slow();
    const email = createTestEmail();
    await tenant.api.invitations.createInvitations({
      emails: [email],
      role: 'member',
      groupIds: [],
    });
    const page = await openPortal(null, { colorScheme });

    await getButton(page, 'Sign in').click();
    await expectAccessibleOnceShown(page, 'Enter your password.');
    await getButton(page, 'Create an organisation').click();
    await page.getByLabel('Organisation name').fill('Falk Heating');
    await page.getByLabel('Your name').fill('Greta Falk');
    await page.getByLabel('E-mail').fill(email);
    await page.getByLabel('Password').fill(tenant.admin.password);
    await expectAccessibleOnceShown(page, 'Create your organisation');
    await getButton(page, 'Continue').click();
    await expectAccessibleOnceShown(page, 'I have stored this key');
    await page.goto(`${stack.portalUrl}reset-password?code=unknown`);
    await expectAccessibleOnceShown(page, 'Choose a new password');
    await page.goto((await waitForMail(stack, email)).links[0]);
    await expectAccessibleOnceShown(page, 'Join Nordlicht Service');
    await acceptInvitation(page, 'Jonas Berg');
    await expectAccessibleOnceShown(page, 'Get the app');
    await getButton(page, 'Continue in this browser').click();
    await submitCredentials(page, tenant.admin);
    await submitKey(page, 'too short');
    await expectAccessibleOnceShown(page, 'This is not a Sealsheet key.');
  });

  test(`the phone's account screens are accessible in ${colorScheme} mode`, async ({
    tenant,
    openPhone,
  }) => {
    test.slow();
    const { password } = tenant.admin;
    const page = await openPhone(null, { colorScheme });

    await expectAccessibleOnceShown(page, 'Use the account your office set up');
    await getButton(page, 'Forgot password?').click();
    await expectAccessibleOnceShown(page, 'Forgot your password?');
    await getButton(page, 'Back to sign in').click();
    await submitCredentials(page, tenant.admin);
    await expectAccessibleOnceShown(page, 'Hold the code inside the frame');
    await submitKey(page, tenant.key);
    await openTab(page, 'Settings');
    await page.getByRole('button', { name: 'Show organisation key' }).click();
    await page.getByLabel('Password', { exact: true }).fill(password);
    await getButton(page, 'Show key').click();
    await expectAccessibleOnceShown(page, tenant.key);
    await getButton(page, 'Done').click();
    await page.getByRole('button', { name: 'Change password' }).click();
    await expectAccessibleOnceShown(page, 'Current password');
    await tenant.api.auth.changePassword({
      currentPassword: password,
      newPassword: `new ${password}`,
    });
    await expectAccessibleOnceShown(page, 'Your session has ended.');
    await answerDialog(page, 'Later');
    await expectAccessibleOnceShown(page, 'Sign in to send and sync.');
  });
}

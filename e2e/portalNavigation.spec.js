import { expect, test } from './support/fixtures';
import { getButton } from './support/formEditor';
import { openSection } from './support/library';
import { answerDialog } from './support/team';

const openUnsavedSettings = async ({ tenant, openPortal }) => {
  const portal = await openPortal(tenant.admin);
  await openSection(portal, 'Audit log');
  await expect(portal).toHaveURL(/audit-log$/);
  await openSection(portal, 'Settings');
  await portal.getByLabel('Address').fill('Hafenstraße 1');
  return portal;
};

test('back and forward restore the page, its URL and its title', async ({
  stack,
  tenant,
  openPortal,
}) => {
  const portal = await openPortal(tenant.admin);
  await openSection(portal, 'Audit log');
  await expect(portal).toHaveTitle('Audit log · Sealsheet');

  await portal.goBack();
  await expect(portal).toHaveURL(stack.portalUrl);
  await expect(portal).toHaveTitle(/Petra · Sealsheet$/);
  await portal.goForward();
  await expect(portal).toHaveURL(`${stack.portalUrl}audit-log`);
  await expect(portal).toHaveTitle('Audit log · Sealsheet');
});

test('an unknown URL shows a page that leads to the start', async ({
  stack,
  tenant,
  openPortal,
}) => {
  const portal = await openPortal(tenant.admin);
  await portal.goto(`${stack.portalUrl}no/such/page`);
  await getButton(portal, 'Go to the start page').click();

  await expect(portal).toHaveURL(stack.portalUrl);
});

for (const [trigger, leavePage] of [
  ['the sidebar', portal => openSection(portal, 'Audit log')],
  ['the back button', portal => portal.goBack()],
]) {
  test(`${trigger} asks before it discards unsaved changes`, async ({
    tenant,
    openPortal,
  }) => {
    const portal = await openUnsavedSettings({ tenant, openPortal });
    await leavePage(portal);
    await answerDialog(portal, 'Stay');
    await expect(portal).toHaveURL(/settings$/);
    await expect(portal.getByLabel('Address')).toHaveValue('Hafenstraße 1');

    await leavePage(portal);
    await answerDialog(portal, 'Leave');
    await expect(portal).toHaveURL(/audit-log$/);
    await expect(
      portal.getByRole('heading', { name: 'Audit log' }),
    ).toBeVisible();
  });
}

test('closing the tab asks while there are unsaved changes', async ({
  tenant,
  openPortal,
}) => {
  const portal = await openUnsavedSettings({ tenant, openPortal });
  const [dialog] = await Promise.all([
    portal.waitForEvent('dialog'),
    portal.close({ runBeforeUnload: true }),
  ]);

  expect(dialog.type()).toBe('beforeunload');
  await dialog.dismiss();
});

test('a select is searched and chosen by keyboard', async ({
  tenant,
  openPortal,
}) => {
  const portal = await openPortal(tenant.admin);
  await openSection(portal, 'Audit log');
  const select = portal.getByRole('combobox', { name: 'Event' });
  await select.press('Space');
  await expect(portal.getByRole('textbox', { name: 'Search' })).toBeFocused();
  await portal.keyboard.type('PASSWORD');
  await portal.keyboard.press('ArrowDown');
  await portal.keyboard.press('Enter');

  await expect(select).toContainText('Password reset');
  await expect(select).toBeFocused();
  await expect(portal.getByRole('listbox')).toHaveCount(0);
});

test('a page that cannot load offline says so and offers no reload', async ({
  tenant,
  openPortal,
}) => {
  const portal = await openPortal(tenant.admin);
  await expect(portal.getByText('Getting started')).toBeVisible();
  await portal.context().setOffline(true);
  await openSection(portal, 'Tasks');

  await expect(portal.getByText('No connection to the server')).toBeVisible();
  await expect(getButton(portal, 'Retry')).toHaveCount(0);
});

test('the URL of a form that does not exist leads to the form list', async ({
  stack,
  tenant,
  openPortal,
}) => {
  const portal = await openPortal(tenant.admin);
  await portal.goto(`${stack.portalUrl}forms/${crypto.randomUUID()}`);
  await getButton(portal, 'Show all forms').click();

  await expect(portal).toHaveURL(`${stack.portalUrl}forms`);
});

test('truncated text and icon-only buttons have a tooltip', async ({
  tenant,
  openPortal,
}) => {
  const displayName = 'Maximiliane von Schönburg-Waldenburg-Hartenstein';
  const portal = await openPortal(await tenant.createMember({ displayName }));
  const name = portal.getByRole('navigation').getByText(displayName);
  const button = getButton(portal.getByRole('navigation'), 'Sign out');
  await name.hover();
  await button.hover();

  await expect(name).toHaveAttribute('title', displayName);
  await expect(button).toHaveAttribute('title', 'Sign out');
});

test('a drawer returns the focus to the row that opened it', async ({
  tenant,
  openPortal,
}) => {
  await tenant.createMember({ displayName: 'Jonas Berg' });
  const portal = await openPortal(tenant.admin);
  await openSection(portal, 'Users & groups');
  const rowButton = portal.getByRole('button', { name: 'Jonas Berg' });
  await rowButton.press('Enter');
  await expect(portal.getByRole('complementary')).toBeFocused();
  await portal.keyboard.press('Escape');

  await expect(rowButton).toBeFocused();
});

import { expect, test } from './support/fixtures';
import { getButton } from './support/formEditor';
import {
  answerDialog,
  createFieldTeam,
  enterInvitations,
  getRow,
  openUser,
  toggleOptions,
} from './support/team';

const getDrawer = portal =>
  portal.getByRole('complementary', { name: 'Jonas Berg' });

for (const [trigger, closeDrawer] of [
  ['the close button', portal => getButton(getDrawer(portal), 'Close').click()],
  ['Escape', portal => getDrawer(portal).press('Escape', { delay: 100 })],
  ['another user', portal => getRow(portal, 'Admin').click()],
  [
    'another tab',
    portal => portal.getByRole('tab', { name: 'Rights' }).click(),
  ],
]) {
  test(`${trigger} asks before it discards a user's unsaved groups`, async ({
    tenant,
    openPortal,
  }) => {
    await createFieldTeam(tenant);
    const portal = await openPortal(tenant.admin);
    await openUser(portal, 'Jonas Berg');
    await toggleOptions(portal, 'Groups', ['Field team']);

    await closeDrawer(portal);
    await answerDialog(portal, 'Keep editing');
    await expect(getButton(portal, 'Save changes')).toBeEnabled();

    await closeDrawer(portal);
    await answerDialog(portal, 'Discard');
    await expect(getDrawer(portal)).toHaveCount(0);
  });
}

test('Escape asks before it discards addresses to invite', async ({
  tenant,
  openPortal,
}) => {
  const portal = await openPortal(tenant.admin);
  await enterInvitations(portal, 'lena@example.com');
  await portal.keyboard.press('Escape');
  await answerDialog(portal, 'Keep editing');

  await expect(portal.getByLabel('E-mail addresses')).toHaveValue(
    'lena@example.com',
  );
});

import { createSharedFolder } from '../../dev/testing/libraryFixture';
import { createTestEmail } from '../../dev/testing/testAccounts';
import { expectAccessibleOnceShown } from '../support/expectAccessibleOnceShown';
import { test } from '../support/fixtures';
import { getButton } from '../support/formEditor';
import { openSection } from '../support/library';
import { expireTrial } from '../support/serverState';
import {
  answerDialog,
  createFieldTeam,
  getLevelPicker,
  getRow,
  openTeamTab,
  openUser,
} from '../support/team';

for (const colorScheme of ['light', 'dark']) {
  test(`team, audit log and settings are accessible in ${colorScheme} mode`, async ({
    stack,
    tenant,
    openPortal,
  }) => {
    test.slow();
    const { group } = await createFieldTeam(tenant);
    const folder = await createSharedFolder(tenant, {
      name: 'Manuals',
      groupId: group.id,
      level: 'manage',
    });
    await createSharedFolder(tenant, { name: 'Boilers', parentId: folder.id });
    await tenant.api.invitations.createInvitations({
      emails: [createTestEmail()],
      role: 'member',
      groupIds: [],
    });
    const page = await openPortal(tenant.admin, { colorScheme });

    await openUser(page, 'Petra Vogt');
    await expectAccessibleOnceShown(page, 'This browser');
    await getButton(page, 'Invite user').click();
    await page
      .getByRole('dialog')
      .getByRole('combobox', { name: 'Groups' })
      .click();
    await expectAccessibleOnceShown(page, 'Done');
    await answerDialog(page, 'Done');
    await answerDialog(page, 'Cancel');
    await openTeamTab(page, 'Groups');
    await expectAccessibleOnceShown(page, '1 user');
    await getRow(page, 'Field team').click();
    await expectAccessibleOnceShown(page, 'Group name');
    await answerDialog(page, 'Cancel');
    await openTeamTab(page, 'Rights');
    await expectAccessibleOnceShown(page, 'Boilers');
    await getLevelPicker(page, 'Field team, Folders, Boilers').click();
    await expectAccessibleOnceShown(page, 'Same as the folder above');
    await page.keyboard.press('Escape');
    await openSection(page, 'Audit log');
    await page.getByRole('combobox', { name: 'Event' }).click();
    await expectAccessibleOnceShown(page, 'Organisation created');

    await expireTrial(stack, tenant.id);
    await page.goto(`${stack.portalUrl}settings`);
    await expectAccessibleOnceShown(page, 'Trial ended');
    await getButton(page, 'Show organisation key').click();
    await page.getByLabel('Password').fill(tenant.admin.password);
    await answerDialog(page, 'Show key');
    await expectAccessibleOnceShown(page, tenant.key);
    await page.goto(`${stack.portalUrl}missing`);
    await expectAccessibleOnceShown(page, 'Page not found');
  });
}

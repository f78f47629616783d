import { createSharedFolder } from '../dev/testing/libraryFixture';
import { expect, test } from './support/fixtures';
import {
  chooseLevel,
  createFieldTeam,
  getLevelPicker,
  openTeamTab,
  setLevel,
} from './support/team';

const FORM_CELL = 'Field team, Forms, Site note';

test('a subfolder shows the level that it inherits', async ({
  tenant,
  openPortal,
}) => {
  await tenant.createGroup();
  const manuals = await createSharedFolder(tenant, { name: 'Manuals' });
  await createSharedFolder(tenant, { name: 'Boilers', parentId: manuals.id });
  const portal = await openPortal(tenant.admin);
  await openTeamTab(portal, 'Rights');
  await setLevel(portal, 'Field team, Folders, Manuals', 'Read');

  await portal.reload();
  await expect(
    getLevelPicker(portal, 'Field team, Folders, Boilers'),
  ).toHaveAccessibleName(/Read, from the folder above$/);
});

test('a change that does not reach the server is withdrawn', async ({
  tenant,
  openPortal,
}) => {
  await createFieldTeam(tenant);
  const portal = await openPortal(tenant.admin);
  await openTeamTab(portal, 'Rights');
  await expect(getLevelPicker(portal, FORM_CELL)).toHaveText(/Use/);
  await portal.route('**/permissions', route => route.abort());
  await chooseLevel(portal, FORM_CELL, 'Manage');

  await expect(portal.getByText('A change was not saved.')).toBeVisible();
  await expect(getLevelPicker(portal, FORM_CELL)).toHaveText(/Use/);
});

test('the keyboard reaches and changes a cell outside the viewport', async ({
  tenant,
  openPortal,
}) => {
  for (let number = 1; number <= 12; number++) {
    await tenant.createGroup(`Group ${number}`);
  }
  for (let number = 1; number <= 30; number++) {
    await createSharedFolder(tenant, { name: `Site ${number}` });
  }
  const portal = await openPortal(tenant.admin);
  await openTeamTab(portal, 'Rights');
  const lastCell = getLevelPicker(portal, 'Group 12, Folders, Site 30');
  const pressUntilFocused = (key, cell) =>
    expect(async () => {
      await portal.keyboard.press(key);
      await expect(cell).toBeFocused({ timeout: 1 });
    }).toPass({ intervals: [0] });
  await getLevelPicker(portal, 'Group 1, Folders, Site 1').waitFor();
  await expect(lastCell).toHaveCount(0);

  await portal.getByLabel('Filter items').press('Tab');
  await pressUntilFocused(
    'ArrowDown',
    getLevelPicker(portal, 'Group 1, Folders, Site 30'),
  );
  await pressUntilFocused('ArrowRight', lastCell);
  await portal.keyboard.press('Enter');
  await expect(portal.getByRole('menu')).toBeFocused();
  await portal.keyboard.press('ArrowDown');
  await portal.keyboard.press('Enter');

  await expect(lastCell).toHaveText(/Read/);
  await expect(lastCell).toBeFocused();
  await expect(lastCell).toBeInViewport();
});

test("another admin's change appears in the open matrix", async ({
  tenant,
  openPortal,
}) => {
  const { group, form } = await createFieldTeam(tenant);
  const portal = await openPortal(tenant.admin);
  await openTeamTab(portal, 'Rights');
  await expect(getLevelPicker(portal, FORM_CELL)).toHaveText(/Use/);
  await tenant.setPermission(group.id, 'form', form.id, 'manage');

  await expect(getLevelPicker(portal, FORM_CELL)).toHaveText(/Manage/);
});

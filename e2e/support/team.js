import { expect } from '@playwright/test';
import { createField, createSchema } from '../../dev/testing/formBuilders';
import { TEST_PASSWORD } from '../../dev/testing/testAccounts';
import { getButton } from './formEditor';
import { openSection } from './library';

export const NOTE_SCHEMA = createSchema([createField('text', 'Note')]);

export const getRow = (portal, text) =>
  portal.getByRole('row').filter({ hasText: text });

export const openTeamTab = async (portal, name) => {
  await openSection(portal, 'Users & groups');
  await portal.getByRole('tab', { name }).click();
};

export const openUser = async (portal, displayName) => {
  await openTeamTab(portal, 'Users');
  await getRow(portal, displayName).click();
};

/** Presses the button `name` in the topmost dialog. */
export const answerDialog = (page, name) =>
  getButton(page.getByRole('dialog').last(), name).click();

/** Toggles options of a multiple selection. */
export const toggleOptions = async (portal, label, names) => {
  await portal.getByRole('combobox', { name: label }).click();
  for (const name of names) {
    await portal.getByRole('option', { name }).click();
  }
  await answerDialog(portal, 'Done');
};

/** Returns the matrix cell with `path`, such as 'Office, Forms, Time sheet'. */
export const getLevelPicker = (portal, path) =>
  portal.getByRole('button', { name: `${path}:` });

export const chooseLevel = async (portal, path, level) => {
  await getLevelPicker(portal, path).click();
  await portal.getByRole('menuitem', { name: new RegExp(`^${level}`) }).click();
};

/** Chooses a level, and waits until the server has it. */
export const setLevel = async (portal, path, level) => {
  await chooseLevel(portal, path, level);
  await expect(portal.getByText('Saved.', { exact: true })).toBeVisible();
};

/** Opens the invitation dialog and enters `text`. */
export const enterInvitations = async (portal, text) => {
  await openTeamTab(portal, 'Users');
  await getButton(portal, 'Invite user').click();
  await portal.getByLabel('E-mail addresses').fill(text);
};

/** Creates an account with TEST_PASSWORD on an open invitation page. */
export const acceptInvitation = async (page, displayName) => {
  await page.getByLabel('Your name').fill(displayName);
  await page.getByLabel('Password').fill(TEST_PASSWORD);
  await getButton(page, 'Create account').click();
  await expect(page.getByText('Your account is ready')).toBeVisible();
};

/** Creates the group "Field team" with the member Jonas Berg and the shared form "Site note". */
export const createFieldTeam = async tenant => {
  const group = await tenant.createGroup();
  const member = await tenant.createMember({ groupIds: [group.id] });
  const form = await tenant.publishForm({
    name: 'Site note',
    schema: NOTE_SCHEMA,
    groupId: group.id,
  });
  return { group, member, form };
};

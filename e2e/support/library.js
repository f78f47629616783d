import { expect } from '@playwright/test';

/** Opens a section of the portal through the sidebar. */
export const openSection = (portal, name) =>
  portal.getByRole('link', { name }).click();

/** Chooses `title` in the menu of the folder, file or contact `name`. */
export const chooseMenuItem = async (portal, name, title) => {
  await portal
    .getByRole('button', { name: `More actions for ${name}` })
    .click();
  await portal.getByRole('menuitem', { name: title }).click();
};

export const chooseOption = async (portal, label, name) => {
  await portal.getByRole('combobox', { name: label }).click();
  await portal.getByRole('option', { name, exact: true }).click();
};

/** Answers the open dialog that asks for a name. */
export const submitName = async (portal, name) => {
  const input = portal.getByRole('dialog').getByRole('textbox');
  await input.fill(name);
  await input.press('Enter');
  await expect(input).toBeHidden();
};

/** Returns the phone's row of the file `name`. */
export const getDocumentRow = (phone, name) =>
  phone.getByRole('button').filter({ hasText: name });

import { expect } from '@playwright/test';

// Helpers for the form editor in English. A `scope` is the settings panel, or a group in it.

export const getButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true });

export const getInput = (scope, name) =>
  scope.getByRole('textbox', { name, exact: true });

export const getFieldList = page =>
  page.getByRole('region', { name: 'Form fields' });

export const getSettings = page =>
  page.getByRole('region', { name: 'Settings panel' });

export const getColumnSettings = page =>
  page.getByRole('group', { name: 'Column settings' });

export const openFormList = page =>
  page.getByRole('navigation').getByRole('link', { name: 'Forms' }).click();

/** Opens the editor of the existing form `name`. */
export const openEditor = async (page, name) => {
  await openFormList(page);
  await page.getByRole('table').getByText(name, { exact: true }).click();
  await expect(getFieldList(page)).toBeVisible();
};

/** Creates a form, blank or from the template `templateName`, and opens its editor. */
export const createFormInPortal = async (page, name, templateName) => {
  await openFormList(page);
  await getButton(page, 'New form').click();
  await getButton(
    page,
    templateName ? `Use template: ${templateName}` : 'Start blank',
  ).click();
  await getInput(page, 'Form name').fill(name);
  await getButton(page, 'Create form').click();
  await expect(getFieldList(page)).toBeVisible();
};

/** Returns the labels of the items in a reorderable list, in order. */
export const listLabels = scope =>
  scope
    .getByRole('button', { name: /^Move / })
    .evaluateAll(handles =>
      handles.map(handle => handle.ariaLabel.replace(/^Move /, '')),
    );

export const selectField = (page, label) =>
  getButton(getFieldList(page), `Edit ${label}`).click();

/** Drags `source` with the mouse to a point of the viewport, and keeps the button down. */
export const startDrag = async (source, { x, y }) => {
  const { mouse } = source.page();
  await source.hover();
  await mouse.down();
  await mouse.move(x, y, { steps: 6 });
};

/** Drags `source` to the top edge of `target`, or to the bottom of the field list without one. */
export const dragBefore = async (source, target) => {
  const page = source.page();
  const { x, y, width, height } = await (
    target ?? getFieldList(page)
  ).boundingBox();
  await startDrag(source, {
    x: x + width / 2,
    y: target ? y : y + height - 20,
  });
  await expect(page.getByText(/ is at position \d+\.$/)).toBeAttached();
  await page.mouse.up();
  await expect(page.getByText(/^Dropped /).first()).toBeAttached();
};

/** Drags a field type from the palette to the end of the form, and labels the field. */
export const dragField = async (page, typeName, label) => {
  await dragBefore(getButton(page, `Add ${typeName} field`));
  await expect(getInput(getSettings(page), 'Label')).toHaveValue(typeName);
  await getInput(getSettings(page), 'Label').fill(label);
};

/** Adds a field with a click, and labels it. */
export const addField = async (page, typeName, label) => {
  await getButton(page, `Add ${typeName} field`).click();
  await getInput(getSettings(page), 'Label').fill(label);
};

/** Adds a column to the selected table, and returns its settings. */
export const addColumn = async (page, typeName, label) => {
  await getButton(page, 'Add column').click();
  await page.getByRole('menuitem', { name: typeName, exact: true }).click();
  await getInput(getColumnSettings(page), 'Label').fill(label);
  return getColumnSettings(page);
};

export const selectOption = async (scope, label, option) => {
  const combobox = scope.getByRole('combobox', { name: label, exact: true });
  await combobox.click();
  await combobox
    .page()
    .getByRole('option', { name: option, exact: true })
    .click();
};

/** Pastes `text` into the focused input through the clipboard. */
export const pasteText = async (page, text) => {
  await page.context().grantPermissions(['clipboard-write']);
  await page.evaluate(content => navigator.clipboard.writeText(content), text);
  await page.keyboard.press('ControlOrMeta+v');
};

/** Replaces the options with a pasted list. `targetLabels` are the fields that its further columns fill. */
export const pasteOptions = async (scope, text, targetLabels = []) => {
  await getButton(scope, 'Paste a list').click();
  const dialog = scope.page().getByRole('dialog', { name: /^Options of/ });
  await getInput(dialog, 'List of options').focus();
  await pasteText(scope.page(), text);
  for (const [index, label] of targetLabels.entries()) {
    await selectOption(dialog, `Column ${index + 2} fills`, label);
  }
  await getButton(dialog, 'Use this list').click();
};

export const pressPublish = page =>
  page.getByRole('button', { name: /^Publish v\d+$/ }).click();

/** Publishes the form, and shares it with the group `groupName` if one is given. */
export const publishInPortal = async (
  page,
  { version = 1, groupName } = {},
) => {
  await pressPublish(page);
  await expect(
    page.getByText(`Version ${version} is live on devices`),
  ).toBeVisible();
  if (groupName) {
    await page.getByRole('checkbox', { name: groupName }).click();
    await getButton(page, 'Share').click();
    await expect(page.getByText('Shared with 1 group')).toBeVisible();
  }
};

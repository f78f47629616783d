import { expect } from '@playwright/test';
import { chooseFiles, scanCode } from './phoneDevice';

// Helpers for the phone in English. A `scope` is the page, or the row editor that `addRow` passes on.

const getButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true });

/** Returns the card of a field, or the cell of the row editor, that has `label`. */
export const getField = (scope, label) =>
  scope.getByTestId(`field-${label}`).or(scope.getByTestId(`cell-${label}`));

export const openTab = (page, name) =>
  page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();

/** Presses the sync button on the Forms tab, the preview's equivalent of a pull. */
export const syncForms = async page => {
  await openTab(page, 'Forms');
  await page.getByRole('button', { name: /\. Sync now$/ }).click();
};

/** Opens a new draft of the form `name`. */
export const openForm = async (page, name) => {
  await openTab(page, 'Forms');
  await page
    .getByRole('button', { name })
    .filter({ hasText: /Version \d/ })
    .click();
  await expect(getButton(page, 'Submit')).toBeVisible();
};

/** Types into a text, multi-line text, number or barcode field, or sets a date (YYYY-MM-DD) or time (HH:mm). */
export const fillField = (scope, label, text) =>
  getField(scope, label).getByLabel(label, { exact: true }).fill(text);

export const toggleCheckbox = (scope, label) =>
  getField(scope, label).getByRole('checkbox').click();

/** Toggles an option of a choice or multiple choice with up to 8 options. */
export const chooseOption = (scope, label, option) =>
  getField(scope, label).getByLabel(option, { exact: true }).click();

const openSheet = async (scope, label, buttonName) => {
  const field = getField(scope, label);
  await field.getByRole('button', { name: buttonName }).click();
  return field.page().getByRole('dialog', { name: label, exact: true });
};

/** Searches for an option of a choice with more than 8 options, and picks it. */
export const pickOption = async (scope, label, option) => {
  const sheet = await openSheet(scope, label, `${label}:`);
  await sheet.getByLabel('Search options').fill(option);
  await sheet.getByRole('radio', { name: option, exact: true }).click();
  await expect(getField(scope, label)).toContainText(option);
};

/** Types a new contact, such as `{ Company: 'Acme' }`, on a phone whose contact book is empty. */
export const enterContact = async (scope, label, textsByLabel) => {
  const sheet = await openSheet(scope, label, `${label}:`);
  for (const [inputLabel, text] of Object.entries(textsByLabel)) {
    await sheet.getByLabel(inputLabel, { exact: true }).fill(text);
  }
  await getButton(sheet, 'Done').click();
  await expect(sheet).toHaveCount(0);
};

export const scanBarcode = async (scope, label, code) => {
  const field = getField(scope, label);
  await getButton(field, `Scan ${label}`).click();
  await scanCode(field.page(), code);
  await expect(field.getByRole('textbox')).toHaveValue(code);
};

export const captureLocation = async (scope, label) => {
  const field = getField(scope, label);
  await getButton(field, 'Use current location').click();
  await expect(getButton(field, 'Update location')).toBeVisible();
};

/** Adds `files` ({ name, mimeType, buffer }) from the photo library. */
export const addPhotos = async (scope, label, files) => {
  const field = getField(scope, label);
  const page = field.page();
  const photos = field.getByRole('button', { name: /^View photo/ });
  const expectedCount = (await photos.count()) + files.length;
  await getButton(field, `Add a photo to ${label}`).click();
  await chooseFiles(
    page,
    () => getButton(page, 'Choose from library').click(),
    files,
  );
  await expect(photos).toHaveCount(expectedCount);
};

/** Draws a wave on the open signature pad. */
export const drawSignature = async page => {
  const pad = page.getByRole('img', { name: 'Signature area' });
  const { x, y, width, height } = await pad.boundingBox();
  const strokeCount = 40;
  await page.mouse.move(x + width * 0.15, y + height / 2);
  await page.mouse.down();
  for (let step = 1; step <= strokeCount; step++) {
    await page.mouse.move(
      x + width * (0.15 + (0.7 * step) / strokeCount) + 12 * Math.sin(step),
      y + height / 2 - (30 - step / 2) * Math.sin(step * 0.8),
    );
  }
  await page.mouse.up();
};

export const sign = async (scope, label, signerName) => {
  const dialog = await openSheet(scope, label, 'Tap to sign');
  await dialog.getByLabel('Name of the person signing').fill(signerName);
  await drawSignature(dialog.page());
  await getButton(dialog, 'Confirm').click();
  await expect(getField(scope, label)).toContainText(signerName);
};

export const getRowEditor = page =>
  page.getByRole('dialog', { name: /^(New row|Edit row \d+)$/ });

export const saveRow = async page => {
  await getButton(page, 'Save row').click();
  await expect(getRowEditor(page)).toHaveCount(0);
};

/** Adds and saves a table row. `cells` maps column labels to text, or is a function that fills the row editor. */
export const addRow = async (page, tableLabel, cells) => {
  await getButton(getField(page, tableLabel), 'Add row').click();
  const editor = getRowEditor(page);
  if (typeof cells === 'function') {
    await cells(editor);
  } else {
    for (const [label, text] of Object.entries(cells)) {
      await fillField(editor, label, text);
    }
  }
  await saveRow(page);
};

export const waitUntilSaved = page =>
  expect(page.getByText('Saved', { exact: true })).toBeVisible();

export const pressSubmit = page => getButton(page, 'Submit').click();

/** Returns the Outbox cards, or those that contain `text`. */
export const getOutboxItems = (page, text) =>
  page.getByTestId('outbox-item').filter({ hasText: text });

const waitForOutbox = async page => {
  await expect(getButton(page, 'Submit')).toHaveCount(0);
  await expect(page.getByRole('heading', { name: 'Outbox' })).toBeVisible();
};

/** Submits a valid form, and waits for the Outbox. */
export const submitForm = async page => {
  await pressSubmit(page);
  await waitForOutbox(page);
};

export const saveDraft = async page => {
  await getButton(page, 'Save draft').click();
  await waitForOutbox(page);
};

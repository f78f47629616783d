import { randomUUID } from 'node:crypto';
import { SAMPLE_PHOTO } from '../dev/testing/sampleImages';
import { createLabelledField as field } from '../dev/testing/serviceReportSchema';
import { expect, test } from './support/phoneFormFixtures';
import { restartPhone, setOffline } from './support/phoneDevice';
import {
  addPhotos,
  addRow,
  drawSignature,
  fillField,
  getField,
  getOutboxItems,
  getRowEditor,
  openTab,
  pressSubmit,
  saveDraft,
  saveRow,
  sign,
  submitForm,
  waitUntilSaved,
} from './support/phoneForm';

const REQUIRED = { required: true };
const SITE = field('site', 'text', 'Site');
const PART = field('part', 'text', 'Part', REQUIRED);
const PARTS = field('parts', 'table', 'Parts', { columns: [PART] });
const SIGNATURE = field('signature', 'signature', 'Signature', REQUIRED);
const PHOTO_FILE = {
  name: 'gauge.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from(SAMPLE_PHOTO.bytes),
};

const getButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true });

const getInput = (scope, label) =>
  getField(scope, label).getByLabel(label, { exact: true });

const reopenDraft = async page => {
  await openTab(page, 'Outbox');
  await getOutboxItems(page, 'Draft').getByRole('button').first().click();
};

const setStorageFull = (page, isFull) =>
  page.evaluate(value => window.phoneControls.setStorageFull(value), isFull);

test.describe('when the app is killed', () => {
  test('with the camera open, the form reopens and asks for the photo again', async ({
    openFields,
  }) => {
    const { page } = await openFields([
      SITE,
      field('photos', 'photo', 'Photos'),
    ]);
    await fillField(page, 'Site', 'Lindqvist Bakery');
    await getButton(page, 'Add a photo to Photos').click();
    await Promise.all([
      page.waitForEvent('filechooser'),
      getButton(page, 'Take a photo').click(),
    ]);

    await restartPhone(page);

    await expect(getField(page, 'Photos')).toContainText(
      'the photo must be taken again',
    );
    await expect(getInput(page, 'Site')).toHaveValue('Lindqvist Bakery');
  });

  test('with the cursor in a field, the text is restored', async ({
    openFields,
  }) => {
    const { page } = await openFields([SITE]);
    await getInput(page, 'Site').pressSequentially('Lindqvist Ba');
    await waitUntilSaved(page);

    await restartPhone(page);
    await reopenDraft(page);

    await expect(getInput(page, 'Site')).toHaveValue('Lindqvist Ba');
  });

  test('with the cursor in the row editor, it reopens with the text', async ({
    openFields,
  }) => {
    const { page } = await openFields([PARTS]);
    await getButton(page, 'Add row').click();
    await getInput(page, 'Part').pressSequentially('Burner gas');
    await waitUntilSaved(page);

    await restartPhone(page);
    await reopenDraft(page);

    await expect(getInput(getRowEditor(page), 'Part')).toHaveValue(
      'Burner gas',
    );
  });

  test('while a 500-row table is being saved, the saved rows are intact', async ({
    openFields,
  }) => {
    const columns = Array.from({ length: 8 }, (_, index) =>
      field(`column_${index}`, 'text', `Column ${index}`),
    );
    const rows = Array.from({ length: 499 }, (_, index) => ({
      id: randomUUID(),
      values: Object.fromEntries(
        columns.map(({ id }) => [id, `${index}/${id}`]),
      ),
    }));
    const { page, readSentValues } = await openFields([{ ...PARTS, columns }], {
      prefilledValues: { parts: rows },
    });
    await addRow(page, 'Parts', { 'Column 0': 'Last saved row' });
    await waitUntilSaved(page);

    await getButton(page, 'Delete row 499').click();
    await getButton(page, 'Undo').click();
    await restartPhone(page);
    await reopenDraft(page);
    await submitForm(page);

    const { parts } = await readSentValues();
    expect(parts.slice(0, 498)).toEqual(rows.slice(0, 498));
    expect(parts.at(-1).values).toEqual({ column_0: 'Last saved row' });
  });

  test('after a failed send, the cause, the next retry and an action are still shown', async ({
    openFields,
  }) => {
    const { page } = await openFields([SITE]);
    await page.route('**/submissions', route =>
      route.fulfill({
        status: 503,
        json: { code: 'internal', message: 'unavailable' },
      }),
    );
    await submitForm(page);
    const item = getOutboxItems(page, 'Queued');
    await expect(item).toContainText('Retrying in');

    await restartPhone(page);
    await openTab(page, 'Outbox');

    await expect(item).toContainText('The server has a problem');
    await expect(item).toContainText('Retrying in');
    await expect(getButton(item, 'Retry')).toBeVisible();
  });
});

test.describe('table rows', () => {
  test('keep their values, photos and errors when an earlier row is deleted', async ({
    openFields,
  }) => {
    const columns = [
      PART,
      field('photos', 'photo', 'Photos'),
      field('size', 'number', 'Size', { min: 10, max: 20 }),
    ];
    const { page } = await openFields([{ ...PARTS, columns }]);
    const sizes = ['1', '2', '30', 'x', '5'];
    for (const [index, size] of sizes.entries()) {
      await getButton(page, 'Add row').click();
      await fillField(page, 'Part', `Part ${index + 1}`);
      await addPhotos(page, 'Photos', Array(index + 1).fill(PHOTO_FILE));
      await fillField(page, 'Size', size);
      await getButton(getRowEditor(page), 'Close').click();
      await expect(getRowEditor(page)).toHaveCount(0);
    }
    const rows = page.getByTestId(/^row-/);
    const rowTexts = await rows.allTextContents();
    expect(rowTexts[2]).toMatch(/Part 3.*3 photos.*Size: .*between/);

    await getButton(page, 'Delete row 2').click();
    await expect(rows).toHaveText(rowTexts.filter((_, index) => index !== 1));

    await getButton(page, 'Undo').click();
    await expect(rows).toHaveText(rowTexts);
  });

  test('lose their changes on Discard, also after a restart, and Undo restores them', async ({
    openFields,
  }) => {
    const { page } = await openFields([PARTS]);
    await addRow(page, 'Parts', { Part: 'Gasket' });
    await page.getByRole('button', { name: /^Edit row 1/ }).click();
    await fillField(getRowEditor(page), 'Part', 'Valve');
    await waitUntilSaved(page);
    await restartPhone(page);
    await reopenDraft(page);

    await getButton(page, 'Discard').click();
    await expect(page.getByTestId('row-1')).toContainText('Gasket');
    await getButton(page, 'Undo').click();

    await expect(page.getByTestId(/^row-/)).toHaveText([/Valve/]);
  });

  test('are dropped on Discard if they are new', async ({ openFields }) => {
    const { page } = await openFields([PARTS]);
    await getButton(page, 'Add row').click();
    await fillField(getRowEditor(page), 'Part', 'Valve');

    await getButton(page, 'Discard').click();

    await expect(page.getByText('Changes to row 1 discarded')).toBeVisible();
    await expect(page.getByTestId(/^row-/)).toHaveCount(0);
  });

  test('can be duplicated, and an untouched new row is dropped', async ({
    openFields,
  }) => {
    const { page } = await openFields([PARTS]);
    await addRow(page, 'Parts', { Part: 'Gasket' });
    await page.getByRole('button', { name: /^Edit row 1/ }).click();
    await getButton(page, 'Duplicate row').click();
    await expect(
      page.getByRole('dialog', { name: 'Edit row 2' }),
    ).toBeVisible();
    await saveRow(page);

    await getButton(page, 'Add row').click();
    await getButton(getRowEditor(page), 'Close').click();

    await expect(page.getByTestId(/^row-/)).toHaveText([/Gasket/, /Gasket/]);
  });
});

test.describe('signatures', () => {
  test('a cleared signature fails "required"', async ({ openFields }) => {
    const { page } = await openFields([SIGNATURE]);
    await sign(page, 'Signature', 'Maja Lindqvist');
    await getButton(getField(page, 'Signature'), 'Clear Signature').click();
    await getButton(page, 'Clear signature').click();

    await pressSubmit(page);

    await expect(getField(page, 'Signature').getByRole('alert')).toBeVisible();
    await expect(page.getByText('1 field needs your attention')).toBeVisible();
  });

  test('a cleared pad is not accepted', async ({ openFields }) => {
    const { page } = await openFields([SIGNATURE]);
    await getButton(page, 'Tap to sign').click();
    await page.getByLabel('Name of the person signing').fill('Maja');
    await drawSignature(page);

    await getButton(page, 'Clear').click();
    await getButton(page, 'Confirm').click();

    await expect(page.getByText('Sign in the box.')).toBeVisible();
  });

  test('rotation while signing keeps the strokes and the name', async ({
    openFields,
  }) => {
    const { page, readSentValues } = await openFields([SIGNATURE]);
    await getButton(page, 'Tap to sign').click();
    await page.getByLabel('Name of the person signing').fill('Maja');
    await drawSignature(page);

    await page.setViewportSize({ width: 844, height: 390 });
    await getButton(page, 'Confirm').click();
    await submitForm(page);

    const { signature } = await readSentValues();
    expect(signature.signerName).toBe('Maja');
    expect(signature.width).toBeGreaterThan(300);
  });

  test('a change in the row editor asks before it clears the signature', async ({
    openFields,
  }) => {
    const { page } = await openFields([PARTS, SIGNATURE]);
    await addRow(page, 'Parts', { Part: 'Gasket' });
    await sign(page, 'Signature', 'Maja Lindqvist');
    await page.getByRole('button', { name: /^Edit row 1/ }).click();

    await fillField(page, 'Part', 'Pump');
    await getButton(page, 'Keep signature').click();
    await expect(getInput(page, 'Part')).toHaveValue('Gasket');
    await expect(getField(page, 'Signature')).toContainText('Maja Lindqvist');

    await fillField(page, 'Part', 'Pump');
    await getButton(page, 'Change and clear').click();
    await expect(getInput(page, 'Part')).toHaveValue('Pump');
    await expect(getField(page, 'Signature')).toContainText('Tap to sign');
  });
});

test('a full storage is reported, and the previous draft is intact', async ({
  openFields,
}) => {
  const { page } = await openFields([SITE]);
  await fillField(page, 'Site', 'Saved text');
  await waitUntilSaved(page);

  await setStorageFull(page, true);
  await fillField(page, 'Site', 'Unsaved text');
  await expect(page.getByRole('alert')).toContainText('storage is full');
  await getButton(page, 'Back').click();
  await getButton(page, 'Stay').click();
  await expect(getInput(page, 'Site')).toHaveValue('Unsaved text');

  await restartPhone(page);
  await reopenDraft(page);
  await expect(getInput(page, 'Site')).toHaveValue('Saved text');
});

test('Submit scrolls to the first error and queues nothing', async ({
  openFields,
}) => {
  const fields = Array.from({ length: 30 }, (_, index) =>
    field(`text_${index}`, 'text', `Text ${index}`, { required: index >= 20 }),
  );
  const { page } = await openFields(fields);

  await pressSubmit(page);

  await expect(getField(page, 'Text 20')).toBeInViewport({ ratio: 1 });
  await saveDraft(page);
  await expect(getOutboxItems(page)).toHaveText([/Draft/]);
});

test('signing out warns of unsent forms and offers to send them first', async ({
  openFields,
}) => {
  const { page, readSentValues } = await openFields([SITE]);
  await fillField(page, 'Site', 'Lindqvist Bakery');
  await setOffline(page, true);
  await submitForm(page);
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Sign out/ }).click();
  const dialog = page.getByRole('dialog', { name: 'Sign out?' });
  await expect(dialog).toContainText('1 form has not been sent');

  await getButton(dialog, 'Send first').click();
  await expect(dialog.getByRole('alert')).toContainText('No connection');
  await setOffline(page, false);
  await getButton(dialog, 'Sign out').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await readSentValues()).toEqual({ site: 'Lindqvist Bakery' });
});

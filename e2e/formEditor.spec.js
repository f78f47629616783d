import {
  createField,
  createSchema,
  createTable,
} from '../dev/testing/formBuilders';
import { loadFormForEditing, saveFormDraft } from '../src/Controllers/forms';
import { expect, test as baseTest } from './support/fixtures';
import {
  addField,
  createFormInPortal,
  getButton,
  getFieldList,
  getInput,
  getSettings,
  listLabels,
  openEditor,
  openFormList,
  pasteText,
  pressPublish,
  selectField,
  startDrag,
} from './support/formEditor';
import { setOffline } from './support/phoneDevice';

const name = 'Site visit';
const LABELS = ['Site', 'Pressure', 'Parts'];
const SCHEMA = createSchema([
  createField('text', 'Site'),
  createField('number', 'Pressure'),
  createTable('Parts', [
    createField('text', 'Part'),
    createField('number', 'Price'),
  ]),
]);

const test = baseTest.extend({
  form: async ({ tenant }, provide) =>
    provide(await tenant.publishForm({ name, schema: SCHEMA })),

  /** The admin's portal with the editor of `form` open. */
  portal: async ({ tenant, form, openPortal }, provide) => {
    const portal = await openPortal(tenant.admin);
    await openEditor(portal, form.name);
    await provide(portal);
  },
});

const expectLabels = (scope, expected) =>
  expect.poll(() => listLabels(scope)).toEqual(expected);

const readStoredLabels = async (tenant, form) => {
  const { schema } = await tenant.app.dispatch(loadFormForEditing(form.id));
  return schema.fields.map(({ label }) => label);
};

const pressAndAwaitPosition = async (portal, key, label, position) => {
  await portal.keyboard.press(key);
  await expect(
    portal.getByText(`${label} is at position ${position}.`),
  ).toBeAttached();
};

test('a field is reordered by keyboard', async ({ portal }) => {
  await getButton(portal, 'Move Site').focus();

  await pressAndAwaitPosition(portal, 'Space', 'Site', 1);
  await pressAndAwaitPosition(portal, 'ArrowDown', 'Site', 2);
  await pressAndAwaitPosition(portal, 'ArrowDown', 'Site', 3);
  await portal.keyboard.press('Space');

  await expectLabels(getFieldList(portal), ['Pressure', 'Parts', 'Site']);
  await expect(getButton(portal, 'Move Site')).toBeFocused();
});

test('a field type is dragged from the palette by keyboard', async ({
  portal,
}) => {
  await getButton(portal, 'Add Photo field').focus();

  await pressAndAwaitPosition(portal, 'Space', 'Photo', 4);
  await pressAndAwaitPosition(portal, 'ArrowUp', 'Photo', 3);
  await portal.keyboard.press('Space');

  await expectLabels(getFieldList(portal), [
    'Site',
    'Pressure',
    'Photo',
    'Parts',
  ]);
});

test('a column is reordered by keyboard', async ({ portal }) => {
  await selectField(portal, 'Parts');
  await getButton(portal, 'Move Price').focus();

  await pressAndAwaitPosition(portal, 'Space', 'Price', 2);
  await pressAndAwaitPosition(portal, 'ArrowUp', 'Price', 1);
  await portal.keyboard.press('Enter');

  await expectLabels(getSettings(portal), ['Price', 'Part']);
});

test('a field type that is dropped beside the list adds nothing', async ({
  portal,
}) => {
  await startDrag(getButton(portal, 'Add Date field'), { x: 1300, y: 400 });
  await portal.mouse.up();

  await expect(portal.getByText('Date was not moved.')).toBeAttached();
  await expectLabels(getFieldList(portal), LABELS);
});

test('a new field is labelled by typing at once, and its key follows', async ({
  portal,
}) => {
  await getButton(portal, 'Add Number field').press('Enter');
  await expect(getInput(portal, 'Label')).toBeFocused();

  await portal.keyboard.type('Größe in m');

  await expect(getInput(portal, 'Key')).toHaveValue('groesse_in_m');
});

test('a list pasted into an option becomes one option a line', async ({
  portal,
}) => {
  await addField(portal, 'Choice', 'Work');
  await getButton(portal, 'Add option').click();

  await pasteText(portal, 'Maintenance\nRepair\n');
  await getButton(portal, 'Use this list').click();

  await expect(getFieldList(portal)).toContainText(
    'Choice · Maintenance, Repair',
  );
});

test('duplicating and deleting are undone and redone', async ({ portal }) => {
  const fieldList = getFieldList(portal);
  await selectField(portal, 'Site');
  await getButton(portal, 'Duplicate Site').click();
  await selectField(portal, 'Pressure');
  await getButton(portal, 'Delete Pressure').click();
  await expectLabels(fieldList, ['Site', 'Site (copy)', 'Parts']);

  await getButton(portal, 'Undo').click();
  await portal.keyboard.press('ControlOrMeta+z');
  await expectLabels(fieldList, LABELS);
  await expect(portal.getByText('Unsaved changes')).toHaveCount(0);

  await getButton(portal, 'Redo').click();
  await expectLabels(fieldList, ['Site', 'Site (copy)', 'Pressure', 'Parts']);
});

test('Publish refuses an invalid schema and opens the column at fault', async ({
  portal,
}) => {
  await selectField(portal, 'Parts');
  await getButton(portal, 'Edit column Price').click();
  await getInput(portal, 'Minimum').fill('5');
  await getInput(portal, 'Maximum').fill('1');
  await selectField(portal, 'Site');

  await pressPublish(portal);

  await expect(getInput(portal, 'Maximum')).toHaveAccessibleDescription(
    /The maximum is below the minimum\./,
  );
  await expect(portal.getByText('Version 1 is live on devices')).toBeVisible();
});

test('leaving asks first until the draft is saved', async ({ portal }) => {
  await addField(portal, 'Date', 'Visited on');
  await openFormList(portal);
  await getButton(portal, 'Stay').click();

  await getButton(portal, 'Save draft').click();
  await expect(
    portal.getByText(/Version 1 is live on devices · Draft saved/),
  ).toBeVisible();
  await openFormList(portal);
  await expect(portal.getByText('Has unpublished changes')).toBeVisible();

  await openEditor(portal, name);
  await expectLabels(getFieldList(portal), [...LABELS, 'Visited on']);
});

test('closing the tab with unsaved changes asks first', async ({ portal }) => {
  await addField(portal, 'Date', 'Visited on');

  const [dialog] = await Promise.all([
    portal.waitForEvent('dialog'),
    portal.close({ runBeforeUnload: true }),
  ]);

  expect(dialog.type()).toBe('beforeunload');
  await dialog.dismiss();
});

test('a save without a connection keeps the changes for the next attempt', async ({
  portal,
  tenant,
  form,
}) => {
  await addField(portal, 'Date', 'Visited on');
  await setOffline(portal, true);
  await getButton(portal, 'Save draft').click();
  await expect(portal.getByText(/No connection/).first()).toBeVisible();
  await expect(portal.getByText('Unsaved changes')).toBeVisible();

  await setOffline(portal, false);
  await getButton(portal, 'Save draft').click();

  await expect
    .poll(() => readStoredLabels(tenant, form))
    .toEqual([...LABELS, 'Visited on']);
});

test.describe('after another admin has saved', () => {
  test.beforeEach(async ({ portal, tenant, form }) => {
    await tenant.app.dispatch(
      saveFormDraft({
        form,
        name,
        schema: createSchema([createField('text', 'Theirs')]),
      }),
    );
    await addField(portal, 'Date', 'Mine');
    await getButton(portal, 'Save draft').click();
  });

  test('their draft is loaded, and Undo returns to the own changes', async ({
    portal,
  }) => {
    await getButton(portal, 'Load latest').click();
    await expectLabels(getFieldList(portal), ['Theirs']);

    await getButton(portal, 'Undo').click();
    await expectLabels(getFieldList(portal), [...LABELS, 'Mine']);
  });

  test('their draft is replaced only on request', async ({
    portal,
    tenant,
    form,
  }) => {
    await expect(portal.getByRole('dialog')).toContainText(
      'This form was changed elsewhere',
    );
    expect(await readStoredLabels(tenant, form)).toEqual(['Theirs']);

    await getButton(portal, 'Replace with mine').click();

    await expect
      .poll(() => readStoredLabels(tenant, form))
      .toEqual([...LABELS, 'Mine']);
  });
});

test('a sheet opens inside the phone preview, and a press outside closes it', async ({
  tenant,
  openPortal,
}) => {
  const portal = await openPortal(tenant.admin);
  await createFormInPortal(portal, 'Repairs', 'Repair order');
  await portal.getByRole('switch', { name: 'Preview' }).click();
  const preview = portal.getByRole('region', { name: 'Phone preview' });
  await getButton(preview, 'Add row').first().click();
  const saveButton = getButton(portal, 'Save row');
  await expect(saveButton).toBeInViewport();

  const previewBox = await preview.boundingBox();
  const buttonBox = await saveButton.boundingBox();
  expect(buttonBox.x).toBeGreaterThan(previewBox.x);
  expect(buttonBox.x + buttonBox.width).toBeLessThan(
    previewBox.x + previewBox.width,
  );

  await portal.mouse.click(previewBox.x - 50, previewBox.y + 50);
  await expect(saveButton).toHaveCount(0);
});

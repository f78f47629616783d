import { SAMPLE_PHOTO } from '../dev/testing/sampleImages';
import { exportFormAsCsv } from './support/exportedSubmissions';
import { expect, test } from './support/fixtures';
import {
  addColumn,
  addField,
  createFormInPortal,
  getButton,
  getFieldList,
  getInput,
  getSettings,
  pasteOptions,
  pressPublish,
  publishInPortal,
  selectField,
  selectOption,
} from './support/formEditor';
import {
  addPhotos,
  addRow,
  chooseOption,
  fillField,
  getField,
  getOutboxItems,
  openForm,
  pickOption,
  pressSubmit,
  submitForm,
} from './support/phoneForm';

const enableCondition = async (scope, name) => {
  await scope.getByRole('switch', { name }).click();
  return scope.getByRole('group', { name });
};

const showPreview = async portal => {
  await portal.getByRole('switch', { name: 'Preview' }).click();
  return portal.getByRole('region', { name: 'Phone preview' });
};

test('a time sheet built in the editor counts 22:00 to 06:00 with a 30-minute break as 7.5 hours', async ({
  tenant,
  openPortal,
  openPhone,
}) => {
  const group = await tenant.createGroup();
  const member = await tenant.createMember({ groupIds: [group.id] });
  const portal = await openPortal(tenant.admin);
  await createFormInPortal(portal, 'Time sheet');
  await addField(portal, 'Table', 'Shifts');
  await addColumn(portal, 'Time', 'Start');
  await addColumn(portal, 'Time', 'End');
  await addColumn(portal, 'Number', 'Break');
  const column = await addColumn(portal, 'Calculation', 'Hours');
  await getInput(column, 'Formula').fill('duration(start, end) - break / 60');
  await addField(portal, 'Calculation', 'Total hours');
  for (const suggestion of ['sum(', 'shifts.hours', ')']) {
    await getButton(portal, `Insert ${suggestion}`).click();
  }
  await expect(getInput(portal, 'Formula')).toHaveValue('sum(shifts.hours)');
  await publishInPortal(portal, { groupName: group.name });

  const phone = await openPhone(member);
  await openForm(phone, 'Time sheet');
  await addRow(phone, 'Shifts', async editor => {
    await fillField(editor, 'Start', '22:00');
    await fillField(editor, 'End', '06:00');
    await fillField(editor, 'Break', '30');
    await expect(getField(editor, 'Hours')).toContainText('7.50');
  });
  await expect(phone.getByText('Total hours').locator('..')).toContainText(
    '7.50',
  );
  await submitForm(phone);
  await expect(getOutboxItems(phone)).toContainText('Sent');

  expect(await exportFormAsCsv(portal, 'Time sheet')).toMatchObject({
    submissions: [{ total_hours: '7.5' }],
    tableRows: [{ start: '22:00', end: '06:00', break: '30', hours: '7.5' }],
  });
});

test('a defect answer makes its photo required', async ({
  tenant,
  openPortal,
  openPhone,
}) => {
  const portal = await openPortal(tenant.admin);
  const settings = getSettings(portal);
  await createFormInPortal(portal, 'Inspection');
  await addField(portal, 'Choice', 'Ladder');
  await pasteOptions(settings, 'OK\nDefect');
  await addField(portal, 'Photo', 'Evidence');
  await selectOption(
    await enableCondition(settings, 'Required only if'),
    'Value',
    'Defect',
  );
  await publishInPortal(portal);

  const phone = await openPhone(tenant.admin);
  await openForm(phone, 'Inspection');
  await chooseOption(phone, 'Ladder', 'OK');
  await submitForm(phone);

  await openForm(phone, 'Inspection');
  await chooseOption(phone, 'Ladder', 'Defect');
  await pressSubmit(phone);
  await expect(getField(phone, 'Evidence')).toContainText(
    'Add at least one photo.',
  );
  await addPhotos(phone, 'Evidence', [
    {
      name: 'ladder.jpg',
      mimeType: 'image/jpeg',
      buffer: Buffer.from(SAMPLE_PHOTO.bytes),
    },
  ]);
  await submitForm(phone);
  await expect(getOutboxItems(phone, 'Sent')).toHaveCount(2);
});

test('the preview follows a condition of two comparisons as it is edited', async ({
  tenant,
  openPortal,
}) => {
  const portal = await openPortal(tenant.admin);
  await createFormInPortal(portal, 'Readings');
  await addField(portal, 'Number', 'Pressure');
  await addField(portal, 'Text', 'Cause');
  const preview = await showPreview(portal);
  await fillField(preview, 'Pressure', '4');

  const condition = await enableCondition(getSettings(portal), 'Show only if');
  await selectOption(condition, 'Comparison', 'is less than');
  await getInput(condition, 'Value').fill('0,5');
  await getButton(condition, 'Add comparison').click();
  await getInput(condition, 'Value').last().fill('4');
  await expect(getField(preview, 'Cause')).toHaveCount(0);

  await selectOption(
    condition,
    'How the comparisons combine',
    'any of these is true',
  );
  await expect(getField(preview, 'Cause')).toBeVisible();
});

test('10,000 pasted options keep the editor small, and fill their price', async ({
  tenant,
  openPortal,
}) => {
  const portal = await openPortal(tenant.admin);
  const settings = getSettings(portal);
  const priceList = Array.from(
    { length: 10000 },
    (_, index) => `Part ${index}\tA-${index}\t${index}.25`,
  ).join('\n');
  await createFormInPortal(portal, 'Order');
  await addField(portal, 'Text', 'Article number');
  await addField(portal, 'Number', 'Price');
  await addField(portal, 'Choice', 'Part');

  await pasteOptions(settings, priceList, ['Article number', 'Price']);

  await expect(getFieldList(portal)).toContainText('10,000 options');
  expect(await settings.locator('*').count()).toBeLessThan(300);
  const preview = await showPreview(portal);
  await pickOption(preview, 'Part', 'Part 9876');
  await expect(getInput(preview, 'Article number')).toHaveValue('A-9876');
  await expect(getInput(preview, 'Price')).toHaveValue('9876.25');
  await publishInPortal(portal);
});

test('a renamed key updates its formula, and a deleted field blocks publishing', async ({
  tenant,
  openPortal,
}) => {
  const portal = await openPortal(tenant.admin);
  const fieldList = getFieldList(portal);
  await createFormInPortal(portal, 'Costs');
  await addField(portal, 'Text', 'Site');
  await addField(portal, 'Number', 'Net');
  await addField(portal, 'Calculation', 'Gross');
  await getInput(portal, 'Formula').fill('net * 1.19');

  await selectField(portal, 'Net');
  await getInput(portal, 'Key').fill('net_price');
  await getInput(portal, 'Key').press('Enter');
  await expect(fieldList).toContainText('net_price * 1.19');

  await getButton(portal, 'Delete Net').click();
  await expect(portal.getByRole('dialog')).toContainText(
    'It is used by: Gross.',
  );
  await getButton(portal, 'Delete').click();
  await pressPublish(portal);

  await expect(getSettings(portal)).toContainText(
    'No field has the key “net_price”.',
  );
  await expect(
    portal.getByText('Fix 1 problem before publishing'),
  ).toBeVisible();
  await expect(portal.getByText('Not published yet')).toBeVisible();
});

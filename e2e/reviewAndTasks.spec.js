import {
  readCsvRecords,
  readPdfPages,
  readXlsxRecords,
  readZipEntries,
} from '../dev/testing/readExports';
import { createSampleValues, SAMPLE_SCHEMA } from '../dev/testing/sampleReport';
import { sendTestSubmission } from '../dev/testing/testSubmissions';
import { captureDownload } from './support/downloads';
import { expect, test } from './support/fixtures';
import { setOffline } from './support/phoneDevice';
import {
  addRow,
  fillField,
  getField,
  getOutboxItems,
  sign,
  submitForm,
} from './support/phoneForm';
import { findPlaintextOnServer } from './support/serverState';

const FORM_NAME = 'Service report';
const CUSTOMER = 'Lindqvist Bakery';
const COMMENT = 'The pressure is missing its decimal point.';

const getButton = (scope, name) =>
  scope.getByRole('button', { name, exact: true });

const getRows = (portal, text) =>
  portal
    .getByRole('table', { name: 'Submissions', exact: true })
    .getByRole('row')
    .filter({ hasText: text });

const openSection = (portal, name) =>
  portal.getByRole('navigation').getByRole('link', { name }).click();

const selectOption = async (portal, label, name) => {
  await portal.getByRole('combobox', { name: label }).click();
  await portal.getByRole('option', { name }).click();
};

const downloadFile = (page, buttonName) =>
  captureDownload(page, () => getButton(page, buttonName).click());

const readPdfText = ({ bytes }) =>
  readPdfPages(bytes)
    .map(page => page.text)
    .join(' ')
    .replace(/\s+/g, ' ');

const publishSampleForm = (tenant, groupId) =>
  tenant.publishForm({ name: FORM_NAME, schema: SAMPLE_SCHEMA, groupId });

const sendForCustomers = async (tenant, form, customers) => {
  for (const customer of customers) {
    const values = createSampleValues({ customer });
    await sendTestSubmission(tenant.app, form, { values });
  }
};

const openSubmissions = async (openPortal, account) => {
  const portal = await openPortal(account);
  await openSection(portal, 'Submissions');
  return portal;
};

test('a task is assigned, filled offline, returned, corrected, approved and exported', async ({
  stack,
  tenant,
  openPortal,
  openPhone,
}) => {
  test.slow();
  const group = await tenant.createGroup();
  const worker = await tenant.createMember({ groupIds: [group.id] });
  await publishSampleForm(tenant, group.id);
  const portal = await openPortal(tenant.admin);
  const phone = await openPhone(worker);
  const drawer = portal.getByRole('complementary', { name: CUSTOMER });

  await test.step('assign', async () => {
    await openSection(portal, 'Tasks');
    await getButton(portal, 'Assign task').first().click();
    await selectOption(portal, 'Form', FORM_NAME);
    await selectOption(portal, 'Assign to', worker.displayName);
    await portal.getByLabel('Due date').fill('2099-01-13');
    await fillField(portal, 'Customer', CUSTOMER);
    await getButton(portal, 'Assign').click();
    await expect(phone.getByText('Assigned to you')).toBeVisible();
  });

  await test.step('fill offline and hand over the report', async () => {
    await setOffline(phone, true);
    await phone.getByRole('button', { name: CUSTOMER }).click();
    await expect(getField(phone, 'Customer').getByRole('textbox')).toHaveValue(
      CUSTOMER,
    );
    await fillField(phone, 'System pressure', '18');
    await addRow(phone, 'Parts used', {
      Part: 'Gasket',
      Qty: '2',
      'Unit price': '12.40',
    });
    await sign(phone, 'Customer signature', 'Maja Lindqvist');
    await submitForm(phone);
    await expect(getOutboxItems(phone, CUSTOMER)).toContainText('Queued');
    // A phone has the PDF library in its bundle; the preview fetches it on demand.
    await phone.route('**/phone/**', async route =>
      route.fulfill({ response: await route.fetch() }),
    );
    await getOutboxItems(phone, CUSTOMER).getByRole('button').first().click();
    expect(readPdfText(await downloadFile(phone, 'Share PDF'))).toMatch(
      /Lindqvist Bakery.*Parts total €24.80.*Maja Lindqvist/,
    );
    await getButton(phone, 'Back').click();
    await setOffline(phone, false);
    await expect(getOutboxItems(phone, CUSTOMER)).toContainText('Sent');
  });

  await test.step('return with a comment', async () => {
    await openSection(portal, 'Submissions');
    await getRows(portal, CUSTOMER).click();
    await expect(drawer).toContainText('18 bar');
    await expect(
      drawer.getByRole('img', { name: 'Customer signature' }).first(),
    ).toBeVisible();
    await getButton(drawer, 'Return').click();
    const dialog = portal.getByRole('dialog');
    await dialog.getByLabel('What needs correcting?').fill(COMMENT);
    await getButton(dialog, 'Return').click();
    await expect(getOutboxItems(phone, CUSTOMER)).toContainText(COMMENT);
  });

  await test.step('correct without a new signature', async () => {
    await getOutboxItems(phone, CUSTOMER)
      .getByRole('button', { name: /^Correct/ })
      .click();
    await fillField(phone, 'System pressure', '1.8');
    await submitForm(phone);
    await expect(getRows(portal, 'Replaced')).toHaveCount(1);
  });

  await test.step('approve the correction', async () => {
    await getRows(portal, 'To review').click();
    await expect(drawer).toContainText(
      /Correction of report.*18 bar.*1\.8 bar/s,
    );
    await getButton(drawer, 'Approve').click();
    await expect(getRows(portal, 'Approved')).toHaveCount(1);
    expect(readPdfText(await downloadFile(portal, 'PDF'))).toMatch(
      /Correction of report.*Gasket 2 €12.40 €24.80/,
    );
  });

  await test.step('export only the correction', async () => {
    const { bytes } = await downloadFile(portal, 'Export Excel');
    expect(await readXlsxRecords(bytes)).toMatchObject({
      [FORM_NAME]: [
        { customer: CUSTOMER, pressure: 1.8, 'Review state': 'Approved' },
      ],
      'Parts used': [{ part: 'Gasket', amount: 24.8 }],
    });
    await expect(portal.getByText('1 submission left out')).toBeVisible();
    await getButton(portal, 'Done').click();
  });

  await test.step('the task is done, and the server has no plaintext', async () => {
    await openSection(portal, 'Tasks');
    await expect(portal.getByText('No open tasks')).toBeVisible();
    expect(await findPlaintextOnServer(stack, [CUSTOMER, COMMENT])).toEqual([]);
  });
});

test('ticked submissions are approved together', async ({
  tenant,
  openPortal,
}) => {
  await sendForCustomers(tenant, await publishSampleForm(tenant), [
    'A',
    'B',
    'C',
  ]);
  const portal = await openSubmissions(openPortal, tenant.admin);

  await portal.getByRole('checkbox', { name: 'Select A', exact: true }).click();
  await portal.getByRole('checkbox', { name: 'Select C', exact: true }).click();
  await getButton(portal, 'Approve 2').click();

  await expect(getRows(portal, 'Approved')).toHaveCount(2);
  await expect(portal.getByRole('link', { name: 'Submissions' })).toContainText(
    '1',
  );
});

test('a submission is deleted only after confirmation', async ({
  tenant,
  openPortal,
}) => {
  await sendForCustomers(tenant, await publishSampleForm(tenant), [CUSTOMER]);
  const portal = await openSubmissions(openPortal, tenant.admin);
  const dialog = portal.getByRole('dialog', {
    name: 'Delete this submission?',
  });

  await portal.getByRole('checkbox', { name: CUSTOMER }).click();
  await getButton(portal, 'Delete').click();
  await getButton(dialog, 'Cancel').click();
  await expect(getRows(portal, CUSTOMER)).toHaveCount(1);
  await getButton(portal, 'Delete').click();
  await getButton(dialog, 'Delete').click();

  await expect(portal.getByText('No submissions yet')).toBeVisible();
});

test('a search reaches beyond the first page, and the export follows it', async ({
  tenant,
  openPortal,
}) => {
  const customers = ['Café Möwe', ...Array(30).fill(CUSTOMER)];
  await sendForCustomers(tenant, await publishSampleForm(tenant), customers);
  const portal = await openSubmissions(openPortal, tenant.admin);

  await portal.getByLabel('Search answers').fill('cafe mowe');
  await expect(getRows(portal, FORM_NAME)).toHaveText([/Café Möwe/]);
  const entries = readZipEntries(
    (await downloadFile(portal, 'Export CSV')).bytes,
  );

  expect(readCsvRecords(entries[`${FORM_NAME}.csv`])).toMatchObject([
    { customer: 'Café Möwe' },
  ]);
});

test('a member with read rights downloads reports but cannot review', async ({
  tenant,
  openPortal,
}) => {
  const form = await publishSampleForm(tenant);
  await sendForCustomers(tenant, form, [CUSTOMER, 'Harbour Office']);
  const group = await tenant.createGroup('Office');
  await tenant.setPermission(group.id, 'submissions', form.id, 'read');
  const reader = await tenant.createMember({ groupIds: [group.id] });
  const portal = await openSubmissions(openPortal, reader);

  await portal.getByRole('checkbox', { name: CUSTOMER }).click();
  await getRows(portal, CUSTOMER).click();
  await expect(getButton(portal, 'PDF')).toBeVisible();
  await expect(
    portal.getByRole('button', { name: /^(Approve|Return|Delete)/ }),
  ).toHaveCount(0);

  const { bytes } = await downloadFile(portal, 'PDF reports');
  expect(Object.keys(readZipEntries(bytes))).toEqual([
    expect.stringContaining(CUSTOMER),
  ]);
});

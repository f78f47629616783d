import writeExcelFile from 'write-excel-file/node';
import { createSharedContacts } from '../dev/testing/libraryFixture';
import { expect, test } from './support/fixtures';
import { chooseOption } from './support/library';
import { chooseFiles } from './support/phoneDevice';
import { getContactRow, HEDWIG, openContacts } from './support/contacts';

const importFile = async (portal, name, buffer) => {
  await portal.getByRole('button', { name: 'Import', exact: true }).click();
  await chooseFiles(
    portal,
    () => portal.getByText('Drop a file here').click(),
    { name, buffer, mimeType: 'text/plain' },
  );
};

test('a German Excel list is mapped and previewed before it is stored', async ({
  tenant,
  openPortal,
}) => {
  await createSharedContacts(tenant, { name: 'Customers', contacts: [HEDWIG] });
  const portal = await openContacts(openPortal(tenant.admin));
  const lines = [
    'Kundenliste 2027',
    'Vorname;Name;Firma;Durchwahl;Bemerkung',
    'Sören;Müller;Küstenrohr;0049 30 1234;',
    ';;;;nur eine Notiz',
    'Hedwig;Zöllnerhaus;Café Molenfeuer;+49 431 5550142;',
  ];
  await importFile(
    portal,
    'Kunden.csv',
    Buffer.from(lines.join('\r\n'), 'latin1'),
  );
  const dialog = portal.getByRole('dialog');
  await expect(dialog).toContainText('Line 3 has characters that do not fit');
  await portal
    .getByRole('button', { name: 'Read as Western European' })
    .click();
  await chooseOption(portal, 'Import Durchwahl as', 'Phone');
  await portal.getByRole('button', { name: 'Next', exact: true }).click();

  await portal.getByRole('tab', { name: 'Skipped' }).click();
  await expect(dialog.getByRole('row').last()).toHaveText(/^4No name, company/);
  await portal.getByRole('tab', { name: 'Duplicates' }).click();
  await expect(dialog.getByRole('row').last()).toHaveText(
    '5Already in your contacts.',
  );
  await portal.getByRole('button', { name: 'Import 1 contact' }).click();

  await expect(
    portal.getByRole('button', { name: 'All contacts 2' }),
  ).toBeVisible();
  await expect(
    portal.getByRole('row').filter({ hasText: 'Sören Müller' }),
  ).toContainText('0049 30 1234');
});

test('a large workbook is read without a worker, which the content security policy would block', async ({
  tenant,
  openPortal,
}) => {
  await createSharedContacts(tenant, { name: 'Customers' });
  const portal = await openContacts(openPortal(tenant.admin));
  const workerUrls = [];
  portal.on('worker', worker => workerUrls.push(worker.url()));
  const rows = Array.from({ length: 8000 }, (_, index) => [
    `Person ${index}`,
    `030 ${index}`,
  ]);
  await importFile(
    portal,
    'List.xlsx',
    await writeExcelFile([['Name', 'Phone'], ...rows]).toBuffer(),
  );
  await portal.getByRole('button', { name: 'Next', exact: true }).click();
  await expect(
    portal.getByRole('button', { name: 'Import 8,000 contacts' }),
  ).toBeEnabled();
  expect(workerUrls).toEqual([]);
});

test('a vCard import continues after a lost response without duplicates', async ({
  tenant,
  openPortal,
}) => {
  await createSharedContacts(tenant, { name: 'Customers' });
  const portal = await openContacts(openPortal(tenant.admin));
  await portal.route(
    '**/contacts',
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await importFile(
    portal,
    'phone.vcf',
    Buffer.from('BEGIN:VCARD\r\nVERSION:2.1\r\nN:Falk;Greta\r\nEND:VCARD\r\n'),
  );
  await portal.getByRole('button', { name: 'Import 1 contact' }).click();
  await portal.getByRole('button', { name: 'Continue import' }).click();
  await expect(portal.getByText('1 contact imported')).toBeVisible();
  await expect(getContactRow(portal, 'Greta Falk')).toHaveCount(1);
});

import writeExcelFile from 'write-excel-file/node';
import { createSharedContacts } from '../dev/testing/libraryFixture';
import { updateContact } from '../src/Controllers/contacts/contacts';
import { selectContacts } from '../src/Redux/selectors';
import { captureDownload } from './support/downloads';
import { expect, test } from './support/fixtures';
import { chooseOption, openSection, submitName } from './support/library';
import { chooseFiles, readPhoneStoreText } from './support/phoneDevice';
import { openTab } from './support/phoneForm';
import { findPlaintextOnServer } from './support/serverState';

const HEDWIG = {
  firstName: 'Hedwig',
  lastName: 'Zöllnerhaus',
  company: 'Café Molenfeuer',
  phone: '+49 431 5550142',
  email: 'hedwig@example.com',
  address: 'Leuchtturmweg 4\n24103 Kiel',
};
const CONTACTS = [
  HEDWIG,
  { firstName: 'Greta', lastName: 'Falk' },
  { firstName: 'Tomas', lastName: 'Reiner' },
];

const createTeam = async (tenant, contacts = CONTACTS) => {
  const group = await tenant.createGroup();
  await createSharedContacts(tenant, {
    name: 'Stammkunden',
    groupId: group.id,
    contacts,
  });
  return tenant.createMember({ groupIds: [group.id] });
};

const openContacts = async portalPromise => {
  const portal = await portalPromise;
  await openSection(portal, 'Contacts');
  return portal;
};

const getContactRow = (page, name) =>
  page.getByRole('button').filter({ hasText: name });

const importFile = async (portal, name, buffer) => {
  await portal.getByRole('button', { name: 'Import', exact: true }).click();
  await chooseFiles(
    portal,
    () => portal.getByText('Drop a file here').click(),
    { name, buffer, mimeType: 'text/plain' },
  );
};

test(
  'an edited phone number reaches a member’s phone',
  { tag: '@acceptance' },
  async ({ stack, tenant, openPortal, openPhone }) => {
    const phone = await openPhone(await createTeam(tenant));
    await openTab(phone, 'Contacts');
    await getContactRow(phone, 'Hedwig Zöllnerhaus').click();
    await expect(phone.getByText(HEDWIG.phone)).toBeVisible();

    const portal = await openContacts(openPortal(tenant.admin));
    await getContactRow(portal, 'Hedwig Zöllnerhaus').click();
    await portal.getByLabel('Phone').fill('0431 5550199');
    await portal.getByRole('button', { name: 'Save' }).click();

    await expect(phone.getByText('0431 5550199')).toBeVisible();
    await expect(phone.getByText(HEDWIG.phone)).toBeHidden();

    const secrets = [
      'Stammkunden',
      'Hedwig',
      'Molenfeuer',
      'Leuchtturmweg',
      '0431 5550199',
      HEDWIG.email,
    ];
    const storeText = await readPhoneStoreText(phone);
    expect(secrets.filter(secret => storeText.includes(secret))).toEqual([]);
    expect(await findPlaintextOnServer(stack, secrets)).toEqual([]);
  },
);

test('a member finds a contact, then calls, mails, navigates and copies', async ({
  tenant,
  openPhone,
}) => {
  const phone = await openPhone(await createTeam(tenant));
  await openTab(phone, 'Contacts');
  await phone.getByLabel('Search name or company').fill('CAFE zoll');
  await expect(getContactRow(phone, 'Greta Falk')).toBeHidden();
  await getContactRow(phone, 'Hedwig').click();
  for (const name of ['Call', 'Mail', 'Directions', 'Copy: Phone']) {
    await phone.getByRole('button', { name, exact: true }).click();
  }
  const actual = await phone.evaluate(() => {
    const { openedUrls, clipboardText } = window.phoneControls;
    return { openedUrls, clipboardText };
  });
  expect(actual).toEqual({
    openedUrls: [
      'tel:+494315550142',
      'mailto:hedwig@example.com',
      expect.stringContaining('Leuchtturmweg%204%2C%2024103%20Kiel'),
    ],
    clipboardText: HEDWIG.phone,
  });
});

test('the phone draws only the visible rows of a large contact book', async ({
  tenant,
  openPhone,
}) => {
  const contacts = Array.from({ length: 3000 }, (_, index) => ({
    lastName: `Person ${index}`,
  }));
  const phone = await openPhone(await createTeam(tenant, contacts));
  await openTab(phone, 'Contacts');
  await expect(phone.getByText('3,000')).toBeVisible();
  expect(await getContactRow(phone, 'Person').count()).toBeLessThan(60);
  await phone.getByLabel('Search name or company').fill('2999');
  await expect(getContactRow(phone, 'Person 2999')).toBeVisible();
});

test('a search typed key by key filters a large contact book', async ({
  tenant,
  openPhone,
}) => {
  const contacts = Array.from({ length: 3000 }, (_, index) => ({
    lastName: `Person ${index}`,
  }));
  const phone = await openPhone(await createTeam(tenant, contacts));
  await openTab(phone, 'Contacts');
  await expect(phone.getByText('3,000')).toBeVisible();

  await phone
    .getByLabel('Search name or company')
    .pressSequentially('person 2999', { delay: 60 });

  await expect(getContactRow(phone, 'Person')).toHaveCount(1);
});

test('an admin creates a group and a contact, and is told what is invalid', async ({
  tenant,
  openPortal,
}) => {
  const portal = await openContacts(openPortal(tenant.admin));
  await portal.getByRole('button', { name: 'New group' }).click();
  await submitName(portal, 'Suppliers');
  await portal.getByRole('button', { name: 'New contact' }).click();
  await portal.getByRole('button', { name: 'Save' }).click();
  await expect(portal.getByText('Enter a name or a company.')).toBeVisible();

  await portal
    .getByRole('dialog')
    .getByLabel('Company')
    .fill('Falk Heating Parts');
  await chooseOption(portal, 'Kind', 'Supplier');
  await portal.getByRole('button', { name: 'Save' }).click();
  await expect(
    portal.getByRole('row').filter({ hasText: 'Falk Heating Parts' }),
  ).toContainText('Supplier');
});

test('a concurrent edit is announced and never overwritten', async ({
  tenant,
  openPortal,
}) => {
  await createSharedContacts(tenant, { name: 'Customers', contacts: [HEDWIG] });
  const portal = await openContacts(openPortal(tenant.admin));
  await getContactRow(portal, 'Hedwig').click();
  await portal.getByLabel('Notes').fill('Ring twice');
  const [contact] = selectContacts(tenant.app.getState());
  await tenant.app.dispatch(
    updateContact(contact, { payload: { ...contact.payload, phone: '030 1' } }),
  );

  await portal.getByRole('button', { name: 'Save' }).click();
  await expect(
    portal.getByText('Someone else changed this in the meantime'),
  ).toBeVisible();
  await portal.getByRole('button', { name: 'Load their version' }).click();
  await expect(portal.getByLabel('Phone')).toHaveValue('030 1');
});

test('an admin moves, exports and deletes contacts in bulk', async ({
  tenant,
  openPortal,
}) => {
  await createSharedContacts(tenant, { name: 'Customers', contacts: CONTACTS });
  await createSharedContacts(tenant, { name: 'Suppliers' });
  const portal = await openContacts(openPortal(tenant.admin));
  await portal.getByRole('checkbox', { name: 'Select Greta Falk' }).click();
  await portal.getByRole('checkbox', { name: 'Select Tomas Reiner' }).click();
  await portal.getByRole('button', { name: 'Move' }).click();
  await chooseOption(portal, 'Group', 'Suppliers');
  await portal
    .getByRole('dialog')
    .getByRole('button', { name: 'Move' })
    .click();

  await portal.getByRole('button', { name: 'Suppliers 2' }).click();
  const download = await captureDownload(portal, () =>
    portal.getByRole('button', { name: 'Export CSV' }).click(),
  );
  expect(String(download.bytes).split('\r\n').slice(1)).toEqual([
    'Greta,Falk,,Customer,,,,,,Suppliers',
    'Tomas,Reiner,,Customer,,,,,,Suppliers',
    '',
  ]);

  await portal
    .getByRole('checkbox', { name: 'Select all on this page' })
    .click();
  await portal.getByRole('button', { name: 'Delete', exact: true }).click();
  await portal
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(
    portal.getByRole('button', { name: 'All contacts 1' }),
  ).toBeVisible();
});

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

test('a member with the read right cannot edit in the portal', async ({
  tenant,
  openPortal,
}) => {
  const portal = await openContacts(openPortal(await createTeam(tenant)));
  await getContactRow(portal, 'Hedwig').click();
  await expect(portal.getByLabel('Phone')).not.toBeEditable();
  await expect(
    portal.getByRole('button', { name: /^(Save|New contact|Import)$/ }),
  ).toHaveCount(0);
});

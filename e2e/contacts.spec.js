import { createSharedContacts } from '../dev/testing/libraryFixture';
import { updateContact } from '../src/Controllers/contacts/contacts';
import { selectContacts } from '../src/Redux/selectors';
import { captureDownload } from './support/downloads';
import { expect, test } from './support/fixtures';
import { chooseOption, submitName } from './support/library';
import { readPhoneStoreText } from './support/phoneDevice';
import { openTab } from './support/phoneForm';
import { findPlaintextOnServer } from './support/serverState';
import {
  CONTACTS,
  createTeam,
  getContactRow,
  HEDWIG,
  openContacts,
} from './support/contacts';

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

import { DEMO_CUSTOMERS, DEMO_SUPPLIERS } from '../../dev/seed/demoContacts';
import {
  createSharedContacts,
  createSharedFolder,
  uploadDocument,
} from '../../dev/testing/libraryFixture';
import { expectAccessibleOnceShown } from '../support/expectAccessibleOnceShown';
import { test } from '../support/fixtures';
import { chooseMenuItem, openSection } from '../support/library';
import { chooseFiles, setOffline } from '../support/phoneDevice';
import { openTab } from '../support/phoneForm';

const LONG_NAME =
  'Installation and commissioning instructions for the NL-32 condensing boiler, revised edition.docx';
const CSV_TEXT =
  'Name;Firma;Telefon;Kundennummer\nSören Müller;Küstenrohr;0431 5550123;17\nSören Müller;Küstenrohr;0431 5550123;18\n;;;19';

const createFile = (name, buffer) => ({ name, buffer, mimeType: 'text/plain' });

const createLibrary = async tenant => {
  const { id: groupId } = await tenant.createGroup('Technicians');
  const manuals = await createSharedFolder(tenant, {
    name: 'Manuals',
    groupId,
    level: 'manage',
  });
  const folder = await createSharedFolder(tenant, {
    name: 'Boilers',
    parentId: manuals.id,
  });
  for (const name of ['Gas', 'Oil', 'Pellet']) {
    await createSharedFolder(tenant, { name, parentId: folder.id });
  }
  for (const name of [
    'Fault codes.pdf',
    'Wiring diagram.png',
    'Prices.xlsx',
    LONG_NAME,
  ]) {
    await uploadDocument(tenant.app, folder, name, name.repeat(5000));
  }
  await createSharedContacts(tenant, {
    name: 'Customers',
    contacts: DEMO_CUSTOMERS,
    groupId,
  });
  await createSharedContacts(tenant, {
    name: 'Suppliers',
    contacts: DEMO_SUPPLIERS,
    groupId,
  });
  return { groupId, folder };
};

const pressButton = (page, name) =>
  page.getByRole('button', { name }).first().click();

for (const colorScheme of ['light', 'dark']) {
  test(`the portal's files and contacts are accessible in ${colorScheme} mode`, async ({
    tenant,
    openPortal,
  }) => {
    test.slow();
    await createLibrary(tenant);
    const page = await openPortal(tenant.admin, { colorScheme });

    await openSection(page, 'Folders & files');
    await pressButton(page, 'Manuals 4');
    await pressButton(page, 'Boilers 4');
    // The first upload fails, and the second never ends.
    await page.route('**/blobs/*', () => {});
    await page.route('**/blobs/*', route => route.abort(), { times: 1 });
    const uploads = ['Flue layout.jpg', 'Guide.pdf'].map(name =>
      createFile(name, Buffer.from(name)),
    );
    await chooseFiles(page, () => pressButton(page, 'Upload files'), uploads);
    await expectAccessibleOnceShown(page, 'Upload failed');
    await chooseMenuItem(page, 'Prices.xlsx', 'Move');
    await expectAccessibleOnceShown(page, 'Move to');
    await page.keyboard.press('Escape');

    await openSection(page, 'Contacts');
    await pressButton(page, 'Customers');
    await expectAccessibleOnceShown(page, 'Technicians');
    await page.getByRole('checkbox').nth(1).click();
    await expectAccessibleOnceShown(page, '1 selected');
    await pressButton(page, 'Maja Lindqvist');
    await expectAccessibleOnceShown(page, 'Edit contact');
    await page.keyboard.press('Escape');

    await pressButton(page, 'Import');
    await chooseFiles(
      page,
      () => pressButton(page, 'Drop a file here'),
      createFile('Kunden.csv', Buffer.from(CSV_TEXT, 'latin1')),
    );
    await expectAccessibleOnceShown(page, 'Text encoding');
    await pressButton(page, 'Read as Western European');
    await expectAccessibleOnceShown(page, 'Check the columns');
    await pressButton(page, 'Next');
    await expectAccessibleOnceShown(page, 'Check the contacts');
  });

  test(`the phone's documents and contacts are accessible in ${colorScheme} mode`, async ({
    tenant,
    openPhone,
  }) => {
    test.slow();
    const { groupId, folder } = await createLibrary(tenant);
    const member = await tenant.createMember({ groupIds: [groupId] });
    const page = await openPhone(member, { colorScheme });

    await openTab(page, 'Documents');
    await pressButton(page, 'Manuals');
    await pressButton(page, 'Boilers');
    await expectAccessibleOnceShown(page, '4 on this device');
    await page.evaluate(() =>
      window.phoneControls.setNetworkState({ isMetered: true }),
    );
    for (const name of ['Fault codes.pdf', 'Gas safety.pdf']) {
      await uploadDocument(tenant.app, folder, name);
    }
    await page.route('**/blobs/*', () => {});
    await page.route('**/blobs/*', route => route.abort(), { times: 1 });
    await pressButton(page, 'Download Gas safety.pdf');
    await pressButton(page, 'Download Fault codes.pdf');
    await expectAccessibleOnceShown(page, 'Download failed.');
    await setOffline(page, true);
    await expectAccessibleOnceShown(page, 'Available when online.');
    await setOffline(page, false);

    await openTab(page, 'Contacts');
    await expectAccessibleOnceShown(page, 'Maja Lindqvist');
    await pressButton(page, 'Maja Lindqvist');
    await expectAccessibleOnceShown(page, 'Kept by your office');
    await pressButton(page, 'Back');
    await openTab(page, 'Settings');
    await pressButton(page, 'Downloaded files');
    await expectAccessibleOnceShown(page, 'Use mobile data');
  });
}

import { DEMO_CUSTOMERS, DEMO_SUPPLIERS } from '../../dev/seed/demoContacts';
import {
  createSharedContacts,
  createSharedFolder,
  uploadDocument,
} from '../../dev/testing/libraryFixture';
import { findAccessibilityViolations } from '../support/findAccessibilityViolations';
import { expect, test } from '../support/fixtures';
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

const createHelpers = page => ({
  pressButton: name => page.getByRole('button', { name }).first().click(),
  checkOnceShown: async text => {
    await expect(
      page.getByText(text).filter({ visible: true }).first(),
    ).toBeVisible();
    expect(await findAccessibilityViolations(page)).toEqual([]);
  },
});

for (const colorScheme of ['light', 'dark']) {
  test(`the portal's files and contacts are accessible in ${colorScheme} mode`, async ({
    tenant,
    openPortal,
  }) => {
    test.slow();
    await createLibrary(tenant);
    const page = await openPortal(tenant.admin, { colorScheme });
    const { pressButton, checkOnceShown } = createHelpers(page);

    await openSection(page, 'Folders & files');
    await pressButton('Manuals 4');
    await pressButton('Boilers 4');
    // The first upload fails, and the second never ends.
    await page.route('**/blobs/*', () => {});
    await page.route('**/blobs/*', route => route.abort(), { times: 1 });
    const uploads = ['Flue layout.jpg', 'Guide.pdf'].map(name =>
      createFile(name, Buffer.from(name)),
    );
    await chooseFiles(page, () => pressButton('Upload files'), uploads);
    await checkOnceShown('Upload failed');
    await chooseMenuItem(page, 'Prices.xlsx', 'Move');
    await checkOnceShown('Move to');
    await page.keyboard.press('Escape');

    await openSection(page, 'Contacts');
    await pressButton('Customers');
    await checkOnceShown('Technicians');
    await page.getByRole('checkbox').nth(1).click();
    await checkOnceShown('1 selected');
    await pressButton('Maja Lindqvist');
    await checkOnceShown('Edit contact');
    await page.keyboard.press('Escape');

    await pressButton('Import');
    await chooseFiles(
      page,
      () => pressButton('Drop a file here'),
      createFile('Kunden.csv', Buffer.from(CSV_TEXT, 'latin1')),
    );
    await checkOnceShown('Text encoding');
    await pressButton('Read as Western European');
    await checkOnceShown('Check the columns');
    await pressButton('Next');
    await checkOnceShown('Check the contacts');
  });

  test(`the phone's documents and contacts are accessible in ${colorScheme} mode`, async ({
    tenant,
    openPhone,
  }) => {
    test.slow();
    const { groupId, folder } = await createLibrary(tenant);
    const member = await tenant.createMember({ groupIds: [groupId] });
    const page = await openPhone(member, { colorScheme });
    const { pressButton, checkOnceShown } = createHelpers(page);

    await openTab(page, 'Documents');
    await pressButton('Manuals');
    await pressButton('Boilers');
    await checkOnceShown('4 on this device');
    await page.evaluate(() =>
      window.phoneControls.setNetworkState({ isMetered: true }),
    );
    for (const name of ['Fault codes.pdf', 'Gas safety.pdf']) {
      await uploadDocument(tenant.app, folder, name);
    }
    await page.route('**/blobs/*', () => {});
    await page.route('**/blobs/*', route => route.abort(), { times: 1 });
    await pressButton('Download Gas safety.pdf');
    await pressButton('Download Fault codes.pdf');
    await checkOnceShown('Download failed.');
    await setOffline(page, true);
    await checkOnceShown('Available when online.');
    await setOffline(page, false);

    await openTab(page, 'Contacts');
    await checkOnceShown('Maja Lindqvist');
    await pressButton('Maja Lindqvist');
    await checkOnceShown('Kept by your office');
    await pressButton('Back');
    await openTab(page, 'Settings');
    await pressButton('Downloaded files');
    await checkOnceShown('Use mobile data');
  });
}

import { randomBytes } from 'node:crypto';
import {
  createSharedFolder,
  uploadDocument,
} from '../dev/testing/libraryFixture';
import { downloadBlobBytes } from '../src/Controllers/blobs';
import { captureDownload } from './support/downloads';
import { expect, test } from './support/fixtures';
import {
  chooseMenuItem,
  chooseOption,
  getDocumentRow,
  openSection,
  submitName,
} from './support/library';
import {
  chooseFiles,
  readPhoneStoreText,
  restartPhone,
  setOffline,
} from './support/phoneDevice';
import { openTab } from './support/phoneForm';
import { findPlaintextOnServer } from './support/serverState';

const PDF = {
  name: 'Kesselhandbuch.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.concat([
    Buffer.from('%PDF-1.7\n% Brennerstufe zwei\n'),
    randomBytes(1500000),
  ]),
};

const createTextFile = (name, text = name) => ({
  name,
  mimeType: 'text/plain',
  buffer: Buffer.from(text),
});

const createTeam = async tenant => {
  const group = await tenant.createGroup();
  const member = await tenant.createMember({ groupIds: [group.id] });
  const folder = await createSharedFolder(tenant, {
    name: 'Wartungsordner',
    groupId: group.id,
  });
  return { group, member, folder };
};

const openPortalFolder = async (portal, name) => {
  await openSection(portal, 'Folders & files');
  await portal
    .getByRole('navigation', { name: 'Folders' })
    .getByText(name, { exact: true })
    .click();
};

const openPhoneFolder = async (phone, name) => {
  await openTab(phone, 'Documents');
  await phone.getByRole('button', { name }).click();
};

const uploadByPicker = (page, files) =>
  chooseFiles(
    page,
    () => page.getByRole('button', { name: 'Upload files' }).click(),
    files,
  );

const getFileRow = (portal, name) =>
  portal.getByRole('row').filter({ hasText: name });

const setMetered = phone =>
  phone.evaluate(() =>
    window.phoneControls.setNetworkState({ isMetered: true }),
  );

test(
  'an uploaded PDF opens offline on a member’s phone',
  { tag: '@acceptance' },
  async ({ stack, tenant, openPortal, openPhone }) => {
    const { member } = await createTeam(tenant);
    const portal = await openPortal(tenant.admin);
    await openPortalFolder(portal, 'Wartungsordner');
    await uploadByPicker(portal, PDF);
    await expect(getFileRow(portal, PDF.name)).toContainText('Version 1');

    const phone = await openPhone(member);
    await openPhoneFolder(phone, 'Wartungsordner');
    await expect(phone.getByText('1 on this device')).toBeVisible();

    const secrets = ['Kesselhandbuch', 'Wartungsordner', 'Brennerstufe'];
    const storeText = await readPhoneStoreText(phone);
    expect(secrets.filter(secret => storeText.includes(secret))).toEqual([]);
    expect(await findPlaintextOnServer(stack, secrets)).toEqual([]);

    await setOffline(phone, true);
    await restartPhone(phone);
    await openPhoneFolder(phone, 'Wartungsordner');
    const opened = await captureDownload(phone, () =>
      getDocumentRow(phone, PDF.name).click(),
    );
    expect(opened.name).toBe(PDF.name);
    expect(opened.bytes.equals(PDF.buffer)).toBe(true);
  },
);

test('an admin creates, renames, moves and deletes folders', async ({
  tenant,
  openPortal,
}) => {
  const portal = await openPortal(tenant.admin);
  const tree = portal.getByRole('navigation', { name: 'Folders' });
  await openSection(portal, 'Folders & files');
  await portal.getByRole('button', { name: 'Create the first folder' }).click();
  await submitName(portal, 'Manuals');
  await tree.getByText('All folders').click();
  await portal.getByRole('button', { name: 'New folder' }).click();
  await submitName(portal, 'Boiler');
  await portal.getByRole('button', { name: 'Rename folder' }).click();
  await submitName(portal, 'Boilers');
  await uploadByPicker(portal, [
    createTextFile('a.txt'),
    createTextFile('b.txt'),
  ]);
  await expect(portal.getByText('Version 1')).toHaveCount(2);

  await portal.getByRole('button', { name: 'Move folder' }).click();
  await chooseOption(portal, 'Move to', 'Manuals');
  await portal.getByRole('button', { name: 'Move', exact: true }).click();
  await portal.getByRole('link', { name: 'Manuals' }).click();
  await portal.getByRole('button', { name: 'Delete folder' }).click();
  await expect(portal.getByRole('dialog')).toContainText(
    '1 subfolder and 2 files',
  );
  await portal.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(portal.getByText('No folders yet')).toBeVisible();
});

test('an admin replaces, renames, moves and downloads a file', async ({
  tenant,
  openPortal,
}) => {
  const folder = await createSharedFolder(tenant, { name: 'Drafts' });
  await createSharedFolder(tenant, { name: 'Prices' });
  await uploadDocument(tenant.app, folder, 'List.txt');
  const portal = await openPortal(tenant.admin);
  await openPortalFolder(portal, 'Drafts');

  await chooseFiles(
    portal,
    () => chooseMenuItem(portal, 'List.txt', 'Upload new version'),
    createTextFile('List.txt', 'New prices'),
  );
  await expect(getFileRow(portal, 'Version 2')).toBeVisible();
  await chooseMenuItem(portal, 'List.txt', 'Rename');
  await submitName(portal, 'List 2027');
  await chooseMenuItem(portal, 'List 2027.txt', 'Move');
  await chooseOption(portal, 'Move to', 'Prices');
  await portal.getByRole('button', { name: 'Move', exact: true }).click();
  await openPortalFolder(portal, 'Prices');

  const download = await captureDownload(portal, () =>
    chooseMenuItem(portal, 'List 2027.txt', 'Download'),
  );
  expect(download).toEqual({
    name: 'List 2027.txt',
    bytes: Buffer.from('New prices'),
  });
});

test('the blob of a deleted file is no longer served', async ({
  tenant,
  openPortal,
}) => {
  const folder = await createSharedFolder(tenant, { name: 'Drafts' });
  const file = await uploadDocument(tenant.app, folder, 'List.txt');
  const portal = await openPortal(tenant.admin);
  await openPortalFolder(portal, 'Drafts');
  await chooseMenuItem(portal, 'List.txt', 'Delete');
  await portal.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(getFileRow(portal, 'List.txt')).toBeHidden();
  await expect(
    tenant.app.dispatch(downloadBlobBytes(file)),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('a dropped file whose upload fails stays listed until Retry', async ({
  tenant,
  openPortal,
}) => {
  await createSharedFolder(tenant, { name: 'Plans' });
  const portal = await openPortal(tenant.admin);
  await openPortalFolder(portal, 'Plans');
  await portal.route('**/blobs/*', route => route.abort());
  const dataTransfer = await portal.evaluateHandle(() => {
    const transfer = new DataTransfer();
    transfer.items.add(new File(['flue'], 'Flue layout.jpg'));
    return transfer;
  });
  await portal
    .getByText('Drop files here')
    .dispatchEvent('drop', { dataTransfer });
  const row = getFileRow(portal, 'Flue layout.jpg');
  await expect(row).toContainText('Upload failed');

  await portal.unroute('**/blobs/*');
  await row.getByRole('button', { name: 'Retry' }).click();
  await expect(row).toContainText('Version 1');
});

test('a file that is not on the phone waits for a connection and a tap', async ({
  tenant,
  openPhone,
}) => {
  const { member, folder } = await createTeam(tenant);
  const phone = await openPhone(member);
  await setMetered(phone);
  await uploadDocument(tenant.app, folder, 'Prüfplan.pdf', 'Check the flue');
  await openTab(phone, 'Documents');
  await phone.getByRole('button', { name: 'Search' }).click();
  await phone.getByLabel('Search all documents').fill('PRUF');
  const row = getDocumentRow(phone, 'Prüfplan.pdf');
  await expect(row).toContainText('Wartungsordner');

  await setOffline(phone, true);
  await expect(row).toContainText('Available when online.');
  await setOffline(phone, false);
  await phone.route('**/blobs/*', route => route.abort());
  await phone.getByRole('button', { name: 'Download Prüfplan.pdf' }).click();
  await expect(row).toContainText('Download failed.');

  await phone.unroute('**/blobs/*');
  const opened = await captureDownload(phone, () => row.click());
  expect(String(opened.bytes)).toBe('Check the flue');
});

test('an outdated copy opens until Settings lets the new version download', async ({
  tenant,
  openPhone,
}) => {
  const { member, folder } = await createTeam(tenant);
  await uploadDocument(tenant.app, folder, 'Prices.pdf', 'Old prices');
  const phone = await openPhone(member);
  await openPhoneFolder(phone, 'Wartungsordner');
  await expect(phone.getByText('1 on this device')).toBeVisible();
  await setMetered(phone);
  await uploadDocument(tenant.app, folder, 'Prices.pdf', 'New prices');
  const row = getDocumentRow(phone, 'Prices.pdf');
  const readFile = async () =>
    String((await captureDownload(phone, () => row.click())).bytes);
  await expect(row).toContainText('Outdated');
  expect(await readFile()).toBe('Old prices');

  await openTab(phone, 'Settings');
  await phone.getByRole('button', { name: 'Downloaded files' }).click();
  await phone.getByRole('switch', { name: 'Use mobile data' }).click();
  await phone.getByRole('button', { name: 'Back' }).click();
  await openTab(phone, 'Documents');
  await expect(row).not.toContainText('Outdated');
  expect(await readFile()).toBe('New prices');
});

test('only a member who manages a folder uploads from the phone', async ({
  tenant,
  openPortal,
  openPhone,
}) => {
  const { group, member, folder } = await createTeam(tenant);
  const phone = await openPhone(member);
  await openPhoneFolder(phone, 'Wartungsordner');
  await expect(phone.getByText('This folder is empty')).toBeVisible();
  await expect(
    phone.getByRole('button', { name: 'Upload files' }),
  ).toBeHidden();

  await tenant.setPermission(group.id, 'folder', folder.id, 'manage');
  await uploadByPicker(phone, PDF);
  const portal = await openPortal(tenant.admin);
  await openPortalFolder(portal, 'Wartungsordner');
  const download = await captureDownload(portal, () =>
    chooseMenuItem(portal, PDF.name, 'Download'),
  );
  expect(download.bytes.equals(PDF.buffer)).toBe(true);
});

import { DEMO_CUSTOMERS } from '../dev/seed/demoContacts';
import {
  createSharedContacts,
  createSharedFolder,
  uploadDocument,
} from '../dev/testing/libraryFixture';
import { expect, test } from './support/fixtures';
import { getButton } from './support/formEditor';
import { openSection } from './support/library';
import { expireTrial } from './support/serverState';

test('after the trial a file can only be downloaded', async ({
  stack,
  tenant,
  openPortal,
}) => {
  const folder = await createSharedFolder(tenant, { name: 'Manuals' });
  await uploadDocument(tenant.app, folder, 'Guide.pdf');
  await expireTrial(stack, tenant.id);
  const portal = await openPortal(tenant.admin);
  await portal.goto(`${stack.portalUrl}files?folderId=${folder.id}`);
  await getButton(portal, 'More actions for Guide.pdf').click();

  await expect(portal.getByRole('menuitem')).toHaveText([/Download/]);
  await expect(getButton(portal, 'Upload files')).toHaveCount(0);
});

test('after the trial a contact opens read-only', async ({
  stack,
  tenant,
  openPortal,
}) => {
  await createSharedContacts(tenant, {
    name: 'Customers',
    contacts: DEMO_CUSTOMERS,
  });
  await expireTrial(stack, tenant.id);
  const portal = await openPortal(tenant.admin);
  await openSection(portal, 'Contacts');
  await portal.getByText('Maja Lindqvist').click();

  await expect(portal.getByLabel('First name')).not.toBeEditable();
  await expect(getButton(portal, 'New contact')).toHaveCount(0);
});

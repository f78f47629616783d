import { createSharedContacts } from '../../dev/testing/libraryFixture';
import { openSection } from './library';

export const HEDWIG = {
  firstName: 'Hedwig',
  lastName: 'Zöllnerhaus',
  company: 'Café Molenfeuer',
  phone: '+49 431 5550142',
  email: 'hedwig@example.com',
  address: 'Leuchtturmweg 4\n24103 Kiel',
};
export const CONTACTS = [
  HEDWIG,
  { firstName: 'Greta', lastName: 'Falk' },
  { firstName: 'Tomas', lastName: 'Reiner' },
];

export const createTeam = async (tenant, contacts = CONTACTS) => {
  const group = await tenant.createGroup();
  await createSharedContacts(tenant, {
    name: 'Stammkunden',
    groupId: group.id,
    contacts,
  });
  return tenant.createMember({ groupIds: [group.id] });
};

export const openContacts = async portalPromise => {
  const portal = await portalPromise;
  await openSection(portal, 'Contacts');
  return portal;
};

export const getContactRow = (page, name) =>
  page.getByRole('button').filter({ hasText: name });

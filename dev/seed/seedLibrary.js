import { readFile } from 'node:fs/promises';
import { createContactGroup } from '../../src/Controllers/contacts/contactGroups';
import { createContacts } from '../../src/Controllers/contacts/contacts';
import { createFolder } from '../../src/Controllers/documents/folders';
import { uploadFiles } from '../../src/Controllers/documents/uploads';
import { createId } from '../../src/Core/crypto';
import { createFakePickedFile } from '../fakes/createFakePickedFile';
import { DEMO_CUSTOMERS, DEMO_SUPPLIERS } from './demoContacts';

const createTextFile = (name, mime, text) =>
  createFakePickedFile({ name, mime, bytes: new TextEncoder().encode(text) });

const seedContactGroup = async (tenant, groupId, name, payloads) => {
  const { dispatch, platform } = tenant.app;
  const { id: contactGroupId } = await dispatch(createContactGroup(name));
  const contacts = payloads.map(payload => ({
    id: createId(platform.crypto),
    payload,
  }));
  await dispatch(createContacts({ contactGroupId, contacts }));
  await tenant.setPermission(groupId, 'contactGroup', contactGroupId, 'read');
};

const seedDocuments = async (tenant, groupId) => {
  const { dispatch } = tenant.app;
  const manuals = await dispatch(
    createFolder({ parentId: null, name: 'Manuals' }),
  );
  const boilers = await dispatch(
    createFolder({ parentId: manuals.id, name: 'Boilers' }),
  );
  const prices = await dispatch(
    createFolder({ parentId: null, name: 'Price lists' }),
  );
  const gaugePhoto = createFakePickedFile({
    name: 'Pressure gauge, normal range.jpg',
    mime: 'image/jpeg',
    bytes: await readFile('dev/seed/assets/pressureGauge.jpg'),
  });
  const faultCodes = createTextFile(
    'Fault codes.txt',
    'text/plain',
    'E01 No ignition\nE02 Low pressure\n',
  );
  const partPrices = createTextFile(
    'Spare parts.csv',
    'text/csv',
    'Part,Price\nBurner gasket,12.40\n',
  );
  await dispatch(
    uploadFiles({
      folderId: boilers.id,
      pickedFiles: [gaugePhoto, faultCodes],
    }),
  );
  await dispatch(
    uploadFiles({ folderId: prices.id, pickedFiles: [partPrices] }),
  );
  await tenant.setPermission(groupId, 'folder', manuals.id, 'manage');
  await tenant.setPermission(groupId, 'folder', prices.id, 'read');
};

/** Adds contacts and documents, and shares them with the group `groupId`. */
export const seedLibrary = async (tenant, groupId) => {
  await seedContactGroup(tenant, groupId, 'Customers', DEMO_CUSTOMERS);
  await seedContactGroup(tenant, groupId, 'Suppliers', DEMO_SUPPLIERS);
  await seedDocuments(tenant, groupId);
};

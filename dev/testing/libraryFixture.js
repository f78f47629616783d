import { randomUUID } from 'node:crypto';
import { createContactGroup } from '../../src/Controllers/contacts/contactGroups';
import { createContacts } from '../../src/Controllers/contacts/contacts';
import { createFolder } from '../../src/Controllers/documents/folders';
import { uploadFiles } from '../../src/Controllers/documents/uploads';
import { createContactPayload } from '../../src/Core/contacts/contact';
import { selectFiles } from '../../src/Redux/selectors';
import { createFakePickedFile } from '../fakes/createFakePickedFile';

/** Returns a picked file with `content`, which is text or bytes. */
export const createPickedDocument = (name, content = `Content of ${name}`) =>
  createFakePickedFile({
    name,
    mime: 'application/pdf',
    bytes: Buffer.from(content),
  });

/** Creates a folder as the tenant's admin. The user group `groupId` gets `level` on it. */
export const createSharedFolder = async (
  tenant,
  { name, parentId = null, groupId, level = 'read' },
) => {
  const folder = await tenant.app.dispatch(createFolder({ parentId, name }));
  if (groupId) {
    await tenant.setPermission(groupId, 'folder', folder.id, level);
  }
  return folder;
};

/** Uploads a file, or a new version of the file with this name, and resolves to its record. */
export const uploadDocument = async (app, folder, name, content) => {
  await app.dispatch(
    uploadFiles({
      folderId: folder.id,
      pickedFiles: [createPickedDocument(name, content)],
      confirmReplacement: async () => true,
    }),
  );
  return selectFiles(app.getState()).find(
    file => file.folderId === folder.id && file.name === name,
  );
};

/** Creates a contact group with `contacts` (partial payloads). The user group `groupId` gets `level` on it. */
export const createSharedContacts = async (
  tenant,
  { name, contacts = [], groupId, level = 'read' },
) => {
  const contactGroup = await tenant.app.dispatch(createContactGroup(name));
  await tenant.app.dispatch(
    createContacts({
      contactGroupId: contactGroup.id,
      contacts: contacts.map(values => ({
        id: randomUUID(),
        payload: createContactPayload(values),
      })),
    }),
  );
  if (groupId) {
    await tenant.setPermission(groupId, 'contactGroup', contactGroup.id, level);
  }
  return contactGroup;
};

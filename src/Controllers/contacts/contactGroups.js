import { createId, getRecordAssociatedData } from '../../Core/crypto';
import { selectContacts } from '../../Redux/selectors';
import { removeRecords, storeRecord } from '../records';

const encryptName = (cipher, id, name) =>
  cipher.encryptRecord(getRecordAssociatedData('contactGroup', id), name);

/** Creates a contact group and resolves to its record. */
export const createContactGroup =
  name =>
  async (dispatch, getState, { platform, services }) => {
    const id = createId(platform.crypto);
    const stored = await services.api.contacts.createContactGroup({
      id,
      name: await encryptName(services.cipher, id, name),
    });
    return dispatch(storeRecord('contactGroup', stored));
  };

/**
 * Renames `group`. Rejects if someone else has changed it meanwhile.
 *
 * @param {import('../../API/generated/data-contracts').ContactGroup} group
 */
export const renameContactGroup =
  (group, name) =>
  async (dispatch, getState, { services }) => {
    const stored = await services.api.contacts.updateContactGroup(group.id, {
      name: await encryptName(services.cipher, group.id, name),
      revision: group.revision,
    });
    return dispatch(storeRecord('contactGroup', stored));
  };

/** Deletes a contact group with its contacts. */
export const deleteContactGroup =
  groupId =>
  async (dispatch, getState, { services }) => {
    await services.api.contacts.deleteContactGroup(groupId);
    const contactIds = selectContacts(getState())
      .filter(contact => contact.contactGroupId === groupId)
      .map(contact => contact.id);
    await dispatch(removeRecords('contact', contactIds));
    await dispatch(removeRecords('contactGroup', [groupId]));
  };

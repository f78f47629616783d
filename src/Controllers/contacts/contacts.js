import { getRecordAssociatedData } from '../../Core/crypto';
import { throwIfAborted } from '../../Core/errors';
import { removeRecords, storeRecord, storeRecords } from '../records';

// A bulk request may hold 1,000 items and 9 MiB.
const MAX_BATCH_SIZE = 1000;
const MAX_BATCH_CHARACTER_COUNT = 1024 * 1024;

const splitBatches = items => {
  const batches = [];
  let characterCount = Infinity;
  items.forEach(item => {
    if (
      characterCount > MAX_BATCH_CHARACTER_COUNT ||
      batches[batches.length - 1].length === MAX_BATCH_SIZE
    ) {
      batches.push([]);
      characterCount = 0;
    }
    batches[batches.length - 1].push(item);
    characterCount += JSON.stringify(item).length;
  });
  return batches;
};

const encryptPayload = (cipher, { id, payload }) =>
  cipher.encryptRecord(getRecordAssociatedData('contact', id), payload);

/**
 * Creates contacts in batches. Repeating the call after a failure, with the same
 * ids and `envelopesById`, stores no contact twice.
 *
 * @param {object} request
 * @param {string} request.contactGroupId
 * @param {{ id: string, payload: import('../../Core/contacts/contact').ContactPayload }[]} request.contacts
 * @param {Map<string, string>} [request.envelopesById] Receives each envelope; the
 *   server recognises a repeated contact by its identical envelope.
 * @param {AbortSignal} [request.signal] Takes effect between batches.
 * @param {(storedCount: number) => void} [request.onProgress]
 */
export const createContacts =
  ({
    contactGroupId,
    contacts,
    envelopesById = new Map(),
    signal,
    onProgress,
  }) =>
  async (dispatch, getState, { services }) => {
    const { api, cipher, sessionSignal } = services;
    const encryptContact = async contact => {
      const { id } = contact;
      const payload =
        envelopesById.get(id) ?? (await encryptPayload(cipher, contact));
      envelopesById.set(id, payload);
      return { id, payload };
    };
    const storedContacts = [];
    try {
      for (const batch of splitBatches(contacts)) {
        throwIfAborted(signal, sessionSignal);
        const response = await api.contacts.createContacts({
          contactGroupId,
          contacts: await Promise.all(batch.map(encryptContact)),
        });
        storedContacts.push(...response.contacts);
        onProgress?.(storedContacts.length);
      }
    } finally {
      // One store update, so that lists are sorted once and not once per batch.
      if (!sessionSignal.aborted) {
        await dispatch(storeRecords('contact', storedContacts));
      }
    }
  };

/** Edits or moves `contact`. Rejects if someone else has changed it meanwhile. */
export const updateContact =
  (contact, { payload, contactGroupId = contact.contactGroupId }) =>
  async (dispatch, getState, { services }) => {
    const { id, revision } = contact;
    const stored = await services.api.contacts.updateContact(id, {
      contactGroupId,
      payload: await encryptPayload(services.cipher, { id, payload }),
      revision,
    });
    return dispatch(storeRecord('contact', stored));
  };

/** Moves contacts into another group. */
export const moveContacts =
  (contactIds, contactGroupId) =>
  async (dispatch, getState, { services }) => {
    for (const ids of splitBatches(contactIds)) {
      const { contacts } = await services.api.contacts.moveContacts({
        ids,
        contactGroupId,
      });
      await dispatch(storeRecords('contact', contacts));
    }
  };

/** Deletes contacts. */
export const deleteContacts =
  contactIds =>
  async (dispatch, getState, { services }) => {
    for (const ids of splitBatches(contactIds)) {
      await services.api.contacts.deleteContacts({ ids });
      await dispatch(removeRecords('contact', ids));
    }
  };

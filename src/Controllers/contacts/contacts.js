import { getRecordAssociatedData } from '../../Core/crypto';
import { throwIfAborted } from '../../Core/errors';
import { removeRecords, storeRecord, storeRecords } from '../records';
import { runBulkWrite } from '../sync';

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

/**
 * Calls `sendBatch` for each batch of `items`. Its results go to `storeResults`
 * together, also after a failure, so that lists are sorted only once.
 */
const writeInBatches =
  (items, { sendBatch, storeResults, signal, onProgress }) =>
  (dispatch, getState, { services: { sessionSignal } }) =>
    dispatch(
      runBulkWrite(async () => {
        const results = [];
        try {
          for (const batch of splitBatches(items)) {
            throwIfAborted(signal, sessionSignal);
            results.push(...(await sendBatch(batch)));
            onProgress?.(results.length);
          }
        } finally {
          if (!sessionSignal.aborted) {
            await dispatch(storeResults(results));
          }
        }
      }),
    );

const storeContacts = contacts => storeRecords('contact', contacts);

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
    const { api, cipher } = services;
    const encryptContact = async contact => {
      const { id } = contact;
      const payload =
        envelopesById.get(id) ?? (await encryptPayload(cipher, contact));
      envelopesById.set(id, payload);
      return { id, payload };
    };
    const sendBatch = async batch => {
      const response = await api.contacts.createContacts({
        contactGroupId,
        contacts: await Promise.all(batch.map(encryptContact)),
      });
      return response.contacts;
    };
    await dispatch(
      writeInBatches(contacts, {
        sendBatch,
        storeResults: storeContacts,
        signal,
        onProgress,
      }),
    );
  };

/**
 * Edits or moves `contact`. Rejects if someone else has changed it meanwhile.
 *
 * @param {Pick<import('../../API/generated/data-contracts').Contact, 'id' | 'revision' | 'contactGroupId'>} contact
 */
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
  (dispatch, getState, { services: { api } }) => {
    const sendBatch = async ids =>
      (await api.contacts.moveContacts({ ids, contactGroupId })).contacts;
    return dispatch(
      writeInBatches(contactIds, { sendBatch, storeResults: storeContacts }),
    );
  };

/** Deletes contacts. */
export const deleteContacts =
  contactIds =>
  (dispatch, getState, { services: { api } }) => {
    const sendBatch = async ids => {
      await api.contacts.deleteContacts({ ids });
      return ids;
    };
    const storeResults = ids => removeRecords('contact', ids);
    return dispatch(writeInBatches(contactIds, { sendBatch, storeResults }));
  };

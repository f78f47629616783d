import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createApiClient } from '../../src/API/createApiClient';
import { getRecordAssociatedData } from '../../src/Core/crypto';
import { createRandom } from './createRandom';

const WRITER_COUNT = 6;
const WRITES_PER_BURST = 3;
const MAX_BATCH_SIZE = 8;
const MAX_PAUSE_MS = 3000;
const INJECTED_ERROR_CODES = ['no_connection', 'server_error'];

const createContactGroup = async ({ api, app }) => {
  const id = randomUUID();
  const name = await app.services.cipher.encryptRecord(
    getRecordAssociatedData('contactGroup', id),
    'Customers',
  );
  await api.contacts.createContactGroup({ id, name });
  return id;
};

const createWriteOperations = ({
  api,
  cipher,
  random,
  groupId,
  contactGroupIds,
}) => {
  const ownContacts = [];
  const encryptContact = id =>
    cipher.encryptRecord(getRecordAssociatedData('contact', id), {
      lastName: random.getBytes(6).toString('hex'),
    });

  const createContacts = async () => {
    const ids = Array.from(
      { length: 1 + random.getInteger(MAX_BATCH_SIZE) },
      () => randomUUID(),
    );
    const { contacts } = await api.contacts.createContacts({
      contactGroupId: random.pickItem(contactGroupIds),
      contacts: await Promise.all(
        ids.map(async id => ({ id, payload: await encryptContact(id) })),
      ),
    });
    ownContacts.push(...contacts);
  };
  const editAndMoveContact = async () => {
    const contact = ownContacts.pop();
    if (contact) {
      await api.contacts.updateContact(contact.id, {
        contactGroupId: random.pickItem(contactGroupIds),
        payload: await encryptContact(contact.id),
        revision: contact.revision,
      });
    }
  };
  const deleteContact = async () => {
    const contact = ownContacts.shift();
    if (contact) {
      await api.contacts.deleteContacts({ ids: [contact.id] });
    }
  };
  // The first contact group stays granted, since a new grant would repair lost changes.
  const changePermission = () =>
    api.permissions.setPermission({
      groupId,
      targetType: 'contactGroup',
      targetId: contactGroupIds[1],
      level: random.pickItem(['read', null]),
    });

  return [
    createContacts,
    createContacts,
    editAndMoveContact,
    deleteContact,
    changePermission,
  ];
};

/**
 * Starts writers that change contacts and permissions on both replicas, in
 * concurrent bursts. Resolves to `stop()`, which resolves to the number of writes.
 */
export const startOfficeWriters = async ({
  tenant,
  group,
  replicaUrls,
  seed,
}) => {
  const { cipher, session } = tenant.app.services;
  const contactGroupIds = [
    await createContactGroup(tenant),
    await createContactGroup(tenant),
  ];
  await tenant.setPermission(
    group.id,
    'contactGroup',
    contactGroupIds[0],
    'read',
  );
  let isStopped = false;
  let writeCount = 0;

  const writers = Array.from({ length: WRITER_COUNT }, (_, index) => {
    const random = createRandom(`${seed}:writer:${index}`);
    const api = createApiClient({
      serverUrl: replicaUrls[index % replicaUrls.length],
      getToken: () => session.token,
    });
    const operations = createWriteOperations({
      api,
      cipher,
      random,
      groupId: group.id,
      contactGroupIds,
    });
    return { random, operations };
  });

  const writeBurst = async ({ random, operations }) => {
    try {
      for (let count = 0; count < WRITES_PER_BURST; count += 1) {
        await random.pickItem(operations)();
        writeCount += 1;
      }
    } catch (error) {
      if (!INJECTED_ERROR_CODES.includes(error.code)) {
        throw error;
      }
    }
  };
  const writeUntilStopped = async () => {
    const random = createRandom(`${seed}:bursts`);
    while (!isStopped) {
      await Promise.all(writers.map(writeBurst));
      await sleep(random.getInteger(MAX_PAUSE_MS));
    }
  };
  const writing = writeUntilStopped();

  return async () => {
    isStopped = true;
    await writing;
    return writeCount;
  };
};

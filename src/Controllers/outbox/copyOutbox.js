import {
  getRecordAssociatedData,
  getSubmissionAssociatedData,
} from '../../Core/crypto';
import {
  getAttachmentPath,
  listAttachmentRows,
} from '../../Storage/attachmentStorage';
import { computeAccountId } from '../../Storage/credentialStorage';
import { getUserDirectory, openAccountDatabase } from '../../Storage/database';
import {
  deleteOutboxRows,
  insertOutboxRow,
  listOutboxRows,
  readOutboxRow,
  readRetainedSchema,
} from '../../Storage/outboxStorage';

/**
 * One user's store on this phone.
 *
 * @typedef {{ userId: string, database: object, localCipher: object, userDirectory: string }} AccountStore
 */

/** Returns the cipher and the associated data of each encrypted column of a row. */
const getColumnContexts = (cipher, { localCipher, userId }, row) => ({
  summary: [localCipher, getRecordAssociatedData('outboxSummary', row.id)],
  draft: [localCipher, getRecordAssociatedData('draft', row.id)],
  payload: [cipher, getSubmissionAssociatedData({ ...row, userId })],
});

/** An absent or unreadable envelope is copied as it is. */
const reencryptRow = async (cipher, source, target, row) => {
  const sourceContexts = getColumnContexts(cipher, source, row);
  const targetContexts = getColumnContexts(cipher, target, row);
  const result = { ...row };
  for (const column of Object.keys(sourceContexts)) {
    const [sourceCipher, sourceData] = sourceContexts[column];
    const [targetCipher, targetData] = targetContexts[column];
    result[column] = await sourceCipher
      .decryptRecord(sourceData, row[column])
      .then(
        value => targetCipher.encryptRecord(targetData, value),
        () => row[column],
      );
  }
  return result;
};

/** A missing file is skipped: sending its item reports it. */
const copyAttachmentFile = async (files, source, target, blobId) => {
  const sourcePath = getAttachmentPath(source.userDirectory, blobId);
  if ((await files.getSize(sourcePath)) !== null) {
    await files.writeBytes(
      getAttachmentPath(target.userDirectory, blobId),
      await files.readBytes(sourcePath),
    );
  }
};

/**
 * @param {AccountStore} source
 * @param {AccountStore} target
 */
const copyItem = async (files, cipher, source, target, id) => {
  const row = await readOutboxRow(source.database, id);
  const attachments = await listAttachmentRows(source.database, id);
  const blobIds = attachments.map(({ blobId }) => blobId);
  for (const blobId of blobIds) {
    await copyAttachmentFile(files, source, target, blobId);
  }
  // An interrupted attempt can have left a copy.
  await deleteOutboxRows(target.database, [id]);
  await insertOutboxRow(
    target.database,
    await reencryptRow(cipher, source, target, row),
    {
      schemaEnvelope: await readRetainedSchema(
        source.database,
        row.schemaNonce,
      ),
      blobIds,
    },
  );
};

/**
 * Copies every outbox item to the store of `userId`, a user of the same tenant,
 * and encrypts it for that user. The current user's store is not changed.
 */
export const copyOutbox =
  userId =>
  async (dispatch, getState, { platform, services }) => {
    const { cipher, database, localCipher, session, userDirectory } = services;
    const { serverUrl, tenant, user } = session;
    const source = { userId: user.id, database, localCipher, userDirectory };
    const accountId = await computeAccountId(
      platform.crypto,
      serverUrl,
      userId,
    );
    const target = {
      userId,
      userDirectory: getUserDirectory(accountId),
      localCipher: await cipher.deriveLocalCipher(tenant.keySalt, userId),
      database: await openAccountDatabase(platform.sqlite, accountId),
    };
    try {
      for (const { id } of await listOutboxRows(database)) {
        await copyItem(platform.files, cipher, source, target, id);
      }
    } finally {
      await target.database.close();
    }
  };

const getAttachmentDirectory = userDirectory => `${userDirectory}/attachments`;

/** Returns the relative path of an attachment's encrypted file. */
export const getAttachmentPath = (userDirectory, blobId) =>
  `${getAttachmentDirectory(userDirectory)}/${encodeURIComponent(blobId)}.blob`;

/** Resolves to `{ blobId, isUploaded }` for each attachment of an item. */
export const listAttachmentRows = async (database, itemId) => {
  const { rows } = await database.execute(
    'SELECT blob_id, is_uploaded FROM outbox_attachments WHERE item_id = ? ORDER BY blob_id',
    [itemId],
  );
  return rows.map(row => ({
    blobId: row.blob_id,
    isUploaded: row.is_uploaded === 1,
  }));
};

/** Records that an attachment belongs to an item. */
export const insertAttachmentRow = (database, itemId, blobId) =>
  database.execute(
    'INSERT INTO outbox_attachments (blob_id, item_id) VALUES (?, ?)',
    [blobId, itemId],
  );

/** Records whether the server has the blobs with `blobIds`. */
export const setAttachmentsUploaded = (database, blobIds, isUploaded) =>
  database.execute(
    `UPDATE outbox_attachments SET is_uploaded = ?
     WHERE blob_id IN (SELECT value FROM json_each(?))`,
    [isUploaded ? 1 : 0, JSON.stringify(blobIds)],
  );

/** Deletes the files of the attachments with `blobIds`. */
export const deleteAttachmentFiles = async (files, userDirectory, blobIds) => {
  for (const blobId of blobIds) {
    await files.remove(getAttachmentPath(userDirectory, blobId));
  }
};

/**
 * Deletes the files that no item owns. A file is written before its row, so
 * this must not run while a draft is open.
 */
export const deleteOrphanedAttachmentFiles = async (
  files,
  database,
  userDirectory,
) => {
  const { rows } = await database.execute(
    'SELECT blob_id FROM outbox_attachments',
  );
  const ownedPaths = new Set(
    rows.map(row => getAttachmentPath(userDirectory, row.blob_id)),
  );
  const directory = getAttachmentDirectory(userDirectory);
  for (const name of await files.list(directory)) {
    if (!ownedPaths.has(`${directory}/${name}`)) {
      await files.remove(`${directory}/${name}`);
    }
  }
};

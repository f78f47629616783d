import { getSafeFileName } from '../Core/documents/fileNames';

const DOWNLOAD_SETTINGS_KEY = 'downloadSettings';

const getDocumentDirectory = userDirectory => `${userDirectory}/documents`;

const getBlobFileName = blobId => `${encodeURIComponent(blobId)}.blob`;

/** Returns the relative path of a document's encrypted file. */
export const getDocumentPath = (userDirectory, blobId) =>
  `${getDocumentDirectory(userDirectory)}/${getBlobFileName(blobId)}`;

/** Deletes the incomplete download of a blob. */
export const deletePartialDocument = (files, userDirectory, blobId) =>
  files.remove(`${getDocumentPath(userDirectory, blobId)}.part`);

/** Returns the cache directory that holds a file's plaintext for the system viewer. */
export const getViewerDirectory = fileId =>
  `cache/documents/file-${encodeURIComponent(fileId)}`;

/** Returns the path of a file's plaintext. No `name` can leave the viewer directory. */
export const getViewerPath = (fileId, name) =>
  `${getViewerDirectory(fileId)}/${getSafeFileName(name)}`;

/** @returns {Promise<import('../Core/documents/downloadPlan').LocalCopy[]>} */
export const listCopies = async database => {
  const { rows } = await database.execute(
    'SELECT file_id, blob_id, size_bytes, is_pinned FROM document_copies',
  );
  return rows.map(row => ({
    fileId: row.file_id,
    blobId: row.blob_id,
    sizeBytes: row.size_bytes,
    isPinned: row.is_pinned === 1,
  }));
};

/** Resolves to the envelope of the name under which a copy was downloaded. */
export const readCopyName = async (database, fileId) => {
  const { rows } = await database.execute(
    'SELECT name FROM document_copies WHERE file_id = ?',
    [fileId],
  );
  return rows[0].name;
};

/** Inserts a copy, or replaces the file's previous one. */
export const saveCopy = (database, copy, encryptedName) =>
  database.execute(
    `INSERT OR REPLACE INTO document_copies (file_id, blob_id, size_bytes, name, is_pinned)
     VALUES (?, ?, ?, ?, ?)`,
    [
      copy.fileId,
      copy.blobId,
      copy.sizeBytes,
      encryptedName,
      Number(copy.isPinned),
    ],
  );

/** Exempts a copy from eviction. */
export const pinCopy = (database, fileId) =>
  database.execute(
    'UPDATE document_copies SET is_pinned = 1 WHERE file_id = ?',
    [fileId],
  );

/** Deletes the rows of the copies of `fileIds`. */
export const deleteCopies = (database, fileIds) =>
  database.execute(
    'DELETE FROM document_copies WHERE file_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(fileIds)],
  );

/** Deletes the row of every copy. */
export const deleteAllCopies = database =>
  database.execute('DELETE FROM document_copies');

/** Resolves to the blob id and path of each complete or partial download on disk. */
export const listDocumentFiles = async (files, userDirectory) => {
  const directory = getDocumentDirectory(userDirectory);
  return (await files.list(directory)).map(name => ({
    blobId: decodeURIComponent(name.replace(/\.blob(\.part)?$/, '')),
    path: `${directory}/${name}`,
  }));
};

/** Resolves to the stored download settings; empty if the user never changed them. */
export const readDownloadSettings = async preferences =>
  JSON.parse((await preferences.getItem(DOWNLOAD_SETTINGS_KEY)) ?? '{}');

/** Stores the download settings of this device. */
export const writeDownloadSettings = (preferences, settings) =>
  preferences.setItem(DOWNLOAD_SETTINGS_KEY, JSON.stringify(settings));

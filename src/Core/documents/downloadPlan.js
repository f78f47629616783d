const MEBIBYTE = 1024 * 1024;
const GIBIBYTE = 1024 * MEBIBYTE;

/** The caps that Settings offers. 0 turns automatic downloads off. */
export const STORAGE_CAP_OPTIONS = [
  0,
  500 * MEBIBYTE,
  GIBIBYTE,
  2 * GIBIBYTE,
  5 * GIBIBYTE,
  20 * GIBIBYTE,
];

export const DEFAULT_DOWNLOAD_SETTINGS = {
  isMobileDataAllowed: false,
  storageCapBytes: 2 * GIBIBYTE,
};

/**
 * A complete, verified version of a file on this device.
 *
 * @typedef {object} LocalCopy
 * @property {string} fileId
 * @property {string} blobId
 * @property {number} sizeBytes
 * @property {boolean} isPinned The user opened or requested it, so the cap never evicts it.
 */

/** Returns the total `sizeBytes` of files or local copies. */
export const sumSizes = items =>
  items.reduce((total, item) => total + item.sizeBytes, 0);

const listEvictions = (copies, storageCapBytes) => {
  const candidates = copies
    .filter(copy => !copy.isPinned)
    .sort((left, right) => left.sizeBytes - right.sizeBytes);
  const evictions = [];
  let usedBytes = sumSizes(copies);
  while (usedBytes > storageCapBytes && candidates.length > 0) {
    const largest = candidates.pop();
    evictions.push(largest);
    usedBytes -= largest.sizeBytes;
  }
  return evictions;
};

/**
 * Decides which copies to evict and which files to download, so that automatic
 * downloads stay within the cap. New versions of local copies come first, then
 * other files from the smallest up.
 *
 * @param {object[]} files Every file record that the user may read.
 * @param {Object<string, LocalCopy>} copiesByFileId
 * @param {number} storageCapBytes
 * @returns {{ evictedFileIds: string[], pendingFiles: object[] }}
 */
export const planDownloads = (files, copiesByFileId, storageCapBytes) => {
  const copies = Object.values(copiesByFileId);
  const evictions = listEvictions(copies, storageCapBytes);
  const evictedFileIds = new Set(evictions.map(copy => copy.fileId));
  const hasCopy = file => Number(file.id in copiesByFileId);
  const candidates = files
    .filter(
      file =>
        !file.isUnreadable &&
        !evictedFileIds.has(file.id) &&
        copiesByFileId[file.id]?.blobId !== file.blobId,
    )
    .sort(
      (left, right) =>
        hasCopy(right) - hasCopy(left) || left.sizeBytes - right.sizeBytes,
    );

  const pendingFiles = [];
  let usedBytes = sumSizes(copies) - sumSizes(evictions);
  candidates.forEach(file => {
    const copy = copiesByFileId[file.id];
    const nextUsedBytes = usedBytes + file.sizeBytes - (copy?.sizeBytes ?? 0);
    const isWithinCap = storageCapBytes > 0 && nextUsedBytes <= storageCapBytes;
    if (copy?.isPinned || isWithinCap) {
      pendingFiles.push(file);
      usedBytes = nextUsedBytes;
    }
  });
  return { evictedFileIds: [...evictedFileIds], pendingFiles };
};

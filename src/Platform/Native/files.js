import * as nativeFiles from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { createPlatformError } from '../createPlatformError';
import {
  createDirectory,
  getParentDirectory,
  resolvePath,
} from './directories';

const MIN_FREE_BYTES = 16 * 1024 * 1024;

// The names under which the image and document pickers leave plaintext copies.
const PICKER_ENTRY_PATTERN =
  /^rn_image_picker_lib_temp_|^[0-9a-f]{8}-[0-9a-f-]{27}(\.|$)|-Inbox$/i;

const getFileSize = async absolutePath =>
  (await nativeFiles.exists(absolutePath))
    ? Number((await nativeFiles.stat(absolutePath)).size)
    : null;

export const removeIfExists = async absolutePath => {
  if (await nativeFiles.exists(absolutePath)) {
    await nativeFiles.unlink(absolutePath);
  }
};

/** Reads at most `length` bytes. */
export const readFileRange = async (
  absolutePath,
  offset = 0,
  length = Infinity,
) => {
  const sizeBytes = await getFileSize(absolutePath);
  if (sizeBytes === null) {
    throw createPlatformError('file_missing', 'the file does not exist');
  }
  const byteCount = Math.min(length, sizeBytes - offset);
  // With length 0, iOS reads the whole file; at the end of a file, Android throws.
  return byteCount > 0
    ? toByteArray(
        await nativeFiles.read(absolutePath, byteCount, offset, 'base64'),
      )
    : new Uint8Array(0);
};

/** Names a full disk by its free space: iOS reports every failed write as ENOENT. */
export const classifyWriteError = async (error, requiredBytes) => {
  const { freeSpace } = await nativeFiles.getFSInfo();
  return freeSpace < requiredBytes + MIN_FREE_BYTES
    ? createPlatformError(
        'storage_full',
        `${requiredBytes} bytes do not fit into ${freeSpace} free bytes`,
        error,
      )
    : error;
};

const storeBytes = async (writeBase64, path, bytes) => {
  const absolutePath = resolvePath(path);
  try {
    await createDirectory(getParentDirectory(absolutePath));
    await writeBase64(absolutePath, fromByteArray(bytes), 'base64');
  } catch (error) {
    throw await classifyWriteError(error, bytes.length);
  }
};

const removePickerEntries = async directory => {
  const entries = await nativeFiles.readDir(directory);
  for (const entry of entries.filter(({ name }) =>
    PICKER_ENTRY_PATTERN.test(name),
  )) {
    await removeIfExists(entry.path);
  }
};

/** @type {import('../types').FileSystem} */
export const files = {
  readBytes: async (path, offset, length) =>
    readFileRange(resolvePath(path), offset, length),
  writeBytes: (path, bytes) => storeBytes(nativeFiles.writeFile, path, bytes),
  appendBytes: (path, bytes) => storeBytes(nativeFiles.appendFile, path, bytes),
  getSize: async path => getFileSize(resolvePath(path)),
  move: async (sourcePath, targetPath) => {
    const absoluteTargetPath = resolvePath(targetPath);
    await createDirectory(getParentDirectory(absoluteTargetPath));
    // iOS refuses to move onto an existing file.
    await removeIfExists(absoluteTargetPath);
    await nativeFiles.moveFile(resolvePath(sourcePath), absoluteTargetPath);
  },
  remove: async path => removeIfExists(resolvePath(path)),
  list: async directory => {
    const absolutePath = resolvePath(directory);
    return (await nativeFiles.exists(absolutePath))
      ? nativeFiles.readdir(absolutePath)
      : [];
  },
  clearCache: async () => {
    await removeIfExists(resolvePath('cache'));
    await removePickerEntries(nativeFiles.CachesDirectoryPath);
    await removePickerEntries(nativeFiles.TemporaryDirectoryPath);
  },
};

import { stat } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { convertFileUriToPath, getParentDirectory } from './directories';
import { classifyWriteError, readFileRange, removeIfExists } from './files';

/**
 * A content URI cannot be read by range, so the file is copied into the cache. The copy
 * is made at the first read, so that a file over the size limit is refused without one.
 */
const copyDocument = async ({ uri, size }) => {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw await classifyWriteError(
      new Error(`keepLocalCopy failed: ${copy.copyError}`),
      size ?? 0,
    );
  }
  return convertFileUriToPath(copy.localUri);
};

/** @returns {Promise<import('../types').PickedFile>} */
const createPickedFile = async pickedDocument => {
  // On iOS the picker has already imported the file into the app's temporary directory.
  let localPath =
    Platform.OS === 'ios' ? convertFileUriToPath(pickedDocument.uri) : null;
  const getLocalPath = async () =>
    (localPath ??= await copyDocument(pickedDocument));
  return {
    name: pickedDocument.name ?? 'document',
    mime: pickedDocument.type ?? 'application/octet-stream',
    sizeBytes:
      pickedDocument.size ?? Number((await stat(await getLocalPath())).size),
    readBytes: async (offset, length) =>
      readFileRange(await getLocalPath(), offset, length),
    dispose: async () => {
      if (localPath) {
        await removeIfExists(
          Platform.OS === 'ios' ? localPath : getParentDirectory(localPath),
        );
      }
    },
  };
};

/** @type {import('../types').Pickers['pickDocuments']} */
export const pickDocuments = async ({ isMultiple = false } = {}) => {
  try {
    const pickedDocuments = await pick({
      mode: 'import',
      allowMultiSelection: isMultiple,
    });
    return await Promise.all(pickedDocuments.map(createPickedFile));
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw error;
  }
};

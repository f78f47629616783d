import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import { parseStoragePath } from '../parseStoragePath';

// Resolved at each start, because iOS moves the app's container on update.
const AREA_DIRECTORIES = {
  data: `${DocumentDirectoryPath}/sealsheet`,
  cache: `${CachesDirectoryPath}/sealsheet`,
};

export const resolvePath = path => {
  const { area, segments } = parseStoragePath(path);
  return [AREA_DIRECTORIES[area], ...segments].join('/');
};

/** Creates a directory that iOS leaves out of backups. The manifest does the same on Android. */
export const createDirectory = absolutePath =>
  mkdir(absolutePath, { NSURLIsExcludedFromBackupKey: true });

export const getParentDirectory = absolutePath =>
  absolutePath.slice(0, absolutePath.lastIndexOf('/'));

export const convertFileUriToPath = uri =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

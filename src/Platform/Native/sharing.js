import FileViewer from 'react-native-file-viewer';
import Share from 'react-native-share';
import { createId } from '../../Core/crypto';
import { getSafeFileName } from '../../Core/documents/fileNames';
import { createPlatformError } from '../createPlatformError';
import { resolvePath } from './directories';
import { files } from './files';

export const viewer = {
  openFile: cachePath =>
    FileViewer.open(resolvePath(cachePath)).catch(error => {
      throw createPlatformError(
        'no_viewer',
        'no installed app opens this file type',
        error,
      );
    }),
};

/** The receiving app reads a shared file later, so it stays until the cache is cleared. */
export const createSharing = crypto => ({
  /** @returns {Promise<import('../types').FileWriter>} */
  createFileWriter: async ({ name, mime }) => {
    const path = `cache/shared/${createId(crypto)}/${getSafeFileName(name)}`;
    await files.writeBytes(path, new Uint8Array(0));
    return {
      write: bytes => files.appendBytes(path, bytes),
      finish: async () => {
        const encodedPath = resolvePath(path)
          .split('/')
          .map(encodeURIComponent)
          .join('/');
        await Share.open({
          url: `file://${encodedPath}`,
          type: mime,
          failOnCancel: false,
        });
      },
      abort: () => files.remove(path),
    };
  },
});

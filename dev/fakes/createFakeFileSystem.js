import { createPlatformError } from '../../src/Platform/createPlatformError';
import { parseStoragePath } from '../../src/Platform/parseStoragePath';
import { requireFreeSpace } from './createFakeDisk';

const sumChunkLengths = chunks =>
  chunks.reduce((total, chunk) => total + chunk.length, 0);

/** Copies at most `length` bytes, starting at `offset`, out of `chunks`. */
export const readChunks = (chunks, offset = 0, length = Infinity) => {
  const endOffset = Math.min(offset + length, sumChunkLengths(chunks));
  const bytes = new Uint8Array(Math.max(0, endOffset - offset));
  let chunkOffset = 0;
  for (const chunk of chunks) {
    const start = Math.max(offset - chunkOffset, 0);
    const end = Math.min(endOffset - chunkOffset, chunk.length);
    if (start < end) {
      bytes.set(chunk.subarray(start, end), chunkOffset + start - offset);
    }
    chunkOffset += chunk.length;
  }
  return bytes;
};

/** @returns {import('../../src/Platform/types').FileSystem} */
export const createFakeFileSystem = disk => {
  const getChunks = path => {
    if (!disk.files.has(path)) {
      throw createPlatformError('file_missing', 'the file does not exist');
    }
    return disk.files.get(path);
  };

  const listDescendants = directory =>
    [...disk.files.keys()].filter(path => path.startsWith(`${directory}/`));

  const storeChunks = async (path, chunks) => {
    parseStoragePath(path);
    requireFreeSpace(disk);
    disk.files.set(path, chunks);
    await disk.onChange();
  };

  const remove = async path => {
    parseStoragePath(path);
    [path, ...listDescendants(path)].forEach(key => disk.files.delete(key));
    await disk.onChange();
  };

  return {
    readBytes: async (path, offset, length) =>
      readChunks(getChunks(path), offset, length),
    writeBytes: (path, bytes) => storeChunks(path, [new Uint8Array(bytes)]),
    appendBytes: (path, bytes) =>
      storeChunks(path, [
        ...(disk.files.get(path) ?? []),
        new Uint8Array(bytes),
      ]),
    getSize: async path =>
      disk.files.has(path) ? sumChunkLengths(getChunks(path)) : null,
    move: async (sourcePath, targetPath) => {
      parseStoragePath(targetPath);
      disk.files.set(targetPath, getChunks(sourcePath));
      await remove(sourcePath);
    },
    remove,
    list: async directory => [
      ...new Set(
        listDescendants(directory).map(
          path => path.slice(directory.length + 1).split('/')[0],
        ),
      ),
    ],
    clearCache: () => remove('cache'),
  };
};

import { Zip, ZipPassThrough } from 'fflate';
import { AppError } from '../errors';

export const ZIP_MIME = 'application/zip';

// fflate does not write ZIP64, so an archive must stay below 2^16 entries and
// 2^32 bytes. The byte limit leaves room for the headers of all entries.
const MAX_ENTRY_COUNT = 65000;
const MAX_CONTENT_BYTES = 4e9;

/** Throws `zip_too_large` if one archive cannot hold the given content. */
export const checkZipLimits = (entryCount, sizeBytes) => {
  if (entryCount > MAX_ENTRY_COUNT || sizeBytes > MAX_CONTENT_BYTES) {
    throw new AppError('zip_too_large', {
      message: `entryCount ${entryCount} or sizeBytes ${sizeBytes} exceeds the ZIP limits`,
      details: {
        maxFileCount: MAX_ENTRY_COUNT,
        maxGigabytes: MAX_CONTENT_BYTES / 1e9,
      },
    });
  }
};

/**
 * Streams a ZIP archive. Entries are stored, not deflated: photos, PDFs and
 * workbooks are compressed already.
 *
 * @param {(bytes: Uint8Array) => Promise<void>} write Receives the archive.
 */
export const createZipWriter = write => {
  const outputChunks = [];
  let entryCount = 0;
  let sizeBytes = 0;

  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    outputChunks.push(chunk);
  });

  const flushOutput = async () => {
    for (const chunk of outputChunks.splice(0)) {
      await write(chunk);
    }
  };

  return {
    /**
     * @param {string} path
     * @param {Iterable<Uint8Array>|AsyncIterable<Uint8Array>} chunks
     */
    addFile: async (path, chunks) => {
      entryCount += 1;
      const entry = new ZipPassThrough(path);
      zip.add(entry);
      for await (const chunk of chunks) {
        sizeBytes += chunk.length;
        checkZipLimits(entryCount, sizeBytes);
        entry.push(chunk);
        await flushOutput();
      }
      entry.push(new Uint8Array(0), true);
      await flushOutput();
    },
    /** Writes the directory. Without entries, nothing is written at all. */
    finish: async () => {
      if (entryCount > 0) {
        zip.end();
        await flushOutput();
      }
    },
  };
};

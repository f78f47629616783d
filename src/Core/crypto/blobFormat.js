import { AppError } from '../errors';
import { getSegmentAssociatedData } from './associatedData';
import { concatenateBytes } from './bytes';
import { NONCE_BYTES, TAG_BYTES } from './cipher';

export { concatenateBytes };

const BLOB_HEADER = Array.from('v1:', character => character.charCodeAt(0));
const SEGMENT_BYTES = 1024 * 1024;
const SEGMENT_OVERHEAD_BYTES = NONCE_BYTES + TAG_BYTES;

/**
 * One segment's position in the plaintext and in the encrypted blob. The
 * encrypted range of the first part includes the blob header.
 *
 * @typedef {object} BlobPart
 * @property {number} index
 * @property {boolean} isFinal
 * @property {number} plaintextOffset
 * @property {number} plaintextLength
 * @property {number} offset
 * @property {number} length
 */

/**
 * Lists the parts of a blob with `sizeBytes` of plaintext.
 *
 * @returns {BlobPart[]}
 */
export const listBlobParts = sizeBytes => {
  const partCount = Math.max(1, Math.ceil(sizeBytes / SEGMENT_BYTES));
  return Array.from({ length: partCount }, (_, index) => {
    const plaintextOffset = index * SEGMENT_BYTES;
    const plaintextLength = Math.min(
      SEGMENT_BYTES,
      sizeBytes - plaintextOffset,
    );
    const segmentOffset =
      BLOB_HEADER.length + plaintextOffset + index * SEGMENT_OVERHEAD_BYTES;
    const offset = index === 0 ? 0 : segmentOffset;
    return {
      index,
      isFinal: index === partCount - 1,
      plaintextOffset,
      plaintextLength,
      offset,
      length: segmentOffset + plaintextLength + SEGMENT_OVERHEAD_BYTES - offset,
    };
  });
};

/** Returns the encrypted size of a blob with `sizeBytes` of plaintext. */
export const getEncryptedSize = sizeBytes =>
  BLOB_HEADER.length +
  sizeBytes +
  Math.max(1, Math.ceil(sizeBytes / SEGMENT_BYTES)) * SEGMENT_OVERHEAD_BYTES;

/** Returns the plaintext size of a blob of `encryptedBytes`. */
export const getPlaintextSize = encryptedBytes => {
  const bodyBytes = encryptedBytes - BLOB_HEADER.length;
  const segmentCount = Math.ceil(
    bodyBytes / (SEGMENT_BYTES + SEGMENT_OVERHEAD_BYTES),
  );
  return Math.max(0, bodyBytes - segmentCount * SEGMENT_OVERHEAD_BYTES);
};

/** Wraps `bytes` as a source, the reading interface of a picked file. */
export const createBytesSource = bytes => ({
  sizeBytes: bytes.length,
  readBytes: async (offset, length) => bytes.slice(offset, offset + length),
});

/** Reads one part from `source` and resolves to its encrypted bytes. */
export const encryptBlobPart = async (cipher, blobId, part, source) => {
  const plaintext = await source.readBytes(
    part.plaintextOffset,
    part.plaintextLength,
  );
  if (plaintext.length !== part.plaintextLength) {
    throw new AppError('file_missing', {
      message: `source of blob ${blobId} ends before sizeBytes ${source.sizeBytes}`,
    });
  }
  const segment = await cipher.encryptSegment(
    getSegmentAssociatedData(blobId, part),
    plaintext,
  );
  return part.index === 0 ? concatenateBytes([BLOB_HEADER, segment]) : segment;
};

/** Resolves to the plaintext of one part. Throws `blob_corrupt`. */
export const decryptBlobPart = async (cipher, blobId, part, bytes) => {
  const header = part.index === 0 ? BLOB_HEADER : [];
  if (
    bytes.length !== part.length ||
    header.some((byte, index) => bytes[index] !== byte)
  ) {
    throw new AppError('blob_corrupt', {
      message: `part ${part.index} of blob ${blobId} has an invalid header or length ${bytes.length}`,
    });
  }
  return cipher.decryptSegment(
    getSegmentAssociatedData(blobId, part),
    bytes.subarray(header.length),
  );
};

import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { AppError } from '../errors';
import { MAX_RECORD_BYTES } from '../limits';
import { concatenateBytes } from './bytes';

export const NONCE_BYTES = 12;
export const TAG_BYTES = 16;
const ENVELOPE_VERSION = 'v1';
const ENVELOPE_PREFIX_LENGTH = 'v1:'.length + (NONCE_BYTES / 3) * 4 + 1;

const getEnvelopeLength = plaintextBytes =>
  ENVELOPE_PREFIX_LENGTH + Math.ceil((plaintextBytes + TAG_BYTES) / 3) * 4;

/** Returns the base64 nonce of `envelope`, which no other envelope shares. */
export const getEnvelopeNonce = envelope => envelope.split(':', 2)[1];

/**
 * Creates an AES-256-GCM cipher for records and blob segments.
 *
 * @param {Crypto} crypto A WebCrypto object.
 * @param {CryptoKey} cryptoKey
 * @param {object} [options]
 * @param {number} [options.maxRecordBytes] Longest envelope that is written.
 */
export const createCipher = (
  crypto,
  cryptoKey,
  { maxRecordBytes = MAX_RECORD_BYTES } = {},
) => {
  const encoder = new TextEncoder();
  const decoder = new TextDecoder();

  const getAlgorithm = (associatedData, nonce) => ({
    name: 'AES-GCM',
    iv: nonce,
    additionalData: encoder.encode(associatedData),
  });

  const encryptBytes = async (associatedData, plaintext) => {
    const nonce = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
    const ciphertext = await crypto.subtle.encrypt(
      getAlgorithm(associatedData, nonce),
      cryptoKey,
      plaintext,
    );
    return [nonce, new Uint8Array(ciphertext)];
  };

  const decryptBytes = (associatedData, nonce, ciphertext) =>
    crypto.subtle.decrypt(
      getAlgorithm(associatedData, nonce),
      cryptoKey,
      ciphertext,
    );

  return {
    cryptoKey,

    /** Resolves to the envelope `v1:<nonce>:<ciphertext>` of a JSON value. */
    async encryptRecord(associatedData, value) {
      const plaintext = encoder.encode(JSON.stringify(value));
      if (getEnvelopeLength(plaintext.length) > maxRecordBytes) {
        throw new AppError('record_too_large', {
          message: `envelope of ${plaintext.length} plaintext bytes exceeds ${maxRecordBytes} bytes`,
        });
      }
      const parts = await encryptBytes(associatedData, plaintext);
      return [ENVELOPE_VERSION, ...parts.map(part => toBase64(part))].join(':');
    },

    /** Resolves to the JSON value in `envelope`. */
    async decryptRecord(associatedData, envelope) {
      try {
        const [version, nonce, ciphertext, ...excess] = envelope.split(':');
        if (version !== ENVELOPE_VERSION || excess.length > 0) {
          throw new Error('envelope does not match v1:<nonce>:<ciphertext>');
        }
        const plaintext = await decryptBytes(
          associatedData,
          fromBase64(nonce),
          fromBase64(ciphertext),
        );
        return JSON.parse(decoder.decode(plaintext));
      } catch (cause) {
        throw new AppError('decryption_failed', {
          message: `cannot decrypt record ${associatedData}`,
          cause,
        });
      }
    },

    /** Resolves to the nonce, ciphertext and tag of one blob segment. */
    async encryptSegment(associatedData, plaintext) {
      return concatenateBytes(await encryptBytes(associatedData, plaintext));
    },

    /** Resolves to the plaintext of one blob segment. */
    async decryptSegment(associatedData, segment) {
      try {
        return new Uint8Array(
          await decryptBytes(
            associatedData,
            segment.slice(0, NONCE_BYTES),
            segment.slice(NONCE_BYTES),
          ),
        );
      } catch (cause) {
        throw new AppError('blob_corrupt', {
          message: `cannot decrypt segment ${associatedData}`,
          cause,
        });
      }
    },
  };
};

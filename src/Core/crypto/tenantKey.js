import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { AppError } from '../errors';
import { createCipher } from './cipher';

const KEY_BYTES = 32;
const SALT_BYTES = 16;
// The last character before the padding holds 4 bits, so it has 16 values.
const BASE64_KEY_PATTERN = /^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$/;

const generateBase64 = (crypto, byteCount) =>
  toBase64(crypto.getRandomValues(new Uint8Array(byteCount)));

const importRawKey = (crypto, keyBytes, algorithm, usages) =>
  crypto.subtle.importKey('raw', keyBytes, algorithm, false, usages);

const importAesKey = (crypto, keyBytes) =>
  importRawKey(crypto, keyBytes, { name: 'AES-GCM' }, ['encrypt', 'decrypt']);

/** Returns a new random tenant key in base64. */
export const generateTenantKey = crypto => generateBase64(crypto, KEY_BYTES);

/** Returns a new random `keySalt` in base64. */
export const generateKeySalt = crypto => generateBase64(crypto, SALT_BYTES);

/** Returns `text` without whitespace. Throws `key_invalid` if it is no key. */
export const normalizeTenantKey = text => {
  const base64Key = text.replace(/\s/g, '');
  if (!BASE64_KEY_PATTERN.test(base64Key)) {
    throw new AppError('key_invalid', {
      message: `tenant key is not the base64 of ${KEY_BYTES} bytes`,
    });
  }
  return base64Key;
};

/**
 * Resolves to the cipher of a tenant key.
 *
 * @param {Crypto} crypto A WebCrypto object.
 * @param {string} base64Key Whitespace is ignored.
 */
export const importTenantKey = async (crypto, base64Key) => {
  const keyBytes = fromBase64(normalizeTenantKey(base64Key));
  const encoder = new TextEncoder();

  return {
    ...createCipher(crypto, await importAesKey(crypto, keyBytes)),

    /** Resolves to the value that the server stores as `keyCheck`. */
    async computeKeyCheck() {
      const algorithm = { name: 'HMAC', hash: 'SHA-256' };
      const signature = await crypto.subtle.sign(
        algorithm,
        await importRawKey(crypto, keyBytes, algorithm, ['sign']),
        encoder.encode('tenant-check'),
      );
      return toBase64(new Uint8Array(signature));
    },

    /**
     * Resolves to the cipher of one user's device-only records. It has no size
     * limit, so that a draft is saved even if it is too large to submit.
     */
    async deriveLocalCipher(keySalt, userId) {
      const localKeyBytes = await crypto.subtle.deriveBits(
        {
          name: 'HKDF',
          hash: 'SHA-256',
          salt: fromBase64(keySalt),
          info: encoder.encode(`local-store:${userId}`),
        },
        await importRawKey(crypto, keyBytes, { name: 'HKDF' }, ['deriveBits']),
        KEY_BYTES * 8,
      );
      const localKey = await importAesKey(crypto, localKeyBytes);
      return createCipher(crypto, localKey, { maxRecordBytes: Infinity });
    },
  };
};

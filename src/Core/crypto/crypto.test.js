/** @jest-environment node */
import { createHash, webcrypto } from 'node:crypto';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import fc from 'fast-check';
import vectors from '../../../dev/fixtures/cryptoVectors.json';
import { MAX_RECORD_BYTES } from '../limits';
import {
  concatenateBytes,
  createBytesSource,
  createId,
  decryptBlobPart,
  encryptBlobPart,
  generateTenantKey,
  getEncryptedSize,
  getPlaintextSize,
  importTenantKey,
  listBlobParts,
} from '.';

const MEBIBYTE = 1024 * 1024;

const importVectorKey = () => importTenantKey(webcrypto, vectors.tenantKey);

const importVectorKeyWithNonces = nonces => {
  const remainingNonces = nonces.map(nonce => fromBase64(nonce));
  const crypto = {
    subtle: webcrypto.subtle,
    getRandomValues: () => remainingNonces.shift(),
  };
  return importTenantKey(crypto, vectors.tenantKey);
};

const createPlaintext = sizeBytes =>
  new Uint8Array(sizeBytes).map((_, index) => index % 251);

const encryptBlob = async (cipher, blobId, plaintext) => {
  const source = createBytesSource(plaintext);
  const chunks = [];
  for (const part of listBlobParts(plaintext.length)) {
    chunks.push(await encryptBlobPart(cipher, blobId, part, source));
  }
  return concatenateBytes(chunks);
};

const decryptBlob = async (cipher, blobId, blob) => {
  const chunks = listBlobParts(getPlaintextSize(blob.length)).map(part =>
    decryptBlobPart(
      cipher,
      blobId,
      part,
      blob.subarray(part.offset, part.offset + part.length),
    ),
  );
  return concatenateBytes(await Promise.all(chunks));
};

const computeDigest = bytes => createHash('sha256').update(bytes).digest('hex');

describe('tenant key', () => {
  test('gives the keyCheck of the vectors', async () => {
    const cipher = await importVectorKey();
    expect(await cipher.computeKeyCheck()).toBe(vectors.keyCheck);
  });

  test('ignores whitespace', async () => {
    const spacedKey = ` ${vectors.tenantKey.replace(/.{4}/g, '$& ')}\r\n`;
    const cipher = await importTenantKey(webcrypto, spacedKey);
    expect(await cipher.computeKeyCheck()).toBe(vectors.keyCheck);
  });

  test.each(['', 'https://example.com', vectors.keySalt, 'B'.repeat(43) + '='])(
    'refuses %p',
    text =>
      expect(importTenantKey(webcrypto, text)).rejects.toMatchObject({
        code: 'key_invalid',
      }),
  );

  test('derives the local store key of the vectors', async () => {
    const cipher = await importVectorKey();
    const actual = await cipher.deriveLocalCipher(
      vectors.keySalt,
      vectors.userId,
    );
    const expected = await importTenantKey(webcrypto, vectors.localStoreKey);
    const envelope = await actual.encryptRecord('draft:1', 'text');
    expect(await expected.decryptRecord('draft:1', envelope)).toBe('text');
  });
});

describe('records', () => {
  test.each(vectors.records)('decrypts $associatedData', async record => {
    const cipher = await importVectorKey();
    expect(
      await cipher.decryptRecord(record.associatedData, record.envelope),
    ).toEqual(record.value);
  });

  test.each(vectors.records)('encrypts $associatedData', async record => {
    const nonce = record.envelope.split(':')[1];
    const cipher = await importVectorKeyWithNonces([nonce]);
    expect(
      await cipher.encryptRecord(record.associatedData, record.value),
    ).toBe(record.envelope);
  });

  test('uses a fresh nonce each time', async () => {
    const cipher = await importVectorKey();
    expect(await cipher.encryptRecord('folder:1', 'a')).not.toBe(
      await cipher.encryptRecord('folder:1', 'a'),
    );
  });

  test('refuses other associated data and another key', async () => {
    const [{ associatedData, envelope }] = vectors.records;
    const cipher = await importVectorKey();
    const otherCipher = await importTenantKey(
      webcrypto,
      generateTenantKey(webcrypto),
    );
    const expected = { code: 'decryption_failed' };
    await expect(
      cipher.decryptRecord('folder:other', envelope),
    ).rejects.toMatchObject(expected);
    await expect(
      otherCipher.decryptRecord(associatedData, envelope),
    ).rejects.toMatchObject(expected);
  });

  test('refuses any malformed envelope with decryption_failed', async () => {
    const cipher = await importVectorKey();
    const base64 = fc.uint8Array().map(part => toBase64(part));
    const envelopes = fc.oneof(
      fc.anything(),
      fc
        .array(fc.oneof(base64, fc.string()))
        .map(parts => `v1:${parts.join(':')}`),
    );
    await fc.assert(
      fc.asyncProperty(envelopes, envelope =>
        expect(
          cipher.decryptRecord('folder:1', envelope),
        ).rejects.toMatchObject({ code: 'decryption_failed' }),
      ),
      { seed: 1, numRuns: 500 },
    );
  });

  test('refuses a value whose envelope would exceed the limit', async () => {
    const cipher = await importVectorKey();
    await expect(
      cipher.encryptRecord('form:1', 'x'.repeat(MAX_RECORD_BYTES * 0.75)),
    ).rejects.toMatchObject({ code: 'record_too_large' });
  });
});

describe('blobs', () => {
  test.each(vectors.blobs)('round-trips $plaintextSize bytes', async vector => {
    const cipher = await importVectorKeyWithNonces(vector.nonces);
    const plaintext = createPlaintext(vector.plaintextSize);

    const blob = await encryptBlob(cipher, vector.blobId, plaintext);

    expect(computeDigest(blob)).toBe(vector.blobSha256);
    expect(getEncryptedSize(vector.plaintextSize)).toBe(vector.blobSize);
    expect(computeDigest(await decryptBlob(cipher, vector.blobId, blob))).toBe(
      computeDigest(plaintext),
    );
  });

  test.each([
    ['cut after a segment', blob => blob.slice(0, getEncryptedSize(MEBIBYTE))],
    ['cut inside a segment', blob => blob.slice(0, -1)],
    ['cut inside the header', blob => blob.slice(0, 2)],
    ['with another header', blob => blob.fill(0, 0, 1)],
    ['with altered content', blob => blob.fill(0, 100, 200)],
  ])('refuses a blob %s', async (_, alterBlob) => {
    const cipher = await importVectorKey();
    const blob = await encryptBlob(cipher, 'a', createPlaintext(MEBIBYTE + 9));
    await expect(
      decryptBlob(cipher, 'a', alterBlob(blob)),
    ).rejects.toMatchObject({ code: 'blob_corrupt' });
  });

  test('refuses a blob that is stored under another id', async () => {
    const cipher = await importVectorKey();
    const blob = await encryptBlob(cipher, 'a', createPlaintext(9));
    await expect(decryptBlob(cipher, 'b', blob)).rejects.toMatchObject({
      code: 'blob_corrupt',
    });
  });
});

test('createId returns a version 4 UUID', () => {
  expect(createId(webcrypto)).toMatch(
    /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/,
  );
});

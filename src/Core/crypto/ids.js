const encodeHex = bytes =>
  Array.from(bytes, byte => byte.toString(16).padStart(2, '0')).join('');

/** Creates a random (version 4) UUID. Hermes has no `crypto.randomUUID`. */
export const createId = crypto => {
  const bytes = crypto.getRandomValues(new Uint8Array(16));
  bytes[6] = 0x40 + (bytes[6] % 0x10);
  bytes[8] = 0x80 + (bytes[8] % 0x40);
  return encodeHex(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
};

/** Resolves to the SHA-256 digest of the UTF-8 bytes of `text`, in hex. */
export const computeSha256Hex = async (crypto, text) => {
  const bytes = new TextEncoder().encode(text);
  return encodeHex(
    new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)),
  );
};

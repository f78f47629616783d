import { readFileSync } from 'node:fs';

const readImage = (name, mime, width, height) => {
  const bytes = new Uint8Array(readFileSync(`dev/fixtures/${name}`));
  const uri = `data:${mime};base64,${Buffer.from(bytes).toString('base64')}`;
  return {
    bytes,
    uri,
    value: { mime, width, height, sizeBytes: bytes.length },
  };
};

/** `value` is the attachment value of the image, but for its blob id. */
export const SAMPLE_PHOTO = readImage('gaugePhoto.jpg', 'image/jpeg', 640, 480);
export const SAMPLE_SIGNATURE = readImage(
  'signature.png',
  'image/png',
  500,
  200,
);

export const SAMPLE_SIGNER = {
  signerName: 'Małgorzata Wójcik',
  signedAt: '2027-01-13T09:38:00.000Z',
};

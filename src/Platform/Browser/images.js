import { createPlatformError } from '../createPlatformError';

/**
 * Draws an image file upright on white, scaled down to at most `maxEdgePixels`.
 *
 * @param {Blob} file
 * @returns {Promise<OffscreenCanvas>}
 */
export const drawImageFile = async (file, maxEdgePixels) => {
  const bitmap = await createImageBitmap(file).catch(error => {
    throw createPlatformError(
      'image_unreadable',
      'the browser cannot decode the image file',
      error,
    );
  });
  const scale = Math.min(
    1,
    maxEdgePixels / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();
  return canvas;
};

const MAX_QR_IMAGE_EDGE_PIXELS = 2000;

/**
 * @param {import('../types').PickedFile} pickedFile
 * @returns {Promise<string | null>} The text of the QR code, or null if the image has none.
 */
export const decodeQrImage = async pickedFile => {
  const { default: decodeQrPixels } = await import('jsqr');
  const bytes = await pickedFile.readBytes(0, pickedFile.sizeBytes);
  const canvas = await drawImageFile(
    new Blob([bytes]),
    MAX_QR_IMAGE_EDGE_PIXELS,
  );
  const { data, width, height } = canvas
    .getContext('2d')
    .getImageData(0, 0, canvas.width, canvas.height);
  return decodeQrPixels(data, width, height)?.data ?? null;
};

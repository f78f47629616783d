import { MAX_PHOTO_EDGE_PIXELS, PHOTO_JPEG_QUALITY } from '../photoEncoding';
import { drawImageFile } from './images';

/**
 * @param {File} file
 * @returns {import('../types').PickedFile}
 */
export const createPickedFile = file => ({
  name: file.name,
  mime: file.type || 'application/octet-stream',
  sizeBytes: file.size,
  readBytes: async (offset, length) =>
    new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  // The browser reads the user's own file, so there is no copy to delete.
  dispose: async () => {},
});

const chooseFiles = attributes =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      hidden: true,
      ...attributes,
    });
    const finish = () => {
      input.remove();
      resolve([...input.files]);
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });

/** Re-encodes a photo, which also drops its EXIF data. */
const compressPhoto = async (file, maxEdgePixels) => {
  const canvas = await drawImageFile(file, maxEdgePixels);
  const type = 'image/jpeg';
  const jpeg = await canvas.convertToBlob({
    type,
    quality: PHOTO_JPEG_QUALITY,
  });
  return {
    ...createPickedFile(new File([jpeg], 'photo.jpg', { type })),
    width: canvas.width,
    height: canvas.height,
  };
};

/** @type {import('../types').Pickers} */
export const pickers = {
  pickDocuments: async ({ isMultiple = false, extensions = [] } = {}) => {
    const files = await chooseFiles({
      multiple: isMultiple,
      accept: extensions
        .map(extension => extension.replace(/^\.?/, '.'))
        .join(),
    });
    return files.map(createPickedFile);
  },
  pickPhotos: async ({
    source,
    limit,
    maxEdgePixels = MAX_PHOTO_EDGE_PIXELS,
  }) => {
    const files = await chooseFiles({
      accept: 'image/*',
      multiple: source === 'library' && limit !== 1,
    });
    return Promise.all(
      files.slice(0, limit).map(file => compressPhoto(file, maxEdgePixels)),
    );
  },
};

import ExifReader from 'exifreader';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import { createPlatformError } from '../createPlatformError';
import { MAX_PHOTO_EDGE_PIXELS, PHOTO_JPEG_QUALITY } from '../photoEncoding';
import { camera } from './camera';
import { convertFileUriToPath } from './directories';
import { readFileRange, removeIfExists } from './files';

const PICKER_OPTIONS = {
  mediaType: 'photo',
  // Android resizes only if both are set.
  maxWidth: MAX_PHOTO_EDGE_PIXELS,
  maxHeight: MAX_PHOTO_EDGE_PIXELS,
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

// The transformation that makes an image upright, by EXIF orientation.
const UPRIGHT_TRANSFORMATIONS = {
  2: { isMirrored: true, degrees: 0 },
  3: { isMirrored: false, degrees: 180 },
  4: { isMirrored: true, degrees: 180 },
  5: { isMirrored: true, degrees: 270 },
  6: { isMirrored: false, degrees: 90 },
  7: { isMirrored: true, degrees: 90 },
  8: { isMirrored: false, degrees: 270 },
};

/** Android decodes the pixels as stored. iOS applies the orientation when it redraws them. */
const loadUprightImage = async path => {
  const image = await Images.loadFromFileAsync(path);
  if (Platform.OS === 'ios') {
    return image;
  }
  const bytes = await readFileRange(path);
  const tags = ExifReader.load(new Uint8Array(bytes).buffer);
  const transformation = UPRIGHT_TRANSFORMATIONS[tags.Orientation?.value];
  if (!transformation) {
    return image;
  }
  const mirroredImage = transformation.isMirrored
    ? await image.mirrorHorizontallyAsync()
    : image;
  return mirroredImage.rotateAsync(transformation.degrees);
};

/** Always re-encodes: the picker keeps EXIF data, location included, for some formats. */
const encodePhoto = async path => {
  const image = await loadUprightImage(path);
  const scale = Math.min(
    1,
    MAX_PHOTO_EDGE_PIXELS / Math.max(image.width, image.height),
  );
  const resizedImage = await image.resizeAsync(
    Math.ceil(image.width * scale),
    Math.ceil(image.height * scale),
  );
  const { buffer, width, height } = await resizedImage.toEncodedImageDataAsync(
    'jpg',
    PHOTO_JPEG_QUALITY * 100,
  );
  const bytes = new Uint8Array(buffer);
  return {
    name: 'photo.jpg',
    mime: 'image/jpeg',
    sizeBytes: bytes.length,
    width,
    height,
    readBytes: async (offset, length) => bytes.slice(offset, offset + length),
    // The encoded photo exists in memory only.
    dispose: async () => {},
  };
};

const launchPicker = async ({ source, limit = 0 }) => {
  if (source === 'library') {
    return launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: limit });
  }
  // With CAMERA in the manifest, Android refuses launchCamera until it is granted.
  return (await camera.requestPermission())
    ? launchCamera(PICKER_OPTIONS)
    : { errorCode: 'permission' };
};

/** @type {import('../types').Pickers['pickPhotos']} */
export const pickPhotos = async options => {
  const { assets = [], errorCode } = await launchPicker(options);
  if (errorCode) {
    throw createPlatformError(
      errorCode === 'permission' ? 'permission_denied' : 'unavailable',
      `the image picker failed with errorCode ${errorCode}`,
    );
  }
  const paths = assets.map(asset => convertFileUriToPath(asset.uri));
  try {
    const photos = [];
    for (const path of paths) {
      photos.push(await encodePhoto(path));
    }
    return photos;
  } catch (error) {
    throw createPlatformError(
      'image_unreadable',
      'a picked image cannot be decoded',
      error,
    );
  } finally {
    await Promise.all(paths.map(removeIfExists));
  }
};

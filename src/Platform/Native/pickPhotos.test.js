import ExifReader from 'exifreader';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { Images } from 'react-native-nitro-image';
import { camera } from './camera';
import { removeIfExists } from './files';
import { pickPhotos } from './pickPhotos';

jest.mock('exifreader', () => ({ load: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn() },
}));
jest.mock('./camera', () => ({ camera: { requestPermission: jest.fn() } }));
jest.mock('./files', () => ({
  readFileRange: async () => new Uint8Array(4),
  removeIfExists: jest.fn(),
}));

const createFakeImage = (width, height) => ({
  width,
  height,
  rotateAsync: async degrees =>
    degrees % 180
      ? createFakeImage(height, width)
      : createFakeImage(width, height),
  resizeAsync: async (newWidth, newHeight) =>
    createFakeImage(newWidth, newHeight),
  toEncodedImageDataAsync: async () => ({
    buffer: new ArrayBuffer(8),
    width,
    height,
  }),
});

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  ExifReader.load.mockReturnValue({});
  Images.loadFromFileAsync.mockResolvedValue(createFakeImage(4096, 3072));
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: 'file:///cache/a%20b.jpg' }],
  });
});

test('scales a photo that the picker left at full size', async () => {
  const [photo] = await pickPhotos({ source: 'library' });

  expect(photo).toMatchObject({
    mime: 'image/jpeg',
    width: 2048,
    height: 1536,
  });
});

test('rotates a sideways photo on Android', async () => {
  ExifReader.load.mockReturnValue({ Orientation: { value: 6 } });

  const [photo] = await pickPhotos({ source: 'library' });

  expect(photo).toMatchObject({ width: 1536, height: 2048 });
});

test('deletes the plaintext file even if it cannot be decoded', async () => {
  Images.loadFromFileAsync.mockRejectedValue(new Error('decoding failed'));

  await expect(pickPhotos({ source: 'library' })).rejects.toMatchObject({
    code: 'image_unreadable',
  });

  expect(removeIfExists.mock.calls[0][0]).toBe('/cache/a b.jpg');
});

test('returns no photo when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await pickPhotos({ source: 'library' })).toEqual([]);
});

test('does not launch the camera without its permission', async () => {
  camera.requestPermission.mockResolvedValue(false);

  await expect(pickPhotos({ source: 'camera' })).rejects.toMatchObject({
    code: 'permission_denied',
  });

  expect(launchCamera).not.toHaveBeenCalled();
});

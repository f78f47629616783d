import * as nativeFiles from '@dr.pogodin/react-native-fs';
import { files } from './files';

jest.mock('react-native-quick-base64', () => require('base64-js'));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/caches',
  TemporaryDirectoryPath: '/temporary',
  appendFile: jest.fn(),
  exists: jest.fn(),
  getFSInfo: jest.fn(),
  mkdir: jest.fn(),
  read: jest.fn(),
  readDir: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
}));

beforeEach(() => {
  jest.resetAllMocks();
  nativeFiles.exists.mockResolvedValue(true);
  nativeFiles.stat.mockResolvedValue({ size: 10 });
});

test('a read stops at the end of the file', async () => {
  nativeFiles.read.mockResolvedValue('AQI=');

  expect(await files.readBytes('data/a', 8, 100)).toEqual(Uint8Array.of(1, 2));
  expect(nativeFiles.read).toHaveBeenCalledWith(
    '/documents/sealsheet/a',
    2,
    8,
    'base64',
  );
});

test('an empty range is not passed to the library', async () => {
  expect(await files.readBytes('data/a', 0, 0)).toHaveLength(0);
  expect(nativeFiles.read).not.toHaveBeenCalled();
});

test('reading a missing file fails with file_missing', async () => {
  nativeFiles.exists.mockResolvedValue(false);

  await expect(files.readBytes('data/a')).rejects.toMatchObject({
    code: 'file_missing',
  });
});

test('a write excludes its directory from backups', async () => {
  await files.appendBytes('data/users/a', Uint8Array.of(1));

  expect(nativeFiles.mkdir).toHaveBeenCalledWith('/documents/sealsheet/users', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test.each([
  [1000, 'storage_full'],
  [2 ** 30, 'ENOENT'],
])(
  'a failed write with %d free bytes has the code %s',
  async (freeSpace, code) => {
    nativeFiles.appendFile.mockRejectedValue({ code: 'ENOENT' });
    nativeFiles.getFSInfo.mockResolvedValue({ freeSpace });

    await expect(
      files.appendBytes('data/a', Uint8Array.of(1)),
    ).rejects.toMatchObject({ code });
  },
);

test("clearing the cache deletes the pickers' copies and no other library's files", async () => {
  const pickerNames = [
    'rn_image_picker_lib_temp_1.jpg',
    '6F9619FF-8B86-D011-B42D-00C04FC964FF.jpg',
    '6f9619ff-8b86-d011-b42d-00c04fc964ff',
    'com.sealsheet.app-Inbox',
  ];
  nativeFiles.readDir
    .mockResolvedValueOnce([])
    .mockResolvedValueOnce(
      [...pickerNames, 'sentry', 'WebKit'].map(name => ({ name, path: name })),
    );

  await files.clearCache();

  expect(nativeFiles.unlink.mock.calls.flat()).toEqual([
    '/caches/sealsheet',
    ...pickerNames,
  ]);
});

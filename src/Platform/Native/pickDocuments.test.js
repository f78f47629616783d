import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { readFileRange, removeIfExists } from './files';
import { pickDocuments } from './pickDocuments';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('./files', () => ({
  readFileRange: jest.fn(),
  removeIfExists: jest.fn(),
}));

const pickDocument = async (osName, uri) => {
  jest.replaceProperty(Platform, 'OS', osName);
  pick.mockResolvedValue([{ uri, name: 'Plan A.pdf', size: 10 }]);
  const [file] = await pickDocuments();
  return file;
};

beforeEach(() => {
  jest.resetAllMocks();
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///cache/copy/document' },
  ]);
});

test('returns no file when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickDocuments()).toEqual([]);
});

test('on Android, a file that is never read is neither copied nor deleted', async () => {
  const file = await pickDocument('android', 'content://documents/1');

  await file.dispose();

  expect(keepLocalCopy).not.toHaveBeenCalled();
  expect(removeIfExists).not.toHaveBeenCalled();
});

test('on Android, all reads share one copy, which dispose deletes', async () => {
  const file = await pickDocument('android', 'content://documents/1');

  await file.readBytes(0, 5);
  await file.readBytes(5, 5);
  await file.dispose();

  expect(keepLocalCopy).toHaveBeenCalledTimes(1);
  expect(readFileRange).toHaveBeenLastCalledWith('/cache/copy/document', 5, 5);
  expect(removeIfExists).toHaveBeenCalledWith('/cache/copy');
});

test('on iOS, dispose deletes the imported file but not its directory', async () => {
  const file = await pickDocument('ios', 'file:///tmp/app-Inbox/Plan%20A.pdf');

  await file.dispose();

  expect(removeIfExists).toHaveBeenCalledWith('/tmp/app-Inbox/Plan A.pdf');
});

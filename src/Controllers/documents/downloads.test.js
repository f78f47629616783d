/** @jest-environment node */
import { randomBytes } from 'node:crypto';
import {
  createSharedFolder,
  uploadDocument,
} from '../../../dev/testing/libraryFixture';
import { registerPhoneFixture } from '../../../dev/testing/phoneFixture';
import {
  createRequestGate,
  createResponse,
  readDiskText,
} from '../../../dev/testing/testPhone';
import { waitUntil } from '../../../dev/testing/waitUntil';
import {
  selectCopy,
  selectDownloadState,
  selectTransfer,
} from '../../Redux/documentSelectors';
import { syncNow } from '../sync';
import { cancelDownload, downloadFile } from './downloads';
import { changeDownloadSettings, removeAllDownloads } from './downloadSettings';
import { refreshDocuments } from './lifecycle';
import { openFile } from './openFile';

const MEBIBYTE = 1024 * 1024;
const THREE_SEGMENTS = randomBytes(2.5 * MEBIBYTE);

const setUpPhone = registerPhoneFixture();

/** On a metered connection nothing downloads unless the test requests it. */
const setUp = async ({
  name = 'Manual.pdf',
  content = 'Version one',
  isMetered = true,
} = {}) => {
  const { tenant, group, phone } = await setUpPhone();
  phone.controls.setNetworkState({ isMetered });
  const folder = await createSharedFolder(tenant, {
    name: 'Boilers',
    groupId: group.id,
  });
  const syncDocuments = async () => {
    await phone.dispatch(syncNow());
    await phone.dispatch(refreshDocuments());
  };
  const publish = async (fileName, fileContent) => {
    const record = await uploadDocument(
      tenant.app,
      folder,
      fileName,
      fileContent,
    );
    await syncDocuments();
    return record;
  };
  const readFile = async file => {
    await phone.dispatch(openFile(file));
    return Buffer.from(phone.controls.openedFiles.at(-1).bytes);
  };
  const listPaths = () => [...phone.disk.files.keys()];
  const file = await publish(name, content);
  return {
    tenant,
    group,
    folder,
    phone,
    file,
    publish,
    readFile,
    listPaths,
    syncDocuments,
  };
};

/** Applies `handler` to the blob requests from the zero-based `firstIndex` on. */
const interceptBlobRequests = (phone, handler, firstIndex = 0) => {
  let index = -1;
  phone.interceptRequests(call => {
    const isBlobRequest = call.request.startsWith('GET /blobs');
    index += Number(isBlobRequest);
    return isBlobRequest && index >= firstIndex
      ? handler(call)
      : call.forward();
  });
};

const countBlobRequests = phone =>
  phone.requests.filter(request => request.startsWith('GET /blobs')).length;

describe('automatic downloads', () => {
  test('a file arrives after a sync on Wi-Fi and opens offline after a restart', async () => {
    const { phone, file, readFile } = await setUp({
      content: THREE_SEGMENTS,
      isMetered: false,
    });
    phone.setOnline(false);
    await phone.restart();
    await waitUntil(() => phone.select(selectCopy, file.id));
    expect((await readFile(file)).equals(THREE_SEGMENTS)).toBe(true);
  });

  test('mobile data is used only once the user allows it', async () => {
    const { phone, file } = await setUp();
    expect(countBlobRequests(phone)).toBe(0);
    await phone.dispatch(changeDownloadSettings({ isMobileDataAllowed: true }));
    expect(phone.select(selectDownloadState, file)).toBe('downloaded');
  });

  test('leaving Wi-Fi stops a running download', async () => {
    const { phone, file } = await setUp({ content: THREE_SEGMENTS });
    const gate = createRequestGate('GET /blobs');
    phone.interceptRequests(gate.intercept);
    phone.controls.setNetworkState({ isMetered: false });
    await waitUntil(() => gate.heldCount === 1);
    phone.controls.setNetworkState({ isMetered: true });
    const refresh = phone.dispatch(refreshDocuments());
    await waitUntil(
      () =>
        phone.services.documents.downloadJobs.get(file.id).abortController
          .signal.aborted,
    );
    gate.release();
    await refresh;
    expect(phone.select(selectDownloadState, file)).toBe('available');
  });

  test('lowering the cap evicts only files that the user never opened', async () => {
    const { phone, file, publish, readFile } = await setUp({
      isMetered: false,
    });
    const unopenedFile = await publish('Prices.pdf');
    await readFile(file);
    await phone.dispatch(changeDownloadSettings({ storageCapBytes: 0 }));
    const actual = [file, unopenedFile].map(record =>
      phone.select(selectDownloadState, record),
    );
    expect(actual).toEqual(['downloaded', 'available']);
  });

  test('a cancelled download does not restart at the next sync', async () => {
    const { phone, file, syncDocuments } = await setUp();
    await phone.dispatch(cancelDownload(file));
    phone.controls.setNetworkState({ isMetered: false });
    await syncDocuments();
    expect(countBlobRequests(phone)).toBe(0);
  });
});

describe('new versions', () => {
  test('the old version opens while the new one is incomplete', async () => {
    const { phone, publish, readFile } = await setUp({ isMetered: false });
    interceptBlobRequests(phone, () => createResponse(503, ''), 1);
    const newFile = await publish('Manual.pdf', THREE_SEGMENTS);
    expect(phone.select(selectDownloadState, newFile)).toBe('failed');
    expect(String(await readFile(newFile))).toBe('Version one');
  });

  test('the complete new version replaces the old one on disk', async () => {
    const { publish, readFile, listPaths } = await setUp({ isMetered: false });
    const newFile = await publish('Manual.pdf', 'Version two');
    expect(listPaths()).toEqual([expect.stringContaining(newFile.blobId)]);
    expect(String(await readFile(newFile))).toBe('Version two');
  });
});

describe('failures', () => {
  test('a failed download resumes at the first missing segment', async () => {
    const { phone, file, readFile } = await setUp({ content: THREE_SEGMENTS });
    interceptBlobRequests(phone, () => createResponse(503, ''), 2);
    expect(await phone.dispatch(downloadFile(file))).toBe(false);
    phone.interceptRequests(null);
    phone.requests.length = 0;
    await phone.dispatch(downloadFile(file));
    expect(countBlobRequests(phone)).toBe(1);
    expect((await readFile(file)).equals(THREE_SEGMENTS)).toBe(true);
  });

  test('a Wi-Fi login page is reported as no connection and never cached', async () => {
    const { phone, file, listPaths } = await setUp();
    interceptBlobRequests(phone, () =>
      createResponse(200, '<html>Log in</html>'),
    );
    await phone.dispatch(downloadFile(file));
    expect(phone.select(selectTransfer, file).errorCode).toBe('no_connection');
    expect(listPaths()).toEqual([]);
  });

  test('full storage is reported and leaves the previous version intact', async () => {
    const { phone, file, publish, readFile } = await setUp();
    await phone.dispatch(downloadFile(file));
    const newFile = await publish('Manual.pdf', 'Version two');
    phone.controls.setStorageFull(true);
    await phone.dispatch(downloadFile(newFile));
    expect(phone.select(selectTransfer, newFile).errorCode).toBe(
      'storage_full',
    );
    phone.controls.setStorageFull(false);
    expect(String(await readFile(newFile))).toBe('Version one');
  });

  test('full storage frees the space of the partial download', async () => {
    const { phone, file, listPaths } = await setUp({ content: THREE_SEGMENTS });
    const fillStorage = ({ forward }) => {
      phone.controls.setStorageFull(true);
      return forward();
    };
    interceptBlobRequests(phone, fillStorage, 1);
    await phone.dispatch(downloadFile(file));
    expect(listPaths()).toEqual([]);
  });

  test('a file that the server cannot deliver does not block the others', async () => {
    const { phone, file, publish } = await setUp();
    const largerFile = await publish('Prices.pdf', THREE_SEGMENTS);
    interceptBlobRequests(phone, ({ request, forward }) =>
      request.endsWith(file.blobId)
        ? createResponse(500, { code: 'internal' })
        : forward(),
    );
    await phone.dispatch(changeDownloadSettings({ isMobileDataAllowed: true }));
    expect(phone.select(selectDownloadState, largerFile)).toBe('downloaded');
  });

  test('a blob that is altered in transit is refused', async () => {
    const { phone, file } = await setUp();
    interceptBlobRequests(phone, async ({ forward }) => {
      const response = await forward();
      const bytes = new Uint8Array(response.data).reverse();
      return { ...response, data: bytes.buffer };
    });
    await phone.dispatch(downloadFile(file));
    expect(phone.select(selectTransfer, file).errorCode).toBe('blob_corrupt');
    expect(phone.select(selectCopy, file.id)).toBeUndefined();
  });

  test('a blob whose entry is truncated to whole segments is refused', async () => {
    const { phone, file } = await setUp({ content: THREE_SEGMENTS });
    await phone.dispatch(downloadFile({ ...file, sizeBytes: 2 * MEBIBYTE }));
    expect(phone.select(selectTransfer, file).errorCode).toBe('blob_corrupt');
  });

  test.each([
    ['truncated', chunks => chunks.slice(0, -1)],
    ['altered', chunks => [...chunks.slice(0, -1), chunks.at(-1).reverse()]],
  ])(
    'a %s local copy is deleted and never opened',
    async (damage, damageChunks) => {
      const { phone, file, listPaths } = await setUp({
        content: THREE_SEGMENTS,
        isMetered: false,
      });
      const [path] = listPaths();
      phone.disk.files.set(path, damageChunks(phone.disk.files.get(path)));
      await expect(phone.dispatch(openFile(file))).rejects.toMatchObject({
        code: 'copy_damaged',
      });
      expect(phone.controls.openedFiles).toEqual([]);
      expect(listPaths()).toEqual([]);
    },
  );
});

describe('storage', () => {
  test('the store holds no name or content in plaintext', async () => {
    const { phone } = await setUp({ isMetered: false });
    expect(readDiskText(phone.disk)).not.toMatch(/Manual|Boilers|Version one/);
  });

  test.each([
    ['Prüfplan 2027.pdf', 'Prüfplan 2027.pdf'],
    ['../x', '_x'],
    ['a/b.pdf', 'a_b.pdf'],
    [`${'n'.repeat(296)}.pdf`, `${'n'.repeat(230)}.pdf`],
  ])(
    'the file %s opens inside its own cache directory',
    async (name, expectedName) => {
      const { phone, file, readFile } = await setUp({ name, isMetered: false });
      await readFile(file);
      expect(phone.controls.openedFiles[0].path).toBe(
        `cache/documents/file-${file.id}/${expectedName}`,
      );
    },
  );

  test('an empty file opens', async () => {
    const { file, readFile } = await setUp({ content: '', isMetered: false });
    expect(await readFile(file)).toHaveLength(0);
  });

  test('a revocation removes the download and its plaintext', async () => {
    const { tenant, group, folder, file, readFile, listPaths, syncDocuments } =
      await setUp({ isMetered: false });
    await readFile(file);
    await tenant.setPermission(group.id, 'folder', folder.id, null);
    await syncDocuments();
    expect(listPaths()).toEqual([]);
  });

  test('removing all downloads also removes partial ones', async () => {
    const { phone, file, listPaths } = await setUp({ content: THREE_SEGMENTS });
    interceptBlobRequests(phone, () => createResponse(503, ''), 1);
    await phone.dispatch(downloadFile(file));
    expect(listPaths()).toHaveLength(1);
    await phone.dispatch(removeAllDownloads());
    expect(listPaths()).toEqual([]);
  });
});

/** @jest-environment node */
import {
  createPickedDocument,
  createSharedFolder,
  uploadDocument,
} from '../../../dev/testing/libraryFixture';
import { registerPhoneFixture } from '../../../dev/testing/phoneFixture';
import {
  createRequestGate,
  createResponse,
} from '../../../dev/testing/testPhone';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { MAX_DOCUMENT_BYTES } from '../../Core/limits';
import { selectUploads } from '../../Redux/documentSelectors';
import { selectFiles } from '../../Redux/selectors';
import { syncNow } from '../sync';
import { updateFile } from './files';
import { cancelUpload, retryUpload, uploadFiles } from './uploads';

const setUpPhone = registerPhoneFixture();

const setUp = async () => {
  const { tenant, group, phone } = await setUpPhone();
  phone.controls.setNetworkState({ isMetered: true });
  const folder = await createSharedFolder(tenant, {
    name: 'Site plans',
    groupId: group.id,
    level: 'manage',
  });
  await phone.dispatch(syncNow());
  const upload = (pickedFiles, isReplacing) =>
    phone.dispatch(
      uploadFiles({
        folderId: folder.id,
        pickedFiles,
        confirmReplacement: async () => isReplacing,
      }),
    );
  const listStoredFiles = async () => {
    await tenant.app.dispatch(syncNow());
    return selectFiles(tenant.app.getState())
      .map(({ name, version }) => `${name} v${version}`)
      .sort();
  };
  const retry = () => {
    phone.interceptRequests(null);
    return phone.dispatch(retryUpload(phone.select(selectUploads)[0].id));
  };
  return { tenant, folder, phone, upload, retry, listStoredFiles };
};

const dropResponses = (phone, pattern) =>
  phone.interceptRequests(async ({ request, forward }) => {
    const response = await forward();
    return pattern.test(request) ? createResponse(504, '') : response;
  });

test('uploads every picked file and deletes its plaintext copy', async () => {
  const { upload, listStoredFiles } = await setUp();
  const pickedFiles = ['a', 'b', 'c', 'd', 'e'].map(name =>
    createPickedDocument(name),
  );
  await upload(pickedFiles);
  expect(await listStoredFiles()).toEqual([
    'a v1',
    'b v1',
    'c v1',
    'd v1',
    'e v1',
  ]);
  expect(pickedFiles.filter(file => !file.isDisposed)).toEqual([]);
});

test('a failed upload stays listed until a retry succeeds', async () => {
  const { phone, upload, retry, listStoredFiles } = await setUp();
  dropResponses(phone, /^PUT \/blobs/);
  await upload([createPickedDocument('a')]);
  expect(phone.select(selectUploads)).toMatchObject([
    { name: 'a', status: 'failed' },
  ]);
  await retry();
  expect(phone.select(selectUploads)).toEqual([]);
  expect(await listStoredFiles()).toEqual(['a v1']);
});

test('a retry after a lost response stores one file', async () => {
  const { phone, upload, retry, listStoredFiles } = await setUp();
  dropResponses(phone, /^POST \/files/);
  await upload([createPickedDocument('a')]);
  await retry();
  expect(phone.select(selectUploads)).toEqual([]);
  expect(await listStoredFiles()).toEqual(['a v1']);
});

test('a retry after a lost response stores one new version', async () => {
  const { phone, upload, retry, listStoredFiles } = await setUp();
  await upload([createPickedDocument('a')]);
  dropResponses(phone, /\/content$/);
  await upload([createPickedDocument('a')], true);
  await phone.dispatch(syncNow());
  await retry();
  expect(await listStoredFiles()).toEqual(['a v2']);
});

test('declining a replacement uploads only the new names', async () => {
  const { upload, listStoredFiles } = await setUp();
  await upload([createPickedDocument('a')]);
  await upload([createPickedDocument('A'), createPickedDocument('b')], false);
  expect(await listStoredFiles()).toEqual(['a v1', 'b v1']);
});

test('a cancelled upload stores nothing and the others continue', async () => {
  const { phone, upload, listStoredFiles } = await setUp();
  const gate = createRequestGate('PUT /blobs');
  phone.interceptRequests(gate.intercept);
  const completion = upload(
    ['a', 'b', 'c', 'd'].map(name => createPickedDocument(name)),
  );
  await waitUntil(() => gate.heldCount === 3);
  const [running, , , queued] = phone.select(selectUploads);
  await phone.dispatch(cancelUpload(running.id));
  await phone.dispatch(cancelUpload(queued.id));
  gate.release();
  await completion;
  expect(await listStoredFiles()).toEqual(['b v1', 'c v1']);
});

test('a file above the size limit is refused before any request', async () => {
  const { phone, upload } = await setUp();
  await upload([
    { ...createPickedDocument('a'), sizeBytes: MAX_DOCUMENT_BYTES + 1 },
  ]);
  expect(phone.select(selectUploads)).toMatchObject([
    { errorCode: 'document_too_large' },
  ]);
  expect(phone.requests.filter(request => request.includes('/blobs'))).toEqual(
    [],
  );
});

test('renaming a file that someone else has changed is refused', async () => {
  const { tenant, folder } = await setUp();
  const file = await uploadDocument(tenant.app, folder, 'a');
  await tenant.app.dispatch(updateFile(file, { name: 'b' }));
  await expect(
    tenant.app.dispatch(updateFile(file, { name: 'c' })),
  ).rejects.toMatchObject({ code: 'revision_conflict' });
});

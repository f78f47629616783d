/** @jest-environment node */
import { randomBytes, randomUUID } from 'node:crypto';
import { registerPhoneFixture } from '../../../dev/testing/phoneFixture';
import { createResponse } from '../../../dev/testing/testPhone';
import { createBytesSource } from '../../Core/crypto';
import {
  decryptBlobFile,
  downloadBlobBytes,
  downloadBlobToFile,
  uploadBlob,
  uploadBlobFile,
} from '.';

const MEBIBYTE = 1024 * 1024;
const PATH = 'data/download';

const setUp = registerPhoneFixture();

const setUpBlob = async (sizeBytes = 2.5 * MEBIBYTE) => {
  const { phone } = await setUp();
  const bytes = new Uint8Array(randomBytes(sizeBytes));
  const blob = { blobId: randomUUID(), sizeBytes, path: PATH };
  await phone.dispatch(
    uploadBlob({ ...blob, source: createBytesSource(bytes) }),
  );
  phone.requests.length = 0;
  return { phone, blob, bytes };
};

const readBlobFile = async (phone, blob) => {
  const segments = [];
  await phone.dispatch(
    decryptBlobFile({ ...blob, onSegment: segment => segments.push(segment) }),
  );
  return Buffer.concat(segments);
};

test.each([0, 1, MEBIBYTE, MEBIBYTE + 1])(
  '%d bytes return unchanged',
  async sizeBytes => {
    const { phone, blob, bytes } = await setUpBlob(sizeBytes);
    expect(
      Buffer.compare(await phone.dispatch(downloadBlobBytes(blob)), bytes),
    ).toBe(0);
  },
);

test('a repeated upload skips the parts that the server has', async () => {
  const { phone, blob } = await setUpBlob();
  await phone.dispatch(downloadBlobToFile(blob));
  phone.requests.length = 0;
  await phone.dispatch(uploadBlobFile(blob));
  expect(phone.requests).toHaveLength(1);
});

test('a cancelled download resumes, also from the middle of a part', async () => {
  const { phone, blob, bytes } = await setUpBlob();
  const { files } = phone.platform;
  const controller = new AbortController();
  const onProgress = doneBytes =>
    doneBytes === 2 * MEBIBYTE && controller.abort();
  await expect(
    phone.dispatch(
      downloadBlobToFile({ ...blob, signal: controller.signal, onProgress }),
    ),
  ).rejects.toMatchObject({ code: 'cancelled' });
  await files.writeBytes(
    `${PATH}.part`,
    await files.readBytes(`${PATH}.part`, 0, 1.5 * MEBIBYTE),
  );
  phone.requests.length = 0;

  await phone.dispatch(downloadBlobToFile(blob));

  expect(phone.requests).toHaveLength(2);
  expect(Buffer.compare(await readBlobFile(phone, blob), bytes)).toBe(0);
});

test('a login page is not cached', async () => {
  const { phone, blob } = await setUpBlob(10);
  phone.interceptRequests(() => createResponse(200, '<h1>Hotel Wi-Fi</h1>'));
  await expect(phone.dispatch(downloadBlobToFile(blob))).rejects.toMatchObject({
    code: 'no_connection',
  });
  expect(phone.disk.files.size).toBe(0);
});

test.each([MEBIBYTE, 3 * MEBIBYTE])(
  'a blob is refused if its size is given as %d',
  async sizeBytes => {
    const { phone, blob } = await setUpBlob();
    await expect(
      phone.dispatch(downloadBlobToFile({ ...blob, sizeBytes })),
    ).rejects.toMatchObject({
      code: 'blob_corrupt',
    });
    expect(await phone.platform.files.getSize(PATH)).toBeNull();
  },
);

test("the server's refusal of a download keeps its code", async () => {
  const { phone } = await setUp();
  await expect(
    phone.dispatch(downloadBlobBytes({ blobId: randomUUID(), sizeBytes: 1 })),
  ).rejects.toMatchObject({ code: 'not_found' });
});

/** @jest-environment node */
import { setTimeout as sleep } from 'node:timers/promises';
import { createFakePickedFile } from '../../../dev/fakes/createFakePickedFile';
import { registerPhoneFixture } from '../../../dev/testing/phoneFixture';
import { createPhoto } from '../../../dev/testing/testPhone';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { MAX_ATTACHMENT_COUNT, MAX_PHOTO_BYTES } from '../../Core/limits';
import { selectInterruptedDraftId } from '../../Redux/selectors';
import { listAttachmentRows } from '../../Storage/attachmentStorage';
import { loadAttachmentBytes } from '../blobs';
import {
  capturePhotos,
  closeDraft,
  deleteOutboxItem,
  openDraft,
  submitDraft,
  updateDraft,
} from '.';

const CAPTURE = { source: 'camera', limit: 1, target: { fieldId: 'photos' } };

const setUp = registerPhoneFixture();

const createPickedPhoto = bytes =>
  createFakePickedFile({
    name: 'a.jpg',
    mime: 'image/jpeg',
    bytes,
    width: 4,
    height: 3,
  });

const reopenAfterKill = async (phone, id) => {
  await phone.restart();
  return phone.dispatch(openDraft(id));
};

describe('photos', () => {
  test('a photo is encrypted and its plaintext copy deleted', async () => {
    const { phone, form } = await setUp();
    const id = await phone.fillDraft(form.id);
    const photo = createPickedPhoto(createPhoto('boiler'));
    phone.controls.photoPickerResults.push([photo]);

    const { attachments } = await phone.dispatch(capturePhotos(id, CAPTURE));

    expect(await phone.dispatch(loadAttachmentBytes(attachments[0]))).toEqual(
      createPhoto('boiler'),
    );
    expect(photo.isDisposed).toBe(true);
  });

  test('a kill while the camera is open keeps the values and is reported once', async () => {
    const { phone, form } = await setUp();
    const id = await phone.fillDraft(form.id);
    phone.controls.photoPickerResults.push(new Promise(() => {}));
    phone.dispatch(capturePhotos(id, CAPTURE));
    await waitUntil(() => phone.controls.photoPickerResults.length === 0);

    await phone.restart();

    expect(phone.select(selectInterruptedDraftId)).toBe(id);
    expect(await phone.dispatch(openDraft(id))).toMatchObject({
      values: { customer: 'Lindqvist Bakery' },
      pendingCapture: CAPTURE.target,
    });
    await phone.dispatch(closeDraft(id));
    expect((await reopenAfterKill(phone, id)).pendingCapture).toBeNull();
  });

  test('a photo over the limit is refused, and the form can still be sent', async () => {
    const { phone, form } = await setUp();
    const id = await phone.fillDraft(form.id);
    const photos = [new Uint8Array(MAX_PHOTO_BYTES + 1), createPhoto('a')].map(
      createPickedPhoto,
    );
    phone.controls.photoPickerResults.push(photos);

    expect(await phone.dispatch(capturePhotos(id, CAPTURE))).toMatchObject({
      attachments: [{ sizeBytes: 1 }],
      rejectedErrors: [{ code: 'photo_too_large' }],
    });
    expect(photos[0].isDisposed).toBe(true);
    await phone.dispatch(submitDraft(id));
    await phone.waitForState(id, 'sent');
  });

  test('the camera does not open at the attachment limit', async () => {
    const { phone, form } = await setUp();
    const id = await phone.fillDraft(form.id);
    const photos = Array.from({ length: MAX_ATTACHMENT_COUNT }, (_, index) => ({
      blobId: `${index}`,
    }));
    phone.dispatch(updateDraft(id, { values: { photos } }));
    await expect(
      phone.dispatch(capturePhotos(id, CAPTURE)),
    ).rejects.toMatchObject({
      code: 'too_many_attachments',
    });
  });

  test('closing deletes a removed photo and keeps one in the row editor', async () => {
    const { phone, form } = await setUp();
    const id = await phone.fillDraft(form.id, {
      photos: ['a', 'b'].map(createPhoto),
    });
    const [, kept] = (await phone.dispatch(openDraft(id))).values.photos;
    phone.dispatch(
      updateDraft(id, { values: {}, editorState: { row: [kept] } }),
    );

    await phone.dispatch(closeDraft(id));

    expect([...phone.disk.files.keys()]).toEqual([
      expect.stringContaining(kept.blobId),
    ]);
  });
});

describe('a draft that is left while its second photo is being encrypted', () => {
  const setUpCapture = async () => {
    const { phone, form } = await setUp();
    const id = await phone.fillDraft(form.id);
    const { values } = await phone.dispatch(openDraft(id));
    const photos = ['a', 'b'].map(createPhoto).map(createPickedPhoto);
    const { readBytes } = photos[1];
    const readStarted = new Promise(resolveStart => {
      photos[1].readBytes = (...range) =>
        new Promise(resolve =>
          resolveStart(() => resolve(readBytes(...range))),
        );
    });
    phone.controls.photoPickerResults.push(photos);
    const captured = phone
      .dispatch(capturePhotos(id, CAPTURE))
      .then(({ attachments }) =>
        phone.dispatch(
          updateDraft(id, { values: { ...values, photos: attachments } }),
        ),
      );
    const finishRead = await readStarted;
    const finishCapture = async () => {
      await sleep(100);
      finishRead();
      await captured;
    };
    return { phone, id, finishCapture };
  };

  test('keeps both photos', async () => {
    const { phone, id, finishCapture } = await setUpCapture();

    await Promise.all([phone.dispatch(closeDraft(id)), finishCapture()]);

    const { values } = await reopenAfterKill(phone, id);
    const actual = await Promise.all(
      values.photos.map(photo => phone.dispatch(loadAttachmentBytes(photo))),
    );
    expect(actual).toEqual(['a', 'b'].map(createPhoto));
  });

  test('has both photos when it is opened again at once', async () => {
    const { phone, id, finishCapture } = await setUpCapture();

    const [, reopened] = await Promise.all([
      phone.dispatch(closeDraft(id)),
      phone.dispatch(openDraft(id)),
      finishCapture(),
    ]);

    expect(reopened.values.photos).toHaveLength(2);
    expect(reopened.pendingCapture).toBeNull();
  });

  test('leaves no attachment if it is deleted', async () => {
    const { phone, id, finishCapture } = await setUpCapture();

    await Promise.all([phone.dispatch(deleteOutboxItem(id)), finishCapture()]);

    expect(await listAttachmentRows(phone.services.database, id)).toEqual([]);
    expect(phone.disk.files.size).toBe(0);
  });
});

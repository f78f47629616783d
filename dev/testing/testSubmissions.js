import { randomUUID } from 'node:crypto';
import { uploadBlob } from '../../src/Controllers/blobs';
import {
  createBytesSource,
  getSubmissionAssociatedData,
} from '../../src/Core/crypto';
import { selectUser } from '../../src/Redux/selectors';

/** Uploads one of the sample images, and resolves to its attachment value. */
export const uploadTestImage = async (app, { bytes, value }) => {
  const blobId = randomUUID();
  await app.dispatch(uploadBlob({ blobId, source: createBytesSource(bytes) }));
  return { ...value, blobId };
};

/**
 * Stores a submission through the API, without the outbox, and resolves to its
 * id. With `isCorrupt` it is encrypted for another id, so it does not decrypt.
 *
 * @param {object} app A signed-in headless app.
 * @param {{ id: string, version: number }} form
 */
export const sendTestSubmission = async (
  app,
  form,
  { values, correction, revisesId, attachments = [], isCorrupt = false },
) => {
  const { api, cipher } = app.services;
  const id = randomUUID();
  const submittedAt = new Date().toISOString();
  const version = { formId: form.id, formVersion: form.version };
  const payload = await cipher.encryptRecord(
    getSubmissionAssociatedData({
      ...version,
      id: isCorrupt ? randomUUID() : id,
      userId: selectUser(app.getState()).id,
    }),
    { formatVersion: 1, values, submittedAt, correction },
  );
  await api.submissions.createSubmission({
    ...version,
    id,
    payload,
    revisesId,
    attachments: attachments.map(({ blobId }) => blobId),
    createdAt: submittedAt,
  });
  return id;
};

/** Sends `count` submissions over several connections; `createValues` gets the index. */
export const sendTestSubmissions = async (app, form, count, createValues) => {
  const connectionCount = 8;
  let nextIndex = 0;
  const sendRemaining = async () => {
    while (nextIndex < count) {
      await sendTestSubmission(app, form, {
        values: createValues(nextIndex++),
      });
    }
  };
  await Promise.all(Array.from({ length: connectionCount }, sendRemaining));
};

import { loadAttachmentBytes } from '../../src/Controllers/blobs';
import { decryptSubmission } from '../../src/Controllers/submissions/decryptSubmission';

/**
 * Resolves to every submission that the server has, oldest first and decrypted.
 *
 * @param {object} app A headless app of an admin.
 */
export const readStoredSubmissions = async ({ services: { api, cipher } }) => {
  const records = [];
  let cursor;
  do {
    const page = await api.submissions.exportSubmissions({
      order: 'oldest',
      cursor,
    });
    records.push(...page.submissions);
    cursor = page.nextCursor;
  } while (cursor);
  return Promise.all(records.map(record => decryptSubmission(cipher, record)));
};

/** Resolves to the decrypted photos of a stored submission of TEST_SCHEMA. */
export const readStoredPhotos = (app, { payload }) =>
  Promise.all(
    (payload.values.photos ?? []).map(photo =>
      app.dispatch(loadAttachmentBytes(photo)),
    ),
  );

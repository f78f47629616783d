import { createBytesSource, createId } from '../../Core/crypto';
import { AppError, toAppError } from '../../Core/errors';
import { listAttachments, replaceBlobIds } from '../../Core/form';
import { MAX_ATTACHMENT_COUNT, MAX_PHOTO_BYTES } from '../../Core/limits';
import {
  getAttachmentPath,
  insertAttachmentRow,
} from '../../Storage/attachmentStorage';
import { runInBackground } from '../background';
import { encryptBlobToFile, loadAttachmentBytes } from '../blobs';
import { changeDraftContent, flushDraft, requireDraft } from './draftWriter';

/** Throws `too_many_attachments` if `attachmentCount` exceeds the limit. */
export const requireAttachmentCount = attachmentCount => {
  if (attachmentCount > MAX_ATTACHMENT_COUNT) {
    throw new AppError('too_many_attachments', {
      message: `attachmentCount ${attachmentCount} exceeds ${MAX_ATTACHMENT_COUNT}`,
    });
  }
};

const countAttachments = ({ schema, content }) =>
  listAttachments(schema, content.values).length;

/** Encrypts `source` into a new attachment file, and resolves to its blob id. */
const writeAttachmentFile =
  source =>
  async (dispatch, getState, { platform, services }) => {
    if (source.sizeBytes > MAX_PHOTO_BYTES) {
      throw new AppError('photo_too_large', {
        message: `sizeBytes ${source.sizeBytes} exceeds ${MAX_PHOTO_BYTES}`,
      });
    }
    const blobId = createId(platform.crypto);
    const path = getAttachmentPath(services.userDirectory, blobId);
    await dispatch(encryptBlobToFile({ blobId, source, path }));
    return blobId;
  };

const storeAttachment =
  (id, source) =>
  async (dispatch, getState, { services: { database } }) => {
    const blobId = await dispatch(writeAttachmentFile(source));
    await insertAttachmentRow(database, id, blobId);
    const { mime, sizeBytes, width, height } = source;
    return { blobId, mime, sizeBytes, width, height };
  };

/** Encrypts an image for a draft, and resolves to the value that refers to it. */
export const addAttachment =
  (id, { bytes, ...image }) =>
  async (dispatch, getState, { services: { drafts } }) => {
    const draft = requireDraft(drafts, id);
    requireAttachmentCount(countAttachments(draft) + 1);
    await dispatch(flushDraft(draft, { isForced: true }));
    return dispatch(
      storeAttachment(id, { ...image, ...createBytesSource(bytes) }),
    );
  };

const storePhotos = (draft, photos) => async dispatch => {
  const attachments = [];
  const rejectedErrors = [];
  const previousCount = countAttachments(draft);
  for (const photo of photos) {
    try {
      requireAttachmentCount(previousCount + attachments.length + 1);
      attachments.push(await dispatch(storeAttachment(draft.row.id, photo)));
    } catch (error) {
      rejectedErrors.push(toAppError(error));
    }
    await dispatch(runInBackground(() => photo.dispose()));
  }
  return { attachments, rejectedErrors };
};

const runCapture =
  (draft, { source, limit, target }) =>
  async (dispatch, getState, { platform }) => {
    try {
      dispatch(changeDraftContent(draft, { pendingCapture: target }));
      await dispatch(flushDraft(draft, { isForced: true }));
      const photos = await platform.pickers.pickPhotos({ source, limit });
      return await dispatch(storePhotos(draft, photos));
    } finally {
      dispatch(changeDraftContent(draft, { pendingCapture: null }));
    }
  };

/**
 * Opens the camera or the photo library, and encrypts the photos. The draft is
 * saved first, because Android can kill the app while the camera is open.
 *
 * @param {string} id
 * @param {object} options
 * @param {'camera'|'library'} options.source
 * @param {number} [options.limit]
 * @param {object} options.target What `openDraft` returns as `pendingCapture`.
 * @returns {Function} A thunk that resolves to `{ attachments, rejectedErrors }`.
 */
export const capturePhotos =
  (id, options) =>
  async (dispatch, getState, { services: { drafts } }) => {
    const draft = requireDraft(drafts, id);
    requireAttachmentCount(countAttachments(draft) + 1);
    const capture = dispatch(runCapture(draft, options));
    draft.activeCaptures.add(capture);
    try {
      return await capture;
    } finally {
      draft.activeCaptures.delete(capture);
    }
  };

/**
 * Resolves once the photos of the running captures are in the draft's values.
 * The caller of `capturePhotos` puts them there, also after its screen has closed.
 */
export const waitForCaptures = async draft => {
  if (draft?.activeCaptures.size > 0) {
    await Promise.allSettled([...draft.activeCaptures]);
    // A timer fires after every continuation of the captures' promises.
    await new Promise(resolve => setTimeout(resolve, 0));
  }
};

/**
 * Encrypts the attachments in `values` again under new ids, because a blob has
 * one owning record. Resolves to `{ values, blobIds }`.
 */
export const copyAttachments = (schema, values) => async dispatch => {
  const newBlobIds = {};
  for (const { attachment } of listAttachments(schema, values)) {
    const bytes = await dispatch(loadAttachmentBytes(attachment));
    newBlobIds[attachment.blobId] = await dispatch(
      writeAttachmentFile(createBytesSource(bytes)),
    );
  }
  return {
    values: replaceBlobIds(schema, values, newBlobIds),
    blobIds: Object.values(newBlobIds),
  };
};

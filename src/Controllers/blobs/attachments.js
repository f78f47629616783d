import { toBase64 } from '@exodus/bytes/base64.js';
import { concatenateBytes } from '../../Core/crypto';
import { AppError } from '../../Core/errors';
import { MAX_PHOTO_BYTES } from '../../Core/limits';
import { getAttachmentPath } from '../../Storage/attachmentStorage';
import { decryptBlobFile } from './blobFiles';
import { downloadBlobBytes } from './transferBlob';

/** Resolves to the plaintext of a photo or signature, from its file or the server. */
export const loadAttachmentBytes =
  ({ blobId, sizeBytes }, { signal } = {}) =>
  async (dispatch, getState, { platform, services: { userDirectory } }) => {
    if (!(sizeBytes <= MAX_PHOTO_BYTES)) {
      throw new AppError('blob_corrupt', {
        message: `sizeBytes of attachment ${blobId} exceeds ${MAX_PHOTO_BYTES}`,
      });
    }
    const path = userDirectory && getAttachmentPath(userDirectory, blobId);
    if (!path || (await platform.files.getSize(path)) === null) {
      return dispatch(downloadBlobBytes({ blobId, sizeBytes, signal }));
    }
    const segments = [];
    const onSegment = segment => segments.push(segment);
    await dispatch(decryptBlobFile({ blobId, path, onSegment, signal }));
    return concatenateBytes(segments);
  };

/** Resolves to a `data:` URI of an attachment, always with a raster image type. */
export const loadAttachmentUri = attachment => async dispatch => {
  const mime = attachment.mime === 'image/png' ? 'image/png' : 'image/jpeg';
  const bytes = await dispatch(loadAttachmentBytes(attachment));
  return `data:${mime};base64,${toBase64(bytes)}`;
};

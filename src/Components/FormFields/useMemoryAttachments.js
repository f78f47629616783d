import { toBase64 } from '@exodus/bytes/base64.js';
import { useMemo } from 'react';
import { usePlatform } from '../../Context/PlatformContext';
import { createId } from '../../Core/crypto';

const createMemoryAttachments = platform => {
  const urisByBlobId = new Map();

  const addImage = async ({ bytes, mime, width, height }) => {
    const blobId = createId(platform.crypto);
    urisByBlobId.set(blobId, `data:${mime};base64,${toBase64(bytes)}`);
    return { blobId, mime, sizeBytes: bytes.length, width, height };
  };

  const addPhoto = async photo => {
    try {
      const bytes = await photo.readBytes(0, photo.sizeBytes);
      return await addImage({ ...photo, bytes });
    } finally {
      await photo.dispose();
    }
  };

  return {
    addImage,
    loadUri: async ({ blobId }) => urisByBlobId.get(blobId),
    capturePhotos: async ({ source, limit }) => {
      const photos = await platform.pickers.pickPhotos({ source, limit });
      const attachments = await Promise.all(photos.map(addPhoto));
      return { attachments, rejectedErrors: [] };
    },
  };
};

/**
 * An attachment store for previews, whose images are never saved.
 *
 * @returns {import('./FormContext').AttachmentStore}
 */
const useMemoryAttachments = () => {
  const platform = usePlatform();
  return useMemo(() => createMemoryAttachments(platform), [platform]);
};

export default useMemoryAttachments;

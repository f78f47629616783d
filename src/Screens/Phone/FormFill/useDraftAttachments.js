import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { loadAttachmentUri } from '../../../Controllers/blobs';
import { addAttachment, capturePhotos } from '../../../Controllers/drafts';

/**
 * The attachment store of a draft, which keeps its images encrypted on the device.
 *
 * @returns {import('../../../Components/FormFields/FormContext').AttachmentStore}
 */
const useDraftAttachments = draftId => {
  const dispatch = useDispatch();

  return useMemo(
    () => ({
      capturePhotos: request => dispatch(capturePhotos(draftId, request)),
      addImage: image => dispatch(addAttachment(draftId, image)),
      loadUri: attachment => dispatch(loadAttachmentUri(attachment)),
    }),
    [dispatch, draftId],
  );
};

export default useDraftAttachments;

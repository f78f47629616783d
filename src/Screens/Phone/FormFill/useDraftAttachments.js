import { useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { loadAttachmentUri } from '../../../Controllers/blobs';
import { addAttachment, capturePhotos } from '../../../Controllers/drafts';

/**
 * The attachment store of a draft, which keeps its images encrypted on the device.
 * While `isCapturing`, photos are on their way into the form, which must not be submitted without them.
 *
 * @returns {{ attachments: import('../../../Components/FormFields/FormContext').AttachmentStore, isCapturing: boolean }}
 */
const useDraftAttachments = draftId => {
  const dispatch = useDispatch();
  const [captureCount, setCaptureCount] = useState(0);

  const attachments = useMemo(
    () => ({
      capturePhotos: async request => {
        setCaptureCount(count => count + 1);
        try {
          return await dispatch(capturePhotos(draftId, request));
        } finally {
          setCaptureCount(count => count - 1);
        }
      },
      addImage: image => dispatch(addAttachment(draftId, image)),
      loadUri: attachment => dispatch(loadAttachmentUri(attachment)),
    }),
    [dispatch, draftId],
  );

  return { attachments, isCapturing: captureCount > 0 };
};

export default useDraftAttachments;

import { createReport } from '../../Core/export/pdf/createReport';
import { selectProfile, selectTenant } from '../../Redux/selectors';
import { loadAttachmentUri } from '../blobs';
import { ignoreLostAttachment } from './attachments';

/** Collects a submission's PDF content, with the letterhead and all images. */
export const loadReport =
  (submission, { t, locale }) =>
  (dispatch, getState) => {
    const profile = selectProfile(getState())?.payload;
    return createReport(submission, {
      t,
      locale,
      organisation: {
        name: selectTenant(getState()).name,
        address: profile?.address ?? '',
        logoUri: profile?.logoUri,
      },
      loadImageUri: attachment =>
        ignoreLostAttachment(dispatch(loadAttachmentUri(attachment))),
    });
  };

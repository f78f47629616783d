const LOST_ATTACHMENT_CODES = ['blob_corrupt', 'not_found', 'file_missing'];

/**
 * Resolves to null if the attachment is damaged or gone, so that one file does
 * not stop an export. Any other failure, such as no connection, rejects.
 */
export const ignoreLostAttachment = request =>
  request.catch(error => {
    if (!LOST_ATTACHMENT_CODES.includes(error.code)) {
      throw error;
    }
    return null;
  });

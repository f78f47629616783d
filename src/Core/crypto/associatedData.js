/** Returns the associated data of a record that is identified by its id alone. */
export const getRecordAssociatedData = (recordType, id) =>
  `${recordType}:${id}`;

/** Returns the associated data of a published schema. */
export const getFormVersionAssociatedData = (formId, version) =>
  `formVersion:${formId}:${version}`;

/** Returns the associated data of a submission's payload. */
export const getSubmissionAssociatedData = ({
  id,
  formId,
  formVersion,
  userId,
}) => `submission:${id}:${formId}:${formVersion}:${userId}`;

/** Returns the associated data of one segment of a blob. */
export const getSegmentAssociatedData = (blobId, { index, isFinal }) =>
  `blob:${blobId}:${index}:${isFinal ? 1 : 0}`;

import { createForeignResponseError } from '../../API/parseResponse';
import { throwIfAborted } from '../../Core/errors';
import { sendProgressed } from '../../Redux/outboxSlice';
import {
  getAttachmentPath,
  listAttachmentRows,
  setAttachmentsUploaded,
} from '../../Storage/attachmentStorage';
import { uploadBlobFile } from '../blobs/blobFiles';
import { ignoreFullStorage, requireOutboxRow } from './outboxItems';

const uploadAttachments =
  (id, blobIds, totalCount) =>
  async (dispatch, getState, { services }) => {
    const { database, sessionSignal, userDirectory } = services;
    let uploadedCount = totalCount - blobIds.length;
    dispatch(sendProgressed({ id, uploadedCount, totalCount }));
    for (const blobId of blobIds) {
      const path = getAttachmentPath(userDirectory, blobId);
      await dispatch(uploadBlobFile({ blobId, path }));
      await ignoreFullStorage(setAttachmentsUploaded(database, [blobId], true));
      throwIfAborted(sessionSignal);
      uploadedCount += 1;
      dispatch(sendProgressed({ id, uploadedCount, totalCount }));
    }
  };

const postSubmission = async (api, row, blobIds) => {
  const receipt = await api.submissions.createSubmission({
    id: row.id,
    formId: row.formId,
    formVersion: row.formVersion,
    schemaNonce: row.schemaNonce,
    payload: row.payload,
    attachments: blobIds,
    createdAt: new Date(row.createdAt).toISOString(),
    taskId: row.taskId,
    revisesId: row.revisesId,
  });
  if (receipt.id !== row.id) {
    throw createForeignResponseError(`no receipt for submission ${row.id}`);
  }
};

/** Uploads an item's blobs and then the item. Resolves once the server has it. */
export const sendSubmission =
  id =>
  async (
    dispatch,
    getState,
    { services: { api, database, sessionSignal } },
  ) => {
    const row = await requireOutboxRow(database, id);
    const attachments = await listAttachmentRows(database, id);
    const blobIds = attachments.map(({ blobId }) => blobId);
    const uploadAndPost = async pendingBlobIds => {
      throwIfAborted(sessionSignal);
      await dispatch(uploadAttachments(id, pendingBlobIds, blobIds.length));
      await postSubmission(api, row, blobIds);
    };

    try {
      await uploadAndPost(
        attachments
          .filter(({ isUploaded }) => !isUploaded)
          .map(({ blobId }) => blobId),
      );
    } catch (error) {
      if (error.code !== 'blob_missing') {
        throw error;
      }
      const listedIds = new Set(error.details.blobIds ?? blobIds);
      const missingIds = blobIds.filter(blobId => listedIds.has(blobId));
      await ignoreFullStorage(
        setAttachmentsUploaded(database, missingIds, false),
      );
      await uploadAndPost(missingIds);
    }
  };

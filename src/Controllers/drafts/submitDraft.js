import { getSubmissionAssociatedData } from '../../Core/crypto';
import { AppError } from '../../Core/errors';
import {
  createCorrection,
  evaluateForm,
  FORMAT_VERSION,
  getSubmittedValues,
  listAttachments,
} from '../../Core/form';
import { selectStoredOutboxItem, selectUser } from '../../Redux/selectors';
import { QUEUED_CHANGES } from '../outbox/outboxItems';
import { processOutbox } from '../outbox/scheduler';
import { requireAttachmentCount } from './attachments';
import {
  enqueueWrite,
  finishDraft,
  requireDraft,
  writeDraftRow,
} from './draftWriter';

const buildPlaintext = ({ schema, content }, now) => {
  const { correction } = content;
  const { isValid, errorCount } = evaluateForm(schema, content.values, {
    isCorrection: correction !== null,
  });
  if (!isValid) {
    throw new AppError('invalid_values', {
      message: `draft has ${errorCount} invalid values`,
    });
  }
  const values = getSubmittedValues(schema, content.values);
  const original = correction && {
    id: correction.originalId,
    values: correction.originalValues,
    correction: correction.originalCorrection,
  };
  return {
    formatVersion: FORMAT_VERSION,
    values,
    submittedAt: new Date(now).toISOString(),
    ...(original && { correction: createCorrection(schema, original, values) }),
  };
};

const enqueueSubmission =
  draft =>
  async (dispatch, getState, { platform, services: { cipher } }) => {
    const plaintext = buildPlaintext(draft, platform.clock.now());
    const { values } = plaintext;
    const blobIds = listAttachments(draft.schema, values).map(
      ({ attachment }) => attachment.blobId,
    );
    requireAttachmentCount(blobIds.length);
    const payload = await cipher.encryptRecord(
      getSubmissionAssociatedData({
        ...draft.row,
        userId: selectUser(getState()).id,
      }),
      plaintext,
    );
    const content = {
      ...draft.content,
      values,
      editorState: null,
      pendingCapture: null,
    };
    await dispatch(
      writeDraftRow(draft, content, {
        changes: QUEUED_CHANGES,
        payload,
        blobIds,
      }),
    );
    dispatch(finishDraft(draft));
    dispatch(processOutbox());
  };

/**
 * Validates a draft, encrypts it once and queues it in one transaction. A second
 * call does nothing. Throws `invalid_values`, `record_too_large` or `storage_full`.
 */
export const submitDraft =
  id =>
  async (dispatch, getState, { services: { drafts } }) => {
    const item = selectStoredOutboxItem(getState(), id);
    if (item && item.state !== 'draft') {
      return;
    }
    const draft = requireDraft(drafts, id);
    await enqueueWrite(
      draft,
      () => !draft.isFinished && dispatch(enqueueSubmission(draft)),
    );
  };

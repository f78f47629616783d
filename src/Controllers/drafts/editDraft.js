import { AppError, throwIfAborted } from '../../Core/errors';
import { interruptedDraftOpened } from '../../Redux/outboxSlice';
import { selectStoredOutboxItem } from '../../Redux/selectors';
import { listAttachmentRows } from '../../Storage/attachmentStorage';
import { readRetainedSchema } from '../../Storage/outboxStorage';
import { decryptSupportedSchema } from '../outbox/loadOwnSubmission';
import { deleteItems, requireOutboxRow } from '../outbox/outboxItems';
import { waitForCaptures } from './attachments';
import {
  changeDraftContent,
  decryptDraftContent,
  enqueueWrite,
  finishDraft,
  flushDraft,
  registerDraft,
  requireDraft,
  writeDraftRow,
} from './draftWriter';

/** Throws `invalid_state` unless an outbox item is in one of `states`. */
export const requireItemState = ({ id, state }, states) => {
  if (!states.includes(state)) {
    throw new AppError('invalid_state', {
      message: `outbox item ${id} has state ${state}, expected ${states.join(
        ' or ',
      )}`,
    });
  }
};

/** Resolves to the Draft properties of a stored item, in whichever state. */
export const readStoredDraft =
  id =>
  async (
    dispatch,
    getState,
    { services: { cipher, database, localCipher } },
  ) => {
    const storedRow = await requireOutboxRow(database, id);
    // Redux has the newer state if a full disk refused the last change of state.
    const { formName, state } = selectStoredOutboxItem(getState(), id);
    const row = { ...storedRow, state };
    ['summary', 'draft', 'payload'].forEach(column => delete row[column]);
    const schemaEnvelope = await readRetainedSchema(database, row.schemaNonce);
    return {
      row,
      formName,
      schemaEnvelope,
      schema: await decryptSupportedSchema(cipher, row, schemaEnvelope),
      content: await decryptDraftContent(localCipher, storedRow),
      isStored: true,
    };
  };

/**
 * Opens a draft for the fill screen. `pendingCapture` is set, once, if the app
 * was killed while the camera was open.
 */
export const openDraft =
  id =>
  async (dispatch, getState, { services: { drafts, sessionSignal } }) => {
    await waitForCaptures(drafts.get(id));
    if (!drafts.has(id)) {
      const properties = await dispatch(readStoredDraft(id));
      throwIfAborted(sessionSignal);
      requireItemState(properties.row, ['draft']);
      if (!drafts.has(id)) {
        registerDraft(drafts, properties);
      }
    }
    const draft = drafts.get(id);
    const { row, formName, schema, content } = draft;
    draft.isOpen = true;
    dispatch(interruptedDraftOpened());
    dispatch(changeDraftContent(draft, { pendingCapture: null }));
    const { formId, formVersion, taskId } = row;
    return { id, formId, formVersion, formName, taskId, schema, ...content };
  };

/**
 * Records the screen's latest state, in constant time.
 *
 * @param {string} id
 * @param {{ values?: object, editorState?: unknown }} changes Immutable values.
 */
export const updateDraft =
  (id, changes) =>
  (dispatch, getState, { services: { drafts } }) => {
    if (drafts.has(id)) {
      dispatch(changeDraftContent(drafts.get(id), changes));
    }
  };

/** Writes a draft now. Throws `storage_full`. */
export const saveDraft =
  id =>
  async (dispatch, getState, { services: { drafts } }) =>
    dispatch(flushDraft(requireDraft(drafts, id), { isForced: true }));

/** Also finds attachments in hidden fields and in the row editor's state. */
const listReferencedBlobIds = content => {
  const blobIds = new Set();
  JSON.stringify(content, (key, value) => {
    if (key === 'blobId') {
      blobIds.add(value);
    }
    return value;
  });
  return blobIds;
};

/** Saves a draft, and deletes the attachments that it no longer refers to. */
export const closeDraft =
  id =>
  async (dispatch, getState, { services: { database, drafts } }) => {
    const draft = drafts.get(id);
    if (!draft) {
      return;
    }
    draft.isOpen = false;
    await waitForCaptures(draft);
    await dispatch(flushDraft(draft));
    await enqueueWrite(draft, async () => {
      const { content } = draft;
      const isReleasable = () =>
        draft.isStored && !draft.isOpen && draft.content === draft.savedContent;
      if (!isReleasable() || draft.isFinished) {
        return;
      }
      const referencedIds = listReferencedBlobIds(content);
      const storedIds = (await listAttachmentRows(database, id)).map(
        ({ blobId }) => blobId,
      );
      const blobIds = storedIds.filter(blobId => referencedIds.has(blobId));
      if (blobIds.length < storedIds.length && isReleasable()) {
        await dispatch(writeDraftRow(draft, content, { blobIds }));
      }
      if (isReleasable()) {
        drafts.delete(id);
      }
    });
  };

/** Deletes a draft or a failed item. A queued one may already be on the server. */
export const deleteOutboxItem =
  id =>
  async (dispatch, getState, { services: { drafts } }) => {
    const draft = drafts.get(id);
    const deleteItem = async () => {
      const item = selectStoredOutboxItem(getState(), id);
      if (item) {
        requireItemState(item, ['draft', 'failed']);
        await dispatch(deleteItems([id]));
      }
      if (draft) {
        dispatch(finishDraft(draft));
      }
    };
    await waitForCaptures(draft);
    await (draft ? enqueueWrite(draft, deleteItem) : deleteItem());
  };

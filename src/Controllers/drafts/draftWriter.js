import { getRecordAssociatedData } from '../../Core/crypto';
import { AppError, toAppError } from '../../Core/errors';
import { getTitle } from '../../Core/form';
import {
  draftSaveStateChanged,
  outboxItemStored,
} from '../../Redux/outboxSlice';
import { selectDraftSaveState } from '../../Redux/selectors';
import {
  deleteAttachmentFiles,
  listAttachmentRows,
} from '../../Storage/attachmentStorage';
import { insertOutboxRow, updateOutboxRow } from '../../Storage/outboxStorage';
import { runInBackground } from '../background';
import { encryptSummary } from '../outbox/outboxItems';

const SAVE_DELAY_MS = 300;

/**
 * A draft in memory. `services.drafts` holds it from its creation or opening
 * until it is closed and saved.
 *
 * @typedef {object} Draft
 * @property {object} row Its outbox row, without the envelopes.
 * @property {string} formName
 * @property {object} schema
 * @property {string} schemaEnvelope
 * @property {object} content values, editorState, pendingCapture, correction
 *   and orphanedValues. It is replaced on each change, never mutated.
 * @property {?object} savedContent The content that needs no further write.
 * @property {boolean} isStored False until the first change.
 * @property {Set<Promise>} activeCaptures Photo captures that have not ended.
 * @property {boolean} isOpen
 * @property {boolean} isFinished Submitted or deleted, so it takes no changes.
 */

/** Adds a draft to `drafts`, and returns it. */
export const registerDraft = (drafts, properties) => {
  const draft = {
    savedContent: properties.content,
    activeCaptures: new Set(),
    isOpen: false,
    isFinished: false,
    timer: null,
    lastWrite: Promise.resolve(),
    ...properties,
  };
  drafts.set(draft.row.id, draft);
  return draft;
};

/** Returns a draft that is in memory. Throws `not_found`. */
export const requireDraft = (drafts, id) => {
  if (!drafts.has(id)) {
    throw new AppError('not_found', { message: `draft ${id} is not open` });
  }
  return drafts.get(id);
};

/** Removes a submitted or deleted draft from memory, with its pending write. */
export const finishDraft =
  draft =>
  (dispatch, getState, { platform: { clock }, services: { drafts } }) => {
    clock.clearTimeout(draft.timer);
    draft.isFinished = true;
    drafts.delete(draft.row.id);
  };

/** Runs `write` after the earlier writes of the same draft. */
export const enqueueWrite = (draft, write) => {
  const result = draft.lastWrite.then(write);
  draft.lastWrite = result.catch(() => {});
  return result;
};

/** Resolves to the content in the `draft` column of a row. */
export const decryptDraftContent = (localCipher, row) =>
  localCipher.decryptRecord(
    getRecordAssociatedData('draft', row.id),
    row.draft,
  );

/**
 * Writes a draft's row in one transaction, and updates Redux.
 *
 * @param {Draft} draft
 * @param {object} content
 * @param {object} [options]
 * @param {object} [options.changes] Further columns to change.
 * @param {?string} [options.payload] The envelope for the server.
 * @param {string[]} [options.blobIds] The attachments to keep; all if absent.
 */
export const writeDraftRow =
  (draft, content, { changes, payload = null, blobIds } = {}) =>
  async (dispatch, getState, { platform, services }) => {
    const { database, localCipher, userDirectory } = services;
    const row = { ...draft.row, ...changes, updatedAt: platform.clock.now() };
    const { id } = row;
    const summary = {
      formName: draft.formName,
      title: getTitle(draft.schema, content.values),
      hasPendingCapture: Boolean(content.pendingCapture),
    };
    const columns = {
      ...row,
      payload,
      summary: await encryptSummary(localCipher, id, summary),
      draft: await localCipher.encryptRecord(
        getRecordAssociatedData('draft', id),
        content,
      ),
    };
    const attachments = blobIds ? await listAttachmentRows(database, id) : [];
    const { schemaEnvelope } = draft;
    if (draft.isStored) {
      await updateOutboxRow(database, id, columns, {
        blobIds,
        schemaEnvelope: changes?.schemaNonce && schemaEnvelope,
      });
    } else {
      await insertOutboxRow(database, columns, {
        schemaEnvelope,
        blobIds: blobIds ?? [],
      });
    }
    Object.assign(draft, { row, isStored: true });

    if (services.database === database) {
      dispatch(outboxItemStored({ ...row, ...summary, isUnreadable: false }));
    }
    const keptIds = new Set(blobIds);
    const droppedIds = attachments
      .map(({ blobId }) => blobId)
      .filter(blobId => !keptIds.has(blobId));
    await dispatch(
      runInBackground(() =>
        deleteAttachmentFiles(platform.files, userDirectory, droppedIds),
      ),
    );
  };

const setSaveState = (id, status, errorCode) => (dispatch, getState) => {
  if (selectDraftSaveState(getState(), id).status !== status) {
    dispatch(draftSaveStateChanged({ id, status, errorCode }));
  }
};

/**
 * Writes the latest content of a draft, unless it is already stored.
 *
 * @param {Draft} draft
 * @param {{ isForced?: boolean }} [options] Also stores an unchanged new draft.
 */
export const flushDraft =
  (draft, { isForced = false } = {}) =>
  (dispatch, getState, { platform, services }) => {
    const { drafts } = services;
    platform.clock.clearTimeout(draft.timer);
    draft.timer = null;
    return enqueueWrite(draft, async () => {
      const { content, row } = draft;
      const isCurrent =
        content === draft.savedContent && (draft.isStored || !isForced);
      if (isCurrent || draft.isFinished || drafts !== services.drafts) {
        return;
      }
      try {
        await dispatch(writeDraftRow(draft, content));
      } catch (error) {
        dispatch(setSaveState(row.id, 'failed', toAppError(error).code));
        throw error;
      }
      draft.savedContent = content;
      dispatch(
        setSaveState(row.id, content === draft.content ? 'saved' : 'saving'),
      );
    });
  };

/** Changes the content of a draft, and writes it within 300 ms. */
export const changeDraftContent =
  (draft, changes) =>
  (dispatch, getState, { platform: { clock } }) => {
    const isChanged = Object.keys(changes).some(
      key => changes[key] !== draft.content[key],
    );
    if (!isChanged || draft.isFinished) {
      return;
    }
    draft.content = { ...draft.content, ...changes };
    // A failure stays visible until a write succeeds.
    if (selectDraftSaveState(getState(), draft.row.id).status !== 'failed') {
      dispatch(setSaveState(draft.row.id, 'saving'));
    }
    draft.timer =
      draft.timer ??
      clock.setTimeout(
        () => dispatch(runInBackground(flushDraft(draft))),
        SAVE_DELAY_MS,
      );
  };

/** Writes every draft that has unsaved changes. Never rejects. */
export const saveOpenDrafts =
  () =>
  (dispatch, getState, { services: { drafts } }) =>
    Promise.all(
      [...drafts.values()].map(draft =>
        dispatch(runInBackground(flushDraft(draft))),
      ),
    );

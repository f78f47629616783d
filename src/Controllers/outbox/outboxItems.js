import { getRecordAssociatedData } from '../../Core/crypto';
import { AppError, throwIfAborted } from '../../Core/errors';
import {
  outboxItemsChanged,
  outboxItemsRemoved,
  outboxLoaded,
} from '../../Redux/outboxSlice';
import { selectStoredOutboxItems } from '../../Redux/selectors';
import {
  deleteAttachmentFiles,
  deleteOrphanedAttachmentFiles,
  listAttachmentRows,
} from '../../Storage/attachmentStorage';
import {
  deleteOutboxRows,
  listOutboxRows,
  readOutboxRow,
  updateOutboxRows,
} from '../../Storage/outboxStorage';

/** The changes that queue an item for an immediate first attempt. */
export const QUEUED_CHANGES = {
  state: 'queued',
  attemptCount: 0,
  nextRetryAt: null,
  errorCode: null,
};

/** Encrypts what the Outbox lists: `{ formName, title, hasPendingCapture }`. */
export const encryptSummary = (localCipher, id, summary) =>
  localCipher.encryptRecord(
    getRecordAssociatedData('outboxSummary', id),
    summary,
  );

/** Resolves to the Redux item of a row. It is listed even if it is unreadable. */
const decryptListRow = async (localCipher, { summary, ...row }) => {
  try {
    const associatedData = getRecordAssociatedData('outboxSummary', row.id);
    const plaintext = await localCipher.decryptRecord(associatedData, summary);
    return { ...row, ...plaintext, isUnreadable: false };
  } catch {
    return { ...row, formName: '', title: '', isUnreadable: true };
  }
};

/** Resolves to the whole row of an item. Throws `not_found`. */
export const requireOutboxRow = async (database, id) => {
  const row = await readOutboxRow(database, id);
  if (!row) {
    throw new AppError('not_found', {
      message: `outbox item ${id} does not exist`,
    });
  }
  return row;
};

/** Loads the stored items into Redux. */
export const loadOutbox =
  () =>
  async (dispatch, getState, { platform, services }) => {
    const { database, localCipher, sessionSignal, userDirectory } = services;
    await deleteOrphanedAttachmentFiles(
      platform.files,
      database,
      userDirectory,
    );
    const rows = await listOutboxRows(database);
    const items = await Promise.all(
      rows.map(row => decryptListRow(localCipher, row)),
    );
    const interruptedDraft = items.find(item => item.hasPendingCapture);
    throwIfAborted(sessionSignal);
    dispatch(
      outboxLoaded({ items, interruptedDraftId: interruptedDraft?.id ?? null }),
    );
  };

/**
 * Records the delivery state of items. Redux changes even if the write fails:
 * a phone with a full disk must go on sending, and a resend is harmless.
 */
export const updateDeliveryState =
  (ids, changes) =>
  async (dispatch, getState, { services: { database } }) => {
    dispatch(outboxItemsChanged({ ids, changes }));
    await ignoreFullStorage(updateOutboxRows(database, ids, changes));
  };

/** Awaits a write that only saves repeated work, and tolerates a full disk. */
export const ignoreFullStorage = write =>
  write.catch(error => {
    if (error.code !== 'storage_full') {
      throw error;
    }
  });

/** Deletes items with their attachments. */
export const deleteItems =
  ids =>
  async (dispatch, getState, { platform, services }) => {
    const { database, userDirectory } = services;
    const attachments = await Promise.all(
      ids.map(id => listAttachmentRows(database, id)),
    );
    await deleteOutboxRows(database, ids);
    dispatch(outboxItemsRemoved(ids));
    const blobIds = attachments.flat().map(({ blobId }) => blobId);
    await deleteAttachmentFiles(platform.files, userDirectory, blobIds);
  };

/** Deletes the items that were sent before `sentBefore`, by default all. */
export const deleteSentItems =
  (sentBefore = Infinity) =>
  async (dispatch, getState) => {
    // On a full disk, the row of an item that was queued again still says sent.
    const ids = selectStoredOutboxItems(getState())
      .filter(item => item.state === 'sent' && item.sentAt < sentBefore)
      .map(({ id }) => id);
    if (ids.length > 0) {
      await dispatch(deleteItems(ids));
    }
  };

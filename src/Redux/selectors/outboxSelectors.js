import { createSelector } from '@reduxjs/toolkit';
import { selectRecordsById, selectTasks } from './recordSelectors';
import { selectSyncState, selectUser } from './sessionSelectors';

const SAVED_STATE = { status: 'saved', errorCode: null };
const UNSAVED_STATE = { status: 'unsaved', errorCode: null };

/** Returns one item as it is stored: never `sending` or `returned`. */
export const selectStoredOutboxItem = (state, id) => state.outbox.itemsById[id];

/** Returns the items as they are stored, oldest first. */
export const selectStoredOutboxItems = createSelector(
  state => state.outbox.itemsById,
  itemsById =>
    Object.values(itemsById).sort(
      (first, second) => first.createdAt - second.createdAt,
    ),
);

/** Returns an item for a submission that only the server has. */
const createRemoteItem = (review, form) => {
  const receivedAt = Date.parse(review.receivedAt);
  return {
    id: review.id,
    state: 'sent',
    formId: review.formId,
    formVersion: review.formVersion,
    formName: form?.name ?? '',
    title: '',
    taskId: null,
    revisesId: null,
    nextRetryAt: null,
    errorCode: null,
    createdAt: receivedAt,
    updatedAt: receivedAt,
    sentAt: receivedAt,
    isUnreadable: false,
  };
};

/** Returns the items as the Outbox shows them, newest first. */
export const selectOutboxItems = createSelector(
  [
    selectStoredOutboxItems,
    state => state.outbox.progressById,
    state => selectRecordsById(state, 'review'),
    state => selectRecordsById(state, 'form'),
  ],
  (storedItems, progressById, reviewsById, formsById) => {
    const storedIds = new Set(storedItems.map(item => item.id));
    const correctedIds = new Set(
      storedItems
        .filter(item => item.state !== 'draft')
        .map(item => item.revisesId),
    );
    const needsCorrection = review =>
      review?.reviewState === 'returned' &&
      review.isCurrent &&
      !correctedIds.has(review.id);
    const getDisplayState = ({ id, state }) => {
      if (state === 'queued' && progressById[id]) {
        return 'sending';
      }
      return state === 'sent' && needsCorrection(reviewsById[id])
        ? 'returned'
        : state;
    };

    const remoteItems = Object.values(reviewsById)
      .filter(review => needsCorrection(review) && !storedIds.has(review.id))
      .map(review => createRemoteItem(review, formsById[review.formId]));
    return [...storedItems, ...remoteItems]
      .map(item => {
        const review = reviewsById[item.id];
        return {
          ...item,
          state: getDisplayState(item),
          progress: progressById[item.id] ?? null,
          isCorrection: item.revisesId !== null,
          review: review
            ? {
                state: review.reviewState,
                comment: review.reviewComment,
                reviewerName: review.reviewerName,
                isCurrent: review.isCurrent,
              }
            : null,
        };
      })
      .sort((first, second) => second.updatedAt - first.updatedAt);
  },
);

/** Returns one item as the Outbox shows it, or undefined. */
export const selectOutboxItem = (state, id) =>
  selectOutboxItems(state).find(item => item.id === id);

/** Counts the drafts and submissions that exist only on this device. */
export const selectUnsentCount = createSelector(
  selectStoredOutboxItems,
  items => items.filter(item => item.state !== 'sent').length,
);

/** @returns {{ status: 'unsaved'|'saving'|'saved'|'failed', errorCode: ?string }} */
export const selectDraftSaveState = (state, id) =>
  state.outbox.saveStatesById[id] ??
  (selectStoredOutboxItem(state, id) ? SAVED_STATE : UNSAVED_STATE);

/** Returns the draft for which the camera was open when the app was killed. */
export const selectInterruptedDraftId = state =>
  state.outbox.interruptedDraftId;

const getDueKey = task => `${task.dueDate} ${task.dueTime ?? '24:00'}`;

/** Returns the user's open tasks that are not yet submitted, by due date. */
export const selectAssignedTasks = createSelector(
  [
    selectTasks,
    selectStoredOutboxItems,
    state => selectUser(state)?.id,
    state => selectSyncState(state).lastSyncAt,
  ],
  (tasks, items, userId, lastSyncAt) => {
    // After a later sync, the task's own status reflects a sent submission.
    const isAwaitingServer = item =>
      item.state === 'sent'
        ? item.sentAt >= lastSyncAt
        : item.state !== 'draft';
    const submittedTaskIds = new Set(
      items.filter(isAwaitingServer).map(item => item.taskId),
    );
    return tasks
      .filter(task => task.status === 'open' && task.assigneeId === userId)
      .filter(task => !submittedTaskIds.has(task.id))
      .sort((first, second) =>
        getDueKey(first).localeCompare(getDueKey(second)),
      );
  },
);

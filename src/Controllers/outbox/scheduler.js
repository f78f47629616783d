import { MAX_RETRY_DELAY_MS } from '../../Core/retryDelay';
import {
  outboxItemsChanged,
  sendEnded,
  sendProgressed,
} from '../../Redux/outboxSlice';
import {
  selectIsSessionExpired,
  selectStoredOutboxItem,
  selectStoredOutboxItems,
} from '../../Redux/selectors';
import { runInBackground } from '../background';
import { attemptDelivery } from './attemptDelivery';
import { QUEUED_CHANGES, updateDeliveryState } from './outboxItems';

const MAX_PARALLEL_SENDS = 3;

const clearRetryTimes = ids =>
  outboxItemsChanged({ ids, changes: { nextRetryAt: null } });

/**
 * Lists the queued items, oldest first, without those that must arrive after
 * another one: the server takes the last revision that it receives as current.
 */
const selectSendableItems = state => {
  const precedingIds = new Set();
  return selectStoredOutboxItems(state).filter(item => {
    if (item.state !== 'queued') {
      return false;
    }
    const isBlocked =
      precedingIds.has(item.revisesId) || precedingIds.has(item.taskId);
    precedingIds.add(item.id).add(item.taskId ?? item.id);
    return !isBlocked;
  });
};

// A delay above the maximum means that the device's clock was set back.
const getRemainingDelayMs = (item, now) => {
  const delayMs = (item.nextRetryAt ?? now) - now;
  return delayMs > MAX_RETRY_DELAY_MS ? 0 : delayMs;
};

const startSend =
  item =>
  (dispatch, getState, { services: { outbox, sessionSignal } }) => {
    const { id } = item;
    const send = { isRetryRequested: false };
    outbox.activeSends.set(id, send);
    dispatch(sendProgressed({ id, uploadedCount: 0, totalCount: 0 }));
    send.result = dispatch(runInBackground(attemptDelivery(item))).then(() => {
      outbox.activeSends.delete(id);
      if (sessionSignal.aborted) {
        return;
      }
      if (send.isRetryRequested) {
        dispatch(clearRetryTimes([id]));
      }
      dispatch(sendEnded(id));
      dispatch(processOutbox());
    });
  };

/** Starts sending the items that are due, and sets a timer for the next one. */
export const processOutbox =
  () =>
  (dispatch, getState, { platform: { clock }, services }) => {
    const { outbox, sessionSignal } = services;
    clock.clearTimeout(outbox.timer);
    if (sessionSignal.aborted || selectIsSessionExpired(getState())) {
      return;
    }
    let nextDelayMs = Infinity;
    for (const item of selectSendableItems(getState())) {
      const delayMs = getRemainingDelayMs(item, clock.now());
      if (delayMs > 0) {
        nextDelayMs = Math.min(nextDelayMs, delayMs);
      } else if (
        !outbox.activeSends.has(item.id) &&
        outbox.activeSends.size < MAX_PARALLEL_SENDS
      ) {
        dispatch(startSend(item));
      }
    }
    if (nextDelayMs < Infinity) {
      outbox.timer = clock.setTimeout(
        () => dispatch(processOutbox()),
        nextDelayMs,
      );
    }
  };

/**
 * Makes queued items due. An attempt that is running may be stuck on the
 * previous connection, so it is repeated at once if it fails.
 */
export const skipBackoff =
  items =>
  (dispatch, getState, { services: { outbox } }) => {
    const ids = items
      .filter(item => item.state === 'queued')
      .map(({ id }) => id);
    for (const id of ids.filter(candidate =>
      outbox.activeSends.has(candidate),
    )) {
      outbox.activeSends.get(id).isRetryRequested = true;
    }
    dispatch(clearRetryTimes(ids));
    dispatch(processOutbox());
  };

/** Tries every queued item now, and resolves when no attempt is running. */
export const sendOutboxNow =
  () =>
  async (dispatch, getState, { services: { outbox } }) => {
    dispatch(skipBackoff(selectStoredOutboxItems(getState())));
    while (outbox.activeSends.size > 0) {
      await Promise.all(
        [...outbox.activeSends.values()].map(send => send.result),
      );
    }
  };

/** Starts another attempt to send a failed or queued item. */
export const retryOutboxItem = id => async (dispatch, getState) => {
  const item = selectStoredOutboxItem(getState(), id);
  if (item?.state === 'failed') {
    await dispatch(updateDeliveryState([id], QUEUED_CHANGES));
    dispatch(processOutbox());
  } else if (item) {
    dispatch(skipBackoff([item]));
  }
};

import { getRetryDelayMs } from '../../Core/retryDelay';
import { selectStoredOutboxItem } from '../../Redux/selectors';
import { reportUnexpectedError } from '../background';
import { reopenOnLatestVersion } from '../drafts/reopenDraft';
import { QUEUED_CHANGES, updateDeliveryState } from './outboxItems';
import { sendSubmission } from './sendSubmission';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];
const LOCAL_REFUSAL_CODES = [
  'file_missing',
  'blob_corrupt',
  'form_unavailable',
];

/** Reports whether the server certainly has not stored the item and will not. */
const isRefusal = ({ code, status }) =>
  LOCAL_REFUSAL_CODES.includes(code) ||
  (status >= 400 &&
    status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(status));

const getFailureChanges = (item, error, now) => {
  const errorCode = error.code;
  if (isRefusal(error)) {
    return { state: 'failed', errorCode, nextRetryAt: null, updatedAt: now };
  }
  const attemptCount = item.attemptCount + 1;
  return {
    errorCode,
    attemptCount,
    nextRetryAt: now + getRetryDelayMs(attemptCount),
  };
};

const deliverItem =
  id =>
  async (dispatch, getState, { platform: { clock }, services: { sync } }) => {
    const sentEpoch = sync.state.position?.epoch ?? null;
    try {
      await dispatch(sendSubmission(id));
    } catch (error) {
      if (error.code !== 'form_version_missing') {
        throw error;
      }
      await dispatch(reopenOnLatestVersion(id));
      return;
    }
    // An item that is sent again after a server restore keeps its first time.
    const sentAt =
      selectStoredOutboxItem(getState(), id)?.sentAt ?? clock.now();
    const changes = { ...QUEUED_CHANGES, state: 'sent', sentAt, sentEpoch };
    await dispatch(
      updateDeliveryState([id], { ...changes, updatedAt: sentAt }),
    );
  };

/** Makes one attempt to send a queued item, and records the result. */
export const attemptDelivery =
  item =>
  async (dispatch, getState, { platform, services: { sessionSignal } }) => {
    try {
      await dispatch(deliverItem(item.id));
    } catch (cause) {
      const error = reportUnexpectedError(platform, sessionSignal, cause);
      if (!sessionSignal.aborted) {
        const changes = getFailureChanges(item, error, platform.clock.now());
        await dispatch(updateDeliveryState([item.id], changes));
      }
    }
  };

import {
  selectHasPermission,
  selectIsTrialEnded,
  selectRecord,
  selectStoredOutboxItems,
} from '../../Redux/selectors';
import {
  deleteSentItems,
  QUEUED_CHANGES,
  updateDeliveryState,
} from './outboxItems';
import { skipBackoff } from './scheduler';

const SENT_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

const selectIsRefusalLifted = (state, { errorCode, formId }) => {
  switch (errorCode) {
    case 'trial_ended':
      return !selectIsTrialEnded(state);
    case 'form_unavailable':
      return (
        selectRecord(state, 'form', formId)?.version > 0 &&
        selectHasPermission(state, 'form', formId, 'use')
      );
    default:
      return false;
  }
};

/**
 * After a sync, queues the items whose refusal no longer applies and those that
 * a restored server may have lost, and deletes sent items after 30 days.
 */
export const reconcileOutbox =
  () =>
  async (dispatch, getState, { platform: { clock }, services }) => {
    const { sync } = services;
    const { epoch } = sync.state.position;
    const needsQueueing = item =>
      item.state === 'sent'
        ? item.sentEpoch !== epoch
        : item.state === 'failed' && selectIsRefusalLifted(getState(), item);

    const ids = selectStoredOutboxItems(getState())
      .filter(needsQueueing)
      .map(({ id }) => id);
    if (ids.length > 0) {
      await dispatch(updateDeliveryState(ids, QUEUED_CHANGES));
    }
    await dispatch(deleteSentItems(clock.now() - SENT_RETENTION_MS));

    // The sync has shown that the server is reachable again.
    dispatch(
      skipBackoff(
        selectStoredOutboxItems(getState()).filter(
          item => item.errorCode === 'no_connection',
        ),
      ),
    );
  };

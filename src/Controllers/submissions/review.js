import { getRecordAssociatedData } from '../../Core/crypto';

// Each change names the revision that the reviewer saw, so the server refuses
// it with `revision_conflict` if a colleague was faster.

/**
 * Approves all of the submissions, or none.
 *
 * @param {import('../../API/generated/data-contracts').RecordRevision[]} submissions
 */
export const approveSubmissions =
  submissions =>
  (dispatch, getState, { services }) =>
    services.api.submissions.approveSubmissions({
      submissions: submissions.map(({ id, revision }) => ({ id, revision })),
    });

/** Returns a submission to its author with an encrypted comment. */
export const returnSubmission =
  ({ id, revision }, comment) =>
  async (dispatch, getState, { services }) =>
    services.api.submissions.reviewSubmission(id, {
      revision,
      reviewState: 'returned',
      reviewComment: await services.cipher.encryptRecord(
        getRecordAssociatedData('review', id),
        comment,
      ),
    });

/** Withdraws an approval or a return. */
export const reopenReview =
  ({ id, revision }) =>
  (dispatch, getState, { services }) =>
    services.api.submissions.reviewSubmission(id, {
      revision,
      reviewState: 'pending',
    });

/** Deletes all of the submissions with their attachments, or none. */
export const deleteSubmissions =
  submissions =>
  (dispatch, getState, { services }) =>
    services.api.submissions.deleteSubmissions({
      ids: submissions.map(({ id }) => id),
    });

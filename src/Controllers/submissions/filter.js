import dayjs from 'dayjs';

export const REVIEW_STATES = ['pending', 'approved', 'returned'];

/**
 * @typedef {object} SubmissionFilter A null or missing property matches all.
 * @property {string|null} [formId]
 * @property {string|null} [userId]
 * @property {'pending'|'approved'|'returned'|null} [reviewState]
 * @property {string|null} [fromDate] `YYYY-MM-DD` in local time, inclusive.
 * @property {string|null} [toDate] `YYYY-MM-DD` in local time, inclusive.
 * @property {string} [searchText] Matched on the client, after decryption.
 */

/**
 * Returns the query parameters for the part of a filter that the server
 * applies. A replaced submission no longer waits for review.
 *
 * @param {SubmissionFilter} filter
 */
export const createFilterQuery = filter => ({
  formId: filter.formId ?? undefined,
  userId: filter.userId ?? undefined,
  reviewState: filter.reviewState ?? undefined,
  isCurrent: filter.reviewState === 'pending' ? true : undefined,
  receivedFrom: filter.fromDate
    ? dayjs(filter.fromDate).toISOString()
    : undefined,
  receivedBefore: filter.toDate
    ? dayjs(filter.toDate).add(1, 'day').toISOString()
    : undefined,
});

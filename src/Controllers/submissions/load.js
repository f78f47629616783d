import { getRecordAssociatedData } from '../../Core/crypto';
import { getTitle } from '../../Core/form';
import { selectRecord } from '../../Redux/selectors';
import { loadFormVersion } from '../records';
import { syncNow } from '../sync';
import { decryptSubmission, getSchemaErrorCode } from './decryptSubmission';
import { createFilterQuery } from './filter';

const MAX_REVISION_COUNT = 100;
const UNREADABLE_SCHEMA_CODES = ['decryption_failed', 'update_required'];

/**
 * @typedef {object} LoadedSubmission The API's Submission, decrypted.
 * @property {{ values: object, submittedAt: string, correction?: object }|null} payload
 * @property {object|null} schema The submission's own form version.
 * @property {string|null} errorCode Set if the answers cannot be shown.
 * @property {string} formName
 * @property {string} title
 */

/** Resolves to a form's name, or ''. A submission can arrive before its form. */
export const loadFormName = formId => async (dispatch, getState) => {
  if (!selectRecord(getState(), 'form', formId)) {
    await dispatch(syncNow());
  }
  return selectRecord(getState(), 'form', formId)?.name ?? '';
};

const loadSchema =
  ({ formId, formVersion }) =>
  async dispatch => {
    try {
      const schema = await dispatch(loadFormVersion(formId, formVersion));
      return { schema, errorCode: getSchemaErrorCode(schema) };
    } catch (error) {
      if (!UNREADABLE_SCHEMA_CODES.includes(error.code)) {
        throw error;
      }
      return { schema: null, errorCode: error.code };
    }
  };

const decryptRecords =
  records =>
  (dispatch, getState, { services }) => {
    const schemaRequests = new Map();
    return Promise.all(
      records.map(async record => {
        const versionKey = `${record.formId}:${record.formVersion}`;
        if (!schemaRequests.has(versionKey)) {
          schemaRequests.set(versionKey, dispatch(loadSchema(record)));
        }
        const version = await schemaRequests.get(versionKey);
        const submission = await decryptSubmission(services.cipher, record);
        const errorCode = version.errorCode ?? submission.errorCode;
        return {
          ...submission,
          errorCode,
          schema: version.schema,
          formName: await dispatch(loadFormName(record.formId)),
          title: errorCode
            ? ''
            : getTitle(version.schema, submission.payload.values),
        };
      }),
    );
  };

/**
 * Loads one page of the submissions that match `filter`, but for its search.
 *
 * @param {import('./filter').SubmissionFilter} filter
 * @param {{ offset?: number, limit: number, order?: 'newest'|'oldest' }} page
 * @returns Thunk of `{ submissions: LoadedSubmission[], totalCount }`.
 */
export const loadSubmissionPage =
  (filter, page) =>
  async (dispatch, getState, { services }) => {
    const { submissions, totalCount } =
      await services.api.submissions.listSubmissions({
        ...createFilterQuery(filter),
        ...page,
      });
    return {
      submissions: await dispatch(decryptRecords(submissions)),
      totalCount,
    };
  };

/** Loads the given submissions in order, leaving out deleted ones. */
export const loadSubmissionsById =
  ids =>
  async (dispatch, getState, { services }) => {
    const records = await Promise.all(
      ids.map(id =>
        services.api.submissions.getSubmission(id).catch(error => {
          if (error.code !== 'not_found') {
            throw error;
          }
          return null;
        }),
      ),
    );
    return dispatch(decryptRecords(records.filter(Boolean)));
  };

const decryptComment = (cipher, { id, reviewComment }) =>
  reviewComment &&
  cipher
    .decryptRecord(getRecordAssociatedData('review', id), reviewComment)
    .catch(() => null);

/**
 * Loads a submission with its decrypted review `comment`, and in `revisions`
 * the API records that share its root id, newest first.
 */
export const loadSubmissionDetail =
  id =>
  async (dispatch, getState, { services }) => {
    const record = await services.api.submissions.getSubmission(id);
    const [[submission], comment, revisionPage] = await Promise.all([
      dispatch(decryptRecords([record])),
      decryptComment(services.cipher, record),
      services.api.submissions.listSubmissions({
        rootId: record.rootId,
        limit: MAX_REVISION_COUNT,
      }),
    ]);
    return { ...submission, comment, revisions: revisionPage.submissions };
  };

/**
 * Loads `{ totalCount, finalCount, pendingCount }` for `filter`.
 *
 * @returns {(...thunkArguments: unknown[]) => Promise<import('../../API/generated/data-contracts').SubmissionCounts>}
 */
export const loadSubmissionCounts =
  filter =>
  (dispatch, getState, { services }) =>
    services.api.submissions.countSubmissions(createFilterQuery(filter));

/**
 * Loads `{ id, displayName }` of each user with a readable submission.
 *
 * @returns {(...thunkArguments: unknown[]) => Promise<import('../../API/generated/data-contracts').UserName[]>}
 */
export const loadSubmitters =
  () =>
  async (dispatch, getState, { services }) => {
    const { users } = await services.api.submissions.listSubmitters();
    return users;
  };

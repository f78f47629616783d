import { createSheets } from '../../Core/export/sheets';

import { loadFormVersions } from '../records';
import { getSchemaErrorCode } from '../submissions/decryptSubmission';
import { createFilterQuery, REVIEW_STATES } from '../submissions/filter';
import { loadFormName, loadSubmissionCounts } from '../submissions/load';

export const WORKER_COUNT = 3;

const DEFAULT_PAGE_SIZE = 1000;

/**
 * @typedef {object} ScanOptions
 * @property {import('../submissions/filter').SubmissionFilter} filter
 * @property {boolean} [isFinalOnly] Leaves out returned and replaced submissions.
 * @property {Function} t
 * @property {string} locale
 * @property {AbortSignal} [signal]
 * @property {(progress: Progress) => void} [onProgress]
 *
 * @typedef {object} Progress
 * @property {'submissions'|'workbook'|'attachments'} stage
 * @property {number} doneCount
 * @property {number} totalCount
 *
 * @typedef {object} Tally
 * @property {number} selectedCount
 * @property {number} leftOutCount Matches that `isFinalOnly` excluded.
 * @property {string[]} unreadableIds
 */

// Keeps a promise that is awaited later from counting as an unhandled rejection.
const deferRejection = promise => {
  promise.catch(() => {});
  return promise;
};

/** Yields the records of each page, while the next page already downloads. */
async function* readPages(api, query, signal) {
  const requestPage = cursor =>
    deferRejection(
      api.submissions.exportSubmissions({ ...query, cursor }, { signal }),
    );
  let request = requestPage();
  while (request) {
    const { submissions, nextCursor } = await request;
    request = nextCursor && requestPage(nextCursor);
    yield submissions;
  }
}

const loadExportForm = (id, t) => async dispatch => {
  const versions = (await dispatch(loadFormVersions(id))).filter(
    ({ schema }) => !getSchemaErrorCode(schema),
  );
  const name = (await dispatch(loadFormName(id))) || id;
  return {
    name,
    sheets: createSheets({ id, name }, versions, t),
    schemasByVersion: Object.fromEntries(
      versions.map(({ version, schema }) => [version, schema]),
    ),
  };
};

const loadPageForms = (records, formsById, t) => async dispatch => {
  const pageForms = {};
  for (const formId of new Set(records.map(record => record.formId))) {
    if (!formsById.has(formId)) {
      formsById.set(formId, await dispatch(loadExportForm(formId, t)));
    }
    pageForms[formId] = formsById.get(formId);
  }
  return pageForms;
};

const createPageSettings = ({ filter, isFinalOnly = false, t, locale }) => ({
  locale,
  isFinalOnly,
  searchText: filter.searchText?.trim() ?? '',
  reviewStateLabels: Object.fromEntries(
    REVIEW_STATES.map(state => [state, t(`report:reviewStates.${state}`)]),
  ),
});

/**
 * Passes every submission that matches the filter through a worker task, page
 * by page. Pages download while earlier ones are processed, and `onResult`
 * receives the results in order. The scan runs from the newest submission to
 * the oldest, so it never meets a form version published after it began.
 *
 * @param {ScanOptions} options
 * @param {{ pool: object, taskName: string, onResult: Function, pageSize?: number }} task
 * @returns Thunk of `{ tally: Tally, sheets }`, with the sheets of all forms met.
 */
export const scanSubmissions =
  (options, { pool, taskName, onResult, pageSize = DEFAULT_PAGE_SIZE }) =>
  async (dispatch, getState, { services }) => {
    const { filter, t, signal, onProgress } = options;
    const { api, cipher } = services;
    const settings = createPageSettings(options);
    const query = { ...createFilterQuery(filter), limit: pageSize };
    const { totalCount } = await dispatch(loadSubmissionCounts(filter));

    const formsById = new Map();
    const runningPages = [];
    const tally = { selectedCount: 0, leftOutCount: 0, unreadableIds: [] };
    let doneCount = 0;

    const finishOldestPage = async () => {
      const { recordCount, task } = runningPages.shift();
      const result = await task;
      await onResult(result);
      tally.selectedCount += result.tally.selectedCount;
      tally.leftOutCount += result.tally.leftOutCount;
      tally.unreadableIds.push(...result.tally.unreadableIds);
      doneCount = Math.min(doneCount + recordCount, totalCount);
      onProgress?.({ stage: 'submissions', doneCount, totalCount });
    };

    onProgress?.({ stage: 'submissions', doneCount, totalCount });
    for await (const records of readPages(api, query, signal)) {
      const forms = await dispatch(loadPageForms(records, formsById, t));
      const page = { ...settings, cryptoKey: cipher.cryptoKey, records, forms };
      const task = deferRejection(pool.runTask(taskName, page));
      runningPages.push({ recordCount: records.length, task });
      if (runningPages.length > pool.size) {
        await finishOldestPage();
      }
    }
    while (runningPages.length > 0) {
      await finishOldestPage();
    }

    const sheets = [...formsById.values()].flatMap(form => form.sheets);
    return { tally, sheets };
  };

import { AppError } from '../../Core/errors';
import { PDF_MIME } from '../../Core/export/pdf/createReport';
import { splitIntoChunks } from '../../Core/splitIntoChunks';
import { loadReport } from './loadReport';
import { getExportName, saveFile, saveZip } from './saveFile';
import { scanSubmissions, WORKER_COUNT } from './scanSubmissions';
import { runWithWorkers } from './workerPool';

// Small pages keep the progress moving, as a PDF takes far longer than a row.
const PAGE_SIZE = 12;

const createPdfFile = (submission, pool, options) => async dispatch => {
  const report = await dispatch(loadReport(submission, options));
  const bytes = await pool.runTask('renderPdf', report);
  return { name: report.fileName, bytes };
};

/**
 * Saves the PDF of one submission.
 *
 * @param {import('../submissions/load').LoadedSubmission} submission
 * @param {{ t: Function, locale: string }} options
 */
export const downloadReport = (submission, options) => async dispatch => {
  const { name, bytes } = await dispatch(
    runWithWorkers({ size: 1 }, pool =>
      dispatch(createPdfFile(submission, pool, options)),
    ),
  );
  await dispatch(saveFile({ name, mime: PDF_MIME }, write => write(bytes)));
};

// Content that cannot be drawn, such as a malformed image, skips one report.
const ignoreInvalidContent = error => {
  if (error instanceof AppError && error.code !== 'unknown') {
    throw error;
  }
  return null;
};

/** Adds a PDF per submission, and resolves to the ids of those that failed. */
const addReports = (zip, submissions, pool, options) => async dispatch => {
  const failedIds = [];
  for (const group of splitIntoChunks(submissions, pool.size)) {
    const files = await Promise.all(
      group.map(submission =>
        dispatch(createPdfFile(submission, pool, options)).catch(
          ignoreInvalidContent,
        ),
      ),
    );
    for (const [index, file] of files.entries()) {
      if (file) {
        await zip.addFile(file.name, [file.bytes]);
      } else {
        failedIds.push(group[index].id);
      }
    }
  }
  return failedIds;
};

/**
 * Saves a ZIP of the reports that `selectSubmissions(pool, addSubmissions)`
 * passes on. It resolves to their Tally.
 */
const saveReportZip = (options, selectSubmissions) => async dispatch => {
  const { signal, t } = options;
  const name = `${dispatch(getExportName(options))} ${t('report:reports')}`;
  let tally;
  const addFiles = async (zip, pool) => {
    const failedIds = [];
    const selection = await selectSubmissions(pool, async submissions => {
      const ids = await dispatch(addReports(zip, submissions, pool, options));
      failedIds.push(...ids);
    });
    tally = {
      ...selection,
      selectedCount: selection.selectedCount - failedIds.length,
      unreadableIds: [...selection.unreadableIds, ...failedIds],
    };
  };
  await dispatch(
    runWithWorkers({ size: WORKER_COUNT, signal }, pool =>
      dispatch(saveZip({ name, signal }, zip => addFiles(zip, pool))),
    ),
  );
  return tally;
};

/**
 * Saves a ZIP with the PDF of every submission that matches the filter.
 *
 * @param {import('./scanSubmissions').ScanOptions} options
 * @returns Thunk of a Tally.
 */
export const exportReports = options => dispatch =>
  dispatch(
    saveReportZip(options, async (pool, addSubmissions) => {
      const { tally } = await dispatch(
        scanSubmissions(options, {
          pool,
          pageSize: PAGE_SIZE,
          taskName: 'decryptPage',
          onResult: ({ outputs }) => addSubmissions(outputs),
        }),
      );
      return tally;
    }),
  );

/** Like exportReports, for the loaded `options.submissions` and no others. */
export const exportSelectedReports = options =>
  saveReportZip(options, async (pool, addSubmissions) => {
    const readable = options.submissions.filter(({ errorCode }) => !errorCode);
    const totalCount = readable.length;
    let doneCount = 0;
    for (const group of splitIntoChunks(readable, pool.size)) {
      options.onProgress?.({ stage: 'submissions', doneCount, totalCount });
      await addSubmissions(group);
      doneCount += group.length;
    }
    return {
      selectedCount: totalCount,
      leftOutCount: 0,
      unreadableIds: options.submissions
        .filter(({ errorCode }) => errorCode)
        .map(({ id }) => id),
    };
  });

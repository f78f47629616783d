import { splitIntoChunks } from '../../Core/splitIntoChunks';
import { checkZipLimits } from '../../Core/export/zip';
import { loadAttachmentBytes } from '../blobs';
import { ignoreLostAttachment } from './attachments';
import { getExportName, saveFile, saveZip } from './saveFile';
import { scanSubmissions } from './scanSubmissions';
import { runWithWorkers } from './workerPool';

const XLSX_MIME =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const PARALLEL_DOWNLOAD_COUNT = 6;

// One worker collects all rows, because it also writes the workbook.
const createWorkbook = options => dispatch =>
  dispatch(
    runWithWorkers({ size: 1, signal: options.signal }, async pool => {
      const fileLists = [];
      const { tally, sheets } = await dispatch(
        scanSubmissions(options, {
          pool,
          taskName: 'appendToWorkbook',
          onResult: result => fileLists.push(result.files),
        }),
      );
      if (tally.selectedCount === 0) {
        return { tally, bytes: null };
      }
      options.onProgress?.({ stage: 'workbook', doneCount: 1, totalCount: 1 });
      const { locale } = options;
      const bytes = await pool.runTask('finishWorkbook', { sheets, locale });
      return { tally, bytes, files: fileLists.flat() };
    }),
  );

/**
 * Saves an Excel workbook with one sheet per form and per table.
 *
 * @param {import('./scanSubmissions').ScanOptions} options
 * @returns Thunk of a Tally.
 */
export const exportXlsx = options => async dispatch => {
  const { tally, bytes } = await dispatch(createWorkbook(options));
  if (bytes) {
    const name = `${dispatch(getExportName(options))}.xlsx`;
    const file = { name, mime: XLSX_MIME, signal: options.signal };
    await dispatch(saveFile(file, write => write(bytes)));
  }
  return tally;
};

const addAttachments =
  (zip, files, { signal, onProgress }) =>
  async dispatch => {
    const missingPaths = [];
    let doneCount = 0;
    for (const group of splitIntoChunks(files, PARALLEL_DOWNLOAD_COUNT)) {
      onProgress?.({
        stage: 'attachments',
        doneCount,
        totalCount: files.length,
      });
      const contents = await Promise.all(
        group.map(({ attachment }) =>
          ignoreLostAttachment(
            dispatch(loadAttachmentBytes(attachment, { signal })),
          ),
        ),
      );
      for (const [index, { path }] of group.entries()) {
        if (contents[index]) {
          await zip.addFile(path, [contents[index]]);
        } else {
          missingPaths.push(path);
        }
      }
      doneCount += group.length;
    }
    return missingPaths;
  };

/**
 * Saves a ZIP of the workbook and of each photo and signature, under the path
 * that its cell names.
 *
 * @param {import('./scanSubmissions').ScanOptions} options
 * @returns Thunk of a Tally with the `missingPaths` of damaged attachments.
 */
export const exportXlsxWithAttachments = options => async dispatch => {
  const { tally, bytes, files } = await dispatch(createWorkbook(options));
  if (!bytes) {
    return tally;
  }
  checkZipLimits(
    files.length + 1,
    files.reduce((sum, file) => sum + file.attachment.sizeBytes, bytes.length),
  );
  const name = dispatch(getExportName(options));
  let missingPaths;
  await dispatch(
    saveZip({ name, signal: options.signal }, async zip => {
      await zip.addFile(`${name}.xlsx`, [bytes]);
      missingPaths = await dispatch(addAttachments(zip, files, options));
    }),
  );
  return { ...tally, missingPaths };
};

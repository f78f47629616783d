import { createCsvFile, CSV_MIME } from '../../Core/export/csv';
import { toUniqueFileNames } from '../../Core/export/names';
import { splitIntoChunks } from '../../Core/splitIntoChunks';
import { getExportName, saveFile, saveZip } from './saveFile';
import { scanSubmissions, WORKER_COUNT } from './scanSubmissions';
import { runWithWorkers } from './workerPool';

const CHUNKS_PER_TASK = 8;

const encodeSheets = options => dispatch =>
  dispatch(
    runWithWorkers(
      { size: WORKER_COUNT, signal: options.signal },
      async pool => {
        const chunks = [];
        const onResult = result => chunks.push(...result.chunks);
        const { tally, sheets } = await dispatch(
          scanSubmissions(options, { pool, taskName: 'encodeCsv', onResult }),
        );
        const names = toUniqueFileNames(
          sheets.map(({ table, name, formName }) =>
            table ? `${formName} - ${name}` : name,
          ),
        );
        const files = sheets.map((sheet, index) => ({
          path: `${names[index]}.csv`,
          chunks: [
            createCsvFile([sheet.headers], options.locale),
            ...chunks
              .filter(chunk => chunk.sheetId === sheet.id)
              .map(chunk => chunk.bytes),
          ],
        }));
        return { tally, files };
      },
    ),
  );

// Yields to the event loop between chunks, so that computing the archive's
// checksums does not block the page.
async function* paceChunks(chunks, clock) {
  for (const batch of splitIntoChunks(chunks, CHUNKS_PER_TASK)) {
    yield* batch;
    await new Promise(resolve => clock.setTimeout(resolve, 0));
  }
}

/**
 * Saves one CSV file, or a ZIP of them if there are tables or several forms.
 *
 * @param {import('./scanSubmissions').ScanOptions} options
 * @returns Thunk of a Tally.
 */
export const exportCsv =
  options =>
  async (dispatch, getState, { platform }) => {
    const { signal } = options;
    const { tally, files } = await dispatch(encodeSheets(options));
    const name = dispatch(getExportName(options));

    const writeOnlyFile = async write => {
      for (const chunk of files[0].chunks) {
        await write(chunk);
      }
    };
    const addFiles = async zip => {
      for (const { path, chunks } of files) {
        await zip.addFile(path, paceChunks(chunks, platform.clock));
      }
    };

    if (tally.selectedCount > 0) {
      const csvFile = { name: `${name}.csv`, mime: CSV_MIME, signal };
      await dispatch(
        files.length === 1
          ? saveFile(csvFile, writeOnlyFile)
          : saveZip({ name, signal }, addFiles),
      );
    }
    return tally;
  };

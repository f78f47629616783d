import { scanSubmissions, WORKER_COUNT } from './scanSubmissions';
import { runWithWorkers } from './workerPool';

/**
 * Searches the decrypted answers of all submissions that match the filter.
 * Only ids are kept, so memory stays flat however many there are.
 *
 * @param {import('./scanSubmissions').ScanOptions} options
 * @param {(ids: string[]) => void} onMatches Receives each page's matches, newest first.
 * @returns Thunk of a Tally.
 */
export const searchSubmissions = (options, onMatches) => dispatch =>
  dispatch(
    runWithWorkers(
      { size: WORKER_COUNT, signal: options.signal },
      async pool => {
        const onResult = ({ outputs }) => onMatches(outputs);
        const { tally } = await dispatch(
          scanSubmissions(options, { pool, taskName: 'findIds', onResult }),
        );
        return tally;
      },
    ),
  );

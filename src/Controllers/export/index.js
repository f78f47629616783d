import { exportCsv } from './exportCsv';
import { saveHasExported } from './exportHistory';
import { exportReports, exportSelectedReports } from './exportReports';
import { exportXlsx, exportXlsxWithAttachments } from './exportXlsx';

export { downloadReport } from './exportReports';
export { searchSubmissions } from './searchSubmissions';

const EXPORTERS = {
  csv: exportCsv,
  xlsx: exportXlsx,
  xlsxWithAttachments: exportXlsxWithAttachments,
  reports: exportReports,
  selectedReports: exportSelectedReports,
};

/**
 * Exports submissions from the portal. No file is saved if none is selected.
 *
 * @param {keyof EXPORTERS} format
 * @param {import('./scanSubmissions').ScanOptions} options
 * @returns Thunk of a Tally.
 */
export const exportSubmissions = (format, options) => async dispatch => {
  const tally = await dispatch(EXPORTERS[format](options));
  if (tally.selectedCount > 0) {
    await dispatch(saveHasExported());
  }
  return tally;
};

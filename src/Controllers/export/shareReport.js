import { PDF_MIME } from '../../Core/export/pdf/createReport';
import { selectUser } from '../../Redux/selectors';
import { loadReport } from './loadReport';
import { saveFile } from './saveFile';

/**
 * Makes the PDF of the user's own submission on the phone and opens the share
 * sheet. Needs no connection while the attachments are on the device.
 *
 * @param {{ submission: object, t: Function, locale: string }} options
 *   `submission` is a result of loadOwnSubmission.
 */
export const shareReport =
  ({ submission, t, locale }) =>
  async (dispatch, getState) => {
    const { values, submittedAt, correction } = submission;
    const ownSubmission = {
      ...submission,
      userName: selectUser(getState()).displayName,
      payload: { values, submittedAt, correction },
    };
    const report = await dispatch(loadReport(ownSubmission, { t, locale }));
    const { renderPdf } = await import('../../Core/export/pdf/renderPdf');
    const bytes = await renderPdf(report);
    const file = { name: report.fileName, mime: PDF_MIME };
    await dispatch(saveFile(file, write => write(bytes)));
  };

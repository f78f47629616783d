import { loadHasExported } from '../export/exportHistory';
import { loadSubmissionPage } from './load';

const LATEST_SUBMISSION_COUNT = 5;

/**
 * Loads the API's Dashboard for the last `dayCount` local days, together with
 * `latestSubmissions` and `hasExported`.
 *
 * @returns {(...thunkArguments: unknown[]) => Promise<import('../../API/generated/data-contracts').Dashboard>}
 */
export const loadDashboard =
  dayCount =>
  async (dispatch, getState, { services }) => {
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    const [counts, latestPage, hasExported] = await Promise.all([
      services.api.dashboard.getDashboard({ timeZone, dayCount }),
      dispatch(loadSubmissionPage({}, { limit: LATEST_SUBMISSION_COUNT })),
      dispatch(loadHasExported()),
    ]);
    return {
      ...counts,
      latestSubmissions: latestPage.submissions,
      hasExported,
    };
  };

import {
  captureException,
  dedupeIntegration,
  globalHandlersIntegration,
  init,
} from '@sentry/browser';
import { getErrorReportOptions } from '../errorReportOptions';

/** Starts Sentry without the default integrations, which record sessions, clicks and URLs. */
export const startSentry = ({ dsn, appVersion }) => {
  init({
    ...getErrorReportOptions({ dsn, appVersion }),
    defaultIntegrations: [globalHandlersIntegration(), dedupeIntegration()],
  });
  return { captureException };
};

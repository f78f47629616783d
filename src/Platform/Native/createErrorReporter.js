import * as Sentry from '@sentry/react-native';
import { getErrorReportOptions } from '../errorReportOptions';

/** Reports crashes and errors to Sentry if the build has a DSN. */
export const createErrorReporter = ({ dsn, appVersion }) => {
  if (!dsn) {
    return { captureError: error => console.error(error) };
  }
  Sentry.init({
    ...getErrorReportOptions({ dsn, appVersion }),
    // Native crash reports bypass beforeSend, so the native SDKs must collect nothing else.
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAppHangTracking: false,
    enableAutoBreadcrumbTracking: false,
    enableAutoPerformanceTracing: false,
    enableAutoSessionTracking: false,
    enableCaptureFailedRequests: false,
    enableMemoryIntrospection: false,
    enableNetworkBreadcrumbs: false,
  });
  return {
    captureError: error => {
      Sentry.captureException(error);
    },
  };
};

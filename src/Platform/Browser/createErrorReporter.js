const loadSentry = async appVersion => {
  const response = await fetch('/config');
  const { sentryDsn } = await response.json();
  if (!sentryDsn) {
    return null;
  }
  const { startSentry } = await import('./startSentry');
  return startSentry({ dsn: sentryDsn, appVersion });
};

/** Reports errors to Sentry if the server names a DSN. The portal runs without it otherwise. */
export const createErrorReporter = appVersion => {
  const sentryPromise = loadSentry(appVersion).catch(() => null);
  return {
    captureError: error => {
      console.error(error);
      sentryPromise.then(sentry => sentry?.captureException(error));
    },
  };
};

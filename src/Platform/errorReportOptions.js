const IDENTIFIER_PATTERN = /^[\w$.]{1,64}$/;

const keepIdentifier = value =>
  IDENTIFIER_PATTERN.test(value ?? '') ? String(value) : undefined;

// A frame of an inline or evaluated script carries the page's URL, which can hold a code.
const BUNDLE_FILE_PATTERN = /[\w.-]+\.(js|bundle|jsbundle)(?=$|[?#])/;

const sanitizeFrame = frame => {
  const bundleName = frame.filename?.match(BUNDLE_FILE_PATTERN)?.[0];
  return {
    filename: bundleName && `app:///${bundleName}`,
    function: keepIdentifier(frame.function),
    lineno: frame.lineno,
    colno: frame.colno,
    in_app: frame.in_app,
  };
};

/**
 * Rebuilds an event from an allowlist. Error messages are left out, because those of
 * parsers and file systems quote their input; the error's `code` takes their position.
 */
const sanitizeEvent = (event, hint) => {
  if (!event.exception?.values) {
    return null;
  }
  const errorCode = keepIdentifier(hint?.originalException?.code);
  return {
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    exception: {
      values: event.exception.values.map(({ type, mechanism, stacktrace }) => ({
        type: keepIdentifier(type),
        value: errorCode,
        mechanism: mechanism && {
          type: mechanism.type,
          handled: mechanism.handled,
        },
        stacktrace: stacktrace?.frames && {
          frames: stacktrace.frames.map(sanitizeFrame),
        },
      })),
    },
  };
};

/** Returns the Sentry options of both builds: errors and crashes only, without content. */
export const getErrorReportOptions = ({ dsn, appVersion }) => ({
  dsn,
  release: `sealsheet@${appVersion}`,
  sendDefaultPii: false,
  sendClientReports: false,
  maxBreadcrumbs: 0,
  beforeSend: sanitizeEvent,
});

import { version as appVersion } from '../../../package.json';
import { createPlatformError } from '../createPlatformError';
import { requestPosition } from '../requestPosition';
import { systemClock } from '../systemClock';
import { browserComponents } from './browserComponents';
import { createPreferences, createSecureStorage } from './createBrowserStorage';
import { createErrorReporter } from './createErrorReporter';
import { getDeviceName } from './getDeviceName';
import { decodeQrImage } from './images';
import { appState, network } from './pageState';
import { createPickedFile, pickers } from './pickers';
import { sharing } from './sharing';

const throwClipboardError = error => {
  throw createPlatformError(
    'permission_denied',
    'the browser refused clipboard access',
    error,
  );
};

/**
 * @param {{ createExportWorker: () => Worker }} options
 * @returns {import('../types').Platform}
 */
export const createBrowserPlatform = ({ createExportWorker }) => ({
  kind: 'portal',
  config: {
    defaultServerUrl: window.location.origin,
    // Browsers offer WebCrypto over HTTP on localhost only.
    isHttpAllowed: window.isSecureContext,
    appVersion,
    deviceName: getDeviceName(navigator.userAgent),
    osName: 'web',
    systemLocale: navigator.language,
  },
  crypto: window.crypto,
  clock: systemClock,
  secureStorage: createSecureStorage(),
  preferences: createPreferences(),
  network,
  appState,
  createWebSocket: url => new WebSocket(url),
  pickers,
  sharing,
  links: {
    openUrl: async url => {
      window.open(url, '_blank', 'noopener,noreferrer');
    },
  },
  location: {
    getCurrentPosition: () => requestPosition(navigator.geolocation),
  },
  camera: { requestPermission: async () => false },
  clipboard: {
    getText: () => navigator.clipboard.readText().catch(throwClipboardError),
    setText: text =>
      navigator.clipboard.writeText(text).catch(throwClipboardError),
  },
  errorReporter: createErrorReporter(appVersion),
  decodeQrImage,
  createPickedFile,
  createExportWorker,
  components: browserComponents,
});

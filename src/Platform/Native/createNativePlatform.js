import Clipboard from '@react-native-clipboard/clipboard';
import { Linking, Platform } from 'react-native';
import QuickCrypto from 'react-native-quick-crypto';
import { version as appVersion } from '../../../package.json';
import { createPlatformError } from '../createPlatformError';
import { systemClock } from '../systemClock';
import { camera } from './camera';
import CodeScanner from './CodeScanner';
import { createErrorReporter } from './createErrorReporter';
import DatePicker from './DatePicker';
import { appState, createNetwork } from './deviceState';
import { files } from './files';
import { KeyboardContainer, KeyboardFooter } from './keyboardViews';
import { createLocation } from './location';
import { pickDocuments } from './pickDocuments';
import { pickPhotos } from './pickPhotos';
import PrivacyGuard from './PrivacyGuard';
import { secureStorage } from './secureStorage';
import { createSharing, viewer } from './sharing';
import SignaturePad from './SignaturePad';
import { createPreferences, sqlite } from './sqlite';

const getDeviceName = () => {
  if (Platform.OS === 'android') {
    return `${Platform.constants.Manufacturer} ${Platform.constants.Model}`;
  }
  return Platform.isPad ? 'iPad' : 'iPhone';
};

/**
 * @param {{ defaultServerUrl?: string, sentryDsn?: string }} buildSettings
 * @returns {import('../types').Platform}
 */
export const createNativePlatform = ({ defaultServerUrl = '', sentryDsn }) => ({
  kind: 'phone',
  errorReporter: createErrorReporter({ dsn: sentryDsn, appVersion }),
  config: {
    defaultServerUrl,
    isHttpAllowed: __DEV__,
    appVersion,
    deviceName: getDeviceName(),
    osName: Platform.OS,
    systemLocale: Intl.DateTimeFormat().resolvedOptions().locale,
  },
  crypto: QuickCrypto,
  clock: systemClock,
  secureStorage,
  preferences: createPreferences(),
  sqlite,
  files,
  network: createNetwork(),
  appState,
  createWebSocket: url => new WebSocket(url),
  pickers: { pickDocuments, pickPhotos },
  viewer,
  sharing: createSharing(QuickCrypto),
  links: {
    openUrl: url =>
      Linking.openURL(url).catch(error => {
        throw createPlatformError(
          'no_viewer',
          'no installed app opens this URL scheme',
          error,
        );
      }),
  },
  location: createLocation(),
  camera,
  clipboard: {
    getText: () => Clipboard.getString(),
    setText: async text => Clipboard.setString(text),
  },
  components: {
    CodeScanner,
    DatePicker,
    KeyboardContainer,
    KeyboardFooter,
    PrivacyGuard,
    SignaturePad,
  },
});

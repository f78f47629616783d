import { createObservableValue } from '../../src/Platform/createObservableValue';
import { createPlatformError } from '../../src/Platform/createPlatformError';
import { createFakeFileSystem } from './createFakeFileSystem';
import { createFakeKeyValueStorage } from './createFakeKeyValueStorage';
import { createFakeSqliteDriver } from './createFakeSqliteDriver';

/**
 * Creates the capabilities that the phone preview and the Node platform both fake,
 * with the `controls` through which a test drives and inspects them.
 */
export const createFakeDevice = ({ disk, loadSqlJs }) => {
  const networkState = createObservableValue({
    isOnline: true,
    isMetered: false,
  });
  const isActive = createObservableValue(true);
  const scannedCode = createObservableValue(null);
  const files = createFakeFileSystem(disk);

  const controls = {
    disk,
    scannedCode,
    isCameraPermitted: true,
    /** Null simulates a denied location permission. */
    position: { latitude: 54.32133, longitude: 10.13489, accuracy: 12 },
    clipboardText: '',
    openedFiles: [],
    openedUrls: [],
    capturedErrors: [],
    setNetworkState: changes =>
      networkState.setValue({ ...networkState.getValue(), ...changes }),
    setActive: isActive.setValue,
    setStorageFull: isFull => {
      disk.isFull = isFull;
    },
    scanCode: scannedCode.setValue,
  };

  return {
    controls,
    secureStorage: createFakeKeyValueStorage(disk.secureItems, disk.onChange),
    preferences: createFakeKeyValueStorage(disk.preferenceItems, disk.onChange),
    sqlite: createFakeSqliteDriver(disk, loadSqlJs),
    files,
    network: {
      getState: networkState.getValue,
      subscribe: networkState.subscribe,
    },
    appState: { isActive: isActive.getValue, subscribe: isActive.subscribe },
    viewer: {
      openFile: async path => {
        controls.openedFiles.push({ path, bytes: await files.readBytes(path) });
      },
    },
    links: {
      openUrl: async url => {
        controls.openedUrls.push(url);
      },
    },
    location: {
      getCurrentPosition: async () => {
        if (!controls.position) {
          throw createPlatformError(
            'permission_denied',
            'the location permission is denied',
          );
        }
        return controls.position;
      },
    },
    camera: {
      requestPermission: async () => controls.isCameraPermitted,
      openSettings: async () => {
        controls.openedUrls.push('app-settings:');
      },
    },
    clipboard: {
      getText: async () => controls.clipboardText,
      setText: async text => {
        controls.clipboardText = text;
      },
    },
    errorReporter: {
      captureError: error => {
        controls.capturedErrors.push(error);
      },
    },
  };
};

import initSqlJs from 'sql.js';
import sqliteWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import { version as appVersion } from '../../package.json';
import { browserComponents } from '../../src/Platform/Browser/browserComponents';
import { appState, network } from '../../src/Platform/Browser/pageState';
import { pickers } from '../../src/Platform/Browser/pickers';
import { sharing } from '../../src/Platform/Browser/sharing';
import { systemClock } from '../../src/Platform/systemClock';
import { createFakeDevice } from '../fakes/createFakeDevice';
import { createFakeCodeScanner } from './createFakeCodeScanner';
import { loadPersistentDisk } from './loadPersistentDisk';

/** A browser download replaces the system viewer. */
const createViewer = files => ({
  openFile: async path => {
    const writer = await sharing.createFileWriter({
      name: path.split('/').pop(),
    });
    await writer.write(await files.readBytes(path));
    await writer.finish();
  },
});

/**
 * Creates the platform of the phone preview: a fake device whose connectivity and app
 * state follow the browser tab.
 *
 * @returns {Promise<import('../../src/Platform/types').Platform & { controls: object }>}
 */
export const createPreviewPlatform = async () => {
  const device = createFakeDevice({
    disk: await loadPersistentDisk(),
    loadSqlJs: () => initSqlJs({ locateFile: () => sqliteWasmUrl }),
  });
  const { controls } = device;
  controls.setNetworkState(network.getState());
  network.subscribe(({ isOnline }) => controls.setNetworkState({ isOnline }));
  appState.subscribe(controls.setActive);

  return {
    ...device,
    kind: 'phone',
    config: {
      defaultServerUrl: window.location.origin,
      isHttpAllowed: true,
      appVersion,
      deviceName: 'Phone preview',
      osName: 'android',
      systemLocale: navigator.language,
    },
    crypto: window.crypto,
    clock: systemClock,
    createWebSocket: url => new WebSocket(url),
    pickers,
    sharing,
    viewer: createViewer(device.files),
    errorReporter: { captureError: window.reportError.bind(window) },
    components: {
      ...browserComponents,
      CodeScanner: createFakeCodeScanner(controls),
    },
  };
};

import { webcrypto } from 'node:crypto';
import axios from 'axios';
import initSqlJs from 'sql.js';
import WebSocket from 'ws';
import { systemClock } from '../../src/Platform/systemClock';
import { createFakeDevice } from './createFakeDevice';
import { createFakeDisk } from './createFakeDisk';
import { readChunks } from './createFakeFileSystem';

/** Returns an axios adapter that fails like a real transport while the device is offline. */
const createHttpAdapter = network => config =>
  network.getState().isOnline
    ? axios.getAdapter(['http', 'fetch'])(config)
    : Promise.reject(
        new axios.AxiosError(
          'Network Error',
          axios.AxiosError.ERR_NETWORK,
          config,
        ),
      );

/** Takes the next queued picker result. An Error is thrown, and an empty queue cancels. */
const takePickerResult = async results => {
  const result = results.shift() ?? [];
  if (result instanceof Error) {
    throw result;
  }
  return result;
};

/**
 * Creates a platform for tests, the seed and benchmarks. To simulate an app restart,
 * pass the `controls.disk` of the previous platform as `disk`.
 *
 * @returns {import('../../src/Platform/types').Platform & { controls: object }}
 */
export const createNodePlatform = ({
  kind = 'phone',
  serverUrl = '',
  clock = systemClock,
  disk = createFakeDisk(),
  components = {},
} = {}) => {
  const { sqlite, files, viewer, ...device } = createFakeDevice({
    disk,
    loadSqlJs: initSqlJs,
  });
  const controls = Object.assign(device.controls, {
    documentPickerResults: [],
    photoPickerResults: [],
    sharedFiles: [],
  });

  return {
    ...device,
    ...(kind === 'phone' && { sqlite, files, viewer }),
    kind,
    config: {
      defaultServerUrl: serverUrl,
      isHttpAllowed: true,
      appVersion: '0.0.0',
      deviceName: kind === 'phone' ? 'Test phone' : 'Test browser',
      osName: kind === 'phone' ? 'android' : 'web',
      systemLocale: 'en-GB',
    },
    crypto: webcrypto,
    clock,
    httpAdapter: createHttpAdapter(device.network),
    createWebSocket: url => new WebSocket(url),
    pickers: {
      pickDocuments: () => takePickerResult(controls.documentPickerResults),
      pickPhotos: () => takePickerResult(controls.photoPickerResults),
    },
    sharing: {
      createFileWriter: async ({ name, mime }) => {
        const chunks = [];
        return {
          write: async bytes => {
            chunks.push(new Uint8Array(bytes));
          },
          finish: async () => {
            controls.sharedFiles.push({
              name,
              mime,
              bytes: readChunks(chunks),
            });
          },
          abort: async () => {
            chunks.length = 0;
          },
        };
      },
    },
    components,
  };
};

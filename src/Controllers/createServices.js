import { createApiClient } from '../API/createApiClient';
import { createDocumentServices } from './documents/lifecycle';

/**
 * Creates the objects and the mutable state that thunks share and Redux must
 * not hold. Every property is replaced when a session ends, so a thunk that
 * awaits reads the properties it needs first and then checks `sessionSignal`.
 *
 * @param {object} platform
 * @param {string} [serverUrl] The server for requests without a session.
 */
export const createServices = (
  platform,
  serverUrl = platform.config.defaultServerUrl,
) => {
  const sessionController = new AbortController();
  return {
    api: createApiClient({ serverUrl, httpAdapter: platform.httpAdapter }),
    sessionSignal: sessionController.signal,
    abortSession: () => sessionController.abort(),

    // Set at sign-in. The database and the directory exist on the phone only.
    session: null,
    accountId: null,
    database: null,
    userDirectory: null,

    // Set at unlock.
    cipher: null,
    localCipher: null,
    notifications: null,

    sync: {
      state: { position: null, permissions: [], lastSyncAt: null },
      isStoreLoaded: false,
      activeRun: null,
      nextRun: null,
      bulkWriteCount: 0,
      isDeferred: false,
      failureCount: 0,
      timer: null,
    },
    outbox: { activeSends: new Map(), timer: null },
    drafts: new Map(),
    documents: createDocumentServices(),
  };
};

import { createAppStore } from '../../src/Controllers/createAppStore';
import {
  addAttachment,
  createDraft,
  openDraft,
  submitDraft,
  updateDraft,
} from '../../src/Controllers/drafts';
import {
  signIn,
  startApp,
  stopApp,
  unlock,
} from '../../src/Controllers/session';
import { syncNow } from '../../src/Controllers/sync';
import { FORMAT_VERSION } from '../../src/Core/form';
import {
  selectOutboxItem,
  selectSessionStatus,
} from '../../src/Redux/selectors';
import { createFakeClock } from '../fakes/createFakeClock';
import { createFakeDisk } from '../fakes/createFakeDisk';
import { exportDatabaseImages } from '../fakes/createFakeSqliteDriver';
import { createNodePlatform } from '../fakes/createNodePlatform';
import { waitUntil } from './waitUntil';

export const createField = (id, type, properties) => ({
  id,
  key: id,
  type,
  label: `Label of ${id}`,
  required: false,
  ...properties,
});

export const TEST_SCHEMA = {
  formatVersion: FORMAT_VERSION,
  titleFieldId: 'customer',
  fields: [
    createField('customer', 'text', { required: true }),
    createField('remark', 'text'),
    createField('photos', 'photo'),
    createField('signature', 'signature'),
    createField('parts', 'table', { columns: [createField('part', 'text')] }),
  ],
};

/** Returns a reply for `interceptRequests`. An object `body` is sent as JSON. */
export const createResponse = (status, body) => ({
  status,
  headers: {
    'content-type': typeof body === 'string' ? 'text/html' : 'application/json',
  },
  data: typeof body === 'string' ? body : JSON.stringify(body),
});

const createUnconnectedSocket = () => ({ close: () => {} });

/**
 * Starts the phone's real controllers and storage without screens. The test sees
 * and can intercept every request, and can kill and restart the app.
 *
 * @param {object} options The options of `createNodePlatform`; the clock is fake.
 * @param {boolean} [options.isLive] Opens the notification socket.
 * @param {boolean} [options.isOnline] The network state at the first start.
 * @param {string} [options.targetUrl] Receives every HTTP request, whichever server address the app has.
 */
export const startTestPhone = async ({
  clock = createFakeClock(),
  disk = createFakeDisk(),
  isLive = false,
  isOnline: isOnlineAtStart = true,
  targetUrl,
  ...options
}) => {
  let interceptor = null;

  const launchApp = async networkState => {
    const platform = createNodePlatform({ ...options, clock, disk });
    const { controls, httpAdapter } = platform;
    controls.setNetworkState(networkState);
    platform.httpAdapter = async config => {
      const request = `${config.method.toUpperCase()} ${config.url}`;
      const forward = () =>
        httpAdapter({ ...config, baseURL: targetUrl ?? config.baseURL });
      phone.requests.push(request);
      return interceptor
        ? interceptor({ request, config, forward })
        : forward();
    };
    if (!isLive) {
      platform.createWebSocket = createUnconnectedSocket;
    }
    const store = createAppStore(platform);
    const { dispatch, getState } = store;
    const services = dispatch(
      (...thunkArguments) => thunkArguments[2].services,
    );
    Object.assign(phone, {
      platform,
      controls,
      store,
      dispatch,
      getState,
      services,
    });
    await dispatch(startApp());
  };

  const phone = {
    clock,
    disk,
    /** Each request so far, such as `POST /submissions`. */
    requests: [],
    select: (selector, ...parameters) =>
      selector(phone.getState(), ...parameters),
    getItem: id => phone.select(selectOutboxItem, id),
    setOnline: isOnline => phone.controls.setNetworkState({ isOnline }),

    /** `handler({ request, config, forward })` returns the response. Null ends it. */
    interceptRequests: handler => {
      interceptor = handler;
    },

    /** Ends the app as a kill does: nothing in memory is saved. */
    stop: () => phone.dispatch(stopApp()),

    restart: async () => {
      await phone.stop();
      await launchApp(phone.platform.network.getState());
    },

    signIn: async ({ email, password, key }) => {
      await phone.dispatch(signIn({ email, password }));
      if (phone.select(selectSessionStatus) === 'locked') {
        await phone.dispatch(unlock({ key }));
      }
      await phone.dispatch(syncNow());
    },

    /** Opens a new draft of TEST_SCHEMA with `photos` (their bytes), and resolves to its id. */
    fillDraft: async (formId, { photos = [], ...values } = {}) => {
      const { dispatch } = phone;
      const id = await dispatch(createDraft({ formId }));
      await dispatch(openDraft(id));
      const attachments = [];
      for (const bytes of photos) {
        const image = { bytes, mime: 'image/jpeg', width: 4, height: 3 };
        attachments.push(await dispatch(addAttachment(id, image)));
      }
      const customer = 'Lindqvist Bakery';
      dispatch(
        updateDraft(id, {
          values: { customer, photos: attachments, ...values },
        }),
      );
      return id;
    },

    submitForm: async (formId, values) => {
      const id = await phone.fillDraft(formId, values);
      await phone.dispatch(submitDraft(id));
      return id;
    },

    /** Waits until an outbox item has `state`, and resolves to the item. */
    waitForState: async (id, state) => {
      await waitUntil(() => phone.getItem(id)?.state === state);
      return phone.getItem(id);
    },
  };

  await launchApp({ isOnline: isOnlineAtStart });
  return phone;
};

/** Returns bytes that stand in for a photo, and that a search for `text` finds. */
export const createPhoto = text => new TextEncoder().encode(text);

/** Returns an interceptor that leaves each request with `prefix` unanswered until `release`. */
export const createRequestGate = prefix => {
  const gate = { heldCount: 0 };
  const released = new Promise(resolve => {
    gate.release = resolve;
  });
  gate.intercept = async ({ request, forward }) => {
    if (request.startsWith(prefix)) {
      gate.heldCount += 1;
      await released;
    }
    return forward();
  };
  return gate;
};

/** Returns everything on a phone's disk but its keychain, as text. */
export const readDiskText = disk =>
  [
    ...[...disk.files].flatMap(([path, chunks]) => [path, ...chunks]),
    ...exportDatabaseImages(disk).values(),
    ...disk.preferenceItems.values(),
  ]
    .map(content => Buffer.from(content).toString())
    .join('\n');

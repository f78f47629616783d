/** @jest-environment node */
import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { startFakeServer } from '../../../dev/testing/servers';
import {
  createTestEmail,
  TEST_PASSWORD,
} from '../../../dev/testing/testAccounts';
import {
  createPhoto,
  createResponse,
  startTestPhone,
  TEST_SCHEMA,
} from '../../../dev/testing/testPhone';
import { waitUntil } from '../../../dev/testing/waitUntil';
import {
  generateTenantKey,
  getFormVersionAssociatedData,
  getRecordAssociatedData,
} from '../../Core/crypto';
import { selectIsSessionExpired } from '../../Redux/selectors';
import { openDraft, reopenAsDraft } from '../drafts';
import { createTenant, renewSession } from '../session';
import { syncNow } from '../sync';
import { retryOutboxItem } from '.';

const POST_SUBMISSION = 'POST /submissions';
const HOUR_MS = 60 * 60 * 1000;

let server;
let phone;
let formId;

const setFaults = faults => axios.put(`${server.url}/_control/faults`, faults);

const refuseSubmissions = (status, code, count) =>
  setFaults({ refusal: { status, code, count, pathPrefix: '/submissions' } });

const readStoredIds = async () => {
  const { data } = await axios.get(`${server.url}/_control/state`);
  return data.submissions.map(({ id }) => id);
};

const publishTestForm = async () => {
  const { cipher } = phone.services;
  const id = randomUUID();
  const name = await cipher.encryptRecord(
    getRecordAssociatedData('form', id),
    'Report',
  );
  const schema = await cipher.encryptRecord(
    getFormVersionAssociatedData(id, 1),
    TEST_SCHEMA,
  );
  await axios.post(`${server.url}/_control/changes`, {
    forms: [{ id, name, status: 'published', version: 1, revision: 1 }],
    formVersions: [{ id: randomUUID(), formId: id, version: 1, schema }],
  });
  await phone.dispatch(syncNow());
  return id;
};

const countAttempts = () =>
  phone.requests.filter(request => request === POST_SUBMISSION).length;

/** Waits for the end of an attempt, and resolves to the item. */
const waitForAttempt = async (id, attemptNumber) => {
  await waitUntil(
    () => countAttempts() >= attemptNumber && !phone.getItem(id).progress,
  );
  return phone.getItem(id);
};

const interceptSubmissions = getResponse =>
  phone.interceptRequests(exchange =>
    exchange.request === POST_SUBMISSION
      ? getResponse(exchange)
      : exchange.forward(),
  );

beforeEach(async () => {
  server = await startFakeServer();
  phone = await startTestPhone({ serverUrl: server.url });
  await phone.dispatch(
    createTenant({
      name: 'Nordlicht Service',
      displayName: 'Petra Vogt',
      email: createTestEmail(),
      password: TEST_PASSWORD,
      key: generateTenantKey(phone.platform.crypto),
    }),
  );
  formId = await publishTestForm();
}, 300000);

afterEach(async () => {
  await phone.stop();
  await server.stop();
});

test("a 2xx with the submission's id marks it as sent", async () => {
  const id = await phone.submitForm(formId);
  expect(await waitForAttempt(id, 1)).toMatchObject({
    state: 'sent',
    sentAt: phone.clock.now(),
  });
  expect(await readStoredIds()).toEqual([id]);
});

describe('an item stays queued', () => {
  const delayBeyondTimeout = async () => {
    await setFaults({ delayMs: 300 });
    interceptSubmissions(({ config, forward }) => {
      config.timeout = 20;
      return forward();
    });
  };
  const answerWith = (status, body) => () =>
    interceptSubmissions(() => createResponse(status, body));

  test.each([
    [
      'an offline server',
      'no_connection',
      () => setFaults({ isOffline: true }),
    ],
    ['a timeout', 'no_connection', delayBeyondTimeout],
    ['500', 'server_error', () => refuseSubmissions(500, 'internal_error')],
    [
      '507',
      'server_storage_full',
      () => refuseSubmissions(507, 'storage_full'),
    ],
    ['408', 'request_timeout', () => refuseSubmissions(408, 'request_timeout')],
    ['429', 'rate_limited', () => refuseSubmissions(429, 'rate_limited')],
    [
      'a login page with 200',
      'no_connection',
      answerWith(200, '<h1>Wi-Fi</h1>'),
    ],
    [
      'a login page with 403',
      'no_connection',
      answerWith(403, '<h1>Wi-Fi</h1>'),
    ],
    ['JSON with another id', 'no_connection', answerWith(201, { id: 'other' })],
  ])('after %s, and is sent 5 s later', async (_, errorCode, causeFault) => {
    await causeFault();
    const id = await phone.submitForm(formId);
    expect(await waitForAttempt(id, 1)).toMatchObject({
      state: 'queued',
      errorCode,
      nextRetryAt: phone.clock.now() + 5000,
    });

    await setFaults({});
    phone.interceptRequests(null);
    await phone.clock.advance(5000);

    expect(await waitForAttempt(id, 2)).toMatchObject({
      state: 'sent',
      errorCode: null,
    });
  });

  test('and is retried with the same bytes after 5 s, 30 s, 2 min, then every 10 min', async () => {
    const bodies = new Set();
    interceptSubmissions(
      ({ config, forward }) => bodies.add(config.data) && forward(),
    );
    await refuseSubmissions(503, 'unavailable');
    const id = await phone.submitForm(formId);

    for (const [index, seconds] of [5, 30, 120, 600, 600, 600].entries()) {
      await waitForAttempt(id, index + 1);
      await phone.clock.advance(seconds * 1000 - 1);
      expect(phone.getItem(id)).toMatchObject({
        state: 'queued',
        attemptCount: index + 1,
      });
      await phone.clock.advance(1);
    }
    await waitForAttempt(id, 7);

    expect(countAttempts()).toBe(7);
    expect(bodies.size).toBe(1);
  });

  test('without a network, and is sent at once on reconnect', async () => {
    phone.setOnline(false);
    const id = await phone.submitForm(formId);
    await waitForAttempt(id, 1);
    phone.setOnline(true);
    expect((await waitForAttempt(id, 2)).state).toBe('sent');
  });

  test('across a restart, with its cause and its next retry', async () => {
    await refuseSubmissions(500, 'internal_error');
    const id = await phone.submitForm(formId);
    const { errorCode, nextRetryAt } = await waitForAttempt(id, 1);
    await setFaults({});

    await phone.restart();

    expect(phone.getItem(id)).toMatchObject({
      state: 'queued',
      errorCode,
      nextRetryAt,
    });
    await phone.dispatch(retryOutboxItem(id));
    expect((await waitForAttempt(id, 2)).state).toBe('sent');
  });

  test('after a 401, and resumes once the user has signed in', async () => {
    await refuseSubmissions(401, 'session_expired', 1);
    const id = await phone.submitForm(formId);
    await waitForAttempt(id, 1);
    await phone.clock.advance(HOUR_MS);
    expect(phone.select(selectIsSessionExpired)).toBe(true);
    expect(phone.getItem(id).state).toBe('queued');
    expect(countAttempts()).toBe(1);

    await phone.dispatch(renewSession({ password: TEST_PASSWORD }));

    expect((await waitForAttempt(id, 2)).state).toBe('sent');
  });
});

describe('an item fails', () => {
  test.each([
    [403, 'trial_ended'],
    [404, 'form_unavailable'],
  ])(
    'after %d %s, and is queued again when sync shows that this has ended',
    async (status, errorCode) => {
      await refuseSubmissions(status, errorCode, 1);
      const id = await phone.submitForm(formId);
      expect(await waitForAttempt(id, 1)).toMatchObject({
        state: 'failed',
        errorCode,
      });

      await phone.dispatch(syncNow());

      expect((await waitForAttempt(id, 2)).state).toBe('sent');
    },
  );

  test('after any other 4xx, keeps its cause across a restart, and waits for Retry', async () => {
    await refuseSubmissions(400, 'invalid_request', 1);
    const id = await phone.submitForm(formId);
    await waitForAttempt(id, 1);
    await phone.restart();
    await phone.clock.advance(HOUR_MS);
    expect(phone.getItem(id)).toMatchObject({
      state: 'failed',
      errorCode: 'invalid_request',
    });

    await phone.dispatch(retryOutboxItem(id));

    expect((await waitForAttempt(id, 2)).state).toBe('sent');
  });

  test('and can be reopened as a draft', async () => {
    await refuseSubmissions(400, 'invalid_request');
    const id = await phone.submitForm(formId);
    await waitForAttempt(id, 1);

    const draft = await phone.dispatch(
      openDraft(await phone.dispatch(reopenAsDraft(id))),
    );

    expect(draft.values).toEqual({ customer: 'Lindqvist Bakery' });
    expect(phone.getItem(id)).toMatchObject({
      state: 'draft',
      errorCode: null,
    });
  });

  test.each([400, 500])(
    'with %d, and does not block the next one',
    async status => {
      await refuseSubmissions(status, 'invalid_request', 1);
      await waitForAttempt(await phone.submitForm(formId), 1);
      const nextId = await phone.submitForm(formId);
      await waitForAttempt(nextId, 2);
      expect(await readStoredIds()).toEqual([nextId]);
    },
  );
});

describe('409 blob_missing', () => {
  const submitWithLostBlob = onRefusal => {
    interceptSubmissions(({ config, forward }) => {
      if (countAttempts() > 1) {
        return forward();
      }
      onRefusal?.();
      const blobIds = JSON.parse(config.data).attachments.slice(0, 1);
      return createResponse(409, {
        code: 'blob_missing',
        message: '',
        blobIds,
      });
    });
    return phone.submitForm(formId, { photos: ['a', 'b'].map(createPhoto) });
  };

  test('uploads the listed blob again, then resends', async () => {
    const id = await submitWithLostBlob();
    await phone.waitForState(id, 'sent');
    const writes = phone.requests.filter(request =>
      /blobs|submissions/.test(request),
    );
    expect(writes.slice(2)).toEqual([
      POST_SUBMISSION,
      writes[0],
      POST_SUBMISSION,
    ]);
  });

  test('fails visibly if the local file is gone', async () => {
    const id = await submitWithLostBlob(() => phone.disk.files.clear());
    expect((await phone.waitForState(id, 'failed')).errorCode).toBe(
      'file_missing',
    );
  });
});

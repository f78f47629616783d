/** @jest-environment node */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import {
  addBreadcrumb,
  close,
  flush,
  setExtra,
  setUser,
} from '@sentry/browser';
import { findFreePort } from '../../dev/testing/servers';
import { startSentry } from './Browser/startSentry';
import { createErrorReporter } from './Native/createErrorReporter';

const appVersion = '1.2.3';

const START_FUNCTIONS = {
  portal: dsn => startSentry({ dsn, appVersion }).captureException,
  phone: dsn => createErrorReporter({ dsn, appVersion }).captureError,
};

const createDsn = port => `http://public@127.0.0.1:${port}/1`;

describe.each(Object.keys(START_FUNCTIONS))('the %s build', buildName => {
  let receiver;
  let requestBodies;
  let captureError;

  beforeEach(async () => {
    requestBodies = [];
    receiver = createServer(async (request, response) => {
      requestBodies.push(await text(request));
      response.end('{}');
    }).listen(0, '127.0.0.1');
    await once(receiver, 'listening');
    captureError = START_FUNCTIONS[buildName](
      createDsn(receiver.address().port),
    );
  });

  afterEach(async () => {
    await close();
    receiver.closeAllConnections();
    receiver.close();
  });

  const sendError = async error => {
    captureError(error);
    await flush();
    expect(requestBodies).toHaveLength(1);
    return requestBodies[0];
  };

  test('sends the type, code and stack of an error', async () => {
    const body = await sendError(
      Object.assign(new TypeError('failed'), { code: 'blob_corrupt' }),
    );

    const [exception] = JSON.parse(body.split('\n')[2]).exception.values;
    expect(exception).toMatchObject({
      type: 'TypeError',
      value: 'blob_corrupt',
    });
    expect(exception.stacktrace.frames).toContainEqual(
      expect.objectContaining({
        filename: 'app:///errorReportOptions.test.js',
      }),
    );
  });

  test('sends no error message, cause or property', async () => {
    const error = new Error('cannot open SECRET.pdf', {
      cause: new Error('token SECRET'),
    });

    const body = await sendError(
      Object.assign(error, { details: { value: 'SECRET' } }),
    );

    expect(body).not.toContain('SECRET');
  });

  test('sends no breadcrumb, user or extra data', async () => {
    addBreadcrumb({ message: 'typed SECRET' });
    setUser({ email: 'SECRET@example.com' });
    setExtra('key', 'SECRET');

    expect(await sendError(new Error('failed'))).not.toContain('SECRET');
  });

  test('sends no page URL from a stack frame', async () => {
    const error = new Error('failed');
    error.stack =
      'Error: failed\n    at https://example.com/portal/invitation?code=SECRET:1:2';

    expect(await sendError(error)).not.toContain('SECRET');
  });

  test('carries on when Sentry is unreachable', async () => {
    const captureUndeliverableError = START_FUNCTIONS[buildName](
      createDsn(await findFreePort()),
    );

    captureUndeliverableError(new Error('failed'));

    await expect(flush()).resolves.toBe(true);
  });
});

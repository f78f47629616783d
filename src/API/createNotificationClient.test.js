/** @jest-environment node */
import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createNotificationClient } from './createNotificationClient';

const setUp = () => {
  const sockets = [];
  const options = {
    serverUrl: 'https://forms.example.com',
    clock: createFakeClock(),
    createWebSocket: url => {
      sockets.unshift({ url, send: jest.fn(), close: jest.fn() });
      return sockets[0];
    },
    getToken: () => 'secret',
    topics: ['sync'],
    onNotification: jest.fn(),
    onSessionInvalid: jest.fn(),
  };
  const client = createNotificationClient(options);
  client.connect();
  return { ...options, client, sockets };
};

test('the token is the first message and not in the URL', () => {
  const [socket] = setUp().sockets;
  socket.onopen();
  expect(socket.url).toBe('wss://forms.example.com/notifications');
  expect(JSON.parse(socket.send.mock.calls[0][0])).toEqual({
    type: 'authenticate',
    token: 'secret',
    topics: ['sync'],
  });
});

test('the delay doubles up to a minute, and starts again after a connection', async () => {
  const { sockets, clock } = setUp();
  const expectReconnect = async maxDelayMs => {
    sockets[0].onclose({ code: 1006 });
    const [delayMs] = clock.getPendingDelaysMs();
    expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs / 2);
    expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
    await clock.advance(maxDelayMs);
  };
  for (const seconds of [1, 2, 4, 8, 16, 32, 60, 60]) {
    await expectReconnect(seconds * 1000);
  }
  sockets[0].onmessage({ data: '{"type":"ready"}' });
  await expectReconnect(1000);
});

test('a message that is not ours is ignored', () => {
  const { sockets, onNotification } = setUp();
  ['<html>', 'null', '{"type":"sync"}'].forEach(data =>
    sockets[0].onmessage({ data }),
  );
  expect(onNotification.mock.calls).toEqual([['sync']]);
});

test('close code 4401 is reported', () => {
  const { sockets, onSessionInvalid } = setUp();
  sockets[0].onclose({ code: 4401 });
  expect(onSessionInvalid).toHaveBeenCalledTimes(1);
});

test('it does not reconnect after disconnect', () => {
  const { client, sockets, clock } = setUp();
  client.disconnect();
  sockets[0].onclose({ code: 1000 });
  expect(clock.getPendingDelaysMs()).toEqual([]);
});

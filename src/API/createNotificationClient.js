const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60000;
const SESSION_INVALID_CLOSE_CODE = 4401;

// The random part keeps clients from reconnecting together after a restart.
const getReconnectDelayMs = failureCount =>
  Math.min(
    FIRST_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  ) *
  (0.5 + Math.random() / 2);

const readMessageType = data => {
  try {
    return JSON.parse(data).type;
  } catch {
    return undefined;
  }
};

/**
 * Creates the WebSocket client for change notifications. After `connect` it
 * reconnects with backoff until `disconnect` is called.
 *
 * @param {object} options
 * @param {string} options.serverUrl
 * @param {(url: string) => WebSocket} options.createWebSocket
 * @param {object} options.clock
 * @param {() => string} options.getToken
 * @param {string[]} options.topics
 * @param {(type: string) => void} options.onNotification Receives a topic, or
 *   'ready' after each connection.
 * @param {() => void} options.onSessionInvalid
 */
export const createNotificationClient = ({
  serverUrl,
  createWebSocket,
  clock,
  getToken,
  topics,
  onNotification,
  onSessionInvalid,
}) => {
  const url = `${serverUrl.replace(/^http/, 'ws')}/notifications`;
  let activeSocket = null;
  let reconnectTimer = null;
  let failureCount = 0;

  const disconnect = () => {
    clock.clearTimeout(reconnectTimer);
    const socket = activeSocket;
    activeSocket = null;
    socket?.close();
  };

  const openSocket = () => {
    const socket = createWebSocket(url);
    activeSocket = socket;
    socket.onopen = () =>
      socket.send(
        JSON.stringify({ type: 'authenticate', token: getToken(), topics }),
      );
    socket.onmessage = ({ data }) => {
      const type = readMessageType(data);
      if (socket === activeSocket && type) {
        failureCount = 0;
        onNotification(type);
      }
    };
    // A close event follows every error event.
    socket.onerror = () => {};
    socket.onclose = ({ code }) => {
      if (socket !== activeSocket) {
        return;
      }
      activeSocket = null;
      reconnectTimer = clock.setTimeout(
        openSocket,
        getReconnectDelayMs(failureCount),
      );
      failureCount += 1;
      if (code === SESSION_INVALID_CLOSE_CODE) {
        onSessionInvalid();
      }
    };
  };

  return {
    /** Opens a new socket, and replaces one that may have gone stale. */
    connect() {
      disconnect();
      failureCount = 0;
      openSocket();
    },
    disconnect,
  };
};

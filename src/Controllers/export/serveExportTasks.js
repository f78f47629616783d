import { toAppError } from '../../Core/errors';
import { createExportTasks } from './createExportTasks';

/**
 * Runs the requests of a worker pool one at a time, and answers them in order.
 *
 * @param {MessagePort} port The worker's global scope, or any message port.
 * @param {Crypto} crypto
 */
export const serveExportTasks = (port, crypto) => {
  const tasks = createExportTasks(crypto);
  let lastRequest = Promise.resolve();

  const runRequest = async ({ taskName, parameters }) => {
    try {
      port.postMessage({ value: await tasks[taskName](parameters) });
    } catch (error) {
      // Cloning an Error would drop its code and details.
      const { code, message, details } = toAppError(error);
      port.postMessage({ error: { code, message, details } });
    }
  };

  port.addEventListener('message', ({ data }) => {
    lastRequest = lastRequest.then(() => runRequest(data));
  });
};

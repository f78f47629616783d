import { webcrypto } from 'node:crypto';
import { serveExportTasks } from '../../src/Controllers/export/serveExportTasks';

const createPort = sendMessage => {
  const listeners = [];
  return {
    listeners,
    postMessage: data => setTimeout(() => sendMessage({ data })),
    addEventListener: (type, listener) =>
      type === 'message' && listeners.push(listener),
  };
};

/** Stands in for the portal's export Worker: the same tasks on the calling thread. */
export const createInProcessWorker = () => {
  const deliverTo = getPort => event =>
    getPort().listeners.forEach(listener => listener(event));
  const pagePort = createPort(deliverTo(() => workerPort));
  const workerPort = createPort(deliverTo(() => pagePort));
  serveExportTasks(workerPort, webcrypto);
  return { ...pagePort, terminate: () => pagePort.listeners.splice(0) };
};

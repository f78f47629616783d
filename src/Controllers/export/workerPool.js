import { AppError, throwIfAborted } from '../../Core/errors';

// A worker answers in the order of the requests, so a queue pairs them up.
const connectWorker = (worker, onFailure) => {
  const pendingCalls = [];
  worker.addEventListener('message', ({ data: { value, error } }) => {
    const call = pendingCalls.shift();
    if (error) {
      call?.reject(new AppError(error.code, error));
    } else {
      call?.resolve(value);
    }
  });
  worker.addEventListener('error', ({ message }) =>
    onFailure(new AppError('export_worker_failed', { message })),
  );
  return {
    runTask: (taskName, parameters) =>
      new Promise((resolve, reject) => {
        worker.postMessage({ taskName, parameters });
        pendingCalls.push({ resolve, reject });
      }),
    terminate: error => {
      worker.terminate();
      pendingCalls.splice(0).forEach(call => call.reject(error));
    },
  };
};

/**
 * Runs `work` with a pool of export workers, which start on demand and end
 * with it. Aborting `signal` or signing out rejects all running tasks.
 *
 * @param {{ size: number, signal?: AbortSignal }} options
 * @param {(pool: { size: number, runTask: Function }) => Promise} work
 */
export const runWithWorkers =
  ({ size, signal }, work) =>
  async (dispatch, getState, { platform, services }) => {
    const signals = [signal, services.sessionSignal].filter(Boolean);
    const connections = [];
    let taskCount = 0;
    let stopError = null;

    const stopWorkers = error => {
      stopError = stopError ?? error;
      connections.splice(0).forEach(worker => worker.terminate(stopError));
    };
    const cancelTasks = () => stopWorkers(new AppError('cancelled'));

    const runTask = async (taskName, parameters) => {
      if (stopError) {
        throw stopError;
      }
      const index = taskCount++ % size;
      if (!connections[index]) {
        const worker = platform.createExportWorker();
        connections[index] = connectWorker(worker, stopWorkers);
      }
      return connections[index].runTask(taskName, parameters);
    };

    throwIfAborted(...signals);
    signals.forEach(each => each.addEventListener('abort', cancelTasks));
    try {
      return await work({ size, runTask });
    } finally {
      signals.forEach(each => each.removeEventListener('abort', cancelTasks));
      cancelTasks();
    }
  };

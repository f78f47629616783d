/** @jest-environment node */
import { runWithWorkers } from './workerPool';

/** Starts a task on a worker that never answers. */
const startTask = () => {
  const listeners = {};
  const worker = {
    postMessage: jest.fn(),
    terminate: jest.fn(),
    addEventListener: (type, listener) => {
      listeners[type] = listener;
    },
  };
  const session = new AbortController();
  const thunk = runWithWorkers({ size: 3 }, pool => pool.runTask('findIds'));
  const result = thunk(null, null, {
    platform: { createExportWorker: () => worker },
    services: { sessionSignal: session.signal },
  });
  return { result, worker, listeners, session };
};

test('a worker that fails to load rejects its task', async () => {
  const { result, listeners } = startTask();
  listeners.error({});
  await expect(result).rejects.toMatchObject({ code: 'export_worker_failed' });
});

test('an error in a task keeps its code and details', async () => {
  const { result, listeners } = startTask();
  const error = { code: 'xlsx_too_many_rows', details: { maxRowCount: 1 } };
  listeners.message({ data: { error } });
  await expect(result).rejects.toMatchObject(error);
});

test('signing out ends the workers, which hold the key', async () => {
  const { result, worker, session } = startTask();
  session.abort();
  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(worker.terminate).toHaveBeenCalledTimes(1);
});

import { Worker } from 'node:worker_threads';
import type { Bag } from '../../ports/bag';
import { connectToWorker } from '../worker-calls';

export interface BagWorkerData {
  filesDir: string;
  wallClock: string;
}

/** How far the main thread may run ahead of the worker. */
const maxUnwrittenBytes = 8 * 1024 * 1024;

/** Returns a bag that a new worker thread writes. The module at `workerUrl` must pass a `Bag` to `serveCalls`. */
export function startBagThread(workerUrl: URL, workerData: BagWorkerData): Bag {
  const worker = new Worker(workerUrl, { workerData });
  const callWorker = connectToWorker<Bag>(worker);
  let allWrites = Promise.resolve();
  let unwrittenBytes = 0;

  async function trackWrite(byteCount: number, write: Promise<void>): Promise<void> {
    unwrittenBytes += byteCount;
    allWrites = Promise.all([allWrites, write]).then(() => {
      unwrittenBytes -= byteCount;
    });
    // Prevents an unhandled rejection before a later call awaits it.
    allWrites.catch(() => {});
    if (unwrittenBytes > maxUnwrittenBytes) await allWrites;
  }

  return {
    addFile: (path, bytes) => trackWrite(bytes.length, callWorker('addFile', path, bytes)),
    appendToDraft: (path, bytes, options) =>
      trackWrite(bytes.length, callWorker('appendToDraft', path, bytes, options)),
    addStoredFiles: (storedFiles) => callWorker('addStoredFiles', storedFiles),
    closeDraft: (path) => callWorker('closeDraft', path),
    finish: (tags) => allWrites.then(() => callWorker('finish', tags)),
    keepAs: (key) => callWorker('keepAs', key),
    dispose: () => callWorker('dispose').finally(() => worker.terminate()),
  };
}

import { Worker } from 'node:worker_threads';
import type { PackFormatter, PackFormatterOptions } from '../../ports/pack-formatter';
import { connectToWorker } from '../worker-calls';

/** Returns a formatter that runs on a new worker thread. The module at `workerUrl` must pass one to `serveCalls`. */
export function startFormatterThread(workerUrl: URL, workerData: PackFormatterOptions): PackFormatter {
  const worker = new Worker(workerUrl, { workerData });
  const callWorker = connectToWorker<PackFormatter>(worker);
  return {
    formatBatch: (batch) => callWorker('formatBatch', batch),
    async dispose() {
      await worker.terminate();
    },
  };
}

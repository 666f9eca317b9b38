import { Worker } from 'node:worker_threads';
import type { PackFormatter, PackFormatterOptions } from '../../ports/pack-formatter';
import { connectToWorker } from '../worker-calls';

/** Half the default. With less, a batch outlives two collections and is promoted. */
const resourceLimits = { maxYoungGenerationSizeMb: 24 };

/** Returns a formatter that runs on a new worker thread. The module at `workerUrl` must pass one to `serveCalls`. */
export function startFormatterThread(workerUrl: URL, workerData: PackFormatterOptions): PackFormatter {
  const worker = new Worker(workerUrl, { workerData, resourceLimits });
  const callWorker = connectToWorker<PackFormatter>(worker);
  return {
    formatBatch: (batch) => callWorker('formatBatch', batch),
    async dispose() {
      await worker.terminate();
    },
  };
}

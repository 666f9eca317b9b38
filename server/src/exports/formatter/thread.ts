import type { PackFormatter, PackFormatterOptions } from '../../ports/pack-formatter';
import { startWorker } from '../start-worker';
import { connectToWorker } from '../worker-calls';

/** With less, a batch outlives two collections and is promoted. */
const resourceLimits = { maxYoungGenerationSizeMb: 24 };

/** Returns a formatter that runs on a new worker thread. The module at `workerUrl` must pass one to `serveCalls`. */
export function startFormatterThread(workerUrl: URL, workerData: PackFormatterOptions): PackFormatter {
  const worker = startWorker(workerUrl, { workerData, resourceLimits });
  const callWorker = connectToWorker<PackFormatter>(worker);
  return {
    formatBatch: (batch) => callWorker('formatBatch', batch),
    async dispose() {
      await worker.terminate();
    },
  };
}

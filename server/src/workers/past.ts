import type { Filter } from '@compliance/domain/records/filter';
import { workers } from '@compliance/domain/workers/worker';
import type { Reader } from '../ports/store';
import { inSlices } from '../records/slices';

// What the save path derives from a worker also holds on the days since their last change. A past day's answer therefore
// comes from the store for most workers, and is recomputed only for the rest.

const batchSize = 250;

/**
 * Returns batches of the ids of the workers that match `recomputedFilter`, and the result of `readOthers`, which must
 * send its statements before its first `await`. Retries if an edit in between would put a worker in both or neither.
 */
export async function partitionWorkers<T>(tx: Reader, recomputedFilter: Filter, readOthers: () => Promise<T>) {
  for (;;) {
    const [recomputedWorkers, storedResult, laterCount] = await Promise.all([
      tx.find(workers, { where: recomputedFilter, fields: [] }),
      readOthers(),
      tx.count(workers, { where: recomputedFilter }),
    ]);
    if (laterCount !== recomputedWorkers.length) continue;
    const ids = recomputedWorkers.map(({ id }) => id);
    return { idBatches: [...inSlices(ids, batchSize)], storedResult };
  }
}

import type { Collection, Row } from '@compliance/domain/records/register';
import type { Query, Reader } from '../ports/store';
import { inBatches } from './list';
import { loadAhead, prefetchItems } from './prefetch';

/** Yields `load(rows)` for each batch of `query`. The next batches are read and loaded while the consumer works. */
export const loadBatchesAhead = <R extends Row, T>(
  tx: Reader,
  collection: Collection<R>,
  query: Query,
  load: (rows: R[]) => Promise<T>,
) => loadAhead(prefetchItems(inBatches(tx, collection, query)), 1, load);

import { screenedFields } from '@compliance/domain/screening/clearance';
import { demandsInHindsight, inHindsight, pastRowOf } from '@compliance/domain/screening/hindsight';
import type { ScreeningRow } from '@compliance/domain/screening/views';
import type { Instant } from '@compliance/domain/time/dates';
import { workers } from '@compliance/domain/workers/worker';
import type { Reading } from '../context';
import type { Query, Reader } from '../ports/store';
import { inBatches } from '../records/list';
import { prefetchItems } from '../records/prefetch';
import { loadDemands, loadScreened, supervisorIdsOf } from './circumstances';

const batchSize = 250;

type WorkerQuery = Pick<Query, 'where' | 'sort' | 'after'>;

/** Yields batches of current records, with the versions replaced since `asAt` and both versions of their supervisors. */
async function* readBatches(tx: Reader, asAt: Instant, query: WorkerQuery) {
  for await (const batch of inBatches(tx, workers, { ...query, fields: screenedFields, limit: batchSize })) {
    const changedIds = batch.flatMap(({ id, updatedAt }) => (updatedAt > asAt ? id : []));
    const replaced = await loadScreened({ tx, asAt }, changedIds);
    const supervisorIds = supervisorIdsOf([...batch, ...replaced.values()]);
    const [supervisors, presentSupervisors] = await Promise.all([
      loadScreened({ tx, asAt }, supervisorIds),
      loadScreened({ tx }, supervisorIds),
    ]);
    yield { batch, replaced, supervisors, presentSupervisors };
  }
}

/**
 * A past day's row for each record that the query finds today. No record is ever erased, so today's
 * include all of that day's as well as those entered since.
 */
export async function* pastRows(
  { tx, today: day }: Reading,
  asAt: Instant,
  query: WorkerQuery,
): AsyncGenerator<ScreeningRow> {
  const [demands, presentDemands] = await Promise.all([loadDemands({ tx, asAt }), loadDemands({ tx })]);
  const laterDemands = demandsInHindsight(demands, presentDemands, day);

  for await (const { batch, replaced, supervisors, presentSupervisors } of prefetchItems(
    readBatches(tx, asAt, query),
  )) {
    const laterSupervisors = new Map(
      [...presentSupervisors].map(([id, present]) => [id, inHindsight({ past: supervisors.get(id), present }, day)]),
    );
    for (const present of batch) {
      const past = present.updatedAt > asAt ? replaced.get(present.id) : present;
      const hindsight = { day, demands: laterDemands, supervisors: laterSupervisors };
      // The list is in the order of today's names, so it shows those.
      yield { ...pastRowOf({ past, present }, { day, demands, supervisors }, hindsight), name: present.name };
    }
  }
}

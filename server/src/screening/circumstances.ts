import { positions } from '@compliance/domain/positions/position';
import { notDeleted, oneOf } from '@compliance/domain/records/filter';
import { type Screened, screenedFields } from '@compliance/domain/screening/clearance';
import { type Circumstances, demandFields, type ShownWorker, standingOf } from '@compliance/domain/screening/standing';
import { seesRestricted } from '@compliance/domain/users/roles';
import { type Worker, workers } from '@compliance/domain/workers/worker';
import type { Reading } from '../context';

type At = Pick<Reading, 'tx' | 'asAt'>;

export async function loadDemands({ tx, asAt }: At): Promise<Circumstances['demands']> {
  const found = await tx.find(positions, { where: notDeleted, fields: demandFields, sort: { field: 'id' }, asAt });
  return new Map(found.map((position) => [position.key, position]));
}

export async function loadScreened({ tx, asAt }: At, ids: string[]): Promise<Map<string, Screened>> {
  const found = ids.length > 0 ? await tx.find(workers, { where: oneOf('id', ids), fields: screenedFields, asAt }) : [];
  return new Map(found.map((worker) => [worker.id, worker]));
}

export const supervisorIdsOf = (supervised: readonly Screened[]) => [
  ...new Set(supervised.flatMap(({ exception, supervisorId }) => (exception && supervisorId) || [])),
];

/** Adds where each worker stands on the day that is read. */
export async function withScreening(reading: Reading, records: Worker[]): Promise<ShownWorker[]> {
  const [first] = records;
  if (!first || !screenedFields.every((name) => name in first)) return records;
  const [demands, supervisors] = await Promise.all([
    loadDemands(reading),
    loadScreened(reading, supervisorIdsOf(records)),
  ]);
  return records.map((worker) => {
    const screening = standingOf(worker, { day: reading.today, demands, supervisors });
    // An obstacle can tell of the supervisor's record, which staff cannot see.
    return { ...worker, screening: seesRestricted(reading.viewer) ? screening : { ...screening, obstacles: [] } };
  });
}

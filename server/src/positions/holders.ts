import type { Position, ShownPosition, UnlistedPosition } from '@compliance/domain/positions/position';
import { and, notDeleted } from '@compliance/domain/records/filter';
import { notLeft } from '@compliance/domain/workers/credentials';
import { workers } from '@compliance/domain/workers/worker';
import type { Reading } from '../context';
import { loadDemands } from '../screening/circumstances';

/** The positions that current workers hold, by key, each in its commonest spelling. */
async function positionsHeld({ tx, today, asAt }: Reading): Promise<Map<string, UnlistedPosition>> {
  const where = and(notDeleted, notLeft(today));
  const groups = await tx.countBy(workers, ['positionKey', 'position'], { where, asAt });
  const held = new Map<string, UnlistedPosition>();
  for (const { positionKey, position, count } of groups.sort((a, b) => a.count - b.count)) {
    held.set(positionKey, { title: position, workerCount: (held.get(positionKey)?.workerCount ?? 0) + count });
  }
  return held;
}

export async function withWorkerCounts(reading: Reading, records: Position[]): Promise<ShownPosition[]> {
  if (!records[0]?.key) return records;
  const held = await positionsHeld(reading);
  return records.map((position) => ({ ...position, workerCount: held.get(position.key)?.workerCount ?? 0 }));
}

export async function unlistedPositions(reading: Reading): Promise<UnlistedPosition[]> {
  const [held, listed] = await Promise.all([positionsHeld(reading), loadDemands(reading)]);
  const unlisted = [...held].flatMap(([key, position]) => (key === '' || listed.has(key) ? [] : position));
  return unlisted.sort((a, b) => b.workerCount - a.workerCount || a.title.localeCompare(b.title));
}

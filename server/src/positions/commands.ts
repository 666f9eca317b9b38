import {
  mostPositions,
  type Position,
  type PositionChanges,
  type PositionInput,
  positionFields,
  positions,
} from '@compliance/domain/positions/position';
import { settlePosition } from '@compliance/domain/positions/rules';
import { requirePermission } from '@compliance/domain/records/access';
import { withBlanks } from '@compliance/domain/records/fields';
import { is, notDeleted } from '@compliance/domain/records/filter';
import { invalid } from '@compliance/domain/records/problem';
import { summarised } from '@compliance/domain/workers/rules';
import { workers } from '@compliance/domain/workers/worker';
import type { Context } from '../context';
import { renamePositionInPolicies } from '../policies/positions';
import { inBatches } from '../records/list';
import { loadToChange } from '../records/load';
import { create, save, saveAll } from '../records/save';

export async function requireRoomOnList({ tx }: Context, { id, key }: { id?: string; key: string }): Promise<void> {
  await tx.lock('positions');
  const listed = await tx.find(positions, { where: notDeleted, fields: ['key'] });
  const others = listed.filter((position) => position.id !== id);
  if (others.some((other) => other.key === key)) throw invalid('title', 'A position with this title already exists.');
  if (others.length >= mostPositions) throw invalid('title', `The list can hold at most ${mostPositions} positions.`);
}

export async function createPosition(ctx: Context, input: PositionInput): Promise<Position> {
  requirePermission(ctx.viewer, 'create', positions);
  const values = settlePosition(withBlanks(positionFields, input), ctx.today);
  await requireRoomOnList(ctx, values);
  return create(ctx, positions, values);
}

/** Workers name their position by its title, so they follow a new one, and keep what the position asks of them. */
async function retitleWorkers(ctx: Context, { key }: Position, position: string): Promise<void> {
  const particulars = { reason: 'The position was renamed' };
  for await (const batch of inBatches(ctx.tx, workers, { where: is('positionKey', key), lock: true })) {
    const changes = batch.map((before) => ({ before, after: summarised({ ...before, position }), particulars }));
    await saveAll(ctx, workers, changes);
  }
}

export async function updatePosition(ctx: Context, id: string, changes: PositionChanges): Promise<Position> {
  const before = await loadToChange(ctx, positions, id, { seen: changes.updatedAt });
  const after = settlePosition({ ...before, ...changes }, ctx.today);
  if (after.title !== before.title) {
    await requireRoomOnList(ctx, after);
    await retitleWorkers(ctx, before, after.title);
    await renamePositionInPolicies(ctx, before.title, after.title);
  }
  return save(ctx, positions, before, after);
}

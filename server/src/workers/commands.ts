import { requirePermission } from '@compliance/domain/records/access';
import { and, is, notDeleted } from '@compliance/domain/records/filter';
import { invalid } from '@compliance/domain/records/problem';
import type { WorkerChanges, WorkerInput } from '@compliance/domain/workers/inputs';
import type { Occasion } from '@compliance/domain/workers/rows';
import { changeWorker, newWorker, summarised } from '@compliance/domain/workers/rules';
import { type Worker, workers } from '@compliance/domain/workers/worker';
import { type Context, loadOrganisation } from '../context';
import { newId } from '../records/ids';
import { loadToChange } from '../records/load';
import { create, save } from '../records/save';

/** A user has one worker record. */
export async function requireUserUnlinked({ tx }: Context, userId: string | null): Promise<void> {
  if (!userId) return;
  await tx.lock(`worker of ${userId}`);
  const [linked] = await tx.find(workers, { where: and(is('userId', userId), notDeleted), fields: ['name'] });
  if (linked) throw invalid('userId', `This user is already linked to the record of ${linked.name}.`);
}

export async function createWorker(ctx: Context, input: WorkerInput): Promise<Worker> {
  requirePermission(ctx.viewer, 'create', workers);
  const { onboardingChecklist } = await loadOrganisation(ctx);
  const values = newWorker(input, onboardingChecklist, { ...ctx, newId });
  await requireUserUnlinked(ctx, values.userId);
  return create(ctx, workers, values);
}

export async function updateWorker(ctx: Context, id: string, changes: WorkerChanges): Promise<Worker> {
  const before = await loadToChange(ctx, workers, id, { seen: changes.updatedAt });
  const after = changeWorker(before, changes, { ...ctx, newId });
  if (after.userId !== before.userId) await requireUserUnlinked(ctx, after.userId);
  return save(ctx, workers, before, after);
}

/** Applies a rule that adds or changes one child row. It overwrites nobody's work, so it never conflicts. */
export async function amendWorker(
  ctx: Context,
  id: string,
  rule: (worker: Worker, occasion: Context & Occasion) => Worker,
  action: 'update' | 'handIn' = 'update',
): Promise<Worker> {
  const before = await loadToChange(ctx, workers, id, { action });
  return save(ctx, workers, before, summarised(rule(before, { ...ctx, newId })));
}

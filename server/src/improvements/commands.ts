import { type Improvement, improvements } from '@compliance/domain/improvements/improvement';
import type { ImprovementChanges, ImprovementInput } from '@compliance/domain/improvements/inputs';
import { buildImprovement, changeImprovement } from '@compliance/domain/improvements/rules';
import { requirePermission } from '@compliance/domain/records/access';
import { listExcludedUserIds } from '@compliance/domain/records/concerns';
import { is } from '@compliance/domain/records/filter';
import { responsibilities } from '@compliance/domain/users/responsibilities';
import { lockHandlers } from '../concerns/handlers';
import { loadLinkedReports, reassignImprovementWork, requireOwnerNotExcluded } from '../concerns/improvements';
import type { Context } from '../context';
import { loadToChange } from '../records/load';
import { create, nextReference, save } from '../records/save';

export async function createImprovement(ctx: Context, input: ImprovementInput): Promise<Improvement> {
  requirePermission(ctx.viewer, 'create', improvements);
  const values = buildImprovement(input, ctx.today);
  await lockHandlers(ctx);
  const improvement = await create(ctx, improvements, { ...values, reference: await nextReference(ctx, improvements) });
  await requireOwnerNotExcluded(ctx, improvement);
  return improvement;
}

export async function updateImprovement(ctx: Context, id: string, changes: ImprovementChanges): Promise<Improvement> {
  await lockHandlers(ctx);
  const before = await loadToChange(ctx, improvements, id, { seen: changes.updatedAt });
  const after = await save(ctx, improvements, before, changeImprovement(before, changes, ctx.today));
  await requireOwnerNotExcluded(ctx, after);
  if (after.incidentId !== before.incidentId || after.complaintId !== before.complaintId) {
    const userIds = (await loadLinkedReports(ctx, after)).flatMap(listExcludedUserIds);
    await reassignImprovementWork(ctx, { where: is('id', id), userIds, responsibilities });
  }
  return after;
}

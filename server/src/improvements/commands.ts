import { type Improvement, improvements } from '@compliance/domain/improvements/improvement';
import type { ImprovementChanges, ImprovementInput } from '@compliance/domain/improvements/inputs';
import { buildImprovement, changeImprovement } from '@compliance/domain/improvements/rules';
import { requirePermission } from '@compliance/domain/records/access';
import type { Context } from '../context';
import { loadToChange } from '../records/load';
import { create, nextReference, save } from '../records/save';

export async function createImprovement(ctx: Context, input: ImprovementInput): Promise<Improvement> {
  requirePermission(ctx.viewer, 'create', improvements);
  const values = buildImprovement(input, ctx.today);
  return create(ctx, improvements, { ...values, reference: await nextReference(ctx, improvements) });
}

export async function updateImprovement(ctx: Context, id: string, changes: ImprovementChanges): Promise<Improvement> {
  const before = await loadToChange(ctx, improvements, id, { seen: changes.updatedAt });
  return save(ctx, improvements, before, changeImprovement(before, changes, ctx.today));
}

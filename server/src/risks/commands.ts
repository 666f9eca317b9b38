import { requirePermission } from '@compliance/domain/records/access';
import type { RiskChanges, RiskInput } from '@compliance/domain/risks/inputs';
import { ratingOf } from '@compliance/domain/risks/rating';
import { type Risk, risks } from '@compliance/domain/risks/risk';
import { changeRisk } from '@compliance/domain/risks/rules';
import type { Context } from '../context';
import { loadToChange } from '../records/load';
import { create, nextReference, save } from '../records/save';

export async function createRisk(ctx: Context, input: RiskInput): Promise<Risk> {
  requirePermission(ctx.viewer, 'create', risks);
  const closedAt = input.status === 'closed' ? ctx.now : null;
  return create(ctx, risks, { ...input, ...ratingOf(input), closedAt, reference: await nextReference(ctx, risks) });
}

export async function updateRisk(ctx: Context, id: string, changes: RiskChanges): Promise<Risk> {
  const before = await loadToChange(ctx, risks, id, { seen: changes.updatedAt });
  return save(ctx, risks, before, changeRisk(before, changes, ctx.now));
}

import { type Conflict, conflicts } from '@compliance/domain/conflicts/conflict';
import type { ConflictChanges, ConflictInput } from '@compliance/domain/conflicts/inputs';
import { validateConflict } from '@compliance/domain/conflicts/rules';
import { requirePermission } from '@compliance/domain/records/access';
import type { Context } from '../context';
import { loadToChange } from '../records/load';
import { create, nextReference, save } from '../records/save';

export async function createConflict(ctx: Context, input: ConflictInput): Promise<Conflict> {
  requirePermission(ctx.viewer, 'create', conflicts);
  const values = validateConflict(input, ctx.today);
  return create(ctx, conflicts, { ...values, reference: await nextReference(ctx, conflicts) });
}

export async function updateConflict(ctx: Context, id: string, changes: ConflictChanges): Promise<Conflict> {
  const before = await loadToChange(ctx, conflicts, id, { seen: changes.updatedAt });
  return save(ctx, conflicts, before, validateConflict({ ...before, ...changes }, ctx.today));
}

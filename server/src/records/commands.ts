import { requirePermission } from '@compliance/domain/records/access';
import type { BaseRecord, Register } from '@compliance/domain/records/register';
import type { Context } from '../context';
import { load, loadToChange } from './load';
import { save } from './save';

/** The whole of an edit, for a register with no rule of its own about it. */
export async function updateRecord<R extends BaseRecord>(
  ctx: Context,
  register: Register<R>,
  id: string,
  changes: NoInfer<Partial<R>> & Pick<BaseRecord, 'updatedAt'>,
): Promise<R> {
  const before = await loadToChange(ctx, register, id, { seen: changes.updatedAt });
  return save(ctx, register, before, { ...before, ...changes });
}

/** Soft-deletes a record, or restores it. `allow` is the register's own rule, and throws to refuse. */
export async function setDeleted<R extends BaseRecord>(
  ctx: Context,
  register: Register<R>,
  id: string,
  deleted: boolean,
  allow?: (record: R, ctx: Context) => void | Promise<void>,
): Promise<R> {
  requirePermission(ctx.viewer, 'delete', register);
  const before = await load(ctx, register, id, true);
  if (deleted === (before.deletedAt !== null)) return before;
  await allow?.(before, ctx);
  return save(ctx, register, before, { ...before, deletedAt: deleted ? ctx.now : null });
}

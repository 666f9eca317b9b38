import type { ConfirmationInput, PolicyChanges } from '@compliance/domain/policies/inputs';
import { inForce, type Policy, policies } from '@compliance/domain/policies/policy';
import { archived, changePolicy, confirmPolicy, takesDirector } from '@compliance/domain/policies/rules';
import { requirePermission } from '@compliance/domain/records/access';
import { and, is, notDeleted, oneOf } from '@compliance/domain/records/filter';
import { invalid } from '@compliance/domain/records/problem';
import { unknownId } from '@compliance/domain/records/schemas';
import type { Context } from '../context';
import { conflict, loadToChange } from '../records/load';
import { save, saveAll, withReason } from '../records/save';
import { queueApprovalMail } from './approval-mail';

/** Edits, submits, sends back, approves or archives a version. Approving archives the one that was in force. */
export async function updatePolicy(ctx: Context, id: string, changes: PolicyChanges): Promise<Policy> {
  const action = changes.status === 'approved' ? 'approve' : 'update';
  const before = await loadToChange(ctx, policies, id, { action, seen: changes.updatedAt });
  if (takesDirector(before.status, changes.status)) requirePermission(ctx.viewer, 'approve', policies);
  const after = changePolicy(before, changes, ctx.viewer.id, ctx);
  if (after.status === 'approved') {
    const [replaced] = await ctx.tx.find(policies, { where: and(is('seriesId', after.seriesId), inForce), lock: true });
    const reason = `Replaced by version ${after.version}`;
    if (replaced) await save(ctx, policies, replaced, archived(replaced, ctx.now), withReason(reason));
  }
  const saved = await save(
    ctx,
    policies,
    before,
    after,
    withReason(after.status === 'archived' ? changes.comment : ''),
  );
  if (saved.status !== before.status) await queueApprovalMail(ctx, saved);
  return saved;
}

/** A director's word that these drafts were in force before they were entered. All or nothing. */
export async function confirmPolicies(ctx: Context, { policies: given = [] }: ConfirmationInput): Promise<Policy[]> {
  requirePermission(ctx.viewer, 'approve', policies);
  const ids = given.map(({ id }) => id);
  if (ids.length === 0) throw invalid('policies', 'Choose at least one policy.');
  if (new Set(ids).size < ids.length) throw invalid('policies', 'Name each policy only once.');
  const where = and(oneOf('id', ids), notDeleted);
  const drafts = await ctx.tx.find(policies, { where, sort: { field: 'id' }, lock: true });
  const changes = given.map((confirmation) => {
    const before = drafts.find(({ id }) => id === confirmation.id);
    if (!before) throw invalid('policies', unknownId('Policy'));
    if (before.updatedAt !== confirmation.updatedAt) throw conflict(policies, ctx.viewer, before);
    return {
      before,
      after: confirmPolicy(before, confirmation, ctx.viewer.id, ctx),
      particulars: withReason('Confirmed as already in force'),
    };
  });
  return saveAll(ctx, policies, changes);
}

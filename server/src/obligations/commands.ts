import type { AssignmentInput, ObligationChanges, ObligationInput } from '@compliance/domain/obligations/inputs';
import { type Obligation, obligations } from '@compliance/domain/obligations/obligation';
import { policies } from '@compliance/domain/policies/policy';
import { requirePermission } from '@compliance/domain/records/access';
import { and, notDeleted, oneOf } from '@compliance/domain/records/filter';
import { invalid } from '@compliance/domain/records/problem';
import { unknownId } from '@compliance/domain/records/schemas';
import type { Context } from '../context';
import { loadToChange } from '../records/load';
import { newRecord, save, saveAll } from '../records/save';

const once = (ids: string[]) => [...new Set(ids)];

/** Any version's id links the policy as a whole. An id that is no policy's is left for the save path to refuse. */
async function settleLinks({ tx }: Context, obligation: Obligation): Promise<Obligation> {
  const { policyIds, riskIds, evidenceIds } = obligation;
  const versions = await tx.find(policies, { where: oneOf('id', policyIds), fields: ['seriesId'] });
  const seriesOf = new Map(versions.map(({ id, seriesId }) => [id, seriesId]));
  return {
    ...obligation,
    policyIds: once(policyIds.map((id) => seriesOf.get(id) ?? id)),
    riskIds: once(riskIds),
    evidenceIds: once(evidenceIds),
  };
}

export async function createObligation(ctx: Context, input: ObligationInput): Promise<Obligation> {
  requirePermission(ctx.viewer, 'create', obligations);
  return save(ctx, obligations, null, await settleLinks(ctx, newRecord(ctx, obligations, input)));
}

export async function updateObligation(ctx: Context, id: string, changes: ObligationChanges): Promise<Obligation> {
  const before = await loadToChange(ctx, obligations, id, { seen: changes.updatedAt });
  return save(ctx, obligations, before, await settleLinks(ctx, { ...before, ...changes }));
}

/** Gives an owner to those of these obligations that have none. It only fills blanks, so it never conflicts. */
export async function assignOwner(
  ctx: Context,
  { obligationIds = [], ownerId, reviewDate = null }: AssignmentInput,
): Promise<Obligation[]> {
  requirePermission(ctx.viewer, 'update', obligations);
  const where = and(oneOf('id', obligationIds), notDeleted);
  const named = await ctx.tx.find(obligations, { where, sort: { field: 'id' }, lock: true });
  if (named.length < once(obligationIds).length) throw invalid('obligationIds', unknownId('Obligation'));
  const changes = named
    .filter((before) => !before.ownerId)
    .map((before) => ({ before, after: { ...before, ownerId, reviewDate: before.reviewDate ?? reviewDate } }));
  return saveAll(ctx, obligations, changes);
}

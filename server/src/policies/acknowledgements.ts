import { type Acknowledgement, acknowledgements, givenBy } from '@compliance/domain/policies/acknowledgement';
import { type Policy, type PolicyForViewer, policies, toRead } from '@compliance/domain/policies/policy';
import { and, is, oneOf } from '@compliance/domain/records/filter';
import { invalid } from '@compliance/domain/records/problem';
import type { Context, Reading } from '../context';
import { loadToChange } from '../records/load';
import { create } from '../records/save';

const ownAcknowledgements = ({ tx, viewer, asAt }: Reading, policyIds: string[]) =>
  tx.find(acknowledgements, { where: and(is('userId', viewer.id), oneOf('policyId', policyIds), givenBy(asAt)) });

/** Acknowledging again answers the first acknowledgement. The version's lock keeps it in force meanwhile. */
export async function acknowledgePolicy(ctx: Context, id: string): Promise<Acknowledgement> {
  const { status, version } = await loadToChange(ctx, policies, id, { action: 'acknowledge' });
  if (status !== 'approved') throw invalid('id', 'Only the version in force can be acknowledged.');
  const [earlier] = await ownAcknowledgements(ctx, [id]);
  return earlier ?? create(ctx, acknowledgements, { policyId: id, version, userId: ctx.viewer.id, ackAt: ctx.now });
}

export async function withOwnAcknowledgement(ctx: Reading, versions: Policy[]): Promise<PolicyForViewer[]> {
  const ids = versions.map(({ id }) => id);
  const [own, waiting] = await Promise.all([
    ownAcknowledgements(ctx, ids),
    ctx.tx.find(policies, { where: and(oneOf('id', ids), toRead(ctx, ctx.viewer)), fields: [], asAt: ctx.asAt }),
  ]);
  const unread = new Set(waiting.map(({ id }) => id));
  const times = new Map(own.map(({ policyId, ackAt }) => [policyId, ackAt]));
  return versions.map((version) => ({
    ...version,
    toRead: unread.has(version.id),
    acknowledged: times.has(version.id),
    acknowledgedAt: times.get(version.id) ?? null,
  }));
}

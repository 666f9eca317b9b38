import { type Complaint, complaints } from '@compliance/domain/complaints/complaint';
import type { ComplaintChanges, ComplaintInput } from '@compliance/domain/complaints/inputs';
import { changeComplaint } from '@compliance/domain/complaints/rules';
import { requirePermission } from '@compliance/domain/records/access';
import { correctedReportedAt } from '@compliance/domain/records/report';
import type { Context, Work } from '../context';
import { loadToChange } from '../records/load';
import { alreadySent } from '../records/once';
import { create, nextReference, save, withReason } from '../records/save';

/** Takes in a new complaint, from a user or from the public. */
export async function receiveComplaint(work: Work, input: ComplaintInput): Promise<Complaint> {
  return create(work, complaints, {
    ...input,
    reference: await nextReference(work, complaints),
    source: work.source,
    reporterId: work.viewer?.id ?? null,
    reportedAt: correctedReportedAt(input, work.now),
  });
}

export async function logComplaint(ctx: Context, input: ComplaintInput): Promise<Complaint> {
  requirePermission(ctx.viewer, 'create', complaints);
  return (await alreadySent(ctx, complaints, 'reporterId', input.clientId)) ?? receiveComplaint(ctx, input);
}

export async function updateComplaint(ctx: Context, id: string, changes: ComplaintChanges): Promise<Complaint> {
  const before = await loadToChange(ctx, complaints, id, { seen: changes.updatedAt });
  return save(ctx, complaints, before, changeComplaint(before, changes, ctx.now), withReason(changes.reason));
}

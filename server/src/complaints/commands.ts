import { type Complaint, complaints } from '@compliance/domain/complaints/complaint';
import type { ComplaintChanges, ComplaintInput } from '@compliance/domain/complaints/inputs';
import { changeComplaint, reopenComplaint } from '@compliance/domain/complaints/rules';
import { requirePermission } from '@compliance/domain/records/access';
import { findSentReport } from '../concerns/exclusions';
import { lockHandlers } from '../concerns/handlers';
import { type Context, loadOrganisation, type Work } from '../context';
import { lockDeadlines } from '../deadlines/duty-tasks';
import { loadToChange } from '../records/load';
import { announce, receive } from '../records/receive';
import { authorOf, saveAsManager, type Transition } from '../records/reports';
import { newRecord } from '../records/save';
import { copyAddedConcerns, correctLinkedAwareAt } from './linked-incidents';
import { setTargetDates } from './targets';

/** Takes in a new complaint, from a user or from the public. */
export async function receiveComplaint(work: Work, input: ComplaintInput): Promise<Complaint> {
  const { report, office } = await receive(work, complaints, input, (receipt, organisation) =>
    setTargetDates(newRecord(work, complaints, { ...input, ...receipt }), organisation),
  );
  await announce(work, office, complaints, report);
  return report;
}

export async function logComplaint(ctx: Context, input: ComplaintInput): Promise<Complaint> {
  requirePermission(ctx.viewer, 'create', complaints);
  return (await findSentReport(ctx, complaints, input.clientId)) ?? receiveComplaint(ctx, input);
}

export async function updateComplaint(ctx: Context, id: string, changes: ComplaintChanges): Promise<Complaint> {
  if (changes.concernsUserIds) await lockHandlers(ctx);
  if (changes.receivedAt) await lockDeadlines(ctx);
  const before = await loadToChange(ctx, complaints, id, { seen: changes.updatedAt });
  let edited = changeComplaint(before, changes, authorOf(ctx));
  if (edited.receivedAt !== before.receivedAt) edited = setTargetDates(edited, await loadOrganisation(ctx));
  const after = await saveAsManager(ctx, complaints, before, edited, changes.reason);
  await copyAddedConcerns(ctx, before, after);
  await correctLinkedAwareAt(ctx, before, after, changes.reason);
  return after;
}

/** `updateComplaintTargets` skips closed complaints, so their target dates can be stale. */
export const reopenWithCurrentTargets: Transition<Complaint> = async (complaint, author, ctx) =>
  setTargetDates(reopenComplaint(complaint, author), await loadOrganisation(ctx));

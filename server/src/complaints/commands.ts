import { type Complaint, complaints } from '@compliance/domain/complaints/complaint';
import type { ComplaintChanges, ComplaintInput } from '@compliance/domain/complaints/inputs';
import { changeComplaint } from '@compliance/domain/complaints/rules';
import { requirePermission } from '@compliance/domain/records/access';
import { findSentReport } from '../concerns/exclusions';
import { lockHandlers } from '../concerns/handlers';
import type { Context, Work } from '../context';
import { loadToChange } from '../records/load';
import { announce, receive } from '../records/receive';
import { authorOf, saveAsManager } from '../records/reports';
import { newRecord } from '../records/save';

/** Takes in a new complaint, from a user or from the public. */
export async function receiveComplaint(work: Work, input: ComplaintInput): Promise<Complaint> {
  const { report, office } = await receive(work, complaints, input, (receipt) =>
    newRecord(work, complaints, { ...input, ...receipt }),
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
  const before = await loadToChange(ctx, complaints, id, { seen: changes.updatedAt });
  return saveAsManager(ctx, complaints, before, changeComplaint(before, changes, authorOf(ctx)), changes.reason);
}

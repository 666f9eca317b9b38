import { type Complaint, complaints } from '@compliance/domain/complaints/complaint';
import { getAwareAt } from '@compliance/domain/complaints/rules';
import { type Incident, incidents } from '@compliance/domain/incidents/incident';
import type { IncidentInput } from '@compliance/domain/incidents/inputs';
import { visible } from '@compliance/domain/records/access';
import { and, is } from '@compliance/domain/records/filter';
import { findSentReport } from '../concerns/exclusions';
import { lockHandlers, saveConcerns } from '../concerns/handlers';
import type { Context } from '../context';
import { receiveIncident } from '../incidents/commands';
import { keepDutyTasks } from '../incidents/duties';
import { loadToChange } from '../records/load';
import { save, withReason } from '../records/save';

/** Creates an incident whose `awareAt` is the complaint's `receivedAt`, and that concerns the same users. */
export async function raiseLinkedIncident(ctx: Context, complaintId: string, input: IncidentInput): Promise<Incident> {
  await lockHandlers(ctx);
  const complaint = await loadToChange(ctx, complaints, complaintId);
  const sentIncident = await findSentReport(ctx, incidents, input.clientId);
  if (sentIncident) return sentIncident;
  const concernsUserIds = [...complaint.concernsUserIds, ...(input.concernsUserIds ?? [])];
  const origin = { complaintId, awareAt: getAwareAt(complaint) };
  return receiveIncident(ctx, { ...input, concernsUserIds }, { origin });
}

/** Linked incidents repeat the complaint's content, so users added to it are added to them. Needs `lockHandlers`. */
export async function copyAddedConcerns(ctx: Context, before: Complaint, after: Complaint): Promise<void> {
  const addedIds = after.concernsUserIds.filter((id) => !before.concernsUserIds.includes(id));
  if (addedIds.length === 0) return;
  for (const incident of await ctx.tx.find(incidents, { where: is('complaintId', after.id), lock: true })) {
    const edited = { ...incident, concernsUserIds: [...incident.concernsUserIds, ...addedIds] };
    await saveConcerns(ctx, incidents, incident, edited, 'Named in the complaint that it was raised from');
  }
}

/**
 * Applies a corrected `receivedAt` to each linked incident whose `awareAt` still equals the old value, as a logged
 * correction of that incident. Skips incidents that are hidden from the viewer. Needs `lockDeadlines`.
 */
export async function correctLinkedAwareAt(
  ctx: Context,
  before: Complaint,
  after: Complaint,
  givenReason?: string,
): Promise<void> {
  const awareAt = getAwareAt(after);
  if (awareAt === getAwareAt(before)) return;
  const reason = [`The received time of ${after.reference} was corrected`, givenReason].filter(Boolean).join('. ');
  const where = and(is('complaintId', after.id), is('awareAt', getAwareAt(before)), visible(incidents, ctx.viewer));
  for (const incident of await ctx.tx.find(incidents, { where, lock: true })) {
    const corrected = await save(ctx, incidents, incident, { ...incident, awareAt }, withReason(reason));
    await keepDutyTasks(ctx, corrected, { reason, givenToo: true });
  }
}

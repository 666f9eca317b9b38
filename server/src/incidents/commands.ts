import type { ReportConfirmation } from '@compliance/domain/incidents/duties';
import { type Incident, incidents } from '@compliance/domain/incidents/incident';
import type { IncidentChanges, IncidentInput } from '@compliance/domain/incidents/inputs';
import { changeIncident } from '@compliance/domain/incidents/rules';
import { requirePermission } from '@compliance/domain/records/access';
import { pick } from '@compliance/domain/records/input';
import { correctedReportedAt } from '@compliance/domain/records/report';
import type { Task } from '@compliance/domain/tasks/task';
import type { Context } from '../context';
import { loadToChange } from '../records/load';
import { alreadySent } from '../records/once';
import { create, nextReference, save, withReason } from '../records/save';
import { dutyTasksOf, keepDutyTasks } from './duties';

function confirmed(incident: Incident, dutyTasks: Task[]): Incident & ReportConfirmation {
  const task = dutyTasks.find(({ duty, deletedAt }) => duty === 'notify' && !deletedAt);
  return { ...incident, notifyTask: task ? pick(task, ['title', 'dueAt', 'dueDate']) : null };
}

export async function reportIncident(ctx: Context, input: IncidentInput): Promise<Incident & ReportConfirmation> {
  requirePermission(ctx.viewer, 'create', incidents);
  const earlier = await alreadySent(ctx, incidents, 'reporterId', input.clientId);
  if (earlier) return confirmed(earlier, await dutyTasksOf(ctx, earlier));

  const reportedAt = correctedReportedAt(input, ctx.now);
  const incident = await create(ctx, incidents, {
    ...input,
    reference: await nextReference(ctx, incidents),
    reportable: input.reportable || input.reportableUnsure === true,
    source: ctx.source,
    reporterId: ctx.viewer.id,
    reportedAt,
    awareAt: reportedAt,
  });
  return confirmed(incident, await keepDutyTasks(ctx, incident, []));
}

export async function updateIncident(ctx: Context, id: string, changes: IncidentChanges): Promise<Incident> {
  const before = await loadToChange(ctx, incidents, id, { seen: changes.updatedAt });
  const after = await save(
    ctx,
    incidents,
    before,
    changeIncident(before, changes, ctx.now),
    withReason(changes.reason),
  );
  if (before.reportable || after.reportable)
    await keepDutyTasks(ctx, after, await dutyTasksOf(ctx, after), changes.reason);
  return after;
}

import { clockFields, deadlineFields, deadlinesOf, type ReportConfirmation } from '@compliance/domain/incidents/duties';
import { type Incident, incidents } from '@compliance/domain/incidents/incident';
import type { IncidentChanges, IncidentInput } from '@compliance/domain/incidents/inputs';
import { changeIncident, isReview } from '@compliance/domain/incidents/rules';
import { requirePermission } from '@compliance/domain/records/access';
import { pick } from '@compliance/domain/records/input';
import type { Task } from '@compliance/domain/tasks/task';
import { findSentReport, hasExclusion } from '../concerns/exclusions';
import { lockHandlers } from '../concerns/handlers';
import type { Context, Work } from '../context';
import { lockDeadlines } from '../deadlines/duty-tasks';
import { loadOffice, type Office } from '../deadlines/handlers';
import { placeOf } from '../deadlines/place';
import { loadToChange } from '../records/load';
import { announce, receive } from '../records/receive';
import { authorOf, saveAsManager } from '../records/reports';
import { newRecord } from '../records/save';
import { dutyTasksOf, keepDutyTasks, raiseDutyTask } from './duties';

type Confirmed = Incident & ReportConfirmation;

function confirmed(incident: Incident, dutyTasks: Task[]): Confirmed {
  const task = dutyTasks.find(({ duty, deletedAt }) => duty === 'notify' && !deletedAt);
  return { ...incident, notifyTask: task ? pick(task, ['title', 'dueAt', 'dueDate']) : null };
}

interface ReceiveOptions {
  /** Set for an incident that is raised from a complaint. */
  origin?: Pick<Incident, 'complaintId' | 'awareAt'>;
  preloadedOffice?: Office;
}

/** Takes in a new incident, with its task and the one e-mail to its handler. */
export async function receiveIncident(
  work: Work,
  input: IncidentInput,
  { origin, preloadedOffice }: ReceiveOptions,
): Promise<Confirmed> {
  const reportable = input.reportable || input.reportableUnsure === true;
  const { report: incident, office } = await receive(
    work,
    incidents,
    input,
    (receipt) =>
      newRecord(work, incidents, { ...input, ...receipt, reportable, awareAt: receipt.reportedAt, ...origin }),
    preloadedOffice,
  );
  const [firstNotice] = deadlinesOf(incident, [], placeOf(office.organisation));
  if (firstNotice) return confirmed(incident, [await raiseDutyTask(work, office, incident, firstNotice)]);
  await announce(work, office, incidents, incident);
  return confirmed(incident, []);
}

export async function reportIncident(ctx: Context, input: IncidentInput): Promise<Confirmed> {
  requirePermission(ctx.viewer, 'create', incidents);
  const [earlier, preloadedOffice] = await Promise.all([
    findSentReport(ctx, incidents, input.clientId),
    loadOffice(ctx),
  ]);
  if (!earlier) return receiveIncident(ctx, input, { preloadedOffice });
  const isHidden = await hasExclusion(ctx.tx, earlier.id, ctx.viewer.id);
  return confirmed(earlier, isHidden ? [] : await dutyTasksOf(ctx, earlier));
}

export async function updateIncident(ctx: Context, id: string, changes: IncidentChanges): Promise<Incident> {
  if (changes.concernsUserIds) await lockHandlers(ctx);
  if (isReview(changes) || deadlineFields.some((name) => name in changes)) await lockDeadlines(ctx);
  const before = await loadToChange(ctx, incidents, id, { seen: changes.updatedAt });
  const { reason } = changes;
  const after = await saveAsManager(ctx, incidents, before, changeIncident(before, changes, authorOf(ctx)), reason);
  const changed = (name: keyof Incident) => after[name] !== before[name];
  if (deadlineFields.some(changed)) await keepDutyTasks(ctx, after, { reason, givenToo: clockFields.some(changed) });
  return after;
}

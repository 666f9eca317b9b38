import type { Deadline } from '@compliance/domain/deadlines/deadlines';
import { deadlinesOf } from '@compliance/domain/incidents/duties';
import { type Incident, incidents } from '@compliance/domain/incidents/incident';
import { and, is, isNot } from '@compliance/domain/records/filter';
import { duties, dutyReminderDays, type Task, tasks } from '@compliance/domain/tasks/task';
import { formatInstant } from '@compliance/domain/time/format';
import type { Work } from '../context';
import { clearAlarm } from '../deadlines/alarms';
import { nameDuty, saveDutyTask } from '../deadlines/duty-tasks';
import { getReportHandler, loadOffice, type Office } from '../deadlines/handlers';
import { placeOf } from '../deadlines/place';
import { queueMail } from '../mail/mail';
import { newRecord, save, withReason } from '../records/save';

export const dutyTasksOf = ({ tx }: Work, incident: Incident, lock = false) =>
  tx.find(tasks, { where: and(is('linkedId', incident.id), isNot('duty', null)), lock });

/** Gives a deadline's task to the incident's handler, and tells them. One that was withdrawn is brought back. */
export async function raiseDutyTask(
  work: Work,
  office: Office,
  incident: Incident,
  deadline: Deadline,
  withdrawn?: Task,
): Promise<Task> {
  const { id: assigneeId } = getReportHandler(office, incident);
  const title = duties[deadline.duty];
  const values = { ...deadline, title, assigneeId, linkedType: 'incidents', linkedId: incident.id } as const;
  const raised = withdrawn
    ? { ...withdrawn, ...values, deletedAt: null }
    : newRecord(work, tasks, { ...values, reminderDays: dutyReminderDays[deadline.duty] });
  const [task] = await Promise.all([
    saveDutyTask(work, withdrawn ?? null, raised),
    queueMail(work, {
      userId: assigneeId,
      subject: nameDuty(raised, incident),
      text: `The task "${title}" for incident ${incident.reference} is yours. It is due ${formatInstant(deadline.dueAt, work.timeZone)}.`,
      path: `/incidents/${incident.id}`,
    }),
  ]);
  return task;
}

/**
 * Makes an incident's regulator tasks agree with its deadlines: one for each, raised, moved, withdrawn or brought
 * back. A task that was done stays, as the record of a notice given, and moves only with `givenToo`. The caller
 * holds `lockDeadlines`.
 */
export async function keepDutyTasks(
  work: Work,
  incident: Incident,
  { reason, givenToo }: { reason?: string; givenToo?: boolean } = {},
): Promise<void> {
  const [office, existing] = await Promise.all([loadOffice(work), dutyTasksOf(work, incident, true)]);
  const deadlines = deadlinesOf(incident, existing, placeOf(office.organisation, incident.state));
  for (const task of existing) {
    if (task.status === 'done' || task.deletedAt || deadlines.some(({ duty }) => duty === task.duty)) continue;
    await save(work, tasks, task, { ...task, deletedAt: work.now }, withReason(reason));
  }
  for (const deadline of deadlines) {
    const task = existing.find(({ duty }) => duty === deadline.duty);
    if (!task || task.deletedAt) await raiseDutyTask(work, office, incident, deadline, task);
    else if (task.status === 'open' || givenToo) await saveDutyTask(work, task, { ...task, ...deadline }, reason);
  }
}

/** A notice shows that its incident has been taken up, and can start the final report's clock. */
export async function followNotice(work: Work, incidentId: string, reason?: string): Promise<void> {
  const [[incident]] = await Promise.all([
    work.tx.find(incidents, { where: is('id', incidentId) }),
    clearAlarm(work, incidentId),
  ]);
  if (incident?.finalReportRequired) await keepDutyTasks(work, incident, { reason });
}

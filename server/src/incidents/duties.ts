import { deadlinesOf } from '@compliance/domain/incidents/duties';
import type { Incident } from '@compliance/domain/incidents/incident';
import { and, is, isNot } from '@compliance/domain/records/filter';
import { duties, type Task, tasks } from '@compliance/domain/tasks/task';
import { dayOf } from '@compliance/domain/time/dates';
import { formatInstant } from '@compliance/domain/time/format';
import type { Work } from '../context';
import { queueMail } from '../mail/mail';
import { newRecord, save, withReason } from '../records/save';
import { findHandler } from './handler';

export const dutyTasksOf = ({ tx }: Work, incident: Incident) =>
  tx.find(tasks, { where: and(is('linkedId', incident.id), isNot('duty', null)), lock: true });

/**
 * Makes an incident's regulator tasks agree with its deadlines: one for each, raised, moved, withdrawn or
 * brought back. A task that was done stays, as the record of a notice given. Answers those in force.
 */
export async function keepDutyTasks(
  work: Work,
  incident: Incident,
  existing: Task[],
  reason?: string,
): Promise<Task[]> {
  const deadlines = deadlinesOf(incident);
  for (const task of existing) {
    if (task.status === 'done' || task.deletedAt || deadlines.some(({ duty }) => duty === task.duty)) continue;
    await save(work, tasks, task, { ...task, deletedAt: work.now }, withReason(reason));
  }

  const inForce: Task[] = [];
  for (const { duty, dueAt } of deadlines) {
    const before = existing.find((task) => task.duty === duty) ?? null;
    const due = { dueAt, dueDate: dayOf(dueAt, work.timeZone) };
    if (before && !before.deletedAt) {
      inForce.push(await save(work, tasks, before, { ...before, ...due }, withReason(reason)));
      continue;
    }
    const { id: assigneeId } = await findHandler(work);
    const values = {
      title: duties[duty],
      duty,
      ...due,
      assigneeId,
      linkedType: 'incidents',
      linkedId: incident.id,
    } as const;
    const raised = before ? { ...before, ...values, deletedAt: null } : newRecord(work, tasks, values);
    inForce.push(await save(work, tasks, before, raised));
    await queueMail(work, {
      userId: assigneeId,
      subject: `${duties[duty]}: ${incident.reference}`,
      text: `The task "${duties[duty]}" for incident ${incident.reference} is yours. It is due ${formatInstant(dueAt, work.timeZone)}.`,
      path: `/incidents/${incident.id}`,
    });
  }
  return inForce;
}

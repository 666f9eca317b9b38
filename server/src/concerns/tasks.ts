import { and, type Filter, is, oneOf } from '@compliance/domain/records/filter';
import { invalid } from '@compliance/domain/records/problem';
import type { Report } from '@compliance/domain/records/report';
import { type Task, tasks } from '@compliance/domain/tasks/task';
import { formatDay, formatInstant } from '@compliance/domain/time/format';
import type { Work } from '../context';
import { nameDuty } from '../deadlines/duty-tasks';
import { getReportHandler, loadOffice } from '../deadlines/handlers';
import { queueMail } from '../mail/mail';
import { save, withReason } from '../records/save';
import { hasExclusion, reportRegisters } from './exclusions';

function mailNewAssignee(work: Work, task: Task, report: Report): Promise<void> {
  const due = task.dueAt ? formatInstant(task.dueAt, work.timeZone) : formatDay(task.dueDate);
  return queueMail(work, {
    userId: task.assigneeId,
    subject: task.duty ? nameDuty(task, report) : `A task is now yours: ${report.reference}`,
    text: `A task for ${report.reference} has been handed over to you. It is due ${due}.`,
    path: `/${task.linkedType}/${report.id}`,
  });
}

/** Assigns each open task that matches `filter` to the handler of its linked report. */
export async function reassignTasksToHandlers(work: Work, filter: Filter): Promise<void> {
  const openTasks = await work.tx.find(tasks, { where: and(is('status', 'open'), filter), lock: true });
  if (openTasks.length === 0) return;
  const office = await loadOffice(work);
  const reportIds = openTasks.flatMap(({ linkedId }) => linkedId ?? []);
  const particulars = withReason("Handed over to the record's handler");
  for (const register of reportRegisters) {
    for (const report of await work.tx.find(register, { where: oneOf('id', reportIds) })) {
      const assigneeId = getReportHandler(office, report).id;
      for (const task of openTasks.filter(({ linkedId }) => linkedId === report.id)) {
        const reassigned = await save(work, tasks, task, { ...task, assigneeId }, particulars);
        if (!reassigned.deletedAt) await mailNewAssignee(work, reassigned, report);
      }
    }
  }
}

/** Call it after the save, which rejects a `linkedId` hidden from the author exactly as it does an unknown one. */
export async function requireAssigneeNotExcluded(
  { tx }: Work,
  { linkedId, assigneeId }: Pick<Task, 'linkedId' | 'assigneeId'>,
): Promise<void> {
  if (linkedId && (await hasExclusion(tx, linkedId, assigneeId))) {
    throw invalid(
      'assigneeId',
      'The linked record concerns this person, so they would not see the task. Choose someone else.',
    );
  }
}

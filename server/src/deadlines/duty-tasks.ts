import { escalationHours } from '@compliance/domain/deadlines/countdown';
import { and, is, isNot, notDeleted } from '@compliance/domain/records/filter';
import { withLateness } from '@compliance/domain/tasks/rules';
import { type Task, tasks } from '@compliance/domain/tasks/task';
import { addHours, type Instant } from '@compliance/domain/time/dates';
import { formatInstant } from '@compliance/domain/time/format';
import type { Work } from '../context';
import { queueMail } from '../mail/mail';
import { saveAll, withReason } from '../records/save';
import { setAlarm } from './alarms';

export const openDuties = and(is('status', 'open'), isNot('duty', null), notDeleted);

/**
 * A deadline follows from an incident, its notices and the organisation's calendar. Whatever changes one of them
 * takes this before it locks an incident or a task, so that no deadline is worked out from a stale other.
 */
export const lockDeadlines = ({ tx }: Work) => tx.lock('deadlines');

export const setDeadlineAlarm = (work: Work, taskId: string, dueAt: Instant) =>
  setAlarm(work, tasks, taskId, addHours(dueAt, -escalationHours.deadlineNear));

/** Saves a task that is raised, moved or brought back, and sets the alarm for its deadline. */
export async function saveDutyTask(work: Work, before: Task | null, after: Task, reason?: string): Promise<Task> {
  const { id, status, dueAt } = after;
  const newDeadline = status === 'open' && (dueAt !== before?.dueAt || before?.deletedAt) && dueAt;
  const [[saved]] = await Promise.all([
    saveAll(work, tasks, [
      { before, after: withLateness(after), particulars: withReason(reason), linkVouchedFor: true },
    ]),
    newDeadline && setDeadlineAlarm(work, id, newDeadline),
  ]);
  return saved as Task;
}

/** What mail calls a regulator's task. Its title is the product's own, so it is no record's content. */
export const nameDuty = ({ title }: Pick<Task, 'title'>, incident?: { reference: string }) =>
  incident ? `${title}: ${incident.reference}` : title;

/** Mails the new assignee of a regulator's task. It names no incident, because a staff assignee may not see that. */
export async function notifyDutyAssignee(work: Work, { id, title, status, dueAt, assigneeId }: Task): Promise<void> {
  if (status !== 'open' || !dueAt || assigneeId === work.viewer?.id) return;
  await queueMail(work, {
    userId: assigneeId,
    subject: `Now yours: ${title}`,
    text: `The task "${title}" has been handed over to you. It is due ${formatInstant(dueAt, work.timeZone)}.`,
    path: `/tasks/${id}`,
  });
}

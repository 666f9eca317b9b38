import { requirePermission } from '../records/access';
import type { NewValuesOf } from '../records/fields';
import { pick } from '../records/input';
import { matches } from '../records/matching';
import { invalid } from '../records/problem';
import { requireStep } from '../records/states';
import type { Instant, Moment } from '../time/dates';
import type { Viewer } from '../users/roles';
import { noticeFields, type TaskChanges } from './inputs';
import { dayOfMonth, nextDueDate } from './repeat';
import { overdue, type Task, taskStatuses, tasks } from './task';

export const isOverdue = (task: Pick<Task, 'status' | 'dueDate' | 'dueAt'>, moment: Moment) =>
  matches(tasks, task, overdue(moment));

const completing = new Set<string>(['updatedAt', 'status', ...noticeFields]);

/** Marking done is open to the assignee. Any other change is a manager's. */
export const actionFor = (changes: TaskChanges) =>
  changes.status === 'done' && Object.keys(changes).every((name) => completing.has(name)) ? 'complete' : 'update';

const setByTheDeadline = ['title', 'dueDate', 'dueAt', 'linkedType', 'linkedId', 'repeat'] as const;

const followsItsSource =
  "This task follows a regulator's deadline. To move or withdraw it, correct the record that raised it.";

/** A monthly report has no record to correct, so a month that needs none is deleted instead. */
export const isDeletable = ({ duty }: Pick<Task, 'duty'>) => !duty || duty === 'monthly_report';

export function requireDeletable(task: Task): void {
  if (!isDeletable(task)) throw invalid('id', followsItsSource);
}

/** Restoring a withdrawn task directly would leave a deadline that its incident does not have. */
export function requireRestorable(task: Task): void {
  if (isDeletable(task)) return;
  throw invalid(
    'id',
    "This task follows a regulator's deadline. To bring it back, correct the incident that raised it.",
  );
}

/** Lateness is stored, so that lists and counts can filter by it. */
export const withLateness = (task: Task): Task => ({
  ...task,
  noticeLate: task.noticeGivenAt && task.dueAt ? task.noticeGivenAt > task.dueAt : null,
});

function withNotice(before: Task, after: Task, reason: string | undefined, viewer: Viewer, now: Instant): Task {
  const changed = noticeFields.find((name) => after[name] !== before[name]);
  if (!after.duty || after.status === 'open') {
    if (changed) throw invalid(changed, "A notice is recorded only on a regulator's task that is marked done.");
    return after;
  }
  const noticeGivenAt = after.noticeGivenAt ?? after.doneAt ?? now;
  if (noticeGivenAt > now) throw invalid('noticeGivenAt', 'The time the notice was given cannot be in the future.');
  if (before.status === 'done' && changed) {
    requirePermission(viewer, 'update', tasks);
    if (noticeGivenAt !== before.noticeGivenAt && !reason) {
      throw invalid('reason', 'Give the reason for correcting when the notice was given.');
    }
  }
  return withLateness({ ...after, noticeGivenAt, noticeGivenBy: after.noticeGivenBy ?? after.doneBy });
}

/** The task after the viewer's edit, or a refusal. */
export function changeTask(before: Task, { reason, ...changes }: TaskChanges, viewer: Viewer, now: Instant): Task {
  const after = { ...before, ...changes };
  requireStep(taskStatuses, before.status, after.status);
  const fixed = before.duty && setByTheDeadline.find((name) => after[name] !== before[name]);
  if (fixed) throw invalid(fixed, followsItsSource);
  if (after.dueDate !== before.dueDate || after.repeat !== before.repeat) after.repeatDay = null;
  if (after.status !== before.status) Object.assign(after, { doneAt: now, doneBy: viewer.id });
  return withNotice(before, after, reason, viewer, now);
}

/** The task that follows a repeating one. Its date follows from the due date, not from the day it was done. */
export function nextOccurrence(task: Task): NewValuesOf<typeof tasks.own> | null {
  if (task.repeat === 'none') return null;
  const repeatDay = task.repeatDay ?? dayOfMonth(task.dueDate);
  return {
    ...pick(task, ['title', 'assigneeId', 'linkedType', 'linkedId', 'repeat', 'reminderDays']),
    dueDate: nextDueDate(task.dueDate, task.repeat, repeatDay),
    repeatDay,
  };
}

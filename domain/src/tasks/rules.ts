import type { NewValuesOf } from '../records/fields';
import { pick } from '../records/input';
import { matches } from '../records/matching';
import { invalid } from '../records/problem';
import { requireStep } from '../records/states';
import type { Instant, Moment } from '../time/dates';
import type { TaskChanges } from './inputs';
import { dayOfMonth, nextDueDate } from './repeat';
import { overdue, type Task, taskStatuses, tasks } from './task';

export const isOverdue = (task: Pick<Task, 'status' | 'dueDate' | 'dueAt'>, moment: Moment) =>
  matches(tasks, task, overdue(moment));

/** Marking done is open to the assignee. Any other change is a manager's. */
export const actionFor = ({ updatedAt: _, status, ...others }: TaskChanges) =>
  status === 'done' && Object.keys(others).length === 0 ? 'complete' : 'update';

const setByTheDeadline = ['title', 'dueDate', 'linkedType', 'linkedId', 'repeat'] as const;

const followsItsSource =
  "This task follows a regulator's deadline. To move or withdraw it, correct the record that raised it.";

export function requireDeletable(task: Task): void {
  if (task.duty) throw invalid('id', followsItsSource);
}

/** The task after an edit by `userId`, or a refusal. */
export function changeTask(before: Task, changes: TaskChanges, userId: string, now: Instant): Task {
  const after = { ...before, ...changes };
  requireStep(taskStatuses, before.status, after.status);
  const fixed = before.duty && setByTheDeadline.find((name) => after[name] !== before[name]);
  if (fixed) throw invalid(fixed, followsItsSource);
  if (after.dueDate !== before.dueDate || after.repeat !== before.repeat) after.repeatDay = null;
  return after.status === before.status ? after : { ...after, doneAt: now, doneBy: userId };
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

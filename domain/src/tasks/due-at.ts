import { invalid } from '../records/problem';
import { atTime, clockTimeOf, type Day, dayOf, type Instant } from '../time/dates';
import { formatDay } from '../time/format';
import type { Task } from './task';

// A task's optional `dueAt` always falls on its `dueDate`, in the organisation's time zone.

export function requireDueAtOnDueDate({ dueAt, dueDate }: { dueAt?: Instant | null; dueDate: Day }, timeZone: string) {
  const expectedDate = dueAt ? dayOf(dueAt, timeZone) : dueDate;
  if (dueDate === expectedDate) return;
  throw invalid('dueDate', `Due date must be the day of the deadline, which is ${formatDay(expectedDate)}.`);
}

/** The same local time as `dueAt`, on `dueDate`. */
export const moveDueAt = (dueAt: Instant | null, dueDate: Day, timeZone: string) =>
  dueAt && atTime(dueDate, clockTimeOf(dueAt, timeZone), timeZone);

/** Updates whichever of `dueAt` and `dueDate` an edit left unchanged. */
export function alignDueFields(before: Task, after: Task, timeZone: string): Task {
  const hasNewDueAt = after.dueAt !== before.dueAt;
  const hasNewDueDate = after.dueDate !== before.dueDate;
  if (hasNewDueAt && hasNewDueDate) requireDueAtOnDueDate(after, timeZone);
  else if (hasNewDueDate) return { ...after, dueAt: moveDueAt(after.dueAt, after.dueDate, timeZone) };
  else if (hasNewDueAt && after.dueAt) return { ...after, dueDate: dayOf(after.dueAt, timeZone) };
  return after;
}

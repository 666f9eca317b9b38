import { invalid } from '../records/problem';
import { atTime, clockTimeOf, type Day, dayOf, type Instant } from '../time/dates';
import { formatDay } from '../time/format';
import type { Task } from './task';

// A task's optional `dueAt` always falls on its `dueDate`, in the organisation's time zone.

/** Returns `dueDate`, or else the day of `dueAt`. Throws a 400 if neither is given or they disagree. */
export function resolveDueDate({ dueAt, dueDate }: { dueAt?: Instant | null; dueDate?: Day | null }, timeZone: string) {
  const expectedDate = dueAt ? dayOf(dueAt, timeZone) : dueDate;
  if (!expectedDate) throw invalid('dueDate', 'Due date is required.');
  if (dueDate && dueDate !== expectedDate) {
    throw invalid('dueDate', `Due date must be the day of the deadline, which is ${formatDay(expectedDate)}.`);
  }
  return expectedDate;
}

/** The same local time as `dueAt`, on `dueDate`. */
export const moveDueAt = (dueAt: Instant | null, dueDate: Day, timeZone: string) =>
  dueAt && atTime(dueDate, clockTimeOf(dueAt, timeZone), timeZone);

/** Updates whichever of `dueAt` and `dueDate` an edit left unchanged. */
export function alignDueFields(before: Task, after: Task, timeZone: string): Task {
  const hasNewDueAt = after.dueAt !== before.dueAt;
  const hasNewDueDate = after.dueDate !== before.dueDate;
  if (hasNewDueAt && after.dueAt) {
    const dueDate = resolveDueDate({ dueAt: after.dueAt, dueDate: hasNewDueDate ? after.dueDate : null }, timeZone);
    return { ...after, dueDate, repeatDay: dueDate === before.dueDate ? after.repeatDay : null };
  }
  return hasNewDueDate ? { ...after, dueAt: moveDueAt(after.dueAt, after.dueDate, timeZone) } : after;
}

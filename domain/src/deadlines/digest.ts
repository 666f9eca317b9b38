import { type KeyDate, type KeyDates, registrationDateKind } from '../dashboard/dashboard';
import { counted } from '../records/wording';
import { isOverdue } from '../tasks/rules';
import { type Task, tasks } from '../tasks/task';
import { addDays, atTime, type Day, dayOf, type Instant, type Moment } from '../time/dates';
import { expiringWithinDays } from '../workers/credentials';

export const morningOf = (day: Day, timeZone: string) => atTime(day, '07:00', timeZone);

export function morningAfter(at: Instant, timeZone: string): Instant {
  const day = dayOf(at, timeZone);
  return morningOf(at < morningOf(day, timeZone) ? day : addDays(day, 1), timeZone);
}

/** The fields by which open tasks are counted for a digest. */
export const digestFields = ['dueDate', 'dueAt', 'reminderDays'] as const;

type TaskGroup = Pick<Task, (typeof digestFields)[number]> & { count: number };

const taskLabels = ['Overdue', 'Due today', 'Coming up'] as const;

/** Returns undefined for open tasks that today's digest omits. */
export function getDigestLabel(group: TaskGroup, moment: Moment): (typeof taskLabels)[number] | undefined {
  if (isOverdue({ ...group, status: 'open' }, moment)) return 'Overdue';
  if (group.dueDate === moment.today) return 'Due today';
  return group.dueDate === addDays(moment.today, group.reminderDays) ? 'Coming up' : undefined;
}

/** `Overdue: 2 tasks`. It gives only counts, because a title is record content. */
export function formatTaskLines(groups: readonly TaskGroup[], moment: Moment): string[] {
  return taskLabels.flatMap((label) => {
    const labelledGroups = groups.filter((group) => getDigestLabel(group, moment) === label);
    const taskCount = labelledGroups.reduce((sum, { count }) => sum + count, 0);
    return taskCount > 0 ? `${label}: ${counted(taskCount, tasks.noun)}` : [];
  });
}

/** A registration date's title is the product's own text, so unlike a record's title it may go in an e-mail. */
const isRegistrationDate = ({ what }: KeyDate) => what === registrationDateKind;

/** `Credential expires today: 2`, for each kind of key date except tasks. A truncated list gives lower bounds. */
export function formatKeyDateLines({ items, more: isTruncated }: KeyDates, today: Day): string[] {
  const dueDates = items.filter(({ day, path }) => day === today && !path.startsWith('/tasks'));
  const kinds = dueDates.filter((date) => !isRegistrationDate(date)).map(({ what }) => what);
  const prefix = isTruncated ? 'at least ' : '';
  return [
    ...[...new Set(kinds)].map((kind) => `${kind} today: ${prefix}${kinds.filter((what) => what === kind).length}`),
    ...dueDates.filter(isRegistrationDate).map(({ title }) => `Today: ${title}`),
  ];
}

/** The expiry dates that a worker is warned of today: 30 days ahead, 7 days ahead, and today. */
export const listExpiryWarningDays = (today: Day) => [expiringWithinDays, 7, 0].map((days) => addDays(today, days));

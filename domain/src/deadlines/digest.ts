import { type KeyDate, registrationDateKind } from '../dashboard/dashboard';
import { counted } from '../records/wording';
import { type Task, tasks } from '../tasks/task';
import { addDays, atTime, type Day, dayOf, type Instant } from '../time/dates';
import { expiringWithinDays } from '../workers/credentials';

export const morningOf = (day: Day, timeZone: string) => atTime(day, '07:00', timeZone);

export function morningAfter(at: Instant, timeZone: string): Instant {
  const day = dayOf(at, timeZone);
  return morningOf(at < morningOf(day, timeZone) ? day : addDays(day, 1), timeZone);
}

type Tally = Pick<Task, 'dueDate' | 'reminderDays'> & { count: number };

/** What a digest says of these open tasks: counts alone, since a title is a record's content. */
export function taskLines(tallies: readonly Tally[], today: Day): string[] {
  const line = (label: string, fits: (tally: Tally) => boolean) => {
    const total = tallies.filter(fits).reduce((sum, { count }) => sum + count, 0);
    return total > 0 ? [`${label}: ${counted(total, tasks.noun)}`] : [];
  };
  return [
    ...line('Overdue', ({ dueDate }) => dueDate < today),
    ...line('Due today', ({ dueDate }) => dueDate === today),
    ...line('Coming up', ({ dueDate, reminderDays }) => reminderDays > 0 && addDays(today, reminderDays) === dueDate),
  ];
}

/** A registration date's title is the product's own text, so unlike a record's title it may go in an e-mail. */
const isRegistrationDate = ({ what }: KeyDate) => what === registrationDateKind;

/** `Credential expires today: 2`, for each kind of key date but tasks, which have lines of their own. */
export function formatKeyDateLines(dates: readonly KeyDate[], today: Day): string[] {
  const dueDates = dates.filter(({ day, path }) => day === today && !path.startsWith('/tasks'));
  const kinds = dueDates.filter((date) => !isRegistrationDate(date)).map(({ what }) => what);
  return [
    ...[...new Set(kinds)].map((kind) => `${kind} today: ${kinds.filter((what) => what === kind).length}`),
    ...dueDates.filter(isRegistrationDate).map(({ title }) => `Today: ${title}`),
  ];
}

/** The expiry dates that a worker is warned of today: 30 days ahead, 7 days ahead, and today. */
export const listExpiryWarningDays = (today: Day) => [expiringWithinDays, 7, 0].map((days) => addDays(today, days));

import { counted } from '../records/wording';
import type { Instant } from '../time/dates';

/** Admins are told when a report has waited this long for a manager, and when a deadline has this long left. */
export const escalationHours = { unattended: 12, deadlineNear: 4 } as const;

const units = [
  { minutes: 1440, one: 'day', many: 'days' },
  { minutes: 60, one: 'hour', many: 'hours' },
  { minutes: 1, one: 'minute', many: 'minutes' },
];

/** `2 days 3 hours`. It rounds down, so that nobody is promised time that they do not have. */
export function timeBetween(a: Instant, b: Instant): string {
  let left = Math.floor(Math.abs(Date.parse(a) - Date.parse(b)) / 60_000);
  const parts: string[] = [];
  for (const unit of units.filter(({ minutes }) => minutes <= left).slice(0, 2)) {
    if (left >= unit.minutes) parts.push(counted(Math.floor(left / unit.minutes), unit));
    left %= unit.minutes;
  }
  return parts.join(' ') || 'Less than a minute';
}

export const countdown = (dueAt: Instant, now: Instant) =>
  `${timeBetween(dueAt, now)} ${now < dueAt ? 'left' : 'overdue'}`;

import { DateTime, Info } from 'luxon';
import { memoise } from '../records/memoise';
import { clockTimeOf, type Day, dayOf, daysBetween, type Instant, localPartsOf, type Moment } from './dates';

// The patterns are Australian. The locale only supplies names, and this one is built into luxon,
// so every device spells them alike.
const locale = 'en-US';
const calendar = (day: Day) => DateTime.fromMillis(Date.parse(day), { zone: 'utc', locale });
const months = Info.months('short', { locale });

const maxCachedDayCount = 5000;

/** `5 Oct 2026` */
export const formatDay = memoise(
  (day: Day) => `${Number(day.slice(8, 10))} ${months[Number(day.slice(5, 7)) - 1]} ${day.slice(0, 4)}`,
  maxCachedDayCount,
);

/** `Mon 5 Oct` */
export const formatWeekday = (day: Day) => calendar(day).toFormat('ccc d LLL');

/** `October 2026` */
export const formatMonth = (day: Day) => calendar(day).toFormat('LLLL yyyy');

/** `15:15` becomes `3:15 pm`. */
const formatClockTime = memoise((time) => {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'am' : 'pm'}`;
});

/** `3:15 pm` */
export const formatTime = (at: Instant, timeZone: string) => formatClockTime(clockTimeOf(at, timeZone));

/** `5 Oct 2026, 3:15 pm` */
export function formatInstant(at: Instant, timeZone: string): string {
  const { day, time } = localPartsOf(at, timeZone);
  return `${formatDay(day)}, ${formatClockTime(time)}`;
}

/** `yesterday`, `today`, `tomorrow`, or else the date. */
export const formatNearDay = (day: Day, today: Day) =>
  ['yesterday', 'today', 'tomorrow'][daysBetween(today, day) + 1] ?? formatDay(day);

/** `tomorrow, 3:15 pm` */
export const formatNearInstant = (at: Instant, { today, timeZone }: Moment) =>
  `${formatNearDay(dayOf(at, timeZone), today)}, ${formatTime(at, timeZone)}`;

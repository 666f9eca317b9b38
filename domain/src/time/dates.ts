import { DateTime } from 'luxon';

/** A calendar date with no time or zone: `2027-01-31`. Compares as text. */
export type Day = string;

/** A moment in UTC, to the millisecond: `2027-01-31T04:15:00.000Z`. Compares as text. */
export type Instant = string;

const dayMs = 86_400_000;
const dayShape = /^(19|2\d)\d\d-\d\d-\d\d$/;
const timeShape = /^T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

const dayAt = (ms: number): Day => new Date(ms).toISOString().slice(0, 10);

export const twoDigits = (number: number) => (number < 10 ? `0${number}` : `${number}`);

/** Whether the text is a real date between the years 1900 and 2999. */
export function isDay(text: string): boolean {
  if (!dayShape.test(text)) return false;
  const ms = Date.parse(text);
  return !Number.isNaN(ms) && dayAt(ms) === text;
}

/** Reads an ISO 8601 time that states its offset. One without an offset is ambiguous, and gives null. */
export function parseInstant(text: string): Instant | null {
  return isDay(text.slice(0, 10)) && timeShape.test(text.slice(10)) ? new Date(text).toISOString() : null;
}

export const addDays = (day: Day, days: number): Day => dayAt(Date.parse(day) + days * dayMs);

/** Calendar months. A day that the month reached does not have becomes its last. */
export const addMonths = (day: Day, months: number): Day =>
  dayAt(DateTime.fromMillis(Date.parse(day), { zone: 'utc' }).plus({ months }).toMillis());

export const daysBetween = (from: Day, to: Day) => (Date.parse(to) - Date.parse(from)) / dayMs;

export const addMilliseconds = (at: Instant, ms: number): Instant => new Date(Date.parse(at) + ms).toISOString();

export const addMinutes = (at: Instant, minutes: number) => addMilliseconds(at, minutes * 60_000);

/** Elapsed hours, whatever daylight saving does to the clocks meanwhile. */
export const addHours = (at: Instant, hours: number) => addMinutes(at, hours * 60);

const mostDaysRemembered = 20_000;
const offsetsByZone = new Map<string, Map<number, number>>();

const askOffset = (ms: number, zone: string) => DateTime.fromMillis(ms, { zone }).offset;

function offsetAsDayBegins(dayNumber: number, zone: string): number {
  let offsets = offsetsByZone.get(zone);
  if (!offsets || offsets.size > mostDaysRemembered) {
    offsets = new Map();
    offsetsByZone.set(zone, offsets);
  }
  if (!offsets.has(dayNumber)) offsets.set(dayNumber, askOffset(dayNumber * dayMs, zone));
  return offsets.get(dayNumber) as number;
}

/** Minutes ahead of UTC. Asking the zone is slow, so it is asked once for each day on which the clocks do not change. */
export function offsetAt(ms: number, timeZone: string): number {
  const dayNumber = Math.floor(ms / dayMs);
  const offset = offsetAsDayBegins(dayNumber, timeZone);
  return offset === offsetAsDayBegins(dayNumber + 1, timeZone) ? offset : askOffset(ms, timeZone);
}

/** What the zone's calendars and clocks show at that instant: `2027-01-31T15:15:00`. */
export function wallClockOf(at: Instant, timeZone: string): string {
  const ms = Date.parse(at);
  const shown = new Date(ms + offsetAt(ms, timeZone) * 60_000);
  const day = `${shown.getUTCFullYear()}-${twoDigits(shown.getUTCMonth() + 1)}-${twoDigits(shown.getUTCDate())}`;
  return `${day}T${twoDigits(shown.getUTCHours())}:${twoDigits(shown.getUTCMinutes())}:${twoDigits(shown.getUTCSeconds())}`;
}

export const dayOf = (at: Instant, timeZone: string): Day => wallClockOf(at, timeZone).slice(0, 10);

/** The instant at which the zone's clocks show `time` (`HH:mm`) on that day. */
export const atTime = (day: Day, time: string, timeZone: string): Instant =>
  DateTime.fromISO(`${day}T${time}`, { zone: timeZone }).toJSDate().toISOString();

/** What the zone's clocks show at that instant, as `HH:mm`. */
export const clockTimeOf = (at: Instant, timeZone: string) => wallClockOf(at, timeZone).slice(11, 16);

export const startOfDay = (day: Day, timeZone: string) => atTime(day, '00:00', timeZone);

export const endOfDay = (day: Day, timeZone: string) => addMilliseconds(startOfDay(addDays(day, 1), timeZone), -1);

/** The time by which a rule judges, as the organisation sees it. */
export interface Moment {
  now: Instant;
  today: Day;
  timeZone: string;
  /** Set when records are read as they stood at a past instant. */
  asAt?: Instant;
}

export const momentAt = (now: Instant, timeZone: string): Moment => ({ now, today: dayOf(now, timeZone), timeZone });

/** A run of the organisation's days, both ends included, with its first and last instant. */
export interface Period {
  from: Day;
  to: Day;
  start: Instant;
  end: Instant;
}

export const periodOf = (from: Day, to: Day, timeZone: string): Period => ({
  from,
  to,
  start: startOfDay(from, timeZone),
  end: endOfDay(to, timeZone),
});

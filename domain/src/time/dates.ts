import { DateTime } from 'luxon';
import { memoise } from '../records/memoise';

/** A calendar date with no time or zone: `2027-01-31`. Compares as text. */
export type Day = string;

/** A moment in UTC, to the millisecond: `2027-01-31T04:15:00.000Z`. Compares as text. */
export type Instant = string;

export const dayMs = 86_400_000;
const dayShape = /^(19|2\d)\d\d-\d\d-\d\d$/;
const timeShape = /^T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

const dayAt = (ms: number): Day => new Date(ms).toISOString().slice(0, 10);

const twoDigits = (number: number) => (number < 10 ? `0${number}` : `${number}`);

/** Whether the text is a real date between the years 1900 and 2999. */
export function isDay(text: string): boolean {
  if (!dayShape.test(text)) return false;
  // Depending on the engine, an out-of-range day or month gives an invalid date or overflows into the next unit.
  const date = new Date(text);
  return date.getUTCDate() === Number(text.slice(8)) && date.getUTCMonth() + 1 === Number(text.slice(5, 7));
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

/** One UTC day in one zone. It has no `offset` if the clocks change during it. */
interface ZonedDay {
  offset?: number;
  yesterdayToTomorrow: Day[];
}

const mostDaysRemembered = 20_000;
const daysByZone = new Map<string, Map<number, ZonedDay>>();

const askOffset = (ms: number, zone: string) => Math.round(DateTime.fromMillis(ms, { zone }).offset);

const readTwoDigits = (text: string, index: number) =>
  (text.charCodeAt(index) - 48) * 10 + text.charCodeAt(index + 1) - 48;

/** A zone lookup is slow and an export formats millions of instants, so the result is cached for each UTC day. */
function getZonedDay(at: Instant, zone: string): ZonedDay {
  let days = daysByZone.get(zone);
  if (!days || days.size > mostDaysRemembered) {
    days = new Map();
    daysByZone.set(zone, days);
  }
  const yyyymmdd =
    readTwoDigits(at, 0) * 1e6 + readTwoDigits(at, 2) * 1e4 + readTwoDigits(at, 5) * 100 + readTwoDigits(at, 8);
  let zonedDay = days.get(yyyymmdd);
  if (!zonedDay) {
    const utcDay = at.slice(0, 10);
    const [first, last] = [0, dayMs].map((ms) => askOffset(Date.parse(utcDay) + ms, zone));
    zonedDay = {
      offset: first === last ? first : undefined,
      yesterdayToTomorrow: [-1, 0, 1].map((step) => addDays(utcDay, step)),
    };
    days.set(yyyymmdd, zonedDay);
  }
  return zonedDay;
}

const dayMinutes = 24 * 60;

/** `HH:mm`, by the minute of the day. */
const clockFaces = Array.from(
  { length: dayMinutes },
  (_, minute) => `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`,
);

/** What the zone's calendars and clocks show at that instant, and how far from UTC they are: `+09:30`. */
export function localPartsOf(at: Instant, timeZone: string) {
  const utc = at.endsWith('Z') ? at : new Date(at).toISOString();
  const { offset = askOffset(Date.parse(utc), timeZone), yesterdayToTomorrow } = getZonedDay(utc, timeZone);
  const sinceYesterday = dayMinutes + readTwoDigits(utc, 11) * 60 + readTwoDigits(utc, 14) + offset;
  return {
    day: yesterdayToTomorrow[Math.floor(sinceYesterday / dayMinutes)] as Day,
    time: clockFaces[sinceYesterday % dayMinutes] as string,
    seconds: utc.slice(17, 19),
    offset: `${offset < 0 ? '-' : '+'}${clockFaces[Math.abs(offset)]}`,
  };
}

/** `2027-01-31T15:15:00` */
export function wallClockOf(at: Instant, timeZone: string): string {
  const { day, time, seconds } = localPartsOf(at, timeZone);
  return `${day}T${time}:${seconds}`;
}

export const dayOf = (at: Instant, timeZone: string): Day => localPartsOf(at, timeZone).day;

/** The instant at which the zone's clocks show `time` (`HH:mm`) on that day. */
export const atTime = (day: Day, time: string, timeZone: string): Instant =>
  DateTime.fromISO(`${day}T${time}`, { zone: timeZone }).toJSDate().toISOString();

/** What the zone's clocks show at that instant, as `HH:mm`. */
export const clockTimeOf = (at: Instant, timeZone: string) => localPartsOf(at, timeZone).time;

const maxDayStartCount = 1000;

// Memoised, because finding a zone's offset is slow and a trend needs the start of each month.
const getDayStarts = memoise((timeZone) => memoise((day) => atTime(day, '00:00', timeZone), maxDayStartCount));

export const startOfDay = (day: Day, timeZone: string) => getDayStarts(timeZone)(day);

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

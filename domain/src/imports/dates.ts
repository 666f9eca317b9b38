import { Info } from 'luxon';
import { memoise } from '../records/memoise';
import { addDays, atTime, type Day, dayMs, type Instant, isDay, startOfDay } from '../time/dates';

/** `error` and `notice` complete a sentence that starts with the quoted cell. */
export type ParseResult<T> = { value: T; notice?: string; error?: undefined } | { error: string; value?: undefined };

export interface DateOptions {
  monthFirst?: boolean;
  /** The latest year that a two-digit year can stand for. */
  maxYear?: number;
  /** The offset of a time that states none. */
  defaultOffset?: string;
}

export interface DateTimeParts {
  day: Day;
  /** `HH:mm:ss` */
  time?: string;
  /** `Z` or `+10:00` */
  offset?: string;
}

const maxTextLength = 80;
const monthNames = Info.months('long', { locale: 'en-US' }).map((name) => name.toLowerCase());
const weekdayPattern = /\b(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b/g;
const notADate = { error: 'is not a date' };
const notATime = { error: 'is not a time of day' };

const padNumber = (value: string | number) => String(value).padStart(2, '0');

/** 1 to 12, or 0 for any other word. */
const getMonthNumber = (word: string) =>
  word.length < 3 ? 0 : monthNames.findIndex((name) => name.startsWith(word)) + 1;

function splitDate(text: string): string[] {
  const normalised = text
    .toLowerCase()
    .replace(weekdayPattern, '')
    .replace(/['’](?=\d\d$)/, '')
    .replace(/(\d)(st|nd|rd|th)\b|\bof\b/g, '$1');
  return normalised.match(/[a-z]+|\d+|[^\s,./\\()–-]/g) ?? [];
}

function buildDay(year: string, month: string | number, dayOfMonth: string, maxYear: number): Day | undefined {
  const century = 2000 + Number(year) > maxYear ? '19' : '20';
  const day = `${year.length === 2 ? century : ''}${year}-${padNumber(month)}-${padNumber(dayOfMonth)}`;
  return isDay(day) ? day : undefined;
}

function parseThreeParts([first = '', second = '', third = '']: string[], options: DateOptions): ParseResult<Day> {
  const { monthFirst = false, maxYear = 2069 } = options;
  const isYearFirst = /^\d{4}$/.test(first);
  const isMonthFirst = getMonthNumber(first) > 0 || (monthFirst && !getMonthNumber(second));
  let [dayOfMonth, month, year] = [first, second, third];
  if (isYearFirst) [year, month, dayOfMonth] = [first, second, third];
  else if (isMonthFirst) [month, dayOfMonth] = [first, second];

  const monthNumber = getMonthNumber(month) || Number(month);
  if ([dayOfMonth, monthNumber, year].some((part) => Number.isNaN(Number(part)))) return notADate;
  // A code such as 3017-2281-9940.
  if (dayOfMonth.length > 2 && monthNumber > 99) return notADate;
  const day = buildDay(year, monthNumber, dayOfMonth, maxYear);
  if (day) return day < '1910' || day > '2100' ? { error: 'has an unlikely year' } : { value: day };
  if (!isYearFirst && !getMonthNumber(month) && buildDay(year, dayOfMonth, month, maxYear)) {
    const [actual, expected] = monthFirst ? ['day', 'month'] : ['month', 'day'];
    return { error: `has the ${actual} first, but this column is read ${expected} first` };
  }
  return { error: 'is not a day in the calendar' };
}

function parseDayParts(parts: string[], options: DateOptions): ParseResult<Day> {
  const [first = '', second = ''] = parts;
  if (parts.length === 3) return parseThreeParts(parts, options);
  if (parts.length === 2 && parts.every((part) => /^\d+$/.test(part) || getMonthNumber(part))) {
    const hasYear = parts.some((part) => Number(part) > 31) || (getMonthNumber(first) > 0 && second.length === 2);
    return { error: hasYear ? 'is a month with no day' : 'needs a day, a month and a year' };
  }
  if (parts.length !== 1) return notADate;
  const compact = /^((?:19|20)\d\d)([01]\d)(\d\d)$/.exec(first) ?? /^(\d\d)(\d\d)((?:19|20)\d\d)$/.exec(first);
  if (compact) return parseThreeParts(compact.slice(1), options);
  return /^(19|20)\d\d$/.test(first) ? { error: 'is a year with no day or month' } : notADate;
}

export const parseDay = (text: string, options: DateOptions) => parseDayParts(splitDate(text), options);

/** Converts a spreadsheet's fraction of a day to `HH:mm:ss`, to the nearest minute. */
const formatDayFraction = (fraction: number) =>
  new Date(Math.min(1439, Math.round(fraction * 1440)) * 60_000).toISOString().slice(11, 19);

export function parseTime(text: string): ParseResult<string> {
  if (text.length > maxTextLength) return notATime;
  const normalised = text
    .toLowerCase()
    .replace(/\(?\b(approx(imately)?|about|around|at)\b\.?\)?|~|ish$|(hrs?|hours|h)\.?$/g, '')
    .replace(/([ap])\.?m\.?/, '$1')
    .trim();
  if (/^(12 ?)?(noon|midday)$/.test(normalised)) return { value: '12:00:00' };
  if (/^(12 ?)?midnight$/.test(normalised)) return { value: '00:00:00' };
  if (/^0\.(\d{3,}|5|75)$/.test(normalised)) return { value: formatDayFraction(Number(normalised)) };

  const [, hourText, minutes, seconds = '00', meridiem] =
    /^(\d{1,2})(?:[:.h]?([0-5]\d)(?:[:.]([0-5]\d)(?:\.\d+)?)?)? ?([ap])?$/.exec(normalised) ?? [];
  if (!hourText) return notATime;
  if (!minutes && !meridiem) return { error: 'needs minutes, or am or pm' };
  let hour = Number(hourText);
  if (hour > 23 || (meridiem === 'a' && hour > 12) || (meridiem === 'p' && hour === 0)) return notATime;
  if (meridiem) hour = (hour % 12) + (meridiem === 'p' ? 12 : 0);
  return { value: `${padNumber(hour)}:${minutes ?? '00'}:${seconds}` };
}

const zoneOffsets: Readonly<Record<string, string>> = {
  z: 'Z',
  utc: 'Z',
  gmt: 'Z',
  aest: '+10:00',
  aedt: '+11:00',
  acst: '+09:30',
  acdt: '+10:30',
  awst: '+08:00',
};

const meridiemSource = String.raw` ?[ap]\.?m\.?`;
const timeSource = String.raw`\d{1,2}[:.]\d\d(?::\d\d(?:\.\d+)?)?(?:${meridiemSource}| ?hrs?)?|\d{1,4}${meridiemSource}|\d{4} ?(?:hrs?)?|noon|midday|midnight`;
const zoneSource = String.raw`${Object.keys(zoneOffsets).join('|')}|[+-](?:0\d|1[0-4])(?::?[0-5]\d)?|(?:gmt|utc)[+-](?:0?\d|1[0-4])(?::?[0-5]\d)?`;
const separatorSource = String.raw`[\s,@–-]*\s(?:(?:at|on|approx\.?|about|around) )*`;
const dateThenTime = new RegExp(
  `^(?<date>.+?\\d)(?:T|${separatorSource})(?<time>${timeSource}) ?(?<zone>${zoneSource})?$`,
  'i',
);
const timeThenDate = new RegExp(`^(?<time>${timeSource})${separatorSource}(?<date>.{6,})$`, 'i');

function parseOffset(zone: string): string {
  const [, sign, hours = '', minutes = '00'] = /([+-])(\d\d??):?(\d\d)?$/.exec(zone) ?? [];
  return zoneOffsets[zone.toLowerCase()] ?? `${sign}${padNumber(hours)}:${minutes}`;
}

const headingZone = /(?<![A-Z])(?:UTC|Utc|(?<![a-z])utc)(?![A-Za-z])(?: ?[+-] ?(?:1[0-4]|0?\d)(?::?[0-5]\d)?)?/;

/** Returns the offset of a heading such as "Created (UTC)" or "Submitted (UTC+10:00)". */
export function findHeadingOffset(heading: string): string | undefined {
  const [zone] = headingZone.exec(heading) ?? [];
  return zone && parseOffset(zone.replaceAll(' ', ''));
}

/** Excel's serial numbers from 1954 to 2064, which remain when a date cell loses its format. */
const serialPattern = /^[2-5]\d{4}(\.\d+)?$/;

function parseSerial(serial: number): ParseResult<DateTimeParts> {
  const day = addDays('1899-12-30', Math.floor(serial));
  const time = Number.isInteger(serial) ? undefined : formatDayFraction(serial % 1);
  return { value: { day, time }, notice: "is read as Excel's number for a date" };
}

/** Parses a date, with a time of day and a zone if it has them. */
export function parseDateTime(text: string, options: DateOptions = {}): ParseResult<DateTimeParts> {
  if (text.length > maxTextLength || !/\d/.test(text)) return notADate;
  if (serialPattern.test(text)) return parseSerial(Number(text));
  const parts = splitDate(text);
  const hasTime = parts.length > 3;
  const groups = hasTime ? (dateThenTime.exec(text) ?? timeThenDate.exec(text))?.groups : undefined;
  const day = groups?.date ? parseDay(groups.date, options) : parseDayParts(parts, options);
  if (day.error !== undefined) return day;
  if (!groups?.time) return { value: { day: day.value } };
  const time = parseTime(groups.time);
  if (time.error) return { error: 'has an impossible time of day' };
  return {
    value: { day: day.value, time: time.value, offset: groups.zone ? parseOffset(groups.zone) : options.defaultOffset },
  };
}

/** What a date formula shows when its input cell is empty: `0/01/1900`, or that day plus a few years. */
export const isEmptyFormulaDate = (text: string) =>
  /^(\d\d?[/.-]\w{1,3}[/.-](1899|190[0-5])|(1899|190[0-5])-\d\d-\d\d|00:00:00)$/.test(text);

/** Captures a day, month and year within other text. */
export const embeddedDate =
  /(?<![\d/])(\d{4}-\d\d-\d\d|\d\d?[/.-]\d\d?[/.-]\d{2,4}|\b\d\d?(?:st|nd|rd|th)?[ -][a-z]{3,9}[ -]\d{2,4})(?![\w/])/i;

const maxCachedDateCount = 10_000;

/** `parseDateTime` with its default options. Memoised, because a sample is tested against many targets, and columns share dates. */
export const parseDefaultDateTime = memoise((text) => parseDateTime(text), maxCachedDateCount);

export const isDateText = (text: string) => !parseDefaultDateTime(text).error;

/** Whether `text` is meant as a date, even an incomplete or impossible one. */
export const resemblesDate = (text: string) => parseDefaultDateTime(text).error !== notADate.error;

/** Whether a numeric date can be read only with its month first. */
export const isMonthFirstDate = (text: string) => /^(0?\d|1[0-2])[/.-](1[3-9]|[2-9]\d)[/.-]\d\d/.test(text);

/** The readings under which a numeric date is valid. Undefined if the order makes no difference. */
export function getDateOrder(text: string): 'dayFirst' | 'monthFirst' | 'ambiguous' | undefined {
  if (isMonthFirstDate(text)) return 'monthFirst';
  const match = /^(\d\d?)[/.-](\d\d?)[/.-]\d\d/.exec(text);
  if (!match) return undefined;
  const first = Number(match[1]);
  const second = Number(match[2]);
  if (first === second || second > 12) return undefined;
  return first > 12 ? 'dayFirst' : 'ambiguous';
}

/** In descending order. No zone changes its offset twice within the longest. */
const offsetSpansInDays = [27, 9, 3, 1];

/** Zone lookups are slow, so a UTC offset is reused throughout any span of days that starts and ends with it. */
export function createInstantConverter(timeZone: string): (parts: DateTimeParts) => Instant {
  const getOffsetMs = memoise((dayNumber) => {
    const day = addDays('1970-01-01', Number(dayNumber));
    return Date.parse(day) - Date.parse(startOfDay(day, timeZone));
  });
  /** Undefined if the offset changes during `day`. */
  const findDayStartMs = memoise((day) => {
    const wallClockMs = Date.parse(day);
    for (const span of offsetSpansInDays) {
      const firstDayNumber = Math.floor(wallClockMs / dayMs / span) * span;
      const offsetMs = getOffsetMs(String(firstDayNumber));
      if (offsetMs === getOffsetMs(String(firstDayNumber + span))) return wallClockMs - offsetMs;
    }
    return undefined;
  });
  const getTimeMs = memoise((time) => Date.parse(`1970-01-01T${time}Z`));

  return ({ day, time = '00:00:00', offset }) => {
    if (offset) return new Date(`${day}T${time}${offset}`).toISOString();
    const dayStartMs = findDayStartMs(day);
    if (dayStartMs === undefined) return atTime(day, time, timeZone);
    return new Date(dayStartMs + getTimeMs(time)).toISOString();
  };
}

/** Unlike `isDateText`, this is false for digits alone, which may be any number. */
export const isFormattedDate = (text: string) => /\D/.test(text) && isDateText(text);

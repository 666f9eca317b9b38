import type { State } from '../organisation/places';
import { addDays, type Day } from '../time/dates';
import { formatDay } from '../time/format';
import type { Holiday, HolidayChange } from './holidays';
import published from './holidays.json' with { type: 'json' };

/** A state's whole-day, state-wide public holidays, as one organisation keeps them. */
export interface Calendar {
  state: State;
  changes: readonly HolidayChange[];
  /** The names by date, for a year that has no published list here. */
  projected(state: State, year: number): Readonly<Record<Day, string>>;
}

export const yearOf = (day: Day) => Number(day.slice(0, 4));

export const isWeekend = (day: Day) => new Date(day).getUTCDay() % 6 === 0;

export const isPublished = (year: number) => published.years.includes(year);

export const sourceOfHolidays = (year: number) =>
  isPublished(year)
    ? `${published.source}, as at ${formatDay(published.asAt)}.`
    : `Holidays in ${year} are worked out from their usual rules, not from a published list.`;

/** The year's weekday holidays in order, with those that the organisation has added or struck out. */
export function holidaysIn({ state, changes, projected }: Calendar, year: number): Holiday[] {
  const listed = isPublished(year) ? published.weekdayHolidays[state] : projected(state, year);
  const all: Holiday[] = [
    ...Object.entries(listed).map(([date, name]) => ({ date, name, change: null })),
    ...changes.filter((own) => own.state === state).map(({ date, name, change }) => ({ date, name, change })),
  ];
  return [...new Map(all.map((holiday) => [holiday.date, holiday])).values()]
    .filter(({ date }) => yearOf(date) === year && !isWeekend(date))
    .sort((a, b) => (a.date < b.date ? -1 : 1));
}

/** Counts from the day after `from`. Answers the days that counted, the last of them, and the holidays passed over. */
export function countBusinessDays(from: Day, count: number, calendar: Calendar) {
  const days: Day[] = [];
  const skipped: Holiday[] = [];
  let last = from;
  let holidays = holidaysIn(calendar, yearOf(from));
  while (days.length < count) {
    last = addDays(last, 1);
    if (last.endsWith('-01-01')) holidays = holidaysIn(calendar, yearOf(last));
    const holiday = holidays.find(({ date, change }) => date === last && change !== 'struck');
    if (holiday) skipped.push(holiday);
    else if (!isWeekend(last)) days.push(last);
  }
  return { days, last, skipped };
}

import * as field from '../records/fields';
import { check, input } from '../records/input';
import { invalid } from '../records/problem';
import { addDays, addMonths, type Day, daysBetween } from '../time/dates';

/** Calendar dates in the organisation's time zone. Both ends are inclusive. */
export interface DateRange {
  from: Day;
  to: Day;
}

const maxRangeYears = 20;

/** Keeps the preceding range within the dates that `isDay` accepts. */
const minFrom = '2000-01-01';

export const dateRangeInput = input({ from: field.date('From'), to: field.date('To') });

const getMonthStart = (day: Day): Day => `${day.slice(0, 7)}-01`;

const getMonthEnd = (day: Day): Day => addDays(addMonths(getMonthStart(day), 1), -1);

export const isWholeMonths = ({ from, to }: DateRange) => from === getMonthStart(from) && to === getMonthEnd(to);

/** Validates `from` and `to`, and clamps `to` to `today`. Throws a 400 that names the invalid field. */
export function parseDateRange(values: { from?: unknown; to?: unknown }, today: Day): DateRange {
  const defaults = getPresetRanges(today).last12Months;
  const { from, to } = check(dateRangeInput, { from: values.from || defaults.from, to: values.to || defaults.to });
  if (from < minFrom) throw invalid('from', 'From cannot be before the year 2000.');
  if (from > today) throw invalid('from', 'From cannot be in the future.');
  if (to < from) throw invalid('to', 'To cannot be before From.');
  const range = { from, to: to > today ? today : to };
  if (range.to >= addMonths(from, maxRangeYears * 12)) {
    throw invalid('from', `Choose a period of at most ${maxRangeYears} years.`);
  }
  return range;
}

/** One range per calendar month. The first and last are clipped to `from` and `to`. */
export function splitIntoMonths({ from, to }: DateRange): DateRange[] {
  const months: DateRange[] = [];
  let start = from;
  while (start <= to) {
    const end = getMonthEnd(start);
    months.push({ from: start, to: end < to ? end : to });
    start = addDays(end, 1);
  }
  return months;
}

/** The range that ends the day before `range`: as many months if `range` is whole months, otherwise as many days. */
export function getPreviousRange(range: DateRange): DateRange {
  const to = addDays(range.from, -1);
  if (isWholeMonths(range)) return { from: addMonths(range.from, -splitIntoMonths(range).length), to };
  return { from: addDays(to, -daysBetween(range.from, range.to)), to };
}

export const presetLabels = {
  last12Months: 'Last 12 months',
  lastMonth: 'Last month',
  lastQuarter: 'Last quarter',
  thisFinancialYear: 'This financial year',
  lastFinancialYear: 'Last financial year',
} as const;

export type PresetName = keyof typeof presetLabels;

/** The Australian financial year starts on 1 July. */
export function getPresetRanges(today: Day): Record<PresetName, DateRange> {
  const monthStart = getMonthStart(today);
  const monthIndex = Number(today.slice(5, 7)) - 1;
  const quarterStart = addMonths(monthStart, -(monthIndex % 3));
  const financialYearStart = addMonths(monthStart, -((monthIndex + 6) % 12));
  const getMonthsBefore = (day: Day, count: number) => ({ from: addMonths(day, -count), to: addDays(day, -1) });
  return {
    last12Months: { from: addMonths(monthStart, -11), to: today },
    lastMonth: getMonthsBefore(monthStart, 1),
    lastQuarter: getMonthsBefore(quarterStart, 3),
    thisFinancialYear: { from: financialYearStart, to: today },
    lastFinancialYear: getMonthsBefore(financialYearStart, 12),
  };
}

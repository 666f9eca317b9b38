import { counted, formatCount } from '../records/wording';
import { formatDay, formatMonth } from '../time/format';
import { type DateRange, isWholeMonths } from './date-range';

/** `45 minutes`, `20 hours`, `3.5 days` */
export function formatDuration(hours: number): string {
  const minutes = Math.round(hours * 60);
  if (minutes < 60) return counted(minutes, { one: 'minute', many: 'minutes' });
  if (hours < 48) return counted(Math.round(hours), { one: 'hour', many: 'hours' });
  return `${formatDecimal(hours / 24)} days`;
}

/** At most one decimal place below 10, and none from 10 up. */
export const formatDecimal = (value: number) =>
  value < 10 ? String(Math.round(value * 10) / 10) : formatCount(Math.round(value));

/** Rounds down, so that only `part === whole` gives 100. */
export const computePercentage = (part: number, whole: number) => Math.floor((part * 100) / whole);

/** `Up 3`, `Down 2 days`, `No change` */
export function formatChange(current: number, previous: number, formatValue = formatCount): string {
  if (formatValue(current) === formatValue(previous)) return 'No change';
  return `${current > previous ? 'Up' : 'Down'} ${formatValue(Math.abs(current - previous))}`;
}

/** `October 2026`, or `1 to 9 Oct 2026` for part of a month. */
export function formatMonthRange(month: DateRange): string {
  if (isWholeMonths(month)) return formatMonth(month.from);
  return month.from === month.to ? formatDay(month.to) : `${Number(month.from.slice(8))} to ${formatDay(month.to)}`;
}

/** An axis label's two lines. The year is shown under the first month and each January. */
export const formatAxisLabel = ({ from }: DateRange, index: number) => ({
  month: formatMonth(from).slice(0, 3),
  year: index === 0 || from.slice(5, 7) === '01' ? from.slice(0, 4) : '',
});

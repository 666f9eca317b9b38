import type { ReportableCategory } from '../incidents/incident';
import type { Duty } from '../tasks/task';
import { addDays, addHours, atTime, clockTimeOf, type Day, dayOf, type Instant } from '../time/dates';
import { formatDay, formatInstant, formatMonth, formatWeekday } from '../time/format';
import { type Calendar, countBusinessDays, isPublished, sourceOfHolidays, yearOf } from './calendar';
import { law } from './law';

/** Something that the provider must give the regulator, by when, and how that was worked out. */
export interface Deadline {
  duty: Duty;
  dueAt: Instant;
  dueDate: Day;
  working: string;
}

/** The calendar and the clock that deadlines are counted by. */
export interface Place extends Calendar {
  timeZone: string;
}

export interface Circumstances {
  awareAt: Instant;
  category: ReportableCategory | null;
  harm: boolean | null;
}

export const byEndOf = (dueDate: Day, timeZone: string) => ({ dueDate, dueAt: atTime(dueDate, '23:59:59', timeZone) });

function inBusinessDays(rule: { businessDays: number; source: string }, from: Day, event: string, place: Place) {
  const { days, last, skipped } = countBusinessDays(from, rule.businessDays, place);
  const named = days.map(formatWeekday);
  const counted = named.length > 5 ? `day 1 is ${named[0]}, day ${named.length} is ${named.at(-1)}` : named.join(', ');
  const skips = skipped.map(({ date, name }) => `; skips ${formatWeekday(date)}, ${name}`).join('');
  const projectedYears = [...new Set(days.map(yearOf))].filter((year) => !isPublished(year));
  const working = [
    `${rule.businessDays} business days in ${place.state} after ${event}: ${counted}${skips}.`,
    ...projectedYears.map(sourceOfHolidays),
    `Source: ${rule.source}.`,
  ];
  return { ...byEndOf(last, place.timeZone), working: working.join(' ') };
}

function afterAwareness(rule: typeof law.followUp | typeof law.onlyNotice, awareAt: Instant, place: Place) {
  const day = dayOf(awareAt, place.timeZone);
  return inBusinessDays(rule, day, `the provider became aware on ${formatDay(day)}`, place);
}

const isPractice = (category: Circumstances['category']) => category === 'unauthorised-restrictive-practice';

/** While the category or the harm is unknown, the shorter clock runs. */
export const needsOneNoticeOnly = ({ category, harm }: Omit<Circumstances, 'awareAt'>) =>
  isPractice(category) && harm === false;

export function firstNoticeDeadline(facts: Circumstances, place: Place): Deadline {
  const [{ awareAt }, { timeZone }] = [facts, place];
  if (needsOneNoticeOnly(facts)) return { duty: 'notify', ...afterAwareness(law.onlyNotice, awareAt, place) };
  const { hours, source } = isPractice(facts.category) ? law.harmfulPractice : law.firstNotice;
  const dueAt = addHours(awareAt, hours);
  const clocksChange = clockTimeOf(dueAt, timeZone) !== clockTimeOf(awareAt, timeZone);
  const working = [
    `${hours} hours after the provider became aware on ${formatInstant(awareAt, timeZone)}.`,
    `Weekends and holidays count${clocksChange ? ', and the clocks change in between' : ''}.`,
    `Source: ${source}.`,
  ];
  return { duty: 'notify', dueAt, dueDate: dayOf(dueAt, timeZone), working: working.join(' ') };
}

export const followUpDeadline = (facts: Circumstances, place: Place): Deadline | null =>
  needsOneNoticeOnly(facts) ? null : { duty: 'follow_up', ...afterAwareness(law.followUp, facts.awareAt, place) };

/** It runs from the day the five-day notice was given, not the day it was due. */
export const finalReportDeadline = (givenOn: Day, place: Place): Deadline => ({
  duty: 'final_report',
  ...inBusinessDays(law.finalReport, givenOn, `the five-day notice was given on ${formatDay(givenOn)}`, place),
});

/** A month goes by its first day. */
const monthOf = (day: Day): Day => `${day.slice(0, 7)}-01`;
const monthAfter = (month: Day) => monthOf(addDays(month, 31));

export const monthlyReportDeadline = (month: Day, place: Place): Deadline => ({
  duty: 'monthly_report',
  ...inBusinessDays(law.monthlyReport, addDays(monthAfter(month), -1), `${formatMonth(month)} ends`, place),
});

/** The months up to this one whose report was not yet past its deadline on the day `since`. */
export function monthsToReport(since: Day, today: Day, place: Place): Day[] {
  const months: Day[] = [];
  for (let month = monthOf(addDays(monthOf(since), -1)); month <= today; month = monthAfter(month)) months.push(month);
  return months.filter((month) => monthlyReportDeadline(month, place).dueDate >= since);
}

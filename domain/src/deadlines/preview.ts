import { DateTime } from 'luxon';
import { incidents, reportableCategories } from '../incidents/incident';
import { timeZones } from '../organisation/places';
import * as field from '../records/fields';
import { type InputOf, input, pick } from '../records/input';
import { invalid } from '../records/problem';
import { type Day, isDay } from '../time/dates';
import {
  type Deadline,
  finalReportDeadline,
  firstNoticeDeadline,
  followUpDeadline,
  monthlyReportDeadline,
  type Place,
} from './deadlines';

const monthlyReport = 'restrictive-practice-monthly-report';

/** The state and time zone are the organisation's unless they are given. */
export const previewInput = input({
  ...pick(incidents.own, ['state', 'harm', 'finalReportRequired']),
  timeZone: field.optional(field.choice('Time zone', timeZones)),
  category: field.choice('Category', { ...reportableCategories, [monthlyReport]: 'Monthly report' }),
  awareAt: field.optional(incidents.own.awareAt),
  month: field.optional(field.text('Month')),
  fiveDayNoticeGivenOn: field.optional(field.date('Five-day notice given on')),
});
export type PreviewInput = InputOf<typeof previewInput>;

export interface Preview {
  /** In local time, with its offset. */
  notifyBy?: string | null;
  followUpBy?: Day | null;
  /** Null while the five-day notice, from which it runs, has not been given. */
  finalReportBy?: Day | null;
  reportBy?: Day;
  deadlines: Deadline[];
}

export function previewDeadlines(asked: PreviewInput, place: Place): Preview {
  const { category, awareAt, harm = null, month, finalReportRequired, fiveDayNoticeGivenOn } = asked;
  if (category === monthlyReport) {
    if (!isDay(`${month}-01`)) throw invalid('month', 'Month must be a year and a month, such as 2027-02.');
    const report = monthlyReportDeadline(`${month}-01`, place);
    return { reportBy: report.dueDate, deadlines: [report] };
  }
  if (!awareAt) throw invalid('awareAt', 'Give the time when the provider became aware.');
  const first = firstNoticeDeadline({ awareAt, category, harm }, place);
  const followUp = followUpDeadline({ awareAt, category, harm }, place);
  const final = finalReportRequired && fiveDayNoticeGivenOn ? finalReportDeadline(fiveDayNoticeGivenOn, place) : null;
  return {
    notifyBy: DateTime.fromISO(first.dueAt, { zone: place.timeZone }).toISO({ suppressMilliseconds: true }),
    followUpBy: followUp?.dueDate ?? null,
    ...(finalReportRequired && { finalReportBy: final?.dueDate ?? null }),
    deadlines: [first, followUp, final].filter((deadline) => deadline !== null),
  };
}

import { type Day, dayOf, periodOf } from '@compliance/domain/time/dates';
import {
  type DateRange,
  getPresetRanges,
  getPreviousRange,
  splitIntoMonths,
} from '@compliance/domain/trends/date-range';
import { type Comparison, type Metric, metrics } from '@compliance/domain/trends/metrics';
import { loadOrganisation, type Reading } from '../context';
import { readingAsAt } from '../records/load';
import { aggregateMetric } from '../trends/trends';
import { type Activity, loadActivity } from './activity';
import { loadSnapshot, type Snapshot } from './snapshot';

export type MonthlyCount = DateRange & { count: number };

/** All that the PDF prints. `organisationName` is its only free text. */
export interface BoardReport {
  organisationName: string;
  /** The date on which the organisation was created. No record has an earlier version. */
  historyStart: Day;
  ranges: Comparison<DateRange>;
  activity: Comparison<Activity>;
  /** As at the end of each range. Null for a range that ends before `historyStart`. */
  snapshots: Comparison<Snapshot | null>;
  /** For the 12 months up to the end of the current range. */
  monthlyCounts: Record<'incidents' | 'complaints', MonthlyCount[]>;
}

async function loadMonthlyCounts(reading: Reading, metric: Metric, lastDay: Day): Promise<MonthlyCount[]> {
  const months = splitIntoMonths(getPresetRanges(lastDay).last12Months);
  const periods = months.map(({ from, to }) => periodOf(from, to, reading.timeZone));
  const aggregates = await aggregateMetric(reading, metric, periods);
  return months.map((month, index) => ({ ...month, count: aggregates[index]?.count ?? 0 }));
}

export async function loadBoardReport(reading: Reading, range: DateRange): Promise<BoardReport> {
  const organisation = await loadOrganisation(reading);
  const historyStart = dayOf(organisation.createdAt, reading.timeZone);
  const previousRange = getPreviousRange(range);

  function loadSnapshotAt(day: Day) {
    if (day < historyStart) return null;
    return loadSnapshot(day === reading.today ? reading : readingAsAt(reading, day));
  }

  return {
    organisationName: organisation.name,
    historyStart,
    ranges: { current: range, previous: previousRange },
    activity: { current: await loadActivity(reading, range), previous: await loadActivity(reading, previousRange) },
    snapshots: { current: await loadSnapshotAt(range.to), previous: await loadSnapshotAt(previousRange.to) },
    monthlyCounts: {
      incidents: await loadMonthlyCounts(reading, metrics.incidents, range.to),
      complaints: await loadMonthlyCounts(reading, metrics.complaints, range.to),
    },
  };
}

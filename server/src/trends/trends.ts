import { type Period, periodOf } from '@compliance/domain/time/dates';
import {
  type DateRange,
  getPreviousRange,
  parseDateRange,
  splitIntoMonths,
} from '@compliance/domain/trends/date-range';
import {
  type Aggregate,
  buildListParams,
  type Metric,
  maxGroupCount,
  metrics,
  type Series,
  type Trends,
  type TrendTopic,
  trendTopics,
} from '@compliance/domain/trends/metrics';
import type { Reading } from '../context';
import type { QueryParams } from '../http/route';
import { buildListFilter } from '../records/list';

function buildPeriods(range: DateRange, timeZone: string) {
  const toPeriod = ({ from, to }: DateRange) => periodOf(from, to, timeZone);
  return {
    current: toPeriod(range),
    previous: toPeriod(getPreviousRange(range)),
    months: splitIntoMonths(range).map(toPeriod),
  };
}

type Periods = ReturnType<typeof buildPeriods>;

/** One aggregate per element of `periods`. */
export function aggregateMetric(reading: Reading, metric: Metric, periods: readonly Period[]): Promise<Aggregate[]> {
  const { register, params, dateField, durationStartField } = metric;
  const where = buildListFilter(reading, register, params);
  return reading.tx.queries.aggregateByPeriod(register, { where, dateField, durationStartField, periods });
}

async function loadSeries(reading: Reading, metric: Metric, periods: Periods): Promise<Series> {
  const previousFilter = buildListFilter(reading, metric.register, buildListParams(metric, periods.previous));
  const [aggregates, previousCount] = await Promise.all([
    aggregateMetric(reading, metric, periods.months),
    reading.tx.count(metric.register, { where: previousFilter }),
  ]);
  const months = periods.months.map(({ from, to }, index) => ({ from, to, ...(aggregates[index] as Aggregate) }));
  return { count: months.reduce((sum, { count }) => sum + count, 0), previousCount, months };
}

const loadGroups = (reading: Reading, metric: Metric, groupFields: readonly string[], periods: Periods) =>
  reading.tx.queries.countLargestGroups(metric.register, {
    where: buildListFilter(reading, metric.register, metric.params),
    dateField: metric.dateField,
    groupFields,
    period: periods.current,
    previousStart: periods.previous.start,
    limit: maxGroupCount,
  });

/** Calls `load` for all `keys` concurrently, and returns the results by key. */
export async function loadByKey<Key extends string, Value>(keys: readonly Key[], load: (key: Key) => Promise<Value>) {
  const entries = await Promise.all(keys.map(async (key) => [key, await load(key)]));
  return Object.fromEntries(entries) as Record<Key, Value>;
}

/** Each call of `runReading` is a transaction on its own connection, so PostgreSQL computes the parts in parallel. */
export async function loadTrends<Topic extends TrendTopic>(
  runReading: <T>(callback: (reading: Reading) => Promise<T>) => Promise<T>,
  topic: Topic,
  dateParams: QueryParams,
): Promise<Trends<Topic>> {
  const { metricNames, groupFields } = trendTopics[topic];
  const { range, periods } = await runReading(async ({ today, timeZone }) => {
    const range = parseDateRange(dateParams, today);
    return { range, periods: buildPeriods(range, timeZone) };
  });
  const [series, groups] = await Promise.all([
    loadByKey(metricNames, (name) => runReading((reading) => loadSeries(reading, metrics[name], periods))),
    runReading((reading) => loadGroups(reading, metrics[metricNames[0]], groupFields, periods)),
  ]);
  return { range, previousRange: getPreviousRange(range), series, groups };
}

import { formatCount } from '@compliance/domain/records/wording';
import { formatDay } from '@compliance/domain/time/format';
import { formatChange } from '@compliance/domain/trends/format';
import type { Comparison } from '@compliance/domain/trends/metrics';
import { type Block, type Cell, type Phrase, type TableColumn, table } from '../pdf/blocks';
import type { Activity, CountsByLabel } from './activity';
import type { BoardReport } from './report';
import type { Snapshot } from './snapshot';

/** One figure of the report, read from an `Activity` or a `Snapshot`. */
export interface Indicator<Source> {
  label: string;
  /** Returns null where the figure is undefined, as for the median of no records. */
  getValue(source: Source): number | null;
  /** Colours the change. Omitted where a rise can be good or bad: more reports can mean better reporting. */
  worseWhen?: 'higher' | 'lower';
  formatValue?(value: number): string;
  /** Defaults to `formatValue`. */
  formatDifference?(difference: number): string;
}

const noValue: Phrase = { text: '–', colour: 'quiet' };
const noChange: Phrase = { text: 'No change', colour: 'quiet' };

/** Formats an indicator's current value, its previous value and the change between them. */
export function compareIndicator<Source>(indicator: Indicator<Source>, sources: Comparison<Source | null>) {
  const { getValue, worseWhen, formatValue = formatCount, formatDifference = formatValue } = indicator;
  const current = sources.current === null ? null : getValue(sources.current);
  const previous = sources.previous === null ? null : getValue(sources.previous);
  const toPhrase = (value: number | null): Phrase => (value === null ? noValue : { text: formatValue(value) });
  const values = { current: toPhrase(current), previous: toPhrase(previous) };
  if (current === null || previous === null) return { ...values, change: null, isWorse: false };
  if (values.current.text === values.previous.text) return { ...values, change: noChange, isWorse: false };

  const isWorse = (current > previous ? 'higher' : 'lower') === worseWhen;
  const change: Phrase = { text: formatChange(current, previous, formatDifference), colour: 'ink' };
  if (worseWhen) change.colour = isWorse ? 'danger' : 'success';
  return { ...values, change, isWorse };
}

const numberColumn: TableColumn = { flex: 1, align: 'right' };

/** A label and three numbers. */
export const comparisonColumns: readonly TableColumn[] = [{ flex: 3 }, numberColumn, numberColumn, numberColumn];

function buildTable<Source>(
  head: readonly string[],
  indicators: readonly Indicator<Source>[],
  sources: Comparison<Source | null>,
): Block[] {
  if (indicators.length === 0) return [];
  const rows = indicators.map((indicator): Cell[] => {
    const { current, previous, change } = compareIndicator(indicator, sources);
    return [indicator.label, current, previous, change ?? noValue];
  });
  return [table([...head, 'Change'], rows, comparisonColumns)];
}

/** Returns no block if `indicators` is empty. */
export const buildActivityTable = (
  { activity }: BoardReport,
  title: string,
  indicators: readonly Indicator<Activity>[],
) => buildTable([title, 'This period', 'Period before'], indicators, activity);

/** Returns no block if `indicators` is empty. */
export const buildSnapshotTable = (
  { ranges, snapshots }: BoardReport,
  title: string,
  indicators: readonly Indicator<Snapshot>[],
) => buildTable([title, formatDay(ranges.current.to), formatDay(ranges.previous.to)], indicators, snapshots);

/** One indicator per label that either source has, in descending order of the current count. */
export function createLabelIndicators<Source>(
  { current, previous }: Comparison<Source | null>,
  getCounts: (source: Source) => CountsByLabel,
): Indicator<Source>[] {
  const labels = new Set([current, previous].flatMap((source) => (source ? [...getCounts(source).keys()] : [])));
  const getCount = (source: Source | null, label: string) => (source ? (getCounts(source).get(label) ?? 0) : 0);
  return [...labels]
    .sort((a, b) => getCount(current, b) - getCount(current, a) || a.localeCompare(b))
    .map((label) => ({ label, getValue: (source) => getCount(source, label) }));
}

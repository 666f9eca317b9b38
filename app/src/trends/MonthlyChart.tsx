import { capitalised, counted, formatCount } from '@compliance/domain/records/wording';
import { formatDecimal, formatDuration, formatMonthRange } from '@compliance/domain/trends/format';
import type { Metric, Series } from '@compliance/domain/trends/metrics';
import { type Column, Section, Table } from '../ui';
import { ColumnChart } from './ColumnChart';
import { buildListHref } from './links';

type Month = Series['months'][number];

interface MonthlyChartProps {
  title: string;
  metric: Metric;
  series: Series;
  asTable: boolean;
}

const formatMedian = ({ medianHours }: Month) => (medianHours === null ? 'None' : formatDuration(medianHours));

function MonthlyTable({ title, metric, series }: MonthlyChartProps) {
  const countTitle = capitalised(metric.register.noun.many);
  const columns: Column<Month>[] = [
    { key: 'month', title: 'Month', flex: 1.2, cell: formatMonthRange },
    { key: 'count', title: countTitle, flex: 1.1, alignEnd: true, cell: ({ count }) => formatCount(count) },
  ];
  if (metric.durationStartField) columns.push({ key: 'median', title: 'Median', alignEnd: true, cell: formatMedian });
  return (
    <Table
      label={title}
      columns={columns}
      rows={series.months}
      keyOf={(month) => month.from}
      linkOf={(month) => buildListHref(metric, month)}
    />
  );
}

export function CountChart(props: MonthlyChartProps) {
  const { title, metric, series, asTable } = props;
  const { count, previousCount } = series;
  const columns = series.months.map((month) => ({
    month,
    segments: [{ value: month.count, fill: { colour: 'accent' } as const }],
    valueLabel: formatCount(month.count),
    description: counted(month.count, metric.register.noun),
    href: buildListHref(metric, month),
  }));
  const hint = `${formatCount(count)} in this period, and ${formatCount(previousCount)} in the period before.`;
  return (
    <Section title={title} hint={hint}>
      {asTable ? <MonthlyTable {...props} /> : <ColumnChart label={title} columns={columns} />}
    </Section>
  );
}

/** `definition` completes the sentence "Median days …". */
export function DurationChart(props: MonthlyChartProps & { definition: string }) {
  const { title, definition, metric, series, asTable } = props;
  const maxHours = Math.max(...series.months.map(({ medianHours }) => medianHours ?? 0));
  const unit = maxHours < 48 ? { name: 'hours', hours: 1 } : { name: 'days', hours: 24 };
  const columns = series.months.map((month) => {
    const value = (month.medianHours ?? 0) / unit.hours;
    const recordCount = counted(month.count, metric.register.noun);
    return {
      month,
      segments: [{ value, fill: { colour: 'info' } as const }],
      valueLabel: month.count > 0 ? formatDecimal(value) : '–',
      description: month.count > 0 ? `${formatDecimal(value)} ${unit.name}, the median of ${recordCount}` : recordCount,
      href: buildListHref(metric, month),
    };
  });
  return (
    <Section title={title} hint={`Median ${asTable ? 'time' : unit.name} ${definition}.`}>
      {asTable ? <MonthlyTable {...props} /> : <ColumnChart label={title} columns={columns} />}
    </Section>
  );
}

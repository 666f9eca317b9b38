import { formatCount } from '@compliance/domain/records/wording';
import { computePercentage, formatMonthRange } from '@compliance/domain/trends/format';
import { metrics, type Trends } from '@compliance/domain/trends/metrics';
import { ListItem, Row, RuledList, Section, Table, Text } from '../ui';
import { ColumnChart, Swatch } from './ColumnChart';
import { buildListHref } from './links';

const outcomes = [
  { metricName: 'noticesOnTime', label: 'On time', fill: { colour: 'info' } },
  { metricName: 'noticesLate', label: 'Late', fill: { colour: 'warning', isHollow: true } },
  { metricName: 'noticesOverdue', label: 'Overdue', fill: { colour: 'danger' } },
] as const;

const formatShare = (part: number, whole: number) => (whole > 0 ? `${computePercentage(part, whole)}%` : '–');

function Legend() {
  return (
    <Row wrap gap={16}>
      {outcomes.map(({ label, fill }) => (
        <Row key={label}>
          <Swatch fill={fill} height={12} width={12} />
          <Text size="small">{label}</Text>
        </Row>
      ))}
    </Row>
  );
}

export function NoticeCharts({ trends: { range, series }, asTable }: { trends: Trends<'notices'>; asTable: boolean }) {
  const title = 'Notices on time';
  const getCount = (metricName: keyof typeof series, index: number) => series[metricName].months[index]?.count ?? 0;
  const columns = series.noticesDue.months.map((month, index) => {
    const valueLabel = formatShare(getCount('noticesOnTime', index), month.count);
    const outcomeCounts = outcomes.map(
      ({ metricName, label }) => `${getCount(metricName, index)} ${label.toLowerCase()}`,
    );
    return {
      index,
      month,
      segments: outcomes.map(({ metricName, fill }) => ({ value: getCount(metricName, index), fill })),
      valueLabel,
      description: month.count > 0 ? [valueLabel, ...outcomeCounts].join(', ') : 'no notices',
      href: buildListHref(metrics.noticesDue, month),
    };
  });
  const outcomeColumns = outcomes.map(({ metricName, label }) => ({
    key: metricName,
    title: label,
    flex: 0.85,
    alignEnd: true,
    cell: ({ index }: (typeof columns)[number]) => formatCount(getCount(metricName, index)),
  }));

  return (
    <>
      <Section
        title={title}
        hint="Notices and reports to the NDIS Commission, by the month in which they were due, with the share on time. One that is neither given nor due yet is not counted."
      >
        {asTable ? (
          <Table
            label={title}
            rows={columns}
            keyOf={({ month }) => month.from}
            linkOf={({ href }) => href}
            columns={[
              { key: 'month', title: 'Month', flex: 1.15, cell: ({ month }) => formatMonthRange(month) },
              ...outcomeColumns,
            ]}
          />
        ) : (
          <>
            <ColumnChart label={title} columns={columns} />
            <Legend />
          </>
        )}
      </Section>
      <Section title="In the whole period">
        <RuledList label="Notices in the whole period">
          {outcomes.map(({ metricName, label }) => (
            <ListItem
              key={metricName}
              title={`${formatCount(series[metricName].count)} ${label.toLowerCase()}`}
              detail={`${formatCount(series[metricName].previousCount)} in the period before`}
              aside={formatShare(series[metricName].count, series.noticesDue.count)}
              to={buildListHref(metrics[metricName], range)}
            />
          ))}
        </RuledList>
      </Section>
    </>
  );
}

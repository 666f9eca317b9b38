import { formatCount } from '@compliance/domain/records/wording';
import { computePercentage, formatMonthRange } from '@compliance/domain/trends/format';
import { metrics, type Trends } from '@compliance/domain/trends/metrics';
import { StyleSheet, View } from 'react-native';
import { ListItem, Row, RuledList, Section, Table, Text, useTheme } from '../ui';
import { ColumnChart } from './ColumnChart';
import { buildListHref } from './links';

const outcomes = [
  { metricName: 'noticesOnTime', label: 'On time', tone: 'success' },
  { metricName: 'noticesLate', label: 'Late', tone: 'warning' },
  { metricName: 'noticesOverdue', label: 'Overdue', tone: 'danger' },
] as const;

const formatShare = (part: number, whole: number) => (whole > 0 ? `${computePercentage(part, whole)}%` : '–');

function Legend() {
  const theme = useTheme();
  return (
    <Row wrap gap={16}>
      {outcomes.map(({ label, tone }) => (
        <Row key={label}>
          <View style={[styles.swatch, { backgroundColor: theme.tones[tone].text }]} />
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
      segments: outcomes.map(({ metricName, tone }) => ({ value: getCount(metricName, index), colour: tone })),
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
        hint="Notices and reports to the NDIS Commission, by the month in which they were due. One that is neither given nor due yet is not counted."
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
              title={`${formatCount(series[metricName].current.count)} ${label.toLowerCase()}`}
              detail={`${formatCount(series[metricName].previous.count)} in the period before`}
              aside={formatShare(series[metricName].current.count, series.noticesDue.current.count)}
              to={buildListHref(metrics[metricName], range)}
            />
          ))}
        </RuledList>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ swatch: { width: 12, height: 12 } });

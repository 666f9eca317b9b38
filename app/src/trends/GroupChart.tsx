import { counted, formatCount } from '@compliance/domain/records/wording';
import type { DateRange } from '@compliance/domain/trends/date-range';
import { formatChange } from '@compliance/domain/trends/format';
import { type Group, type Metric, maxGroupCount } from '@compliance/domain/trends/metrics';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, makeStyles, Row, RuledList, Section, Stack, Table, Text, Touch } from '../ui';
import { buildListHref } from './links';

interface GroupChartProps {
  title: string;
  metric: Metric;
  groupField: string;
  groups: readonly Group[];
  range: DateRange;
  asTable: boolean;
}

const collapsedRowCount = 8;

export function GroupChart({ title, metric, groupField, groups, range, asTable }: GroupChartProps) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  if (groups.length === 0) return <Section title={title} hint="None in this period or the period before." />;

  const field = metric.register.fields[groupField];
  // Without any earlier record, every group would show a meaningless rise.
  const hasPrevious = groups.some(({ previousCount }) => previousCount > 0);
  const maxCount = Math.max(1, ...groups.map(({ count }) => count));
  const rows = (isExpanded ? groups : groups.slice(0, collapsedRowCount)).map(({ value, count, previousCount }) => ({
    value,
    count,
    label: (field?.kind === 'choice' && field.choices[value]) || value,
    change: hasPrevious ? formatChange(count, previousCount) : '',
    hasRisen: count > previousCount,
    href: buildListHref(metric, range, { [groupField]: value }),
  }));
  const expandLabel = groups.length < maxGroupCount ? `Show all ${groups.length}` : `Show the top ${maxGroupCount}`;

  return (
    <Section title={title} hint={hasPrevious ? 'With the change from the period before.' : undefined}>
      {asTable ? (
        <Table
          label={title}
          rows={rows}
          keyOf={(row) => row.value}
          linkOf={(row) => row.href}
          columns={[
            { key: 'label', title: field?.label ?? '', flex: 1.3, cell: (row) => row.label },
            { key: 'count', title: 'Count', flex: 0.7, alignEnd: true, cell: (row) => formatCount(row.count) },
            { key: 'change', title: 'Change', alignEnd: true, cell: (row) => row.change || '–' },
          ]}
        />
      ) : (
        <RuledList label={title}>
          {rows.map(({ value, label, count, change, hasRisen, href }) => (
            <Touch
              key={value}
              label={[label, change, counted(count, metric.register.noun)].filter(Boolean).join(', ')}
              to={href}
              style={styles.row}
            >
              <Row gap={12}>
                <Stack grow>
                  <Text>{label}</Text>
                </Stack>
                <Text size="small" colour={hasRisen ? 'warning' : 'quiet'}>
                  {change}
                </Text>
                <Text bold>{formatCount(count)}</Text>
              </Row>
              <View style={[styles.bar, { width: `${(count / maxCount) * 100}%` }]} />
            </Touch>
          ))}
        </RuledList>
      )}
      {groups.length > collapsedRowCount && (
        <Row>
          <Button
            label={isExpanded ? 'Show fewer' : expandLabel}
            about={title}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </Row>
      )}
    </Section>
  );
}

const useStyles = makeStyles((theme) => ({
  row: { gap: 4, paddingTop: 6, paddingBottom: 10 },
  bar: { height: 8, backgroundColor: theme.accent },
}));

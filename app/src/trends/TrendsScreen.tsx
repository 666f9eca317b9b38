import { wordPeriod } from '@compliance/domain/exports/export';
import { dayOf } from '@compliance/domain/time/dates';
import { formatDay } from '@compliance/domain/time/format';
import type { DateRange } from '@compliance/domain/trends/date-range';
import type { Series, Trends, TrendTopic } from '@compliance/domain/trends/metrics';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import TableIcon from 'lucide-react-native/icons/table';
import type { ComponentType } from 'react';
import { useRoute, useRouter } from '../navigation';
import { useGet, useSignedIn } from '../sync';
import { Button, Empty, Loaded, Notice, optionsOf, Screen, Stack, Tabs, Text, useDesk } from '../ui';
import { NoticeCharts } from './NoticeCharts';
import { PeriodPicker, useDateRange } from './PeriodPicker';
import { ComplaintCharts, IncidentCharts } from './ReportCharts';

const topicOptions = optionsOf<TrendTopic>({ incidents: 'Incidents', complaints: 'Complaints', notices: 'Notices' });

export function TrendsScreen() {
  const router = useRouter();
  const { query } = useRoute();
  const isDesk = useDesk();
  const range = useDateRange('last12Months');
  const topic = topicOptions.find(({ value }) => value === query.tab)?.value ?? 'incidents';
  const asTable = query.display === 'tables';
  return (
    <Screen
      title="Trends"
      actions={
        <>
          <PeriodPicker range={range} />
          <Button
            label={asTable ? 'Show charts' : 'Show tables'}
            icon={asTable ? ChartColumn : TableIcon}
            iconOnly={!isDesk}
            onPress={() => router.setQuery({ display: asTable ? null : 'tables' })}
          />
        </>
      }
    >
      <Tabs label="Subject" options={topicOptions} value={topic} onChange={(tab) => router.setQuery({ tab })} />
      {topic === 'incidents' && <TopicPanel topic={topic} range={range} asTable={asTable} Charts={IncidentCharts} />}
      {topic === 'complaints' && <TopicPanel topic={topic} range={range} asTable={asTable} Charts={ComplaintCharts} />}
      {topic === 'notices' && <TopicPanel topic={topic} range={range} asTable={asTable} Charts={NoticeCharts} />}
    </Screen>
  );
}

interface TopicPanelProps<Topic extends TrendTopic> {
  topic: Topic;
  range: DateRange;
  asTable: boolean;
  Charts: ComponentType<{ trends: Trends<Topic>; asTable: boolean }>;
}

const hasRecords = <Topic extends TrendTopic>({ series }: Trends<Topic>) =>
  Object.values<Series>(series).some(({ count, previousCount }) => count + previousCount > 0);

function TopicPanel<Topic extends TrendTopic>({ topic, range, asTable, Charts }: TopicPanelProps<Topic>) {
  const trendsQuery = useGet<Trends<Topic>>(`/trends/${topic}`, { ...range });
  return (
    <Loaded query={trendsQuery}>
      {(trends) =>
        hasRecords(trends) ? (
          <Stack gap={32}>
            <IncompleteComparisonNotice previousRange={trends.previousRange} />
            <Charts trends={trends} asTable={asTable} />
            <Text size="small" colour="quiet">
              {`Each bar and row opens its records. The period before is ${wordPeriod(trends.previousRange)}. Records closed as duplicate or spam are left out.`}
            </Text>
          </Stack>
        ) : (
          <Empty
            icon={ChartColumn}
            title={`No ${topic} in this period`}
            message="Choose another period, or come back once some are recorded."
          />
        )
      }
    </Loaded>
  );
}

/** In an organisation's first year, every count rises only because earlier records were kept elsewhere. */
function IncompleteComparisonNotice({ previousRange }: { previousRange: DateRange }) {
  const { createdAt, timeZone } = useSignedIn().organisation;
  const setUpDay = dayOf(createdAt, timeZone);
  if (previousRange.from >= setUpDay) return null;
  return (
    <Notice tone="neutral">
      <Text size="small">
        {`Records here began on ${formatDay(setUpDay)}. Before that day, only records that were imported or entered later are counted.`}
      </Text>
    </Notice>
  );
}

import { metrics, type Trends } from '@compliance/domain/trends/metrics';
import { Deferred, DeferredOnPhone, Grid } from '../ui';
import { GroupChart } from './GroupChart';
import { CountChart, DurationChart } from './MonthlyChart';

export function IncidentCharts({ trends, asTable }: { trends: Trends<'incidents'>; asTable: boolean }) {
  const { range, series, groups } = trends;
  const groupProps = { metric: metrics.incidents, range, asTable };
  return (
    <>
      <CountChart title="Incidents by month" metric={metrics.incidents} series={series.incidents} asTable={asTable} />
      <Grid min={320} gap={32}>
        <GroupChart title="Incidents by type" groupField="type" groups={groups.type} {...groupProps} />
        <DeferredOnPhone>
          <GroupChart title="Incidents by place" groupField="location" groups={groups.location} {...groupProps} />
        </DeferredOnPhone>
      </Grid>
      <Deferred>
        <CountChart
          title="Reportable incidents"
          metric={metrics.reportableIncidents}
          series={series.reportableIncidents}
          asTable={asTable}
        />
        <DurationChart
          title="Time to close"
          definition="from report to closing, by the month of closing"
          metric={metrics.incidentsClosed}
          series={series.incidentsClosed}
          asTable={asTable}
        />
      </Deferred>
    </>
  );
}

export function ComplaintCharts({ trends, asTable }: { trends: Trends<'complaints'>; asTable: boolean }) {
  const { range, series, groups } = trends;
  const groupProps = { metric: metrics.complaints, range, asTable };
  return (
    <>
      <CountChart
        title="Complaints by month"
        metric={metrics.complaints}
        series={series.complaints}
        asTable={asTable}
      />
      <Grid min={320} gap={32}>
        <GroupChart
          title="Who complained"
          groupField="complainantKind"
          groups={groups.complainantKind}
          {...groupProps}
        />
        <GroupChart title="How they complained" groupField="channel" groups={groups.channel} {...groupProps} />
      </Grid>
      <Deferred>
        <DurationChart
          title="Time to acknowledge"
          definition="from receipt to acknowledgement, by the month of acknowledgement"
          metric={metrics.complaintsAcknowledged}
          series={series.complaintsAcknowledged}
          asTable={asTable}
        />
        <DurationChart
          title="Time to close"
          definition="from receipt to closing, by the month of closing"
          metric={metrics.complaintsClosed}
          series={series.complaintsClosed}
          asTable={asTable}
        />
      </Deferred>
    </>
  );
}

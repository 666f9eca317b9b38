import { formatInstant } from '@compliance/domain/time/format';
import { type QueuedReport, useSignedIn } from '../sync';
import { Badge, ListItem, RuledList, Text } from '../ui';
import { badgeOf, getReportExcerpt, isUntold, reportWords } from './words';

export function ReportList({ reports }: { reports: readonly QueuedReport[] }) {
  const { timeZone } = useSignedIn().organisation;
  return (
    <RuledList>
      {reports.map((report) => (
        <ListItem
          key={report.clientId}
          to={`/outbox/${report.clientId}`}
          title={`${report.receipt?.reference ?? reportWords[report.register].name} · ${formatInstant(report.reportedAt, timeZone)}`}
          excerpt={getReportExcerpt(report)}
          detail={report.refusal && <Text colour="danger">{report.refusal.message}</Text>}
          badges={
            <>
              <Badge {...badgeOf(report)} />
              {isUntold(report) && <Badge label="Nobody has been told yet" tone="danger" />}
            </>
          }
        />
      ))}
    </RuledList>
  );
}

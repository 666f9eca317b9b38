import type { Report } from '@compliance/domain/records/report';
import type { Steps } from '@compliance/domain/records/states';
import { getRecordWording, wordInstant } from '@compliance/domain/records/wording';
import type { Instant } from '@compliance/domain/time/dates';
import { seesRestricted } from '@compliance/domain/users/roles';
import { useSignedIn } from '../../sync';
import { Section, Timeline, type TimelineItem } from '../../ui';
import { usePeople } from '../people';
import { useWording } from '../wording';

const senders: Partial<Record<Report['source'], string>> = { import: 'Imported', public: 'From the public page' };

interface StatusTimelineProps {
  report: Report;
  statuses: Steps<string>;
  /** When it reached the statuses that have no step on record: the first, and any before an import. */
  times: Readonly<Record<string, Instant | null>>;
}

/** Where a report has got to. Staff see the steps without who took them or when. */
export function StatusTimeline({ report, statuses, times }: StatusTimelineProps) {
  const [{ user }, { nameOf }] = [useSignedIn(), usePeople()];
  const wording = getRecordWording(useWording(), report);
  const order = Object.keys(statuses);
  const reached = report.status === 'closed' ? order.length : order.indexOf(report.status);

  function whoAndWhen(status: string) {
    const step = status === order[0] ? undefined : report.steps.filter((taken) => taken.status === status).at(-1);
    const who = status === order[0] ? (senders[report.source] ?? nameOf(report.reporterId)) : nameOf(step?.userId);
    const at = step?.at ?? times[status];
    return [who, at && wordInstant(at, wording)].filter(Boolean).join(' · ');
  }

  const items = Object.entries(statuses).map(
    ([status, title], index): TimelineItem => ({
      key: status,
      title: status === 'closed' && report.closedAs ? `Closed as ${report.closedAs}` : title,
      detail: seesRestricted(user) && index <= reached ? whoAndWhen(status) : undefined,
      state: index < reached ? 'done' : index === reached ? 'current' : 'ahead',
    }),
  );
  return (
    <Section title="Status">
      <Timeline label="Status" items={report.closedAs ? items.filter(({ detail }) => detail) : items} />
    </Section>
  );
}

import { isExemptFromDeadlines } from '@compliance/domain/incidents/duties';
import type { Incident } from '@compliance/domain/incidents/incident';
import { type Task, tasks } from '@compliance/domain/tasks/task';
import { formatNearInstant } from '@compliance/domain/time/format';
import { seesRestricted } from '@compliance/domain/users/roles';
import { useAsAt, useCan, useMoment, useWords } from '../records';
import { type ReadArguments, useList, useSignedIn } from '../sync';
import { Failed, Heading, Loading, Notice, Row, RuledList, Section, Stack, Text } from '../ui';
import { Countdown } from './Countdown';
import { DutyActions } from './DutyActions';

/** Why a deadline that may be owed has no task yet. */
function notYetCounted(incident: Incident, duties: Task[]): string | false {
  if (isExemptFromDeadlines(incident)) {
    return incident.status === 'closed'
      ? 'This incident was imported and is closed, so no deadline is counted for it.'
      : 'This incident was imported. Its deadlines are counted once a manager has begun the review.';
  }
  if (!incident.reviewedAt) return 'The five-day deadline is added once a manager has begun the review.';
  return (
    incident.finalReportRequired &&
    !duties.some(({ duty }) => duty === 'final_report') &&
    "The final report's deadline is added once the five-day notice is marked done."
  );
}

export function useDeadlinesRead(incidentId: string): ReadArguments {
  const isAllowed = seesRestricted(useSignedIn().user);
  return [isAllowed ? '/tasks' : null, { linkedId: incidentId, view: 'regulator', asAt: useAsAt() }];
}

export function IncidentDeadlines({ incident }: { incident: Incident }) {
  const list = useList<Task>(...useDeadlinesRead(incident.id));
  if (!incident.reportable && list.items.length === 0) return null;
  const pending = incident.reportable && !list.loading && !list.error && notYetCounted(incident, list.items);
  return (
    <Section title="Notices to the Commission">
      {list.loading && <Loading />}
      {list.error && <Failed error={list.error} onRetry={list.refetch} />}
      <RuledList label="Deadlines">
        {list.items.map((task) => (
          <Deadline key={task.id} task={task} />
        ))}
      </RuledList>
      {pending && <Notice>{pending}</Notice>}
    </Section>
  );
}

function Deadline({ task }: { task: Task }) {
  const [moment, word, can] = [useMoment(), useWords(tasks), useCan(tasks, task)];
  const due = task.dueAt && `${task.status === 'open' ? 'Due' : 'Was due'} ${formatNearInstant(task.dueAt, moment)}`;
  const given = `Given ${word(task, 'noticeGivenAt')} by ${word(task, 'noticeGivenBy')}`;
  const reference = task.commissionReference && `Commission's reference ${task.commissionReference}`;
  const facts = task.status === 'open' ? [due, word(task, 'assigneeId')] : [given, reference, due];
  return (
    <Stack gap={12} style={{ paddingVertical: 12 }}>
      <Stack gap={4}>
        <Row wrap>
          <Heading level={3}>{task.title}</Heading>
          <Countdown task={task} />
        </Row>
        <Text selectable>{facts.filter(Boolean).join(' · ')}</Text>
        <Text size="small" colour="quiet">
          {task.working}
        </Text>
      </Stack>
      {can('update') && (
        <Row wrap>
          <DutyActions task={task} among />
        </Row>
      )}
    </Stack>
  );
}

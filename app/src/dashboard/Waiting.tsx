import { complaints } from '@compliance/domain/complaints/complaint';
import { incidents } from '@compliance/domain/incidents/incident';
import { policies } from '@compliance/domain/policies/policy';
import { may } from '@compliance/domain/records/access';
import type { Page } from '@compliance/domain/records/listing';
import type { BaseRecord, Register } from '@compliance/domain/records/register';
import { tasks } from '@compliance/domain/tasks/task';
import { workers } from '@compliance/domain/workers/worker';
import { hrefOf } from '../navigation';
import { useMoment } from '../records/moment';
import { useGet, useSignedIn } from '../sync';
import { DueBadge } from '../tasks/DueBadge';
import { Badge, Failed, Link, ListItem, type ListItemProps, Loading, RuledList, Section, Text } from '../ui';

const mostOfEach = 5;

interface Queue<R> {
  wanted: boolean;
  params: Record<string, string>;
  /** Finishes "See all 12 …". */
  all: string;
  item(record: R): Partial<ListItemProps>;
}

/** The first few of one list, and a link to the rest. */
function useQueue<R extends BaseRecord>(register: Register<R>, { wanted, params, all, item }: Queue<R>) {
  const path = `/${register.name}`;
  const query = useGet<Page<R>>(wanted ? path : null, { ...params, limit: mostOfEach, count: true });
  const { items = [], total = 0 } = query.data ?? {};
  const lines = items.map((record) => (
    <ListItem key={record.id} title={register.titleOf(record)} to={`${path}/${record.id}`} {...item(record)} />
  ));
  if (total > items.length) lines.push(<Link key={all} label={`See all ${total} ${all}`} to={hrefOf(path, params)} />);
  return { ...query, pending: wanted && !query.data && !query.error, lines };
}

/** What this user is asked to do next. */
export function Waiting() {
  const [{ user }, moment] = [useSignedIn(), useMoment()];
  const queues = [
    useQueue(incidents, {
      wanted: may(user, 'update', incidents),
      params: { status: 'reported' },
      all: 'new incidents',
      item: ({ location }) => ({ detail: location, badges: <Badge label="To investigate" tone="warning" /> }),
    }),
    useQueue(tasks, {
      wanted: true,
      params: { status: 'open', assigneeId: user.id },
      all: 'of your tasks',
      item: (task) => ({ badges: <DueBadge task={task} moment={moment} /> }),
    }),
    useQueue(complaints, {
      wanted: may(user, 'update', complaints),
      params: { status: 'received' },
      all: 'new complaints',
      item: () => ({ badges: <Badge label="To acknowledge" tone="warning" /> }),
    }),
    useQueue(policies, {
      wanted: may(user, 'approve', policies),
      params: { view: 'toApprove' },
      all: 'policies to approve',
      item: ({ version }) => ({ badges: <Badge label={`Approve version ${version}`} tone="info" /> }),
    }),
    useQueue(policies, {
      wanted: true,
      params: { view: 'toRead' },
      all: 'policies to read',
      item: () => ({ badges: <Badge label="Policy to read" tone="info" /> }),
    }),
    useQueue(workers, {
      wanted: may(user, 'update', workers),
      params: { view: 'waiting' },
      all: 'workers with certificates to check',
      item: () => ({ badges: <Badge label="Certificate to check" tone="info" /> }),
    }),
  ];
  const lines = queues.flatMap((queue) => queue.lines);
  const failed = queues.filter(({ error }) => error);
  const pending = queues.some((queue) => queue.pending);
  return (
    <Section title="Waiting for you">
      {/* All at once, so that nothing moves under a finger that is about to press. */}
      {pending ? <Loading /> : <RuledList label="Waiting for you">{lines}</RuledList>}
      {failed[0] && <Failed error={failed[0].error} onRetry={() => failed.map(({ refetch }) => refetch())} />}
      {!pending && !failed[0] && lines.length === 0 && <Text colour="quiet">Nothing is waiting for you.</Text>}
    </Section>
  );
}

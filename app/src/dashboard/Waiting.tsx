import { complaints } from '@compliance/domain/complaints/complaint';
import { deletionRequests } from '@compliance/domain/deletion-requests/deletion-request';
import { incidents } from '@compliance/domain/incidents/incident';
import { policies } from '@compliance/domain/policies/policy';
import { may } from '@compliance/domain/records/access';
import type { Page } from '@compliance/domain/records/listing';
import type { BaseRecord, Register } from '@compliance/domain/records/register';
import { repeats, tasks } from '@compliance/domain/tasks/task';
import { workers } from '@compliance/domain/workers/worker';
import { hrefOf } from '../navigation';
import { useMoment } from '../records/moment';
import { usePeople } from '../records/people';
import { useGet, useSignedIn } from '../sync';
import { DueBadge } from '../tasks/DueBadge';
import { Badge, Failed, Link, Loading, RuledList, Section, Text } from '../ui';
import { DashboardRow, type DashboardRowProps } from './DashboardRow';
import { useCredentialQueue } from './useCredentialQueue';

const maxRowsPerQueue = 5;

interface QueueOptions<R> {
  enabled: boolean;
  params: Record<string, string>;
  /** Completes "See all 12 …". */
  linkSuffix: string;
  describeRecord(record: R): Pick<DashboardRowProps, 'detail' | 'badge'> & { title?: string };
}

/** The first rows of one filtered list, and a link to the whole list if it has more. */
function useQueue<R extends BaseRecord>(register: Register<R>, options: QueueOptions<R>) {
  const { enabled, params, linkSuffix, describeRecord } = options;
  const path = `/${register.name}`;
  const { data, error, refetch } = useGet<Page<R>>(enabled ? path : null, {
    ...params,
    limit: maxRowsPerQueue,
    count: true,
  });
  const { items = [], total = 0 } = data ?? {};
  return {
    rows: items.map(
      (record): DashboardRowProps => ({
        title: register.titleOf(record),
        to: `${path}/${record.id}`,
        ...describeRecord(record),
      }),
    ),
    link: total > items.length ? { label: `See all ${total} ${linkSuffix}`, to: hrefOf(path, params) } : undefined,
    isLoading: enabled && !data && !error,
    error,
    refetch,
  };
}

type Queue = ReturnType<typeof useQueue>;

/** Keeps a record only in the first queue that lists it. */
const omitRepeatedRows = (queues: Queue[]): Queue[] =>
  queues.map((queue, index) => {
    const earlierPaths = queues.slice(0, index).flatMap(({ rows }) => rows.map(({ to }) => to));
    return { ...queue, rows: queue.rows.filter(({ to }) => !earlierPaths.includes(to)) };
  });

/** What this user is asked to do next. Regulator tasks are left to `Deadlines`. */
export function useQueues(): Queue[] {
  const [{ user }, moment] = [useSignedIn(), useMoment()];
  const { nameOf } = usePeople();
  return omitRepeatedRows([
    // These have no five-day task yet, so nothing else on the dashboard shows that deadline.
    useQueue(incidents, {
      enabled: may(user, 'update', incidents),
      params: { view: 'toReview' },
      linkSuffix: 'incidents to review',
      describeRecord: () => ({
        detail: 'Its five-day deadline is not counted yet',
        badge: <Badge label="To review" tone="danger" />,
      }),
    }),
    useQueue(incidents, {
      enabled: may(user, 'update', incidents),
      params: { status: 'reported' },
      linkSuffix: 'new incidents',
      describeRecord: ({ location }) => ({
        detail: `Incident · ${location}`,
        badge: <Badge label="To investigate" tone="warning" />,
      }),
    }),
    useQueue(complaints, {
      enabled: may(user, 'update', complaints),
      params: { status: 'received' },
      linkSuffix: 'new complaints',
      describeRecord: () => ({ detail: 'Complaint', badge: <Badge label="To acknowledge" tone="warning" /> }),
    }),
    useQueue(tasks, {
      enabled: may(user, 'complete', tasks),
      params: { status: 'open', assigneeId: user.id, duty: 'none' },
      linkSuffix: 'of your tasks',
      describeRecord: (task) => ({
        detail: task.repeat === 'none' ? 'Task' : `${repeats[task.repeat]} task`,
        badge: <DueBadge task={task} moment={moment} />,
      }),
    }),
    useCredentialQueue(),
    useQueue(policies, {
      enabled: may(user, 'approve', policies),
      params: { view: 'toApprove' },
      linkSuffix: 'policies to approve',
      describeRecord: ({ version }) => ({
        detail: 'Policy',
        badge: <Badge label={`Approve version ${version}`} tone="info" />,
      }),
    }),
    useQueue(policies, {
      enabled: user.role === 'compliance',
      params: { view: 'sentBack' },
      linkSuffix: 'policies that were sent back',
      describeRecord: () => ({ detail: 'Policy', badge: <Badge label="Sent back" tone="warning" /> }),
    }),
    useQueue(policies, {
      enabled: may(user, 'acknowledge', policies),
      params: { view: 'toRead' },
      linkSuffix: 'policies to read',
      describeRecord: () => ({ detail: 'Policy', badge: <Badge label="To read" tone="info" /> }),
    }),
    useQueue(workers, {
      enabled: may(user, 'update', workers),
      params: { view: 'waiting' },
      linkSuffix: 'workers with certificates to check',
      describeRecord: () => ({ detail: 'Worker', badge: <Badge label="Certificate to check" tone="info" /> }),
    }),
    useQueue(deletionRequests, {
      enabled: may(user, 'update', deletionRequests),
      params: { status: 'pending' },
      linkSuffix: 'deletion requests',
      describeRecord: ({ userId }) => ({
        detail: nameOf(userId) ?? '',
        badge: <Badge label="To decide" tone="info" />,
      }),
    }),
  ]);
}

export function Waiting({ queues }: { queues: Queue[] }) {
  const failedQueues = queues.filter(({ error }) => error);
  const isLoading = queues.some((queue) => queue.isLoading);
  const isEmpty = !isLoading && failedQueues.length === 0 && queues.every(({ rows }) => rows.length === 0);
  return (
    <Section title="Waiting for you">
      {/* All at once, so that nothing moves under a finger that is about to press. */}
      {isLoading ? (
        <Loading />
      ) : (
        <RuledList label="Waiting for you">
          {queues.flatMap(({ rows, link }) => [
            ...rows.map((row) => <DashboardRow key={row.to} {...row} />),
            link && <Link key={link.to} size="small" {...link} />,
          ])}
        </RuledList>
      )}
      {failedQueues[0] && (
        <Failed error={failedQueues[0].error} onRetry={() => failedQueues.map(({ refetch }) => refetch())} />
      )}
      {isEmpty && <Text colour="quiet">Nothing is waiting for you.</Text>}
    </Section>
  );
}

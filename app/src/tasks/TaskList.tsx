import { groupOf, taskGroups } from '@compliance/domain/tasks/groups';
import { repeats, type Task, tasks } from '@compliance/domain/tasks/task';
import { isManager } from '@compliance/domain/users/roles';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useDutyIncident } from '../deadlines/useDutyIncident';
import { useRoute, useRouter } from '../navigation';
import { RegisterList, useCan, useMoment } from '../records';
import { useSignedIn } from '../sync';
import { optionsOf, Tabs, Text } from '../ui';
import { DueBadge } from './DueBadge';
import { MarkDone } from './MarkDone';

const tabs = optionsOf({ mine: 'My tasks', all: 'All tasks' });

const statusFilter = {
  param: 'status',
  label: 'Status',
  anyLabel: 'Open',
  options: optionsOf({ done: 'Done', 'open,done': 'Open or done' }),
};

/** Regulator tasks share their titles, so the incident's reference tells them apart. */
function DutyTitle({ task }: { task: Task }) {
  const incident = useDutyIncident(task);
  return (
    <Text bold colour="accent">
      {incident ? `${task.title}: ${incident.reference}` : task.title}
    </Text>
  );
}

const joinDetails = (details: (string | false | undefined)[]) => details.filter(Boolean).join(' · ');

function DutyDetail({ task, assigneeName }: { task: Task; assigneeName?: string }) {
  const incident = useDutyIncident(task);
  return <Text colour="quiet">{joinDetails([assigneeName, incident?.reference])}</Text>;
}

export function TaskList() {
  const [router, { query }, { user }, moment, can] = [
    useRouter(),
    useRoute(),
    useSignedIn(),
    useMoment(),
    useCan(tasks),
  ];
  // A link that brings a filter, as a dashboard's count does, means everyone's tasks.
  const tab = query.tab ?? (Object.keys(query).some((name) => name !== 'asAt') ? 'all' : 'mine');
  const mine = isManager(user) ? tab === 'mine' : user.role === 'staff';
  const inGroups = (query.status ?? 'open') === 'open' && (query.sort ?? 'dueDate') === 'dueDate';
  return (
    <RegisterList
      register={tasks}
      title={user.role === 'staff' ? 'My tasks' : 'Tasks'}
      above={
        isManager(user) && (
          <Tabs
            label="Whose tasks"
            options={tabs}
            value={mine ? 'mine' : 'all'}
            onChange={(next) => router.setQuery({ tab: next, assigneeId: null })}
          />
        )
      }
      own={{ tab: isManager(user) ? tab : undefined }}
      params={{ status: 'open', assigneeId: mine ? user.id : undefined }}
      filters={[statusFilter, !mine && 'assigneeId', 'dueDate', 'linkedType']}
      groups={inGroups ? { names: taskGroups, of: (task) => groupOf(task, moment) } : undefined}
      columns={[
        { key: 'title', flex: 2.5, cell: (task) => (task.duty ? <DutyTitle task={task} /> : task.title) },
        { key: 'dueDate', width: 212, cell: (task) => <DueBadge task={task} moment={moment} /> },
        !mine && { key: 'assigneeId', flex: 1.3 },
        { key: 'linkedType', title: 'Linked to', width: 112 },
        { key: 'repeat', width: 92, cell: (task) => task.repeat !== 'none' && repeats[task.repeat] },
        can('complete') && {
          key: 'done',
          title: 'Action',
          width: 104,
          holdsButton: true,
          cell: (task) => <MarkDone task={task} inList />,
        },
      ]}
      item={(task, word) => ({
        title: task.title,
        detail: task.duty ? (
          <DutyDetail task={task} assigneeName={mine ? undefined : word('assigneeId')} />
        ) : (
          joinDetails([!mine && word('assigneeId'), word('linkedType'), task.repeat !== 'none' && word('repeat')])
        ),
        badges: <DueBadge task={task} moment={moment} />,
        action: can('complete') && task.status === 'open' && <MarkDone task={task} inList />,
      })}
      empty={{
        icon: ListChecks,
        title: 'No open tasks',
        message: mine
          ? 'Tasks that are assigned to you appear here, soonest first.'
          : 'Tasks appear here with their due dates, soonest first.',
      }}
    />
  );
}

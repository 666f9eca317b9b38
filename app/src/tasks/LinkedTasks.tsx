import type { BaseRecord } from '@compliance/domain/records/register';
import { subjectNames } from '@compliance/domain/subjects';
import { type Task, tasks } from '@compliance/domain/tasks/task';
import { seesRestricted } from '@compliance/domain/users/roles';
import Plus from 'lucide-react-native/icons/plus';
import { hrefOf } from '../navigation';
import { useCan } from '../records/changing';
import { useAsAt, useMoment, useRecordPath } from '../records/moment';
import { usePeople } from '../records/people';
import { type ReadArguments, useList, useSignedIn } from '../sync';
import { Button, Failed, ListItem, Loading, RuledList, Section, Text } from '../ui';
import { DueBadge } from './DueBadge';

export function useLinkedTasksRead(register: { name: string }, recordId: string): ReadArguments {
  const isLinkable = register.name in subjectNames;
  return [isLinkable ? '/tasks' : null, { linkedId: recordId, sort: '-dueDate', limit: 10, asAt: useAsAt() }];
}

/** The tasks that point at a record. Staff see only their own, so they are never told that there are none. */
export function LinkedTasks({ register, record }: { register: { name: string }; record: BaseRecord }) {
  const [moment, pathOf, can] = [useMoment(), useRecordPath(), useCan(tasks, record)];
  const [{ user }, { nameOf }] = [useSignedIn(), usePeople()];
  const [path, params] = useLinkedTasksRead(register, record.id);
  const list = useList<Task>(path, params);
  if (path === null || (list.items.length === 0 && !seesRestricted(user))) return null;
  const newTask = hrefOf('/tasks/new', { linkedType: register.name, linkedId: record.id });
  return (
    <Section
      title="Tasks"
      action={can('create') && <Button label="Add task" kind="plain" icon={Plus} to={newTask} needsConnection />}
    >
      {list.loading && <Loading />}
      {list.error && <Failed error={list.error} onRetry={list.refetch} />}
      {list.total === 0 && <Text colour="quiet">No linked tasks.</Text>}
      <RuledList label="Linked tasks">
        {list.items.map((task) => (
          <ListItem
            key={task.id}
            title={task.title}
            detail={nameOf(task.assigneeId)}
            badges={<DueBadge task={task} moment={moment} />}
            to={pathOf(tasks, task.id)}
          />
        ))}
      </RuledList>
      {list.hasMore && <Button label="Show earlier tasks" busy={list.loadingMore} onPress={list.loadMore} />}
    </Section>
  );
}

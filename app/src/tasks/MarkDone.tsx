import { nextOccurrence } from '@compliance/domain/tasks/rules';
import { type Task, tasks } from '@compliance/domain/tasks/task';
import { formatDay } from '@compliance/domain/time/format';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import { RecordNotice } from '../deadlines/RecordNotice';
import { useCan, useChange } from '../records/changing';
import { Button, ConfirmButton, useAnnouncer, useDesk } from '../ui';

/** A done task cannot be reopened, so in a list, where a slip is easy, it asks first. */
export function MarkDone({ task, inList }: { task: Task; inList?: boolean }) {
  const [can, change, { toast }] = [useCan(tasks, task), useChange(tasks, task), useAnnouncer()];
  const desk = useDesk();
  if (task.status === 'done' || !can('complete')) return null;

  async function complete() {
    await change({ status: 'done' });
    const next = nextOccurrence(task);
    toast(next ? `Task done. The next one is due ${formatDay(next.dueDate)}.` : 'Task done.');
  }

  const button = { label: 'Mark done', icon: Check, needsConnection: true };
  if (!inList) return <Button {...button} kind="primary" onPress={complete} />;
  const inRow = { about: task.title, kind: 'plain', icon: desk ? undefined : Circle, iconOnly: !desk } as const;
  if (task.duty) return <RecordNotice key={task.id} task={task} {...inRow} />;
  return (
    <ConfirmButton
      key={task.id}
      {...button}
      {...inRow}
      title="Mark this task done?"
      confirmLabel="Mark done"
      onConfirm={complete}
    >
      {task.title}
    </ConfirmButton>
  );
}

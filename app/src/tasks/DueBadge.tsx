import { groupOf } from '@compliance/domain/tasks/groups';
import type { Task } from '@compliance/domain/tasks/task';
import type { Moment } from '@compliance/domain/time/dates';
import { formatNearDay, formatNearInstant } from '@compliance/domain/time/format';
import { Badge } from '../ui';

/** "Due tomorrow, 3:15 pm", in the tone of how pressing that is. */
export function DueBadge({
  task,
  moment,
}: {
  task: Pick<Task, 'status' | 'dueDate' | 'dueAt'> & Partial<Pick<Task, 'noticeLate'>>;
  moment: Moment;
}) {
  if (task.noticeLate) return <Badge label="Done late" tone="danger" />;
  if (task.status === 'done')
    return <Badge label={task.noticeLate === false ? 'Done on time' : 'Done'} tone="success" />;
  const when = task.dueAt ? formatNearInstant(task.dueAt, moment) : formatNearDay(task.dueDate, moment.today);
  const group = groupOf(task, moment);
  if (group === 'overdue') return <Badge label={`Overdue: ${when}`} tone="danger" />;
  return <Badge label={`Due ${when}`} tone={group === 'today' || task.dueAt ? 'warning' : 'neutral'} />;
}

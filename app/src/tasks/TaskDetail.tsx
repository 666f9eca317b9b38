import { counted } from '@compliance/domain/records/wording';
import { registerNamed } from '@compliance/domain/registers';
import { type Task, tasks } from '@compliance/domain/tasks/task';
import { RecordFacts, RecordLayout, RecordLink, useMoment, WithRecord } from '../records';
import { DueBadge } from './DueBadge';
import { MarkDone } from './MarkDone';

export const TaskDetail = () => <WithRecord register={tasks}>{(task) => <Detail task={task} />}</WithRecord>;

const wordReminder = (days: number) =>
  `9:00 am, ${days === 0 ? 'on' : `${counted(days, { one: 'day', many: 'days' })} before`} the due date`;

function Detail({ task }: { task: Task }) {
  const linked = task.linkedType && registerNamed(task.linkedType);
  const done = task.status === 'done';
  return (
    <RecordLayout
      register={tasks}
      record={task}
      badges={<DueBadge task={task} moment={useMoment()} />}
      actions={<MarkDone task={task} />}
      deletable={!task.duty}
    >
      <RecordFacts
        register={tasks}
        record={task}
        items={[
          task.dueAt ? 'dueAt' : 'dueDate',
          'assigneeId',
          linked && task.linkedId
            ? { label: 'Linked record', value: <RecordLink register={linked} id={task.linkedId} /> }
            : null,
          'repeat',
          !done && { label: 'Reminder', value: wordReminder(task.reminderDays) },
          done && 'doneAt',
          done && 'doneBy',
        ]}
      />
    </RecordLayout>
  );
}

import { incidents } from '@compliance/domain/incidents/incident';
import { counted } from '@compliance/domain/records/wording';
import { registerNamed } from '@compliance/domain/registers';
import { noticeFields } from '@compliance/domain/tasks/inputs';
import { isDeletable } from '@compliance/domain/tasks/rules';
import { type Task, tasks } from '@compliance/domain/tasks/task';
import { Countdown } from '../deadlines/Countdown';
import { DutyActions } from '../deadlines/DutyActions';
import { useDutyIncident } from '../deadlines/useDutyIncident';
import { RecordFacts, RecordLayout, RecordLink, useMoment, WithRecordDetail } from '../records';
import { DueBadge } from './DueBadge';
import { MarkDone } from './MarkDone';

export const TaskDetail = () => (
  <WithRecordDetail register={tasks}>{(task) => <Detail task={task} />}</WithRecordDetail>
);

const wordReminder = (days: number) =>
  `9:00 am, ${days === 0 ? 'on' : `${counted(days, { one: 'day', many: 'days' })} before`} the due date`;

function Detail({ task }: { task: Task }) {
  const linked = task.linkedType && registerNamed(task.linkedType);
  const incident = useDutyIncident(task);
  const done = task.status === 'done';
  return (
    <RecordLayout
      register={tasks}
      record={task}
      subtitle={incident && incidents.titleOf(incident)}
      badges={
        <>
          <DueBadge task={task} moment={useMoment()} />
          {!done && !task.deletedAt && <Countdown task={task} />}
        </>
      }
      actions={task.duty ? <DutyActions task={task} /> : <MarkDone task={task} />}
      deletable={isDeletable(task)}
    >
      <RecordFacts
        register={tasks}
        record={task}
        items={[
          task.dueAt ? 'dueAt' : 'dueDate',
          task.duty && { label: 'How it is counted', value: task.working },
          ...(task.duty && done ? noticeFields : []),
          'assigneeId',
          linked && task.linkedId
            ? { label: 'Linked record', value: <RecordLink register={linked} id={task.linkedId} /> }
            : null,
          !task.duty && 'repeat',
          !done && { label: 'Reminder', value: wordReminder(task.reminderDays) },
          done && 'doneAt',
          done && 'doneBy',
        ]}
      />
    </RecordLayout>
  );
}

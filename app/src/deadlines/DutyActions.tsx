import { incidents } from '@compliance/domain/incidents/incident';
import type { Task } from '@compliance/domain/tasks/task';
import Copy from 'lucide-react-native/icons/copy';
import { hrefOf } from '../navigation';
import { useCan } from '../records/changing';
import { Button } from '../ui';
import { RecordNotice } from './RecordNotice';

/** What can be done about a regulator's task. `among` others, each button names its task and none is the main one. */
export function DutyActions({ task, among }: { task: Task; among?: boolean }) {
  const [can, open] = [useCan(incidents, task), task.status === 'open'];
  const about = among ? task.title : undefined;
  return (
    <>
      <RecordNotice task={task} about={about} kind={open && !among ? 'primary' : 'secondary'} />
      {open && task.linkedId && can('update') && (
        <Button
          label="Notice contents"
          about={about}
          icon={Copy}
          to={hrefOf(`/incidents/${task.linkedId}/notice`, { kind: task.duty ?? undefined })}
        />
      )}
    </>
  );
}

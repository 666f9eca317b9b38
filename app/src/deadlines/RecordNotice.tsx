import { noticeInput } from '@compliance/domain/tasks/inputs';
import { type Task, tasks } from '@compliance/domain/tasks/task';
import { personnel } from '@compliance/domain/users/roles';
import Check from 'lucide-react-native/icons/check';
import { useCan, useChange } from '../records/changing';
import { DraftForm } from '../records/DraftForm';
import { PersonField } from '../records/people';
import { useSignedIn } from '../sync';
import { type ButtonProps, DateTimeField, SheetButton, Text, TextField, useAnnouncer } from '../ui';

/** Marks a regulator's task done by recording its notice, or corrects that record afterwards. */
export function RecordNotice({
  task,
  ...look
}: { task: Task } & Pick<ButtonProps, 'kind' | 'icon' | 'iconOnly' | 'about'>) {
  const [can, change, { toast }, { user }] = [
    useCan(tasks, task),
    useChange(tasks, task),
    useAnnouncer(),
    useSignedIn(),
  ];
  const done = task.status === 'done';
  if (!can(done ? 'update' : 'complete')) return null;
  const form = (close: () => void) => (
    <DraftForm
      draftKey={`tasks/${task.id}/notice`}
      input={noticeInput}
      start={{
        noticeGivenAt: task.noticeGivenAt,
        noticeGivenBy: task.noticeGivenBy ?? user.id,
        commissionReference: task.commissionReference,
      }}
      submitLabel={done ? 'Save correction' : 'Mark done'}
      onCancel={close}
      onSubmit={async ({ reason, ...notice }) => {
        const { noticeLate } = await change({ ...notice, ...(done ? { reason } : { status: 'done' }) });
        close();
        toast(`Notice recorded as ${noticeLate ? 'late' : 'on time'}.`);
      }}
    >
      {!done && (
        <Text>{`${task.title}: record it here once you have told the NDIS Commission. The app sends nothing to them.`}</Text>
      )}
      <DateTimeField
        name="noticeGivenAt"
        label="Notice given"
        hint={done ? undefined : 'Leave it blank if you have just given it.'}
        optional={!done}
      />
      <PersonField name="noticeGivenBy" label="Given by" roles={personnel} />
      <TextField name="commissionReference" label="Commission's reference" autoComplete="off" optional />
      {done && <TextField name="reason" label="Reason for the change" hint="Needed if you change the time." optional />}
    </DraftForm>
  );
  return (
    <SheetButton
      label={done ? 'Correct notice' : 'Mark done'}
      title={done ? 'Correct the notice' : 'Record the notice'}
      icon={done ? undefined : Check}
      needsConnection
      {...look}
    >
      {form}
    </SheetButton>
  );
}

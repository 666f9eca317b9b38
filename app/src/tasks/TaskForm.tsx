import { registerNamed } from '@compliance/domain/registers';
import { subjectNames } from '@compliance/domain/subjects';
import { type TaskInput, taskInput } from '@compliance/domain/tasks/inputs';
import { repeats, tasks } from '@compliance/domain/tasks/task';
import { personnel } from '@compliance/domain/users/roles';
import { useFormContext, useWatch } from 'react-hook-form';
import { useRoute, useRouter } from '../navigation';
import { PersonField, RecordField, RecordForm, WithRecord } from '../records';
import { useSignedIn } from '../sync';
import { DateField, Notice, NumberField, optionsOf, SelectControl, SelectField, TextField } from '../ui';

const linkOptions = optionsOf(subjectNames);

/** `/tasks/new?linkedType=risks&linkedId=…` starts a task for that record, and returns to it. */
export function NewTask() {
  const [router, { query }, { user }] = [useRouter(), useRoute(), useSignedIn()];
  const linkedType = linkOptions.find(({ value }) => value === query.linkedType)?.value;
  const linkedId = linkedType && query.linkedId;
  return (
    <RecordForm
      register={tasks}
      input={taskInput}
      start={{
        title: '',
        dueDate: null,
        assigneeId: user.id,
        repeat: 'none',
        reminderDays: 0,
        linkedType: linkedType ?? null,
        linkedId: linkedId ?? null,
      }}
      onSaved={linkedId ? () => router.back(`/${linkedType}/${linkedId}`) : undefined}
    >
      <TaskFields />
    </RecordForm>
  );
}

export const EditTask = () => (
  <WithRecord register={tasks}>
    {(task) => (
      <RecordForm register={tasks} input={taskInput} record={task}>
        {task.duty ? <DutyFields /> : <TaskFields />}
      </RecordForm>
    )}
  </WithRecord>
);

const assignee = <PersonField name="assigneeId" label="Assignee" roles={personnel} />;
const reminder = (
  <NumberField
    name="reminderDays"
    label="Reminder (days before)"
    hint="From 0 to 60. The assignee is reminded at 9:00 am that day."
  />
);

const TaskFields = () => (
  <>
    <TextField name="title" label="Title" />
    <DateField name="dueDate" label="Due date" />
    {assignee}
    <LinkFields />
    <SelectField
      name="repeat"
      label="Repeat"
      options={optionsOf(repeats)}
      hint="Marking a repeating task done creates the next one."
    />
    {reminder}
  </>
);

const DutyFields = () => (
  <>
    <Notice>This task follows a regulator's deadline. To move it, correct the record that raised it.</Notice>
    {assignee}
    {reminder}
  </>
);

function LinkFields() {
  const { control, setValue } = useFormContext<TaskInput>();
  const linkedType = useWatch({ control, name: 'linkedType' });
  const register = linkedType && registerNamed(linkedType);
  function choose(next: string | null) {
    if (next !== linkedType) setValue('linkedId', null);
    setValue('linkedType', next);
  }
  return (
    <>
      <SelectControl
        label="Link to"
        optional
        options={linkOptions}
        noneLabel="Nothing"
        value={linkedType}
        onChange={choose}
      />
      {register && <RecordField key={register.name} name="linkedId" label="Linked record" register={register} />}
    </>
  );
}

import { type Conflict, conflictKinds, conflicts } from '@compliance/domain/conflicts/conflict';
import { conflictInput } from '@compliance/domain/conflicts/inputs';
import { addMonths } from '@compliance/domain/time/dates';
import { RecordForm, useMoment, WithRecord } from '../records';
import { DateField, LongTextField, optionsOf, RadiosField, TextField } from '../ui';

const kindHints = {
  actual: 'It bears on their work now.',
  perceived: 'Others could reasonably think that it does.',
  potential: 'It could in future.',
};

const kindOptions = optionsOf(conflictKinds).map((option) => ({ ...option, hint: kindHints[option.value] }));

export const NewConflict = () => <ConflictForm />;

export const EditConflict = () => (
  <WithRecord register={conflicts}>{(conflict) => <ConflictForm conflict={conflict} />}</WithRecord>
);

function ConflictForm({ conflict }: { conflict?: Conflict }) {
  const { today } = useMoment();
  return (
    <RecordForm
      register={conflicts}
      input={conflictInput}
      record={conflict}
      start={{ person: '', interest: '', management: '', declaredOn: today, reviewDate: addMonths(today, 12) }}
    >
      <TextField
        name="person"
        label="Person"
        hint="A worker, board member or contractor, or the organisation itself."
      />
      <LongTextField name="interest" label="Interest" hint="The relationship, role, gift or financial interest." />
      <RadiosField name="kind" label="Kind" options={kindOptions} />
      <LongTextField name="management" label="How it is managed" />
      <DateField name="declaredOn" label="Declared" optional />
      <DateField name="reviewDate" label="Review date" optional />
      {conflict && (
        <DateField name="endedOn" label="Ended" optional hint="It then stays on record, but is not reviewed." />
      )}
    </RecordForm>
  );
}

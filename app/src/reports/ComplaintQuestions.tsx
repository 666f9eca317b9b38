import { channels, complainantKinds } from '@compliance/domain/complaints/complaint';
import { DateTimeField, LongTextField, optionsOf, RadiosField, SuggestField, TextField } from '../ui';

export function ComplaintQuestions() {
  return (
    <>
      <LongTextField name="summary" label="Summary" hint="What the complaint is about, in their words where you can." />
      <LongTextField name="outcomeSought" label="Outcome sought" hint="What they would like to happen." optional />
      <RadiosField name="channel" label="Channel" hint="How it reached you." options={optionsOf(channels)} inline />
      <SuggestField
        name="complainantKind"
        label="Complainant kind"
        hint="Who made it."
        suggestions={complainantKinds}
      />
      <TextField
        name="complainantName"
        label="Complainant's name"
        hint="Leave it out if they want to stay anonymous."
        autoComplete="off"
        optional
      />
      <TextField name="complainantContact" label="Complainant's contact details" autoComplete="off" optional />
      <DateTimeField name="receivedAt" label="Received" />
    </>
  );
}
